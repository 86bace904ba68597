import { exportOf, north, onPlot } from '../../../test/siex/exportOf';
import {
  aFarm,
  aFertiliser,
  aGrazing,
  aHarvest,
  anIrrigation,
  aTreatment,
} from '../../../test/support/builders';
import { aMeasure, aStoreTreatment, aWork } from '../../../test/support/recordBuilders';
import { changePlotFrom, startPlanting } from '../farms/plotChanges';

const details = {
  applicatorId: 'applicator',
  machineId: 'sprayer',
  efficacy: 'good',
  justification: 'threshold',
};
const weevils = { list: 'pests', code: 33 };
const rats = { list: 'regulators', code: 55 };

const aFullMeasure = (fields) => aMeasure({ ...details, pestCode: weevils, ...fields });
const aFumigation = (fields) =>
  aStoreTreatment({ ...details, targetCode: 85, regNo: '1', pestCode: weevils, ...fields });

function aFullTreatment({ line, ...fields } = {}) {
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
  expect(exportOf([], { farm: aFarm() }).file).toBeUndefined();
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
  ['machine', aFullTreatment({ machineId: null })],
  ['machine', aFullMeasure({ measure: 'tilling-weeds', machineId: null })],
  ['unlistedPest', aFumigation({ pestCode: rats, efficacy: null })],
  ['targetCode', aFumigation({ target: 'produce', targetCode: 10000 })],
  ['smallerAmount', aFumigation({ target: 'produce', amountTreated: '1000' })],
  ['amount', aFumigation({ totalProduct: '0.004' })],
  ['sowingDetails', aWork({ task: 'sowing', plotIds: ['paddy'] })],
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

test('a record on a plot whose enclosure is not known is left out', () => {
  const plots = [{ ...north, sigpacRef: '37:70:0:0:503:51:0' }];
  expect(exportOf([aHarvest()], { plots }).lacks).toEqual(['sigpacRef']);
});

test('a parcel has the reference of the record’s day, and starts with its crop', () => {
  const sown = startPlanting(north, '2027-03-01', { crop: 'barley' }, []);
  const plots = [changePlotFrom(sown, '2027-07-01', { sigpacRef: '37:70:0:0:503:51:2' }, [])];
  const records = ['2027-02-01', '2027-06-01', '2027-07-01'].map((date) => aHarvest({ date }));

  expect(exportOf(records, { plots }).file.DatosExplotacion.AltaDGC).toMatchObject([
    { Recinto: 1, FechaInicio: '01/01/2026' },
    { Recinto: 1, FechaInicio: '01/03/2027' },
    { Recinto: 2, FechaInicio: '01/03/2027' },
  ]);
});

describe('text', () => {
  const remarksOf = (notes) => exportOf([aFullTreatment({ notes })]).TratamFito[0].Observaciones;

  test('of two lines goes on one', () => {
    expect(remarksOf('Windy.\r\nStopped at noon.')).toBe('Windy. Stopped at noon.');
  });

  test('is cut before an emoji that would pass the limit', () => {
    expect(remarksOf(`${'x'.repeat(149)}🌾`)).toBe('x'.repeat(149));
  });
});

describe('figures', () => {
  test('1,260,000 kg of beet go as 1,260 t', () => {
    expect(exportOf([aHarvest({ kg: '1260000' })]).Cosecha).toMatchObject([
      { Cantidad: 1260, Unidad: 6 },
    ]);
  });

  test('0.02 kg/ha on 0.2 ha keeps its dose and its area', () => {
    const line = { totalProduct: '0.004', totalMeasure: 'kg' };

    expect(exportOf([aFullTreatment({ areaHa: '0.2', line })]).TratamFito).toMatchObject([
      { DGCs: [{ Superficie: 0.2 }], ProductosFito: [{ Dosis: 0.02, Unidad: 17 }] },
    ]);
  });

  test('0.125 t/ha of fertiliser go as 125 kg/ha', () => {
    const record = aFertiliser({
      kind: 'amendment',
      materialClass: 14,
      dose: '0.125',
      doseUnit: 't/ha',
    });

    expect(exportOf([record]).Fertilizacion[0].AplicacionMaterialFertilizante).toMatchObject({
      Dosis: 125,
      Unidad: 17,
    });
  });

  test('0.004 m³ of water go as 4 litres', () => {
    expect(exportOf([anIrrigation({ system: 'drip', m3: '0.004' })]).Riego).toMatchObject([
      { Cantidad: 4, UnidadMedida: 4 },
    ]);
  });

  test('a plot of 0.125 ha and the work on all of it are 0.12 ha', () => {
    const { file, TratamFito } = exportOf(
      [aFullTreatment({ areaHa: '0.125' })],
      onPlot({ areaHa: '0.125' }),
    );

    expect([...file.DatosExplotacion.AltaDGC, ...TratamFito[0].DGCs]).toMatchObject([
      { Superficie: 0.12 },
      { Superficie: 0.12 },
    ]);
  });

  test('40 m² of a plot are 0.01 ha, since no area would mean all of it', () => {
    expect(exportOf([aFullTreatment({ areaHa: '0.004' })]).TratamFito[0].DGCs).toMatchObject([
      { Superficie: 0.01 },
    ]);
  });
});

test('rats in produce go among the regulators and others', () => {
  const { TratamientosPostCosecha } = exportOf([
    aFumigation({ target: 'produce', pestCode: rats }),
  ]);

  expect(TratamientosPostCosecha[0].ProblematicaFito).toEqual({
    ReguladoresOtros: { TipoRegulador: [55] },
  });
});

test.each([
  ['a measure', aFullMeasure({ machineId: null })],
  [
    'a product',
    aFullTreatment({ machineId: null, line: { productName: 'Difusor CM', totalMeasure: 'units' } }),
  ],
])('pheromones hung with no machine, as %s, are applied by hand', (_, record) => {
  expect(exportOf([record]).TratamFito[0].IdentificadorAplicador[0].EquipoAplicador).toEqual({
    IdEquipoAplicador: 'Aplicación manual',
    AplicacionManual: true,
  });
});

test.each([
  ['pheromones', '4', { TipoMedida: 15, Cantidad: 10, Unidad: 11 }],
  ['traps', '4', { TipoMedida: 14, Cantidad: 4, Unidad: 16 }],
  ['natural-enemies', '1250000', { TipoMedida: 1, Cantidad: 125, Unidad: 15 }],
  ['solarisation', '4', { TipoMedida: 10 }],
])(
  '%s at %s a hectare on 2.5 ha go in a unit that SIEX has for them, or in none',
  (measure, intensity, filed) => {
    expect(
      exportOf([aFullMeasure({ measure, intensity })]).TratamFito[0].OtrasActuacionesFito,
    ).toEqual(filed);
  },
);
