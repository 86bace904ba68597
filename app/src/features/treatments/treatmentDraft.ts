import type { Machine } from '@notebook/domain/farms/machine';
import { lacksValidCard, type Person } from '@notebook/domain/farms/person';
import { plotIdsIn, sharesPlot } from '@notebook/domain/records/envelope';
import type { FertiliserBody } from '@notebook/domain/records/fertiliser';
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
import { type ArkErrors, type } from 'arktype';

import { parseFeed } from '../../assistant/feedDraft';
import { outsideLine } from '../../assistant/lineChoices';
import type { MixDraft } from '../../assistant/mixDraft';
import { editedBy } from '../../assistant/mixFacts';
import type { MixView } from '../../assistant/mixView';
import { editMix, readLastTreatments, repeatMix, startMix } from '../../assistant/startMix';
import type { Step } from '../../assistant/steps';
import { readOnlyId, readPeople } from '../../database/queries/farms';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { readRow } from '../../database/readRows';
import type { ValuesOf } from '../../forms/values';
import type { Routes } from '../../routes';
import type { Database } from '../../services/databases';
import { detailsOfCrops, ownEfficacyOf, readPass } from './savedPass';

export type TreatmentParameters = Routes['Treatment'];

type Details = ValuesOf<Omit<TreatmentBody, keyof Mix | keyof MixDraft | 'tankCapacityL'>>;
export type TreatmentDraft = MixDraft &
  Details & {
    photos: PhotoEdits;
    signs: boolean;
    /** An edit gives up the tank that it was saved with, for the machine's as it is today. */
    usesTodaysTank: boolean;
    /** By crop, where a pass has several. `stageCode` is the first crop's until it has one here. */
    stages: Partial<Record<string, string | null>>;
    /** Those of the incident or the recommendation, which say what crop's treatment answers it. */
    answeredPlotIds: string[];
  };

export type PassPart = TreatmentBody | FertiliserBody;

/** Where several people spray, each usually enters their own work. One not seen since their card ran out may have left. */
function lastToFollow(
  latest: Treatment[],
  people: Person[],
  today: Day,
  userId?: string,
): Treatment | undefined {
  const hasSprayedWithoutCard = (person: Person) =>
    latest.some(
      ({ applicatorId, date }) => applicatorId === person.id && lacksValidCard(person, date),
    );
  const lapsed = people.filter(
    (person) => lacksValidCard(person, today) && !hasSprayedWithoutCard(person),
  );
  const valid = latest.filter(({ applicatorId }) => !lapsed.some(({ id }) => id === applicatorId));
  return valid.find(({ authorId }) => authorId === userId) ?? valid[0] ?? latest[0];
}

/** A new treatment, or one that edits a record, repeats one or follows a recommendation. */
export function startTreatment(
  db: Database,
  parameters: TreatmentParameters,
  today: Day,
  userId?: string,
): TreatmentDraft {
  const { farmId, plotIds, incidentId = null } = parameters;
  const edited = readPass(db, parameters.recordId);
  const repeated = readPass(db, parameters.repeatOf);
  const followed = readRow(db, 'recommendations', parameters.recommendationId);

  if (edited) {
    const { whole, treatments, contents } = edited;
    const { crop, areaHa, tankVolumeL, tankCapacityL, jobId, ...typed } = bodyOf(whole);
    const answering = treatments.filter((part) => part.recommendationId ?? part.incidentId);
    return {
      ...blankTreatment,
      ...typed,
      ...editMix(db, whole),
      ...contents,
      ...(treatments.length > 1 && detailsOfCrops(treatments)),
      answeredPlotIds: plotIdsIn(answering),
    };
  }
  if (repeated) {
    const { whole, contents } = repeated;
    const { applicatorId, machineId, justification } = whole;
    return {
      ...blankTreatment,
      ...repeatMix(db, whole, today),
      ...contents,
      applicatorId,
      machineId,
      justification,
    };
  }

  const lastTreatments = readLastTreatments(db, farmId);
  const last = lastToFollow(lastTreatments, readPeople(db, farmId), today, userId);
  const { applicatorId, machineId } = last ?? {
    applicatorId: readOnlyId(db, farmId, 'people'),
    machineId: readOnlyId(db, farmId, 'machines'),
  };
  const usual = { ...blankTreatment, applicatorId, machineId };

  if (followed) {
    const mix = repeatMix(db, { ...followed, date: followed.from }, today);
    const trail: Step[] = parameters.adjusts
      ? [...mix.trail, { name: 'dose', line: 0 }]
      : mix.trail;
    return {
      ...usual,
      ...mix,
      trail,
      justification: 'advisor',
      recommendationId: followed.id,
      answeredPlotIds: followed.plotIds,
    };
  }

  const incident = readRow(db, 'incidents', incidentId);
  const lines = parameters.outside ? [outsideLine('')] : [];
  return {
    ...usual,
    ...startMix(db, farmId, { date: today, plotIds, lines, lastTreatments }),
    justification: incidentId ? 'monitoring' : null,
    incidentId,
    answeredPlotIds: incident ? [incident.plotId] : [],
  };
}

export function stageOfCrop(
  crop: string,
  values: TreatmentDraft,
  { growing }: MixView,
): string | null {
  const { [crop]: stage = crop === growing.crop ? values.stageCode : null } = values.stages;
  return stage;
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

/**
 * What the review shows, as it is saved: a treatment for each crop, then a fertiliser for each feed.
 * `machine` is the one that the draft names.
 */
export function parsePass(
  values: TreatmentDraft,
  view: MixView,
  machine: Machine | null,
): PassPart[] | ArkErrors {
  const { cropMixes } = view;
  const saved = editedBy(view.purpose);
  const shared = { ...values, tankCapacityL: tankOf(values, saved[0] ?? null, machine) };
  const answering =
    cropMixes.find((mix) => sharesPlot(mix, { plotIds: values.answeredPlotIds })) ?? cropMixes[0];

  const treatments = cropMixes.map((mix) => ({
    ...shared,
    ...mix,
    ...detailsOnCrop({ ...values, stageCode: stageOfCrop(mix.crop, values, view) }, mix.crop),
    ...(mix !== answering && { recommendationId: null, incidentId: null }),
    efficacy: values.efficacy ?? ownEfficacyOf(mix, saved),
  }));

  const parts: PassPart[] = [];
  // An unfinished mix has no shares, and the shape says what it lacks.
  for (const treatment of treatments.length > 0 ? treatments : [shared]) {
    const parsed = bodyShape(treatment);
    if (parsed instanceof type.errors) return parsed;
    parts.push(parsed);
  }
  for (const feed of values.feeds) {
    const parsed = parseFeed(feed, view);
    if (parsed instanceof type.errors) return parsed;
    parts.push({
      ...parsed,
      notes: parts[0]?.notes ?? '',
      operatorId: values.applicatorId,
      machineId: values.machineId,
    });
  }
  return parts;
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

/** All of a draft but its mix. */
export const blankTreatment: Omit<TreatmentDraft, keyof MixDraft> = {
  ...blankDetails,
  photos: noPhotoEdits,
  signs: false,
  usesTodaysTank: false,
  stages: {},
  answeredPlotIds: [],
};
