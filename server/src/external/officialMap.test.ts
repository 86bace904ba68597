import { PbfWriter } from 'pbf';

import { startServerWithLocalMap } from '../../../test/support/localMap';
import { plainPicture } from '../../../test/support/testMap';

const sigpacRef = '9:120:0:0:7:33:2';
const references = [sigpacRef];
// prettier-ignore
const outline = { type: 'Polygon', coordinates: [[[-3.5, 42], [-3.499, 42], [-3.499, 42.001], [-3.5, 42.001], [-3.5, 42]]] };

function features(...properties) {
  return {
    body: { features: properties.map((each) => ({ geometry: outline, properties: each })) },
  };
}

// prettier-ignore
const field = { provincia: 9, municipio: 120, agregado: 0, zona: 0, poligono: 7, parcela: 33, recinto: 2, superficie: 0.9214, coef_regadio: 100, uso_sigpac: 'TA' };

/** A vector tile with one triangle: the tile's north-west corner, north-east corner and middle. */
function tileWithTriangle(layerName: string) {
  const tile = new PbfWriter();
  tile.writeMessage(
    3,
    () => {
      tile.writeStringField(1, layerName);
      tile.writeMessage(
        2,
        () => {
          tile.writeVarintField(3, 3);
          tile.writePackedVarint(4, [9, 0, 0, 18, 8192, 0, 4095, 4096, 15]);
        },
        null,
      );
    },
    null,
  );
  return { bytes: Buffer.from(tile.finish()) };
}

describe('enclosures', () => {
  test.each([
    [{ references }, 'recinfo/9/120/0/0/7/33/2'],
    [{ parcel: '09:120:0:0:007:33' }, 'recinfoparc/9/120/0/0/7/33'],
    [{ point: [-0.0000001, 42.0005] }, 'recinfobypoint/4326/-0.0000001/42.0005000'],
  ])('%j is asked at %s', async (asked, path) => {
    const { farmer, requests } = await startServerWithLocalMap(() => features(field));

    const { body } = await farmer.post('/map/enclosures', asked);

    expect(requests).toMatchObject([{ url: `/servicioconsultassigpac/query/${path}.geojson` }]);
    expect(body.enclosures).toEqual([
      { sigpacRef, areaHa: '0.9214', landUse: 'TA', irrigated: true, outline },
    ]);
  });

  test('one with no land use or irrigation coefficient is still given', async () => {
    const bare = { ...field, uso_sigpac: null, coef_regadio: null };
    const { farmer } = await startServerWithLocalMap(() => features(bare));

    const { body } = await farmer.post('/map/enclosures', { references });

    expect(body.enclosures).toMatchObject([{ landUse: null, irrigated: false }]);
  });
});

describe('details', () => {
  test('a claim is read in square metres, and its number is dropped', async () => {
    const claim = {
      exp_num: '12345678',
      parc_producto: 5,
      cultsecun_producto: 4,
      parc_supcult: 9200,
      parc_sistexp: 'R',
    };
    const { farmer } = await startServerWithLocalMap(({ url }) => {
      if (url.includes('/intersection/')) return { body: [] };
      const isAsked = url.includes(
        'provincia=9&municipio=120&agregado=0&zona=0&poligono=7&parcela=33&recinto=2&exp_ano=2026',
      );
      return isAsked ? features(claim) : features();
    });

    const { body } = await farmer.post('/map/enclosure-details', { references });

    const crops = [{ crop: 'barley', secondCrop: 'grain-maize', areaHa: '0.92', irrigated: true }];
    expect(body.details).toEqual([
      { sigpacRef, nitrateZone: false, protectedZone: 'no', declared: { year: 2026, crops } },
    ]);
  });

  test.each([
    ['red_natura', [{ surface_tpc: 60 }, { surface_tpc: 60 }], 'partly'],
    ['fitosanitarios', [{ surface_tpc: 100, descripcion: 'Zona de protección' }], 'wholly'],
    ['fitosanitarios', [{ surface_tpc: 100, descripcion: 'Zona periférica' }], 'no'],
  ])('the layer %s with %j is “%s” protected', async (layer, zones, protectedZone) => {
    const { farmer } = await startServerWithLocalMap(({ url }) => ({
      body: url.endsWith(`/intersection/${layer}/9/120/0/0/7/33/2.json`) ? zones : [],
    }));

    const { body } = await farmer.post('/map/enclosure-details', { references });

    expect(body.details).toMatchObject([{ protectedZone }]);
  });
});

describe('tiles', () => {
  test('a vector tile becomes lines in longitude and latitude', async () => {
    const { farmer, requests } = await startServerWithLocalMap(() => tileWithTriangle('recinto'));

    const { body } = await farmer.get('/map/boundaries/16384/16384');

    expect(requests).toMatchObject([{ url: '/mvt/recinto@3857@pbf/15/16384/16384.pbf' }]);
    // prettier-ignore
    expect(body.lines).toEqual([[[0, 0], [0.010986, 0], [0.005493, -0.005493], [0, 0]]]);
  });

  test('a vector tile of something else is a failure, not an empty place', async () => {
    const { farmer } = await startServerWithLocalMap(() => tileWithTriangle('roads'));

    expect((await farmer.get('/map/boundaries/1/1')).body.error.code).toBe('map-failed');
  });

  test('a picture is asked with its row counted from the south', async () => {
    const { farmer, requests } = await startServerWithLocalMap(() => ({ bytes: plainPicture }));

    const reply = await farmer.get('/map/pictures/5/15/12');

    expect(requests).toMatchObject([{ url: '/pnoa/5/15/19.jpeg' }]);
    expect(reply).toMatchObject({ headers: { 'content-type': 'image/jpeg' }, body: plainPicture });
  });

  test('a 404 is an empty tile, but never an enclosure that does not exist', async () => {
    const { farmer } = await startServerWithLocalMap(() => ({ status: 404 }));

    expect((await farmer.get('/map/boundaries/1/1')).body).toEqual({ lines: [] });
    expect((await farmer.get('/map/pictures/5/1/1')).body.error.code).toBe('not-found');
    expect((await farmer.post('/map/enclosures', { references })).status).toBe(502);
  });
});

describe.each([
  ['refuses', { status: 403 }, {}],
  ['is down', { status: 503 }, {}],
  ['hangs', { hangs: true }, { patienceMs: 100 }],
  ['answers a web page', { bytes: '<html>Mantenimiento en -3.4995</html>' }, {}],
  ['answers other JSON', { body: { features: [{ properties: { x: -3.4995 } }] } }, {}],
  [
    'answers too much',
    { bytes: Buffer.concat([plainPicture, Buffer.alloc(2000)]) },
    { mostBytes: 2000 },
  ],
])('a service that %s', (_, answer, limits) => {
  const askEach = (farmer) =>
    Promise.all([
      farmer.post('/map/enclosures', { point: [-3.4995, 42.0005] }),
      farmer.get('/map/boundaries/16065/12164'),
      farmer.get('/map/pictures/15/16065/12164'),
    ]);

  test('fails the request, and the log says so without the place', async () => {
    const { farmer, logLines } = await startServerWithLocalMap(() => answer, limits);

    const replies = await askEach(farmer);

    expect(replies.map(({ body }) => body.error.code)).toEqual(Array(3).fill('map-failed'));
    expect(logLines.filter((line) => line.includes('A map service failed'))).toHaveLength(3);
    expect(logLines.join()).not.toMatch(/-3\.4995|16065\//);
  });

  test('leaves the zones and the declared crop unknown', async () => {
    const { farmer } = await startServerWithLocalMap(() => answer, limits);

    const { body } = await farmer.post('/map/enclosure-details', { references });

    expect(body.details).toEqual([
      { sigpacRef, nitrateZone: 'unknown', protectedZone: 'unknown', declared: 'unknown' },
    ]);
  });
});

test('a request beyond the queue is refused at once, and lookups do not wait for pictures', async () => {
  const { farmer, requests } = await startServerWithLocalMap(
    ({ url }) => (url.startsWith('/pnoa') ? { hangs: true } : features(field)),
    { atOnce: 2, mostWaiting: 3 },
  );

  const pictures = [1, 2, 3, 4, 5, 6].map((x) => farmer.get(`/map/pictures/5/${x}/1`));

  expect((await Promise.race(pictures)).status).toBe(502);
  expect((await farmer.post('/map/enclosures', { references })).status).toBe(200);
  expect(requests.filter(({ url }) => url.startsWith('/pnoa')).length).toBeLessThanOrEqual(2);
});
