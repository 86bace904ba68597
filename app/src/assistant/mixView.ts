import type { Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import { growingOf } from '@notebook/domain/farms/growing';
import { areaOn, plantingOn } from '@notebook/domain/farms/plot';
import type { Mix } from '@notebook/domain/records/treatment';
import {
  checkChosenUse,
  checkTreatment,
  findingsAdded,
  type Verdict,
} from '@notebook/domain/treatments/checkTreatment';
import { renewCopy } from '@notebook/domain/treatments/copiedUse';
import type { Block } from '@notebook/domain/treatments/findings';
import type { Job, Surroundings } from '@notebook/domain/treatments/surroundings';
import type { Decimal } from '@notebook/domain/values/decimal';

import { finishMix } from './finishMix';
import type { LineDraft } from './lineDraft';
import type { MixDraft } from './mixDraft';
import { type MixFacts, noVerdict, type Purpose } from './mixFacts';
import { type Spread, spreadOf } from './spread';
import { shownStep, type Step } from './steps';

/** All that follows from a draft. The steps show it, and Save saves it. */
export type MixView = {
  purpose: Purpose;
  step: Step;
  values: MixDraft;
  around: Surroundings;
  growing: Growing;
  /** What today's catalogue says of a mix that is yet to be saved. */
  products: Product[];
  recognised: Product[];
  /** That of the plots on the day. Null while there are none. */
  wholeAreaHa: Decimal | null;
  spread: Spread;
  /** Null while a figure is missing. */
  mix: Mix | null;
  blocksOfUse(line: LineDraft): Block[];
  judge(job: Job, around?: Surroundings): Verdict;
};

const anyCrop: Growing = { crop: 'all-plants', setting: 'mixed', organic: false };

export function viewMix(
  draft: MixDraft,
  purpose: Purpose,
  { around, excused, labels, recognised }: MixFacts,
): MixView {
  const products = labels?.products ?? [];
  const growing = growingFor(purpose, around);
  const lines = draft.lines.map((line) => {
    const product = products.find(({ regNo }) => regNo === line.regNo);
    return product && labels ? renewCopy(line, product, labels.version, growing) : line;
  });

  const wholeAreaHa = wholeAreaFor(purpose, around);
  const spread = spreadOf(draft, wholeAreaHa, growing.crop);

  return {
    purpose,
    step: shownStep(draft),
    values: { ...draft, lines, plotIds: around.plots.map(({ id }) => id) },
    around,
    growing,
    products,
    recognised,
    wholeAreaHa,
    spread,
    mix: wholeAreaHa && finishMix(lines, spread, growing.crop),
    blocksOfUse: (line) => findingsAdded(excused.blocks, checkChosenUse(line, around, products)),
    judge(job, surroundings = around) {
      const { blocks, warnings } = checkTreatment(job, surroundings, products);
      return {
        blocks: findingsAdded(excused.blocks, blocks),
        warnings: findingsAdded(excused.warnings, warnings),
      };
    },
  };
}

/** Of the mix as it stands, in any weather. A mix for many farms is judged on each of them instead. */
export function verdictOn({ purpose, values, mix, judge }: MixView): Verdict {
  if (mix === null || purpose.kind === 'recommendation-to-many') return noVerdict;
  return judge({ ...values, ...mix, windSpeed: null });
}

function growingFor(purpose: Purpose, { plots, date }: Surroundings): Growing {
  if (purpose.kind === 'recommendation-to-many') return purpose.growing ?? anyCrop;
  if (plots.length === 0) return anyCrop;

  const plantings = plots.map((plot) => plantingOn(plot, date));
  const growing = growingOf(plantings);
  // A rotation entered late can leave a saved treatment on two crops. It keeps the one that it names.
  const named =
    purpose.kind === 'treatment' && plantings.find(({ crop }) => crop === purpose.saved?.crop);
  return named ? { ...growing, crop: named.crop } : growing;
}

/** For many farms the mix is written for one hectare, and scaled to each farm at the end. */
function wholeAreaFor(purpose: Purpose, { plots, date }: Surroundings): Decimal | null {
  if (purpose.kind === 'recommendation-to-many') return '1';
  return plots.length > 0 ? areaOn(plots, date) : null;
}
