import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign } from '../support/builders';
import { dressings, printed, printedIn, reasons, signatures, treatments } from './printed';
import { workedFarm } from './workedFarm';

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
