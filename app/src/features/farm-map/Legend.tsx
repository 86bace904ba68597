import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import type { LegendEntry } from './paintPlots';

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  const { t } = useWords();
  const colors = useColors();

  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.entries}>
      {entries.map(({ name, colour, plotCount }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colour, borderColor: colors.outline }]} />
          <Text kind="small" style={styles.name}>
            {t('farmMap.counted', { name, total: plotCount })}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Three lines and part of a fourth, which shows that it scrolls.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: 92 },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.large,
    rowGap: space.tiny,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 1 },
  name: { flexShrink: 1 },
});
