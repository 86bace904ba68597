import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type Props = { gap?: keyof typeof space; padded?: boolean; children: ReactNode };

/** One under another. */
export function Column({ gap = 'large', padded = false, children }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, padded && styles.padded]}>{children}</View>;
}

/** Side by side, going on to a new line when the words or the text size need it. */
export function Wrap({ gap = 'small', children }: Omit<Props, 'padded'>): ReactNode {
  return <View style={[styles.wrap, { gap: space[gap] }]}>{children}</View>;
}

type SideBySideProps = {
  /** Two buttons of a word or two, which fit at any text size. */
  alwaysFit?: boolean;
  children: ReactNode;
};

/** Short fields in equal columns, or one under another where the text is set large. */
export function SideBySide({ alwaysFit = false, children }: SideBySideProps): ReactNode {
  const flexBasis = useIsTextLarge() && !alwaysFit ? '100%' : 90;

  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
  column: { flexGrow: 1 },
  padded: { padding: space.large },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
