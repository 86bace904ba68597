import type { TreatmentBody } from '@notebook/domain/treatments/treatment';

export function treatmentSummary({ lines }: TreatmentBody): string {
  return lines.map((line) => line.productName).join(' + ');
}
