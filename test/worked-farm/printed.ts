import { printedTablesOf } from '../support/pdf';
import { columnsOf } from './columns';
import { workedBook } from './workedFarm';

/** The table whose title starts so, with the rows of 2026 and then those of 2027. */
export function printed(start, books = [workedBook(2026), workedBook(2027)]) {
  const tables = books.flatMap((book) => Object.entries(printedTablesOf(book)));
  return columnsOf(tables.filter(([title]) => title.startsWith(start)).flatMap(([, rows]) => rows));
}

export const printedIn = (year, start) => printed(start, [workedBook(year)]);

// What several tables repeat.
export const treatments = {
  'Id. parcelas': ['3, 4', '3', '1, 2', '1, 2'],
  Fecha: ['20/03/2026', '22/03/2027', '12/04/2027', '12/04/2027'],
  'Nombre comercial': ['Cuprovega 50', 'Cuprovega 50', 'Hojancha 75', 'Royastop Duo'],
};
export const reasons = [/aviso/i, /asesor/i, /umbral/i, /umbral/i].map((word) =>
  expect.stringMatching(word),
);
export const ownAccount = 'Desde la cuenta de la explotación, a nombre de Elena Soto Marín';
export const signatures = [
  'Elena Soto Marín, ROPO 141234567AS, 21/03/2026',
  'Elena Soto Marín, ROPO 141234567AS, 18/03/2027',
  `${ownAccount}, ROPO 141234567AS, 13/04/2027`,
  `${ownAccount}, ROPO 141234567AS, 13/04/2027`,
];
export const dressings = {
  'Id. parcelas': ['3, 4', '1, 2', '1', '3', '3, 4'],
  Fecha: ['10/03/2026', '20/10/2026', '15/02/2027', '10/03/2027', '20/05/2027'],
  'Abono o producto': [
    'Estiércol de oveja',
    'Purín de cerdo',
    'Nitrato amónico cálcico (NAC) 27 %',
    'Estiércol de oveja',
    'Vinaza líquida 5-2-4',
  ],
};
