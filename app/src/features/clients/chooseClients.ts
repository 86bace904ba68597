import { compareDays } from '@notebook/domain/values/day';
import { byName, matchesSearch } from '@notebook/domain/values/text';

import type { ClientFilter } from '../../routes';
import { type Client, countIncompleteRows, totalOf } from './readClients';

export const clientFilters: Record<ClientFilter, (client: Client) => boolean> = {
  silent: ({ silence }) => silence !== null,
  expiring: ({ expiries }) => expiries.length > 0,
  incomplete: (client) => countIncompleteRows(client) > 0,
  breaching: ({ breaches }) => breaches.length > 0,
};

export const clientOrders = [
  'lastEntry',
  'name',
  'town',
  'incomplete',
  'breaches',
  'expiry',
] as const;
export type ClientOrder = (typeof clientOrders)[number];

const never = '9999-12-31';
const firstExpiryOf = ({ expiries }: Client) => expiries[0]?.lastDay ?? never;

/** Each puts first whoever most needs a call. */
const comparisons: Record<ClientOrder, (one: Client, other: Client) => number> = {
  lastEntry: (one, other) => compareDays(one.lastEntryOn ?? '', other.lastEntryOn ?? ''),
  name: (one, other) => byName(one.farm, other.farm),
  town: ({ farm: one }, { farm: other }) =>
    Number(one.town === '') - Number(other.town === '') ||
    byName({ name: one.town }, { name: other.town }),
  incomplete: (one, other) => countIncompleteRows(other) - countIncompleteRows(one),
  breaches: (one, other) => totalOf(other.breaches) - totalOf(one.breaches),
  expiry: (one, other) => compareDays(firstExpiryOf(one), firstExpiryOf(other)),
};

type Choice = { search: string; filter: ClientFilter | null; order: ClientOrder };

export function chooseClients(clients: Client[], { search, filter, order }: Choice): Client[] {
  const isFound = ({ farm: { name, holderName, holderTaxId, town } }: Client) =>
    search === '' || matchesSearch(`${name} ${holderName} ${holderTaxId} ${town}`, search);

  return clients
    .filter((client) => filter === null || clientFilters[filter](client))
    .filter(isFound)
    .sort(comparisons[order]);
}
