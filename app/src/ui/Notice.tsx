import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone, useTone } from './theme';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-octagon-outline',
};

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  actions?: (Action & { busy?: boolean })[];
};

export function Notice({ tone = 'neutral', icon, title, text, actions = [] }: Props): ReactNode {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon ?? toneIcons[tone]} size={22} color={color} />
        <View style={styles.words}>
          {title !== undefined && (
            <Text kind="strong" tone={tone === 'neutral' ? undefined : tone}>
              {title}
            </Text>
          )}
          <Text kind="small">{text}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} kind="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.medium, borderRadius: radius.large },
  message: { flexDirection: 'row', gap: space.small },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.small,
    marginBottom: -space.small,
  },
});
