import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import type { PaperKind } from '@notebook/domain/papers/paper';
import { type FiledPaper, papersOf } from '@notebook/domain/papers/papersOf';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { isWithin } from '@notebook/domain/values/period';
import { type ReactNode, useState } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { PaperRow } from '../../components/papers/PaperRow';
import { readCalendar, readCampaignsInUse } from '../../database/queries/campaigns';
import { readPapers } from '../../database/queries/papers';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { SelectField } from '../../ui/fields/SelectField';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';

type Item = PaperKind | FiledPaper;

export function PapersScreen({ route, navigation }: ScreenPropsOf<'Papers'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const today = useToday();
  const mayAdd = useMembers(farmId).may('write:papers');
  const [campaignId, setCampaignId] = useState(route.params.campaignId);
  const campaign = useCampaign(farmId, campaignId);
  const papers = useFarmQuery(readPapers, farmId);
  const days = [campaign.start, ...new Set(papers.map(({ day }) => day))];
  const campaigns = useFarmQuery(readCampaignsToOffer, farmId, today, days);
  const byKind = groupBy(papersOf(campaign, papers), ({ kind }) => kind);
  const items = [...byKind].flatMap(([kind, own]): Item[] => [kind, ...own]);
  const date = isWithin(campaign, today) ? today : campaign.end;

  const campaignField = campaigns.length > 1 && (
    <Column padded>
      <SelectField
        label={t('papers.campaign')}
        options={campaigns.map((option) => ({
          value: option.id,
          label: String(option.year),
          detail: t('papers.count', { count: papersOf(option, papers).length }),
        }))}
        value={campaign.id}
        onChange={setCampaignId}
      />
    </Column>
  );
  const footer = mayAdd && (
    <Button
      kind="main"
      icon="plus"
      label={t('papers.add')}
      onPress={() => navigation.navigate('PaperForm', { farmId, date })}
    />
  );

  return (
    <Screen title={t('papers.title')} scrolls={false} footer={footer}>
      <List
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListHeading title={t(`papers.folders.${item}`)} />
          ) : (
            <PaperRow paper={item} />
          )
        }
        ListHeaderComponent={campaignField || null}
        ListEmptyComponent={
          <EmptyState
            icon="folder-outline"
            title={t('papers.none')}
            text={mayAdd ? t('papers.noneText') : undefined}
          />
        }
      />
    </Screen>
  );
}

/** Newest first. A paper may be all that its campaign holds. */
function readCampaignsToOffer(db: Database, farmId: string, today: Day, days: Day[]): Campaign[] {
  const calendar = readCalendar(db, farmId);
  const campaigns = readCampaignsInUse(db, farmId, today);
  for (const day of days) {
    if (!campaigns.some((campaign) => isWithin(campaign, day)))
      campaigns.push(campaignOn(calendar, day));
  }
  return campaigns.sort((one, other) => other.start.localeCompare(one.start));
}
