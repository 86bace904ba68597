import { cropByRegisterName, crops, lineageOf } from '@notebook/domain/crops/crops';
import { isNoFarmedCrop } from '@notebook/domain/crops/noFarmedCrop';
import { stagesOf } from '@notebook/domain/crops/stages';
import { foldText } from '@notebook/domain/values/text';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { registerFiles } from './officialData';
import { officialTable, shareAWord, siexCatalogue } from './officialTables';

function cropCodesIn(file: string) {
  const { Productos } = JSON.parse(String(gunzipSync(readFileSync(file))));
  const uses = Productos.flatMap((product) => product.USOS);
  return new Map<string, string>(uses.map((use) => [use.Cultivo, use.CodigoCultivo]));
}

const releases = registerFiles().map(cropCodesIn);
const registerNames = [...new Set(releases.flatMap((codes) => [...codes.keys()]))];

test('every name in every release is either a crop or known to be none', () => {
  const isOneOfTheTwo = (name) => Boolean(cropByRegisterName(name)) !== isNoFarmedCrop(name);
  expect(registerNames.length).toBeGreaterThan(400);
  expect(registerNames.filter((name) => !isOneOfTheTwo(name))).toEqual([]);
});

test("every register name in our table is one of the ministry's", () => {
  const treeNames = officialTable('crops', 'crop-hierarchy.csv').map((row) => row.name);
  const known = new Set([...registerNames, ...treeNames].map(foldText));
  const ours = crops.flatMap((crop) => crop.registerNames);
  expect(ours.filter((name) => !known.has(foldText(name)))).toEqual([]);
});

test("a group reaches exactly the crops that the newest release's codes put under it", () => {
  const named = [...releases[releases.length - 1]]
    .filter(([name]) => !isNoFarmedCrop(name))
    .map(([name, code]) => ({
      id: cropByRegisterName(name)?.id,
      path: code.replace(/(00)+$/, ''),
    }));
  const disagreements = named.flatMap((crop) =>
    named
      .filter((group) => crop.path.startsWith(group.path) !== lineageOf(crop.id).includes(group.id))
      .map((group) => `${crop.id} in ${group.id}`),
  );
  expect(disagreements).toEqual([]);
});

test("each crop's SIEX code is in force, with the same EPPO code and a like name", () => {
  const official = siexCatalogue('PRODUCTOS');
  const wrong = crops.filter((crop) => {
    if (crop.siexCode === null) return false;
    const [, name, , eppoCode] = official.row(crop.siexCode);
    const names = [crop.name.es, crop.name.en, ...crop.synonyms].join(' ');
    // SIEX names many ornamentals in Latin, and gives no EPPO code for fallow or pasture.
    return eppoCode ? eppoCode !== crop.eppoCode : !shareAWord(names, name);
  });
  expect(wrong.map((crop) => [crop.id, official.row(crop.siexCode).slice(0, 4)])).toEqual([]);
});

test.each([
  ['fallow', 'malasHierbas'],
  ['barley', 'cereales'],
  ['grain-maize', 'maiz'],
  ['rice', 'arroz'],
  ['sunflower', 'girasol'],
  ['wine-grape', 'vid'],
  ['oil-olive', 'olivo'],
  ['orange', 'citricos'],
  ['peach', 'frutalesHueso'],
  ['apple', 'frutales'],
  ['potato', 'patata'],
  ['tomato', 'solanaceas'],
  ['melon', 'cucubitaceas'],
  ['lettuce', 'verduras1'],
])('every stage of %s is in the BBCH scale "%s"', (crop, scale) => {
  const reference = [
    ...officialTable('crops', 'bbch-reference.csv'),
    ...officialTable('crops', 'bbch-olive.csv').map((row) => ({ ...row, scale: 'olivo' })),
  ];
  const codes = reference.filter((row) => row.scale === scale).map((row) => row.code);
  expect(stagesOf(crop).filter((stage) => !codes.includes(stage.code))).toEqual([]);
});
