import { balanceOn } from '@notebook/domain/stock/balance';
import { isSameGoods } from '@notebook/domain/stock/item';
import { itemsOf, type Stock } from '@notebook/domain/stock/stock';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readStock } from '../../database/queries/stock';
import { saveStockCounts } from '../../database/saveStockCounts';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeHeld, unitOf } from '../../describe/storeWords';
import { FormScreen } from '../../forms/FormScreen';
import { type Form, useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { DayField } from '../../ui/fields/DayField';
import { NumberField } from '../../ui/fields/NumberField';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { AddItemButtons } from './AddItemButtons';
import { type Count, countedLineErrors, type CountValues, parseCount } from './countValues';
import { FormError } from './FormError';
import { LineCard } from './LineCard';
import { lineOfItem, type LineValues, replacing } from './lineValues';
import { groupOf, storeEntriesOf } from './storeEntries';
import { useDayRefusal } from './useDayRefusal';
import { useStoreSlips } from './useStoreSlips';

/** Counts one item, or all that the store holds and whatever else turns up. */
export function StoreCountScreen({ route }: ScreenPropsOf<'StoreCount'>): ReactNode {
  const { farmId, itemKey } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const refusalOf = useDayRefusal(farmId);
  const confirmAmounts = useStoreSlips(farmId);
  const stock = useFarmQuery(readStock, farmId);
  const listed = storeEntriesOf(stock)
    .filter((entry) => typeof entry !== 'string')
    .filter((stocked) => (itemKey ? stocked.key === itemKey : groupOf(stocked) !== 'usedUp'))
    .map(({ item }) => lineOfItem(item));

  const form = useForm<CountValues, Count>({
    title: t('store.count'),
    farmId,
    subject: { table: 'stock_counts', part: itemKey },
    firstChoices: ['date'],
    initial: { date: useToday(), listed, added: [] },
    shape: parseCount,
    check: ({ date, counted }) => ({
      date: refusalOf(date),
      listed: counted.length === 0 ? t('store.emptyCount') : undefined,
    }),
    ask: async (count) => ((await confirmAmounts(count.counted)) ? count : null),
    save: ({ date, counted }) => saveStockCounts(local, { farmId, date }, counted),
  });
  const { error } = form.field('listed');

  return (
    <FormScreen form={form}>
      {form.values.listed.length > 1 && <Text tone="neutral">{t('store.countHint')}</Text>}
      {error && <FormError text={error} />}
      <ListedFields form={form} stock={stock} />
      {itemKey === undefined && <AddedLines farmId={farmId} form={form} stock={stock} />}
      <DayField label={t('common.date')} {...form.field('date')} />
    </FormScreen>
  );
}

type Props = { form: Form<CountValues>; stock: Stock };

function ListedFields({ form, stock }: Props): ReactNode {
  const words = useWords();
  const { date, listed } = form.values;

  function expectedOf(line: LineValues): string | undefined {
    const stocked = itemsOf(stock, line).find(({ item }) => item.measure === line.measure);
    const amount = stocked && describeHeld(balanceOn(stocked, date), stocked.item.measure, words);
    return amount && words.t('store.expected', { amount });
  }

  return listed.map((line, place) => (
    <NumberField
      key={place}
      autoFocus={listed.length === 1}
      label={line.name}
      unit={line.measure ? unitOf(line.measure, words) : undefined}
      hint={expectedOf(line)}
      error={
        form.refusals > 0 && line.amount !== null
          ? countedLineErrors(line, words).amount
          : undefined
      }
      value={line.amount}
      onChange={(amount) => form.update({ listed: replacing(listed, place, { amount }) })}
    />
  ));
}

function AddedLines({ farmId, form, stock }: Props & { farmId: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { confirm } = useOverlays();
  const { listed, added } = form.values;
  const [focused, setFocused] = useState<number | null>(null);

  /** A second count of one item would replace the first, where the user meant to add them up. */
  function add(line: LineValues): void {
    if ([...listed, ...added].some((other) => isSameGoods(other, line))) {
      void confirm({ title: line.name, text: t('store.alreadyListed') });
      return;
    }
    setFocused(added.length);
    form.update({ added: [...added, line] });
  }

  return (
    <>
      {added.map((line, place) => (
        <LineCard
          key={place}
          line={line}
          amountLabel={t('store.counted')}
          autoFocus={place === focused}
          errors={form.refusals > 0 ? countedLineErrors(line, words) : {}}
          onChange={(changes) => form.update({ added: replacing(added, place, changes) })}
          onRemove={() => form.update({ added: added.filter((other) => other !== line) })}
        />
      ))}
      <AddItemButtons farmId={farmId} stock={stock} onAdd={add} />
    </>
  );
}
