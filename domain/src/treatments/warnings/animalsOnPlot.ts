import { isGrazingOn } from '../../records/grazingInterval';
import { namedPlots, type Warning } from '../findings';
import type { Surroundings } from '../surroundings';

export function animalsOnPlot({ plots, grazings, date }: Surroundings): Warning | null {
  const herds = grazings.filter((grazing) => isGrazingOn(grazing, date));
  const grazed = plots.filter((plot) => herds.some((herd) => herd.plotIds.includes(plot.id)));
  return grazed.length > 0 ? { code: 'animals-on-plot', plots: namedPlots(grazed) } : null;
}
