import { releaseShape } from '@notebook/domain/catalogue/release';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listReleases, readRelease, writeRelease } from './releaseFiles';

const shortestProduct =
  '{"regNo":"ES-00000","name":"Sample 25 EC","status":"authorised","uses":[{"crop":"wheat","pest":"aphids","doseMin":1,"doseMax":2,"unit":"l/ha","safetyDays":21,"maxApps":2}]}';

let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'releases-'));
});

afterEach(() => rmSync(folder, { recursive: true }));

function dropIn(content) {
  writeFileSync(join(folder, '2027-05-28.json'), content);
}

test('a product needs only its number, name, status and uses', () => {
  dropIn(`{"version":"2027-05-28","products":[${shortestProduct}]}`);

  const [product] = readRelease(folder, '2027-05-28').products;

  expect(product).toMatchObject({ regNo: 'ES-00000', expiry: null, otherNames: [] });
  expect(product.uses[0]).toMatchObject({ doseMax: 2, setting: null, organic: 'unknown' });
});

test('reads a file that an editor saved with a byte order mark', () => {
  dropIn('\ufeff{"version":"2027-05-28","source":"España","products":[]}');

  expect(readRelease(folder, '2027-05-28').source).toBe('España');
});

test('lists releases oldest first, and no other file', () => {
  for (const name of ['2027-05-28.json', '2027-05-21.json', 'notes.json', '2027-06-04.json.part']) {
    writeFileSync(join(folder, name), '');
  }

  expect(listReleases(folder)).toEqual(['2027-05-21', '2027-05-28']);
});

test('a folder that does not exist has no releases', () => {
  expect(listReleases(join(folder, 'missing'))).toEqual([]);
});

test('a written release reads back the same, and leaves no other file', () => {
  const release = releaseShape.assert({
    version: '2027-05-28',
    products: [JSON.parse(shortestProduct)],
  });

  writeRelease(folder, release);

  expect(readRelease(folder, '2027-05-28')).toEqual(release);
  expect(readdirSync(folder)).toEqual(['2027-05-28.json']);
});

test('names the file that is cut short', () => {
  dropIn('{"version":"2027-05-28","products":[');

  expect(() => readRelease(folder, '2027-05-28')).toThrow('2027-05-28.json is not a catalogue');
});

test('names the field that is wrong', () => {
  dropIn(`{"version":"2027-05-28","products":[${shortestProduct.replace('l/ha', 'pints')}]}`);

  expect(() => readRelease(folder, '2027-05-28')).toThrow('products[0].uses[0].unit');
});

test('refuses a file whose name and version differ', () => {
  dropIn('{"version":"2027-05-21","products":[]}');

  expect(() => readRelease(folder, '2027-05-28')).toThrow('its version is 2027-05-21');
});

test('refuses a file that lists a number twice', () => {
  dropIn(`{"version":"2027-05-28","products":[${shortestProduct},${shortestProduct}]}`);

  expect(() => readRelease(folder, '2027-05-28')).toThrow('it lists ES-00000 twice');
});
