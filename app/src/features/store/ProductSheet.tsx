import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import { type Goods, goodsOfProduct, measureOfProduct } from '@notebook/domain/stock/item';
import type { Stock } from '@notebook/domain/stock/stock';
import type { ReactNode } from 'react';

import { useBasicSubstances } from '../../catalogue/useBasicSubstances';
import { useShelf } from '../../catalogue/useShelf';
import { CatalogueBanner } from '../../components/catalogue/CatalogueBanner';
import { readLatestRecords } from '../../database/queries/records';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeGoods } from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { Text } from '../../ui/Text';
import type { Picked } from './lineValues';
import { searchGoods } from './searchGoods';

const treatmentsLookedAt = 12;

type Props = { farmId: string; stock: Stock; onPick(picked: Picked): void; onClose(): void };

/** Any product of the register, whatever its crops and status, since a store may hold any. */
export function ProductSheet({ farmId, stock, onPick, onClose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const shelf = useShelf([]);
  const used = useFarmQuery(readUsedProducts, farmId);
  const stored = stock.map(({ item }) => item).filter(({ kind }) => kind !== 'fertiliser');
  const basicSubstances = useBasicSubstances();
  const sources = { own: [...stored, ...used], basicSubstances, shelf, day: useToday() };

  function pickListed(key: string, text: string): void {
    const goods = searchGoods(text, sources).find((found) => keyOf(found) === key);
    if (goods) {
      const listed =
        goods.kind === 'product' && shelf ? readWholeProduct(shelf.db, goods.code) : null;
      onPick({ ...goods, measure: listed && measureOfProduct(listed), isTyped: false });
    }
    onClose();
  }

  function offerTyped(text: string): ReactNode {
    const name = text.trim();
    if (name === '')
      return shelf === null ? (
        <CatalogueBanner />
      ) : (
        <Text kind="small" tone="neutral">
          {t('store.searchHint')}
        </Text>
      );

    function pickTyped(): void {
      onPick({ kind: 'product', name, code: '', measure: null, isTyped: true });
      onClose();
    }
    return <Button label={t('store.typedProduct', { name })} onPress={pickTyped} />;
  }

  return (
    <OptionSheet
      focusesSearch
      title={t('store.product')}
      options={(text) =>
        searchGoods(text, sources).map((goods) => ({
          value: keyOf(goods),
          label: goods.name,
          detail: describeGoods(goods, words),
        }))
      }
      value={null}
      onPick={pickListed}
      onClose={onClose}
      renderFooter={offerTyped}
    />
  );
}

function keyOf({ kind, name, code }: Goods): string {
  return [kind, name, code].join('\n');
}

function readUsedProducts(db: Database, farmId: string): Goods[] {
  return readLatestRecords(db, farmId, 'treatment', treatmentsLookedAt).flatMap(({ lines }) =>
    lines.map(goodsOfProduct),
  );
}
