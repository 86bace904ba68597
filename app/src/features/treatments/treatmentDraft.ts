import type { Machine } from '@notebook/domain/farms/machine';
import {
  detailsOnCrop,
  type Mix,
  type Treatment,
  type TreatmentBody,
  treatmentShape,
} from '@notebook/domain/records/treatment';
import { tankCapacityOf } from '@notebook/domain/treatments/tankLoads';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ArkErrors } from 'arktype';

import { outsideLine } from '../../assistant/lineChoices';
import type { MixDraft } from '../../assistant/mixDraft';
import { editedBy } from '../../assistant/mixFacts';
import type { MixView } from '../../assistant/mixView';
import { editMix, readLastTreatments, repeatMix, startMix } from '../../assistant/startMix';
import type { Step } from '../../assistant/steps';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { readRecord } from '../../database/queries/records';
import { readRow } from '../../database/readRows';
import type { ValuesOf } from '../../forms/values';
import type { Routes } from '../../routes';
import type { Database } from '../../services/databases';

export type TreatmentParameters = Routes['Treatment'];

type Details = ValuesOf<Omit<TreatmentBody, keyof Mix | keyof MixDraft | 'tankCapacityL'>>;
export type TreatmentDraft = MixDraft &
  Details & {
    photos: PhotoEdits;
    signs: boolean;
    /** An edit gives up the tank that it was saved with, for the machine's as it is today. */
    usesTodaysTank: boolean;
  };

/** A new treatment, or one that edits a record, repeats one or follows a recommendation. */
export function startTreatment(
  db: Database,
  parameters: TreatmentParameters,
  today: Day,
): TreatmentDraft {
  const { farmId, plotIds, incidentId = null } = parameters;
  const edited = readRecord(db, 'treatment', parameters.recordId);
  const repeated = readRecord(db, 'treatment', parameters.repeatOf);
  const followed = readRow(db, 'recommendations', parameters.recommendationId);
  const blank = { ...blankDetails, photos: noPhotoEdits, signs: false, usesTodaysTank: false };

  if (edited) {
    const { crop, areaHa, tankVolumeL, tankCapacityL, ...typed } = bodyOf(edited);
    return { ...blank, ...typed, ...editMix(db, edited) };
  }
  if (repeated) {
    const { applicatorId, machineId, justification } = repeated;
    return { ...blank, ...repeatMix(db, repeated, today), applicatorId, machineId, justification };
  }

  const lastTreatments = readLastTreatments(db, farmId);
  const { applicatorId = null, machineId = null } = lastTreatments[0] ?? {};
  const usual = { ...blank, applicatorId, machineId };

  if (followed) {
    const mix = repeatMix(db, { ...followed, date: followed.from }, today);
    const trail: Step[] = parameters.adjusts
      ? [...mix.trail, { name: 'dose', line: 0 }]
      : mix.trail;
    return { ...usual, ...mix, trail, justification: 'advisor', recommendationId: followed.id };
  }

  const lines = parameters.outside ? [outsideLine('')] : [];
  return {
    ...usual,
    ...startMix(db, farmId, { date: today, plotIds, lines, lastTreatments }),
    justification: incidentId ? 'monitoring' : null,
    incidentId,
  };
}

/** An edit keeps the tank that it was saved with, for as long as it keeps the machine. */
export function tankOf(
  values: TreatmentDraft,
  saved: Treatment | null,
  machine: Machine | null,
): Decimal | null {
  const keepsTank = saved?.machineId === values.machineId && !values.usesTodaysTank;
  return keepsTank ? tankCapacityOf(saved, machine) : (machine?.tankCapacityL ?? null);
}

const bodyShape = treatmentShape.onUndeclaredKey('delete');

/** What the review shows, as it is saved. `machine` is the one that the draft names. */
export function parseTreatment(
  values: TreatmentDraft,
  view: MixView,
  machine: Machine | null,
): TreatmentBody | ArkErrors {
  return bodyShape({
    ...values,
    ...view.mix,
    ...detailsOnCrop(values, view.growing.crop),
    plotIds: view.values.plotIds,
    tankCapacityL: tankOf(values, editedBy(view.purpose), machine),
  });
}

const blankDetails: Details = {
  type: 'treatment',
  notes: '',
  confirmations: [],
  applicatorId: null,
  machineId: null,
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
