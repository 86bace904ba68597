import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, type Tone, useTone } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type Props = {
  tone?: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Says what a tap does, where the title does not. */
  verb?: string;
  /** A button in place of the arrow. */
  end?: ReactNode;
  onPress(): void;
};

/** A notice no taller than a button, which a tap takes up. */
export function Reminder({
  tone = 'neutral',
  icon,
  title,
  detail,
  verb,
  end,
  onPress,
}: Props): ReactNode {
  const { color, backgroundColor } = useTone(tone);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.reminder, { backgroundColor }]}>
      <Tappable onPress={() => onPress()} style={styles.message}>
        <Icon name={icon} size={22} color={color} />
        <View style={styles.words}>
          <Text kind="label" tone={tone === 'neutral' ? undefined : tone}>
            {title}
          </Text>
          <View style={!isTextLarge && styles.details}>
            {verb !== undefined && (
              <Text kind="label" tone="good">
                {verb}
              </Text>
            )}
            {Boolean(detail) && (
              <Text kind="small" numberOfLines={isTextLarge ? undefined : 1} style={styles.detail}>
                {detail}
              </Text>
            )}
          </View>
        </View>
        {end === undefined && <Icon name="chevron-right" color={color} />}
      </Tappable>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', borderRadius: radius.small },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: space.tiny,
  },
  words: { flex: 1 },
  detail: { flexShrink: 1 },
  details: { flexDirection: 'row', columnGap: space.small },
});
