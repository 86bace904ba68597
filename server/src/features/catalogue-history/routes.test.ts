import { aProduct, aRelease } from '../../../../test/support/catalogue';
import { startTestServer } from '../../../../test/support/testServer';
import { releaseFolderOf, writeRelease } from '../catalogue/releaseFiles';
import { writeMissingComparisons } from './comparisons';

const second = { regNo: 'ES-00001', name: 'Vine <b>guard</b>', use: { crop: 'vine' } };

async function readPage(query = '') {
  const server = await startTestServer();
  const folder = releaseFolderOf(server.dataDir);
  writeRelease(
    folder,
    aRelease({ version: '2027-05-21', products: [aProduct(), aProduct(second)] }),
  );
  writeRelease(
    folder,
    aRelease({
      products: [
        aProduct({ use: { safetyDays: 35 } }),
        aProduct({ ...second, status: 'withdrawn' }),
      ],
    }),
  );
  if (query !== '') writeMissingComparisons(folder, console.error);

  return String((await server.anonymous.get(`/catalogue/history${query}`)).body);
}

test('compares releases that were dropped in, for anyone, in Spanish', async () => {
  expect(await readPage()).toMatch(
    /28\/05\/2027.*Cancelado.*Plazo de seguridad \(días\): 21 → 35.*MAPA/s,
  );
});

test('a product’s name stays text', async () => {
  expect(await readPage('?language=en')).toContain('Vine &lt;b&gt;guard&lt;/b&gt;');
});

test.each(['product=sample', 'crop=trigo+blando'])(
  'searching by %s leaves the other product out',
  async (search) => {
    const page = await readPage(`?${search}`);

    expect(page).toContain('Sample 25 EC');
    expect(page).not.toContain('ES-00001');
  },
);
