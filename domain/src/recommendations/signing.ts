import { type Member, roleAmong } from '../farms/member';
import type { TreatmentBody } from '../records/treatment';
import type { Day } from '../values/day';
import { type SignatureBody, type Signer, sprayRateToSign } from './signature';

type Advisor = { displayName: string; taxId: string; ropoNumber: string };

/** What is the same on every farm that someone signs for. */
export type SignerDetails = Omit<Signer, 'byOwner'>;

/** Null until the profile has the NIF and ROPO number that the notebook prints beside a signature. */
export function signerFrom(
  { displayName, taxId, ropoNumber }: Advisor,
  today: Day,
): SignerDetails | null {
  if (taxId === '' || ropoNumber === '') return null;
  return { name: displayName, taxId, ropoNumber, signedOn: today };
}

export function signingOn(details: SignerDetails, members: Member[], userId: string): Signer {
  return { ...details, byOwner: roleAmong(members, userId) === 'owner' };
}

export function signatureOf(
  treatment: TreatmentBody & { id: string },
  signer: Signer,
): SignatureBody {
  const { id, date, plotIds } = treatment;
  const lines = treatment.lines.map(({ regNo, productName, doseValue, doseUnit }) => ({
    regNo,
    productName,
    doseValue,
    doseUnit,
  }));
  return {
    treatmentId: id,
    signer,
    date,
    plotIds,
    lines,
    signedSprayRate: sprayRateToSign(treatment),
  };
}
