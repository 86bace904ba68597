import type { Expiry } from '@notebook/domain/checks/expiries';
import { yearOfCampaign } from '@notebook/domain/farms/campaign';

import { describeExpiry } from '../../describe/describeExpiry';
import type { Words } from '../../i18n/useWords';
import type { Client } from './readClients';

/** One thing that a client's notebook needs, in words for the advisor and the client alike. */
export type Lack = { text: string } & (
  | { mendedIn: 'farm' | 'details' }
  | { mendedIn: 'check'; campaignId: string }
  | { mendedIn: 'crew'; expiry: Expiry }
);

/** A farm that is still downloading only seems to lack things. */
export function lacksOf(client: Client, words: Words): Lack[] {
  if (client.isPartial) return [];
  const { t } = words;
  const { silence, gaps, incomplete, breaches, expiries } = client;
  const lacks: Lack[] = [];

  if (silence !== null) lacks.push({ mendedIn: 'farm', text: describeActivity(client, words) });
  for (const expiry of expiries)
    lacks.push({ mendedIn: 'crew', expiry, text: describeExpiry(expiry, words) });
  if (gaps.length > 0) lacks.push({ mendedIn: 'details', text: describeGaps(client, words) });
  for (const { table, campaignId, count } of incomplete) {
    const text = t(`clients.incomplete.${table}`, { count, year: yearOfCampaign(campaignId) });
    lacks.push({ mendedIn: 'check', campaignId, text });
  }
  for (const { campaignId, count, year } of breaches)
    lacks.push({ mendedIn: 'check', campaignId, text: t('clients.breachesIn', { count, year }) });
  return lacks;
}

export function describeActivity(
  { silence, lastEntryOn, isPartial }: Client,
  { t, format }: Words,
): string {
  if (isPartial) return t('clients.downloading');
  const day = lastEntryOn && format.day(lastEntryOn);
  return silence === null
    ? t('clients.lastEntry', { day })
    : t(`clients.silence.${silence}`, { day });
}

export function describeGaps({ gaps }: Client, { t }: Words): string {
  if (gaps.length === 0) return '';
  return t('clients.holderLacks', {
    list: gaps.map(({ detail }) => t(`checks.details.${detail}`)).join(', '),
  });
}
