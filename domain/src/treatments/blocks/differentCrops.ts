import { plantingOn } from '../../farms/plot';
import type { Block } from '../findings';
import type { Surroundings } from '../surroundings';

/** A product is authorised crop by crop, so one treatment has one crop. */
export function differentCrops({ plots, date }: Surroundings): Block | null {
  const crops = [...new Set(plots.map((plot) => plantingOn(plot, date).crop))];
  return crops.length > 1 ? { code: 'different-crops', crops } : null;
}
