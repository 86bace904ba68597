import type { ProductLine } from '../../records/productLine';
import { isOver } from '../../values/decimal';
import { copiedUseOf } from '../copiedUse';
import { type Block, namedProduct } from '../findings';
import { doseIn, linesWith } from '../productInMix';
import type { Job } from '../surroundings';
import { doseRangeOf } from './doseOutOfRange';

/** A product that is in a mix several times may add up to what one of its uses allows. */
export function dosesAddUp(line: ProductLine, job: Pick<Job, 'lines'>): Block | null {
  const lines = linesWith(line, job);
  if (lines.length === 1) return null;

  const sums = lines.flatMap((one) => {
    const [use, doseValue] = [copiedUseOf(one), doseIn(job, one)];
    return use && doseValue
      ? { product: namedProduct(one), doseValue, range: doseRangeOf(use) }
      : [];
  });
  const isTooMuch = sums.every(
    ({ doseValue, range }) => range.doseMax !== null && isOver(range.doseMax, doseValue),
  );
  return sums[0] && isTooMuch ? { code: 'doses-add-up', ...sums[0] } : null;
}
