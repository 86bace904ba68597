import { type } from 'arktype';

import { ropoNumberShape, taxIdShape } from '../farms/identifiers';
import { plotIdsShape } from '../records/envelope';
import { productLineShape } from '../records/productLine';
import { mostLinesPerMix } from '../records/treatment';
import { dayShape } from '../values/day';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';

/** The advisor as their profile stood on the day they signed. */
export const signerShape = type({
  name: nameShape,
  taxId: taxIdShape,
  ropoNumber: ropoNumberShape,
  signedOn: dayShape,
});
export type Signer = typeof signerShape.infer;

/** It holds the facts signed, so that a later edit of the treatment leaves it unsigned. */
export const signatureShape = type({
  treatmentId: idShape,
  signer: signerShape,
  date: dayShape,
  plotIds: plotIdsShape,
  lines: productLineShape
    .pick('regNo', 'productName', 'doseValue', 'doseUnit')
    .array()
    .atMostLength(mostLinesPerMix),
});

export type SignatureBody = typeof signatureShape.infer;
export type Signature = Saved<SignatureBody>;
