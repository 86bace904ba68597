import type { TreatmentBody } from '../records/treatment';
import type { Day } from '../values/day';
import { type SignatureBody, type Signer, sprayRateToSign } from './signature';

type Advisor = { displayName: string; taxId: string; ropoNumber: string };

/** Null until the profile has the NIF and ROPO number that the notebook prints beside a signature. */
export function signerFrom({ displayName, taxId, ropoNumber }: Advisor, today: Day): Signer | null {
  if (taxId === '' || ropoNumber === '') return null;
  return { name: displayName, taxId, ropoNumber, signedOn: today };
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
