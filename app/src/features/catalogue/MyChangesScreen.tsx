import {
  type ChangeKind,
  describeChange,
  describeChangedUse,
} from '@notebook/domain/catalogue/describeChange';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { type MyChange, useMyChanges } from '../../catalogue/useMyChanges';
import { StockMarkTag } from '../../components/store/StockMarks';
import { type StoreChange, useMarkedStock } from '../../components/store/useMarkedStock';
import { useLocalData } from '../../database/localData';
import { markSeen } from '../../database/queries/seenChanges';
import { joinNames, joinParts } from '../../describe/recordWords';
import { describeHeld } from '../../describe/storeWords';
import { useErrorLog } from '../../errors/useErrorLog';
import { useWords } from '../../i18n/useWords';
import type { IconName } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';

const looks: Record<ChangeKind, { tone: Tone; icon: IconName }> = {
  withdrawn: { tone: 'error', icon: 'cancel' },
  changed: { tone: 'warning', icon: 'swap-horizontal' },
  expiry: { tone: 'warning', icon: 'calendar-alert' },
  extended: { tone: 'good', icon: 'calendar-check' },
  added: { tone: 'good', icon: 'plus' },
  restored: { tone: 'good', icon: 'restore' },
};

export function MyChangesScreen(): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const errorLog = useErrorLog();
  const { changes } = useMyChanges();
  const marked = useMarkedStock();
  const stored = marked ?? [];
  // As text, so that a write that fails is not tried again at every redraw.
  const unseenKeys = [
    ...changes.flatMap(({ key, isSeen }) => (isSeen ? [] : key)),
    ...stored.flatMap(({ seenKey, isSeen }) => (isSeen ? [] : seenKey)),
  ].join('\n');

  useEffect(() => {
    if (unseenKeys === '') return;
    errorLog.attempt('seen changes', () => markSeen(local.db, unseenKeys.split('\n')));
  }, [local, errorLog, unseenKeys]);

  const items: (string | StoreChange | MyChange)[] =
    stored.length === 0
      ? changes
      : [
          t('inStore.heading'),
          ...stored,
          ...(changes.length > 0 ? [t('inStore.registerHeading'), ...changes] : []),
        ];

  return (
    <Screen title={t('changes.title')} scrolls={false}>
      <List
        data={items}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => {
          if (typeof item === 'string') return <ListHeading title={item} />;
          return 'marks' in item ? <StoredRow stored={item} /> : <ChangeRow change={item} />;
        }}
        ListEmptyComponent={
          marked && (
            <EmptyState
              icon="book-check-outline"
              title={t('changes.emptyTitle')}
              text={t('changes.emptyText')}
            />
          )
        }
      />
    </Screen>
  );
}

function StoredRow({ stored }: { stored: StoreChange }): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const { farmId, farmName, item, left, marks } = stored;

  return (
    <Row
      title={item.name}
      subtitle={joinParts(farmName, describeHeld(left, item.measure, words))}
      onPress={() => navigate('Store', { farmId })}
    >
      {marks.map((mark) => (
        <StockMarkTag key={mark.kind} mark={mark} />
      ))}
    </Row>
  );
}

function ChangeRow({ change }: { change: MyChange }): ReactNode {
  const { t, format, language } = useWords();

  return (
    <Row
      title={change.name}
      subtitle={joinParts(t('treatments.regNo', change), format.day(change.version))}
    >
      <Column gap="small">
        {describeChange(change, language).map(({ kind, text }) => (
          <Tag key={kind} {...looks[kind]} label={text} />
        ))}
        {change.uses
          .map((changed) => describeChangedUse(changed, language))
          .map(({ target, lines }, index) => (
            <View key={index}>
              <Text kind="label">{target}</Text>
              <Text kind="small">{lines.join('\n')}</Text>
            </View>
          ))}
        <Text kind="small" tone="neutral">
          {t('changes.usedOn', { farms: joinNames(change.farmNames) })}
        </Text>
      </Column>
    </Row>
  );
}
