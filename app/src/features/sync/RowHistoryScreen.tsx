import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { SyncMark } from '../../components/sync/SyncMark';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import type { VersionNames } from '../../describe/factsOfVersion';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { type EntryVersion, pairVersions, readHistory } from './entryVersions';
import { readVersionNames } from './readVersionNames';

export function RowHistoryScreen({ route }: ScreenPropsOf<'RowHistory'>): ReactNode {
  const { t } = useWords();
  const versions = useLiveQuery(readHistory, route.params);
  const names = useFarmQuery(readVersionNames, route.params.farmId);
  const { nameOf } = useMembers(route.params.farmId);
  const cards = versions.map((version, index) => (
    <ChangeCard
      key={version.revision}
      version={version}
      previous={versions[index - 1]}
      isSent={version.isSent}
      names={names}
      nameOf={nameOf}
    />
  ));

  return <Screen title={t('sync.history')}>{cards.reverse()}</Screen>;
}

type Props = {
  version: EntryVersion;
  previous: EntryVersion | undefined;
  isSent: boolean;
  names: VersionNames;
  nameOf(userId: string): string;
};

function ChangeCard({ version, previous, isSent, names, nameOf }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const name = nameOf(version.editorId);
  const pairs = pairVersions(previous ?? version, version, words, names);
  const edit = previous ? 'sync.changed' : 'sync.created';

  return (
    <Card>
      <Column gap="tiny">
        <Text kind="strong">{t(version.deleted ? 'sync.deletedBy' : edit, { name })}</Text>
        <Text kind="small" tone="neutral">
          {format.instant(version.updatedAt)}
        </Text>
        {version.restoredBy && (
          <Text kind="small" tone="neutral">
            {t('sync.restoredBy', { name: nameOf(version.restoredBy) })}
          </Text>
        )}
        {!isSent && <SyncMark state="local" />}
      </Column>
      {pairs
        .filter(({ one, other }) => one !== other)
        .map(({ label, one, other }) => (
          <Column key={label} gap="tiny">
            <Text kind="label" tone="neutral">
              {label}
            </Text>
            <Text>{`${one || t('sync.empty')} → ${other || t('sync.empty')}`}</Text>
          </Column>
        ))}
    </Card>
  );
}
