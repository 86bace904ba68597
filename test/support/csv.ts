import Papa from 'papaparse';

/** Each row as an object, by the column heads. */
export function rowsOfCsv(text) {
  return Papa.parse(text, { header: true, delimiter: ';', skipEmptyLines: true }).data;
}
