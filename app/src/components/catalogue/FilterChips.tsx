import { isAmong, type Pest } from '@notebook/catalogue/pestTree';
import type { Filters } from '@notebook/catalogue/searchProducts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { withoutLatinName } from '../../describe/offerWords';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/theme';

const mostSuggested = 12;

type Props = {
  /** The pests that the typed text may mean. */
  suggested: Pest[];
  filters: Filters;
  onChange(filters: Filters): void;
};

/** The pests to tick and the filters in force, on one line so that results stay above the keyboard. */
export function FilterChips({ suggested, filters, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const { pests: ticked, kind, order, harvestBy } = filters;
  const offered = suggested.slice(0, mostSuggested);
  const pests = [...offered, ...ticked.filter((pest) => !isAmong(offered, pest))];

  function labelOf({ name }: Pest): string {
    const short = withoutLatinName(name);
    return pests.filter((other) => withoutLatinName(other.name) === short).length > 1
      ? name
      : short;
  }

  function chip(label: string, change: Partial<Filters>, selected = true): ReactNode {
    return (
      <Chip
        key={label}
        role="checkbox"
        icon="checkbox-blank-outline"
        label={label}
        selected={selected}
        onPress={() => onChange({ ...filters, ...change })}
      />
    );
  }

  return (
    <ScrollView
      // New suggestions start from the left.
      key={offered[0]?.name}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {pests.map((pest) =>
        isAmong(ticked, pest)
          ? chip(labelOf(pest), { pests: ticked.filter(({ place }) => place !== pest.place) })
          : chip(labelOf(pest), { pests: [...ticked, pest] }, false),
      )}
      {kind && chip(t(`products.kinds.${kind}`), { kind: null })}
      {order === 'interval' && chip(t('products.orders.interval'), { order: 'name' })}
      {harvestBy &&
        chip(t('products.harvestOn', { day: format.shortDay(harvestBy) }), { harvestBy: null })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.large },
  chips: { gap: space.small, paddingHorizontal: space.large },
});
