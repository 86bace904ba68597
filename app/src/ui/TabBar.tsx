import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, typeScale, useColors } from './theme';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

type Tab<Name> = { name: Name; label: string; icon: IconName; count?: number };

type Props<Name> = { tabs: Tab<Name>[]; current: Name; onChange(name: Name): void };

export function TabBar<Name extends string>({ tabs, current, onChange }: Props<Name>): ReactNode {
  const colors = useColors();
  // On a small phone, tabs and keyboard together would leave no room for the messages.
  if (useIsKeyboardOpen()) return null;

  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {tabs.map(({ name, label, icon, count = 0 }) => {
        const isCurrent = name === current;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${label}, ${count}` : label}
            aria-selected={isCurrent}
            onPress={() => onChange(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isCurrent && { backgroundColor: colors.primaryContainer }]}>
              <Icon name={icon} color={isCurrent ? colors.primary : undefined} />
              {count > 0 && (
                <Badge size={22} maxFontSizeMultiplier={1} style={styles.badge}>
                  {count}
                </Badge>
              )}
            </View>
            <Text
              kind="caption"
              tone={isCurrent ? 'good' : 'neutral'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.small },
  pill: { paddingHorizontal: space.large, paddingVertical: space.tiny, borderRadius: radius.large },
  badge: {
    position: 'absolute',
    top: -space.tiny,
    right: -space.tiny,
    fontSize: typeScale.caption.fontSize,
  },
});
