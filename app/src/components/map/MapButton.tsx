import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { radius, useColors } from '../../ui/theme';

type Props = { icon: IconName; label: string; isBusy?: boolean; onPress(): void };

export function MapButton({ icon, label, isBusy = false, onPress }: Props): ReactNode {
  const { surface, outline, primary } = useColors();
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: surface, borderColor: outline }]}
    >
      {isBusy ? <ActivityIndicator color={primary} /> : <Icon name={icon} color={primary} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.large,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
