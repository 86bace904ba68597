import {
  aCooperative,
  aSheet,
  aTaxId,
  importClients,
  previewClients,
} from '../../../test/support/clientLists';
import { localDataWith } from '../../../test/support/localData';
import { selectRows } from './readRows';

const ana = aTaxId(1);
const rowsOf = (local, table) => selectRows(local.db, table);

function imported(sheets) {
  const local = localDataWith();
  importClients(local, sheets);
  return local;
}

test('each client gets its applicator’s card and its sprayer’s details', () => {
  const local = imported(aCooperative(1, 1));

  expect(rowsOf(local, 'people')).toMatchObject([
    { name: 'Peón 0', ropoNumber: 'R0', cards: [{ level: 'basic', expiry: '2031-03-31' }] },
  ]);
  expect(rowsOf(local, 'machines')).toMatchObject([
    {
      name: 'Atomizador',
      registerNumber: '1',
      tankCapacityL: '2000',
      inspections: ['2025-02-01'],
    },
  ]);
});

test('a card on the list of members is the holder’s own', () => {
  const local = imported([
    aSheet(
      'Socios',
      'Nº socio;Nombre;NIF;Nº ROPO;Carné;Caducidad',
      `7;Ana;${ana};R1;Cualificado;1/3/2030`,
    ),
  ]);

  expect(rowsOf(local, 'people')).toMatchObject([{ name: 'Ana', taxId: ana, ropoNumber: 'R1' }]);
});

test('two sprayers of one name stay two, and one on two rows gets both inspections', () => {
  const sheets = [
    aSheet(
      'Equipos',
      'Titular;Equipo;Capacidad;Inspección',
      'Ana;Cuba;600;1/2/2022',
      ';Cuba;2000;',
      ';Cuba;600;1/2/2025',
    ),
  ];
  const local = imported(sheets);

  expect(
    rowsOf(local, 'machines')
      .map(({ inspections }) => inspections.length)
      .sort(),
  ).toEqual([0, 2]);
  expect(previewClients(local, sheets).steps).toEqual([]);
});
