import { type ReactNode, use, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../i18n/useWords';
import { WantedContext } from './fields/WantedMark';
import { Icon } from './Icon';
import { Column } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useColors } from './theme';

type Props = {
  title?: string;
  /** Opens it: a field inside is in error. */
  needed?: boolean;
  /** Opens it too, but lets it be folded: it holds values that a change elsewhere could outdate. */
  hasValues?: boolean;
  children: ReactNode;
};

/** Folds away what the law wants but the user need not know in the field. */
export function MoreDetails({
  title,
  needed = false,
  hasValues = false,
  children,
}: Props): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const isAnyWanted = use(WantedContext).length > 0;
  const [chosen, setOpen] = useState(isAnyWanted ? true : null);
  const isOpen = chosen ?? false;
  // Remembered, so that it does not fold under the user's fingers when the error is mended.
  if ((needed && !isOpen) || (hasValues && chosen === null)) setOpen(true);

  return (
    <Column>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[styles.heading, { borderColor: colors.outlineVariant }]}
      >
        <Text kind="strong" tone="good" style={styles.title}>
          {title ?? t('common.moreDetails')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
      </Tappable>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderBottomWidth: 1 },
  title: { flex: 1 },
});
