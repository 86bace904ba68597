import { createPlotNamer } from '../farms/plotNames';
import type { Plot } from '../farms/plot';
import type { PlotFacts } from '../farms/plotStates';
import type { Geometry } from '../outlines/geometry';
import type { Day } from '../values/day';
import type { Language } from '../values/language';
import type { Period } from '../values/period';
import { laterSowingsOf, newFactsOf, type Sowing } from './listedFacts';
import type { ListedRow } from './listReading';
import { type Match, matchPlots } from './matchPlots';
import { changesAnything, fillFromRow, type PlotUpdate, replaceFromRow } from './updateFromRow';

/** What the user has said of one row. */
export type RowDecision = {
  ticked?: boolean;
  /** The plot that the row is. Null is a new one. */
  plotId?: string | null;
  /** The list's values take the place of the plot's. */
  replaces?: boolean;
};

export type ImportDecisions = {
  /** By the row's id. */
  rows: Record<string, RowDecision>;
  /** For new plots whose row does not say. */
  organic: boolean;
};

export type ImportTarget = {
  plots: Plot[];
  /** By plot id. */
  outlines: Map<string, Geometry>;
  /** An open one. */
  campaign: Period;
  today: Day;
  /** Of the names proposed for rows that have none. */
  language: Language;
};

export type PlannedRow = { row: ListedRow; ticked: boolean } & (
  | { kind: 'waiting' }
  | { kind: 'new'; facts: PlotFacts; laterSowings: Sowing[] }
  | {
      kind: 'matched';
      match: Match;
      replaces: boolean;
      update: PlotUpdate;
      /** What the update would be if the list's values were taken. */
      replacement(): PlotUpdate;
    }
);

/** From a list's rows to all that importing it would save. */
export function planImport(
  rows: ListedRow[],
  decisions: ImportDecisions,
  { plots, outlines, campaign, today, language }: ImportTarget,
): PlannedRow[] {
  const matches = decidedMatches(rows, decisions, plots);
  const day = [campaign.start, today, campaign.end].sort()[1] ?? today;

  return withNames(rows, matches, plots, language).map((row): PlannedRow => {
    const { ticked = row.isFarmland, replaces = false } = decisions.rows[row.id] ?? {};
    const match = matches.get(row.id);
    if (match !== undefined) {
      const { plot } = match;
      const target = { plot, outline: outlines.get(plot.id) ?? null, campaign, day };
      const replacement = () => replaceFromRow(row, target);
      const update = replaces ? replacement() : fillFromRow(row, target);
      return { row, ticked, kind: 'matched', match, replaces, update, replacement };
    }

    const facts = newFactsOf(row, decisions.organic);
    if (facts === null) return { row, ticked, kind: 'waiting' };
    return { row, ticked, kind: 'new', facts, laterSowings: laterSowingsOf(row) };
  });
}

export function savesAnything(planned: PlannedRow): boolean {
  if (!planned.ticked || planned.kind === 'waiting') return false;
  return planned.kind === 'new' || changesAnything(planned.update);
}

/** A row that has only its reference is called after its plot, or as the map would call it. */
function withNames(
  rows: ListedRow[],
  matches: Map<string, Match>,
  plots: Plot[],
  language: Language,
): ListedRow[] {
  const isUnnamed = ({ listedName, sigpacRef }: ListedRow) => listedName === '' && sigpacRef !== '';
  if (!rows.some(isUnnamed)) return rows;

  const named = [...plots, ...rows.filter((row) => !isUnnamed(row))];
  const nameFor = createPlotNamer(
    named.map(({ name }) => name),
    language,
  );
  return rows.map((row) =>
    isUnnamed(row) ? { ...row, name: matches.get(row.id)?.plot.name ?? nameFor(row) } : row,
  );
}

/** A plot that the user has given to one row is no other's. */
function decidedMatches(
  rows: ListedRow[],
  decisions: ImportDecisions,
  plots: Plot[],
): Map<string, Match> {
  const free = new Map(plots.map((plot) => [plot.id, plot]));
  const decided = new Map<string, Match>();
  const undecided = rows.filter(({ id }) => {
    const plotId = decisions.rows[id]?.plotId;
    const plot = plotId ? free.get(plotId) : undefined;
    if (plot !== undefined) {
      decided.set(id, { plot, by: 'user' });
      free.delete(plot.id);
    }
    return plot === undefined && plotId !== null;
  });
  return new Map([...decided, ...matchPlots(undecided, [...free.values()])]);
}
