import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, target, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

export type Action = { label: string; onPress(): void; icon?: IconName; disabled?: boolean };

type Props = Action & {
  kind?: 'main' | 'beside-main' | 'outlined' | 'plain';
  danger?: boolean;
  busy?: boolean;
};

/** Paper's button cuts its label to one line, which Spanish at a large text size does not fit. */
export function Button(props: Props): ReactNode {
  const { label, onPress, icon, kind = 'outlined', danger, busy, disabled } = props;
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const ink = danger ? colors.error : colors.primary;
  const color = kind === 'main' ? colors.onPrimary : ink;
  const looks = {
    main: { backgroundColor: ink, minHeight: target.main },
    'beside-main': { borderColor: ink, borderWidth: 1.5, minHeight: target.main },
    outlined: { borderColor: ink, borderWidth: 1.5 },
    plain: { paddingHorizontal: space.small },
  };

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, isTextLarge && styles.tight, looks[kind]]}
    >
      {busy && <ActivityIndicator size={20} color={color} />}
      {!busy && icon && !isTextLarge && <Icon name={icon} size={22} color={color} />}
      <Text kind="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Action & { icon: IconName; color?: string };

export function IconButton({ label, icon, color, onPress, disabled }: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={26} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    maxWidth: '100%',
    paddingHorizontal: space.large,
    paddingVertical: space.small,
    borderRadius: radius.large,
  },
  tight: { paddingHorizontal: space.small },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
