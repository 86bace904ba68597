import { mostLinesPerPurchase, type PurchaseBody } from '@notebook/domain/stock/purchase';
import type { Stock } from '@notebook/domain/stock/stock';
import { type ReactNode, useState } from 'react';

import { PapersField } from '../../components/papers/PapersField';
import { useLocalData } from '../../database/localData';
import { readPurchases } from '../../database/queries/purchases';
import { readCurrentStock } from '../../database/queries/stock';
import { attachPaper } from '../../database/savePaper';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { describeInvoice } from '../../describe/storeWords';
import { FormScreen } from '../../forms/FormScreen';
import { type Form, useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Chip } from '../../ui/Chip';
import { DayField } from '../../ui/fields/DayField';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { Column, Wrap } from '../../ui/layout';
import { MoreDetails } from '../../ui/MoreDetails';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { AddItemButtons } from './AddItemButtons';
import { FormError } from './FormError';
import { LineCard } from './LineCard';
import { replacing } from './lineValues';
import {
  blankPurchase,
  boughtLineErrors,
  findSameInvoice,
  isSameInvoice,
  parsePurchase,
  type PurchaseValues,
  suppliersToOffer,
  valuesOfPurchase,
} from './purchaseValues';
import { useDayRefusal } from './useDayRefusal';
import { useStoreSlips } from './useStoreSlips';

export function PurchaseFormScreen({ route }: ScreenPropsOf<'PurchaseForm'>): ReactNode {
  const { farmId, purchaseId, itemKey } = route.params;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const today = useToday();
  const { confirm } = useOverlays();
  const refusalOf = useDayRefusal(farmId);
  const confirmAmounts = useStoreSlips(farmId);
  const purchase = useRow('purchases', purchaseId);
  const purchases = useFarmQuery(readPurchases, farmId);
  const stock = useFarmQuery(readCurrentStock, farmId);
  const boughtAgain = stock.filter(({ key }) => key === itemKey).map(({ item }) => item);

  async function isNoRepeat(body: PurchaseBody): Promise<boolean> {
    const same = findSameInvoice(purchases, body);
    if (same === undefined || (purchase && isSameInvoice(purchase, body))) return true;
    return confirm({
      title: t('store.sameInvoice'),
      text: t('store.sameInvoiceText', { purchase: describeInvoice(same, words) }),
      agreeLabel: t('store.saveAnyway'),
    });
  }

  const form: Form<PurchaseValues> = useForm<PurchaseValues, PurchaseBody>({
    title: t(purchaseId ? 'store.editPurchase' : 'store.purchase'),
    farmId,
    subject: { table: 'purchases', id: purchaseId },
    firstChoices: ['date'],
    initial: purchase ? valuesOfPurchase(purchase) : blankPurchase(today, boughtAgain),
    shape: parsePurchase,
    check: ({ date }) => ({ date: refusalOf(date) }),
    ask: async (body) =>
      (await isNoRepeat(body)) && (await confirmAmounts(body.lines, purchase?.lines)) ? body : null,
    save(body, baseRevision) {
      const id = saveRow(local, 'purchases', { farmId, id: purchaseId, baseRevision, body });
      attachPaper(local, farmId, { table: 'purchases', id }, form.values.paper);
    },
  });
  const suppliers = suppliersToOffer(purchases, form.values.supplier);

  return (
    <FormScreen form={form}>
      <BoughtLines farmId={farmId} form={form} stock={stock} />
      <Column gap="small">
        <TextField label={t('store.supplier')} autoCapitalize="words" {...form.field('supplier')} />
        {suppliers.length > 0 && (
          <Wrap>
            {suppliers.map((supplier) => (
              <Chip
                key={supplier}
                icon="history"
                label={supplier}
                onPress={() => form.update({ supplier })}
              />
            ))}
          </Wrap>
        )}
      </Column>
      <CodeField label={t('store.invoice')} {...form.field('invoice')} />
      <DayField label={t('common.date')} {...form.field('date')} />
      <PapersField farmId={farmId} table="purchases" rowId={purchaseId} {...form.field('paper')} />
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
    </FormScreen>
  );
}

type LinesProps = { farmId: string; form: Form<PurchaseValues>; stock: Stock };

function BoughtLines({ farmId, form, stock }: LinesProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { lines } = form.values;
  const [focused, setFocused] = useState(lines.findIndex(({ amount }) => amount === null));
  const isRefused = form.refusals > 0;

  return (
    <>
      {lines.map((line, place) => (
        <LineCard
          key={place}
          line={line}
          amountLabel={t('store.amount')}
          autoFocus={place === focused}
          errors={isRefused ? boughtLineErrors(line, words) : {}}
          onChange={(changes) => form.update({ lines: replacing(lines, place, changes) })}
          onRemove={() => form.update({ lines: lines.filter((other) => other !== line) })}
        >
          {({ field, optional, hasErrorIn }) => (
            <MoreDetails
              title={t('store.lotAndExpiry')}
              needed={hasErrorIn('lot', 'expiry')}
              hasValues={line.lot !== '' || line.expiry !== null}
            >
              <CodeField label={t('store.lot')} {...field('lot')} />
              <DayField label={t('store.expiry')} {...optional('expiry')} />
            </MoreDetails>
          )}
        </LineCard>
      ))}
      {isRefused && lines.length === 0 && <FormError text={t('store.noLines')} />}
      {lines.length < mostLinesPerPurchase ? (
        <AddItemButtons
          farmId={farmId}
          stock={stock}
          onAdd={(line) => {
            setFocused(lines.length);
            form.update({ lines: [...lines, line] });
          }}
        />
      ) : (
        <Notice text={t('store.mostLines', { most: mostLinesPerPurchase })} />
      )}
    </>
  );
}
