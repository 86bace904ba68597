import { savePlotEdit } from '../../app/src/database/plots/savePlots';
import { aFertiliserPlan, aGrazing, aHarvest, aMachine, aPerson, aPlot } from '../support/builders';
import { aStoreTreatment, aTreatedSeed, aWork } from '../support/recordBuilders';
import { faultsIn } from './descriptorRules';
import { Register } from './Register';
import { SyncedFarm } from './SyncedFarm';

const sigpacRef = '37:70:0:0:503:51:1';
const olives = (id, variety, areaHa) =>
  aPlot({ id, sigpacRef, planting: { crop: 'oil-olive', variety, areaHa } });
const bothPlots = ['north', 'south'];

const fumigation = aStoreTreatment({
  targetCode: 85,
  pestCode: { list: 'pests', code: 33 },
  regNo: 'ES-00505',
  applicatorId: 'applicator',
  machineId: 'sprayer',
  justification: 'monitoring',
  efficacy: 'good',
});

/** The plots get the serials 4 and 5, and the record 8. */
function farmWith(
  record,
  plots = [olives('north', 'Picual', '5'), olives('south', 'Pcual', '3.1')],
) {
  return new SyncedFarm({
    plots,
    people: [aPerson({ ropoNumber: '070000001SU' })],
    machines: [aMachine({ handHeld: true })],
    records: [{ ...record, id: 'record' }],
  });
}

/** The register that was sent both years' files before the change, and again after it. */
function registerAfter(farm, change) {
  const register = new Register().receive(...farm.exportAll());
  expect(register.activities).not.toEqual({});
  change();
  return register.receive(...farm.exportAll());
}

test('correcting “Pcual” on its plot leaves one harvest of 100,000 kg', () => {
  const farm = farmWith(aHarvest({ plotIds: bothPlots, kg: '100000' }));

  const { activities } = registerAfter(farm, () =>
    farm.correctPlot('south', { variety: 'Picual' }),
  );

  expect(Object.values(activities)).toMatchObject([{ IdAjenaCosecha: 8001, Cantidad: 100000 }]);
});

test('a correction of a plot withdraws the old part even before it is sent', () => {
  const farm = farmWith(aHarvest({ plotIds: bothPlots }));
  const register = new Register().receive(farm.export());

  farm.correctPlot('south', { variety: 'Picual' });

  expect(Object.keys(register.receive(farm.exportWithNoSignal()).activities)).toEqual([
    'Cosecha 8001',
  ]);
});

test('a typo that was corrected before the record was made withdraws nothing', () => {
  const farm = farmWith(aHarvest());
  farm.correctPlot('south', { variety: 'Picual' });
  farm.save('records', aHarvest({ plotIds: bothPlots }));

  expect(JSON.stringify(farm.export())).not.toContain('Borrar');
});

test.each([
  ['produce', ['TratamientosPostCosecha 8001']],
  ['vehicle', []],
])('a store’s treatment that was really of %s leaves its old block', (target, held) => {
  const farm = farmWith(fumigation);

  const { activities } = registerAfter(farm, () => farm.edit('records', 'record', { target }));

  expect(Object.keys(activities)).toEqual(held);
});

test.each([
  ['its efficacy', 'records', 'record', { efficacy: null }],
  ['its applicator’s number', 'people', 'applicator', { ropoNumber: '' }],
  ['a machine that SIEX can name', 'machines', 'sprayer', { handHeld: false }],
])('a record that loses %s is withdrawn', (_, ...edit) => {
  const farm = farmWith(fumigation);

  expect(registerAfter(farm, () => farm.edit(...edit)).activities).toEqual({});
});

test('the summary counts a record that is withdrawn for what it has lost', () => {
  const farm = farmWith(fumigation);
  farm.sync();

  farm.edit('records', 'record', { efficacy: null });
  farm.sync();

  expect(farm.summary().withdrawnCount).toBe(1);
});

test('the summary counts no record that was never complete', () => {
  const farm = farmWith({ ...fumigation, efficacy: null });
  farm.sync();

  expect(farm.summary().withdrawnCount).toBe(0);
});

test('a record is withdrawn though its applicator and machine were deleted after it', () => {
  const farm = farmWith(fumigation);

  const { activities } = registerAfter(farm, () => {
    farm.delete('records', 'record');
    farm.delete('people', 'applicator');
    farm.delete('machines', 'sprayer');
  });

  expect(activities).toEqual({});
});

test('a record and then its plot are deleted, and both are withdrawn', () => {
  const farm = farmWith(aHarvest());

  const register = registerAfter(farm, () => {
    farm.delete('records', 'record');
    farm.delete('plots', 'north');
  });

  expect(register).toEqual(new Register());
});

test('a sowing that is taken back is withdrawn as a parcel', () => {
  const farm = farmWith(aHarvest());
  farm.editPlot('north', { kind: 'planting', from: '2027-02-01', changes: { crop: 'barley' } });

  const { parcels } = registerAfter(farm, () =>
    farm.editPlot('north', { kind: 'removal', from: '2027-02-01' }),
  );

  expect(Object.keys(parcels)).toEqual(['4001']);
});

test('a harvest that was not sold after all loses its sale', () => {
  const farm = farmWith(aHarvest({ buyer: 'Almazara' }));

  const { activities } = registerAfter(farm, () => farm.edit('records', 'record', { buyer: '' }));

  expect(Object.keys(activities)).toEqual(['Cosecha 8001']);
});

test('a stay that a moved boundary puts in one campaign is withdrawn from the other', () => {
  const farm = farmWith(aGrazing({ date: '2026-11-15', endDate: '2027-01-20' }));

  const { activities } = registerAfter(farm, () => farm.endCampaignOn(2026, '2026-08-31'));

  expect(Object.values(activities)).toMatchObject([
    { FechaInicio: '15/11/2026', FechaFin: '20/01/2027' },
  ]);
});

test('a stay that only its campaign’s closing had ended is withdrawn when that reopens', () => {
  const farm = farmWith(aGrazing({ date: '2026-11-15' }));
  farm.close(2026);

  expect(registerAfter(farm, () => farm.reopen(2026)).activities).toEqual({});
});

test('a plan for next year’s two crops is one activity once its campaign is closed', () => {
  const plots = bothPlots.map((id) => aPlot({ id, sigpacRef }));
  const farm = farmWith(aFertiliserPlan({ date: '2026-12-15', plotIds: bothPlots }), plots);
  farm.editPlot('north', { kind: 'planting', from: '2027-02-01', changes: { crop: 'barley' } });

  expect(Object.keys(registerAfter(farm, () => farm.close(2026)).activities)).toEqual([
    'PlanAbonado 8001',
  ]);
});

test.each([
  ['edit', { kg: '1' }],
  ['delete', undefined],
])('an unsent “%s” leaves the record in the register', (method, changes) => {
  const farm = farmWith(aHarvest());
  farm.edit('records', 'record', { kg: '9000' });
  const register = new Register().receive(farm.export());

  farm[method]('records', 'record', changes);

  expect(register.receive(farm.exportWithNoSignal()).activities).toMatchObject({
    'Cosecha 8001': { Cantidad: 9000 },
  });
});

test('a deleted record with a two-line note is withdrawn in a valid file', () => {
  const farm = farmWith({ ...fumigation, notes: 'Two\nlines' });
  farm.sync();
  farm.delete('records', 'record');

  const file = farm.export();

  expect(JSON.stringify(file)).toContain('"Borrar":true');
  expect(faultsIn(file)).toEqual([]);
});

test('work older than its plot starts the parcel in the later year’s file too', () => {
  const plots = [aPlot({ sigpacRef, planting: { from: '2027-01-01' } })];
  const farm = farmWith(aHarvest({ date: '2026-11-20' }), plots);
  farm.save('records', aHarvest());

  expect(new Register().receive(...farm.exportAll()).parcels).toMatchObject({
    4001: { FechaInicio: '20/11/2026' },
  });
});

test('a closed file withdraws the same after an edit of a plot that only a deleted record named', () => {
  const plots = [aPlot({ sigpacRef, planting: { from: '2027-01-01' } })];
  const farm = farmWith(aHarvest({ date: '2026-12-20' }), plots);
  farm.delete('records', 'record');
  farm.close(2026);
  const atClosing = JSON.stringify(farm.export(2026));

  farm.correctPlot('north', { areaHa: '1', crop: 'barley' });

  expect(atClosing).toContain('"Borrar":true');
  expect(JSON.stringify(farm.export(2026))).toBe(atClosing);
});

test('a closed file that withdraws a mistaken sowing leaves the next year’s sowing alone', () => {
  const plots = [aPlot({ sigpacRef, planting: { from: '2026-01-01' } })];
  const farm = farmWith(aHarvest({ date: '2026-07-01' }), plots);
  farm.editPlot('north', { kind: 'planting', from: '2026-02-01', changes: { crop: 'barley' } });
  farm.sync();
  farm.editPlot('north', { kind: 'removal', from: '2026-02-01' });
  farm.close(2026);
  const atClosing = farm.export(2026);

  farm.editPlot('north', { kind: 'planting', from: '2027-02-01', changes: { crop: 'oats' } });
  farm.save('records', aHarvest({ date: '2027-07-01' }));
  const { parcels } = new Register().receive(farm.export(2027), farm.export(2026));

  expect(Object.values(parcels).map(({ FechaInicio }) => FechaInicio)).toContain('01/02/2027');
  expect(farm.export(2026)).toEqual(atClosing);
});

test('a record that is deleted after a slip in its year is withdrawn by the file that held it', () => {
  const farm = farmWith(aHarvest({ date: '2027-01-05' }));

  const { activities } = registerAfter(farm, () => {
    farm.edit('records', 'record', { date: '2025-01-05' });
    farm.sync();
    farm.delete('records', 'record');
  });

  expect(activities).toEqual({});
});

test.each(['record', 'seed'])(
  'a sowing that was filed with its day’s treated seed is withdrawn on deleting the %s',
  (id) => {
    const farm = farmWith(aWork({ task: 'sowing' }), [aPlot({ sigpacRef })]);
    farm.save('records', aTreatedSeed({ id: 'seed' }));

    const { activities } = registerAfter(farm, () => farm.delete('records', id));

    expect(activities).toEqual({});
  },
);

describe('a crop that is started on two plots', () => {
  const barley = (id) => aPlot({ id, sigpacRef, planting: { crop: 'barley' } });
  const edit = { kind: 'planting', from: '2027-03-01', changes: { crop: 'sunflower' } };
  const harvested = () =>
    farmWith(aHarvest({ plotIds: bothPlots, date: '2027-09-01' }), bothPlots.map(barley));
  const withdrawnBy = (farm) =>
    farm.export().CUADERNO[0].ActividadesExplotacion.Cosecha.filter(({ Borrar }) => Borrar);

  test('at once withdraws nothing, since no file held them with different crops', () => {
    const farm = harvested();

    savePlotEdit(farm.local, { farmId: 'farm', plotIds: bothPlots, edit });

    expect(withdrawnBy(farm)).toEqual([]);
  });

  test('one after the other withdraws the part that a file could have held in between', () => {
    const farm = harvested();

    for (const plotId of bothPlots) farm.editPlot(plotId, edit);

    expect(withdrawnBy(farm)).toHaveLength(1);
  });
});
