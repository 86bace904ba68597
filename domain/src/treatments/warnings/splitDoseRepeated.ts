import { applicationsByPlot } from '../applications';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import type { Surroundings } from '../surroundings';

/** Only the label's words say how small the parts of a split dose must be. */
export function splitDoseRepeated(line: ChosenUse, around: Surroundings): Warning | null {
  if (!copiedUseOf(line)?.splitDose) return null;

  const isRepeated = applicationsByPlot(line, around).some(({ count }) => count > 0);
  return isRepeated ? { code: 'split-dose-repeated', product: namedProduct(line) } : null;
}
