import { type FarmList, farmListShape, type ListedFarm } from '@notebook/domain/api/sync';
import isEqual from 'fast-deep-equal';

import { readFarmSyncs } from '../database/queries/farmSyncs';
import { readFarmsWithChanges } from '../database/queries/outbox';
import type { Database } from '../services/databases';
import type { SyncContext } from './context';
import { endListedVisits } from './guestVisits';
import { repeatLeavings } from './repeatLeavings';
import { repeatUnlinks } from './repeatUnlinks';
import { saveFarmList } from './saveFarmList';
import { isOfEveryFarm, syncEach } from './syncEach';
import type { DueFarm } from './syncFarm';
import { uploadPhotos } from './uploadPhotos';

export async function syncAllFarms(context: SyncContext): Promise<void> {
  const { local, status } = context;
  const { farms: listed, catalogueVersion, user, teamRequests } = await listFarms(context);
  const pastIds = endListedVisits(context, listed);
  const farms = listed.filter(({ id }) => !pastIds.includes(id));
  const known = readFarmSyncs(local.db);
  const cursors = new Map(known.map(({ farmId, cursor }) => [farmId, cursor]));
  const newIds = new Set(farms.filter(({ id }) => !cursors.get(id)).map(({ id }) => id));
  const total = newIds.size;

  function reportProgress(): void {
    // The farms must be on screen by the time that the status stops saying that they are coming.
    if (newIds.size === 0) context.redraws.flush();
    status.setState({ download: newIds.size === 0 ? null : { done: total - newIds.size, total } });
  }

  status.setState({ catalogueVersion, user });
  // An equal list would only redraw the screens that show it.
  if (!isEqual(teamRequests, status.getState().teamRequests)) status.setState({ teamRequests });
  reportProgress();
  saveFarmList(context, farms, known);

  const due = findDueFarms(local.db, farms, cursors).filter(
    ({ farmId }) => !pastIds.includes(farmId),
  );
  const failures = await syncEach(context, due, (farmId) => {
    if (newIds.delete(farmId)) reportProgress();
  });
  if (!failures.some(isOfEveryFarm)) await uploadPhotos(context);
  if (failures.length > 0) throw failures.find(isOfEveryFarm) ?? failures[0];
}

/** The list as it stands once the removals that a restore undid have been repeated. */
async function listFarms(context: SyncContext): Promise<FarmList> {
  const ask = () => context.api.json({ method: 'GET', path: '/farms' }, farmListShape);
  let list = await ask();
  if (await repeatLeavings(context, list.teamPlaces ?? [])) list = await ask();
  if (await repeatUnlinks(context, list.farms)) list = await ask();
  return list;
}

/** A farm that is here but not in the list is synced anyway, and the answer decides its fate. */
function findDueFarms(
  db: Database,
  listed: ListedFarm[],
  cursors: Map<string, string | null>,
): DueFarm[] {
  const latest = new Map(listed.map(({ id, cursor }) => [id, cursor]));
  const differing = [...latest.keys(), ...cursors.keys()].filter(
    (farmId) => (latest.get(farmId) ?? null) !== (cursors.get(farmId) ?? null),
  );

  return [...new Set([...readFarmsWithChanges(db), ...differing])].map((farmId) => ({
    farmId,
    cursor: cursors.get(farmId) ?? null,
    latestCursor: latest.get(farmId),
  }));
}
