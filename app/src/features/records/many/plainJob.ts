import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import { type } from 'arktype';

import {
  blockedBy,
  type ClientDetails,
  type Figure,
  type JobForMany,
  problemSaying,
} from '../../../components/many/jobForMany';
import { readCitedPlots } from '../../../database/queries/farms';
import { describeSlip } from '../../../describe/describeSlip';
import { type FieldErrors, fieldErrorsOf } from '../../../forms/fieldErrors';
import { type Words, wordsIn } from '../../../i18n/useWords';
import { findNewWarnings } from '../findNewWarnings';
import { fertiliserModel, type FertiliserValues } from '../model/fertiliserModel';
import type { RecordModel, SharedValues } from '../model/recordModel';
import { bodyFrom, refusalsOf } from '../model/recordValues';
import { workModel, type WorkValues } from '../model/workModel';

export type PlainType = 'fertiliser' | 'work';

/** A record that needs no assistant, and what of it is each client's own. */
export type PlainJob<Type extends PlainType, Own> = {
  model: RecordModel<Type, Own>;
  figures(words: Words): Figure[];
  valuesOf(client: ClientDetails): Partial<Own>;
};

export const fertiliserJob: PlainJob<'fertiliser', FertiliserValues> = {
  model: fertiliserModel,
  figures: ({ t }) => [{ name: 'areaHa', label: t('recordFields.area'), unit: 'ha' }],
  valuesOf: ({ areaHa, personId, machineId }) => ({ areaHa, operatorId: personId, machineId }),
};

export const workJob: PlainJob<'work', WorkValues> = {
  model: workModel,
  figures: ({ t }) => [{ name: 'hours', label: t('recordFields.hours'), unit: 'h' }],
  valuesOf: ({ hours }) => ({ hours }),
};

/** What is wrong whoever the client is: the job is tried on one hectare of a plot with no name. */
export function sharedErrorsOf<Type extends PlainType, Own>(
  { model }: PlainJob<Type, Own>,
  values: Own & SharedValues,
  words: Words,
): FieldErrors {
  const onAnyPlot = { ...values, plotIds: ['any'], ...('areaHa' in values && { areaHa: '1' }) };
  const body = bodyFrom(model, onAnyPlot, { plots: [], language: words.language });
  if (body instanceof type.errors) return fieldErrorsOf(body, words);
  return { ...refusalsOf(body, [], words), areaHa: undefined };
}

/** Asks of a client's record all that its own form would. */
export function checkOf<Type extends PlainType, Own>({
  model,
  valuesOf,
}: PlainJob<Type, Own>): JobForMany<Own & SharedValues>['check'] {
  return (db, client, { shared, language, today }) => {
    const words = wordsIn[language];
    const { farmId, date, plotIds } = client;
    const plots = readCitedPlots(db, [client]);
    const values = { ...shared, ...valuesOf(client), date, plotIds };

    const body = bodyFrom(model, values, { plots, language });
    if (body instanceof type.errors)
      return blockedBy(problemSaying('unfinished', words.t('forMany.unfinished')));
    const [refusal] = Object.values(refusalsOf(body, plots, words));
    if (refusal)
      return blockedBy({ code: 'refused', title: words.t('forMany.refused'), text: refusal });

    const slips = slipsInRecord(body, { today, plots, edited: null });
    const { applying, toAsk } = findNewWarnings(db, { farmId, body, edited: null }, words);
    return {
      parts: [{ body, warningCodes: applying.map(({ code }) => code) }],
      blocks: [],
      warnings: [
        ...slips.map((slip) => problemSaying(slip.code, describeSlip(slip, words))),
        ...toAsk,
      ],
    };
  };
}
