import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Icon } from '../../ui/Icon';
import { cropColours } from '../../ui/mapColours';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { mostFrameGrowth, space, useColors } from '../../ui/theme';
import type { LegendEntry } from './paintPlots';

type Props = { entries: LegendEntry[]; undrawnCount: number; onPress(): void };

const mostEntries = cropColours.length;

/** It opens the same plots as a list, for those who cannot tell the colours apart or see the map. */
export function Legend({ entries, undrawnCount, onPress }: Props): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const count = entries.length - mostEntries;

  return (
    <Tappable
      accessibilityHint={t('farmMap.listHint')}
      onPress={() => onPress()}
      style={styles.frame}
    >
      <View style={styles.entries}>
        {entries.slice(0, mostEntries).map(({ name, colour, plots }) => (
          <View key={name} style={styles.entry}>
            <View
              style={[styles.swatch, { backgroundColor: colour, borderColor: colors.outline }]}
            />
            <Text kind="small" maxFontSizeMultiplier={mostFrameGrowth} style={styles.name}>
              {t('farmMap.counted', { name, total: plots.length })}
            </Text>
          </View>
        ))}
        {count > 0 && (
          <Text kind="small" maxFontSizeMultiplier={mostFrameGrowth}>
            {t('farmMap.moreCrops', { count })}
          </Text>
        )}
        {undrawnCount > 0 && (
          <Text kind="small" maxFontSizeMultiplier={mostFrameGrowth} tone="neutral">
            {t('farmMap.undrawn', { count: undrawnCount })}
          </Text>
        )}
      </View>
      <Icon name="format-list-bulleted" color={colors.primary} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
  },
  entries: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.large,
    rowGap: space.tiny,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 1 },
  name: { flexShrink: 1 },
});
