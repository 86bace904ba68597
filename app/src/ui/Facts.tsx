import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './Card';
import { Text } from './Text';
import { space } from './theme';

/** One field of a row in people's words. An empty value is one that was left out. */
export type Fact = { label: string; value: string };

/** A paragraph in bold is hard to read. */
const mostInBold = 60;

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const known = facts.filter((fact) => fact.value !== '');

  return (
    <RowGroup>
      {known.map((fact, index) => (
        <FactRow key={index} fact={fact} />
      ))}
    </RowGroup>
  );
}

export function FactRow({ fact }: { fact: Fact }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Text tone="neutral" style={styles.words}>
        {fact.label}
      </Text>
      <Text kind={fact.value.length > mostInBold ? 'body' : 'strong'} style={styles.words}>
        {fact.value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.large,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
  },
  words: { flexShrink: 1 },
});
