import type { IncidentBody } from '@notebook/domain/incidents/incident';

import type { LocalData } from '../../database/localData';
import { type PhotoEdits, savePhotoEdits } from '../../database/queries/photos';
import { type Edit, saveRow } from '../../database/saveRow';
import { inTransaction } from '../../database/transaction';

export function saveIncident(
  local: LocalData,
  { photos, ...edit }: Edit<IncidentBody> & { photos: PhotoEdits },
): string {
  return inTransaction(local.db, () => {
    const subjectId = saveRow(local, 'incidents', edit);
    savePhotoEdits(local, { farmId: edit.farmId, subjectTable: 'incidents', subjectId }, photos);
    return subjectId;
  });
}
