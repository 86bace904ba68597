import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone, useTone } from './theme';

type Props = { icon: IconName; label: string; tone?: Tone };

/** A state: always an icon and a word, never colour alone. */
export function Tag({ icon, label, tone = 'neutral' }: Props): ReactNode {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} size={16} color={color} />
      <Text kind="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tiny,
    maxWidth: '100%',
    paddingHorizontal: space.small,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
});
