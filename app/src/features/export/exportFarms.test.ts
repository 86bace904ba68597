import { unzipSync } from 'fflate';

import {
  aCampaign,
  aFarm,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { createTestShareSheet } from '../../../../test/support/phone/shareSheet';
import { databaseWith } from '../../../../test/support/pulledRows';
import { wordsIn } from '../../i18n/useWords';
import { exportFarms } from './exportFarms';

const farms = ['Ana', 'Luis'].map((holderName) =>
  aFarm({ id: holderName, holderName, reaCode: 'ES370000000001', province: 37 }),
);

async function exported({ year = 2027, format = 'pdf', records = [], campaignYear = 2027 }) {
  const db = databaseWith({
    farms,
    campaigns: farms.map(({ id }) => aCampaign({ farmId: id, year: campaignYear })),
    plots: [aPlot({ farmId: 'Ana', sigpacRef: '37:70:0:0:503:51:1' })],
    records: records.map((record) => ({ ...record, farmId: 'Ana' })),
  });
  const exporter = {
    local: { db, clock: { now: () => new Date('2027-06-15T08:00:00Z') } },
    words: wordsIn.en,
    today: '2027-06-15',
    pestCodes: new Map(),
    printer: { printToPdf: async () => Buffer.from('%PDF') },
    shareSheet: createTestShareSheet(),
    async forEachFarm(all, work) {
      for (const farm of all) await work(farm);
      return { done: all.length, stopped: false };
    },
  };

  const remarks = await exportFarms(exporter, { farms, year, format });
  return {
    paths: Object.keys(unzipSync(exporter.shareSheet.shareFile.mock.lastCall[0].content)),
    remarks: Object.fromEntries(remarks.map(({ farm, text }) => [farm.id, text])),
  };
}

test.each([
  ['pdf', 'cuaderno.pdf'],
  ['xlsx', 'cuaderno.xlsx'],
  ['csv', 'tratamiento.csv'],
  ['siex', 'siex.json'],
])('two farms of one name are exported as %s in a folder each', async (format, ending) => {
  expect((await exported({ format })).paths).toEqual([
    `ana-la-vega/la-vega-2027-${ending}`,
    `luis-la-vega/la-vega-2027-${ending}`,
  ]);
});

describe('a year in which one farm has a record and no campaign row', () => {
  const order = { year: 2026, records: [anIrrigation({ date: '2026-11-14' })] };

  test('is exported for that farm alone', async () => {
    expect((await exported(order)).paths).toEqual(['ana-la-vega/la-vega-2026-cuaderno.pdf']);
  });

  test('says why the other was skipped', async () => {
    expect((await exported(order)).remarks).toEqual({
      Luis: 'Not exported: it has no campaign 2026.',
    });
  });
});

test('a year with no entries is exported for a farm that was kept before it', async () => {
  const { paths } = await exported({ year: 2026, campaignYear: 2025 });

  expect(paths).toEqual(['ana', 'luis'].map((name) => `${name}-la-vega/la-vega-2026-cuaderno.pdf`));
});

test('what the records that SIEX leaves out lack is named, once for them all', async () => {
  const records = ['one', 'two'].map((id) => aTreatment({ id, efficacy: null }));

  const { remarks } = await exported({ format: 'siex', records });

  expect(remarks.Ana).toMatch(/^2 records were left out\. Needs: .*the efficacy/);
  expect(remarks.Ana.match(/the efficacy/g)).toHaveLength(1);
});

test('a harvest that goes in the SIEX file without its sale is said to', async () => {
  const records = [aHarvest({ buyer: 'Co-op', declarations: ['for-seed'] })];

  const { remarks } = await exported({ format: 'siex', records });

  expect(remarks.Ana).toMatch('1 harvest goes without its sale');
});
