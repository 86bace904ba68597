import { type } from 'arktype';

import { plotIdsShape } from '../records/envelope';
import { mixShape } from '../records/treatment';
import { dayShape } from '../values/day';
import { idShape } from '../values/id';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { longTextShape } from '../values/text';
import { signedSprayRateShape, signerShape } from './signature';

const recommendationStates = ['open', 'applied', 'declined'] as const;

export const recommendationShape = mixShape
  .merge({
    plotIds: plotIdsShape,
    from: dayShape,
    until: dayShape,
    reason: longTextShape,
    signer: signerShape,
    signedSprayRate: signedSprayRateShape,
    /** Only `declined` counts as stored. `stateOf` tells the other two apart. */
    state: type.enumerated(...recommendationStates),
    declinedBecause: longTextShape,
    /** What the copies of one recommendation to many farms have in common. */
    'batchId?': idShape,
  })
  .narrow(
    ({ from, until }, context) => from <= until || refuse(context, 'ends-before-start', 'until'),
  );

export type RecommendationBody = typeof recommendationShape.infer;
export type Recommendation = Saved<RecommendationBody>;

/** A treatment is a fact, and so outweighs another phone's declining. */
export function stateOf(
  { state }: RecommendationBody,
  { hasTreatment }: { hasTreatment: boolean },
): RecommendationBody['state'] {
  if (hasTreatment) return 'applied';
  return state === 'declined' ? 'declined' : 'open';
}

/**
 * Derived, so that two phones that confirm one recommendation make one treatment and not two. A
 * deleted treatment keeps its id, with its author, history and signatures.
 */
export function treatmentIdOf(
  recommendationId: string,
  isDeleted: (treatmentId: string) => boolean,
): string {
  const first = `${recommendationId}-applied`;
  let id = first;
  for (let time = 2; isDeleted(id); time += 1) id = `${first}-${time}`;
  return id;
}

/** What the advisor wrote and signed, without the farm's answer to it. */
export function adviceIn({ state, declinedBecause, ...advice }: RecommendationBody): object {
  return advice;
}
