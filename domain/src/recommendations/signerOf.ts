import isEqual from 'fast-deep-equal';

import { productKeyOf } from '../records/sameProduct';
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

/**
 * A treatment is signed only while it matches a signature, or the recommendation that it cites. Of
 * several, a linked advisor's counts before the owner's.
 */
export function signerOf(
  treatment: Signable,
  advice: Advice,
  ownerId: string | null,
): Signer | null {
  const signatures = advice.signatures.filter(
    (candidate) =>
      candidate.treatmentId === treatment.id &&
      candidate.date === treatment.date &&
      haveSameFacts(candidate, treatment),
  );
  const recommendations = advice.recommendations.filter(
    (candidate) =>
      candidate.id === treatment.recommendationId &&
      candidate.from <= treatment.date &&
      treatment.date <= candidate.until &&
      haveSameFacts(candidate, treatment),
  );
  const signers = [...signatures, ...recommendations].map((row) => signerIn(row, ownerId));
  return signers.find(({ byOwner }) => !byOwner) ?? signers[0] ?? null;
}

/** A row that does not say whose account signed it goes by its author. `ownerId` is `ownerIdIn`'s. */
export function signerIn(
  { signer, authorId }: Signature | Recommendation,
  ownerId: string | null,
): Signer {
  return signer.byOwner === null
    ? { ...signer, byOwner: authorId === (ownerId ?? authorId) }
    : signer;
}

function haveSameFacts(signed: SignedFacts, treatment: Signable): boolean {
  const rate = signed.signedSprayRate;
  if (rate && rate !== sprayRateToSign(treatment)) return false;
  return isEqual(inFixedOrder(signed), inFixedOrder(treatment));
}

function inFixedOrder({ plotIds, lines }: SignedFacts | Signable): string[][] {
  const doses = lines.map((line) =>
    [productKeyOf(line), toDecimal(line.doseValue), line.doseUnit].join(' '),
  );
  return [[...plotIds].sort(), doses.sort()];
}
