import { availabilityOn } from '../../catalogue/offers';
import type { ChosenUse } from '../copiedUse';
import { type Block, namedProduct } from '../findings';
import type { Surroundings } from '../surroundings';

export function expired(line: ChosenUse, { date }: Surroundings): Block | null {
  const expiry = line.origin.kind === 'catalogue' ? line.origin.expiry : null;
  if (expiry === null || availabilityOn({ status: 'authorised', expiry }, date) !== 'expired') {
    return null;
  }
  return { code: 'product-expired', product: namedProduct(line), expiry };
}
