import { availabilityOn } from '../../catalogue/offers';
import type { Product } from '../../catalogue/release';
import { usesOf } from '../../records/lineTargets';
import type { Day } from '../../values/day';
import type { ChosenUse } from '../copiedUse';
import { type Block, namedProduct } from '../findings';
import { successorOf } from '../successor';

/** `products` is what today's catalogue says. A line's own copy cannot know of a later withdrawal. */
export function withdrawn(line: ChosenUse, products: Product[], day: Day): Block | null {
  const uses = usesOf(line);
  const current = products.find(({ regNo }) => regNo === line.regNo);
  if (uses.length === 0 || current === undefined) return null;

  const product = namedProduct(line);
  if (availabilityOn(current, day) === 'withdrawn') return { code: 'product-withdrawn', product };
  const isAnyGone = uses.some((use) => successorOf(use, current) === null);
  return isAnyGone ? { code: 'use-withdrawn', product } : null;
}
