import { readRecommendations } from '../../app/src/database/queries/advice';
import { readCropAreas } from '../../app/src/database/queries/cropAreas';
import { hasAnyPlot, readActivePlots } from '../../app/src/database/queries/farms';
import { readJudgedCounts, readTraps } from '../../app/src/database/queries/traps';
import { readRow } from '../../app/src/database/readRows';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { deleteTrap } from '../../app/src/features/monitoring/deleteTrap';
import { readPlotPage } from '../../app/src/features/plot-page/readPlotPage';
import { readPlotLines } from '../../app/src/features/plots/readPlotLines';
import { readPlotStrip } from '../../app/src/features/plots/readPlotStrip';
import { aCampaign, aFertiliser, aHarvest, anIrrigation, aPlot } from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { anIncident, aRecommendation, aTrap, aTrapCount } from '../support/fieldBuilders';
import {
  aSpraying,
  changePlot,
  edit,
  filesOf,
  pageOfSpraying,
  remove,
  removePlotAndCrew,
  reviewedBreaches,
  savedWhileDeleted,
  startFarm,
  syncInTurn,
  today,
} from './citingFarm';

const thisYear = { campaign: aCampaign(), today };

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
