import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, typeScale, useColors } from './theme';

/** Our look for React Navigation's tab bar, whose own labels are too small to read outdoors. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  return {
    headerShown: false,
    // On a small phone, tabs and keyboard together would leave no room for the messages.
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarStyle: [
      styles.bar,
      { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    ],
    tabBarIconStyle: styles.pill,
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.error, color: colors.onError }],
  };
}

type Tab = { label: string; icon: IconName; count?: number };

export function tabOptions({ label, icon, count = 0 }: Tab): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarLabel: ({ focused }) => (
      <Text
        kind="caption"
        tone={focused ? 'good' : 'neutral'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {label}
      </Text>
    ),
    tabBarAccessibilityLabel: count > 0 ? `${label}, ${count}` : label,
    tabBarBadge: count > 0 ? count : undefined,
    tabBarIcon: ({ focused, color }) => <TabIcon icon={icon} color={color} isCurrent={focused} />,
  };
}

/** The pill marks the current tab, which colour alone must not. */
function TabIcon(props: { icon: IconName; color: string; isCurrent: boolean }): ReactNode {
  const backgroundColor = useColors().primaryContainer;
  return (
    <View style={[styles.pill, props.isCurrent && { backgroundColor }]}>
      <Icon name={props.icon} color={props.color} />
    </View>
  );
}

const badgeSize = 22;

const styles = StyleSheet.create({
  bar: { height: 68, paddingTop: 2, borderTopWidth: 1 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.large,
  },
  badge: {
    minWidth: badgeSize,
    height: badgeSize,
    borderRadius: badgeSize / 2,
    fontSize: typeScale.caption.fontSize,
    lineHeight: badgeSize,
  },
});
