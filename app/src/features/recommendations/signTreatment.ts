import type { Signer } from '@notebook/domain/recommendations/signature';
import {
  signatureOf,
  type SignerDetails,
  signingOn,
} from '@notebook/domain/recommendations/signing';

import type { LocalData } from '../../database/localData';
import { readMembers } from '../../database/queries/members';
import { readRecord } from '../../database/queries/records';
import { markSigned } from '../../database/queries/reviews';
import { saveRow } from '../../database/saveRow';

/** Gives what signs one treatment, by its id. One that is gone, or was signed just before, is left. */
export function signingAs(local: LocalData, signer: SignerDetails): (id: string) => void {
  const { db, userId } = local;
  const signers = new Map<string, Signer>();

  return (id) => {
    const treatment = readRecord(db, 'treatment', id);
    if (treatment === null || !markSigned(db, treatment)) return;

    const { farmId } = treatment;
    const onFarm = signers.get(farmId) ?? signingOn(signer, readMembers(db, farmId), userId);
    signers.set(farmId, onFarm);
    saveRow(local, 'signatures', { farmId, body: signatureOf(treatment, onFarm) });
  };
}
