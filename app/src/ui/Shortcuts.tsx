import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useTone } from './theme';

type Props = {
  actions: (Action & { icon: IconName })[];
  /** Each icon goes beside its word, with no panel behind. */
  slim?: boolean;
};

/** A line of a few places to go, each an icon over a word. */
export function Shortcuts({ actions, slim = false }: Props): ReactNode {
  const { color, backgroundColor } = useTone('good');
  return (
    <View style={styles.line}>
      {actions.map(({ label, icon, onPress }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={() => onPress()}
          style={slim ? styles.slim : [styles.shortcut, { backgroundColor }]}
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
  slim: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
  },
  shortcut: {
    flexGrow: 1,
    minWidth: 96,
    alignItems: 'center',
    gap: 2,
    padding: space.small,
    borderRadius: radius.large,
  },
});
