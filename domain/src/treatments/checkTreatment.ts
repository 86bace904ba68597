import isEqual from 'fast-deep-equal';

import type { Product } from '../catalogue/release';
import type { Treatment } from '../records/treatment';
import { areaTooLarge } from './blocks/areaTooLarge';
import { closedCampaign } from './blocks/closedCampaign';
import { differentCrops } from './blocks/differentCrops';
import { doseOutOfRange } from './blocks/doseOutOfRange';
import { dosesAddUp } from './blocks/dosesAddUp';
import { expired } from './blocks/expired';
import { fullDoseRepeated } from './blocks/fullDoseRepeated';
import { notForOrganic } from './blocks/notForOrganic';
import { notForThisCrop } from './blocks/notForThisCrop';
import { productRepeated } from './blocks/productRepeated';
import { tooManyApplications } from './blocks/tooManyApplications';
import { withdrawn } from './blocks/withdrawn';
import type { ChosenUse } from './copiedUse';
import type { Block, TreatmentFinding, Warning } from './findings';
import { type FarmHistory, type Job, type Surroundings, surroundingsOf } from './surroundings';
import { animalsOnPlot } from './warnings/animalsOnPlot';
import { applicationsTooClose } from './warnings/applicationsTooClose';
import { cropStanding } from './warnings/cropStanding';
import { harvestAfterUnknownInterval } from './warnings/harvestAfterUnknownInterval';
import { inFlower } from './warnings/inFlower';
import { makesGrazingEarly } from './warnings/makesGrazingEarly';
import { makesHarvestEarly } from './warnings/makesHarvestEarly';
import { outsideStageWindow } from './warnings/outsideStageWindow';
import { overCapPerHectare } from './warnings/overCapPerHectare';
import { overSeasonTotal } from './warnings/overSeasonTotal';
import { overYearlyCopper } from './warnings/overYearlyCopper';
import { sameTreatment } from './warnings/sameTreatment';
import { splitDoseRepeated } from './warnings/splitDoseRepeated';
import { sprayVolume } from './warnings/sprayVolume';
import { strongWind } from './warnings/strongWind';
import { sulphurNearOil } from './warnings/sulphurNearOil';
import { tooManyInCampaign } from './warnings/tooManyInCampaign';
import { tooManyWithSubstance } from './warnings/tooManyWithSubstance';
import { tooSoonAgain } from './warnings/tooSoonAgain';

export type Verdict = { blocks: Block[]; warnings: Warning[] };

/** Every rule. `products` is what today's catalogue says of the mix, if it is yet to be saved. */
export function checkTreatment(job: Job, around: Surroundings, products: Product[] = []): Verdict {
  const blocks = [
    closedCampaign(around),
    differentCrops(around),
    areaTooLarge(job, around),
    productRepeated(job),
    ...job.lines.flatMap((line) => [
      ...checkChosenUse(line, around, products),
      doseOutOfRange(line),
      dosesAddUp(line, job),
      fullDoseRepeated(line, job, around),
    ]),
  ];
  const warnings = [
    sameTreatment(job, around),
    makesHarvestEarly(job, around),
    makesGrazingEarly(job, around),
    animalsOnPlot(around),
    strongWind(job),
    overYearlyCopper(job, around),
    sulphurNearOil(job, around),
    ...job.lines.flatMap((line) => [
      applicationsTooClose(line, around),
      tooManyInCampaign(line, around),
      overCapPerHectare(line, job),
      splitDoseRepeated(line, job, around),
      harvestAfterUnknownInterval(line, job, around),
      outsideStageWindow(line, job, around),
      inFlower(line, job, around),
      cropStanding(line, job, around),
      tooSoonAgain(line, job, around),
      overSeasonTotal(line, job, around),
      tooManyWithSubstance(line, job, around),
      sprayVolume(line, job),
    ]),
  ];
  return { blocks: distinctFindings(blocks), warnings: distinctFindings(warnings) };
}

/** A product that is on several lines is reported once. */
export function distinctFindings<Finding>(results: (Finding | null)[]): Finding[] {
  const found = results.filter((finding) => finding !== null);
  return found.filter(
    (finding, place) => found.findIndex((other) => isEqual(other, finding)) === place,
  );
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
 * A saved treatment, by its own copies of the uses and against the records before it. So of three
 * applications where two are allowed, only the third is at fault.
 */
export function checkSavedTreatment(treatment: Treatment, history: FarmHistory): Verdict {
  const around = surroundingsOf(treatment, history);
  return checkTreatment(treatment, {
    ...around,
    campaign: { ...around.campaign, status: 'open' },
    treatments: around.treatments.filter((other) => comesBefore(other, treatment)),
    harvests: around.harvests.filter(({ date }) => date <= treatment.date),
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
