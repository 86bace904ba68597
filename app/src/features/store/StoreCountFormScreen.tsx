import {
  type StockCount,
  type StockCountBody,
  stockCountShape,
} from '@notebook/domain/stock/stockCount';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { useLocalData } from '../../database/localData';
import { deleteRow } from '../../database/saveRow';
import { correctStockCount } from '../../database/saveStockCounts';
import { useRow } from '../../database/useLiveQuery';
import { unitOf } from '../../describe/storeWords';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { DayField } from '../../ui/fields/DayField';
import { NumberField } from '../../ui/fields/NumberField';
import { useDayRefusal } from './useDayRefusal';
import { useStoreSlips } from './useStoreSlips';

type Correction = Pick<StockCountBody, 'date' | 'amount'>;

const correctionShape = stockCountShape.pick('date', 'amount');

/** Corrects or deletes a saved count. */
export function StoreCountFormScreen({ route }: ScreenPropsOf<'StoreCountForm'>): ReactNode {
  const count = useRow('stock_counts', route.params.countId);
  return count ? <CountForm count={count} /> : <GoneScreen />;
}

function CountForm({ count }: { count: StockCount }): ReactNode {
  const { id, farmId, item, date, amount } = count;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const refusalOf = useDayRefusal(farmId);
  const confirmAmounts = useStoreSlips(farmId);

  const form = useForm<ValuesOf<Correction>, Correction>({
    title: t('store.count'),
    farmId,
    subject: { table: 'stock_counts', id },
    initial: { date, amount },
    shape: correctionShape,
    check: (correction) => ({ date: refusalOf(correction.date) }),
    ask: async (correction) =>
      (await confirmAmounts([{ ...correction, item }], [count])) ? correction : null,
    save: (correction, baseRevision) =>
      correctStockCount(local, { ...count, revision: baseRevision ?? count.revision }, correction),
  });

  return (
    <FormScreen form={form}>
      <RowSyncNotice table="stock_counts" rowId={id} />
      <NumberField label={item.name} unit={unitOf(item.measure, words)} {...form.field('amount')} />
      <DayField label={t('common.date')} {...form.field('date')} />
      <HistoryRow table="stock_counts" row={count} />
      <DeleteButton
        title={t('store.deleteCount')}
        text={t('store.deleteCountText')}
        onDelete={() => form.finish(() => deleteRow(local, 'stock_counts', count))}
      />
    </FormScreen>
  );
}
