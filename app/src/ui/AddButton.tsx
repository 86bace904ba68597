import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import type { Action } from './Button';
import { space, useColors } from './theme';

const size = 64;

/** The room that a list leaves at its end, so that the button hides nothing. */
export const addButtonClearance = size + 2 * space.large;

/** The floating "+". */
export function AddButton({ label, onPress, disabled }: Action): ReactNode {
  const colors = useColors();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      customSize={size}
      disabled={disabled}
      onPress={() => onPress()}
      color={colors.onPrimary}
      style={[
        styles.button,
        { backgroundColor: disabled ? colors.surfaceVariant : colors.primary },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.large, bottom: space.large, borderRadius: size / 3 },
});
