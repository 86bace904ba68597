import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useTone } from './theme';

/** A line of a few places to go, each an icon over a word. */
export function Shortcuts({ actions }: { actions: (Action & { icon: IconName })[] }): ReactNode {
  const { color, backgroundColor } = useTone('good');
  return (
    <View style={styles.line}>
      {actions.map(({ label, icon, onPress }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={[styles.shortcut, { backgroundColor }]}
        >
          <Icon name={icon} color={color} />
          <Text kind="label" tone="good">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  shortcut: {
    flexGrow: 1,
    minWidth: 96,
    alignItems: 'center',
    gap: 2,
    padding: space.small,
    borderRadius: radius.large,
  },
});
