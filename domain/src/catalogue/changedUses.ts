import isEqual from 'fast-deep-equal';

import { lineageOf } from '../crops/crops';
import { authorisedUseShape, type AuthorisedUse, type Setting } from './release';

/** Those that the first reader did not read. */
const laterLimitNames = [
  'stageMin',
  'stageMax',
  'volumeMinLHa',
  'volumeMaxLHa',
  'maxAppsPerCycle',
  'maxAppsPerYear',
  'everyYears',
  'maxPerSeasonHa',
  'maxCopperPerYear',
  'sulphurOilGapDays',
  'notInFlower',
  'beforeCrop',
] as const;

const limitNames = [
  'doseMin',
  'doseMax',
  'unit',
  'maxPerHa',
  'safetyDays',
  'grazingDays',
  'maxApps',
  'minIntervalDays',
  'exceptCrops',
  ...laterLimitNames,
] as const;

export type Limits = Pick<AuthorisedUse, (typeof limitNames)[number]>;

export type ChangedUse = Pick<AuthorisedUse, 'crop' | 'pest' | 'setting'> & {
  /** Null for a use that is new. */
  before: Limits | null;
  /** Null for a use that is gone. */
  after: Limits | null;
};

/** The use is or was on the crop, or on a group above it that does not leave it out. */
export function touchesCrop({ crop, before, after }: ChangedUse, cropId: string): boolean {
  const lineage = lineageOf(cropId);
  const covers = (limits: Limits | null) =>
    limits !== null && !limits.exceptCrops.some((id) => lineage.includes(id));
  return lineage.includes(crop) && (covers(before) || covers(after));
}

const unread = authorisedUseShape.pick(...laterLimitNames).assert({});

export function withoutLaterLimits(use: AuthorisedUse): AuthorisedUse {
  return { ...use, ...unread };
}

type Target = { crop: string; pest: string; before: AuthorisedUse[]; after: AuthorisedUse[] };
type Pair = Pick<ChangedUse, 'before' | 'after'>;

/** A use has no number of its own, so it is known by its crop, pest and setting. */
export function compareUses(before: AuthorisedUse[], after: AuthorisedUse[]): ChangedUse[] {
  const targets = new Map<string, Target>();
  function targetOf({ crop, pest }: AuthorisedUse): Target {
    const key = `${crop}\n${pest}`;
    const target = targets.get(key) ?? { crop, pest, before: [], after: [] };
    targets.set(key, target);
    return target;
  }

  for (const use of after) targetOf(use).after.push(use);
  for (const use of withPestsRespelled(before, after)) targetOf(use).before.push(use);
  return [...targets.values()].flatMap(compareTarget);
}

/** The ministry corrects Latin names. A pest that keeps its code and common name is the same pest. */
function withPestsRespelled(before: AuthorisedUse[], after: AuthorisedUse[]): AuthorisedUse[] {
  const identityOf = ({ pest, pestCode }: AuthorisedUse) =>
    [pestCode?.list, pestCode?.code, pest.split(',')[0]].join();
  const oldNames = new Set(before.map(({ pest }) => pest));
  const newNames = new Set(after.map(({ pest }) => pest));
  const newlyNamed = after.filter(({ pest, pestCode }) => pestCode && !oldNames.has(pest));

  return before.map((use) => {
    if (newNames.has(use.pest)) return use;
    const successor = newlyNamed.find((other) => identityOf(other) === identityOf(use));
    return { ...use, pest: successor?.pest ?? use.pest };
  });
}

function compareTarget({ crop, pest, before, after }: Target): ChangedUse[] {
  const pairsIn = (setting: Setting) => pairUp(limitsIn(setting, before), limitsIn(setting, after));
  const changes = (setting: Setting | null, pairs: Pair[]) =>
    pairs.map((pair) => ({ crop, pest, setting, ...pair }));

  const openAir = pairsIn('open-air');
  const greenhouse = pairsIn('greenhouse');
  if (isEqual(openAir, greenhouse)) return changes(null, openAir);
  return [...changes('open-air', openAir), ...changes('greenhouse', greenhouse)];
}

function limitsIn(setting: Setting, uses: AuthorisedUse[]): Limits[] {
  const all = uses.filter((use) => (use.setting ?? setting) === setting).map(limitsOf);
  return all.filter((limits, index) => !isAmong(all.slice(0, index), limits));
}

function limitsOf(use: AuthorisedUse): Limits {
  const limits = Object.fromEntries(limitNames.map((name) => [name, use[name]])) as Limits;
  return { ...limits, exceptCrops: [...limits.exceptCrops].sort() };
}

/** One crop and pest can have several sets of limits. Each old set goes with the likest new one. */
function pairUp(before: Limits[], after: Limits[]): Pair[] {
  const gone = before.filter((limits) => !isAmong(after, limits));
  const unpaired = after.filter((limits) => !isAmong(before, limits));

  const pairs = gone.map((old) => {
    unpaired.sort((one, other) => differences(old, one) - differences(old, other));
    return { before: old, after: unpaired.shift() ?? null };
  });
  return [...pairs, ...unpaired.map((limits) => ({ before: null, after: limits }))];
}

function isAmong(list: Limits[], limits: Limits): boolean {
  return list.some((other) => isEqual(other, limits));
}

function differences(one: Limits, other: Limits): number {
  return limitNames.filter((name) => !isEqual(one[name], other[name])).length;
}
