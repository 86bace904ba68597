import { recordTypes } from '@notebook/domain/records/record';

import { writeCsv } from '../../app/src/reports/writeCsv';
import { rowsOfCsv } from '../support/csv';
import { columnsOf } from './columns';
import { workedBook } from './workedFarm';

/** The rows of 2026, and then those of 2027. */
function csv(type, years = [2026, 2027]) {
  return columnsOf(years.flatMap((year) => rowsOfCsv(writeCsv(workedBook(year), type))));
}

const wheat = ['El Llano', 'La Loma'];
const olives = ['Olivar Grande', 'Olivar Chico'];

test.each(recordTypes)(
  'the CSV of %s names its farm in both years, with records or without',
  (type) => {
    for (const year of [2026, 2027]) {
      const columns = csv(type, [year]);
      expect(new Set(columns.Explotación)).toEqual(new Set(['La Vega']));
      expect(new Set(columns['NIF del titular'])).toEqual(new Set(['12345678Z']));
    }
  },
);

test('a CSV with no records says so, in a row with no date', () => {
  expect(csv('work', [2027])).toMatchObject({
    Fecha: [''],
    Observaciones: ['Sin anotaciones en la campaña 2027'],
  });
});

test('a treatment’s area, product and spray are shared among its plots', () => {
  expect(csv('treatment')).toMatchObject({
    Parcela: [...olives, 'Olivar Grande', 'El Llano', 'El Llano', 'La Loma', 'La Loma'],
    'Superficie tratada (ha)': ['10', '2,5', '8', '6', '6', '2', '2'],
    Dosis: ['3', '3', '0,25', '0,02', '1,25', '0,02', '1,25'],
    'Cantidad por ha': ['3', '3', '2,5', '0,02', '1,25', '0,02', '1,25'],
    'Cantidad total': ['30', '7,5', '20', '0,12', '7,5', '0,04', '2,5'],
    'Caldo (l)': ['8000', '2000', '8000', '1200', '1200', '400', '400'],
  });
});

test('a signature by the farm’s own account says so', () => {
  expect([...new Set(csv('treatment', [2027]).Asesor)]).toEqual([
    'Elena Soto Marín, ROPO 141234567AS, 18/03/2027',
    'Desde la cuenta de la explotación, a nombre de Elena Soto Marín, ROPO 141234567AS, 13/04/2027',
  ]);
});

test('the traps have the same rate on each plot', () => {
  expect(csv('non-chemical', [2026])).toMatchObject({
    Parcela: olives,
    'Superficie tratada (ha)': ['10', '2,5'],
    Plaga: ['Mosca del olivo', 'Mosca del olivo'],
    Intensidad: ['40', '40'],
  });
});

test('the seed and its dressing are shared among its plots', () => {
  expect(csv('treated-seed', [2026])).toMatchObject({
    Parcela: wheat,
    'Superficie sembrada (ha)': ['6', '2'],
    'Cantidad de semilla (kg)': ['1200', '400'],
    'Cantidad de producto': ['2,4', '0,8'],
    'Cantidad por t de semilla': ['2', '2'],
  });
});

test('the store, the trailer and the grain have a row each', () => {
  expect(csv('store-treatment', [2027])).toMatchObject({
    'Cantidad o volumen tratado': ['900', '25', '36'],
    'Unidad tratada': ['m³', 'm³', 't'],
    'Cantidad utilizada': ['1,8', '0,05', '0,72'],
    'Cantidad por unidad tratada': ['0,002', '0,002', '0,02'],
    'Nº del local en el REA': ['7001', '', ''],
  });
});

test('an analysis has a row for each plot', () => {
  expect(csv('analysis')).toMatchObject({
    Parcela: [...wheat, ...olives, ...olives, ...wheat],
    'Nº boletín': [
      ...Array(4).fill('S-26/0412'),
      'R-26/0977',
      'R-26/0977',
      'R-27/0311',
      'R-27/0311',
    ],
  });
});

test('a harvest is shared among its plots', () => {
  expect(csv('harvest')).toMatchObject({
    Parcela: [...olives, ...wheat],
    'Referencia SIGPAC': [
      '14:7:0:0:15:40:1',
      '14:7:0:0:15:41:2',
      '14:7:0:0:12:101:1',
      '14:7:0:0:12:102:3',
    ],
    'Cantidad (kg)': ['40000', '10000', '27000', '9000'],
  });
});

test('a dressing has the same nutrients a hectare on each plot', () => {
  expect(csv('fertiliser')).toMatchObject({
    Parcela: [...olives, ...wheat, 'El Llano', 'Olivar Grande', ...olives],
    'Sup. (ha)': ['10', '2,5', '6', '2', '6', '10', '10', '2,5'],
    'N (kg/ha)': ['160', '160', '80', '80', '54', '120', '3', '3'],
    'P₂O₅ (kg/ha)': ['80', '80', '40', '40', '0', '60', '1,2', '1,2'],
    'K₂O (kg/ha)': ['220', '220', '50', '50', '0', '165', '2,4', '2,4'],
    'N amoniacal': ['0,1', '0,1', '2,8', '2,8', '13,5', '0,1', '0', '0'],
    'Abono o producto': expect.arrayContaining(['Purín de cerdo']),
  });
});

test('a plan is set beside what each plot was given', () => {
  expect(csv('fertiliser-plan')).toMatchObject({
    Parcela: [...olives, ...wheat, ...olives],
    'N aportado (kg/ha)': ['160', '160', '80', '80', '123', '3'],
    'P₂O₅ aportado (kg/ha)': ['80', '80', '40', '40', '61,2', '1,2'],
    'K₂O aportado (kg/ha)': ['220', '220', '50', '50', '167,4', '2,4'],
  });
});

test('water is shared among its plots, and adds up on each', () => {
  expect(csv('irrigation')).toMatchObject({
    Parcela: ['Olivar Grande', 'Olivar Grande', ...olives, ...olives, ...olives],
    'Superficie regada (ha)': ['5', '5', '10', '2,5', '10', '2,5', '10', '2,5'],
    'Volumen (m³)': ['2500', '2500', '3000', '750', '300', '75', '4000', '1000'],
    'Volumen (m³/ha)': ['500', '500', '300', '300', '30', '30', '400', '400'],
    'Acumulado (m³/ha)': ['250', '500', '800', '300', '30', '30', '430', '430'],
  });
});

test('the sheep’s stay is clipped to each year, under the farm’s REGA', () => {
  expect(csv('grazing')).toMatchObject({
    Fecha: ['01/12/2026', '01/12/2026', '01/01/2027', '01/01/2027'],
    'Fecha de fin': ['31/12/2026', '31/12/2026', '20/01/2027', '20/01/2027'],
    REGA: Array(4).fill('ES140070000123'),
  });
});

test('hours of work are shared among their plots', () => {
  expect(csv('work', [2026])).toMatchObject({
    Parcela: [...wheat, ...wheat],
    Horas: ['7,5', '2,5', '4,5', '1,5'],
  });
});

test('the growth stage is named in Spanish on each plot', () => {
  expect(csv('phenology', [2026])).toMatchObject({
    BBCH: ['65', '65'],
    Estado: ['Plena floración', 'Plena floración'],
  });
});
