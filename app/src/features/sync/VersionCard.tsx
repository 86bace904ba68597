import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../../components/farms/useMembers';
import type { Version } from '../../database/versions';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { Fact } from '../../ui/Facts';
import { Icon } from '../../ui/Icon';
import { Wrap } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';

type Props = {
  title: string;
  farmId: string;
  version: Pick<Version, 'editorId' | 'updatedAt' | 'deleted'> | null;
  differences: Fact[];
  selected: boolean;
  onPress(): void;
};

/** One side of a conflict: who, when, and what it says that the other does not. */
export function VersionCard({
  title,
  farmId,
  version,
  differences,
  selected,
  onPress,
}: Props): ReactNode {
  const { t, format } = useWords();
  const colors = useColors();
  const { nameOf } = useMembers(farmId);
  const look = {
    backgroundColor: colors.surface,
    borderColor: selected ? colors.primary : colors.outlineVariant,
  };

  return (
    <Tappable role="radio" aria-checked={selected} onPress={onPress} style={[styles.card, look]}>
      <Wrap>
        <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} color={colors.primary} />
        <Text kind="title">{title}</Text>
      </Wrap>
      <Text kind="small" tone="neutral">
        {version
          ? joinParts(nameOf(version.editorId), format.instant(version.updatedAt))
          : t('sync.notOnServer')}
      </Text>
      {version?.deleted && <Tag tone="error" icon="delete-outline" label={t('sync.deleted')} />}
      {version?.deleted === false &&
        differences.map(({ label, value }) => (
          <View
            key={label}
            style={[styles.difference, { backgroundColor: colors.warningContainer }]}
          >
            <Text kind="label" tone="warning">
              {label}
            </Text>
            <Text>{value || t('sync.empty')}</Text>
          </View>
        ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, padding: space.large, borderRadius: radius.large, borderWidth: 2 },
  difference: { padding: space.small, borderRadius: radius.small },
});
