import type { Finding } from '@notebook/domain/checks/findings';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCampaign } from '../../components/farms/useCampaign';
import { CheckSummary } from '../../components/findings/CheckOffer';
import { PartialFarmScreen } from '../../components/sync/PartialFarm';
import { checkCampaign } from '../../database/queries/campaignBooks';
import { readPlots } from '../../database/queries/farms';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useTone } from '../../ui/theme';
import { FindingRow } from './FindingRow';
import { FixAllButton } from './FixAllButton';

const rowsInSight = 3;

type Group = { key: string; first: Finding; findings: Finding[] };
type Item = { part: 'heading' | 'buttons'; group: Group } | { part: 'finding'; finding: Finding };

export function NotebookCheckScreen({ route }: ScreenPropsOf<'NotebookCheck'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const campaign = useCampaign(farmId, campaignId);
  const findings = useFarmQuery(checkCampaign, farmId, campaignId);
  const plots = useFarmQuery(readPlots, farmId);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  if (useFarmQuery(isFarmPartial, farmId)) return <PartialFarmScreen title={t('checks.title')} />;

  const isFolded = (group: Group) =>
    group.findings.length > rowsInSight && !unfolded.includes(group.key);

  const items = groupsOf(findings).flatMap((group): Item[] => [
    { part: 'heading', group },
    ...group.findings
      .slice(0, isFolded(group) ? rowsInSight : undefined)
      .map((finding): Item => ({ part: 'finding', finding })),
    { part: 'buttons', group },
  ]);

  function renderItem({ item }: { item: Item }) {
    if (item.part === 'finding')
      return <FindingRow farmId={farmId} finding={item.finding} plots={plots} />;
    if (item.part === 'heading') return <GroupHeading group={item.group} />;

    const { group } = item;
    return (
      <View style={styles.buttons}>
        {isFolded(group) && (
          <Button
            kind="plain"
            label={t('checks.showAll', { total: group.findings.length })}
            onPress={() => setUnfolded([...unfolded, group.key])}
          />
        )}
        {campaign.status === 'open' && <FixAllButton farmId={farmId} findings={group.findings} />}
      </View>
    );
  }

  return (
    <Screen title={t('checks.title')} scrolls={false}>
      <List
        data={items}
        getItemType={({ part }) => part}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Text kind="title">{t('campaigns.named', { year: campaign.year })}</Text>
            <CheckSummary findings={findings} />
          </Column>
        }
      />
    </Screen>
  );
}

function groupsOf(all: Finding[]): Group[] {
  const keyOf = (found: Finding) =>
    found.kind === 'gap' ? `${found.subject} ${found.detail}` : found.finding.code;
  return [...groupBy(all, keyOf)].flatMap(([key, findings]) =>
    findings[0] ? { key, first: findings[0], findings } : [],
  );
}

function GroupHeading({ group: { first, findings } }: { group: Group }): ReactNode {
  const words = useWords();
  const { t } = words;
  const tone = first.kind === 'gap' ? 'warning' : 'error';
  const title =
    first.kind === 'gap'
      ? t(`checks.lacks.${first.subject}`, {
          count: findings.length,
          detail: t(`checks.details.${first.detail}`),
        })
      : describeBreach(first, [], words).title;

  return (
    <View style={styles.heading}>
      <Icon
        name={tone === 'error' ? 'alert-octagon-outline' : 'pencil-outline'}
        color={useTone(tone).color}
      />
      <Text kind="strong" tone={tone} role="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: space.small,
    padding: space.large,
    paddingBottom: space.small,
  },
  title: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.small,
  },
});
