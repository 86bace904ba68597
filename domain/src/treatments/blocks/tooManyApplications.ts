import { applicationsByPlot } from '../applications';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { type Block, namedPlots, namedProduct } from '../findings';
import type { Surroundings } from '../surroundings';

export function tooManyApplications(line: ChosenUse, around: Surroundings): Block | null {
  const maxApps = copiedUseOf(line)?.maxApps ?? null;
  if (maxApps === null) return null;

  const spent = applicationsByPlot(line, around).filter(({ count }) => count >= maxApps);
  if (spent.length === 0) return null;

  const plots = namedPlots(spent.map(({ plot }) => plot));
  return { code: 'too-many-applications', product: namedProduct(line), plots, maxApps };
}
