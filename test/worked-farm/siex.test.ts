import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { faultsIn } from '../siex/descriptorRules';
import { workedBook } from './workedFarm';

// An id is the record's serial and its part. The olives are two varieties, so their records have two parts.

const exported = [2026, 2027].map((year) => buildSiex(workedBook(year), []));
const files = exported.map(({ json }) => JSON.parse(json));
const block = (name) =>
  files.flatMap(({ CUADERNO }) => CUADERNO[0].ActividadesExplotacion[name] ?? []);

const [llano, loma, grande, chico] = [1001, 2001, 3001, 4001].map((id) => ({ CodigoDGCAjena: id }));
const on = (parcel, Superficie) => ({ ...parcel, Superficie });
const allWheat = [on(llano, 6), on(loma, 2)];
const [m3, litres, kilos, perHa, kilosPerHa, litresPerHa, m3PerHa, tonnesPerHa] = [
  3, 4, 5, 16, 17, 18, 19, 29,
];

test('both years’ files keep the Descriptor’s rules', () => {
  expect(files.flatMap(faultsIn)).toEqual([]);
});

test('only the growth stage, the trailer’s treatment and a water’s analysis are missing', () => {
  expect(exported.flatMap(({ leftOut }) => leftOut.map(({ record }) => record.id))).toEqual([
    'flowering',
    'trailer',
  ]);
  expect(exported.flatMap(({ omissions }) => omissions)).toEqual(['waterAnalysis']);
});

test('each plot is a parcel', () => {
  const inBaena = { Provincia: '14', Municipio: '007', FechaInicio: '01/01/2026' };
  const wheat = { ...inBaena, Poligono: 12, Cultivo: 1, SistemaExplotacion: 'S' };
  const olives = { ...inBaena, Poligono: 15, Cultivo: 101, SistemaExplotacion: 'R' };

  expect(files[0].CUADERNO[0].DatosExplotacion.AltaDGC).toMatchObject([
    { ...on(llano, 6), ...wheat, Parcela: 101, Recinto: 1 },
    { ...on(loma, 2), ...wheat, Parcela: 102, Recinto: 3 },
    { ...on(grande, 10), ...olives, Parcela: 40, Recinto: 1 },
    { ...on(chico, 2.5), ...olives, Parcela: 41, Recinto: 2 },
  ]);
});

test('treatments and traps have their doses a hectare, on the areas treated', () => {
  const copper = (Dosis) => [{ NumRegistro: 'ES-00101', Dosis, Unidad: kilosPerHa }];
  const traps = { TipoMedida: 14, Cantidad: 40, Unidad: perHa };

  expect(block('TratamFito')).toMatchObject([
    { IdAjenaTratamFito: 103001, DGCs: [on(grande, 10)], ProductosFito: copper(3) },
    { IdAjenaTratamFito: 103002, DGCs: [on(chico, 2.5)], ProductosFito: copper(3) },
    { IdAjenaTratamFito: 107001, DGCs: [on(grande, 10)], OtrasActuacionesFito: traps },
    { IdAjenaTratamFito: 107002, DGCs: [on(chico, 2.5)], OtrasActuacionesFito: traps },
    { IdAjenaTratamFito: 204001, DGCs: [on(grande, 8)], ProductosFito: copper(2.5) },
    {
      IdAjenaTratamFito: 205001,
      HoraTratamiento: '09:15:00',
      DGCs: allWheat.map((parcel) => ({ ...parcel, EstadoFenologico: 4 })),
      ProductosFito: [
        { Dosis: 0.02, Unidad: kilosPerHa },
        { Dosis: 1.25, Unidad: litresPerHa },
      ],
      ProblematicaFito: {
        MalasHierbas: { TipoMalaHierba: [72] },
        Enfermedades: { TipoEnfermedad: [415] },
      },
    },
  ]);
});

test('fertiliser has its dose, and its N, P₂O₅ and K₂O in %, which for slurry is a tenth of its kg/m³', () => {
  const figures = block('Fertilizacion').map(
    ({ DGCs, AplicacionMaterialFertilizante: applied, MaterialFertilizante: material }) => [
      DGCs,
      applied.Dosis,
      applied.Unidad,
      ...material.Macronutrientes.slice(0, 3).map(({ Porcentaje }) => Porcentaje),
    ],
  );

  expect(figures).toEqual([
    [[on(grande, 10)], 20, tonnesPerHa, 0.8, 0.4, 1.1],
    [[on(chico, 2.5)], 20, tonnesPerHa, 0.8, 0.4, 1.1],
    [allWheat, 20, m3PerHa, 0.4, 0.2, 0.25],
    [[on(llano, 6)], 200, kilosPerHa, 27, 0, 0],
    [[on(grande, 10)], 15, tonnesPerHa, 0.8, 0.4, 1.1],
    [[on(grande, 10)], 50, litresPerHa, 5, 2, 4],
    [[on(chico, 2.5)], 50, litresPerHa, 5, 2, 4],
  ]);
});

test('the fertigation has 75 m³ of water on the small grove, with no analysis', () => {
  expect(block('Fertilizacion').at(-1).Fertirrigacion).toMatchObject({
    SistemaRiego: 6,
    Cantidad: 75,
    Unidad: 3,
    DosisN: 0,
    DosisP: 0,
  });
});

test('a plan’s needs are a hectare’s, and so whole in each part', () => {
  expect(
    block('PlanAbonado').map((plan) => [
      plan.DGCs,
      plan.NecesidadUFN,
      plan.NecesidadUFP2O5,
      plan.NecesidadUFK2O,
      plan.ObjetivoProduccion,
    ]),
  ).toEqual([
    [[grande], 165, 85, 225, 4500],
    [[chico], 165, 85, 225, 4500],
    [[llano, loma], 140, 60, 55, 5000],
    [[grande], 125, 65, 170, 4000],
    [[chico], 125, 65, 170, 4000],
  ]);
});

test('water is shared by area', () => {
  expect(
    block('Riego').map(({ DGCs, Cantidad, UnidadMedida }) => [...DGCs, Cantidad, UnidadMedida]),
  ).toEqual([
    [on(grande, 5), 2500, m3],
    [on(grande, 5), 2500, m3],
    [on(grande, 10), 3000, m3],
    [on(chico, 2.5), 750, m3],
    [on(grande, 10), 4000, m3],
    [on(chico, 2.5), 1000, m3],
  ]);
});

test.each(['Cosecha', 'ComercializacionVD'])('%s has each variety’s kilos', (name) => {
  expect(block(name)).toMatchObject([
    { FechaInicio: '20/11/2026', DGCs: [grande], Cantidad: 40000, Unidad: kilos },
    { FechaInicio: '20/11/2026', DGCs: [chico], Cantidad: 10000, Unidad: kilos },
    { FechaInicio: '10/06/2027', DGCs: [llano, loma], Cantidad: 36000, Unidad: kilos },
  ]);
});

test('a sale names its produce, its papers and its buyer', () => {
  expect(block('ComercializacionVD')).toMatchObject([
    { IdAjenaVenta: 116501, ProductoVegetal: 1, NumFactura: '000457', NumLote: 'AC-26-1' },
    { IdAjenaVenta: 116502, IdComprador: 'J99216582', RazonSocial: 'Almazara San Isidro' },
    { IdAjenaVenta: 211501, ProductoVegetal: 85, NumRegDigital: '20.004321/CO' },
  ]);
});

test('the sowing is of 1,600 kg of the farm’s own treated seed', () => {
  expect(block('SiembraPlantacion')).toMatchObject([
    {
      FechaInicio: '10/11/2026',
      DGCs: [llano, loma],
      Cantidad: 1600,
      MaterialTratado: true,
      MaterialAdquirido: false,
    },
  ]);
});

test('that seed was dressed with 3.2 litres', () => {
  expect(block('UsoSemillaTratada')).toMatchObject([
    {
      DGCs: allWheat,
      Cantidad: 1600,
      NumeroLote: '3/12',
      ProductosFito: [{ Cantidad: 3.2, Unidad: litres }],
    },
  ]);
});

test('the store’s 900 m³ had 1.8 litres', () => {
  expect(block('TratamientosEdifInstalaciones')).toMatchObject([
    { Edificaciones: [{ IdEdificacion: 7001, Volumen: 900 }], ProductosFito: [{ Cantidad: 1.8 }] },
  ]);
});

test('the 36 t of grain are 36,000 kg, with 0.72 litres', () => {
  expect(block('TratamientosPostCosecha')).toMatchObject([
    { ProductoVegetal: 85, Cantidad: 36000, ProductosFito: [{ Cantidad: 0.72 }] },
  ]);
});

test('the sheep are in each year for its days, under the farm’s REGA', () => {
  const Animales = [{ REGA: 'ES140070000123', Numero: 120, Especie: 3 }];

  expect(block('Pastoreo')).toMatchObject([
    { FechaInicio: '01/12/2026', FechaFin: '31/12/2026', DGCs: [grande], Animales },
    { FechaInicio: '01/12/2026', FechaFin: '31/12/2026', DGCs: [chico], Animales },
    { FechaInicio: '01/01/2027', FechaFin: '20/01/2027', DGCs: [grande], Animales },
    { FechaInicio: '01/01/2027', FechaFin: '20/01/2027', DGCs: [chico], Animales },
  ]);
});

test('tillage is the only field work', () => {
  expect(block('LaboresCulturales')).toMatchObject([
    { FechaInicio: '22/10/2026', TipoLabor: 1, DGCs: [llano, loma] },
  ]);
});

test('an analysis has a part for each crop and variety', () => {
  expect(
    block('Analitica').map(({ NumBoletin, MaterialAnalizado, DGCs }) => [
      NumBoletin,
      MaterialAnalizado,
      ...DGCs,
    ]),
  ).toEqual([
    ['S-26/0412', 3, llano, loma],
    ['S-26/0412', 3, grande],
    ['S-26/0412', 3, chico],
    ['R-26/0977', 2, grande],
    ['R-26/0977', 2, chico],
    ['R-27/0311', 2, llano, loma],
  ]);
});
