import type { MessageBody } from '@notebook/domain/messages/message';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { useEditRow } from '../../components/rows/useEditRow';
import { describeObstacle } from '../../components/sync/RowSyncNotice';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useLocalData } from '../../database/localData';
import { mayWriteEntry } from '../../database/mayWrite';
import { readFarmName } from '../../database/queries/farmNames';
import { isFarmLost } from '../../database/queries/farmSyncs';
import { piecesOf, readStuckWork, type StuckWork } from '../../database/queries/stuckWork';
import type { OutboxChange } from '../../database/tables/outbox';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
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
import { headlineOfSides, readSides } from './entryVersions';
import { StuckPhoto } from './StuckPhoto';
import { useDecisions } from './useDecisions';

/** The key of a farm's own line, above its pieces of work. */
const heading = '';

export function NeedsAttentionScreen(): ReactNode {
  const { t } = useWords();
  const farms = useLiveQuery(readStuckWork);

  return (
    <Screen title={t('sync.attention')} scrolls={false}>
      <List
        {...usePullToRefresh()}
        data={farms.flatMap((work) => [{ ...work, key: heading }, ...piecesByUrgency(work)])}
        keyExtractor={({ farmId, key }) => `${farmId} ${key}`}
        getItemType={({ key }) => (key === heading ? 'farm' : 'piece')}
        renderItem={({ item }) =>
          item.key === heading ? <FarmHeading work={item} /> : <Piece work={item} />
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

/** What waits for another phone comes after what waits for the user. */
function piecesByUrgency(work: StuckWork): ReturnType<typeof piecesOf> {
  const pieces = piecesOf(work);
  const needsUser = ({ changes }: StuckWork) => changes.at(-1)?.obstacle?.kind !== 'unclaimed';
  return [...pieces.filter(needsUser), ...pieces.filter((piece) => !needsUser(piece))];
}

function FarmHeading({ work }: { work: StuckWork }): ReactNode {
  const { t } = useWords();
  const name = useFarmQuery(readFarmName, work.farmId) || t('sync.aFarm');
  const { share, adopt, discard, canAdopt, canDiscard } = useDecisions(work);

  return (
    <Column padded gap="small">
      <Text kind="title" role="heading">
        {name}
      </Text>
      {piecesOf(work).length > 1 && (
        <Wrap>
          {canAdopt && <Chip label={t('sync.adoptAll')} onPress={adopt} />}
          <Chip label={t('sync.shareAll')} onPress={share} />
          {canDiscard && <Chip label={t('sync.discardAll')} onPress={discard} />}
        </Wrap>
      )}
    </Column>
  );
}

function Piece({ work }: { work: StuckWork }): ReactNode {
  const change = work.changes.at(-1);
  const [photo] = work.photos;
  if (change) return <StuckChange work={work} change={change} />;
  return photo && <StuckPhoto work={work} photo={photo} />;
}

/** It shows the last version of a row or job. A decision covers its earlier ones too. */
function StuckChange({ work, change }: { work: StuckWork; change: OutboxChange }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const edit = useEditRow(change);
  const { share, adopt, discard, canAdopt } = useDecisions(work);
  const obstacle = useFarmQuery(isFarmLost, change.farmId) ? null : change.obstacle;
  const isUnclaimed = obstacle?.kind === 'unclaimed';
  const editor = useMembers(change.farmId).nameOf(change.editorId);
  const mayEdit = mayWriteEntry(useLocalData(), change);
  const sides = useLiveQuery(readSides, change);
  const { title, subtitle } = headlineOfSides(sides, words);

  return (
    <Row title={title} subtitle={isUnclaimed ? joinParts(editor, subtitle) : subtitle}>
      <Column gap="small">
        {change.table === 'messages' && (
          <Text numberOfLines={3}>{(change.body as MessageBody).text}</Text>
        )}
        {sides.mine.deleted && <Tag icon="delete-outline" label={t('sync.deletion')} />}
        <Text kind="small" tone={isUnclaimed ? 'neutral' : 'error'}>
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
            {obstacle?.kind === 'refused' && !sides.mine.deleted && mayEdit && edit && (
              <Chip label={t('common.edit')} onPress={edit} />
            )}
            <Chip label={t('common.share')} onPress={share} />
            <Chip label={t('common.discard')} onPress={discard} />
          </Wrap>
        )}
      </Column>
    </Row>
  );
}
