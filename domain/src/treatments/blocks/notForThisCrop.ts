import { appliesTo } from '../../catalogue/offers';
import { growingOf } from '../../farms/growing';
import { plantingOn } from '../../farms/plot';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { type Block, namedPlots, namedProduct } from '../findings';
import type { Surroundings } from '../surroundings';

/** The use was offered for other plots, or for another day, than the job has ended up with. */
export function notForThisCrop(line: ChosenUse, { plots, date }: Surroundings): Block | null {
  const use = copiedUseOf(line);
  if (use === null) return null;

  const unsuited = plots.filter(
    (plot) => !appliesTo(use, { ...growingOf([plantingOn(plot, date)]), organic: false }),
  );
  if (unsuited.length === 0) return null;
  return { code: 'not-for-this-crop', product: namedProduct(line), plots: namedPlots(unsuited) };
}
