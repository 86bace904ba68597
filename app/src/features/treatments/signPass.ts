import type { Signer } from '@notebook/domain/recommendations/signature';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { recordsOfType } from '@notebook/domain/records/record';

import type { LocalData } from '../../database/localData';
import { readRows } from '../../database/readRows';
import { saveRow } from '../../database/saveRow';

/** Signs each treatment among a pass's records, as it was just saved. */
export function signPass(local: LocalData, recordIds: string[], signer: Signer): void {
  for (const treatment of recordsOfType(readRows(local.db, 'records', recordIds), 'treatment')) {
    const body = signatureOf(treatment, signer);
    saveRow(local, 'signatures', { farmId: treatment.farmId, body });
  }
}
