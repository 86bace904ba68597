import type { AuthorisedUse } from '../../catalogue/release';
import type { ProductLine } from '../../records/productLine';
import { sprayRateOf } from '../../records/treatment';
import { isOver, toDecimal } from '../../values/decimal';
import { goesInTank, totalProductOf } from '../amounts';
import { copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import type { Job } from '../surroundings';

/** No sprayer keeps exactly to a label's one figure. The share is our own. */
const leeway = 0.1;

export function sprayVolume(line: ProductLine, job: Job): Warning | null {
  const use = copiedUseOf(line);
  if (use === null || (use.volumeMinLHa ?? use.volumeMaxLHa) === null) return null;
  const litresPerHa = goesInTank(line.doseUnit) ? sprayRateOf(job) : null;
  if (litresPerHa === null) return null;

  const { volumeMinLHa, volumeMaxLHa, quotes, label } = use;
  const least = isCappedBelowItsVolume(use) ? 0 : (volumeMinLHa ?? 0);
  const most = volumeMaxLHa ?? Infinity;
  const margin = volumeMinLHa === most ? most * leeway : 0;
  if (least - margin <= Number(litresPerHa) && Number(litresPerHa) <= most + margin) return null;

  const quoted = quoting(line, quotes.volume ?? label.sprayVolume);
  return { code: 'spray-volume', ...quoted, litresPerHa, range: { volumeMinLHa, volumeMaxLHa } };
}

/** A few labels' cap per hectare can be kept only with less water than they name. */
function isCappedBelowItsVolume({ doseMin, unit, maxPerHa, volumeMinLHa }: AuthorisedUse): boolean {
  if (doseMin === null || unit === null || maxPerHa === null || volumeMinLHa === null) return false;
  const weakest = { doseValue: toDecimal(doseMin), doseUnit: unit };
  return isOver(maxPerHa, totalProductOf(weakest, toDecimal(volumeMinLHa)));
}
