import type { PlotEdit } from '../farms/plotEdits';
import { defaultFacts, factNames, type PlotChanges, type PlotFacts } from '../farms/plotStates';
import { pick } from '../values/pick';
import type { ListedCrop, ListedRow } from './listReading';

export type Sowing = Extract<PlotEdit, { kind: 'planting' }>;

export function isBlank(value: unknown): boolean {
  return value === undefined || value === null || value === '';
}

/** Only what the list says. */
export function statedFactsOf(listed: ListedCrop): PlotChanges {
  const all: Partial<Record<keyof PlotFacts, unknown>> = listed;
  const names = factNames.filter((name) => !isBlank(all[name]));
  // Each is of its fact's type, now that the nulls are out.
  const stated = pick(all, names) as PlotChanges;
  return listed.irrigated === false ? { ...stated, irrigationSystem: null } : stated;
}

/** Null while the row has an open question. `organic` is for a row that does not say. */
export function newFactsOf(row: ListedRow, organic: boolean): PlotFacts | null {
  const { crop, areaHa, questionIds } = row;
  if (crop === null || areaHa === null || questionIds.length > 0) return null;
  return { ...defaultFacts, organic, crop, areaHa, ...statedFactsOf(row) };
}

export function laterSowingsOf({ laterCrops }: ListedRow): Sowing[] {
  return laterCrops.flatMap((later) =>
    later.from === null || later.crop === null
      ? []
      : { kind: 'planting', from: later.from, changes: statedFactsOf(later) },
  );
}
