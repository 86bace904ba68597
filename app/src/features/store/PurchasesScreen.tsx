import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { SyncMark } from '../../components/sync/SyncMark';
import { readPurchases } from '../../database/queries/purchases';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeInvoice, namesBought } from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { mostWithoutSearch } from '../../ui/fields/OptionSheet';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { AddPurchaseButton } from './AddPurchaseButton';

export function PurchasesScreen({ route, navigation }: ScreenPropsOf<'Purchases'>): ReactNode {
  const { farmId } = route.params;
  const words = useWords();
  const { t } = words;
  const { may } = useMembers(farmId);
  const [search, setSearch] = useState('');
  const purchases = useFarmQuery(readPurchases, farmId);
  const found = purchases
    .filter((purchase) => {
      const bought = purchase.lines.flatMap(({ item, lot }) => [item.name, lot]);
      const { supplier, invoice } = purchase;
      return matchesSearch([supplier, invoice, ...bought].join(' '), search);
    })
    .reverse();

  return (
    <Screen
      title={t('store.purchases')}
      scrolls={false}
      footer={may('write:purchases') && <AddPurchaseButton farmId={farmId} />}
    >
      {(purchases.length > mostWithoutSearch || search !== '') && (
        <Column padded>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </Column>
      )}
      <List
        data={found}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title={t(search === '' ? 'store.noPurchases' : 'common.nothingFound')}
          />
        }
        renderItem={({ item: purchase }) => (
          <Row
            title={namesBought(purchase, words)}
            subtitle={describeInvoice(purchase, words)}
            onPress={() => navigation.navigate('Purchase', { purchaseId: purchase.id })}
          >
            {purchase.syncState !== 'synced' && <SyncMark state={purchase.syncState} />}
          </Row>
        )}
      />
    </Screen>
  );
}
