import { fertiliserUnitFacts } from '@notebook/domain/records/fertiliser';
import { goodsOfFertiliser } from '@notebook/domain/stock/item';
import type { Stock } from '@notebook/domain/stock/stock';
import { type ReactNode, useState } from 'react';

import { FertiliserSheet } from '../../components/fertilisers/FertiliserSheet';
import type { FertiliserProduct } from '../../components/fertilisers/searchFertilisers';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { lineOfPicked, type LineValues, type Picked } from './lineValues';
import { ProductSheet } from './ProductSheet';

type Props = { farmId: string; stock: Stock; onAdd(line: LineValues): void };

export function AddItemButtons({ farmId, stock, onAdd }: Props): ReactNode {
  const { t } = useWords();
  const [picker, setPicker] = useState<'product' | 'fertiliser' | null>(null);
  const close = () => setPicker(null);
  const add = (picked: Picked) => onAdd(lineOfPicked(picked, stock));

  function addFertiliser({ name, composition }: FertiliserProduct): void {
    const goods = goodsOfFertiliser({
      product: name,
      brandCode: composition.brandCode ?? undefined,
    });
    const measure = fertiliserUnitFacts[composition.doseUnit].isByWeight ? 'kg' : 'l';
    add({ ...goods, measure, isTyped: false });
  }

  return (
    <Column gap="small">
      <Button icon="plus" label={t('store.addProduct')} onPress={() => setPicker('product')} />
      <Button
        icon="plus"
        label={t('store.addFertiliser')}
        onPress={() => setPicker('fertiliser')}
      />
      {picker === 'product' && (
        <ProductSheet farmId={farmId} stock={stock} onPick={add} onClose={close} />
      )}
      {picker === 'fertiliser' && (
        <FertiliserSheet farmId={farmId} onPick={addFertiliser} onClose={close} />
      )}
    </Column>
  );
}
