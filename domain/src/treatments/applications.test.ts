import { aNotebook, aPlanting, aPlot, aTreatment, aUse } from '../../../test/support/builders';
import { allowancesOf, applicationsLeftIn } from './applications';
import { checkTreatment } from './checkTreatment';
import { historyOf, surroundingsOf } from './surroundings';

/** The verdict on the last of some applications of a product that allows one. */
function verdictOn(dates, { plots = [aPlot()], conditions = '', ...use } = {}) {
  const line = { use: { crop: 'all-plants', maxApps: 1, label: { conditions }, ...use } };
  const plotIds = plots.map(({ id }) => id);
  const records = dates.map((date) => aTreatment({ date, line, plotIds }));
  const job = records.pop();
  return checkTreatment(job, surroundingsOf(job, historyOf(aNotebook({ plots, records }))));
}

const allowed = { blocks: [], warnings: [] };
const sownAgain = (first, second, fields = {}) =>
  aPlot({
    plantings: [aPlanting({ crop: first }), aPlanting({ from: '2027-07-01', crop: second })],
    ...fields,
  });

describe('on wheat', () => {
  test('an application in November uses up January’s', () => {
    expect(verdictOn(['2026-11-14', '2027-01-08']).blocks).toMatchObject([
      { code: 'too-many-applications', per: 'cycle', maxApps: 1 },
    ]);
  });

  test('one entered late, in November, is blocked by January’s', () => {
    expect(verdictOn(['2027-01-08', '2026-11-14']).blocks).toHaveLength(1);
  });

  test('one in February leaves the next crop’s in November', () => {
    expect(verdictOn(['2027-02-10', '2027-11-14'])).toEqual(allowed);
  });

  test('a label that counts by the year does not', () => {
    const conditions = 'Una aplicación al año.';

    expect(verdictOn(['2027-02-10', '2027-11-14'], { conditions }).blocks).toMatchObject([
      { code: 'too-many-applications', per: 'year', maxApps: 1 },
    ]);
  });

  test('a label that counts by the year is kept within the cycle too', () => {
    const conditions = 'Una aplicación al año.';

    expect(verdictOn(['2026-11-14', '2027-01-08'], { conditions }).blocks).toMatchObject([
      { per: 'cycle' },
    ]);
  });

  test('a dated change of area gives no application back', () => {
    const plantings = [
      aPlanting(),
      aPlanting({ from: '2027-01-01', areaHa: '3', continues: true }),
    ];

    expect(
      verdictOn(['2026-11-14', '2027-01-08'], { plots: [aPlot({ plantings })] }).blocks,
    ).toHaveLength(1);
  });

  test('a split dose is repeated across New Year', () => {
    expect(
      verdictOn(['2026-11-14', '2027-01-08'], { maxApps: 2, splitDose: true }).warnings,
    ).toMatchObject([{ code: 'split-dose-repeated' }]);
  });
});

test('each plot of a job is counted in its own cycle', () => {
  const plots = [aPlot(), sownAgain('soft-wheat', 'soft-wheat', { id: 'south', name: 'South' })];

  expect(verdictOn(['2027-03-01', '2027-08-01'], { plots }).blocks).toMatchObject([
    { plots: [{ name: 'North' }] },
  ]);
});

describe('on a campaign’s second crop of lettuce', () => {
  const days = ['2027-03-01', '2027-08-01'];
  const plots = [sownAgain('lettuce', 'lettuce')];

  test('passing a count that names no period is a warning', () => {
    expect(verdictOn(days, { plots })).toMatchObject({
      blocks: [],
      warnings: [{ code: 'too-many-in-campaign', maxApps: 1, plots: [{ name: 'North' }] }],
    });
  });

  test('passing it within the crop is a block and no warning', () => {
    expect(verdictOn(['2027-07-10', '2027-08-01'], { plots })).toMatchObject({
      blocks: [{ per: 'cycle' }],
      warnings: [],
    });
  });

  test.each([
    'Una aplicación por ciclo.',
    '1 aplicación por ciclo de cultivo y un máximo de 3 aplicaciones al año.',
  ])('"%s" allows another', (conditions) => {
    expect(verdictOn(days, { plots, conditions })).toEqual(allowed);
  });

  test('what the barley before it had does not count', () => {
    expect(verdictOn(days, { plots: [sownAgain('barley', 'lettuce')] })).toEqual(allowed);
  });
});

describe('with 2 a cycle and 4 a year, on three crops of lettuce', () => {
  const plantings = ['2027-01-01', '2027-05-01', '2027-09-01'].map((from) =>
    aPlanting({ from, crop: 'lettuce' }),
  );
  const label = {
    plots: [aPlot({ plantings })],
    maxApps: 4,
    maxAppsPerCycle: 2,
    maxAppsPerYear: 4,
  };
  const first = ['2027-02-01', '2027-03-01'];
  const second = ['2027-06-01', '2027-07-01'];

  test('a third on the first crop is blocked', () => {
    expect(verdictOn([...first, '2027-04-01'], label).blocks).toMatchObject([
      { per: 'cycle', maxApps: 2 },
    ]);
  });

  test('the second crop has two more', () => {
    expect(verdictOn([...first, ...second], label)).toEqual(allowed);
  });

  test('the third has none', () => {
    expect(verdictOn([...first, ...second, '2027-10-01'], label).blocks).toMatchObject([
      { per: 'year', maxApps: 4 },
    ]);
  });
});

describe('on 1 June, with an application on 1 July', () => {
  const later = aTreatment({ date: '2027-07-01' });
  const [line] = later.lines;
  const around = surroundingsOf(
    { date: '2027-06-01', plotIds: ['north'] },
    historyOf(aNotebook({ records: [later] })),
  );

  test('one is used, and none came before', () => {
    expect(allowancesOf(line, around)).toMatchObject([{ used: 1, before: 0 }]);
  });

  test.each([
    ['ES-00000', { maxApps: 3 }, 2],
    ['ES-00000', { maxApps: 3, maxAppsPerYear: 1 }, 0],
    ['ES-00000', { maxApps: null }, null],
    ['25509', { maxApps: 3, maxAppsPerCycle: 2 }, 2],
    ['25509', { maxApps: null }, null],
  ])('%s with %j has %s left', (regNo, counts, left) => {
    expect(applicationsLeftIn(around)({ regNo, productName: '' }, aUse(counts))).toBe(left);
  });
});
