import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { SyncMark } from '../../components/sync/SyncMark';
import { readSentVersions } from '../../database/log';
import { readFarmNames } from '../../database/queries/farmNames';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { readUnsentVersions, type Version } from '../../database/versions';
import { factsOfVersion, pairFacts } from '../../describe/factsOfVersion';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function RowHistoryScreen({ route }: ScreenPropsOf<'RowHistory'>): ReactNode {
  const { t } = useWords();
  const sent = useLiveQuery(readSentVersions, route.params);
  const versions = [...sent, ...useLiveQuery(readUnsentVersions, route.params)];
  const cards = versions.map((version, index) => (
    <ChangeCard
      key={version.revision}
      version={version}
      previous={versions[index - 1]}
      isSent={index < sent.length}
    />
  ));

  return <Screen title={t('sync.history')}>{cards.reverse()}</Screen>;
}

type Props = { version: Version; previous: Version | undefined; isSent: boolean };

function ChangeCard({ version, previous, isSent }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const names = useFarmQuery(readFarmNames, version.farmId);
  const { nameOf } = useMembers(version.farmId);
  const name = nameOf(version.editorId);
  const pairs = pairFacts(
    factsOfVersion(previous ?? version, words, names),
    factsOfVersion(version, words, names),
  );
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
