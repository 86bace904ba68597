import { aProduct, aRelease } from '../../../../test/support/catalogue';
import { startTestServer } from '../../../../test/support/testServer';
import { releaseFolderOf, writeRelease } from '../catalogue/releaseFiles';
import { writeMissingComparisons } from './comparisons';

const second = { regNo: 'ES-00001', name: 'Vine <b>guard</b>', use: { crop: 'vine' } };

const unchanged = aProduct({ regNo: 'ES-00002', name: 'Steady' });
const onOlives = { regNo: 'ES-00003', name: 'Moon', otherNames: ['Selene WP'] };
const notOnBarley = (maxApps) =>
  aProduct({
    regNo: 'ES-00004',
    name: 'Picky',
    use: { crop: 'winter-cereals', exceptCrops: ['barley'], maxApps },
  });

async function readPage(query = '') {
  const server = await startTestServer();
  const folder = releaseFolderOf(server.dataDir);
  writeRelease(
    folder,
    aRelease({
      version: '2027-05-21',
      products: [
        aProduct(),
        aProduct(second),
        unchanged,
        notOnBarley(2),
        aProduct({ ...onOlives, expiry: '2028-01-31', use: { crop: 'oil-olive' } }),
      ],
    }),
  );
  writeRelease(
    folder,
    aRelease({
      products: [
        aProduct({ use: { safetyDays: 35 } }),
        aProduct({ ...second, status: 'withdrawn' }),
        unchanged,
        notOnBarley(1),
        { ...aProduct({ ...onOlives, expiry: '2029-01-31' }), uses: [] },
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

test('another trade name finds its product, which shows that name', async () => {
  expect(await readPage('?product=selene+wp')).toMatch(/Moon.*También: Selene WP/s);
});

test('a group finds the changes on its members', async () => {
  const page = await readPage('?crop=cereales');

  expect(page).toContain('Sample 25 EC');
  expect(page).not.toContain('Moon');
});

test('a crop finds a change on its group, unless the use leaves it out', async () => {
  expect(await readPage('?crop=avena')).toContain('Picky');
  expect(await readPage('?crop=cebada')).not.toContain('Picky');
});

test.each([
  ['product=zzz', 'No conocemos ningún producto «zzz»'],
  ['crop=zzz', 'No conocemos ningún cultivo «zzz»'],
  ['crop=<i>', 'No conocemos ningún cultivo «&lt;i&gt;»'],
  ['release=2020-01-01', 'El historial no tiene ninguna versión del 01/01/2020'],
])('%s is said to be unknown, and not unchanged', async (search, answer) => {
  const page = await readPage(`?${search}`);

  expect(page).toContain(answer);
  expect(page).not.toContain('Sin cambios');
});

test('a known product that stayed the same has no changes', async () => {
  expect(await readPage('?product=steady')).toContain('Sin cambios');
});

test('a product that lost a use counts as changed, and also tells of its extension', async () => {
  const page = await readPage('?product=moon');

  expect(page).toContain('Usos modificados: <b>1</b>');
  expect(page).toContain('Prorrogado: 31/01/2028 → 31/01/2029');
});
