import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { mostFrameGrowth, space, useColors } from './theme';

/** A second line of the header, for what would not fit beside a long title. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.bar, { backgroundColor: useColors().header }]}>{children}</View>;
}

export function HeaderBarButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  const color = useColors().onHeader;
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={20} color={color} />
      <Text kind="label" maxFontSizeMultiplier={mostFrameGrowth} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.small,
    paddingHorizontal: space.large,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
