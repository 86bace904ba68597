import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';

type Props = { gap?: keyof typeof space; padded?: boolean; children: ReactNode };

/** One under another. */
export function Column({ gap = 'large', padded = false, children }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, padded && styles.padded]}>{children}</View>;
}

/** Side by side, going on to a new line when the words or the text size need it. */
export function Wrap({ gap = 'small', padded = false, children }: Props): ReactNode {
  return (
    <View style={[styles.wrap, { gap: space[gap] }, padded && styles.padded]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.large },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
