import { type Block, namedProduct } from '../findings';
import { linesWith } from '../productInMix';
import type { Job } from '../surroundings';

export function productRepeated(job: Pick<Job, 'lines'>): Block | null {
  const repeated = job.lines.find((line) => linesWith(line, job).length > 1);
  return repeated ? { code: 'product-repeated', product: namedProduct(repeated) } : null;
}
