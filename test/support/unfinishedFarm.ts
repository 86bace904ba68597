import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  aMachine,
  anIrrigation,
  aPerson,
  aPlanting,
  aPlot,
  aProductLine,
  aTreatment,
} from './builders';
import { aMeasure, aStoreTreatment, aTreatedSeed, aWork } from './recordBuilders';

const outside = (reason, fields) =>
  aProductLine({ origin: { kind: 'outside', reason }, ...fields });

/** A farm in every scheme whose 2027 lacks every detail that the check or SIEX can ask for. */
export function unfinishedFarm() {
  const on = (plotId, day) => ({ plotIds: [plotId], date: `2027-${day}` });
  const plot = (id, planting) => aPlot({ id, name: id, planting });
  const lettuce = aPlanting({ from: '2027-08-01', crop: 'lettuce', irrigated: true });
  const nextYears = aPlanting({ from: '2028-01-10', crop: 'barley', variety: 'Planet' });
  const copper = { productName: 'Blue', regNo: '', substances: ['Oxicloruro de cobre'] };
  const lures = {
    productName: 'Lure',
    regNo: 'ES-1',
    totalMeasure: 'units',
    use: { unit: 'units/ha' },
  };

  return {
    farms: [
      aFarm({ holderTaxId: '', schemes: ['national', 'organic', 'integrated', 'global-gap'] }),
    ],
    campaigns: [aCampaign()],
    plots: [
      aPlot({ plantings: [aPlanting(), lettuce, nextYears] }),
      plot('grove', { crop: 'oil-olive', irrigated: true }),
      { ...plot('paddy', { crop: 'rice' }), sigpacRef: '37:70:0:0:503:52:0' },
      plot('salad', { crop: 'baby-leaf' }),
    ],
    people: [
      aPerson(),
      aPerson({
        id: 'veteran',
        name: 'Veteran',
        cards: [{ level: 'basic', expiry: '2026-12-31' }],
      }),
    ],
    machines: [aMachine(), aMachine({ id: 'old', name: 'Old sprayer', boughtOn: '2015-01-01' })],
    records: [
      aTreatment(on('north', '03-01')),
      aTreatment({
        ...on('north', '03-20'),
        applicatorId: 'applicator',
        machineId: 'sprayer',
        line: lures,
      }),
      aTreatment({
        ...on('paddy', '06-01'),
        crop: 'rice',
        applicatorId: 'veteran',
        machineId: 'old',
        lines: [
          outside('emergency-authorisation', { productName: 'Rescue', regNo: 'E-7' }),
          outside('newer-than-catalogue', copper),
        ],
      }),
      aMeasure(on('grove', '05-01')),
      aTreatedSeed(on('paddy', '05-02')),
      aTreatedSeed({ ...on('north', '08-01'), treatedAt: 'bought-in-spain', regNo: '25000' }),
      aWork({ ...on('north', '08-03'), task: 'sowing' }),
      aStoreTreatment({ regNo: 'ES-00000-2027' }),
      aFertiliser(on('north', '02-10')),
      aFertiliser({
        ...on('north', '08-20'),
        materialClass: 3,
        dose: '10',
        doseUnit: 'm3/ha',
        n: '4',
        compositionUnit: 'kg/m3',
      }),
      aFertiliser({ ...on('salad', '04-10'), method: 'drip-fertigation' }),
      aFertiliserPlan({ ...on('salad', '04-01'), previousCrop: 'turf' }),
      anIrrigation(on('paddy', '07-01')),
      aHarvest(on('north', '07-10')),
      aHarvest(on('north', '10-20')),
      aHarvest(on('grove', '01-15')),
      aGrazing(on('grove', '11-01')),
      aGrazing({ ...on('paddy', '11-01'), endDate: '2027-11-05', ownAnimals: false }),
    ],
  };
}
