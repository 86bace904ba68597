import { lineageOf } from '../crops/crops';
import { highest, lowest } from '../values/extremes';
import { groupBy } from '../values/groupBy';
import { countWordingOf } from './countWording';
import type { Scope } from './offers';
import type { AuthorisedUse, SafetyDays } from './release';

type Figure = number | null;
type Limits = Partial<AuthorisedUse>;

/** What one spraying is held to when it serves several uses of a product. It names the first's pest. */
export function jointUse(uses: AuthorisedUse[]): AuthorisedUse | null {
  const [first, second] = uses;
  if (first === undefined || second === undefined) return first ?? null;

  return {
    ...first,
    ...jointScope(first, uses),
    ...jointDose(uses),
    ...jointCounts(uses),
    ...jointConditions(uses),
    safetyDays: jointInterval(uses),
    grazingDays: highest(uses.map((use) => use.grazingDays)),
    label: { ...first.label, ...jointWords(uses, 'label') },
    quotes: jointWords(uses, 'quotes'),
  };
}

/** Null where none of the uses gives its safety interval in days. */
export function longestInterval(uses: AuthorisedUse[]): number | null {
  return highest(uses.map((use) => use.safetyDays).filter((days) => days !== 'not-applicable'));
}

/** The uses whose own dose does not hold with the others: it is lower, or in another unit. */
export function usesWithOtherDose(uses: AuthorisedUse[]): AuthorisedUse[] {
  const { unit, doseMin = null } = jointDose(uses);
  return uses.filter((use) => use.unit !== unit || isBelow(use, doseMin));
}

function isBelow({ doseMax }: AuthorisedUse, dose: Figure): boolean {
  return doseMax !== null && dose !== null && doseMax < dose;
}

/** An unknown interval may be the longest. */
function jointInterval(uses: AuthorisedUse[]): SafetyDays {
  if (uses.some((use) => use.safetyDays === null)) return null;
  return longestInterval(uses) ?? 'not-applicable';
}

/** Uses that share no crop or no setting hold nowhere together. */
function jointScope(first: Scope, uses: Scope[]): Scope {
  const { crop } = uses.reduce((one, other) => (isUnder(other.crop, one) ? other : one), first);
  const setting = uses.find((use) => use.setting !== null)?.setting ?? null;
  const meet = uses.every((use) => isUnder(crop, use) && (use.setting ?? setting) === setting);
  return {
    crop,
    exceptCrops: meet ? uses.flatMap((use) => use.exceptCrops) : [crop],
    setting,
    organic: uses.find((use) => use.organic !== 'allowed')?.organic ?? 'allowed',
  };
}

function isUnder(crop: string, scope: Scope): boolean {
  return lineageOf(crop).includes(scope.crop);
}

function jointDose(uses: AuthorisedUse[]): Limits {
  const unit = uses.find((use) => use.unit !== null)?.unit ?? null;
  const inUnit = uses.filter((use) => use.unit === unit);
  const [doseMin, doseMax] = jointRange(inUnit.map((use) => [use.doseMin, use.doseMax]));
  const floor = highest(inUnit.map((use) => use.lowestDose ?? use.doseMin));
  const outdone = inUnit.filter((use) => isBelow(use, doseMin));
  const capping = uses.filter((use) => !outdone.includes(use));
  const maxPerSeasonHa = lowest(capping.map((use) => use.maxPerSeasonHa));

  return {
    unit,
    doseMin,
    doseMax,
    lowestDose: floor === doseMin ? null : floor,
    splitDose: uses.some((use) => use.splitDose),
    fullDoseOnce: uses.some((use) => use.fullDoseOnce && use.doseMax === doseMax),
    maxPerHa: lowest(capping.map((use) => use.maxPerHa)),
    maxPerSeasonHa,
    seasonOfCap: capping.find((use) => use.maxPerSeasonHa === maxPerSeasonHa)?.seasonOfCap ?? null,
  };
}

function jointCounts(uses: AuthorisedUse[]): Limits {
  const saysCycle = uses.some((use) => use.maxAppsPerCycle);
  const [sharedCount = null] = uses
    .flatMap((use) => use.sharedCount ?? [])
    .sort((one, other) => one.maxApps - other.maxApps);

  return {
    maxApps: lowest(uses.map((use) => use.maxApps)),
    maxAppsPerCycle: saysCycle
      ? lowest(uses.map((use) => use.maxAppsPerCycle ?? use.maxApps))
      : null,
    maxAppsPerYear: lowest(uses.map((use) => use.maxAppsPerYear ?? countWordingOf(use).mostInYear)),
    sharedCount,
    everyYears: highest(uses.map((use) => use.everyYears)),
    minIntervalDays: highest(uses.map((use) => use.minIntervalDays)),
  };
}

function jointConditions(uses: AuthorisedUse[]): Limits {
  const overWinter = uses.find((use) => (use.stageMin ?? 0) > (use.stageMax ?? Infinity));
  const [stageMin, stageMax] = overWinter
    ? [overWinter.stageMin, overWinter.stageMax]
    : jointRange(uses.map((use) => [use.stageMin, use.stageMax]));
  const [volumeMinLHa, volumeMaxLHa] = jointRange(
    uses.map((use) => [use.volumeMinLHa, use.volumeMaxLHa]),
  );

  return {
    stageMin,
    stageMax,
    volumeMinLHa,
    volumeMaxLHa,
    maxCopperPerYear: lowest(uses.map((use) => use.maxCopperPerYear)),
    sulphurOilGapDays: highest(uses.map((use) => use.sulphurOilGapDays)),
    notInFlower: uses.some((use) => use.notInFlower),
    beforeCrop: uses.some((use) => use.beforeCrop),
  };
}

/** What the ranges share. One that lies wholly below another gives way to it. */
function jointRange(ranges: [Figure, Figure][]): [Figure, Figure] {
  const bottom = highest(ranges.map(([least]) => least));
  const tops = ranges.map(([, most]) => most).filter((most) => (most ?? 0) >= (bottom ?? 0));
  return [bottom, lowest(tops)];
}

/** Words that are not the same for every use go under the names of their pests. */
function jointWords(uses: AuthorisedUse[], part: 'label' | 'quotes'): Record<string, string> {
  const said = uses.flatMap((use) =>
    Object.entries<string>(use[part])
      .filter(([, text]) => text !== '')
      .map(([topic, text]) => ({ topic, text, pest: use.pest })),
  );

  return Object.fromEntries(
    [...groupBy(said, ({ topic }) => topic)].map(([topic, sayings]) => {
      const paragraphs = [...groupBy(sayings, ({ text }) => text)].map(([text, same]) =>
        same.length === uses.length ? text : `${same.map(({ pest }) => pest).join('; ')}: ${text}`,
      );
      return [topic, paragraphs.join('\n')];
    }),
  );
}
