import {
  asFarmer,
  hashOfServedPhoto,
  photos,
  pullLog,
  pullRows,
  startRestoredServer,
  startUpgradedServer,
} from './fixtures';

describe('the first release’s backup, restored', () => {
  test('lists the farm with its members, its catalogue and the photo that it lacks', async () => {
    const farmer = await asFarmer(await startRestoredServer());

    const { farms, catalogueVersion } = (await farmer.get('/farms')).body;

    expect(catalogueVersion).toBe('2027-05-28');
    expect(farms).toMatchObject([{ id: 'la-vega', missingPhotos: [photos.rust] }]);
    expect(farms[0].members.map(({ displayName, role }) => [displayName, role]).sort()).toEqual([
      ['Advisor', 'advisor'],
      ['Farmer', 'owner'],
    ]);
  });

  test('serves its whole log, in which a plot is corrected after its campaign closes', async () => {
    const log = await pullLog(await startRestoredServer());

    expect(log).toHaveLength(69);
    expect(log.filter(({ rowId }) => ['north', 'la-vega-2026'].includes(rowId))).toMatchObject([
      { number: 2, body: { status: 'open' } },
      { number: 3, body: { plantings: [{ areaHa: '2.5' }] } },
      { number: 35, body: { status: 'closed' } },
      { number: 36, body: { plantings: [{ areaHa: '2' }] } },
    ]);
  });

  test('serves a tank mix with its serial and the uses that it was checked against', async () => {
    const rows = await pullRows(await startRestoredServer());

    expect(rows['tank-mix-2026']).toMatchObject({
      serial: 15,
      body: {
        lines: [
          { totalProduct: '6', origin: { use: { doseMax: 2, safetyDays: 21 } } },
          { totalProduct: '2', origin: { use: { doseMax: 1, safetyDays: 35 } } },
        ],
      },
    });
  });

  test('serves its photo', async () => {
    const server = await startRestoredServer();

    expect(await hashOfServedPhoto(server, photos.tankMix)).toBe(photos.tankMix);
  });

  test('keeps the advisor’s profile', async () => {
    const advisor = await (await startRestoredServer()).signIn('advisor@example.com');

    expect((await advisor.get('/me')).body).toMatchObject({
      role: 'advisor',
      taxId: '00000001R',
      ropoNumber: '010000001AS',
    });
  });

  test('can still bring back the deleted farm', async () => {
    const farmer = await asFarmer(await startRestoredServer());

    await farmer.post('/farms/el-soto/undelete');

    const { entries } = (await farmer.get('/farms/el-soto/changes')).body;
    expect(entries[0].body.name).toBe('El Soto');
  });

  test('builds a phone’s catalogue from its newest release', async () => {
    const server = await startRestoredServer();

    const { headers, body } = await server.anonymous.get('/catalogue/latest');

    expect(headers['catalogue-version']).toBe('2027-05-28');
    expect(body.includes('Sample Copper 50 WP')).toBe(true);
  });

  test('compares its two releases on the history page', async () => {
    const server = await startRestoredServer();

    const page = String((await server.anonymous.get('/catalogue/history?language=en')).body);

    expect(page).toContain('Safety interval (days): 21 → 28');
    expect(page).toContain('Sample Old 40 SL');
  });
});

describe('the first release’s server, upgraded', () => {
  test('sends the mail and the push that were waiting', async () => {
    const server = await startUpgradedServer();

    await server.runJobs();

    expect(server.mailer.sent).toMatchObject([
      { to: 'farmer@example.com', subject: 'Alert from Advisor on La Vega' },
    ]);
    expect(server.pushSender.sent).toMatchObject([{ body: 'Olive fly is early this year' }]);
  });

  test('takes the invite that was not used yet', async () => {
    const server = await startUpgradedServer();
    const newcomer = await server.signIn('second@example.com', { role: 'advisor' });

    const reply = await newcomer.post('/invites/accept', { code: 'Q9DXNA55P486' });

    expect(reply.body).toMatchObject({ farmName: 'La Vega', role: 'advisor' });
  });
});
