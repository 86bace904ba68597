import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fact } from './Facts';
import { Text } from './Text';
import { radius, space, useTone } from './theme';

/** A result that follows the typing, large enough to read at arm's length. */
export function Figure({ label, value }: Fact): ReactNode {
  const { backgroundColor } = useTone('good');

  return (
    <View accessible aria-live="polite" style={[styles.panel, { backgroundColor }]}>
      <Text kind="label" tone="good">
        {label}
      </Text>
      <Text kind={value.length > 12 ? 'title' : 'figure'} tone="good">
        {value || '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.large,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
    borderRadius: radius.large,
  },
});
