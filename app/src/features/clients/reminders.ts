import { type Day, startOf } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { longTextLimit, shorten, shortTextLimit } from '@notebook/domain/values/text';

import { readTextsWrittenSince } from '../../database/queries/clients';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { lacksOf } from './lacks';
import { type Client, readClients } from './readClients';

export const longestOpening = 1000;

/** Whatever the opening, it fits in a message along with the farm's name. */
export const longestBody = longTextLimit - longestOpening - 2 * shortTextLimit;

/** `edits` holds, by farm, what the user wrote in place of its list of lacks. */
export type Wording = { opening: string; edits: Record<string, string> };

type Addressee = Client & { writtenToday: string[] };

export type Reminder = {
  farmId: string;
  name: string;
  readerNames: string[];
  body: string;
  writtenToday: string[];
};

export function readAddressees(
  db: Database,
  userId: string,
  farmIds: string[],
  today: Day,
): Addressee[] {
  const wanted = new Set(farmIds);
  const written = groupBy(
    readTextsWrittenSince(db, userId, startOf(today).toISOString()),
    ({ farmId }) => farmId,
  );
  return readClients(db, userId, today)
    .filter(({ farm }) => wanted.has(farm.id))
    .map((client) => ({
      ...client,
      writtenToday: (written.get(client.farm.id) ?? []).map(({ text }) => text),
    }));
}

/** A client who has caught up meanwhile gets none. */
export function remindersFor(
  addressees: Addressee[],
  edits: Wording['edits'],
  words: Words,
): Reminder[] {
  return addressees.flatMap((client) => {
    const { farm, readerNames, writtenToday } = client;
    const lines = lacksOf(client, words).map(({ text }) => `• ${text}`);
    if (lines.length === 0) return [];
    const body = edits[farm.id]?.trim() || shorten(lines.join('\n'), longestBody - 1);
    return { farmId: farm.id, name: farm.name, readerNames, body, writtenToday };
  });
}

/** It names the farm, since a shared text arrives outside its thread. */
export function textOf({ name, body }: Reminder, opening: string): string {
  return `${opening.trim()}\n\n${name}:\n${body}`.trim();
}

/** Told by the messages themselves, so that sending again after a stop or a kill doubles none. */
export function wasSentToday({ body, writtenToday }: Reminder): boolean {
  return writtenToday.some((text) => text.endsWith(`:\n${body}`));
}
