import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export type Consequence = { icon: IconName; text: string };

/** What will follow if the user agrees. */
export function Consequences({ items }: { items: Consequence[] }): ReactNode {
  return (
    <Card>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.medium },
  text: { flex: 1 },
});
