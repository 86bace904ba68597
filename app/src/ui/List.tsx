import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from './Text';
import { space } from './theme';

/** A virtualised list of rows, edge to edge. Its screen has `scrolls={false}`. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const [isHidden, setIsHidden] = useState(false);
  const starts = useFreshStarts(!props.data?.length, isHidden);

  return (
    <FlashList
      key={starts}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      // Left on, a row added at the top would come in above the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      onLayout={(event) => {
        setIsHidden(event.nativeEvent.layout.height === 0);
        props.onLayout?.(event);
      }}
    />
  );
}

/**
 * Under another screen, FlashList measures its rows at no height. Emptied there, it keeps that as its
 * estimate and never draws a row again. In sight it must stay, since its header may hold a search field.
 */
function useFreshStarts(isEmpty: boolean, isHidden: boolean): number {
  const [seen, setSeen] = useState({ isEmpty, starts: 0 });
  if (seen.isEmpty !== isEmpty)
    setSeen({ isEmpty, starts: seen.starts + (isEmpty && isHidden ? 1 : 0) });
  return seen.starts;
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
