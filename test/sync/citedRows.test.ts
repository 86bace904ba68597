import { landOn } from '@notebook/domain/farms/plot';

import { deletePlot, savePlotEdit } from '../../app/src/database/plots/savePlots';
import { readRecommendations } from '../../app/src/database/queries/advice';
import { checkCampaign, readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readCropAreas } from '../../app/src/database/queries/cropAreas';
import { readNamesCitedBy } from '../../app/src/database/queries/farmNames';
import { hasAnyPlot, readActivePlots } from '../../app/src/database/queries/farms';
import { readStuckChanges } from '../../app/src/database/queries/outbox';
import { countBreaches } from '../../app/src/database/queries/reviews';
import { readJudgedCounts, readTraps } from '../../app/src/database/queries/traps';
import { readRow } from '../../app/src/database/readRows';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { factsOfRecord } from '../../app/src/describe/factsOfRecord';
import { ClosedCampaignError } from '../../app/src/errors/ClosedCampaignError';
import { readSiex } from '../../app/src/features/export/readExportState';
import { deleteTrap } from '../../app/src/features/monitoring/deleteTrap';
import { readPlotPage } from '../../app/src/features/plot-page/readPlotPage';
import { readPlotLines } from '../../app/src/features/plots/readPlotLines';
import { readPlotStrip } from '../../app/src/features/plots/readPlotStrip';
import { writeNotebookHtml } from '../../app/src/reports/pdf/writeNotebookHtml';
import { spanish } from '../../app/src/reports/tables/reportTable';
import { writeCsv } from '../../app/src/reports/writeCsv';
import { createReviewer } from '../../app/src/review/reviewer';
import {
  aCampaign,
  aFertiliser,
  aHarvest,
  aMachine,
  anIrrigation,
  aPerson,
  aPlot,
  aTreatment,
} from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { anIncident, aRecommendation, aTrap, aTrapCount } from '../support/fieldBuilders';
import { startSharedFarm } from './faultyPhone';

const today = '2027-06-15';
const thisYear = { campaign: aCampaign(), today };
const copy = { madeAt: `${today}T08:00:00Z`, lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

const aSpraying = (fields) =>
  aTreatment({
    id: 'spraying',
    applicatorId: 'applicator',
    machineId: 'sprayer',
    efficacy: 'good',
    justification: 'monitoring',
    line: { pestCode: { list: 'pests', code: 93 } },
    ...fields,
  });

async function startFarm() {
  const { farmer, advisor } = await startSharedFarm();
  edit(farmer, 'farms', 'farm', { reaCode: 'ES370000000001', province: 37 });
  edit(farmer, 'plots', 'north', { sigpacRef: '37:70:0:0:503:51:1' });
  farmer.save('people', aPerson({ ropoNumber: '070000001SU' }));
  farmer.save('machines', aMachine({ registerNumber: '370000000001' }));
  await syncInTurn(farmer, advisor);
  return { farmer, advisor };
}

async function syncInTurn(first, second) {
  for (const phone of [first, second, first]) await phone.sync();
}

function edit({ local, db }, table, id, changes) {
  updateRow(local, table, readRow(db, table, id), changes);
}

function remove({ local, db }, table, id) {
  deleteRow(local, table, readRow(db, table, id));
}

function removePlotAndCrew(phone) {
  deletePlot(phone.local, readRow(phone.db, 'plots', 'north'));
  remove(phone, 'people', 'applicator');
  remove(phone, 'machines', 'sprayer');
}

function changePlot({ local }, changes, from) {
  const details = { kind: 'details', day: today, changes, from };
  savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit: details });
}

/** The advisor saves the row while the farmer deletes the plot, the applicator and the machine. */
async function savedWhileDeleted(table, row) {
  const { farmer, advisor } = await startFarm();
  advisor.save(table, row);
  removePlotAndCrew(farmer);
  await syncInTurn(farmer, advisor);
  return { farmer, advisor };
}

function filesOf({ db }, year = 2027) {
  const book = readCampaignBook(db, 'farm', `farm-${year}`);
  return {
    check: checkCampaign(db, 'farm', `farm-${year}`),
    csv: writeCsv(book, 'treatment'),
    pdf: writeNotebookHtml(book, copy),
    siex: readSiex(db, book).json,
  };
}

function pageOfSpraying({ db }) {
  const record = readRow(db, 'records', 'spraying');
  return factsOfRecord(record, spanish, readNamesCitedBy(db, record));
}

function reviewedBreaches({ local, db }) {
  // These phones track no changes, so one reviewer would remember its first queue for ever.
  while (createReviewer(local, '1')());
  return countBreaches(db)[0]?.count ?? 0;
}

describe('a treatment whose plot, applicator and machine another phone deleted', () => {
  test.each(['deletion', 'treatment'])(
    'is whole on both phones when the %s is sent first',
    async (first) => {
      const { farmer, advisor } = await startFarm();
      advisor.save('records', aSpraying());
      removePlotAndCrew(farmer);
      await (first === 'deletion' ? syncInTurn(farmer, advisor) : syncInTurn(advisor, farmer));

      const { advisor: undisturbed } = await startFarm();
      undisturbed.save('records', aSpraying());
      await undisturbed.sync();

      expect(rowsOfCsv(filesOf(farmer).csv)).toMatchObject([
        {
          Parcela: 'North',
          Especie: 'Trigo blando',
          Aplicador: 'Tractor driver',
          Equipo: 'Boom sprayer',
        },
      ]);
      expect(filesOf(farmer).siex).toContain('070000001SU');
      for (const phone of [farmer, advisor]) {
        expect(filesOf(phone)).toEqual(filesOf(undisturbed));
        expect(pageOfSpraying(phone)).toEqual(pageOfSpraying(undisturbed));
      }
    },
  );

  test('leaves the plot archived, with its page', async () => {
    const { db } = (await savedWhileDeleted('records', aSpraying())).farmer;

    expect(readPlotLines(db, 'farm', thisYear)).toMatchObject([{ standing: 'archived' }]);
    expect(readPlotPage(db, 'farm', { plotId: 'north', ...thisYear }, today).plot.name).toBe(
      'North',
    );
    expect(readActivePlots(db, 'farm', today)).toEqual([]);
    expect(readCropAreas(db, today).size).toBe(0);
  });

  test('keeps the plot on Farm home for its safety interval, outside the farm’s area', async () => {
    const { db } = (await savedWhileDeleted('records', aSpraying())).farmer;

    expect(hasAnyPlot(db, 'farm')).toBe(true);
    expect(readPlotStrip(db, 'farm', thisYear, ['north'])).toMatchObject({
      plots: [{ name: 'North' }],
      plotCount: 0,
      areaHa: '0',
    });
    expect(readPlotStrip(db, 'farm', thisYear, []).plots).toEqual([]);
  });

  test('makes a harvest early, in the check and in the review', async () => {
    const { farmer } = await savedWhileDeleted('records', aSpraying());
    const before = reviewedBreaches(farmer);

    farmer.save('records', aHarvest({ date: today }));

    expect(JSON.stringify(filesOf(farmer).check)).toContain('harvest-too-early');
    expect(reviewedBreaches(farmer)).toBe(before + 1);
  });

  test('takes all three with it when it is deleted', async () => {
    const { farmer, advisor } = await savedWhileDeleted('records', aSpraying());

    remove(farmer, 'records', 'spraying');
    await syncInTurn(farmer, advisor);

    expect(['plots', 'people', 'machines'].flatMap(advisor.rows)).toEqual([]);
    expect(readPlotLines(advisor.db, 'farm', thisYear)).toEqual([]);
    expect(hasAnyPlot(advisor.db, 'farm')).toBe(false);
    expect(filesOf(advisor).pdf).not.toContain('North');
    expect(filesOf(advisor).siex).toContain('"Borrar":true');
  });

  test('leaves those that were put back in use', async () => {
    const { farmer, advisor } = await savedWhileDeleted('records', aSpraying());

    changePlot(farmer, { archived: false }, today);
    edit(farmer, 'people', 'applicator', {});
    remove(farmer, 'records', 'spraying');
    await syncInTurn(farmer, advisor);

    expect(readActivePlots(advisor.db, 'farm', today)).toMatchObject([{ name: 'North' }]);
    expect(advisor.rows('people')).toHaveLength(1);
  });
});

describe('with a closed campaign', () => {
  const close2026 = ({ local }) => closeCampaign(local, { farmId: 'farm', year: 2026 });
  const lastYears = () => aSpraying({ date: '2026-06-01' });

  test('a plot that was deleted before the closing stays out of it when it is cited and used again', async () => {
    const { farmer, advisor } = await startFarm();
    advisor.save('records', aSpraying());
    removePlotAndCrew(farmer);
    close2026(farmer);
    await farmer.sync();
    const atClosing = filesOf(farmer, 2026);

    await advisor.sync();
    changePlot(advisor, { archived: false }, '2027-01-01');
    await syncInTurn(advisor, farmer);

    expect(readActivePlots(farmer.db, 'farm', today)).toHaveLength(1);
    expect(filesOf(farmer, 2026)).toEqual(atClosing);
  });

  test('a deleted plot that it cites can be used again in an open one', async () => {
    const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
    close2026(farmer);
    await farmer.sync();
    const atClosing = filesOf(farmer, 2026);

    changePlot(farmer, { archived: false }, today);
    await syncInTurn(farmer, advisor);

    expect(landOn(readRow(advisor.db, 'plots', 'north'), today).archived).toBe(false);
    expect(filesOf(advisor, 2026)).toEqual(atClosing);
  });

  test('phone and server both refuse to change that plot’s closed days', async () => {
    const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
    close2026(farmer);
    changePlot(advisor, { archived: false }, '2026-09-01');
    await syncInTurn(farmer, advisor);

    expect(() => changePlot(farmer, { archived: false }, '2026-09-01')).toThrow(
      ClosedCampaignError,
    );
    expect(readStuckChanges(advisor.db)).toMatchObject([
      { obstacle: { reason: 'campaign-closed' } },
    ]);
    expect(filesOf(advisor, 2026)).toEqual(filesOf(farmer, 2026));
  });

  test('its files stay whole on a phone whose deletion of the treatment was refused', async () => {
    const { farmer, advisor } = await savedWhileDeleted('records', lastYears());
    close2026(farmer);
    remove(advisor, 'records', 'spraying');
    await syncInTurn(farmer, advisor);

    expect(filesOf(advisor, 2026).csv).toMatch(/North.*Tractor driver/);
    expect(filesOf(advisor, 2026)).toEqual(filesOf(farmer, 2026));
  });
});

test.each([
  ['incidents', anIncident()],
  ['traps', aTrap()],
  ['recommendations', aRecommendation()],
])('%s keep a deleted plot too', async (table, row) => {
  const { farmer } = await savedWhileDeleted(table, row);

  expect(farmer.rows('plots')).toMatchObject([{ name: 'North', archived: true }]);
});

describe('a count on a trap that another phone deleted with its plot', () => {
  async function countedWhileDeleted(date) {
    const { farmer, advisor } = await startFarm();
    farmer.save('traps', aTrap());
    await syncInTurn(farmer, advisor);
    advisor.save('trap_counts', aTrapCount({ date, count: 7 }));
    deleteTrap(farmer.local, readRow(farmer.db, 'traps', 'trap'));
    removePlotAndCrew(farmer);
    await syncInTurn(farmer, advisor);
    return { farmer, advisor };
  }

  test('shows on a trap that is taken down', async () => {
    const { farmer } = await countedWhileDeleted(today);

    expect(readTraps(farmer.db, 'farm')).toMatchObject([{ name: 'Gate trap', archived: true }]);
    expect(readJudgedCounts(farmer.db, 'trap')).toMatchObject([{ count: 7 }]);
    expect(farmer.rows('plots')).toMatchObject([{ name: 'North' }]);
  });

  test('goes with both when the trap is deleted again', async () => {
    const { farmer, advisor } = await countedWhileDeleted(today);

    deleteTrap(farmer.local, readRow(farmer.db, 'traps', 'trap'));
    await syncInTurn(farmer, advisor);

    expect(['plots', 'traps', 'trap_counts'].flatMap(advisor.rows)).toEqual([]);
  });

  test('lets the trap be put up again once its campaign is closed', async () => {
    const { farmer, advisor } = await countedWhileDeleted('2026-06-01');
    closeCampaign(farmer.local, { farmId: 'farm', year: 2026 });

    edit(farmer, 'traps', 'trap', { archived: false });
    await syncInTurn(farmer, advisor);

    expect(advisor.rows('traps')).toMatchObject([{ archived: false }]);
  });
});

test('a treatment is whole when its incident was deleted and its recommendation withdrawn', async () => {
  const { farmer, advisor } = await startFarm();
  advisor.save('incidents', anIncident({ id: 'aphids' }));
  advisor.save('recommendations', aRecommendation({ id: 'advice' }));
  await syncInTurn(advisor, farmer);
  farmer.save(
    'records',
    aSpraying({ date: today, incidentId: 'aphids', recommendationId: 'advice' }),
  );
  await farmer.sync();
  const files = filesOf(farmer);

  remove(advisor, 'incidents', 'aphids');
  remove(advisor, 'recommendations', 'advice');
  await syncInTurn(advisor, farmer);

  expect(filesOf(farmer)).toEqual(files);
  expect(readRecommendations(farmer.db, 'farm')).toMatchObject([{ state: 'applied' }]);
});

test.each([
  ['soft-wheat', 'oil-olive', { stageCode: '23' }],
  ['soft-wheat', 'oil-olive', { stageCode: '65' }],
  ['soft-wheat', 'rice', {}],
  ['rice', 'soft-wheat', { drainedOn: '2027-05-30' }],
])(
  'a treatment of %s, saved while another phone corrects the crop to %s, reads as one that the correction reached (%j)',
  async (crop, corrected, details) => {
    async function outcome({ isSentFirst }) {
      const { farmer, advisor } = await startFarm();
      changePlot(farmer, { crop });
      await syncInTurn(farmer, advisor);
      advisor.save('records', aSpraying({ crop, ...details }));
      if (isSentFirst) await syncInTurn(advisor, farmer);
      changePlot(farmer, { crop: corrected });
      await syncInTurn(farmer, advisor);
      // Only a treatment that was sent first can have been filed, and so be withdrawn.
      const { siex, ...files } = filesOf(advisor);
      const { TratamFito = [] } = JSON.parse(siex).CUADERNO[0].ActividadesExplotacion;
      const filed = TratamFito.filter(({ Borrar }) => !Borrar);
      return { ...files, filed, page: pageOfSpraying(advisor) };
    }

    expect(await outcome({ isSentFirst: false })).toEqual(await outcome({ isSentFirst: true }));
  },
);

test('a deleted organic plot with a record counts towards the farm’s manure limit in the review, as in the check', async () => {
  const { farmer, advisor } = await startFarm();
  edit(farmer, 'farms', 'farm', { schemes: ['organic'] });
  changePlot(farmer, { organic: true });
  await syncInTurn(farmer, advisor);
  advisor.save('records', anIrrigation());
  removePlotAndCrew(farmer);
  farmer.save('plots', aPlot({ id: 'south', planting: { organic: true } }));
  // 200 kg of nitrogen a hectare on one of two equal plots.
  farmer.save(
    'records',
    aFertiliser({
      date: '2027-03-01',
      plotIds: ['south'],
      materialClass: 3,
      dose: '20000',
      n: '1',
    }),
  );
  expect(reviewedBreaches(farmer)).toBe(1);

  await syncInTurn(farmer, advisor);

  expect(JSON.stringify(filesOf(advisor).check)).not.toContain('too-much-organic-manure');
  expect(reviewedBreaches(advisor)).toBe(0);
});
