import isEqual from 'fast-deep-equal';

import type { Product } from '../catalogue/release';
import type { Treatment } from '../records/treatment';
import { areaTooLarge } from './blocks/areaTooLarge';
import { closedCampaign } from './blocks/closedCampaign';
import { differentCrops } from './blocks/differentCrops';
import { doseOutOfRange } from './blocks/doseOutOfRange';
import { expired } from './blocks/expired';
import { notForOrganic } from './blocks/notForOrganic';
import { notForThisCrop } from './blocks/notForThisCrop';
import { tooManyApplications } from './blocks/tooManyApplications';
import { withdrawn } from './blocks/withdrawn';
import type { ChosenUse } from './copiedUse';
import type { Block, TreatmentFinding, Warning } from './findings';
import { type FarmHistory, type Job, type Surroundings, surroundingsOf } from './surroundings';
import { animalsOnPlot } from './warnings/animalsOnPlot';
import { applicationsTooClose } from './warnings/applicationsTooClose';
import { makesGrazingEarly } from './warnings/makesGrazingEarly';
import { makesHarvestEarly } from './warnings/makesHarvestEarly';
import { overCapPerHectare } from './warnings/overCapPerHectare';
import { sameTreatment } from './warnings/sameTreatment';
import { splitDoseRepeated } from './warnings/splitDoseRepeated';
import { strongWind } from './warnings/strongWind';
import { tooManyInCampaign } from './warnings/tooManyInCampaign';

export type Verdict = { blocks: Block[]; warnings: Warning[] };

/** Every rule. `products` is what today's catalogue says of the mix, if it is yet to be saved. */
export function checkTreatment(job: Job, around: Surroundings, products: Product[] = []): Verdict {
  const blocks = [
    closedCampaign(around),
    differentCrops(around),
    areaTooLarge(job, around),
    ...job.lines.flatMap((line) => [
      ...checkChosenUse(line, around, products),
      doseOutOfRange(line),
    ]),
  ];
  const warnings = [
    sameTreatment(job, around),
    makesHarvestEarly(job, around),
    makesGrazingEarly(job, around),
    animalsOnPlot(around),
    strongWind(job),
    ...job.lines.flatMap((line) => [
      applicationsTooClose(line, around),
      tooManyInCampaign(line, around),
      overCapPerHectare(line, job),
      splitDoseRepeated(line, around),
    ]),
  ];
  return {
    blocks: blocks.filter((block) => block !== null),
    warnings: warnings.filter((warning) => warning !== null),
  };
}

/** The blocks that no dose can mend, which a form can show before it asks for one. */
export function checkChosenUse(
  line: ChosenUse,
  around: Surroundings,
  products: Product[],
): Block[] {
  return [
    withdrawn(line, products, around.date),
    expired(line, around),
    notForThisCrop(line, around),
    notForOrganic(line, around),
    tooManyApplications(line, around),
  ].filter((block) => block !== null);
}

/**
 * A saved treatment, by its own copies of the uses and against the treatments before it. So of three
 * applications where two are allowed, only the third is at fault.
 */
export function checkSavedTreatment(treatment: Treatment, history: FarmHistory): Verdict {
  const around = surroundingsOf(treatment, history);
  return checkTreatment(treatment, {
    ...around,
    campaign: { ...around.campaign, status: 'open' },
    treatments: around.treatments.filter((other) => comesBefore(other, treatment)),
  });
}

/** An edit answers only for what it brings about: an old fault never stops adding the efficacy. */
export function findingsAdded<Finding extends TreatmentFinding>(
  before: Finding[],
  after: Finding[],
): Finding[] {
  return after.filter((finding) => !before.some((old) => isEqual(old, finding)));
}

function comesBefore(one: Treatment, other: Treatment): boolean {
  if (one.date !== other.date) return one.date < other.date;
  if (one.serial !== other.serial) return (one.serial ?? Infinity) < (other.serial ?? Infinity);
  return `${one.updatedAt} ${one.id}` < `${other.updatedAt} ${other.id}`;
}
