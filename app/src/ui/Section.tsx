import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';

type Props = { title: string; action?: Action; children?: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap="small">
      <View style={styles.heading}>
        <Text kind="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="plain" {...action} />}
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
});
