import type { StockItem } from '@notebook/domain/stock/stock';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { StockMarks } from '../../components/store/StockMarks';
import { readStockItem } from '../../database/queries/stock';
import { useFarmQuery } from '../../database/useLiveQuery';
import { fact } from '../../describe/recordWords';
import {
  describeGoods,
  describeHeld,
  describeLotAndExpiry,
  describeShortfall,
} from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Figure } from '../../ui/Figure';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MovementRow } from './MovementRow';
import { uncountedUsesOf } from './storeEntries';

/** An item's ledger, latest first. */
export function StoreItemScreen({ route, navigation }: ScreenPropsOf<'StoreItem'>): ReactNode {
  const { farmId, itemKey } = route.params;
  const { t } = useWords();
  const { may } = useMembers(farmId);
  const stocked = useFarmQuery(readStockItem, farmId, itemKey);
  if (stocked === undefined) return <GoneScreen title={t('store.itemGone')} />;

  const buy = () => navigation.navigate('PurchaseForm', { farmId, itemKey });
  const count = () => navigation.navigate('StoreCount', { farmId, itemKey });

  return (
    <Screen
      title={t('store.title')}
      scrolls={false}
      headerActions={
        may('write:purchases')
          ? [{ icon: 'cart-plus', label: t('store.addPurchase'), onPress: buy }]
          : undefined
      }
      footer={
        may('write:stock_counts') && (
          <Button kind="main" label={t('store.countOne')} onPress={count} />
        )
      }
    >
      <List
        data={[...stocked.movements].reverse()}
        ListHeaderComponent={
          <>
            <ItemSummary stocked={stocked} />
            <ListHeading title={t('store.movements')} />
          </>
        }
        renderItem={({ item: movement }) => (
          <MovementRow farmId={farmId} movement={movement} measure={stocked.item.measure} />
        )}
      />
    </Screen>
  );
}

function ItemSummary({ stocked }: { stocked: StockItem }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { item, left, lots } = stocked;
  const detail = describeGoods(item, words);
  const uncounted = uncountedUsesOf(stocked);
  const lotFacts = lots
    .map((lot) =>
      fact(describeLotAndExpiry(lot, words), describeHeld(lot.left, item.measure, words)),
    )
    .filter(({ label }) => label !== '');

  return (
    <Column padded gap="medium">
      <Column gap="tiny">
        <Text kind="headline" role="heading">
          {item.name}
        </Text>
        {detail !== '' && <Text tone="neutral">{detail}</Text>}
        <StockMarks stocked={stocked} />
      </Column>
      {Number(left) < 0 ? (
        <Notice
          tone="warning"
          title={describeShortfall(stocked, words)}
          text={t('store.shortText')}
        />
      ) : (
        <Figure label={t('store.left')} value={describeHeld(left, item.measure, words)} />
      )}
      {uncounted > 0 && (
        <Notice
          title={t('store.uncounted', { count: uncounted })}
          text={t('store.uncountedText')}
        />
      )}
      {lotFacts.length > 0 && (
        <Column gap="tiny">
          <Text kind="label" tone="neutral">
            {t('store.lotsLeft')}
          </Text>
          <Facts facts={lotFacts} />
        </Column>
      )}
    </Column>
  );
}
