import type { Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import { areaOn } from '@notebook/domain/farms/plot';
import { plotsOf } from '@notebook/domain/records/envelope';
import type { Mix } from '@notebook/domain/records/treatment';
import { areaTooLarge } from '@notebook/domain/treatments/blocks/areaTooLarge';
import { doseOutOfRange } from '@notebook/domain/treatments/blocks/doseOutOfRange';
import {
  checkChosenUse,
  checkTreatment,
  distinctFindings,
  findingsAdded,
  type Verdict,
} from '@notebook/domain/treatments/checkTreatment';
import type { Block } from '@notebook/domain/treatments/findings';
import { aroundOnly } from '@notebook/domain/treatments/pass';
import type { Job, Surroundings } from '@notebook/domain/treatments/surroundings';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import { type CropLine, lineOfCrops } from './cropLines';
import { type CropMix, type CropPart, cropPartsOf, growingFor, shareMix } from './cropParts';
import { finishMix } from './finishMix';
import { draftOfLine, type LineDraft } from './lineDraft';
import type { MixDraft } from './mixDraft';
import {
  editedBy,
  isForMany,
  joinVerdicts,
  type MixFacts,
  noVerdict,
  type Purpose,
} from './mixFacts';
import { type Spread, spreadOf } from './spread';
import { shownStep, type Step } from './steps';

/** All that follows from a draft. The steps show it, and Save saves it. */
export type MixView = {
  purpose: Purpose;
  step: Step;
  values: MixDraft;
  around: Surroundings;
  /** One for each crop of the plots. */
  growings: Growing[];
  /** The first of them, whose uses the lines in `values` have. */
  growing: Growing;
  /** What today's catalogue says of the lines. */
  products: Product[];
  catalogueVersion: Day | null;
  recognised: Product[];
  /** That of the plots on the day. Null while there are none. */
  wholeAreaHa: Decimal | null;
  spread: Spread;
  /** Null while a figure is missing. */
  mix: Mix | null;
  /** Each crop's share of `mix`. */
  cropMixes: CropMix[];
  cropLinesOf(line: LineDraft): (CropLine & { blocks: Block[] })[];
  blocksOfUse(line: LineDraft): Block[];
  /** For a job on one crop. */
  judge(job: Job, around?: Surroundings): Verdict;
};

export function viewMix(draft: MixDraft, purpose: Purpose, facts: MixFacts): MixView {
  const { around, labels, recognised } = facts;
  const parts = cropPartsOf(purpose, facts);
  const growings = parts.map((part) => part.growing);
  const [growing = growingFor(purpose, around)] = growings;
  const products = labels?.products ?? [];
  const excused = joinVerdicts([facts.excused, ...parts.map((part) => oldDosesOn(part, purpose))]);
  const lines = draft.lines.map(
    (line) =>
      lineOfCrops(parts.map((part) => ({ crop: part.growing.crop, line: part.lineOf(line) }))) ??
      line,
  );

  const wholeAreaHa = wholeAreaFor(purpose, around);
  const sprayedBefore = growings.find(({ crop }) => draft.usualRates[crop]) ?? growing;
  const spread = spreadOf(draft, wholeAreaHa, sprayedBefore.crop);
  const mix = wholeAreaHa && finishMix(lines, spread, growing.crop);
  const shares = mix ? shareMix(mix, lines, parts, editedBy(purpose)) : [];

  const cropLinesOf = preparedOnce((line: LineDraft) =>
    parts.map((part) => {
      const own = part.lineOf(line);
      const blocks = findingsAdded(excused.blocks, checkChosenUse(own, part.around, part.products));
      return { growing: part.growing, around: part.around, line: own, blocks };
    }),
  );

  return {
    purpose,
    step: shownStep(draft),
    values: { ...draft, lines, plotIds: around.plots.map(({ id }) => id) },
    around,
    growings,
    growing,
    products,
    catalogueVersion: labels?.version ?? null,
    recognised,
    wholeAreaHa,
    spread,
    mix,
    cropMixes: shares.length === parts.length ? shares : [],
    cropLinesOf,
    blocksOfUse: (line) => distinctFindings(cropLinesOf(line).flatMap(({ blocks }) => blocks)),
    judge(job, surroundings = aroundOnly(around, job.plotIds)) {
      const part = parts.find((each) => plotsOf(job, each.around.plots).length > 0);
      const { blocks, warnings } = checkTreatment(job, surroundings, part?.products ?? products);
      return {
        blocks: findingsAdded(excused.blocks, blocks),
        warnings: findingsAdded(excused.warnings, warnings),
      };
    },
  };
}

/** Of the mix as it stands, in any weather. A mix for many farms is judged on each of them instead. */
export function verdictOn({ purpose, values, around, mix, cropMixes, judge }: MixView): Verdict {
  if (mix === null || isForMany(purpose)) return noVerdict;

  // The user typed one area, for all the crops.
  const ofWhole = (block: Block) =>
    (block.code === 'area-too-large' && areaTooLarge(mix, around)) || block;
  return joinVerdicts(
    cropMixes
      .map((share) => judge({ ...values, ...share, windSpeed: null }))
      .map(({ blocks, warnings }) => ({ blocks: blocks.map(ofWhole), warnings })),
  );
}

/** A plot whose crop was corrected takes that crop's label, against which its saved dose is an old fault. */
function oldDosesOn({ around, lineOf }: CropPart, purpose: Purpose): Verdict {
  const blocks = editedBy(purpose)
    .filter(
      (treatment) => treatment.date === around.date && plotsOf(treatment, around.plots).length > 0,
    )
    .flatMap(({ lines }) => lines)
    .flatMap(
      (line) => doseOutOfRange({ ...lineOf(draftOfLine(line)), doseValue: line.doseValue }) ?? [],
    );
  return { blocks, warnings: [] };
}

/** For many farms the mix is written for one hectare, and scaled to each farm at the end. */
function wholeAreaFor(purpose: Purpose, { plots, date }: Surroundings): Decimal | null {
  if (isForMany(purpose)) return '1';
  return plots.length > 0 ? areaOn(plots, date) : null;
}
