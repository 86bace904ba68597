import type { Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import { growingOf } from '@notebook/domain/farms/growing';
import { areaOn, plantingOn } from '@notebook/domain/farms/plot';
import { splitExactly } from '@notebook/domain/notebook/plotParts';
import { type Occasion, plotsOf } from '@notebook/domain/records/envelope';
import type { Mix, Treatment } from '@notebook/domain/records/treatment';
import { renewCopy } from '@notebook/domain/treatments/copiedUse';
import { aroundEachCrop } from '@notebook/domain/treatments/pass';
import type { Surroundings } from '@notebook/domain/treatments/surroundings';
import { type Decimal, sum, toDecimal } from '@notebook/domain/values/decimal';
import isEqual from 'fast-deep-equal';

import { amountIn } from '../ui/fields/numberEntry';
import { againstPestsOf, coversCrop, heldOn } from './cropLines';
import { finishMix } from './finishMix';
import type { LineDraft } from './lineDraft';
import { editedBy, isForMany, type MixFacts, type Purpose } from './mixFacts';

/** The plots of one crop, and the lines as they stand on them. It is saved as one treatment. */
export type CropPart = {
  growing: Growing;
  around: Surroundings;
  /** What today's catalogue says, unless the part answers to the copies that it was saved with. */
  products: Product[];
  lineOf(line: LineDraft): LineDraft;
};

const anyCrop: Growing = { crop: 'all-plants', setting: 'mixed', organic: false };

/** A recommendation is for one crop, and so has one part whatever its plots grow. */
export function cropPartsOf(
  purpose: Purpose,
  facts: Pick<MixFacts, 'around' | 'labels'>,
): CropPart[] {
  const { labels } = facts;
  const lands = purpose.kind === 'treatment' ? aroundEachCrop(facts.around) : [facts.around];

  return lands.map((around) => {
    const growing = growingFor(purpose, around);
    const isSaved = editedBy(purpose).some(
      (treatment) => treatment.crop === growing.crop || plotsOf(treatment, around.plots).length > 0,
    );

    function lineOf(line: LineDraft): LineDraft {
      const held = heldOn(line, growing.crop);
      const product = labels?.products.find(({ regNo }) => regNo === line.regNo);
      if (!labels || !product || (isSaved && coversCrop(held, growing))) return held;

      const wanted = lands.length > 1 ? againstPestsOf(growing, held, product) : held;
      const renewed = renewCopy(wanted, product, labels.version, growing);
      return isSaved && !coversCrop(renewed, growing) ? held : renewed;
    }

    return { growing, around, products: isSaved ? [] : (labels?.products ?? []), lineOf };
  });
}

export function growingFor(purpose: Purpose, { plots, date }: Surroundings): Growing {
  if (isForMany(purpose)) return purpose.growing ?? anyCrop;
  return plots.length === 0 ? anyCrop : growingOf(plots.map((plot) => plantingOn(plot, date)));
}

export type CropMix = Mix & Pick<Occasion, 'plotIds'>;

/** Each crop's share of the area, the spray and every product. The shares add up to the whole. */
export function shareMix(
  whole: Mix,
  lines: LineDraft[],
  parts: CropPart[],
  saved: Treatment[],
): CropMix[] {
  const share = (amount: Decimal | null, by: Decimal[]) => {
    if (amount === null) return [];
    return parts.length === 1 ? [amount] : splitExactly(amount, by);
  };
  const areas = share(whole.areaHa, weightsOf(whole, parts, saved));
  const volumes = share(whole.tankVolumeL, areas);

  return parts.flatMap(({ growing, around, lineOf }, place) => {
    const own = lines.map((line) => ({
      ...lineOf(line),
      quantity: share(amountIn(line.quantity), areas)[place] ?? null,
    }));
    const spray = { per: 'job', litres: volumes[place] ?? null } as const;
    const mix = finishMix(own, { areaHa: areas[place] ?? null, spray }, growing.crop);
    return mix ? { ...mix, plotIds: around.plots.map(({ id }) => id) } : [];
  });
}

/** The crops' areas. An edit that changes neither plots nor area keeps the shares that it had. */
function weightsOf({ areaHa }: Mix, parts: CropPart[], saved: Treatment[]): Decimal[] {
  const kept = parts.flatMap(({ around }) => {
    const ids = around.plots.map(({ id }) => id).sort();
    return saved.find(({ plotIds }) => isEqual([...plotIds].sort(), ids))?.areaHa ?? [];
  });
  if (kept.length === parts.length && sum(kept) === toDecimal(areaHa)) return kept;
  return parts.map(({ around }) => areaOn(around.plots, around.date));
}
