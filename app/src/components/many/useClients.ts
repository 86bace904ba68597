import { can } from '@notebook/domain/access/can';
import isEqual from 'fast-deep-equal';

import { useLocalData } from '../../database/localData';
import { readFarmHeadings } from '../../database/queries/farms';
import { readFarmsGrowing } from '../../database/queries/growers';
import { readSavedRecords } from '../../database/queries/savedRecords';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Draft } from '../../forms/useDraft';
import { useClientScope } from '../farms/useClientScope';
import type { ClientEntry, ClientsDraft, JobForMany } from './jobForMany';

export type Client = {
  farmId: string;
  name: string;
  holderName: string;
  state: 'unticked' | 'ticked' | 'saved';
  entry: ClientEntry | undefined;
};

type Changes = Partial<Pick<ClientEntry, 'isTicked' | 'own'>>;

export type Clients = {
  all: Client[];
  /** Those that Save will try. */
  ticked: (Client & { entry: ClientEntry })[];
  change(clients: Client[], changes: Changes): void;
  /** Keeps in the draft the id that each ticked client's record is about to get. */
  reserveIds(idOf: (farmId: string) => string | undefined): Clients['ticked'];
};

/** The farms that grow the job's crop, and any that is already in the job, so that none is saved unseen. */
export function useClients<Shared>(
  { growing, date }: JobForMany<Shared>,
  draft: Pick<Draft<ClientsDraft>, 'values' | 'update'>,
): Clients {
  const { userId, randomId } = useLocalData();
  const scope = useClientScope();
  const farms = useLiveQuery(readFarmHeadings, userId);
  const growers = useLiveQuery(readFarmsGrowing, growing, date);
  const { clients: stored } = draft.values;
  const records = useLiveQuery(
    readSavedRecords,
    stored.map(({ recordId }) => recordId),
  );

  const isDeleted = new Map(records.map(({ id, deleted }) => [id, deleted]));
  // A client whose record has since been deleted starts afresh, with another id.
  const standing = stored.filter(({ recordId }) => !isDeleted.get(recordId));
  const entries = new Map(
    standing
      .filter((entry) => isEqual(entry.growing, growing))
      .map((entry) => [entry.farmId, entry]),
  );
  const growerIds = new Set(growers.filter(scope.includes));

  const all = farms
    .filter(({ role }) => can(role ?? 'owner', 'write:records', { isOwnRow: true }))
    .filter(({ id }) => growerIds.has(id) || entries.get(id)?.isTicked)
    .map(({ id, name, holderName }): Client => {
      const entry = entries.get(id);
      const unsaved = entry?.isTicked ? 'ticked' : 'unticked';
      const state = entry && isDeleted.has(entry.recordId) ? 'saved' : unsaved;
      return { farmId: id, name, holderName, state, entry };
    });

  const ticked = all.flatMap(({ entry, ...client }) =>
    entry && client.state === 'ticked' ? { ...client, entry } : [],
  );

  return {
    all,
    ticked,
    reserveIds(idOf) {
      const replaced = new Set(ticked.map(({ entry }) => entry));
      const reserved = ticked.map((client) => ({
        ...client,
        entry: { ...client.entry, recordId: idOf(client.farmId) ?? randomId() },
      }));
      const others = standing.filter((entry) => !replaced.has(entry));
      draft.update({ clients: [...others, ...reserved.map(({ entry }) => entry)] });
      return reserved;
    },
    change(clients, changes) {
      const open = clients.filter(({ state }) => state !== 'saved');
      const replaced = new Set(open.map(({ entry }) => entry));
      const changed = open.map(({ farmId, entry }) => ({
        ...(entry ?? { farmId, growing, recordId: randomId(), isTicked: true }),
        ...changes,
        own: { ...entry?.own, ...changes.own },
      }));
      draft.update({ clients: [...standing.filter((entry) => !replaced.has(entry)), ...changed] });
    },
  };
}
