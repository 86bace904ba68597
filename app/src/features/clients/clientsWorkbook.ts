import type { Day } from '@notebook/domain/values/day';

import { describeExpiry } from '../../describe/describeExpiry';
import type { Words } from '../../i18n/useWords';
import { dated, exact, type ReportTable, tableOf } from '../../reports/tables/reportTable';
import { workbookMimeType, writeTables } from '../../reports/writeWorkbook';
import type { SharedFile } from '../../services/sharing';
import { describeActivity, describeGaps } from './lacks';
import { type Client, totalOf } from './readClients';

/** In the user's language, since it is for the office and not for an inspector. */
export function clientsTable(clients: Client[], words: Words): ReportTable {
  const { t } = words;
  const countOf = ({ incomplete }: Client, table: 'plots' | 'records') =>
    exact(totalOf(incomplete.filter((counted) => counted.table === table)));

  return tableOf(t('clients.title'), clients, [
    { head: t('farms.name'), cell: ({ farm }) => farm.name },
    { head: t('farms.holderName'), cell: ({ farm }) => farm.holderName },
    { head: t('farms.holderTaxId'), cell: ({ farm }) => farm.holderTaxId },
    { head: t('farms.town'), cell: ({ farm }) => farm.town },
    { head: t('farms.phone'), cell: ({ farm }) => farm.phone },
    { head: t('farms.email'), cell: ({ farm }) => farm.email },
    { head: t('clients.columns.readers'), cell: ({ readerNames }) => readerNames.join(', ') },
    { head: t('clients.columns.lastEntry'), cell: ({ lastEntryOn }) => dated(lastEntryOn) },
    {
      head: t('clients.columns.silence'),
      cell: (client) => client.silence && describeActivity(client, words),
    },
    { head: t('clients.columns.gaps'), cell: (client) => describeGaps(client, words) },
    { head: t('clients.columns.plots'), cell: (client) => countOf(client, 'plots') },
    { head: t('clients.columns.records'), cell: (client) => countOf(client, 'records') },
    { head: t('clients.columns.breaches'), cell: ({ breaches }) => exact(totalOf(breaches)) },
    { head: t('clients.columns.firstExpiry'), cell: ({ expiries }) => dated(expiries[0]?.lastDay) },
    {
      head: t('clients.columns.expiries'),
      cell: ({ expiries }) => expiries.map((expiry) => describeExpiry(expiry, words)).join('; '),
    },
    {
      head: t('clients.columns.remark'),
      cell: ({ isUnderReview }) => (isUnderReview ? t('clients.underReview') : ''),
    },
  ]);
}

export async function clientsFile(
  clients: Client[],
  today: Day,
  words: Words,
): Promise<SharedFile> {
  const table = clientsTable(clients, words);
  return {
    name: `${table.title.toLowerCase()}-${today}.xlsx`,
    mimeType: workbookMimeType,
    content: await writeTables([table]),
  };
}
