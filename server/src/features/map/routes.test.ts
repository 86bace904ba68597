import { detailsReplyShape, enclosuresReplyShape } from '@notebook/domain/api/map';

import { findDistrictEnclosure } from '../../../../dev/district/district';
import { plainPicture } from '../../../../test/support/testMap';
import { startTestServer } from '../../../../test/support/testServer';

const sigpacRef = '23:60:0:0:12:45:1';
const down = () => Promise.reject(new Error('status 503'));

async function start(options = {}) {
  const server = await startTestServer(options);
  return { server, farmer: await server.signIn('farmer@example.com') };
}

async function detailsWith(map) {
  const { farmer } = await start({ map });
  const { body } = await farmer.post('/map/enclosure-details', { references: [sigpacRef] });
  return detailsReplyShape.assert(body).details[0];
}

function line(cropCode, squareMetres, irrigated = false) {
  return { cropCode, secondCropCode: null, squareMetres, irrigated };
}

test.each([
  [{ point: findDistrictEnclosure(sigpacRef).centre }, [sigpacRef]],
  [{ point: [0, 39] }, []],
  [{ parcel: '23:60:0:0:12:42' }, ['23:60:0:0:12:42:1', '23:60:0:0:12:42:2']],
  [{ references: ['23/060/0/0/12/45/1', sigpacRef, '23:60:0:0:12:999:1'] }, [sigpacRef]],
])('%j finds %j', async (asked, expected) => {
  const { farmer } = await start();

  const { body } = await farmer.post('/map/enclosures', asked);

  const { enclosures } = enclosuresReplyShape.assert(body);
  expect(enclosures.map((enclosure) => enclosure.sigpacRef)).toEqual(expected);
});

test.each([
  ['/map/enclosures', { point: [200, 0] }],
  ['/map/enclosures', { parcel: '23:60:0:0:12' }],
  ['/map/enclosures', { references: [''] }],
  ['/map/enclosures', { references: [sigpacRef], point: [0, 0] }],
  ['/map/enclosure-details', { references: [] }],
  ['/map/enclosure-details', { references: Array(21).fill(sigpacRef) }],
  ['/map/pictures/4/1/1', undefined],
  ['/map/pictures/20/1/1', undefined],
  ['/map/pictures/5/32/1', undefined],
  ['/map/boundaries/-1/1', undefined],
  ['/map/boundaries/1/1.5', undefined],
])('%s with %j is malformed', async (url, body) => {
  const { farmer } = await start();

  const reply = await (body ? farmer.post(url, body) : farmer.get(url));

  expect(reply.body.error.code).toBe('invalid-request');
});

describe('details', () => {
  test.each([
    [0, 0.02, 'no'],
    [0, 40, 'partly'],
    [99.9999, 0, 'wholly'],
    [100, 'fails', 'wholly'],
    [40, 'fails', 'unknown'],
    ['fails', 0, 'unknown'],
  ])('shares of %s and %s in protected zones are “%s”', async (first, second, expected) => {
    const shares = { nitrates: 30, 'plant-protection': first, 'natura-2000': second };

    const details = await detailsWith({
      percentInZone: async (_, zone) => (shares[zone] === 'fails' ? down() : shares[zone]),
    });

    expect(details).toMatchObject({ nitrateZone: true, protectedZone: expected });
  });

  test('pieces of one crop are added up, the largest first, and an unknown code names no crop', async () => {
    const lines = [
      line(1, 30_000),
      line(5, 20_000),
      line(5, 15_500),
      line(5, 100, true),
      line(99_999, 50),
    ];

    const { declared } = await detailsWith({ declaredLines: async () => lines });

    expect(declared.crops).toMatchObject([
      { crop: 'barley', areaHa: '3.55', irrigated: false },
      { crop: 'soft-wheat', areaHa: '3' },
      { crop: 'barley', areaHa: '0.01', irrigated: true },
      { crop: null, areaHa: '0.005' },
    ]);
  });

  test.each([
    [{ 2025: [line(5, 1)] }, expect.objectContaining({ year: 2025 })],
    [{ 2027: [line(1, 1)], 2026: [line(5, 1)] }, expect.objectContaining({ year: 2027 })],
    [{ 2024: [line(5, 1)] }, 'nothing'],
    [{ 2026: 'fails', 2025: [line(5, 1)] }, 'unknown'],
  ])('in 2027, only the latest recent claim of %j counts', async (claims, expected) => {
    const { declared } = await detailsWith({
      declaredLines: async (_, year) => (claims[year] === 'fails' ? down() : (claims[year] ?? [])),
    });

    expect(declared).toEqual(expected);
  });
});

describe('the cache', () => {
  const url = '/map/pictures/15/1/1';

  test('asks once for all who want a picture, and again after a day', async () => {
    const picture = jest.fn(async () => plainPicture);
    const { server, farmer } = await start({ map: { picture } });

    await Promise.all([farmer.get(url), farmer.get(url)]);
    await farmer.get(url);
    expect(picture).toHaveBeenCalledTimes(1);

    server.clock.advance({ hours: 25 });
    await farmer.get(url);
    expect(picture).toHaveBeenCalledTimes(2);
  });

  test('keeps no failure', async () => {
    const picture = jest.fn(async () => plainPicture).mockImplementationOnce(down);
    const { farmer } = await start({ map: { picture } });

    expect([(await farmer.get(url)).status, (await farmer.get(url)).status]).toEqual([502, 200]);
  });

  test('drops the oldest pictures when it is full', async () => {
    const picture = jest.fn(async () => Buffer.alloc(7_000_000));
    const { farmer } = await start({ map: { picture } });

    for (const x of [1, 2, 3, 4, 5, 5, 1]) await farmer.get(`/map/pictures/15/${x}/1`);

    expect(picture.mock.calls.map(([{ x }]) => x)).toEqual([1, 2, 3, 4, 5, 1]);
  });
});

test('a user who meets the limit on pictures can still sync and tap a field, and others see pictures', async () => {
  const rateLimits = { mapTilesPerUserPerMinute: 2, requestsPerUserPerMinute: 1 };
  const { server, farmer } = await start({ rateLimits });
  const neighbour = await server.signIn('neighbour@example.com');

  const replies = [];
  for (const x of [1, 2, 3]) replies.push(await farmer.get(`/map/pictures/15/${x}/1`));
  replies.push(await farmer.get('/farms'));
  replies.push(await farmer.post('/map/enclosures', { references: [sigpacRef] }));
  replies.push(await neighbour.get('/map/pictures/15/1/1'));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 429, 200, 200, 200]);
});

test('the log has a tile’s route and not its address, even when signed out', async () => {
  const lines = [];
  const log = { level: 'info', stream: { write: (text) => lines.push(JSON.parse(text)) } };
  const { server, farmer } = await start({ log });

  await farmer.get('/map/pictures/15/16014/12674');
  await server.anonymous.get('/map/boundaries/16014/12674');

  expect(lines.flatMap(({ req }) => req?.url ?? [])).toEqual([
    '/map/pictures/:zoom/:x/:y',
    '/map/boundaries/:x/:y',
  ]);
});
