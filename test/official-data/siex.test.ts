import { findCrop } from '@notebook/domain/crops/crops';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';
import { forageCodes, produceCodes } from '@notebook/domain/siex/produceCodes';
import Ajv from 'ajv';
import { ensureString } from 'ensure-string';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { demoFarms } from '../../dev/demo/demoFarms';
import { anyFiles } from '../siex/anyFiles';
import { faultsIn } from '../siex/descriptorRules';
import { runsOf } from '../siex/runs';
import { officialFile } from './officialData';
import { officialTable, siexCatalogue } from './officialTables';

const files = demoFarms('2027-08-31')
  .flatMap((farm) =>
    farm.calendar.campaigns.map((campaign) => buildSiex(campaignBookOf(farm, campaign), []).json),
  )
  .filter((json) => json !== null)
  .map((json) => JSON.parse(json));

/** Every value of a field, at any depth of any file. */
function valuesOf(field) {
  const values = [];
  JSON.stringify(files, (key, value) => (key === field && values.push(value), value));
  return [...new Set(values.flat())];
}

const text = ensureString(readFileSync(officialFile('data', 'siex', 'cue-schema-3.11.4.json')));
// The schema repeats its ids, which a strict validator refuses.
const validate = new Ajv({ strict: false }).compile(
  JSON.parse(text, (key, value) => (key === '$id' ? undefined : value)),
);

const schemaErrorsIn = (file) => (validate(file) ? [] : validate.errors);

test('the demo farms’ files pass the official schema and the Descriptor’s rules', () => {
  expect(files.flatMap(schemaErrorsIn)).toEqual([]);
  expect(files.flatMap(faultsIn)).toEqual([]);
});

test('a file passes the official schema whatever was typed, edited or deleted', () => {
  fc.assert(
    fc.property(anyFiles, (generated) => {
      expect(generated.flatMap(schemaErrorsIn)).toEqual([]);
    }),
    runsOf(200),
  );
});

test('each produce that a sale may name is a live one of its crop', () => {
  const official = officialTable('siex', 'catalogues', 'PROD_VEGETAL.csv')
    .filter((row) => !row['Fecha de baja'])
    .map((row) => `${row['Código SIEX']} ${row.Id}`);
  // The list has sugar beet's produce under beet in general.
  const cropCodeOf = (crop) => (crop === 'sugar-beet' ? 82 : findCrop(crop).siexCode);

  const unknown = [...Object.entries(produceCodes), ...Object.entries(forageCodes)].filter(
    ([crop, code]) => !official.includes(`${cropCodeOf(crop)} ${code}`),
  );

  expect(unknown).toEqual([]);
});

test('between them the demo farms have every block that the app writes', () => {
  const blocks = new Set(valuesOf('ActividadesExplotacion').flatMap(Object.keys));

  expect([...blocks].sort()).toEqual([
    'Analitica',
    'ComercializacionVD',
    'Cosecha',
    'Fertilizacion',
    'LaboresCulturales',
    'Pastoreo',
    'PlanAbonado',
    'Riego',
    'SiembraPlantacion',
    'TratamFito',
    'TratamientosEdifInstalaciones',
    'TratamientosPostCosecha',
    'UsoSemillaTratada',
  ]);
});

test.each(
  Object.entries({
    Cultivo: 'PRODUCTOS',
    CultivoPrecedente: 'PRODUCTOS',
    Producto: 'PRODUCTOS',
    ProductoVegetal: 'PROD_VEGETAL',
    SistCultivo: 'SIST_CULTIVO',
    SistemaExplotacion: 'SIST_EXPLOTACION',
    TipoPlaga: 'PLAGAS',
    TipoEnfermedad: 'ENFERMEDADES',
    TipoMalaHierba: 'MALAS_HIERBAS',
    JustAct: 'JUSTIFICACION_ACTUACION',
    Eficacia: 'EFICACIA_TRATAMIENTO',
    TipoProducto: 'TIPO_PRODFITO',
    TipoMedida: 'TIPO_MEDIDA_FITOSANITARIA',
    EstadoFenologico: 'EST_FENOLOGICO',
    Tratamiento: 'TIPO_TRATAMIENTO',
    Unidad: 'UNIDADES_MEDIDA',
    UnidadMedida: 'UNIDADES_MEDIDA',
    UnidadDosisN: 'UNIDADES_MEDIDA',
    Material: 'MAT_FERTI',
    TipoMacroN: 'MACRONUTRIENTES',
    TipoFertilizacion: 'TIPO_FERITILIZACION',
    MetodoFertilizacion: 'METODO_APLICACION_FERTILIZANTE',
    TipoBPF: 'BUENAS_PRACTICAS_AMBITOS',
    SistemaRiego: 'SIST_RIEGO',
    IdOrigenAgua: 'ORIGEN_AGUA_RIEGO',
    Especie: 'ESPECIE_ANIMAL',
    TipoLabor: 'TIPO_LABOR',
    MaterialAnalizado: 'MATERIAL_ANALIZADO',
    TipoAnalisis: 'TIPO_ANALISIS',
  }),
)('every %s is a live code of %s', (field, name) => {
  const catalogue = siexCatalogue(name);

  expect(valuesOf(field)).not.toEqual([]);
  expect(valuesOf(field).filter((code) => catalogue.row(code).length === 0)).toEqual([]);
});

test('every parcel is in a municipality that SIGPAC has', () => {
  const municipalities = officialTable('siex', 'catalogues', 'MUNICIPIO_SIGPAC.csv').map((row) =>
    Object.values(row).slice(0, 2).join(':'),
  );

  const unknown = valuesOf('AltaDGC').filter(
    ({ Provincia, Municipio }) => !municipalities.includes(`${Provincia}:${Municipio}`),
  );

  expect(unknown).toEqual([]);
});
