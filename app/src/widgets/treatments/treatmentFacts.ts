import type { TreatmentBody } from '@notebook/domain/treatments/treatment';

import type { Words } from '../../i18n/useWords';
import type { Fact } from '../../ui/Facts';

export function treatmentFacts({ lines }: TreatmentBody, { format }: Words): Fact[] {
  return lines.map((line) => ({
    label: line.productName,
    value: format.exact(line.doseValue, line.doseUnit),
  }));
}
