import type { DeclaredCrop, Enclosure, EnclosureDetails } from '../api/map';
import { cropOfLandUse } from '../codes/landUses';
import { isAnnual } from '../crops/cycleDays';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';

/** An enclosure that the user has ticked. */
export type Field = { enclosure: Enclosure; details: EnclosureDetails };

/** The part of a field that becomes one plot. */
export type CropLine = {
  areaHa: Decimal;
  irrigated: boolean;
  declared: { crop: string; year: number } | null;
  /** Null where the user must be asked. */
  crop: string | null;
  /** What to offer first in that case. */
  likely: string[];
};

const likelyByLandUse: Partial<Record<string, string[]>> = {
  TA: ['barley', 'soft-wheat', 'fallow'],
  FS: ['almond', 'pistachio', 'walnut'],
  CI: ['orange', 'mandarin', 'lemon'],
  FY: ['almond', 'peach', 'apple'],
  VO: ['wine-grape', 'oil-olive'],
  FL: ['almond', 'oil-olive'],
  FV: ['almond', 'wine-grape'],
};

/** A line under both is a margin or a neighbour's overlap, and no plot. */
const sliver = { areaHa: 0.1, share: 0.1 };
/** A lone crop declared on this much of its enclosure has the whole of it. */
const wholeShare = 0.9;

/** One for each crop that was declared, or else one for the whole field. `year` is the campaign's. */
export function cropLinesOf({ enclosure, details }: Field, year: number): CropLine[] {
  const byLandUse = {
    declared: null,
    crop: cropOfLandUse(enclosure.landUse),
    likely: likelyByLandUse[enclosure.landUse ?? ''] ?? [],
  };
  const declaration = typeof details.declared === 'string' ? null : details.declared;
  const shareOf = ({ areaHa }: DeclaredCrop) => Number(areaHa) / Number(enclosure.areaHa);
  const lines = joinAlike(declaration?.crops ?? []).filter(
    (line) => Number(line.areaHa) >= sliver.areaHa || shareOf(line) >= sliver.share,
  );
  if (declaration === null || lines.length === 0)
    return [{ ...byLandUse, areaHa: enclosure.areaHa, irrigated: enclosure.irrigated }];

  return lines.map((line) => {
    const { crop, secondCrop, irrigated } = line;
    const isWhole = shareOf(line) >= (lines.length === 1 ? wholeShare : 1);
    const areaHa = isWhole ? enclosure.areaHa : line.areaHa;
    if (crop === null) return { ...byLandUse, areaHa, irrigated };

    const stillHolds = !isAnnual(crop) || declaration.year === year;
    return {
      areaHa,
      irrigated,
      declared: { crop, year: declaration.year },
      crop: stillHolds ? crop : null,
      likely: secondCrop === null ? [crop] : [crop, secondCrop],
    };
  });
}

function joinAlike(lines: DeclaredCrop[]): DeclaredCrop[] {
  const groups = groupBy(lines, ({ crop, irrigated }) => `${crop} ${irrigated}`);
  return [...groups.values()].flatMap((alike) =>
    alike.slice(0, 1).map((first) => ({ ...first, areaHa: sum(alike.map((line) => line.areaHa)) })),
  );
}
