import { availabilityOn } from '../catalogue/offers';
import type { Product } from '../catalogue/release';
import { bareNumber } from '../records/sameProduct';
import { addDays, compareDays, type Day } from '../values/day';
import type { Lot, StockItem } from './stock';

/** Time enough to use a product up, or to hand it back. */
const daysOfNotice = 90;

export type Registration = Pick<Product, 'status' | 'expiry' | 'withdrawnOn'>;

/** By `bareNumber`. */
export type Registrations = Partial<Record<string, Registration>>;

/** Why what is in the store may not be used, or soon may not. `lastDay` is the last day of use. */
export type StockMark =
  | { kind: 'withdrawn'; lastDay: Day | null; isPast: boolean }
  | { kind: 'authorisation'; lastDay: Day; isPast: boolean }
  | { kind: 'lot'; lastDay: Day; isPast: boolean; lot: string };

/** None for what is used up. */
export function marksOf(
  { item, left, lots }: StockItem,
  registrations: Registrations,
  today: Day,
): StockMark[] {
  if (Number(left) <= 0) return [];
  const product = item.kind === 'product' ? registrations[bareNumber(item.code)] : undefined;
  return [product ? registerMarkOf(product, today) : null, lotMarkOf(lots, today)].filter(
    (mark) => mark !== null,
  );
}

/** What the register says of a product, by the rule that the assistant blocks with. */
export function registerMarkOf(product: Registration, today: Day): StockMark | null {
  const { status, expiry, withdrawnOn } = product;
  if (status === 'withdrawn') {
    const eve = withdrawnOn && addDays(withdrawnOn, -1);
    const lastDay = eve !== null && expiry !== null && expiry < eve ? expiry : eve;
    return { kind: 'withdrawn', lastDay, isPast: availabilityOn(product, today) !== 'authorised' };
  }
  if (expiry === null || !isNear(expiry, today)) return null;
  return { kind: 'authorisation', lastDay: expiry, isPast: expiry < today };
}

/** Of the lots that are left, the one that runs out first. */
export function lotMarkOf(lots: Pick<Lot, 'lot' | 'expiry'>[], today: Day): StockMark | null {
  const [first] = lots
    .flatMap(({ lot, expiry }) => (expiry !== null && isNear(expiry, today) ? { lot, expiry } : []))
    .sort((one, other) => compareDays(one.expiry, other.expiry));
  if (first === undefined) return null;
  return { kind: 'lot', lot: first.lot, lastDay: first.expiry, isPast: first.expiry < today };
}

function isNear(lastDay: Day, today: Day): boolean {
  return lastDay <= addDays(today, daysOfNotice);
}
