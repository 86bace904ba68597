import { cropName } from '@notebook/domain/crops/crops';
import { groupBy } from '@notebook/domain/values/groupBy';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { GoneScreen } from '../../components/GoneScreen';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { readFollowed } from '../../database/queries/advice';
import { type Copy, readCopies } from '../../database/queries/sentAdvice';
import { useLiveQuery } from '../../database/useLiveQuery';
import { describeWindow } from '../../describe/adviceWords';
import { joinParts } from '../../describe/recordWords';
import { treatmentSummary } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { outcomeLooks } from './outcomeLooks';
import { SharePdfButton } from './ShareButtons';
import { WithdrawButton } from './WithdrawButton';

type Heading = Pick<Copy, 'outcome'> & { total: number };

/** One recommendation across the farms that it went to, as far as this phone has them. */
export function RecommendationFarmsScreen({
  route,
  navigation,
}: ScreenPropsOf<'RecommendationFarms'>): ReactNode {
  const { recommendationId } = route.params;
  const words = useWords();
  const { t } = words;
  const user = useUser();
  const refresh = usePullToRefresh();
  const [advice] = useLiveQuery(readFollowed, [recommendationId]);
  const copies = useLiveQuery(readCopies, recommendationId);
  if (advice === undefined) return <GoneScreen />;

  const byOutcome = groupBy(copies, ({ outcome }) => outcome);
  const unreachedIds = (byOutcome.get('unreached') ?? []).map(({ id }) => id);
  const items = [...byOutcome].flatMap(([outcome, group]): (Heading | Copy)[] => [
    { outcome, total: group.length },
    ...group,
  ]);

  function renderItem({ item }: { item: Heading | Copy }) {
    if ('total' in item)
      return (
        <Column padded>
          <Tag
            {...outcomeLooks[item.outcome]}
            label={t(`followUp.outcomes.${item.outcome}`, { total: item.total })}
          />
        </Column>
      );

    const isGone = item.isWithdrawn && item.outcome !== 'applied';
    const open = () => navigation.push('Recommendation', { recommendationId: item.id });
    return (
      <Row
        title={item.farmName}
        subtitle={
          item.outcome === 'declined' ? item.declinedBecause || t('followUp.noReason') : undefined
        }
        onPress={isGone ? undefined : open}
      />
    );
  }

  return (
    <Screen title={t('records.recommendation')} scrolls={false}>
      <List
        {...refresh}
        data={items}
        keyExtractor={(item) => ('total' in item ? item.outcome : item.id)}
        getItemType={(item) => ('total' in item ? 'heading' : 'farm')}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column padded gap="small">
            <Text kind="title">{treatmentSummary(advice, words)}</Text>
            <Text tone="neutral">
              {joinParts(cropName(advice.crop, words.language), describeWindow(advice, words))}
            </Text>
            {unreachedIds.length > 0 && (
              <SharePdfButton
                label={t('prescription.shareUnreached', { count: unreachedIds.length })}
                ids={unreachedIds}
              />
            )}
            {advice.authorId === user.id && <WithdrawButton advice={advice} copies={copies} />}
          </Column>
        }
      />
    </Screen>
  );
}
