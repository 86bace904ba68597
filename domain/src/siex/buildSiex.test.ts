import {
  aCampaign,
  aFarm,
  aFertiliser,
  aGrazing,
  aHarvest,
  aMachine,
  aNotebook,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { changePlotFrom, startPlanting } from '../farms/plotChanges';
import { campaignBookOf } from '../notebook/campaignBook';
import { buildSiex } from './buildSiex';

const sigpacRef = '37:70:0:0:503:51:1';
const north = aPlot({ sigpacRef, serial: 3 });
const south = aPlot({
  id: 'south',
  sigpacRef,
  serial: 4,
  planting: { areaHa: '7.5', variety: 'Filon' },
});

function exportOf(records, formerVersions = [], fields = {}) {
  const notebook = aNotebook({
    farm: aFarm({ reaCode: 'ES370000000001', province: 37 }),
    plots: [north, south, aPlot({ id: 'paddy', sigpacRef, planting: { crop: 'rice' } })],
    people: [aPerson({ ropoNumber: '070000001SU' })],
    machines: [aMachine({ registerNumber: '370000000001' })],
    records,
    ...fields,
  });
  const { json, leftOut } = buildSiex(campaignBookOf(notebook, aCampaign()), formerVersions);
  const file = JSON.parse(json)?.CUADERNO[0];
  return { file, ...file?.ActividadesExplotacion, lacks: leftOut.flatMap((one) => one.lacks) };
}

function aFullTreatment({ line, ...fields } = {}) {
  const details = {
    applicatorId: 'applicator',
    machineId: 'sprayer',
    efficacy: 'good',
    justification: 'threshold',
  };
  return aTreatment({
    ...details,
    ...fields,
    line: { pestCode: { list: 'pests', code: 93 }, ...line },
  });
}

test('the region is the INE’s code for the farm’s province', () => {
  expect(exportOf([]).file.CAExplotacion).toBe('07');
});

test('a farm with no REA code gets no file', () => {
  expect(exportOf([], [], { farm: aFarm() }).file).toBeUndefined();
});

test('a dose in % goes as kilos a hectare', () => {
  const line = { doseValue: '0.3', doseUnit: '%', totalProduct: '6', totalMeasure: 'kg' };

  const [{ ProductosFito }] = exportOf([aFullTreatment({ line })]).TratamFito;

  expect(ProductosFito).toEqual([
    { TipoProducto: 1, NumRegistro: 'ES-00000', Dosis: 2.4, Unidad: 17 },
  ]);
});

test('7.5 g/ha, which three decimals would spoil, goes as a quantity', () => {
  const treatment = aFullTreatment({
    plotIds: ['south'],
    areaHa: '4',
    line: { totalProduct: '0.03', totalMeasure: 'kg' },
  });

  expect(exportOf([treatment]).TratamFito[0].ProductosFito).toMatchObject([
    { Cantidad: 0.03, Unidad: 5 },
  ]);
});

test('a harvest of two varieties is split by area, with ids from its serial', () => {
  const { Cosecha } = exportOf([
    aHarvest({ serial: 12, plotIds: ['south', 'north'], kg: '40000' }),
  ]);

  expect(Cosecha).toMatchObject([
    {
      IdAjenaCosecha: 12001,
      Cantidad: 10000,
      FechaInicio: '01/06/2027',
      DGCs: [{ CodigoDGCAjena: 3001 }],
    },
    { IdAjenaCosecha: 12002, Cantidad: 30000, DGCs: [{ CodigoDGCAjena: 4001 }] },
  ]);
});

test('a part that an edit removed is withdrawn', () => {
  const before = aHarvest({ serial: 12, plotIds: ['north', 'south'] });

  const { Cosecha } = exportOf([{ ...before, plotIds: ['north'] }], [before]);

  expect(Cosecha.map(({ IdAjenaCosecha, Borrar }) => [IdAjenaCosecha, Borrar])).toEqual([
    [12001, undefined],
    [12002, true],
  ]);
});

test.each([
  ['unsent', aFullTreatment({ syncState: 'local', serial: null })],
  ['efficacy', aFullTreatment({ efficacy: null })],
  ['catalogueCode', aFullTreatment({ line: { pestCode: null } })],
  ['applicator', aFullTreatment({ applicatorId: null })],
  ['drainedOn', aFullTreatment({ crop: 'rice', plotIds: ['paddy'] })],
  [
    'authorisationCode',
    aFullTreatment({ line: { origin: { kind: 'outside', reason: 'emergency-authorisation' } } }),
  ],
  ['endDate', aGrazing({ regaCode: 'ES370700000001' })],
  [
    'density',
    aFertiliser({
      kind: 'amendment',
      materialClass: 3,
      doseUnit: 'm3/ha',
      compositionUnit: 'kg/m3',
    }),
  ],
])('a record is left out, and nothing invented, for “%s”', (lack, record) => {
  const { lacks, file } = exportOf([record]);

  expect(lacks).toEqual([lack]);
  expect(file.ActividadesExplotacion).toEqual({});
});

test('a parcel has the reference of the record’s day, and starts with its crop', () => {
  const sown = startPlanting(north, '2027-03-01', { crop: 'barley' }, []);
  const plots = [changePlotFrom(sown, '2027-07-01', { sigpacRef: '37:70:0:0:503:51:2' }, [])];
  const records = ['2027-02-01', '2027-06-01', '2027-07-01'].map((date) => aHarvest({ date }));

  expect(exportOf(records, [], { plots }).file.DatosExplotacion.AltaDGC).toMatchObject([
    { Recinto: 1, FechaInicio: '01/01/2026' },
    { Recinto: 1, FechaInicio: '01/03/2027' },
    { Recinto: 2, FechaInicio: '01/03/2027' },
  ]);
});

test('a record that was moved to the next campaign and deleted there adds nothing to this one', () => {
  const first = aHarvest();

  expect(exportOf([], [first, { ...first, date: '2028-01-05' }]).Cosecha).toBeUndefined();
});

test('a record that was moved here from the next campaign takes no later sowing with it', () => {
  const record = aHarvest();
  const former = [{ ...record, date: '2028-06-01' }];
  const plots = [startPlanting(north, '2028-03-01', { crop: 'barley' }, []), south];

  expect(exportOf([record], former, { plots })).toEqual(exportOf([record], former));
});
