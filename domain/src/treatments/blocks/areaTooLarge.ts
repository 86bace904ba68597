import Big from 'big.js';

import { areaOn } from '../../farms/plot';
import type { Block } from '../findings';
import type { Job, Surroundings } from '../surroundings';

export function areaTooLarge(
  { areaHa }: Pick<Job, 'areaHa'>,
  { plots, date }: Surroundings,
): Block | null {
  const plotsHa = areaOn(plots, date);
  return new Big(areaHa).gt(plotsHa) ? { code: 'area-too-large', areaHa, plotsHa } : null;
}
