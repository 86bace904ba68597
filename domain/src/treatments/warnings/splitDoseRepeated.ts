import { cycleOn } from '../../notebook/cycles';
import { applicationsOn } from '../applications';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import type { Surroundings } from '../surroundings';

/** Only the label's words say how small the parts of a split dose must be. */
export function splitDoseRepeated(line: ChosenUse, around: Surroundings): Warning | null {
  if (!copiedUseOf(line)?.splitDose) return null;

  const isRepeated = around.plots.some(
    (plot) => applicationsOn(plot, cycleOn(plot, around.date), line, around).length > 0,
  );
  return isRepeated ? { code: 'split-dose-repeated', product: namedProduct(line) } : null;
}
