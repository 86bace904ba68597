import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';

async function printSheets(): Promise<void> {
  const sheets = await readWorkbook(await buffer(process.stdin));
  const cellOf = (value: unknown) => (typeof value === 'number' ? value : String(value ?? ''));
  process.stdout.write(
    JSON.stringify(
      sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellOf)) })),
    ),
  );
}

void printSheets();
