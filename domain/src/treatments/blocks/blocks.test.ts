import {
  aCampaign,
  aNotebook,
  aPlanting,
  aPlot,
  aTreatment,
  aUse,
} from '../../../../test/support/builders';
import { checkTreatment } from '../checkTreatment';
import { historyOf, surroundingsOf } from '../surroundings';

function blocksOf(treatment, { products, ...farm } = {}) {
  const around = surroundingsOf(treatment, historyOf(aNotebook(farm)));
  return checkTreatment(treatment, around, products).blocks;
}

const outside = { kind: 'outside', reason: 'applied-outside-label' };

describe('the dose', () => {
  test.each(['0.99', '2.01'])('of %s is outside a range of 1 to 2', (doseValue) => {
    expect(blocksOf(aTreatment({ line: { doseValue } }))).toMatchObject([
      { code: 'dose-out-of-range' },
    ]);
  });

  test.each(['1', '2'])('of %s is inside a range of 1 to 2', (doseValue) => {
    expect(blocksOf(aTreatment({ line: { doseValue } }))).toEqual([]);
  });

  test('is not judged where the register gives no range', () => {
    const line = { doseValue: '9', use: { doseMin: null, doseMax: null } };
    expect(blocksOf(aTreatment({ line }))).toEqual([]);
  });

  test('is not judged outside the catalogue', () => {
    expect(blocksOf(aTreatment({ line: { doseValue: '9', origin: outside } }))).toEqual([]);
  });
});

describe('the product', () => {
  const origin = { kind: 'catalogue', expiry: '2027-06-01', use: aUse() };
  const product = { regNo: 'ES-00000', status: 'authorised', uses: [aUse()] };

  test('is blocked the day after it expires', () => {
    expect(blocksOf(aTreatment({ date: '2027-06-02', line: { origin } }))).toMatchObject([
      { code: 'product-expired' },
    ]);
  });

  test('may be used on the day that it expires', () => {
    expect(blocksOf(aTreatment({ date: '2027-06-01', line: { origin } }))).toEqual([]);
  });

  test('is blocked once the catalogue has it as withdrawn', () => {
    const products = [{ ...product, status: 'withdrawn' }];
    expect(blocksOf(aTreatment(), { products })).toMatchObject([{ code: 'product-withdrawn' }]);
  });

  test('is blocked once the catalogue drops its use', () => {
    const products = [{ ...product, uses: [aUse({ pest: 'rust' })] }];
    expect(blocksOf(aTreatment(), { products })).toMatchObject([{ code: 'use-withdrawn' }]);
  });

  test('passes while the catalogue keeps its use', () => {
    expect(blocksOf(aTreatment(), { products: [product] })).toEqual([]);
  });
});

describe('with two applications allowed', () => {
  const march = aTreatment({ date: '2027-03-01' });
  const after = (fields) => ({ records: [march, aTreatment({ date: '2027-04-01', ...fields })] });
  const tooMany = [{ code: 'too-many-applications', plots: [{ name: 'North' }] }];

  test('a third is blocked', () => {
    expect(blocksOf(aTreatment(), after({}))).toMatchObject(tooMany);
  });

  test('a third dated before the other two is blocked too', () => {
    expect(blocksOf(aTreatment({ date: '2027-02-01' }), after({}))).toMatchObject(tooMany);
  });

  test('the second does not count against itself', () => {
    const farm = after({});
    expect(blocksOf(farm.records[1], farm)).toEqual([]);
  });

  test.each([
    ['another cycle', { date: '2026-04-01' }],
    ['another plot', { plotIds: ['south'] }],
    ['another product', { line: { regNo: '25509' } }],
  ])('one of %s does not count', (_, fields) => {
    expect(blocksOf(aTreatment(), after(fields))).toEqual([]);
  });

  test.each([
    ['its number spelt another way', { regNo: 'es 00.000' }],
    ['only its name', { regNo: '', productName: 'sample 25 ec' }],
  ])('one from outside the catalogue counts, given %s', (_, line) => {
    const farm = after({ line: { ...line, origin: outside } });
    expect(blocksOf(aTreatment(), farm)).toMatchObject(tooMany);
  });
});

describe('the plots', () => {
  const onBoth = (areaHa) => aTreatment({ plotIds: ['north', 'south'], areaHa });
  const withSouth = (planting) => ({
    plots: [aPlot(), aPlot({ id: 'south', name: 'South', planting })],
  });

  test('cannot be treated over more than their area', () => {
    expect(blocksOf(onBoth('5.01'), withSouth({}))).toMatchObject([
      { code: 'area-too-large', plotsHa: '5' },
    ]);
  });

  test('can be treated over all of it', () => {
    expect(blocksOf(onBoth('5'), withSouth({}))).toEqual([]);
  });

  test('cannot have different crops', () => {
    expect(blocksOf(onBoth('5'), withSouth({ crop: 'durum-wheat' }))).toEqual([
      { code: 'different-crops', crops: ['soft-wheat', 'durum-wheat'] },
    ]);
  });

  test('that are organic refuse a product not known to be allowed', () => {
    expect(blocksOf(onBoth('5'), withSouth({ organic: true }))).toMatchObject([
      { code: 'not-for-organic', plots: [{ name: 'South' }] },
    ]);
  });

  test('that are organic take an allowed product', () => {
    const plots = [aPlot({ planting: { organic: true } })];
    expect(blocksOf(aTreatment({ line: { use: { organic: 'allowed' } } }), { plots })).toEqual([]);
  });

  test('refuse a use of the crop that they had before', () => {
    const plantings = [aPlanting(), aPlanting({ from: '2027-05-01', crop: 'sunflower' })];
    expect(blocksOf(aTreatment(), { plots: [aPlot({ plantings })] })).toMatchObject([
      { code: 'not-for-this-crop' },
    ]);
  });

  test('in the open air refuse a greenhouse use', () => {
    expect(blocksOf(aTreatment({ line: { use: { setting: 'greenhouse' } } }))).toMatchObject([
      { code: 'not-for-this-crop' },
    ]);
  });
});

describe('a closed campaign', () => {
  const campaigns = [aCampaign({ year: 2026, status: 'closed' }), aCampaign()];

  test('takes no treatment', () => {
    expect(blocksOf(aTreatment({ date: '2026-12-31' }), { campaigns })).toEqual([
      { code: 'campaign-closed', year: 2026 },
    ]);
  });

  test('does not reach the next one', () => {
    expect(blocksOf(aTreatment({ date: '2027-01-01' }), { campaigns })).toEqual([]);
  });
});
