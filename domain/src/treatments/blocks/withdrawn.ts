import type { Product } from '../../catalogue/release';
import { type ChosenUse, copiedUseOf, successorOf } from '../copiedUse';
import { type Block, namedProduct } from '../findings';

/** `products` is what today's catalogue says. A line's own copy cannot know of a later withdrawal. */
export function withdrawn(line: ChosenUse, products: Product[]): Block | null {
  const use = copiedUseOf(line);
  const current = products.find(({ regNo }) => regNo === line.regNo);
  if (use === null || current === undefined) return null;

  const product = namedProduct(line);
  if (current.status === 'withdrawn') return { code: 'product-withdrawn', product };
  return successorOf(use, current) === null ? { code: 'use-withdrawn', product } : null;
}
