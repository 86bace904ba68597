import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from './Text';
import { space } from './theme';

/** A virtualised list of rows, edge to edge. Its screen has `scrolls={false}`. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      // Left on, a row added at the top would come in above the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function Separator(): ReactNode {
  return <Divider />;
}

export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text kind="label" tone="neutral" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.large, paddingTop: space.medium, paddingBottom: 6 },
});
