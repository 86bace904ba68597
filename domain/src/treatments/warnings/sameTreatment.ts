import { treatmentsWith } from '../../notebook/applications';
import type { Warning } from '../findings';
import type { Job, Surroundings } from '../surroundings';

/** Whatever the doses: a farmer and an advisor who each enter one job may not agree on them. */
export function sameTreatment({ lines }: Job, { treatments, date }: Surroundings): Warning | null {
  const sameDay = treatments.filter((other) => other.date === date);
  const isEntered = lines.some((line) => treatmentsWith(line, sameDay).length > 0);
  return isEntered ? { code: 'same-treatment' } : null;
}
