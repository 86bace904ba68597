import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign } from '../support/builders';
import { printedHtmlOf, printedTablesOf } from '../support/pdf';
import { columnsOf } from './columns';
import { workedBook, workedFarm } from './workedFarm';

/** The table whose title starts so, with the rows of 2026 and then those of 2027. */
function printed(start, books = [workedBook(2026), workedBook(2027)]) {
  const tables = books.flatMap((book) => Object.entries(printedTablesOf(book)));
  return columnsOf(tables.filter(([title]) => title.startsWith(start)).flatMap(([, rows]) => rows));
}

const printedIn = (year, start) => printed(start, [workedBook(year)]);

const treatments = {
  'Id. parcelas': ['3, 4', '3', '1, 2', '1, 2'],
  Fecha: ['20/03/2026', '22/03/2027', '12/04/2027', '12/04/2027'],
  'Nombre comercial': ['Cuprovega 50', 'Cuprovega 50', 'Hojancha 75', 'Royastop Duo'],
};
const reasons = [/aviso/i, /asesor/i, /umbral/i, /umbral/i].map((word) =>
  expect.stringMatching(word),
);
const ownAccount = 'Desde la cuenta de la explotación, a nombre de Elena Soto Marín';
const signatures = [
  'Elena Soto Marín, ROPO 141234567AS, 21/03/2026',
  'Elena Soto Marín, ROPO 141234567AS, 18/03/2027',
  `${ownAccount}, ROPO 141234567AS, 13/04/2027`,
  `${ownAccount}, ROPO 141234567AS, 13/04/2027`,
];
const dressings = {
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

test('3.1 has each product’s dose, its amount a hectare and its total', () => {
  expect(printed('3.1 Registro')).toMatchObject({
    ...treatments,
    Hora: ['08:30', '', '09:15', '09:15'],
    BBCH: ['09', '', '32', '32'],
    'Superficie tratada (ha)': ['12,5', '8', '8', '8'],
    Aplicador: ['1', '1', '1', '1'],
    Equipo: ['1', '1', '1', '1'],
    'Nº registro': ['ES-00101', 'ES-00101', 'ES-00202', 'ES-00303'],
    'Sustancia activa': [
      'Oxicloruro de cobre',
      'Oxicloruro de cobre',
      'Tribenurón-metil',
      'Protioconazol + Tebuconazol',
    ],
    Dosis: ['3', '0,25', '0,02', '1,25'],
    'Unidad de dosis': ['kg/ha', '%', 'kg/ha', 'l/ha'],
    'Cantidad por ha': ['3', '2,5', '0,02', '1,25'],
    'Cantidad total': ['37,5', '20', '0,16', '10'],
    Unidad: ['kg', 'kg', 'kg', 'L'],
    Observaciones: ['', 'Sin tratar la franja del arroyo. Repasar en otoño.', '', ''],
  });
});

test('3.1 bis has the traps, against a pest named in Spanish', () => {
  expect(printed('3.1 bis Alternativas')).toMatchObject({
    'Id. parcelas': ['3, 4'],
    Fecha: ['01/07/2026'],
    'Superficie tratada (ha)': ['12,5'],
    Plaga: ['Mosca del olivo'],
    Intensidad: ['40'],
    Aplicador: ['1'],
    Equipo: ['2'],
  });
});

test('3.1 bis has each treatment’s reason, and whose account signed it', () => {
  expect(printed('3.1 bis Actuaciones')).toMatchObject({
    ...treatments,
    'Superficie cultivada (ha)': ['12,5', '10', '8', '8'],
    'Superficie tratada (ha)': ['12,5', '8', '8', '8'],
    'Nº registro': ['ES-00101', 'ES-00101', 'ES-00202', 'ES-00303'],
    'Dosis utilizada': ['3 kg/ha', '0,25 %', '0,02 kg/ha', '1,25 l/ha'],
    'Justificación de la actuación': reasons,
    'Validación del asesor': signatures,
  });
});

test('3.1 bis has two boxes for the advisor to sign on paper', () => {
  expect(Object.values(printedIn(2027, '3.1 bis Firma'))).toEqual([[''], ['']]);
});

test('3.2 has the seed, and the product on it in all and by the tonne', () => {
  expect(printed('3.2')).toMatchObject({
    'Id. parcelas': ['1, 2'],
    Fecha: ['10/11/2026'],
    'Superficie sembrada (ha)': ['8'],
    'Cantidad de semilla (kg)': ['1600'],
    'Nombre comercial': ['Semillex 25'],
    'Nº registro': ['ES-00404'],
    Lote: ['3/12'],
    'Cantidad de producto': ['3,2'],
    Unidad: ['L'],
    'Cantidad por t de semilla': ['2'],
    Eficacia: ['Buena'],
  });
});

test.each([
  ['3.3', '12/06/2027', 'Producto vegetal tratado', 'Trigo en grano', '36', '0,72', '0,02'],
  [
    '3.4',
    '02/06/2027',
    'Local tratado (tipo y dirección)',
    'Nave de grano, Camino de la Vega, 4',
    '900',
    '1,8',
    '0,002',
  ],
  [
    '3.5',
    '03/06/2027',
    'Vehículo tratado (tipo, modelo y matrícula)',
    'Remolque basculante E-1234-BCD',
    '25',
    '0,05',
    '0,002',
  ],
])(
  '%s has its own treatment of %s, with its amounts',
  (section, day, head, subject, treated, used, dose) => {
    expect(printed(section)).toMatchObject({
      Fecha: [day],
      [head]: [subject],
      'Problemática fitosanitaria': ['Insectos de almacén'],
      'Nombre comercial': ['Granero 25'],
      'Nº registro': ['ES-00505'],
      'Cantidad o volumen tratado': [treated],
      'Cantidad utilizada': [used],
      'Cantidad por unidad tratada': [dose],
      Aplicador: ['2'],
      Equipo: ['2'],
      'Justificación de la actuación': [expect.stringMatching(/monitor|seguimiento/i)],
    });
  },
);

test('3.4 has the store’s number in the REA', () => {
  expect(printed('3.4')['Nº del local en el REA']).toEqual(['7001']);
});

test('4 has each analysis and its results', () => {
  expect(printed('4 ')).toMatchObject({
    'Id. parcelas': ['TODAS', '3, 4', '1, 2'],
    Fecha: ['01/10/2026', '20/11/2026', '10/06/2027'],
    'Nº boletín': ['S-26/0412', 'R-26/0977', 'R-27/0311'],
    'Laboratorio (nombre y dirección)': Array(3).fill(
      'Laboratorio del Sur · Calle Ancha, 9, Córdoba',
    ),
    'Sustancias activas detectadas o resultados': [
      'pH 7,9; materia orgánica 1,6 %',
      'Cobre 2,1 mg/kg',
      'Tebuconazol 0,02 mg/kg',
    ],
  });
});

test('5 has each harvest and its buyer', () => {
  expect(printed('5 ')).toMatchObject({
    'Id. parcelas': ['3, 4', '1, 2'],
    Fecha: ['20/11/2026', '10/06/2027'],
    'Cantidad (kg)': ['50000', '36000'],
    'Nº de albarán o factura': ['000457', '000612'],
    'Nº de lote': ['AC-26-1', 'TR-27-1'],
    'NIF del cliente': ['J99216582', 'A58818501'],
    Dirección: ['Carretera de Luque, 2, Baena', 'Polígono Los Llanos, 7, Baena'],
    'Nº de RGSEAA': ['16.001234/CO', '20.004321/CO'],
  });
});

test('6 has each dressing’s dose and the nutrients that it gave', () => {
  expect(printed('6 Registro')).toMatchObject({
    ...dressings,
    'Sup. (ha)': ['12,5', '8', '6', '10', '12,5'],
    'Nº de albarán': ['000123', 'P-88', 'A-2027-31', '000188', ''],
    'Riqueza N / P₂O₅ / K₂O': [
      '0,8 / 0,4 / 1,1 %',
      '4 / 2 / 2,5 kg/m³',
      '27 / 0 / 0 %',
      '0,8 / 0,4 / 1,1 %',
      '5 / 2 / 4 %',
    ],
    Dosis: ['20', '20', '200', '15', '50'],
    Unidad: ['t/ha', 'm³/ha', 'kg/ha', 't/ha', 'l/ha'],
    'N (kg/ha)': ['160', '80', '54', '120', '3'],
    'P₂O₅ (kg/ha)': ['80', '40', '0', '60', '1,2'],
    'K₂O (kg/ha)': ['220', '50', '0', '165', '2,4'],
  });
});

test('6 bis has the forms of nitrogen, the supplier and the contractor’s REGFER', () => {
  expect(printed('6 bis')).toMatchObject({
    ...dressings,
    'N orgánico': ['0,7', '1,2', '0', '0,7', '5'],
    'N ureico': ['0', '0', '0', '0', '0'],
    'N nítrico': ['0', '0', '13,5', '0', '0'],
    'N amoniacal': ['0,1', '2,8', '13,5', '0,1', '0'],
    'P₂O₅ soluble en agua': ['0,2', '0,6', '0', '0,2', '1,5'],
    'Unidad de riqueza': ['%', 'kg/m³', '%', '%', '%'],
    'Densidad (kg/l)': ['', '1', '', '', '1,2'],
    'Agua de fertirrigación (m³/ha)': ['', '', '', '', '30'],
    Proveedor: [
      'Ganados Albendín · ES140070000456',
      'Granja El Encinar · ES140070000789',
      '',
      'Ganados Albendín · ES140070000456',
      '',
    ],
    'Nº REGFER': ['', 'REGFER-14-00321', '', '', ''],
  });
});

test('7.1 has each plan beside what its crop was given', () => {
  expect(printed('7.1')).toMatchObject({
    'Id. parcelas': ['3, 4', '1, 2', '3, 4'],
    Fecha: ['10/02/2026', '15/10/2026', '10/02/2027'],
    'Producción esperada (kg/ha)': ['4500', '5000', '4000'],
    'N recomendado (kg/ha)': ['165', '140', '125'],
    'N aportado (kg/ha)': ['160', '80', '99'],
    'P₂O₅ recomendado (kg/ha)': ['85', '60', '65'],
    'P₂O₅ aportado (kg/ha)': ['80', '40', '49,2'],
    'K₂O recomendado (kg/ha)': ['225', '55', '170'],
    'K₂O aportado (kg/ha)': ['220', '50', '134,4'],
  });
});

test('7.1 of a reopened 2026 counts the wheat’s nitrate of February', () => {
  const reopened = campaignBookOf(workedFarm, aCampaign({ year: 2026 }));

  expect(printed('7.1', [reopened])['N aportado (kg/ha)']).toEqual(['160', '120,5']);
});

test('8 has each watering, and each plot’s running total', () => {
  expect(printed('8 ')).toMatchObject({
    'Id. parcelas': ['3', '3', '3, 4', '3, 4', '3, 4'],
    Fecha: ['15/06/2026', '16/06/2026', '15/07/2026', '20/05/2027', '01/06/2027'],
    'Superficie regada (ha)': ['5', '5', '12,5', '12,5', '12,5'],
    'Volumen (m³)': ['2500', '2500', '3750', '375', '5000'],
    'Volumen (m³/ha)': ['500', '500', '300', '30', '400'],
    'Acumulado (m³/ha)': ['250', '500', '800 (parc. 3) / 300 (parc. 4)', '30', '430'],
    'N nítrico (mg/l)': ['', '', '12', '', ''],
    'P₂O₅ soluble (mg/l)': ['', '', '0,5', '', ''],
  });
});

test('9.1 has each year’s part of the stay, with the farm’s REGA for its own sheep', () => {
  expect(printed('9.1')).toMatchObject({
    'Id. parcelas': ['3, 4', '3, 4'],
    Fecha: ['01/12/2026', '01/01/2027'],
    'Fecha de fin': ['31/12/2026', '20/01/2027'],
    REGA: ['ES140070000123', 'ES140070000123'],
    'Nº de animales': ['120', '120'],
  });
});

test('field work has its hours and workers', () => {
  expect(printed('Labores')).toMatchObject({
    'Id. parcelas': ['1, 2', '1, 2'],
    Fecha: ['22/10/2026', '10/11/2026'],
    Horas: ['10', '6'],
    Trabajadores: ['1', '2'],
  });
});

test('the growth stage is named in Spanish', () => {
  expect(printed('Fenología')).toMatchObject({
    'Id. parcelas': ['3, 4'],
    Fecha: ['12/05/2026'],
    BBCH: ['65'],
    Estado: ['Plena floración'],
  });
});

test('the organic annex has each product’s reason, and whether its plots were organic', () => {
  expect(printed('Anexo de producción ecológica: insumos')).toMatchObject({
    ...treatments,
    'Justificación de la actuación': reasons,
    'En parcela ecológica': ['Sí', 'Sí', 'No', 'No'],
  });
});

test.each([
  [2026, ['0', '0', '1,5', '1,5'], ['0', '0', '1,5', '1,5'], ['80', '80', '160', '160']],
  [2027, ['0', '0', '1', '0'], ['0', '0', '2,5', '1,5'], ['0', '0', '120', '0']],
])(
  'the organic annex of %s has each plot’s copper and manure',
  (year, copper, inSevenYears, manure) => {
    expect(printedIn(year, 'Anexo de producción ecológica: cobre')).toMatchObject({
      'Id. parcela': ['1', '2', '3', '4'],
      'Cobre en la campaña (kg/ha)': copper,
      'Cobre anotado en 7 años (kg/ha)': inSevenYears,
      'N de estiércol (kg/ha)': manure,
    });
  },
);

test('the integrated annex has each treatment’s reason and technician', () => {
  expect(printed('Anexo de producción integrada')).toMatchObject({
    ...treatments,
    'Justificación de la actuación': reasons,
    'Técnico responsable': signatures,
  });
});

test('the GlobalG.A.P. annex shows that each safety interval was kept', () => {
  expect(printed('Anexo GlobalG.A.P.: aplicaciones')).toMatchObject({
    ...treatments,
    Aplicador: ['1', '1', '1', '1'],
    Equipo: ['1', '1', '1', '1'],
    'Autorizado por': ['Elena Soto Marín', 'Elena Soto Marín', ownAccount, ownAccount],
    Tiempo: ['1,5 m/s · 14 °C', '2 m/s · 16 °C', '2,5 m/s · 18 °C', '2,5 m/s · 18 °C'].map(
      (figures) => expect.stringContaining(figures),
    ),
    'Plazo de seguridad': ['14 días', '14 días', 'No procede', '35 días'],
    'Cosecha desde': ['03/04/2026', '05/04/2027', '', '17/05/2027'],
    'Siguiente cosecha de la campaña': ['20/11/2026', '', '10/06/2027', '10/06/2027'],
  });
});

test('the GlobalG.A.P. annex has each dressing’s operator and machine', () => {
  expect(printed('Anexo GlobalG.A.P.: operarios')).toMatchObject({
    ...dressings,
    Aplicador: ['1', '2', '1', '1', '1'],
    Equipo: ['3', '', '3', '3', ''],
  });
});

test('the last table lists the seven kinds of paper to keep', () => {
  expect(printedIn(2027, 'Documentos').Documento).toHaveLength(7);
});

test('none of its short tables is split between two pages', () => {
  expect(printedHtmlOf(workedBook(2026))).not.toContain('(continuación)');
});
