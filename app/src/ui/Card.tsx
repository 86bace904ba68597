import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, space, useColors } from './theme';

/** A white panel around free content. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={[usePanel(), styles.padded]}>{children}</View>;
}

/** A white panel of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const panel = usePanel();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={panel}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

function usePanel() {
  const colors = useColors();
  return [styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.large, borderWidth: 1, overflow: 'hidden' },
  padded: { gap: space.medium, padding: space.large },
});
