import {
  aFertiliser,
  aHarvest,
  anIrrigation,
  aPlot,
  aProductLine,
  aTreatment,
} from '../../../test/support/builders';
import { changePlotFrom } from '../farms/plotChanges';
import { cycleOn } from './cycles';
import { ledgerOf } from './ledger';
import { harvestOfCycle, inputsOfCycle } from './totals';

/** Of each plot's cycle on 1 June 2027. It is asked of copies, since plots go by their ids. */
function totalsOf(records, plots = [aPlot()]) {
  const ledger = ledgerOf(plots, records);
  return plots.map(({ ...plot }) => {
    const cycle = cycleOn(plot, '2027-06-01');
    return { ...inputsOfCycle(ledger, plot, cycle), ...harvestOfCycle(ledger, plot, cycle) };
  });
}

const plotOf = (id, areaHa) => aPlot({ id, planting: { areaHa } });

test('a job on half of two plots counts for half on each', () => {
  const dressing = aFertiliser({ plotIds: ['north', 'south'], areaHa: '2' });

  expect(totalsOf([dressing], [plotOf('north', '2.5'), plotOf('south', '1.5')])).toMatchObject([
    { nutrients: { n: '15', p: '15', k: '15' } },
    { nutrients: { n: '15', p: '15', k: '15' } },
  ]);
});

test('a job on 4 ha of a plot that has 2 gives its own rate and no more', () => {
  const records = [
    aFertiliser({ areaHa: '4', dose: '800' }),
    anIrrigation({ areaHa: '4', m3: '1200' }),
    aTreatment({ areaHa: '4', line: { formulation: 'Cobre 50%', totalProduct: '8' } }),
  ];

  expect(totalsOf(records, [plotOf('north', '2')])).toMatchObject([
    { nutrients: { n: '120' }, waterM3Ha: '300', copperKgHa: '1' },
  ]);
});

test('the kilos of three equal plots add up to the 10,000 that were entered', () => {
  const plotIds = ['north', 'south', 'east'];

  const totals = totalsOf(
    [aHarvest({ plotIds, kg: '10000' })],
    plotIds.map((id) => plotOf(id, '1')),
  );

  expect(totals.map(({ harvestKg }) => harvestKg)).toEqual(['3333.33', '3333.34', '3333.33']);
});

describe('on 4 ha that are 2 from 10 June', () => {
  const plots = [changePlotFrom(plotOf('north', '4'), '2027-06-10', { areaHa: '2' }, [])];
  const before = aHarvest({ kg: '8000' });

  test('what was picked before the change keeps its yield', () => {
    expect(totalsOf([before], plots)).toMatchObject([{ yieldKgHa: '2000' }]);
  });

  test('a picking after it adds its kilos over the new area', () => {
    expect(totalsOf([before, aHarvest({ date: '2027-06-20', kg: '2000' })], plots)).toMatchObject([
      { harvestKg: '10000', yieldKgHa: '3000' },
    ]);
  });
});

test('a product is counted once a tank, however its number is spelt', () => {
  const origin = { kind: 'outside', reason: 'applied-outside-label' };
  const records = [
    aTreatment({ lines: [aProductLine(), aProductLine({ pest: 'thrips' })] }),
    aTreatment({ line: { regNo: 'es 00.000', origin } }),
  ];

  expect(totalsOf(records)[0].applications).toMatchObject([{ count: 2, maxApps: 2 }]);
});
