import type { Farm } from '../farms/farm';
import { groupBy } from '../values/groupBy';
import { agree, clash, nameKeyOf, taxKeyOf } from './marks';
import type { ListedClient } from './splitClients';

/** `likely` is the holder's only farm under another name, or a farm with no NIF to go by. */
export type FarmMatch =
  { kind: 'new' } | { kind: 'sure' | 'likely'; farm: Farm } | { kind: 'doubt'; farms: Farm[] };

type Marks = { taxId: string; holder: string; name: string; reaCode: string };
type Pair = { client: ListedClient; farm: Farm; listed: Marks; stored: Marks };

const sameTaxId = ({ listed, stored }: Pair) => agree(listed.taxId, stored.taxId);
const sameName = ({ listed, stored }: Pair) => agree(listed.name, stored.name);
const sameCode = ({ listed, stored }: Pair) => agree(listed.reaCode, stored.reaCode);

/** The surest first. */
const rounds: ((pair: Pair) => boolean)[] = [
  sameCode,
  (pair) => sameTaxId(pair) && sameName(pair),
  sameTaxId,
  sameName,
  () => true,
];

/**
 * Which farm each client is, by the client's id. No farm is given to two. `decided` has the user's
 * word for some, where null is a new farm.
 */
export function matchFarms(
  clients: ListedClient[],
  farms: Farm[],
  decided: Record<string, string | null | undefined> = {},
): Map<string, FarmMatch> {
  const matches = new Map<string, FarmMatch>();
  const free = new Map(farms.map((farm) => [farm.id, farm]));
  for (const { id } of clients) {
    const farmId = decided[id];
    const farm = farmId ? free.get(farmId) : undefined;
    if (farm !== undefined) free.delete(farm.id);
    if (farm !== undefined || farmId === null)
      matches.set(id, farm ? { kind: 'sure', farm } : { kind: 'new' });
  }

  const possible = possiblePairs(clients, farms);
  const isOpen = ({ client, farm }: Pair) => !matches.has(client.id) && free.has(farm.id);
  for (const fits of rounds) {
    const pairs = possible.filter((pair) => isOpen(pair) && fits(pair));
    const rivals = groupBy(pairs, ({ farm }) => farm);
    for (const [pair, ...others] of groupBy(pairs, ({ client }) => client).values()) {
      if (pair === undefined || others.length > 0 || rivals.get(pair.farm)?.length !== 1) continue;
      free.delete(pair.farm.id);
      matches.set(pair.client.id, { kind: isSure(pair) ? 'sure' : 'likely', farm: pair.farm });
    }
  }

  const left = groupBy(possible.filter(isOpen), ({ client }) => client);
  for (const client of clients.filter(({ id }) => !matches.has(id))) {
    const doubted = left.get(client)?.map(({ farm }) => farm);
    matches.set(client.id, doubted ? { kind: 'doubt', farms: doubted } : { kind: 'new' });
  }
  return matches;
}

function isSure(pair: Pair): boolean {
  if (sameCode(pair)) return true;
  if (sameTaxId(pair)) return sameName(pair) || pair.client.details.name === undefined;
  return sameName(pair) && pair.listed.taxId === pair.stored.taxId;
}

function possiblePairs(clients: ListedClient[], farms: Farm[]): Pair[] {
  const index = groupBy(
    farms.flatMap((farm) => {
      const stored = marksOf(farm);
      return keysOf(stored).map((key) => ({ key, farm, stored }));
    }),
    ({ key }) => key,
  );

  return clients.flatMap((client) => {
    const listed = marksOf({ ...client.details, name: client.name });
    const found = keysOf(listed).flatMap((key) => index.get(key) ?? []);
    return [...new Map(found.map(({ farm, stored }) => [farm, stored]))]
      .map(([farm, stored]) => ({ client, farm, listed, stored }))
      .filter(mayBeSame);
  });
}

function mayBeSame(pair: Pair): boolean {
  const { listed, stored } = pair;
  if (clash(listed.taxId, stored.taxId) || clash(listed.reaCode, stored.reaCode)) return false;
  // Many holders have a "La Vega".
  return sameTaxId(pair) || sameCode(pair) || !clash(listed.holder, stored.holder);
}

function marksOf({
  holderTaxId = '',
  holderName = '',
  name = '',
  reaCode = '',
}: Partial<Farm>): Marks {
  return {
    taxId: taxKeyOf(holderTaxId),
    holder: nameKeyOf(holderName),
    name: nameKeyOf(name),
    reaCode,
  };
}

function keysOf(marks: Marks): string[] {
  return [...new Set(Object.values(marks))].filter(Boolean);
}
