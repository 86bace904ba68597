import type { Measure } from '@notebook/domain/catalogue/doseUnit';
import type { Goods } from '@notebook/domain/stock/item';
import type { PurchaseBody, PurchaseLine } from '@notebook/domain/stock/purchase';
import type { StockItem } from '@notebook/domain/stock/stock';
import type { StockCountBody } from '@notebook/domain/stock/stockCount';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { groupBy } from '@notebook/domain/values/groupBy';
import Big from 'big.js';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { fact, joinParts } from './recordWords';

const mostNamed = 2;

export function unitOf(measure: Measure, { t }: Words): string {
  return measure === 'units' ? t('catalogue.units') : measure;
}

/** Always in the item's own measure, so that a ledger's figures can be added up by eye. */
export function describeHeld(amount: Decimal, measure: Measure, words: Words): string {
  return words.format.rounded(amount, unitOf(measure, words)).replace('-', '−');
}

export function describeShortfall({ item, left }: StockItem, words: Words): string {
  const amount = describeHeld(toDecimal(new Big(left).abs()), item.measure, words);
  return words.t('store.short', { amount });
}

/** What tells it from a namesake. FEGA's codes are on no bag, so they are left out. */
export function describeGoods({ kind, code }: Goods, { t }: Words): string {
  if (kind === 'basic-substance') return t('store.basicSubstance');
  return kind === 'product' ? code : '';
}

export function describeLotAndExpiry(
  { lot, expiry }: Pick<PurchaseLine, 'lot' | 'expiry'>,
  { t, format }: Words,
): string {
  return joinParts(
    lot && t('store.lotNamed', { lot }),
    expiry ? t('store.expiresOn', { day: format.day(expiry) }) : '',
  );
}

/** "Urea 46, Cobre 50 y 3 más" */
export function namesBought({ lines }: PurchaseBody, { t }: Words): string {
  const all = [...new Set(lines.map(({ item }) => item.name))];
  const names = all.slice(0, mostNamed).join(', ');
  return all.length > mostNamed
    ? t('store.andMore', { names, more: all.length - mostNamed })
    : names;
}

/** "1 jun 2027 · Agro Sur · Factura 27/114" */
export function describeInvoice(purchase: PurchaseBody, { t, format }: Words): string {
  const { date, supplier, invoice } = purchase;
  return joinParts(format.day(date), supplier, invoice && t('store.invoiceNamed', { invoice }));
}

export function invoiceFacts(purchase: PurchaseBody, { t, format }: Words): Fact[] {
  return [
    fact(t('common.date'), format.day(purchase.date)),
    fact(t('store.supplier'), purchase.supplier),
    fact(t('store.invoice'), purchase.invoice),
    fact(t('common.notes'), purchase.notes),
  ];
}

export function describeBought({ item, amount }: PurchaseLine, words: Words): string {
  return words.format.exact(amount, unitOf(item.measure, words));
}

/** The lots of one item share a fact, since two versions are compared label by label. */
export function purchaseFacts(purchase: PurchaseBody, words: Words): Fact[] {
  const byItem = groupBy(purchase.lines, ({ item }) =>
    joinParts(item.name, describeGoods(item, words)),
  );
  const describe = (line: PurchaseLine) =>
    joinParts(describeBought(line, words), describeLotAndExpiry(line, words));
  return [
    ...[...byItem].map(([label, lots]) => fact(label, lots.map(describe).join('\n'))),
    ...invoiceFacts(purchase, words),
  ];
}

export function countFacts({ date, item, amount }: StockCountBody, words: Words): Fact[] {
  const { t, format } = words;
  return [
    fact(item.name, format.exact(amount, unitOf(item.measure, words))),
    fact(t('common.date'), format.day(date)),
  ];
}
