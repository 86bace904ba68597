import type { AuthorisedUse, Label, Quotes } from '@notebook/domain/catalogue/release';
import { hasParts, type Parts } from '@notebook/domain/records/job';
import { highest, lowest } from '@notebook/domain/values/extremes';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { Cautions } from './readCautions';
import { highestOfAll, lowestOfAll } from './text/numbers';
import { spanningWindow } from './text/stageWindows';

type Rows = Parts<AuthorisedUse>;

/** What a user tells two uses apart by. */
// prettier-ignore
const identity = [
  'crop', 'exceptCrops', 'pest', 'pestCode', 'setting', 'organic', 'doseMin', 'doseMax', 'unit',
  'maxPerHa', 'safetyDays', 'grazingDays', 'maxApps', 'minIntervalDays', 'splitDose',
] as const;

/**
 * The register repeats a use for each method of application. Rows that agree in dose, count and
 * intervals become one use, with all of their words, that allows what any of them does. Other rows
 * stay apart, for the user to pick.
 */
export function mergeUses(uses: AuthorisedUse[]): AuthorisedUse[] {
  const groups = groupBy(uses, (use) => JSON.stringify(identity.map((name) => use[name])));
  return [...groups.values()]
    .filter(hasParts)
    .map((rows) => (rows.length > 1 ? mergeRows(rows) : rows[0]));
}

function mergeRows(rows: Rows): AuthorisedUse {
  return {
    ...rows[0],
    maxAppsPerCycle: highest(rows.map((row) => row.maxAppsPerCycle)),
    maxAppsPerYear: highest(rows.map((row) => row.maxAppsPerYear)),
    ...mergeCautions(rows),
    label: mergeLabels(rows.map(({ label }) => label)),
  };
}

function mergeCautions(rows: Rows): Cautions {
  const all = <Name extends keyof Cautions>(name: Name) => rows.map((row) => row[name]);
  const window = spanningWindow(rows);
  const volume = {
    volumeMinLHa: lowestOfAll(all('volumeMinLHa')),
    volumeMaxLHa: highestOfAll(all('volumeMaxLHa')),
  };
  const limits = {
    lowestDose: lowest(all('lowestDose')),
    everyYears: lowestOfAll(all('everyYears')),
    maxPerSeasonHa: highest(all('maxPerSeasonHa')),
    maxCopperPerYear: highestOfAll(all('maxCopperPerYear')),
    sulphurOilGapDays: lowestOfAll(all('sulphurOilGapDays')),
    sharedCount: rows[0].sharedCount,
    notInFlower: all('notInFlower').every(Boolean),
    beforeCrop: all('beforeCrop').every(Boolean),
  };
  const sourceOf = (name: keyof typeof limits) =>
    rows.find((row) => limits[name] && row[name] === limits[name]);

  const quotes: Quotes = {};
  for (const name of Object.keys(limits) as (keyof typeof limits)[]) {
    const quote = sourceOf(name)?.quotes[name];
    if (quote) quotes[name] = quote;
  }
  for (const [name, ends] of [
    ['stage', window],
    ['volume', volume],
  ] as const) {
    const quote = [...new Set(rows.flatMap((row) => row.quotes[name] ?? []))].join(' ');
    if (quote && Object.values(ends).some((end) => end !== null)) quotes[name] = quote;
  }
  const seasonOfCap = sourceOf('maxPerSeasonHa')?.seasonOfCap ?? null;
  return { ...window, ...volume, ...limits, seasonOfCap, quotes };
}

function mergeLabels(labels: Label[]): Label {
  const all = (field: keyof Label, separator = '; ') =>
    [...new Set(labels.map((label) => label[field]))].filter(Boolean).join(separator);

  return {
    crop: all('crop'),
    dose: all('dose'),
    safetyInterval: all('safetyInterval'),
    applications: all('applications'),
    interval: all('interval'),
    sprayVolume: all('sprayVolume'),
    stage: all('stage'),
    method: all('method'),
    conditions: all('conditions', '\n\n'),
  };
}
