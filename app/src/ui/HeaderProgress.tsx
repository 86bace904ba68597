import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { mostFrameGrowth, space, useColors } from './theme';

type Props = { label: string; done: number; total: number };

/** Under the header: which step this is, of how many. */
export function HeaderProgress({ label, done, total }: Props): ReactNode {
  const { header, onHeader } = useColors();

  return (
    <View style={[styles.bar, { backgroundColor: header }]}>
      <Text
        kind="label"
        maxFontSizeMultiplier={mostFrameGrowth}
        role="heading"
        style={{ color: onHeader }}
      >
        {label}
      </Text>
      <View style={styles.marks}>
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            style={[styles.mark, { backgroundColor: onHeader }, index >= done && styles.toCome]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: space.large, paddingBottom: space.small },
  marks: { flexDirection: 'row', gap: space.tiny },
  mark: { flex: 1, height: 4, borderRadius: 2 },
  toCome: { opacity: 0.3 },
});
