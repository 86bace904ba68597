import Big from 'big.js';

import { treatmentsWith } from '../../notebook/applications';
import type { ProductLine } from '../../records/productLine';
import { copiedUseOf } from '../copiedUse';
import { type Block, namedProduct } from '../findings';
import { doseIn } from '../productInMix';
import { onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

export function fullDoseRepeated(line: ProductLine, job: Job, around: Surroundings): Block | null {
  const use = copiedUseOf(line);
  if (!use?.fullDoseOnce || use.doseMax === null) return null;

  const { doseMax } = use;
  const isFull = (mix: Job) => new Big(doseIn(mix, line) ?? 0).gte(doseMax);
  if (!isFull(job)) return null;

  const others = treatmentsWith(line, around.treatments).filter(isFull);
  const [other] = onSameGround(job, others, around, 'cycle').flat();
  return other
    ? { code: 'full-dose-repeated', product: namedProduct(line), day: other.date }
    : null;
}
