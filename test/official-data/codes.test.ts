import { commonPests } from '@notebook/domain/catalogue/commonPests';
import { fertiliserMaterials } from '@notebook/domain/codes/fertiliserMaterials';
import { landUses } from '@notebook/domain/codes/landUses';
import { provinces } from '@notebook/domain/codes/provinces';
import * as siex from '@notebook/domain/siex/siexCodes';
import { foldText } from '@notebook/domain/values/text';

import { officialTable, shareAWord, siexCatalogue } from './officialTables';

test.each([
  ['PROVINCIA', provinces.map(({ number, name }) => ({ code: number, name: { es: name } }))],
  ['USO_SIGPAC', landUses],
  ['MAT_FERTI', fertiliserMaterials],
])('each of our codes from %s is in force and has a like name', (catalogue, ours) => {
  const official = siexCatalogue(catalogue);
  expect(ours.filter(({ code, name }) => !shareAWord(name.es, official.row(code)[1]))).toEqual([]);
});

test('no land use or class of fertiliser is missing', () => {
  expect(landUses).toHaveLength(siexCatalogue('USO_SIGPAC').size);
  expect(fertiliserMaterials).toHaveLength(siexCatalogue('MAT_FERTI').size);
});

test.each([
  ['Jaén', 'Andalucía'],
  ['Teruel', 'Aragón'],
  ['Soria', 'Castilla y León'],
  ['Toledo', 'La Mancha'],
  ['Lleida', 'Cataluña'],
  ['Alicante', 'Valenciana'],
  ['Badajoz', 'Extremadura'],
  ['Lugo', 'Galicia'],
  ['Las Palmas', 'Canarias'],
  ['Álava', 'País Vasco'],
  ...['Asturias', 'Illes Balears', 'Cantabria', 'Madrid', 'Murcia', 'Navarra', 'La Rioja'].map(
    (name) => [name, name],
  ),
])('the region code of %s is that of %s', (province, region) => {
  const code = provinces.find(({ name }) => name === province)?.regionCode;
  const regions = officialTable('siex', 'catalogues', 'COMUNIDAD_AUTONOMA.csv');
  expect(regions.find((row) => row['Código INE'] === code)?.Descripción).toContain(region);
});

test.each([
  ['pests', 'PLAGAS'],
  ['diseases', 'ENFERMEDADES'],
  ['weeds', 'MALAS_HIERBAS'],
  ['regulators', 'REGULADORES_CRECIMIENTO'],
])('each of our %s is the same organism in %s', (list, catalogue) => {
  const official = siexCatalogue(catalogue);
  const wrong = commonPests
    .filter(({ code }) => code.list === list)
    .map((pest) => ({ ...pest, theirs: official.row(pest.code.code).slice(2, 4).join(' ') }))
    .filter(({ name, scientificName, theirs }) =>
      scientificName ? !theirs.includes(scientificName) : !shareAWord(name.es, theirs),
    );
  expect(wrong).toEqual([]);
});

/** For each of our choices that has a code, in order, words that its official name must hold. */
// prettier-ignore
const meanings = [
  ['SIST_CULTIVO', siex.coverCodes, ['aire libre', 'malla', 'no accesible', 'invernadero']],
  ['SIST_RIEGO', siex.irrigationSystemCodes, ['gravedad', 'fija', 'movil', 'micro', 'nebuli', 'goteo', 'perdida', 'recirculacion']],
  ['ORIGEN_AGUA_RIEGO', siex.waterSourceCodes, ['superficial', 'subterranea', 'pluvial', 'regeneracion', 'desalinizacion', 'alternativos']],
  ['JUSTIFICACION_ACTUACION', siex.justificationCodes, ['umbrales', 'monitorizacion', 'decision', 'aviso', 'asesor', 'medidor']],
  ['EFICACIA_TRATAMIENTO', siex.efficacyCodes, ['buena', 'regular', 'mala']],
  ['TIPO_PRODFITO', siex.productTypeCodes, ['registrado', 'registrado', 'registrado', 'registrado', 'excepcional']],
  ['TIPO_MEDIDA_FITOSANITARIA', siex.nonChemicalMeasureCodes, ['ocb', 'banker', 'mallas', 'setos', 'falsa', 'directa', 'en seco', 'siega', 'laboreo', 'solarizacion', 'basicas', 'luminosas', 'trampas y otros', 'feromonas']],
  ['TIPO_TRATAMIENTO', siex.seedTreatmentPlaceCodes, ['explotacion', 'centro', 'en espana', 'fuera de espana']],
  ['TIPO_FERITILIZACION', siex.fertiliserKindCodes, ['fondo', 'cobertera', 'enmienda']],
  ['METODO_APLICACION_FERTILIZANTE', siex.fertiliserMethodCodes, ['general$', 'general y enterrado', 'localizado$', 'localizado y enterrado', 'aspersion', 'riego localizado', 'foliar']],
  ['MACRONUTRIENTES', siex.nutrientCodes, ['n total', 'n organico', 'nitrico', 'amoniacal', 'ureico', 'p2o5 total', 'p2o5 soluble en agua', 'k2o$']],
  ['TIPO_LABOR', siex.workTaskCodes, ['^laboreo', 'nivelacion', 'caballones', 'escarda', 'siega', 'drenaje', 'poda en verde', 'aclareo', 'entutorado', 'injerto', 'restos de poda', 'rulado']],
  ['ESPECIE_ANIMAL', siex.grazingSpeciesCodes, ['bovinos', 'cerdos', '^ovinos', 'caprinos', 'equidos']],
  ['MATERIAL_ANALIZADO', siex.analysedMaterialCodes, ['cultivo', 'cosechado', 'suelo', 'agua']],
  ['TIPO_ANALISIS', siex.analysisKindCodes, ['residuos', 'microbiologico', 'metales', 'nutrientes', 'suelo', 'omg']],
];

test.each(meanings)('each of our choices means the same in %s', (catalogue, codes, words) => {
  const official = siexCatalogue(catalogue);
  const names = Object.values(codes)
    .filter((code) => code !== null)
    .map((code) => foldText(official.row(code)[1]));
  expect(names).toEqual(words.map((word) => expect.stringMatching(word)));
});

test('each of our units is the same unit in SIEX', () => {
  const spanish = {
    units: 'unidades',
    dispensers: 'difusores',
    tablets: 'tabletas',
    traps: 'trampas',
  };
  const official = siexCatalogue('UNIDADES_MEDIDA');
  for (const [unit, code] of Object.entries(siex.unitCodes)) {
    const ours = unit.replace(/^\w+/, (word) => spanish[word] ?? word);
    expect(foldText(official.row(code)[1])).toBe(ours);
  }
});

test.each(['00', '39', '65', '97'])('BBCH %s gets the code of its principal stage', (bbch) => {
  expect(siexCatalogue('EST_FENOLOGICO').row(siex.siexStageCode(bbch))[1]).toBe(bbch[0]);
});
