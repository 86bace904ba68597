import { nameFound, type ProductOffer } from '@notebook/catalogue/productOffer';
import { type Filters, noFilters, searchProducts } from '@notebook/catalogue/searchProducts';
import type { Shelf } from '@notebook/catalogue/shelf';
import { bareNumber, type NamedProduct } from '@notebook/domain/records/sameProduct';
import type { Stock } from '@notebook/domain/stock/stock';
import { applicationsLeftIn } from '@notebook/domain/treatments/applications';
import type { Surroundings } from '@notebook/domain/treatments/surroundings';
import { groupBy } from '@notebook/domain/values/groupBy';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { readLatestRecords } from '../../database/queries/records';
import { useFarmQuery } from '../../database/useLiveQuery';
import { listCrops } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { IconButton } from '../../ui/Button';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/theme';
import { CatalogueBanner } from './CatalogueBanner';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { OfferRow } from './OfferRow';

const recentTreatments = 12;

type Props = {
  shelf: Shelf | null;
  /** The day, and the plots on which applications are counted. */
  around: Surroundings;
  /** Its latest products lead, under the names that it gave them. */
  farmId: string | undefined;
  /** What its store has some of, which leads those. */
  stock?: Stock;
  text: string;
  onChangeText(text: string): void;
  filters: Filters;
  onChangeFilters(filters: Filters): void;
  onChoose(offer: ProductOffer, name: string): void;
  /** Over and under the field, until the user types and the results need the room. */
  above?: ReactNode;
  below?: ReactNode;
  footer?: ReactNode;
};

/** One search of the catalogue by name, number, substance or pest. Its screen has `scrolls={false}`. */
export function ProductFinder(props: Props): ReactNode {
  const { shelf, around, farmId, text, onChangeText, filters, onChangeFilters, onChoose } = props;
  const words = useWords();
  const { t } = words;
  const [isFiltering, setFiltering] = useState(false);
  const recent = useFarmQuery(readRecentProducts, farmId);
  const applicationsLeft = useMemo(() => applicationsLeftIn(around), [around]);

  const stored = groupBy(
    (props.stock ?? []).filter(({ item }) => item.kind === 'product'),
    ({ item }) => bareNumber(item.code),
  );

  const search = {
    ...filters,
    day: around.date,
    text,
    recent: recent.map(({ regNo }) => regNo),
    inStore: [...stored.keys()],
  };
  const { offers, pests } = shelf ? searchProducts(shelf, search) : { offers: [], pests: [] };
  const hasFilters = !isEqual(filters, noFilters);
  const crop = listCrops(
    (shelf?.byCrop ?? [shelf]).flatMap((own) => own?.growing?.crop ?? []),
    words,
  );
  const clearFilters = {
    label: t('products.clearFilters'),
    onPress: () => onChangeFilters(noFilters),
  };

  function renderOffer({ item: offer }: { item: ProductOffer }) {
    const used = recent.find(({ regNo }) => regNo === offer.product.regNo);
    const held = stored.get(bareNumber(offer.product.regNo)) ?? [];
    const name = nameFound(offer, held[0]?.item.name ?? used?.productName);
    return (
      shelf && (
        <OfferRow
          shelf={shelf}
          offer={offer}
          name={name}
          isRecent={used !== undefined}
          held={held}
          isOnPlots={around.plots.length > 0}
          applicationsLeft={applicationsLeft}
          onPress={() => onChoose(offer, name)}
        />
      )
    );
  }

  return (
    <>
      <List
        data={offers}
        keyExtractor={({ product }) => product.regNo}
        renderItem={renderOffer}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            {text === '' && props.above}
            <View style={styles.line}>
              <View style={styles.field}>
                <SearchField
                  autoFocus
                  label={t('assistant.search')}
                  value={text}
                  onChange={onChangeText}
                />
              </View>
              <IconButton
                icon="tune-variant"
                label={t('products.filters')}
                disabled={shelf === null}
                onPress={() => setFiltering(true)}
              />
            </View>
            {(hasFilters || pests.length > 0) && (
              <FilterChips suggested={pests} filters={filters} onChange={onChangeFilters} />
            )}
            {text === '' && props.below}
            <CatalogueBanner brief={text !== ''} />
          </View>
        }
        ListEmptyComponent={
          shelf && (
            <EmptyState
              icon="magnify"
              title={crop ? t('products.noneFor', { crop }) : t('products.none')}
              text={t('products.noneText')}
              action={hasFilters ? clearFilters : undefined}
            />
          )
        }
        ListFooterComponent={<Column padded>{props.footer}</Column>}
      />
      {isFiltering && shelf && (
        <FilterSheet
          shelf={shelf}
          filters={filters}
          onChange={onChangeFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}

/** Latest first. */
function readRecentProducts(db: Database, farmId: string | undefined): NamedProduct[] {
  if (farmId === undefined) return [];
  return readLatestRecords(db, farmId, 'treatment', recentTreatments).flatMap(({ lines }) => lines);
}

const styles = StyleSheet.create({
  header: { gap: space.small, paddingHorizontal: space.large, paddingVertical: space.small },
  line: { flexDirection: 'row', gap: space.tiny, marginRight: -space.small },
  field: { flex: 1 },
});
