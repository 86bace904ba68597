import readExcelFile from 'read-excel-file/node';

/** By each sheet's name, its rows as objects, by the column heads. */
export async function sheetsOf(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [heads, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(heads.map((head, index) => [head, row[index]]))),
    ]),
  );
}
