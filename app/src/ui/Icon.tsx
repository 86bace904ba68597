import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { onAccent, radius, useColors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Hidden from screen readers: a word always stands beside it. */
export function Icon({ name, size = 24, color }: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}

/** An icon on a square of one of the theme's accents, or of pale green. */
export function IconTile({ name, accent }: { name: IconName; accent?: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: accent ?? colors.primaryContainer }]}>
      <Icon name={name} color={accent === undefined ? colors.primary : onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
