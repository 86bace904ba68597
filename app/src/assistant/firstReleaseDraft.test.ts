import { aFarm, aPlot, aProductLine } from '../../../test/support/builders';
import { localDataWith } from '../../../test/support/localData';
import { upgradeMixDraft } from './firstReleaseDraft';

function upgrade(values) {
  const { db } = localDataWith({ farms: [aFarm()], plots: [aPlot()] });
  return upgradeMixDraft(db, {
    date: '2027-06-14',
    plotIds: ['north'],
    trail: ['review'],
    areaHa: '2.5',
    spray: { per: 'job', litres: '500' },
    lines: [aProductLine({ regNo: 'first' }), aProductLine({ regNo: 'second' })],
    lineIndex: 1,
    regNo: 'second',
    ...values,
  });
}

test('each step gets the line that it was taken for', () => {
  const { trail } = upgrade({ trail: ['product', 'pest', 'dose', 'review', 'dose'] });

  expect(trail).toEqual([
    { name: 'product', line: 0 },
    { name: 'pest', line: 0, regNo: 'first' },
    { name: 'dose', line: 0 },
    { name: 'review' },
    { name: 'dose', line: 1 },
  ]);
});

test('a repeat on the whole of its plots goes on to follow them, at its spray rate', () => {
  expect(upgrade()).toMatchObject({
    typedArea: null,
    typedSpray: null,
    earlierSpread: { areaHa: '2.5', tankVolumeL: '500' },
  });
});

test('a new treatment keeps the area and the volume that were typed', () => {
  expect(upgrade({ trail: ['product', 'dose'], areaHa: '0.5' })).toMatchObject({
    typedArea: { ha: '0.5' },
    typedSpray: { per: 'job', litres: '500' },
  });
});

test('a draft is upgraded only once', () => {
  const upgraded = upgrade();

  expect(upgradeMixDraft(null, upgraded)).toBe(upgraded);
});

test('a line’s copy of its use states none of the limits that were not yet read', () => {
  const origin = { kind: 'catalogue', use: { crop: 'wheat', pest: 'aphids' } };
  const [line] = upgrade({ lines: [aProductLine({ origin })] }).lines;

  expect(line.origin.use).toMatchObject({ pest: 'aphids', maxAppsPerYear: null, quotes: {} });
});
