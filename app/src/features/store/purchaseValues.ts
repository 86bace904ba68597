import type { Item } from '@notebook/domain/stock/item';
import {
  type Purchase,
  type PurchaseBody,
  purchaseLineShape,
  purchaseShape,
} from '@notebook/domain/stock/purchase';
import { type Day, yearOf } from '@notebook/domain/values/day';
import { foldText } from '@notebook/domain/values/text';
import type { ArkErrors } from 'arktype';

import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import type { FieldErrors } from '../../forms/fieldErrors';
import type { Words } from '../../i18n/useWords';
import {
  amountOfLine,
  itemIn,
  lineErrorsOf,
  lineOfBought,
  lineOfItem,
  type LineValues,
} from './lineValues';

const mostSuppliersOffered = 3;

export type PurchaseValues = Omit<PurchaseBody, 'lines'> & {
  lines: LineValues[];
  paper: PhotoEdits;
};

export function blankPurchase(date: Day, items: Item[]): PurchaseValues {
  return {
    date,
    supplier: '',
    invoice: '',
    notes: '',
    lines: items.map(lineOfItem),
    paper: noPhotoEdits,
  };
}

export function valuesOfPurchase(purchase: PurchaseBody): PurchaseValues {
  const { date, supplier, invoice, notes, lines } = purchase;
  return { date, supplier, invoice, notes, lines: lines.map(lineOfBought), paper: noPhotoEdits };
}

export function parsePurchase(values: PurchaseValues): PurchaseBody | ArkErrors {
  const { date, supplier, invoice, notes, lines } = values;
  return purchaseShape({ date, supplier, invoice, notes, lines: lines.map(boughtIn) });
}

export function boughtLineErrors(line: LineValues, words: Words): FieldErrors {
  return lineErrorsOf(line, purchaseLineShape(boughtIn(line)), words);
}

function boughtIn(line: LineValues) {
  return { item: itemIn(line), amount: amountOfLine(line), lot: line.lot, expiry: line.expiry };
}

/** Latest first, of purchases that come oldest first. Typing narrows them. */
export function suppliersToOffer(purchases: PurchaseBody[], typed: string): string[] {
  const latestFirst = purchases.map(({ supplier }) => supplier).reverse();
  const folded = latestFirst.map(foldText);
  const start = foldText(typed);
  if (start !== '' && folded.includes(start)) return [];

  return latestFirst
    .filter((name, index) => name !== '' && folded.indexOf(foldText(name)) === index)
    .filter((name) => foldText(name).includes(start))
    .slice(0, mostSuppliersOffered);
}

/** Suppliers number their invoices afresh each year. */
export function findSameInvoice(purchases: Purchase[], body: PurchaseBody): Purchase | undefined {
  return body.invoice === '' ? undefined : purchases.find((other) => isSameInvoice(other, body));
}

export function isSameInvoice(one: PurchaseBody, other: PurchaseBody): boolean {
  const keyOf = ({ date, supplier, invoice }: PurchaseBody) =>
    [yearOf(date), foldText(supplier), foldText(invoice)].join('\n');
  return keyOf(one) === keyOf(other);
}
