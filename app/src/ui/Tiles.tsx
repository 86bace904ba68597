import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type IconName, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, target } from './theme';

/** Short choices two abreast, or one under another where the text is set large. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

type Props = { title: string; icon: IconName; accent?: string; onPress(): void };

export function Tile({ title, icon, accent, onPress }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fitsTwo = width / fontScale >= narrowestForTwo;
  return (
    <Tappable onPress={() => onPress()} style={[styles.tile, fitsTwo && styles.half]}>
      <IconTile name={icon} accent={accent} />
      <Text kind="strong" style={styles.title}>
        {title}
      </Text>
    </Tappable>
  );
}

const narrowestForTwo = 350;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: space.large },
  tile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: target.main,
    paddingVertical: space.medium,
  },
  half: { width: '50%' },
  title: { flexShrink: 1 },
});
