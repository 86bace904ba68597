import { doseUnits } from '../catalogue/doseUnit';
import { goesInTank, inHandyUnit, totalProductOf, treatedQuantityOf } from './amounts';

const examples = [
  ['1.5', 'l/ha', '2.5', '3.75'],
  ['0.1', 'kg/ha', '3', '0.3'],
  ['75', 'ml/ha', '20', '1.5'],
  ['37.5', 'g/ha', '4', '0.15'],
  ['3', 'ml/m2', '0.5', '15'],
  ['40', 'g/m2', '0.1', '40'],
  ['500', 'units/ha', '2', '1000'],
  ['0.3', '%', '5840', '17.52'],
  ['20', 'ml/hl', '1000', '0.2'],
  ['15', 'g/hl', '5840', '0.876'],
  ['1.5', 'l/hl', '1000', '15'],
  ['0.5', 'kg/hl', '600', '3'],
  ['2', 'l/t', '3', '6'],
  ['0.5', 'kg/t', '3', '1.5'],
  ['250', 'ml/t', '8', '2'],
  ['100', 'g/t', '8', '0.8'],
  ['5', 'units/t', '20', '100'],
  ['0.2', 'l/100kg', '1.5', '3'],
  ['200', 'ml/100kg', '1.5', '3'],
  ['150', 'g/100kg', '2', '3'],
  ['0.1', 'l/m3', '30', '3'],
  ['0.5', 'kg/m3', '30', '15'],
  ['200', 'g/m3', '30', '6'],
  ['2', 'units/m3', '30', '60'],
];

test.each(examples)('%s %s on %s makes %s', (doseValue, doseUnit, quantity, total) => {
  expect(totalProductOf({ doseValue, doseUnit }, quantity)).toBe(total);
});

test('every dose unit has a worked example', () => {
  expect(examples.map(([, unit]) => unit).sort()).toEqual([...doseUnits].sort());
});

test('the tonnes of seed follow from the dose and the total', () => {
  expect(treatedQuantityOf({ doseValue: '200', doseUnit: 'ml/100kg', totalProduct: '3' })).toBe(
    '1.5',
  );
});

test('dispensers and seed dressings stay out of the tank', () => {
  expect(['units/ha', 'ml/100kg', 'l/ha', '%'].filter(goesInTank)).toEqual(['l/ha', '%']);
});

test.each([
  ['0.876', 'kg', '876', 'g'],
  ['0.02', 'l', '20', 'ml'],
  ['1', 'l', '1', 'l'],
  ['0.5', 'units', '0.5', 'units'],
])('%s %s shows as %s %s', (amount, measure, value, unit) => {
  expect(inHandyUnit(amount, measure)).toEqual({ value, unit });
});
