import { type } from 'arktype';

import { plotIdsShape } from '../records/envelope';
import { mixShape } from '../records/treatment';
import { dayShape } from '../values/day';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { longTextShape } from '../values/text';
import { signerShape } from './signature';

const recommendationStates = ['open', 'applied', 'declined'] as const;

export const recommendationShape = mixShape
  .merge({
    plotIds: plotIdsShape,
    from: dayShape,
    until: dayShape,
    reason: longTextShape,
    signer: signerShape,
    state: type.enumerated(...recommendationStates),
    declinedBecause: longTextShape,
  })
  .narrow(
    ({ from, until }, context) => from <= until || refuse(context, 'ends-before-start', 'until'),
  );

export type RecommendationBody = typeof recommendationShape.infer;
export type Recommendation = Saved<RecommendationBody>;

/** Derived, so that two phones that confirm one recommendation make one treatment and not two. */
export function treatmentIdOf(recommendationId: string): string {
  return `${recommendationId}-applied`;
}

/** What the advisor wrote and signed, without the farm's answer to it. */
export function adviceIn({ state, declinedBecause, ...advice }: RecommendationBody): object {
  return advice;
}
