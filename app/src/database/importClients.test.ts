import { clientTablesOf, describeClientTable } from '@notebook/domain/client-lists/clientTables';

import { readWorkbook } from '../../../server/src/features/plot-lists/readWorkbook';
import { aSheet, aTaxId, importClients, previewClients } from '../../../test/support/clientLists';
import { localDataWith } from '../../../test/support/localData';
import { aSquare } from '../../../test/support/outlines';
import { wordsIn } from '../i18n/useWords';
import { writeClientTemplate } from '../reports/writeClientTemplate';
import { readFarms, readPlots } from './queries/farms';
import { selectRows } from './readRows';

const [ana, luis] = [aTaxId(1), aTaxId(2)];
const plots = (...lines) => aSheet('Hoja1', 'Titular;NIF;Parcela;Superficie;Cultivo', ...lines);
const rowsOf = (local, table) => selectRows(local.db, table);

function plotsByFarm(local) {
  return Object.fromEntries(
    readFarms(local.db).map(({ id, name }) => [
      name,
      readPlots(local.db, id).map((plot) => plot.name),
    ]),
  );
}

function imported(sheets, choices?) {
  const local = localDataWith();
  importClients(local, sheets, choices);
  return local;
}

describe('splitting by holder', () => {
  test('one NIF is one client however it is typed, and two clients may share a plot’s name', () => {
    const local = imported([
      plots(
        'Ana;01234567L;Vega;1;olivo',
        `Luis;${luis};Vega;2;olivo`,
        'ANA;es 1.234.567-l;Loma;3;olivo',
      ),
    ]);

    expect(plotsByFarm(local)).toEqual({ Ana: ['Loma', 'Vega'], Luis: ['Vega'] });
  });

  test('a row with no NIF goes by its name, also with the surnames first', () => {
    const local = imported([
      plots(
        `Ana Gil Paz;${ana};Vega;1;olivo`,
        'Ana Paz Gil;;Soto;2;olivo',
        'GIL PAZ, Ana;;Loma;3;olivo',
      ),
    ]);

    expect(plotsByFarm(local)).toEqual({
      'Ana Gil Paz': ['Loma', 'Vega'],
      'Ana Paz Gil': ['Soto'],
    });
  });

  test('a holder written once counts for the rows under it, and totals are no clients', () => {
    const local = imported([
      plots(
        `Ana;${ana};;;`,
        ';;Vega;1;olivo',
        ';;Loma;2;olivo',
        'Total Ana;;;3;',
        `Luis;${luis};Soto;2;olivo`,
        ';;Haza;1;olivo',
        'Luis;;Total;3;',
        'Fuente: PAC 2027',
      ),
    ]);

    expect(plotsByFarm(local)).toEqual({ Ana: ['Loma', 'Vega'], Luis: ['Haza', 'Soto'] });
  });

  test.each(['Nº Socio', 'Socio'])(
    'sheets are joined by the member’s number under “%s”',
    (number) => {
      const local = imported([
        aSheet('Socios', `${number};Nombre;D.N.I.`, `0012;Ana;${ana}`, '13;Luis;'),
        aSheet(
          'Fincas',
          `${number};Finca;Has;Cultivo`,
          '13;Loma;1;olivo',
          '12;Vega;2;olivo',
          ';Soto;2;olivo',
        ),
        aSheet('Carnets', `${number};Nombre;DNI;Nº carnet`, `12;Pedro;${aTaxId(7)};23/1234`),
      ]);

      expect(plotsByFarm(local)).toEqual({ Ana: ['Soto', 'Vega'], Luis: ['Loma'] });
      expect(rowsOf(local, 'people')).toMatchObject([
        { farmId: readFarms(local.db)[0].id, name: 'Pedro', ropoNumber: '23/1234' },
      ]);
    },
  );

  test('a member with no NIF is the only holder of that name in another sheet', () => {
    const local = imported([
      aSheet('Socios', 'Nº socio;Nombre;Localidad', '12;Ana;Úbeda'),
      plots(`Ana;${ana};Vega;1;olivo`),
    ]);

    expect(readFarms(local.db)).toMatchObject([{ holderTaxId: ana, town: 'Úbeda' }]);
  });

  test.each(['PENDIENTE', '0', 'falta'])('holders whose NIF is “%s” are not one client', (note) => {
    const { clients } = previewClients(localDataWith(), [
      plots(`Ana;${note};Vega;1;olivo`, `Luis;${note};Loma;1;olivo`),
    ]);

    expect(clients.map(({ name }) => name)).toEqual(['Ana', 'Luis']);
    expect(clients[0].questionIds.filter((id) => clients[1].questionIds.includes(id))).toEqual([]);
  });

  test('a note that there is no machine, number or code is not taken for one', () => {
    const local = imported([
      aSheet(
        'Maquinaria',
        'Titular;REA;Equipo;ROMA',
        'Ana;no;NO TIENE;',
        'Luis;en trámite;Atomizador;SIN ROMA',
        'Luis;ES123456789012;Cuba;SIN ROMA',
      ),
    ]);

    expect(readFarms(local.db).map(({ name }) => name)).toEqual(['Ana', 'Luis']);
    expect(
      rowsOf(local, 'machines')
        .map((one) => one.name + one.registerNumber)
        .sort(),
    ).toEqual(['Atomizador', 'Cuba']);
  });

  test('rows above the first holder are reported, and given to nobody', () => {
    const { strays } = previewClients(localDataWith(), [
      plots(';;Vega;1;olivo', `Ana;${ana};Loma;1;olivo`),
    ]);

    expect(strays).toEqual([{ sheet: 'Hoja1', rows: [2] }]);
  });

  const underNombre = (...names) =>
    aSheet(
      '',
      'NIF;Nombre;SIGPAC;Ha;Cultivo',
      ...names.map((name, n) => `${ana};${name};23:9:0:0:1:${n + 1}:1;1;olivo`),
    );

  test('"Nombre" is the holder’s when it goes with the NIF', () => {
    expect(Object.keys(plotsByFarm(imported([underNombre('Ana', 'Ana')])))).toEqual(['Ana']);
  });

  test('"Nombre" is the plot’s when one NIF has several', () => {
    expect(plotsByFarm(imported([underNombre('Loma', 'Vega')]))).toEqual({
      [ana]: ['Loma', 'Vega'],
    });
  });

  const twoFarms = [
    aSheet(
      'Clientes',
      'Nombre;Apellidos;DNI;Explotación;Código REA;CP',
      `Ana;Gil;${ana};Sol;ES000000000001;6001`,
      `Ana;Gil;${ana};Luna;ES000000000002;`,
    ),
    aSheet(
      'Parcelas',
      'NIF;REA;Explotación;Finca;Ha;Cultivo',
      `${ana};ES000000000002;;Vega;1;olivo`,
      `${ana};;sol;Loma;1;olivo`,
      `${luis};;;Haza;1;olivo`,
      `${ana};;;Soto;1;olivo`,
    ),
    aSheet('Aplicadores', 'NIF;Nombre;ROPO', `${ana};Pepe;R1`),
  ];

  test('a holder’s two farms are told apart by REA code or name, and share the holder’s details and people', () => {
    const local = imported(twoFarms);

    expect(plotsByFarm(local)).toEqual({ Sol: ['Loma'], Luna: ['Vega'], [luis]: ['Haza'] });
    expect(readFarms(local.db).at(1)).toMatchObject({
      name: 'Luna',
      holderName: 'Ana Gil',
      postalCode: '06001',
    });
    expect(rowsOf(local, 'people').map(({ name }) => name)).toEqual(['Pepe', 'Pepe']);
  });

  test('a plot that names neither of its holder’s farms is asked about', () => {
    const [{ id, choices }] = previewClients(localDataWith(), twoFarms).questions;

    expect(plotsByFarm(imported(twoFarms, { answers: { [id]: choices[0] } })).Sol).toEqual([
      'Loma',
      'Soto',
    ]);
  });

  test('a map’s fields go to their holders with their outlines', () => {
    const sheet = {
      ...plots(`Ana;${ana};Vega;1;olivo`, `Luis;${luis};Soto;1;olivo`),
      outlines: [null, aSquare(), aSquare()],
    };

    expect(new Set(rowsOf(imported([sheet]), 'outlines').map(({ farmId }) => farmId)).size).toBe(2);
  });
});

describe('questions', () => {
  const wrong = [plots('Ana;12345678A;Vega;1;olivo', `Luis;${luis};Soto;1;olivo`)];

  test('a wrong NIF holds back only its client', () => {
    expect(plotsByFarm(imported(wrong))).toEqual({ Luis: ['Soto'] });
  });

  test.each(['12345678Z', ''])('a wrong NIF answered with "%s" is saved so', (answer) => {
    const [{ id }] = previewClients(localDataWith(), wrong).questions;

    expect(readFarms(imported(wrong, { answers: { [id]: answer } }).db)[0]).toMatchObject({
      name: 'Ana',
      holderTaxId: answer,
    });
  });

  test('an inspection that is still to come is asked about, and not saved as made', () => {
    const local = localDataWith();

    const { plans } = importClients(local, [
      aSheet('Equipos', 'Titular;Equipo;Fecha ITEAF', 'Ana;Barra;01/02/2029'),
    ]);

    expect(plans[0].questions).toMatchObject([{ meaning: 'inspectedOn', answer: null }]);
    expect(rowsOf(local, 'machines')).toMatchObject([{ name: 'Barra', inspections: [] }]);
  });
});

test.each(['es', 'en'])('the template in %s imports whole, with no question', async (language) => {
  const bytes = await writeClientTemplate(wordsIn[language]);
  const sheets = await readWorkbook(Buffer.from(bytes));
  const local = localDataWith();

  const { plans } = importClients(local, sheets);

  const unread = clientTablesOf(sheets).flatMap((table) =>
    describeClientTable(table).columns.filter(({ meaning }) => meaning === null),
  );
  expect(unread).toEqual([]);
  expect(plans[0].questions.filter(({ isUnderstood }) => !isUnderstood)).toEqual([]);
  expect(readFarms(local.db)).toMatchObject([
    { holderTaxId: '00000000T', province: 23, town: 'Baeza', schemes: ['national', 'integrated'] },
  ]);
  expect(['plots', 'people', 'machines'].map((table) => rowsOf(local, table).length)).toEqual([
    2, 1, 1,
  ]);
});

describe('a holder’s province', () => {
  test.each([
    ['23400', 23],
    ['4700', 4],
    ['99000', null],
  ])('follows from the postal code %s', (postalCode, province) => {
    const local = imported([
      aSheet(
        'Hoja1',
        'Titular;Código postal;Provincia;Parcela;Superficie;Cultivo',
        `Ana;${postalCode};Granada;Vega;1;olivo`,
      ),
    ]);

    expect(readFarms(local.db)).toMatchObject([{ province }]);
  });

  test('is the stated one where the list has it', () => {
    const local = imported([
      aSheet('Socios', 'Titular;Código postal;Provincia', 'Ana;23400;Granada'),
    ]);

    expect(readFarms(local.db)).toMatchObject([{ province: 18 }]);
  });
});
