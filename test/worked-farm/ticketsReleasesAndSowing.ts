import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aHarvest } from '../support/builders';
import { aMeasure, aWork } from '../support/recordBuilders';
import { olivePlots, wheatPlots } from './holding';
import { workedCampaigns, workedFarm } from './workedFarm';

const delivery = { date: '2027-12-14', plotIds: olivePlots, buyer: 'Almazara', lot: '271214-A' };
const control = {
  date: '2027-12-02',
  plotIds: olivePlots,
  areaHa: '12.5',
  applicatorId: 'driver',
  justification: 'monitoring',
  efficacy: 'good',
  pest: 'Prays del olivo',
  pestCode: { list: 'pests', code: 316 },
};
const release = { ...control, measure: 'natural-enemies', supplier: 'Insectario del Sur' };

const added = [
  aMeasure({
    ...release,
    organism: 'Chrysoperla carnea',
    intensity: '50000',
    intensityUnit: 'units',
    tradeName: 'Crisopa 1000',
    lot: '0047',
    mdfNumber: '0123/2020',
  }),
  aMeasure({
    ...release,
    organism: 'Trichogramma cacoeciae',
    intensity: '25',
    intensityUnit: 'units/m2',
  }),
  aMeasure({
    ...control,
    measure: 'basic-substances',
    basicSubstance: 'Urtica spp (Ortiga)',
    intensity: '4.5',
    intensityUnit: 'kg/ha',
    machineId: 'sprayer',
    notes: 'Al atardecer',
  }),
  aWork({
    date: '2027-12-06',
    plotIds: wheatPlots,
    task: 'sowing',
    variety: 'Artur Nick',
    seedRate: '185',
    seedRateUnit: 'kg/ha',
    lot: 'R2-0815',
    seedOrigin: 'bought',
    seedState: 'untreated',
    boughtOn: '2027-10-20',
  }),
  aHarvest({ ...delivery, kg: '4000', deliveryNote: '000871', oil: '20.5' }),
  aHarvest({ ...delivery, kg: '4000', deliveryNote: '000872' }),
].map((record, index) => ({ ...record, serial: 901 + index }));

/** The worked farm's 2027, with more records in its December. */
export const bookWithDecember = campaignBookOf(
  { ...workedFarm, records: [...workedFarm.records, ...added] },
  workedCampaigns[1],
);
