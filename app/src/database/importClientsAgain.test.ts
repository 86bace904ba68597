import { aFarm, aPlot } from '../../../test/support/builders';
import {
  aCooperative,
  aSheet,
  aTaxId,
  importClients,
  previewClients,
} from '../../../test/support/clientLists';
import { localDataWith } from '../../../test/support/localData';
import { readFarms } from './queries/farms';
import { replaceMembers } from './queries/members';
import { selectRows } from './readRows';

const [ana, luis] = [aTaxId(1), aTaxId(2)];
const plots = (...lines) => aSheet('Hoja1', 'Titular;NIF;Parcela;Superficie;Cultivo', ...lines);
const rowsOf = (local, table) => selectRows(local.db, table);
const statesOf = ({ plans }) => plans.map(({ state }) => state);

function imported(sheets) {
  const local = localDataWith();
  importClients(local, sheets);
  return local;
}

test('wherever it was stopped, the second import ends with everything once and a third has nothing to do', () => {
  const sheets = aCooperative(2, 2);
  for (let stop = 0; stop <= 6; stop += 1) {
    const local = localDataWith();
    for (const step of previewClients(local, sheets).steps.slice(0, stop)) step();

    importClients(local, sheets);

    const counts = ['farms', 'plots', 'people', 'machines'].map(
      (table) => rowsOf(local, table).length,
    );
    expect(counts).toEqual([2, 4, 2, 2]);
    expect(statesOf(previewClients(local, sheets))).toEqual(['unchanged', 'unchanged']);
  }
});

test.each([
  ['advisor', 'changed'],
  ['guest', 'locked'],
])('a colleague’s farm in which the user is %s is not made again', (role, state) => {
  const local = imported(aCooperative(1, 1));
  replaceMembers(local.db, readFarms(local.db)[0].id, [
    { userId: 'colleague', displayName: 'Eva', role: 'owner' },
    { userId: local.userId, displayName: 'Me', role },
  ]);

  expect(statesOf(previewClients(local, aCooperative(1, 1)))).toEqual(['unchanged']);
  expect(statesOf(previewClients(local, aCooperative(1, 2)))).toEqual([state]);
});

const typed = () =>
  localDataWith({
    farms: [aFarm({ holderTaxId: ana, phone: '600111222', town: '' })],
    plots: [aPlot()],
  });
const update = [
  aSheet('Clientes', 'NIF;Teléfono;Localidad;Certificación', `${ana};699000000;Baeza;Ecológica`),
  aSheet('Parcelas', 'NIF;Parcela;Ha;Cultivo', `${ana};North;9;avena`),
];

test('a plot that has gone to another member is pointed out on the one who had it', () => {
  const [soto, loma] = ['El Soto;2;olivo', 'La Loma;4;cebada'];
  const local = imported([plots(`Ana;${ana};${soto}`, `Ana;${ana};${loma}`)]);

  const { plans } = previewClients(local, [plots(`Ana;${ana};${soto}`, `Luis;${luis};${loma}`)]);

  expect(plans.map(({ unlisted }) => unlisted.map(({ name }) => name))).toEqual([['La Loma'], []]);
});

test('the list fills blanks, and leaves what was typed', () => {
  const local = typed();

  const { plans } = importClients(local, update);

  expect(plans[0].differs).toBe(true);
  expect(readFarms(local.db)).toMatchObject([
    { phone: '600111222', town: 'Baeza', schemes: aFarm().schemes },
  ]);
  expect(rowsOf(local, 'plots')).toMatchObject([{ plantings: aPlot().plantings }]);
});

test('the list’s values are taken when the user says so', () => {
  const local = typed();
  const [{ id }] = previewClients(local, update).clients;

  importClients(local, update, { decisions: { [id]: { replaces: true } } });

  expect(readFarms(local.db)).toMatchObject([
    { phone: '699000000', schemes: ['national', 'organic'] },
  ]);
  expect(rowsOf(local, 'plots')[0].plantings.at(-1)).toMatchObject({ crop: 'oats', areaHa: '9' });
});

test('a holder with two farms on the phone waits for the user to say which', () => {
  const farms = ['one', 'two'].map((id) => aFarm({ id, farmId: id, name: id, holderTaxId: ana }));

  expect(statesOf(previewClients(localDataWith({ farms }), update))).toEqual(['waiting']);
});

test('a namesake with another NIF is a new client', () => {
  const local = imported([plots(`Ana;${ana};Vega;1;olivo`)]);

  expect(statesOf(previewClients(local, [plots(`Ana;${luis};Vega;1;olivo`)]))).toEqual(['new']);
});
