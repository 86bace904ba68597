import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign, aFarm, aNotebook } from '../../../../test/support/builders';
import { createFolderNamer, siexFile } from './exportFiles';

/** Each farm's file holds its place in the list. */
function zipOf(...farms) {
  const folderOf = createFolderNamer();
  const files = farms.map(([holderName, name], index) => {
    const farm = aFarm({ id: `farm-${index}`, holderName, name });
    const file = siexFile(campaignBookOf({ ...aNotebook(), farm }, aCampaign()), String(index));
    return [`${folderOf(farm)}/${file.name}`, file.content];
  });
  return Object.fromEntries(files);
}

test('two clients’ farms of one name get a folder each, named with the holder', () => {
  expect(zipOf(['Ana Peña', 'La Vega'], ['Mª Luz Gil', 'La Vega'])).toEqual({
    'ana-pena-la-vega/la-vega-2027-siex.json': '0',
    'ma-luz-gil-la-vega/la-vega-2027-siex.json': '1',
  });
});

test('a farm that is named after its holder has the name once', () => {
  expect(zipOf(['Ana Peña', 'Ana Peña'])).toEqual({ 'ana-pena/ana-pena-2027-siex.json': '0' });
});

test('one holder’s farms whose names read alike are numbered, and none replaces another', () => {
  expect(zipOf(['Ana', 'La Vega'], ['Ana', 'La Vega 2'], ['Ana', 'LA VEGA.'])).toEqual({
    'ana-la-vega/la-vega-2027-siex.json': '0',
    'ana-la-vega-2/la-vega-2-2027-siex.json': '1',
    'ana-la-vega-3/la-vega-2027-siex.json': '2',
  });
});

test('a name with no Latin letters keeps its own', () => {
  expect(zipOf(['Иван', 'Поле'], ['王明', '农场'])).toEqual({
    'иван-поле/поле-2027-siex.json': '0',
    '王明-农场/农场-2027-siex.json': '1',
  });
});

test('a name with no letters at all still makes a folder inside the ZIP file', () => {
  expect(zipOf(['..', '../'], ['', '🌾'])).toEqual({
    'explotacion/2027-siex.json': '0',
    'explotacion-2/2027-siex.json': '1',
  });
});
