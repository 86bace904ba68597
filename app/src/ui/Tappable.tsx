import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { target } from './theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.least, minWidth: target.least },
  dimmed: { opacity: 0.6 },
});
