import { hectaresIn } from '@notebook/domain/outlines/geometry';

import {
  dbfOf,
  featureOf,
  geoJsonOf,
  hectare,
  hectareInUtm,
  kmlOf,
  kmlPolygon,
  shpOf,
  utmZone30,
  zipOf,
} from '../../../../../test/support/mapFiles';
import { startTestServer } from '../../../../../test/support/testServer';

async function post(file) {
  const user = await (await startTestServer()).signIn('advisor@example.com');
  return user.post('/plot-lists', Buffer.from(file));
}

const read = async (file) => (await post(file)).body;
const ravine = { NOMBRE: 'Cañada', CULTIVO: 'Cebada' };

test('a shapefile in UTM and in a folder gives its reference, area and outline', async () => {
  const enclosure = {
    CD_PROV: 45,
    CD_MUN: 107,
    CD_POL: 7,
    CD_PARCELA: 41,
    CD_RECINTO: 1,
    CD_USO: 'OV',
    NU_AREA: 10_003.4,
    COEF_REG: 100,
  };
  const { plots, problems } = await read(
    zipOf({
      'Toledo/Recintos.SHP': shpOf([hectareInUtm]),
      'Toledo/recintos.dbf': dbfOf([enclosure]),
      'Toledo/recintos.prj': utmZone30,
      '__MACOSX/Toledo/._Recintos.SHP': 'not a shapefile',
    }),
  );

  expect(problems).toEqual([]);
  expect(plots).toMatchObject([
    { sigpacRef: '45:107:0:0:7:41:1', landUse: 'OV', areaHa: '1.0003', irrigated: true },
  ]);
  expect(plots[0].outline.coordinates[0]).toContainEqual([-3, 40]);
});

test('every layer of a zip is read, each in its own code page', async () => {
  const { plots } = await read(
    zipOf({
      'old.shp': shpOf([hectare]),
      'old.dbf': dbfOf([ravine], 'latin1'),
      'new.shp': shpOf([hectare]),
      'new.dbf': dbfOf([{ ...ravine, NOMBRE: 'Peñón' }]),
      'stated.shp': shpOf([hectare]),
      'stated.dbf': dbfOf([{ ...ravine, NOMBRE: 'Viña' }], 'latin1'),
      'stated.cpg': '88591',
    }),
  );

  expect(plots.map(({ name }) => name)).toEqual(['Cañada', 'Peñón', 'Viña']);
});

test.each([
  ['KML', kmlOf(`<name>Cañada</name>${kmlPolygon()}`)],
  ['KMZ', zipOf({ 'doc.kml': kmlOf(`<name>Cañada</name>${kmlPolygon()}`) })],
  ['GeoJSON', geoJsonOf([featureOf({ name: 'Cañada' })])],
])('a %s with only a name takes its area from the outline', async (_, file) => {
  const { plots } = await read(file);

  expect(plots).toMatchObject([{ name: 'Cañada', areaHa: hectaresIn(plots[0].outline) }]);
  expect(Number(plots[0].areaHa)).toBeCloseTo(1, 2);
});

test.each([
  ['in metres with no .prj', { 'a.shp': shpOf([hectareInUtm]) }, /\.prj/],
  ['with a .prj that is none', { 'a.shp': shpOf([hectareInUtm]), 'a.prj': 'UTM?' }, /ETRS89/],
  [
    'with fewer shapes than records',
    { 'a.shp': shpOf([hectare]), 'a.dbf': dbfOf([ravine, ravine]) },
    /damaged|dañado/,
  ],
])('a shapefile %s says what to do', async (_, files, message) => {
  expect(await read(zipOf(files))).toMatchObject({
    plots: [],
    problems: [{ row: 0, message: expect.stringMatching(message) }],
  });
});

test.each([
  ['a zip that unpacks to 31 MB', zipOf({ 'doc.kml': Buffer.alloc(31_000_000) })],
  ['5,001 outlines', geoJsonOf(Array(5001).fill(featureOf({})))],
])('%s is refused', async (_, file) => {
  expect((await post(file)).status).toBe(413);
});
