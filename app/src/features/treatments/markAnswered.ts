import type { LocalData } from '../../database/localData';
import { readRow } from '../../database/readRows';
import { updateRow } from '../../database/saveRow';
import type { TreatmentParameters } from './treatmentDraft';

/** The incident or the recommendation that the treatment was made for. */
export function markAnswered(
  local: LocalData,
  { incidentId, recommendationId }: TreatmentParameters,
  treatmentId: string,
): void {
  const incident = readRow(local.db, 'incidents', incidentId);
  const recommendation = readRow(local.db, 'recommendations', recommendationId);

  if (incident) {
    const treatmentIds = [...incident.treatmentIds, treatmentId];
    updateRow(local, 'incidents', incident, { status: 'treated', closedOn: null, treatmentIds });
  }
  if (recommendation) updateRow(local, 'recommendations', recommendation, { state: 'applied' });
}
