import isEqual from 'fast-deep-equal';

import type { Treatment } from '../records/treatment';
import { toDecimal } from '../values/decimal';
import type { Recommendation } from './recommendation';
import { type Signature, type SignatureBody, type Signer, sprayRateToSign } from './signature';

type Signable = Pick<
  Treatment,
  'id' | 'date' | 'plotIds' | 'areaHa' | 'tankVolumeL' | 'lines' | 'recommendationId'
>;
export type Advice = { signatures: Signature[]; recommendations: Recommendation[] };
type SignedFacts = Pick<SignatureBody, 'plotIds' | 'lines' | 'signedSprayRate'>;

/** A treatment is signed only while it matches a signature, or the recommendation that it cites. */
export function signerOf(treatment: Signable, advice: Advice): Signer | null {
  const signature = advice.signatures.find(
    (candidate) =>
      candidate.treatmentId === treatment.id &&
      candidate.date === treatment.date &&
      haveSameFacts(candidate, treatment),
  );
  const recommendation = advice.recommendations.find(
    (candidate) =>
      candidate.id === treatment.recommendationId &&
      candidate.from <= treatment.date &&
      treatment.date <= candidate.until &&
      haveSameFacts(candidate, treatment),
  );
  return (signature ?? recommendation)?.signer ?? null;
}

function haveSameFacts(signed: SignedFacts, treatment: Signable): boolean {
  const rate = signed.signedSprayRate;
  if (rate && rate !== sprayRateToSign(treatment)) return false;
  return isEqual(inFixedOrder(signed), inFixedOrder(treatment));
}

function inFixedOrder({ plotIds, lines }: SignedFacts | Signable): string[][] {
  const doses = lines.map((line) =>
    [line.regNo, line.productName, toDecimal(line.doseValue), line.doseUnit].join(' '),
  );
  return [[...plotIds].sort(), doses.sort()];
}
