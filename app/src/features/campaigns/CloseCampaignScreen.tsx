import { findCampaign } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { advisorsAmong } from '@notebook/domain/farms/member';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { Parts } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import { type ReactNode, useMemo } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { CheckOffer } from '../../components/findings/CheckOffer';
import { GoneScreen } from '../../components/GoneScreen';
import { PartialFarmScreen } from '../../components/sync/PartialFarm';
import { useLocalData } from '../../database/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readCalendar, readCampaignsInUse } from '../../database/queries/campaigns';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { closeCampaign } from '../../database/saveCampaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OutcomeRow, TreatmentRow } from './LooseEndRows';
import { type LooseEnds, looseEndsOf } from './looseEnds';

type Item = { lacks: keyof LooseEnds; parts: Parts<FieldRecord> | null };

export function CloseCampaignScreen({
  route,
  navigation,
}: ScreenPropsOf<'CloseCampaign'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const { may, members } = useMembers(farmId);
  const campaign = findCampaign(useFarmQuery(readCalendar, farmId), campaignId);
  const book = useFarmQuery(readCampaignBook, farmId, campaignId);
  const looseEnds = useMemo(() => looseEndsOf(book), [book]);
  const isPartial = useFarmQuery(isFarmPartial, farmId);
  if (campaign === null || book === null) return <GoneScreen />;
  if (isPartial) return <PartialFarmScreen title={t('campaigns.close')} />;

  const close = () => {
    closeCampaign(local, campaign);
    navigation.popTo('FarmHome', { farmId, campaignId, screen: 'Records' });
    return true;
  };

  const hasAdvisor = advisorsAmong(members).length > 0;
  const howToAsk = hasAdvisor ? 'campaigns.tapToAsk' : 'campaigns.tapToInvite';

  function getSigned(): void {
    if (may('sign')) navigation.navigate('SignTreatments', { farmId });
    else if (!hasAdvisor) navigation.navigate('Access', { farmId });
    else navigation.popTo('FarmHome', { farmId, campaignId, screen: 'Messages' });
  }

  const hints = {
    efficacy: t('campaigns.tapToRate'),
    justification: t('campaigns.tapToJustify'),
    signature: t(may('sign') ? 'campaigns.tapToSign' : howToAsk),
  };

  function renderItem({ item: { lacks, parts } }: { item: Item }) {
    if (parts === null)
      return (
        <Column padded gap="tiny">
          <Text kind="strong" tone="warning" role="heading">
            {t(`campaigns.lacks.${lacks}`, { count: looseEnds[lacks].length })}
          </Text>
          <Text kind="small">{hints[lacks]}</Text>
        </Column>
      );
    if (lacks !== 'signature') return <OutcomeRow parts={parts} lacks={lacks} />;
    return <TreatmentRow parts={parts} onPress={getSigned} />;
  }

  return (
    <Screen
      title={t('campaigns.named', { year: campaign.year })}
      scrolls={false}
      footer={
        <Button
          kind="main"
          icon="lock-outline"
          label={t('campaigns.close')}
          onPress={() => saveOnce(close)}
        />
      }
    >
      <List
        data={[
          ...itemsOf(looseEnds, 'efficacy'),
          ...itemsOf(looseEnds, 'justification'),
          ...itemsOf(looseEnds, 'signature'),
        ]}
        keyExtractor={({ lacks, parts }) => `${lacks} ${parts?.[0].id}`}
        getItemType={({ lacks, parts }) => (parts ? lacks : 'heading')}
        renderItem={renderItem}
        ListHeaderComponent={<Overview campaign={campaign} book={book} />}
      />
    </Screen>
  );
}

/** A group's heading, which has no parts, and its rows. */
function itemsOf(looseEnds: LooseEnds, lacks: keyof LooseEnds): Item[] {
  const jobs = looseEnds[lacks];
  return jobs.length === 0 ? [] : [null, ...jobs].map((parts) => ({ lacks, parts }));
}

function Overview({ campaign, book }: { campaign: Campaign; book: CampaignBook }): ReactNode {
  const { id, farmId, start, end } = campaign;
  const { t, format } = useWords();
  const today = useToday();
  const earlier = useFarmQuery(readCampaignsInUse, farmId, today).findLast(
    (other) => other.status === 'open' && other.start < start,
  );

  return (
    <Column padded gap="medium">
      <Text kind="title">{`${format.day(start)} – ${format.day(end)}`}</Text>
      <Text>{t('campaigns.closeText')}</Text>
      {today < end && (
        <Notice
          tone="warning"
          title={t('campaigns.notOverTitle')}
          text={t('campaigns.notOverText', { day: format.day(end) })}
        />
      )}
      {earlier && (
        <Notice
          tone="warning"
          title={t('campaigns.earlierOpenTitle', { year: earlier.year })}
          text={t('campaigns.earlierOpenText')}
        />
      )}
      <CheckOffer book={book} campaignId={id} />
    </Column>
  );
}
