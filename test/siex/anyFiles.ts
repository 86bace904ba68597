import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { assertBody } from '@notebook/domain/rows/tables';
import { buildSiex } from '@notebook/domain/siex/buildSiex';
import { bodyOf } from '@notebook/domain/values/saved';
import fc from 'fast-check';

import { aCampaign, aNotebook } from '../support/builders';
import { anyRecords, anyRows } from './anyRows';

/** Through its table's shape, which trims text and throws for a row that the app would not save. */
const asSaved = (table, rows) => rows.map((row) => ({ ...row, ...assertBody(table, bodyOf(row)) }));
const asSent = (table, rows, deleted = false) => rows.map((row) => ({ table, row, deleted }));

/** Two years' files of a farm: as entered, with every record edited, and with every record deleted. */
export const anyFiles = fc.noBias(fc.tuple(anyRows, anyRecords)).map(([typed, edits]) => {
  const entries = Object.entries(typed).map(([table, rows]) => [table, asSaved(table, rows)]);
  const { farms, records: entered, ...others } = Object.fromEntries(entries);
  const edited = asSaved('records', edits).map((row, index) => ({
    ...row,
    serial: entered[index].serial,
  }));

  const untilEntered = entries.flatMap(([table, rows]) => asSent(table, rows));
  const untilEdited = [...untilEntered, ...asSent('records', edited)];
  const untilDeleted = [...untilEdited, ...asSent('records', edited, true)];

  return [
    [entered, untilEntered],
    [edited, untilEdited],
    [[], untilDeleted],
  ].flatMap(([records, history]) =>
    [2026, 2027].map((year) => {
      const book = campaignBookOf(
        aNotebook({ farm: farms[0], ...others, records }),
        aCampaign({ year }),
      );
      return JSON.parse(buildSiex(book, history).json);
    }),
  );
});
