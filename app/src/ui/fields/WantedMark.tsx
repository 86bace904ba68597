import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WantedField } from '../../routes';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { Text } from '../Text';
import { radius, space, useTone } from '../theme';
import { useAnchor } from './FieldScroller';

/** The fields that the notebook check opened this form for. */
export const WantedContext = createContext<WantedField[]>([]);

type Props = { fieldName?: string; children: ReactNode };

/** Sets a field, or several that go together, apart from the rest of a form that was opened for it. */
export function WantedMark({ fieldName, children }: Props): ReactNode {
  const { color, backgroundColor } = useTone('warning');
  const wanted = use(WantedContext).find(({ name }) => name === fieldName);
  const anchor = useAnchor('wanted', wanted !== undefined);
  if (wanted === undefined) return children;

  return (
    <View ref={anchor} style={[styles.mark, { backgroundColor }]}>
      <View style={styles.note}>
        <Icon name="pencil-outline" size={20} color={color} />
        <Text kind="label" tone="warning" style={styles.words}>
          {wanted.note}
        </Text>
      </View>
      <Column>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    gap: space.small,
    // The field keeps its place in line with the others.
    marginHorizontal: -space.small,
    padding: space.small,
    borderRadius: radius.large,
  },
  note: { flexDirection: 'row', gap: space.tiny },
  words: { flex: 1 },
});
