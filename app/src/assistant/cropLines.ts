import { appliesTo, type Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import {
  type Targeted,
  targetsOf,
  usesOf,
  withTargets,
} from '@notebook/domain/records/lineTargets';
import { type ChosenUse, copiedUseOf, withUses } from '@notebook/domain/treatments/copiedUse';
import { counterpartOf } from '@notebook/domain/treatments/successor';
import type { Surroundings } from '@notebook/domain/treatments/surroundings';
import { groupBy } from '@notebook/domain/values/groupBy';
import { pick } from '@notebook/domain/values/pick';
import isEqual from 'fast-deep-equal';

import type { LineDraft } from './lineDraft';

// A product has one line and one dose for a whole pass, but each crop has its own use of it.

const cropFields = [
  'regNo',
  'pest',
  'pestCode',
  'safetyDays',
  'labelGivesNoInterval',
  'grazingDays',
  'origin',
] as const;

export type CropUse = Targeted &
  Pick<ChosenUse, 'regNo' | 'safetyDays' | 'grazingDays' | 'origin'> & {
    labelGivesNoInterval: boolean;
  };

/** A line as it stands on one crop's plots. */
export type CropLine = { growing: Growing; around: Surroundings; line: LineDraft };

function cropUseOf(line: LineDraft): CropUse {
  return withTargets(pick(line, cropFields), targetsOf(line));
}

/** Gives some crops the pests, use and intervals of `version`. */
export function withCropUse(line: LineDraft, crops: string[], version: LineDraft): LineDraft {
  const own = Object.fromEntries(crops.map((crop) => [crop, cropUseOf(version)]));
  return { ...line, onCrops: { ...line.onCrops, ...own } };
}

/** A crop's own use holds while the line is still of its product, and in its unit. */
export function heldOn({ onCrops, ...line }: LineDraft, crop: string): LineDraft {
  const own = onCrops?.[crop];
  const unit = (own && copiedUseOf(own)?.unit) ?? line.doseUnit;
  if (own?.regNo !== line.regNo || unit !== line.doseUnit) return line;

  const { authorisationCode, ...listed } = line;
  return withTargets({ ...listed, ...own }, targetsOf(own));
}

/** One line that holds every crop's version. One from outside the catalogue leads, as it is typed. */
export function lineOfCrops(versions: { crop: string; line: LineDraft }[]): LineDraft | null {
  const isOutside = ({ line }: { line: LineDraft }) => line.origin.kind === 'outside';
  const shown = (versions.find(isOutside) ?? versions[0])?.line;
  if (shown === undefined) return null;

  return versions
    .filter((version) => !isOutside(version) && !hasSameUse(version.line, shown))
    .reduce((whole, { crop, line }) => withCropUse(whole, [crop], line), shown);
}

export function hasSameUse(one: LineDraft, other: LineDraft): boolean {
  return one === other || isEqual(cropUseOf(one), cropUseOf(other));
}

/** Crops that share a use are asked about it once. */
export function distinctUses(
  cropLines: CropLine[],
): { line: LineDraft; crops: string[]; plotIds: string[] }[] {
  const firstLike = ({ line }: CropLine) =>
    cropLines.find((other) => hasSameUse(other.line, line))?.line ?? line;
  return [...groupBy(cropLines, firstLike)].map(([line, same]) => ({
    line,
    crops: same.map(({ growing }) => growing.crop),
    plotIds: same.flatMap(({ around }) => around.plots.map(({ id }) => id)),
  }));
}

/** Whether it is organic is left to that rule. A line from outside the catalogue goes on any crop. */
export function coversCrop(line: ChosenUse, growing: Growing): boolean {
  const use = copiedUseOf(line);
  return use === null || appliesTo(use, { ...growing, organic: false });
}

/** Without the pests that the crop's label lacks, as long as it has one of them. */
export function againstPestsOf(growing: Growing, line: LineDraft, product: Product): LineDraft {
  if (coversCrop(line, growing)) return line;
  return withUses(
    line,
    usesOf(line).filter((use) => counterpartOf(use, product, growing)),
  );
}

/** Those that could take the line's dose. */
export function usesOpenTo({ growing, line }: CropLine, products: Product[]): AuthorisedUse[] {
  const uses = products.find(({ regNo }) => regNo === line.regNo)?.uses ?? [];
  const unit = copiedUseOf(line)?.unit;
  return uses.filter((use) => use.unit === unit && appliesTo(use, growing));
}
