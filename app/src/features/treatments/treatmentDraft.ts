import type { Mix, TreatmentBody } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';

import { startOnPlots } from '../../assistant/choosePlots';
import { outsideLine } from '../../assistant/lineChoices';
import { blankMix, draftOfMix, type MixDraft, type Step } from '../../assistant/mixDraft';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { readLatestRecords, readRecord } from '../../database/queries/records';
import { readRow } from '../../database/readRows';
import type { ValuesOf } from '../../forms/values';
import type { Routes } from '../../routes';
import type { Database } from '../../services/databases';

export type TreatmentParameters = Routes['Treatment'];

type Details = ValuesOf<Omit<TreatmentBody, keyof Mix | keyof MixDraft>>;
export type TreatmentDraft = MixDraft & Details & { photos: PhotoEdits; signs: boolean };

/** A new treatment, or one that edits a record, repeats one or follows a recommendation. */
export function startTreatment(
  db: Database,
  parameters: TreatmentParameters,
  today: Day,
): TreatmentDraft {
  const edited = readRecord(db, 'treatment', parameters.recordId);
  const repeated = readRecord(db, 'treatment', parameters.repeatOf);
  const followed = readRow(db, 'recommendations', parameters.recommendationId);
  const [last] = readLatestRecords(db, parameters.farmId, 'treatment', 1);
  const { applicatorId = null, machineId = null } = edited ?? repeated ?? last ?? {};
  const blank = { ...blankDetails, applicatorId, machineId, photos: noPhotoEdits, signs: false };

  if (edited) return { ...blank, ...bodyOf(edited), ...draftOfMix(edited, edited.date), machineId };
  if (repeated)
    return { ...draftOfMix(repeated, today), ...blank, justification: repeated.justification };
  if (followed) {
    const trail: Step[] = parameters.adjusts ? ['review', 'dose'] : ['review'];
    return {
      ...draftOfMix(followed, today),
      ...blank,
      trail,
      justification: 'advisor',
      recommendationId: followed.id,
    };
  }

  const mix = { ...blankMix(today), lines: parameters.outside ? [outsideLine('')] : [] };
  const justification = parameters.incidentId ? 'monitoring' : null;
  return {
    ...startOnPlots(db, parameters.farmId, mix, parameters.plotIds),
    ...blank,
    justification,
    incidentId: parameters.incidentId ?? null,
  };
}

const blankDetails: Details = {
  type: 'treatment',
  notes: '',
  confirmations: [],
  applicatorId: null,
  startTime: null,
  stageCode: null,
  drainedOn: null,
  sky: null,
  temperatureC: null,
  windSpeed: null,
  justification: null,
  efficacy: null,
  recommendationId: null,
  incidentId: null,
};
