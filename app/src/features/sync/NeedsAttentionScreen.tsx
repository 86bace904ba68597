import { groupBy } from '@notebook/domain/values/groupBy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpenRow } from '../../components/rows/useOpenRow';
import { describeObstacle } from '../../components/sync/RowSyncNotice';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { isFarmLost, readFarmSync } from '../../database/queries/farmSyncs';
import { readChangesToReview } from '../../database/queries/outbox';
import type { OutboxChange } from '../../database/tables/outbox';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { headlineOf } from '../../describe/headlineOf';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Wrap } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useDecisions } from './useDecisions';

export function NeedsAttentionScreen(): ReactNode {
  const { t } = useWords();
  const byFarm = groupBy(useLiveQuery(readChangesToReview), ({ farmId }) => farmId);

  return (
    <Screen title={t('sync.attention')} scrolls={false}>
      <List
        {...usePullToRefresh()}
        data={[...byFarm].flatMap(([farmId, changes]) => [{ farmId, changes }, ...changes])}
        keyExtractor={(item) => ('changes' in item ? item.farmId : item.revision)}
        getItemType={(item) => ('changes' in item ? 'farm' : 'change')}
        renderItem={({ item }) =>
          'changes' in item ? <FarmHeading {...item} /> : <StuckChange change={item} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.nothingStuck')}
            text={t('sync.nothingStuckText')}
          />
        }
      />
    </Screen>
  );
}

function FarmHeading({ farmId, changes }: { farmId: string; changes: OutboxChange[] }): ReactNode {
  const { t } = useWords();
  const lostName = useFarmQuery(readFarmSync, farmId)?.lostName;
  const name = useRow('farms', farmId)?.name ?? (lostName || t('sync.aFarm'));
  const { share, adopt, discard, canAdopt } = useDecisions(changes);

  return (
    <Column padded gap="small">
      <Text kind="title" role="heading">
        {name}
      </Text>
      {changes.length > 1 && (
        <Wrap>
          {canAdopt && <Chip label={t('sync.adoptAll')} onPress={adopt} />}
          <Chip label={t('sync.shareAll')} onPress={share} />
          <Chip label={t('sync.discardAll')} onPress={discard} />
        </Wrap>
      )}
    </Column>
  );
}

function StuckChange({ change }: { change: OutboxChange }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { editRow } = useOpenRow();
  const { share, adopt, discard, canAdopt } = useDecisions([change]);
  const obstacle = useFarmQuery(isFarmLost, change.farmId) ? null : change.obstacle;

  return (
    <Row {...headlineOf(change, words)}>
      <Column gap="small">
        {change.deleted && <Tag icon="delete-outline" label={t('sync.deletion')} />}
        <Text kind="small" tone={obstacle?.kind === 'unclaimed' ? 'neutral' : 'error'}>
          {describeObstacle(obstacle, words)}
        </Text>
        {obstacle?.kind === 'conflict' ? (
          <Button
            label={t('sync.conflictTitle')}
            onPress={() => navigate('Conflict', { revision: change.revision })}
          />
        ) : (
          <Wrap>
            {canAdopt && <Chip label={t('sync.adopt')} onPress={adopt} />}
            {obstacle?.kind === 'refused' && !change.deleted && (
              <Chip label={t('common.edit')} onPress={() => editRow(change)} />
            )}
            <Chip label={t('common.share')} onPress={share} />
            <Chip label={t('common.discard')} onPress={discard} />
          </Wrap>
        )}
      </Column>
    </Row>
  );
}
