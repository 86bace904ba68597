import type { LogEntry } from '@notebook/domain/api/sync';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { readUnsentOfEntry } from '../../database/jobVersions';
import { useLocalData } from '../../database/localData';
import { mayWriteEntry } from '../../database/mayWrite';
import { readStuckChanges } from '../../database/queries/outbox';
import { readEntryPhotos } from '../../database/queries/photos';
import type { OutboxChange } from '../../database/tables/outbox';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { fact } from '../../describe/recordWords';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { discardChanges, keepOverServers } from '../../sync/decisions';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { headlineOfSides, pairVersions, readSides } from './entryVersions';
import { readVersionNames } from './readVersionNames';
import { useShareWork } from './useShareWork';
import { VersionCard } from './VersionCard';

export function ConflictScreen({ route }: ScreenPropsOf<'Conflict'>): ReactNode {
  const { t } = useWords();
  const change = useLiveQuery(readStuckChanges).find(
    ({ revision }) => revision === route.params.revision,
  );
  if (change?.obstacle?.kind !== 'conflict') return <GoneScreen title={t('sync.nothingStuck')} />;

  // A newer version from the server starts the choice afresh.
  return (
    <Choice
      key={change.obstacle.current?.revision}
      change={change}
      current={change.obstacle.current}
    />
  );
}

function Choice({
  change,
  current,
}: {
  change: OutboxChange;
  current: LogEntry | null;
}): ReactNode {
  const { mine, theirs } = useLiveQuery(readSides, change);
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const names = useFarmQuery(readVersionNames, change.farmId);
  const [prefersMine, setPrefersMine] = useState(
    theirs === null || mine.updatedAt >= theirs.updatedAt,
  );
  const mayKeepMine = mayWriteEntry(local, change);
  const keepsMine = prefersMine && mayKeepMine;

  const pairs = pairVersions(mine, theirs, words, names);
  const different = pairs.filter(({ one, other }) => one !== other);
  const same = pairs
    .filter(({ one, other }) => one === other)
    .map(({ label, one }) => fact(label, one));

  function keep(): boolean {
    if (keepsMine) keepOverServers(local, change, current);
    else discardChanges(local, [change]);
    navigation.goBack();
    return true;
  }

  return (
    <Screen
      title={t('sync.conflictTitle')}
      footer={
        <Button
          kind="main"
          label={t(keepsMine ? 'sync.keepMine' : 'sync.keepTheirs')}
          onPress={() => saveOnce(keep)}
        />
      }
    >
      <Notice
        icon="call-split"
        title={headlineOfSides({ mine, theirs }, words).title}
        text={t(mayKeepMine ? 'sync.conflictText' : 'roles.keepTheirs')}
      />
      {!mayKeepMine && <ShareMine change={change} />}
      <VersionCard
        title={t('sync.mine')}
        farmId={change.farmId}
        version={mine}
        differences={different.map(({ label, one }) => fact(label, one))}
        selected={keepsMine}
        onPress={() => setPrefersMine(true)}
      />
      <VersionCard
        title={t('sync.theirs')}
        farmId={change.farmId}
        version={theirs}
        differences={different.map(({ label, other }) => fact(label, other))}
        selected={!keepsMine}
        onPress={() => setPrefersMine(false)}
      />
      {theirs && (
        <Section title={t('sync.same')}>
          <Facts facts={same} />
        </Section>
      )}
    </Screen>
  );
}

function ShareMine({ change }: { change: OutboxChange }): ReactNode {
  const { t } = useWords();
  const changes = useLiveQuery(readUnsentOfEntry, change);
  const photos = useFarmQuery(readEntryPhotos, change.farmId, change.rowId);
  const share = useShareWork({ changes, photos });
  return <Button label={t('roles.shareMine')} onPress={share} />;
}
