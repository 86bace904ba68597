import { type } from 'arktype';

import { dayShape } from '../values/day';
import { decimalShape, positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import { pick } from '../values/pick';
import { shortTextShape } from '../values/text';
import { dayCountOf, isValidRange, periodOf, rangeOf } from './dayRange';
import { envelopeShape } from './envelope';
import { doseFrom, totalFrom } from './fertigationAmounts';
import type { FertiliserBody } from './fertiliser';
import { type IrrigationBody, waterSources } from './irrigation';
import { feedShape, type Salt } from './recipe';

export const fertigationMethods = ['drip-fertigation', 'sprinkler-fertigation'] as const;

/** A fertigation as it is entered. It is never stored: its parts are. */
export const fertigationShape = envelopeShape
  .pick('date', 'plotIds', 'notes', 'confirmations')
  .merge(feedShape)
  .merge({
    'endDate?': dayShape,
    /** The amounts are for each day, and not for them all. */
    isDaily: 'boolean',
    areaHa: positiveDecimalShape,
    method: type.enumerated(...fertigationMethods),
    source: type.enumerated(...waterSources),
    /** Milligrams in a litre of the water, before the salts go in. */
    waterNitrogen: decimalShape.or('null'),
    waterPhosphorus: decimalShape.or('null'),
    operatorId: idShape.or('null'),
    recipeName: shortTextShape,
  })
  .narrow(isValidRange);
export type Fertigation = typeof fertigationShape.infer;

/** One irrigation, which alone has the water, and a fertiliser record for each salt. */
export function partsOfFertigation(job: Fertigation): [IrrigationBody, ...FertiliserBody[]] {
  const shared = {
    ...pick(job, ['plotIds', 'notes', 'confirmations', 'areaHa']),
    ...rangeOf(periodOf(job)),
  };
  const span = job.isDaily && dayCountOf(job) > 1 ? { isDaily: true as const } : {};
  const water = { value: job.water, per: job.waterPer };

  const irrigation: IrrigationBody = {
    ...shared,
    type: 'irrigation',
    m3: totalFrom({ ...water, ...span }, job),
    typedAmount: { ...water, ...span },
    durationMin: null,
    source: job.source,
    system: null,
    nitricNitrogen: job.waterNitrogen,
    solublePhosphorus: job.waterPhosphorus,
    fertigation: { recipeName: job.recipeName },
  };

  function recordOf({ amount, ...product }: Salt): FertiliserBody {
    const per = job.saltsPer;
    const typedAmount = { value: amount, per, ...span, ...(per === 'litre' && { water }) };
    return {
      ...shared,
      ...product,
      type: 'fertiliser',
      kind: 'top-dressing',
      dose: doseFrom(typedAmount, job),
      typedAmount,
      method: job.method,
      waterM3Ha: null,
      deliveryNote: '',
      operatorId: job.operatorId,
      machineId: null,
      contractorNumber: '',
    };
  }

  return [irrigation, ...job.salts.map(recordOf)];
}
