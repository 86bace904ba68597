import { createTestDisk } from '../../../test/support/phone/disk';
import { createMemoryMapFiles } from '../../../test/support/phone/storage';
import { ApiError } from '../api/client';
import { keepPictures } from './keepPictures';
import { PictureStore } from './PictureStore';
import { TileFeeder } from './TileFeeder';
import { mostTilesPerFarm, tilesUnder } from './tiles';

const jpeg = Uint8Array.from([0xff, 0xd8, 0x80, 0x01]);
const tileAt = (x, zoom = 17) => ({ zoom, x, y: 40 });
const settle = () => new Promise((resolve) => setImmediate(resolve));
const wifi = { isOnWifi: async () => true };
const mobileData = { isOnWifi: async () => false };
const failure = (code) => new ApiError(code, code);

function squareAt(west, south, side) {
  const corners = [
    [0, 0],
    [side, 0],
    [side, side],
    [0, side],
    [0, 0],
  ];
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => [west + x, south + y])] };
}
const field = squareAt(-3.7038, 40.4168, 0.0001);

function setUp({ mostBytes } = {}) {
  const files = createMemoryMapFiles();
  const disk = createTestDisk();
  const store = new PictureStore(files, disk, mostBytes);
  const api = { bytes: jest.fn(async () => jpeg), json: jest.fn(async () => ({ lines: [] })) };
  const sent = [];
  const onError = jest.fn();
  const feeder = new TileFeeder({ api, store, send: (message) => sent.push(message), onError });

  async function want(tile, layer = 'picture') {
    feeder.hear({ type: 'wanted', layer, tile });
    await settle();
  }
  const keepFarm = (signal = new AbortController().signal) =>
    keepPictures({ api, store, network: wifi }, [field], signal);
  return { files, disk, store, api, sent, feeder, onError, want, keepFarm };
}

describe('the store', () => {
  const kept = (store) => [1, 2, 3].filter((x) => store.has(tileAt(x)));

  test('drops the least recently used picture when it is full', async () => {
    const { store, files } = setUp({ mostBytes: 8 });
    store.keep(tileAt(1), jpeg);
    store.keep(tileAt(2), jpeg);
    await store.read(tileAt(1));

    store.keep(tileAt(3), jpeg);

    expect(kept(store)).toEqual([1, 3]);
    expect(files.list()).toHaveLength(2);
  });

  test('never drops the open farm’s picture for another', () => {
    const { store } = setUp({ mostBytes: 8 });
    store.setFarmTiles([tileAt(1)]);

    for (const x of [1, 2, 3]) store.keep(tileAt(x), jpeg);

    expect(kept(store)).toEqual([1, 3]);
  });

  test('counts what an earlier run left', () => {
    const { store, files, disk } = setUp();
    for (const x of [1, 2]) store.keep(tileAt(x), jpeg);
    const later = new PictureStore(files, disk, 8);

    later.keep(tileAt(3), jpeg);

    expect(kept(later)).toEqual([2, 3]);
  });
});

describe('the map', () => {
  test('downloads a picture once', async () => {
    const { want, api, sent } = setUp();

    await want(tileAt(1));
    await want(tileAt(1));

    expect(api.bytes.mock.calls).toEqual([[{ method: 'GET', path: '/map/pictures/17/1/40' }]]);
    expect(sent.map(({ picture }) => picture.base64Jpeg)).toEqual(['/9iAAQ==', '/9iAAQ==']);
  });

  test('downloads again a picture that the system deleted', async () => {
    const { want, files, sent } = setUp();
    await want(tileAt(1));
    files.removeAll();

    await want(tileAt(1));

    expect(sent).toHaveLength(2);
    expect(files.list()).toHaveLength(1);
  });

  test('enlarges a coarser picture with no signal, and sharpens it when the signal is back', async () => {
    const { want, store, api, sent, feeder } = setUp();
    const coarse = { zoom: 17, x: 2, y: 10 };
    store.keep(coarse, jpeg);
    api.bytes.mockRejectedValueOnce(failure('offline'));

    await want(tileAt(9, 19));
    expect(feeder.trouble.getState()).toBe('offline');
    feeder.retry();
    await settle();

    expect(sent.map(({ picture }) => picture.tile)).toEqual([coarse, tileAt(9, 19)]);
    expect(feeder.trouble.getState()).toBeNull();
  });

  test('stops reporting a failure once its tile is out of sight', async () => {
    const { want, api, feeder } = setUp();
    api.json.mockRejectedValue(failure('server-down'));
    await want(tileAt(1, 15), 'boundaries');
    expect(feeder.trouble.getState()).toBe('failing');

    feeder.hear({ type: 'unwanted', layer: 'boundaries', tile: tileAt(1, 15) });

    expect(feeder.trouble.getState()).toBeNull();
  });

  test('takes a place with no picture as no failure', async () => {
    const { want, api, feeder, sent } = setUp();
    api.bytes.mockRejectedValue(failure('not-found'));

    await want(tileAt(1));

    expect([sent, feeder.trouble.getState()]).toEqual([[], null]);
  });

  test('keeps no Wi-Fi portal’s page as a picture', async () => {
    const { want, api, files } = setUp();
    api.bytes.mockResolvedValue(Buffer.from('<html>'));

    await want(tileAt(1));

    expect(files.list()).toEqual([]);
  });

  test('asks for four at a time, and not for those that were panned past', async () => {
    const { want, api, feeder } = setUp();
    const answers = [];
    api.bytes.mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
    for (const x of [1, 2, 3, 4, 5, 6]) await want(tileAt(x));
    expect(answers).toHaveLength(4);

    feeder.hear({ type: 'unwanted', layer: 'picture', tile: tileAt(5) });
    answers[0](jpeg);
    await settle();

    expect(api.bytes.mock.calls.slice(4)).toMatchObject([[{ path: '/map/pictures/17/6/40' }]]);
  });

  test('shows pictures on a phone that is nearly full, and keeps none', async () => {
    const { want, disk, files, sent } = setUp();
    disk.freeBytes.mockReturnValue(50_000_000);

    await want(tileAt(1));

    expect([sent.length, files.list().length]).toEqual([1, 0]);
  });
});

describe('a farm’s pictures', () => {
  test('are those under its outlines, from all of Spain down to a metre', () => {
    const tiles = tilesUnder([field, field]);

    expect(tiles).toHaveLength(13);
    expect(tiles.at(0)).toEqual({ zoom: 5, x: 15, y: 12 });
    expect(tiles.at(-1)).toEqual({ zoom: 17, x: 64187, y: 49422 });
  });

  test('stop at a coarser zoom on a very large farm', () => {
    const tiles = tilesUnder([squareAt(-4, 37, 0.2)]);

    expect(tiles.length).toBeLessThanOrEqual(mostTilesPerFarm);
    expect(tiles.at(-1).zoom).toBe(15);
  });

  test('go on from where the signal was lost', async () => {
    const { keepFarm, api, files } = setUp();
    api.bytes.mockResolvedValueOnce(jpeg).mockRejectedValueOnce(failure('offline'));
    await keepFarm();
    expect(files.list()).toHaveLength(1);

    await keepFarm();

    expect([files.list().length, api.bytes.mock.calls.length]).toEqual([13, 14]);
  });

  test('are not held up by one that fails', async () => {
    const { keepFarm, api, files } = setUp();
    api.bytes.mockRejectedValueOnce(failure('server-down'));

    await keepFarm();

    expect(files.list()).toHaveLength(12);
  });

  test('leave a failing server alone after three tries', async () => {
    const { keepFarm, api } = setUp();
    api.bytes.mockRejectedValue(failure('server-down'));

    await keepFarm();

    expect(api.bytes).toHaveBeenCalledTimes(3);
  });

  test('stop when the farm is closed', async () => {
    const { keepFarm, files } = setUp();
    const run = new AbortController();

    const keeping = keepFarm(run.signal);
    run.abort();
    await keeping;

    expect(files.list()).toEqual([]);
  });
});

test('a large farm takes only its 200 coarsest pictures on mobile data, and the rest on Wi-Fi', async () => {
  const { api, store } = setUp();
  const estate = [squareAt(-3.7, 40.4, 0.04)];
  const { signal } = new AbortController();

  for (const network of [mobileData, mobileData])
    await keepPictures({ api, store, network }, estate, signal);
  expect(api.bytes).toHaveBeenCalledTimes(200);

  await keepPictures({ api, store, network: wifi }, estate, signal);
  expect(api.bytes).toHaveBeenCalledTimes(tilesUnder(estate).length);
});
