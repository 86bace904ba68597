import { printedHtmlOf, printedTablesOf } from '../support/pdf';
import { printedIn } from './printed';
import { workedBook } from './workedFarm';

test('1.1 has the farm’s numbers, its address and the campaign’s days', () => {
  expect(printedTablesOf(workedBook(2026))['1.1 Datos generales de la explotación']).toMatchObject([
    {
      Explotación: 'La Vega',
      NIF: '12345678Z',
      'Nº de registro de explotaciones': '1400012345',
      'Código REA': 'ES011400012345',
      'Código REGA': 'ES140070000123',
      Periodo: '01/01/2026 a 31/12/2026',
    },
    {
      Dirección: 'Camino de la Vega, 4',
      'C. postal': '14850',
      Provincia: 'Córdoba',
      Teléfono: '600 000 000',
    },
  ]);
});

test('1.2 has each applicator’s numbers and card', () => {
  expect(printedIn(2027, '1.2')).toMatchObject({
    'Nº de orden': ['1', '2'],
    NIF: ['X5253868R', 'B64717838'],
    'Nº inscripción ROPO': ['141111111UP', '1422222222SU/1'],
    'Tipo de carné y validez': [
      'Cualificado, hasta el 31/05/2032',
      'Fumigador, hasta el 30/09/2030',
    ],
  });
});

test('1.3 has each machine’s number, and its last inspection as of each year', () => {
  expect(printedIn(2026, '1.3')).toMatchObject({
    'Nº de orden': ['1', '2', '3'],
    'Nº inscripción ROMA o REGANIP': ['ROMA 140000012345', '', 'ROMA 140000067890'],
    'Fecha de adquisición': ['02/03/2020', '', '16/09/2024'],
    'Fecha de la última inspección': ['02/02/2026', '', ''],
  });
  expect(printedIn(2027, '1.3')['Fecha de la última inspección']).toEqual(['01/02/2027', '', '']);
});

test('1.4 has the advisor, and apart what the farm’s account signed in her name', () => {
  expect(printedIn(2027, '1.4')).toMatchObject({
    NIF: ['54362315K', '54362315K'],
    'Nº de identificación (ROPO)': ['141234567AS', '141234567AS'],
    'Tipo de explotación': ['AE, PI, CP', 'AE, PI, CP'],
    'Origen de los datos': ['Cuenta del asesor', 'Cuenta de la explotación'],
  });
});

test('2.1 has each plot’s reference, areas and crop', () => {
  expect(printedIn(2027, '2.1')).toMatchObject({
    'Nº de orden': ['1', '2', '3', '4'],
    Parcela: ['El Llano', 'La Loma', 'Olivar Grande', 'Olivar Chico'],
    'Prov.': ['14', '14', '14', '14'],
    'Mun.': ['7', '7', '7', '7'],
    'Agreg.': ['0', '0', '0', '0'],
    Zona: ['0', '0', '0', '0'],
    'Pol.': ['12', '12', '15', '15'],
    'Parc.': ['101', '102', '40', '41'],
    'Rec.': ['1', '3', '1', '2'],
    'Superficie SIGPAC (ha)': ['6,1234', '2,05', '10,2', '2,5'],
    'Superficie cultivada (ha)': ['6', '2', '10', '2,5'],
    'Código EPPO': ['TRZAX', 'TRZAX', 'OLVEU', 'OLVEU'],
    'Secano o regadío': ['SEC', 'SEC', 'LOC', 'LOC'],
    GIP: ['PI', 'PI', 'AE', 'AE'],
  });
});

test('2.2 has the distance to water and the nitrate zone', () => {
  expect(printedIn(2027, '2.2')).toMatchObject({
    'Nº de orden': ['1', '2', '3', '4'],
    'Distancia (m)': ['', '120', '', ''],
    'Zona vulnerable a nitratos': ['Sí', 'No', 'No', 'No'],
  });
});

test('the last table lists the seven kinds of paper to keep', () => {
  expect(printedIn(2027, 'Documentos').Documento).toHaveLength(7);
});

test('none of its short tables is split between two pages', () => {
  expect(printedHtmlOf(workedBook(2026))).not.toContain('(continuación)');
});
