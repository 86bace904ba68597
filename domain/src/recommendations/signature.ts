import { type } from 'arktype';

import { doseUnitFacts } from '../catalogue/doseUnit';
import { ropoNumberShape, taxIdShape } from '../farms/identifiers';
import { plotIdsShape } from '../records/envelope';
import { productLineShape } from '../records/productLine';
import { type Mix, mostLinesPerMix, sprayRateOf } from '../records/treatment';
import { dayShape } from '../values/day';
import { type Decimal, positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';

/** The advisor as their profile stood on the day they signed. */
export const signerShape = type({
  name: nameShape,
  taxId: taxIdShape,
  ropoNumber: ropoNumberShape,
  signedOn: dayShape,
  /**
   * The account owned the farm that day, so the name may be anyone's. The first release kept
   * none: read it with `signerIn`.
   */
  byOwner: 'boolean | null = null',
});
export type Signer = typeof signerShape.infer;

/** Litres a hectare. Null holds at any rate, as does all that was signed in the first release. */
export const signedSprayRateShape = positiveDecimalShape.or('null').default(null);

/** Where a dose is a share of the spray, the spray's rate decides how much product the crop gets. */
export function sprayRateToSign(mix: Omit<Mix, 'crop'>): Decimal | null {
  const goesBySpray = mix.lines.some(({ doseUnit }) => doseUnitFacts[doseUnit].basis === 'spray');
  return goesBySpray ? sprayRateOf(mix) : null;
}

/** It holds the facts signed, so that a later edit of the treatment leaves it unsigned. */
export const signatureShape = type({
  treatmentId: idShape,
  signer: signerShape,
  date: dayShape,
  plotIds: plotIdsShape,
  signedSprayRate: signedSprayRateShape,
  lines: productLineShape
    .pick('regNo', 'productName', 'doseValue', 'doseUnit')
    .array()
    .atMostLength(mostLinesPerMix),
});

export type SignatureBody = typeof signatureShape.infer;
export type Signature = Saved<SignatureBody>;
