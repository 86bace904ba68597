import { plantingOn } from '../../farms/plot';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { type Block, namedPlots, namedProduct } from '../findings';
import type { Surroundings } from '../surroundings';

/** Unknown is not allowed. */
export function notForOrganic(line: ChosenUse, { plots, date }: Surroundings): Block | null {
  const use = copiedUseOf(line);
  if (use === null || use.organic === 'allowed') return null;

  const organic = plots.filter((plot) => plantingOn(plot, date).organic);
  if (organic.length === 0) return null;
  return { code: 'not-for-organic', product: namedProduct(line), plots: namedPlots(organic) };
}
