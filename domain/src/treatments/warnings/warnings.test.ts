import { aGrazing, aHarvest, aNotebook, aTreatment } from '../../../../test/support/builders';
import { checkTreatment } from '../checkTreatment';
import { historyOf, surroundingsOf } from '../surroundings';

/** Of a treatment on 1 June. */
function warningsOf(fields, ...records) {
  const treatment = aTreatment({ date: '2027-06-01', ...fields });
  const around = surroundingsOf(treatment, historyOf(aNotebook({ records })));
  return checkTreatment(treatment, around).warnings;
}

describe('with a safety interval of 21 days', () => {
  const line = { safetyDays: 21 };

  test('a harvest recorded on 21 June becomes early', () => {
    expect(warningsOf({ line }, aHarvest({ date: '2027-06-21' }))).toMatchObject([
      { code: 'makes-harvest-early', day: '2027-06-21', safeFrom: '2027-06-22' },
    ]);
  });

  test.each(['2027-05-31', '2027-06-22'])('a harvest on %s does not', (date) => {
    expect(warningsOf({ line }, aHarvest({ date }))).toEqual([]);
  });
});

describe('with livestock kept out for 15 days', () => {
  const line = { grazingDays: 15 };

  test('animals that went in on day 5 went in early', () => {
    expect(warningsOf({ line }, aGrazing({ date: '2027-06-06' }))).toMatchObject([
      { code: 'makes-grazing-early', safeFrom: '2027-06-16' },
    ]);
  });

  test('animals that went in on day 15 did not', () => {
    expect(warningsOf({ line }, aGrazing({ date: '2027-06-16' }))).toEqual([]);
  });

  test('animals still on the plot are one warning', () => {
    expect(warningsOf({ line }, aGrazing({ date: '2027-05-01', endDate: null }))).toMatchObject([
      { code: 'animals-on-plot', plots: [{ name: 'North' }] },
    ]);
  });

  test('animals that left the day before are none', () => {
    expect(warningsOf({ line }, aGrazing({ date: '2027-05-01', endDate: '2027-05-31' }))).toEqual(
      [],
    );
  });
});

describe('with 14 days between applications', () => {
  const line = { use: { minIntervalDays: 14 } };

  test.each(['2027-05-19', '2027-06-14'])('one on %s is too close', (date) => {
    expect(warningsOf({ line }, aTreatment({ date }))).toMatchObject([
      { code: 'applications-too-close', day: date },
    ]);
  });

  test.each(['2027-05-18', '2027-06-15'])('one on %s is not', (date) => {
    expect(warningsOf({ line }, aTreatment({ date }))).toEqual([]);
  });
});

describe('with a cap of 3 l/ha, on 2 ha', () => {
  const using = (totalProduct) => ({ areaHa: '2', line: { totalProduct, use: { maxPerHa: 3 } } });

  test('7 l pass the cap', () => {
    expect(warningsOf(using('7'))).toMatchObject([{ code: 'over-cap-per-hectare', perHa: '3.5' }]);
  });

  test('6 l do not', () => {
    expect(warningsOf(using('6'))).toEqual([]);
  });
});

describe('a split dose', () => {
  const line = { use: { splitDose: true } };

  test('warns on its second application', () => {
    expect(warningsOf({ line }, aTreatment({ date: '2027-03-01' }))).toMatchObject([
      { code: 'split-dose-repeated' },
    ]);
  });

  test("does not warn on the campaign's first", () => {
    expect(warningsOf({ line }, aTreatment({ date: '2026-03-01' }))).toEqual([]);
  });
});

test('wind over 3 m/s warns', () => {
  expect(warningsOf({ windSpeed: '3.1' })).toEqual([{ code: 'strong-wind', windSpeed: '3.1' }]);
});

test('wind of 3 m/s does not', () => {
  expect(warningsOf({ windSpeed: '3' })).toEqual([]);
});

test('the same product on the same plot and day looks like one job entered twice', () => {
  expect(warningsOf({}, aTreatment({ date: '2027-06-01' }))).toEqual([{ code: 'same-treatment' }]);
});

test('another product on the same plot and day does not', () => {
  expect(warningsOf({}, aTreatment({ date: '2027-06-01', line: { regNo: '25509' } }))).toEqual([]);
});
