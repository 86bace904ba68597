import type { FarmBody } from '../farms/farm';
import type { Machine, MachineBody } from '../farms/machine';
import type { Person, PersonBody } from '../farms/person';
import { landOn, type Plot } from '../farms/plot';
import {
  type ImportTarget,
  planImport,
  type PlannedRow,
  type RowDecision,
  savesAnything,
} from '../plot-lists/planImport';
import type { FarmMatch } from './matchFarms';
import { hasAny, type Merge, mergeDetails } from './mergeDetails';
import { changesCrew, planMachines, type PlannedCrew, planPeople } from './planCrew';
import type { ClientContents, ClientQuestion } from './readClient';
import type { ListedClient } from './splitClients';

/** What the user has said of one client. */
export type ClientDecision = {
  ticked?: boolean;
  /** The farm that the client is. Null is a new one. */
  farmId?: string | null;
  /** The list's values take the place of the farm's, its plots', its people's and its machines'. */
  replaces?: boolean;
  /** By the row's id. */
  rows?: Record<string, RowDecision>;
};

/** What the matched farm has, or an empty farm. */
export type ClientTarget = ImportTarget & {
  people: Person[];
  machines: Machine[];
  /** False where the user may not set the farm up, or does not yet have all of it. */
  isOpen: boolean;
};

export type PlannedClient = {
  client: ListedClient;
  match: FarmMatch;
  state: 'new' | 'changed' | 'unchanged' | 'waiting' | 'locked';
  ticked: boolean;
  replaces: boolean;
  /** The list says something else than what was typed, whether or not it replaces it. */
  differs: boolean;
  /** For a farm that exists. */
  details: Merge<FarmBody>;
  people: PlannedCrew<PersonBody>[];
  machines: PlannedCrew<MachineBody>[];
  plots: PlannedRow[];
  /** The farm's plots in use that a list of its plots leaves out, such as one that was sold. They stay. */
  unlisted: Plot[];
  questions: ClientQuestion[];
  /** Those that are open, but for its plots'. */
  questionIds: string[];
};

/** All that importing one client would save. */
export function planClient(
  client: ListedClient,
  contents: ClientContents,
  { match, decision, target }: { match: FarmMatch; decision: ClientDecision; target: ClientTarget },
): PlannedClient {
  const { ticked = true, replaces = false } = decision;
  const farm = 'farm' in match ? match.farm : null;
  const details = farm
    ? mergeDetails<FarmBody>(farm, client.details, replaces)
    : { changes: {}, differences: {} };
  const people = planPeople(contents.people, target.people, replaces);
  const machines = planMachines(contents.machines, target.machines, replaces);

  const schemes = farm ? (details.changes.schemes ?? farm.schemes) : client.details.schemes;
  const rows = Object.fromEntries(
    contents.plots.map(({ id }) => [id, { replaces, ...decision.rows?.[id] }]),
  );
  const organic = schemes?.includes('organic') ?? false;
  const plots = planImport(contents.plots, { rows, organic }, target);

  const crew = [...people, ...machines];
  const isChanged = hasAny(details.changes) || crew.some(changesCrew) || plots.some(savesAnything);
  function stateOf(): PlannedClient['state'] {
    if (client.isWaiting || match.kind === 'doubt') return 'waiting';
    if (farm === null) return 'new';
    if (!isChanged) return 'unchanged';
    return target.isOpen ? 'changed' : 'locked';
  }

  const differs =
    [details, ...crew].some(({ differences }) => hasAny(differences)) ||
    plots.some(differsFromPlot);
  return {
    client,
    match,
    state: stateOf(),
    ticked,
    replaces,
    differs: differs || (replaces && farm !== null && isChanged),
    details,
    people,
    machines,
    plots,
    unlisted: unlistedPlots(plots, target),
    questions: contents.questions,
    questionIds: [...client.questionIds, ...contents.crewQuestionIds],
  };
}

export function savesClient({ ticked, state }: PlannedClient): boolean {
  return ticked && (state === 'new' || state === 'changed');
}

function unlistedPlots(rows: PlannedRow[], { plots, today }: ClientTarget): Plot[] {
  if (rows.length === 0) return [];
  const listed = new Set(rows.flatMap((row) => (row.kind === 'matched' ? row.match.plot.id : [])));
  return plots.filter((plot) => !listed.has(plot.id) && !landOn(plot, today).archived);
}

function differsFromPlot(planned: PlannedRow): boolean {
  if (planned.kind !== 'matched' || !planned.ticked || planned.replaces) return false;
  const { changes, name, laterSowings } = planned.replacement();
  const isKept = (fact: string) => !(fact in planned.update.changes);
  return name !== null || laterSowings.length > 0 || Object.keys(changes).some(isKept);
}
