import type { StockItem } from '@notebook/domain/stock/stock';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { StockMarks } from '../../components/store/StockMarks';
import { readCurrentStock } from '../../database/queries/stock';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeGoods, describeHeld, describeShortfall } from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shortcuts } from '../../ui/Shortcuts';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AddPurchaseButton } from './AddPurchaseButton';
import { ShoppingListEntry } from './ShoppingListEntry';
import { storeEntriesOf, uncountedUsesOf } from './storeEntries';

export function StoreScreen({
  route,
  navigation: { navigate },
}: ScreenPropsOf<'Store'>): ReactNode {
  const { farmId } = route.params;
  const { t } = useWords();
  const { may } = useMembers(farmId);
  const [search, setSearch] = useState('');
  const stock = useFarmQuery(readCurrentStock, farmId);
  const footer = may('write:purchases') && <AddPurchaseButton farmId={farmId} />;
  const count = () => navigate('StoreCount', { farmId });

  if (stock.length === 0)
    return (
      <Screen title={t('store.title')} footer={footer}>
        <ShoppingListEntry farmId={farmId} />
        <EmptyState
          icon="warehouse"
          title={t('store.emptyTitle')}
          text={t(may('write:purchases') ? 'store.emptyText' : 'store.emptyForGuest')}
          action={
            may('write:stock_counts')
              ? { label: t('store.startByCounting'), onPress: count }
              : undefined
          }
        />
      </Screen>
    );

  const found = stock.filter(({ item, names }) =>
    matchesSearch([...names, item.code].join(' '), search),
  );

  return (
    <Screen title={t('store.title')} scrolls={false} footer={footer}>
      <List
        data={storeEntriesOf(found)}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.key)}
        getItemType={(entry) => typeof entry}
        ListHeaderComponent={
          <Column padded>
            <Shortcuts
              actions={[
                {
                  icon: 'receipt-text-outline',
                  label: t('store.purchases'),
                  onPress: () => navigate('Purchases', { farmId }),
                },
                ...(may('write:stock_counts')
                  ? [{ icon: 'counter' as const, label: t('store.countAll'), onPress: count }]
                  : []),
              ]}
            />
            <ShoppingListEntry farmId={farmId} />
            {(stock.length > mostWithoutSearch || search !== '') && (
              <SearchField label={t('common.search')} value={search} onChange={setSearch} />
            )}
          </Column>
        }
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
        renderItem={({ item: entry }) =>
          typeof entry === 'string' ? (
            <ListHeading title={t(`store.groups.${entry}`)} />
          ) : (
            <ItemRow
              stocked={entry}
              onPress={() => navigate('StoreItem', { farmId, itemKey: entry.key })}
            />
          )
        }
      />
    </Screen>
  );
}

function ItemRow({ stocked, onPress }: { stocked: StockItem; onPress(): void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { item, left } = stocked;
  const isShort = Number(left) < 0;
  const uncounted = uncountedUsesOf(stocked);

  return (
    <Row
      title={item.name}
      subtitle={describeGoods(item, words)}
      aside={
        isShort ? undefined : <Text kind="title">{describeHeld(left, item.measure, words)}</Text>
      }
      onPress={onPress}
    >
      {isShort && (
        <Tag tone="warning" icon="alert-outline" label={describeShortfall(stocked, words)} />
      )}
      {uncounted > 0 && (
        <Tag icon="help-circle-outline" label={t('store.uncounted', { count: uncounted })} />
      )}
      <StockMarks stocked={stocked} />
    </Row>
  );
}
