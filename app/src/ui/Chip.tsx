import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type Props = Action & {
  /** In place of an icon. */
  picture?: ReactNode;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  icon,
  picture,
  selected = false,
  role = 'button',
  disabled,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const shownIcon = selected ? 'check' : icon;
  const look = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, look]}
    >
      {shownIcon ? (
        <Icon name={shownIcon} size={20} color={colors.primary} />
      ) : (
        !isTextLarge && picture
      )}
      <Text kind={selected ? 'strong' : 'body'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: radius.small,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
