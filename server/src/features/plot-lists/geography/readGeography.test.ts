import { hectaresIn } from '@notebook/domain/outlines/geometry';

import {
  featureOf,
  geoJsonOf,
  hectare,
  hectareInUtm,
  kmlOf,
  kmlPolygon,
  shpOf,
  squareAt,
  zipOf,
} from '../../../../../test/support/mapFiles';
import { readGeography } from './readGeography';
import { geographyWording } from './wording';

const words = geographyWording.en;
const read = (file) => readGeography(Buffer.from(file), words);
const rowsOf = async (file) => (await read(file)).sheets[0].rows;
const outlineOf = async (file) => (await read(file)).sheets[0].outlines[1];
const inSystem = (name, ring) =>
  geoJsonOf([featureOf({}, ring)], { crs: { type: 'name', properties: { name } } });
const pin = '<name>Pozo</name><Point><coordinates>-4,40</coordinates></Point>';

test.each([
  ['a list', 'Nombre;Ha\n<kml>;2'],
  ['a workbook', zipOf({ '[Content_Types].xml': '' })],
])('%s is no map file', async (_, file) => {
  expect(await read(file)).toBeNull();
});

test.each([
  [{ SUPERFICIE: 10_020.4 }, 'SUPERFICIE (ha)', 1.002],
  [{ SUPERFICIE: 1.002 }, 'SUPERFICIE (ha)', 1.002],
  [{ dn_surface: '10020.4' }, 'Superficie SIGPAC (ha)', 1.002],
  [{ Superficie: '1.002' }, 'Superficie (ha)', 1.002],
  [{ area_m2: '10.020' }, 'area (ha)', 1.002],
  [{ parc_supcult: 2500 }, 'Superficie cultivada (ha)', 0.25],
  [{ HA: 0.005 }, 'Superficie (ha)', 0.005],
  [{ area_m2: 50 }, 'area (ha)', 0.005],
])('the area %j of a hectare is given in hectares', async (properties, heading, hectares) => {
  expect(await rowsOf(geoJsonOf([featureOf(properties)]))).toEqual([[heading], [hectares]]);
});

test('an area in acres is left out, with a notice', async () => {
  const { sheets, notices } = await read(geoJsonOf([featureOf({ name: 'A', area: 2.47 })]));

  expect(sheets[0].rows).toEqual([['name'], ['A']]);
  expect(notices).toEqual([words.unknownUnit('area')]);
});

test("Catalonia's words are put in Spanish, and a GIS's own attributes dropped", async () => {
  const properties = { Cultiu: 'BLAT TOU', Sist_Regad: 'DEGOTEIG', Shape_Area: 1e-6 };

  expect(await rowsOf(geoJsonOf([featureOf(properties)]))).toEqual([
    ['Cultivo', 'Sistema de riego'],
    ['Trigo blando', 'Goteo'],
  ]);
});

test.each([
  ['urn:ogc:def:crs:EPSG::25830', hectareInUtm, [-3, 40]],
  ['EPSG:25831', hectareInUtm, [3, 40]],
  ['EPSG:32629', hectareInUtm, [-9, 40]],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', hectare, [-4, 40]],
  ['urn:ogc:def:crs:EPSG::4258', hectare.map(([east, north]) => [north, east]), [-4, 40]],
])('GeoJSON in %s is put in longitude and latitude', async (name, ring, corner) => {
  expect((await outlineOf(inSystem(name, ring))).coordinates[0]).toContainEqual(corner);
});

test('ED50 is shifted about 200 m to the south-west', async () => {
  const [corner] = (await outlineOf(inSystem('EPSG:23030', hectareInUtm))).coordinates[0];

  expect(corner).toEqual([expect.closeTo(-3.0013, 3), expect.closeTo(39.998, 3)]);
});

test.each([
  ['one feature', JSON.stringify(featureOf({}))],
  ['a bare polygon', JSON.stringify(featureOf({}).geometry)],
  [
    'numbers in quotes',
    geoJsonOf([
      featureOf(
        {},
        hectare.map((corner) => corner.map(String)),
      ),
    ]),
  ],
  ['a ring left open', geoJsonOf([featureOf({}, hectare.slice(0, -1))])],
  ['UTF-16', Buffer.from(`\uFEFF${geoJsonOf([featureOf({})])}`, 'utf16le')],
  ['a polygon with its pin', kmlOf(`<MultiGeometry>${pin}${kmlPolygon()}</MultiGeometry>`)],
  ['an HTML entity', kmlOf(`<name>La&nbsp;Vega</name>${kmlPolygon()}`)],
])('a file with %s gives its outline', async (_, file) => {
  expect(Number(hectaresIn(await outlineOf(file)))).toBeCloseTo(1, 2);
});

test("a placemark's polygons are one outline", async () => {
  const parts = kmlPolygon() + kmlPolygon(squareAt(-4.1, 40, 0.001, 0.001));

  expect(await outlineOf(kmlOf(`<MultiGeometry>${parts}</MultiGeometry>`))).toMatchObject({
    type: 'MultiPolygon',
    coordinates: { length: 2 },
  });
});

test.each([
  ['data', '<ExtendedData><Data name="CD_POL"><value>7</value></Data></ExtendedData>'],
  [
    'balloon',
    '<description><![CDATA[<table><tr><td>A</td></tr><tr><td><table><tr>\n<td>CD_POL</td>\n<td><b>7</b></td></tr><tr><td>CD_USO</td><td>&lt;Null&gt;</td></tr></table></td></tr></table>]]></description>',
  ],
])("a placemark's attributes are read from its %s", async (_, attributes) => {
  const file = kmlOf(`<name>A</name><styleUrl>#red</styleUrl>${attributes}${kmlPolygon()}`);

  expect(await rowsOf(file)).toEqual([
    ['name', 'Polígono'],
    ['A', '7'],
  ]);
});

test('a pin among polygons is left out, with a notice', async () => {
  expect(await read(kmlOf(pin, `<name>A</name>${kmlPolygon()}`))).toMatchObject({
    sheets: [{ rows: [['name'], ['A']] }],
    notices: [words.leftOut(1)],
  });
});

test('a polygon that is broken keeps its row and its stated area', async () => {
  const file = geoJsonOf([featureOf({ area: 10_000 }), featureOf({ area: 5000 }, [[-4, 'x']])]);

  expect(await read(file)).toMatchObject({
    sheets: [{ rows: [['area (ha)'], [1], [0.5]], outlines: [null, { type: 'Polygon' }, null] }],
    notices: [words.brokenOutlines(1)],
  });
});

test.each([
  ['only points', kmlOf(pin), words.noOutlines],
  ['half a KML', kmlOf(kmlPolygon()).slice(0, -30), words.broken],
  ['half a GeoJSON', geoJsonOf([featureOf({})]).slice(0, -30), words.broken],
  ['XML entities', `<!DOCTYPE kml [<!ENTITY a "b">]><kml>&a;</kml>`, words.entities],
  ['metres and no system', geoJsonOf([featureOf({}, hectareInUtm)]), words.noProjection],
  ['an unknown system', inSystem('EPSG:99999', hectareInUtm), words.unknownProjection],
  ['a .shp alone', shpOf([hectare]), words.looseShapefile],
  ['a zip of other things', zipOf({ 'plots.csv': 'A;1' }), words.nothingInZip],
])('a file with %s gives only the reason', async (_, file, reason) => {
  expect(await read(file)).toEqual({ sheets: [], notices: [reason] });
});
