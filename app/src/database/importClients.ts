import { can } from '@notebook/domain/access/can';
import { type FarmMatch, matchFarms } from '@notebook/domain/client-lists/matchFarms';
import { hasAny } from '@notebook/domain/client-lists/mergeDetails';
import {
  type ClientDecision,
  type ClientTarget,
  planClient,
  type PlannedClient,
  savesClient,
} from '@notebook/domain/client-lists/planClient';
import type { ClientContents } from '@notebook/domain/client-lists/readClient';
import type { ListedClient } from '@notebook/domain/client-lists/splitClients';
import { campaignOn, firstCampaign } from '@notebook/domain/farms/calendar';
import { blankFarm, type Farm } from '@notebook/domain/farms/farm';
import { roleAmong } from '@notebook/domain/farms/member';
import { afterAllClosed } from '@notebook/domain/farms/plotEdits';
import { savesAnything } from '@notebook/domain/plot-lists/planImport';
import { dayOf } from '@notebook/domain/values/day';
import type { Language } from '@notebook/domain/values/language';

import { createFarm } from './createFarm';
import { changeFarm, type LocalData } from './localData';
import { saveImportedRows } from './plots/saveImportedRows';
import { readCalendar } from './queries/campaigns';
import { readFarms, readMachines, readPeople, readPlots } from './queries/farms';
import { isFarmPartial } from './queries/farmSyncs';
import { readMembers } from './queries/members';
import { readOutlines } from './queries/outlines';
import { saveRow, updateRow } from './saveRow';

/** A list of clients, with all that the user has said about it. */
export type ClientImport = {
  clients: ListedClient[];
  contentsOf(client: ListedClient): ClientContents;
  /** By the client's id. */
  decisions: Record<string, ClientDecision>;
  /** Of a new farm's campaigns. January is 1. */
  startMonth: number;
  language: Language;
};

/** What one step saved: a client's farm with its people and machines, or else some row's plot. */
export type SavedStep = { clientId: string; farmId: string; plot?: { rowId: string; id: string } };

export function matchClients(
  { clients, decisions }: Pick<ClientImport, 'clients' | 'decisions'>,
  farms: Farm[],
): (client: ListedClient) => FarmMatch {
  const decided = Object.fromEntries(clients.map(({ id }) => [id, decisions[id]?.farmId]));
  const matches = matchFarms(clients, farms, decided);
  return ({ id }) => matches.get(id) ?? { kind: 'new' };
}

export function planListedClient(
  local: LocalData,
  list: ClientImport,
  client: ListedClient,
  match: FarmMatch,
): PlannedClient {
  const target = readTarget(local, list, 'farm' in match ? match.farm.id : null);
  const decision = list.decisions[client.id] ?? {};
  return planClient(client, list.contentsOf(client), { match, decision, target });
}

/**
 * Short steps, to run in order and stop anywhere. Each client is planned again at its turn, so that
 * nothing which arrived since the preview is doubled.
 */
export function stepsOfImport(
  local: LocalData,
  list: ClientImport,
  preview: PlannedClient[],
): (() => SavedStep | null)[] {
  const matchOf = matchClients(list, readFarms(local.db));

  return preview.filter(savesClient).flatMap(({ client, plots }) => {
    let saved: { farmId: string; planned: PlannedClient } | null = null;

    function saveFarm(): SavedStep | null {
      const planned = planListedClient(local, list, client, matchOf(client));
      if (!savesClient(planned)) return null;
      saved = { planned, farmId: saveFarmAndCrew(local, planned, list.startMonth) };
      return { clientId: client.id, farmId: saved.farmId };
    }

    function savePlot(rowId: string): SavedStep | null {
      const planned = saved?.planned.plots.find(({ row }) => row.id === rowId);
      if (saved === null || planned === undefined || !savesAnything(planned)) return null;
      const { farmId } = saved;
      const day = dayOf(local.clock.now());
      const id = saveImportedRows(local, { farmId, day, rows: [planned] }).get(rowId);
      return id === undefined ? null : { clientId: client.id, farmId, plot: { rowId, id } };
    }

    return [
      saveFarm,
      ...plots.filter(savesAnything).map(
        ({ row }) =>
          () =>
            savePlot(row.id),
      ),
    ];
  });
}

function saveFarmAndCrew(local: LocalData, planned: PlannedClient, startMonth: number): string {
  const { client, match, details, people, machines } = planned;
  const fresh = { ...blankFarm(local.clock.now()), ...client.details, name: client.name };
  const farmId = 'farm' in match ? match.farm.id : createFarm(local, fresh, startMonth);

  changeFarm(local, farmId, () => {
    if ('farm' in match && hasAny(details.changes))
      updateRow(local, 'farms', match.farm, details.changes);
    for (const { stored, listed, changes } of people) {
      if (stored === null) saveRow(local, 'people', { farmId, body: listed });
      else if (hasAny(changes)) updateRow(local, 'people', stored, changes);
    }
    for (const { stored, listed, changes } of machines) {
      if (stored === null) saveRow(local, 'machines', { farmId, body: listed });
      else if (hasAny(changes)) updateRow(local, 'machines', stored, changes);
    }
  });
  return farmId;
}

function readTarget(
  { db, clock, userId }: LocalData,
  { startMonth, language }: ClientImport,
  farmId: string | null,
): ClientTarget {
  const today = dayOf(clock.now());
  if (farmId === null) {
    const empty = { plots: [], outlines: new Map(), people: [], machines: [] };
    return { ...empty, campaign: firstCampaign(today, startMonth), today, language, isOpen: true };
  }

  const calendar = readCalendar(db, farmId);
  const plots = readPlots(db, farmId);
  const role = roleAmong(readMembers(db, farmId), userId);
  return {
    plots,
    outlines: readOutlines(db, plots),
    people: readPeople(db, farmId),
    machines: readMachines(db, farmId),
    campaign: campaignOn(calendar, afterAllClosed(calendar.campaigns, today)),
    today,
    language,
    isOpen: can(role, 'write:farms') && !isFarmPartial(db, farmId),
  };
}
