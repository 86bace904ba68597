import { aNotebook, aProductLine, aTreatment } from '../../../../test/support/builders';
import { checkTreatment } from '../checkTreatment';
import { historyOf, surroundingsOf } from '../surroundings';

function verdictOn(job, ...records) {
  return checkTreatment(job, surroundingsOf(job, historyOf(aNotebook({ records }))));
}

const allowed = { blocks: [], warnings: [] };
const at = (dose, fields = {}, area = 2.5) =>
  aProductLine({ doseValue: String(dose), totalProduct: String(dose * area), ...fields });

describe('a product of 1 to 2 l/ha, several times in a mix', () => {
  const blocksOf = (...lines) => verdictOn(aTreatment({ lines })).blocks;

  test('is blocked once, and its doses are added up', () => {
    expect(blocksOf(at(2), at(2), at(2))).toMatchObject([
      { code: 'product-repeated' },
      { code: 'doses-add-up', doseValue: '6' },
    ]);
  });

  test('may add up to the highest dose of its uses', () => {
    expect(blocksOf(at(1), at(2, { use: { doseMax: 3 } }))).toMatchObject([
      { code: 'product-repeated' },
    ]);
  });

  test('counts a line typed from its label in another unit', () => {
    const origin = { kind: 'outside', reason: 'newer-than-catalogue' };
    const typed = at(0.5, { regNo: '00000', doseValue: '500', doseUnit: 'ml/ha', origin });

    expect(blocksOf(typed, at(2))[1]).toMatchObject({ doseValue: '2.5' });
  });

  test('passes its cap per hectare by the sum', () => {
    const line = at(1, { use: { maxPerHa: 1.5 } });

    expect(verdictOn(aTreatment({ lines: [line, line] })).warnings).toMatchObject([
      { code: 'over-cap-per-hectare', perHa: '2' },
    ]);
  });
});

describe('1 l/ha, or two of 0.5', () => {
  const split = { doseMin: 1, doseMax: 1, lowestDose: 0.5, splitDose: true, fullDoseOnce: true };
  const pass = (date, dose, { area = 2.5, ...use } = {}) =>
    aTreatment({
      date,
      areaHa: String(area),
      lines: [at(dose, { use: { ...split, ...use } }, area)],
    });

  test('two halves meet no question', () => {
    expect(verdictOn(pass('2027-06-01', 0.5), pass('2027-05-01', 0.5))).toEqual(allowed);
  });

  test('less than a half is blocked', () => {
    expect(verdictOn(pass('2027-06-01', 0.4)).blocks).toMatchObject([
      { code: 'dose-out-of-range', range: { doseMin: 0.5, doseMax: 1 } },
    ]);
  });

  test.each(['2027-05-01', '2027-07-01'])('a full dose is blocked by another on %s', (date) => {
    expect(verdictOn(pass('2027-06-01', 1), pass(date, 1))).toMatchObject({
      blocks: [{ code: 'full-dose-repeated' }],
      warnings: [],
    });
  });

  test('a half after a full dose is asked about', () => {
    expect(verdictOn(pass('2027-06-01', 0.5), pass('2027-05-01', 1))).toMatchObject({
      blocks: [],
      warnings: [{ code: 'split-dose-repeated' }],
    });
  });

  test('each half of a plot may have a full dose', () => {
    const half = { area: 1.25 };

    expect(verdictOn(pass('2027-06-01', 1, half), pass('2027-05-01', 1, half))).toEqual(allowed);
  });

  test('the next crop may have a full dose', () => {
    expect(verdictOn(pass('2027-11-01', 1), pass('2027-05-01', 1))).toEqual(allowed);
  });

  test('two full doses are only asked about where the label may allow them', () => {
    expect(
      verdictOn(pass('2027-06-01', 1, { fullDoseOnce: false }), pass('2027-05-01', 1)),
    ).toMatchObject({ blocks: [], warnings: [{ code: 'split-dose-repeated' }] });
  });
});
