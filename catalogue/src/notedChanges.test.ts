import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { aUse } from '../../test/support/builders';
import { aProduct, aRelease } from '../../test/support/catalogue';
import {
  compareProduct,
  findAlteredProducts,
  narrowToCrops,
  noteChanges,
  readNotedChanges,
} from './notedChanges';

const open = (fields) => buildCatalogueDatabase(aRelease(fields));

/** What a phone has noted after taking each release in turn. */
function changesAfter(...releases) {
  const latest = releases.map(open).reduce((before, after) => {
    const fresh = findAlteredProducts(before, after).flatMap(
      (regNo) => compareProduct(before, after, regNo) ?? [],
    );
    noteChanges(before, after, fresh);
    return after;
  });
  return readNotedChanges(latest);
}

const withDose = (version, doseMax) => ({ version, products: [aProduct({ use: { doseMax } })] });

test('only the products that differ are compared', () => {
  const before = open({ products: [aProduct({ regNo: '1' }), aProduct({ regNo: '2' })] });
  const after = open({
    products: [
      aProduct({ regNo: '1', sheetUrl: 'moved' }),
      aProduct({ regNo: '2', use: { maxApps: 1 } }),
    ],
  });

  expect(findAlteredProducts(before, after)).toEqual(['2']);
});

test("last week's change is still listed after this week's update", () => {
  const changes = changesAfter(
    withDose('2027-05-14', 2),
    withDose('2027-05-21', 1.8),
    withDose('2027-05-28', 1.5),
  );

  expect(changes).toMatchObject([
    { version: '2027-05-28', uses: [{ before: { doseMax: 1.8 }, after: { doseMax: 1.5 } }] },
    { version: '2027-05-21', uses: [{ before: { doseMax: 2 }, after: { doseMax: 1.8 } }] },
  ]);
});

test('a change is dropped by a release more than 90 days later', () => {
  expect(
    changesAfter(
      withDose('2027-01-01', 2),
      withDose('2027-01-08', 1.5),
      withDose('2027-04-09', 1.5),
    ),
  ).toEqual([]);
});

test('a product that has left the catalogue counts as withdrawn', () => {
  expect(changesAfter({ products: [aProduct()] }, { products: [] })).toMatchObject([
    { kind: 'withdrawn' },
  ]);
});

test('going from the sample to a real release is no change', () => {
  expect(changesAfter({ sample: true }, { sample: false, products: [] })).toEqual([]);
});

test('going back to an earlier release is no change', () => {
  expect(changesAfter(withDose('2027-05-28', 1.5), withDose('2027-05-21', 2))).toEqual([]);
});

test('a change is narrowed to the uses that reach the crops', () => {
  const withCount = (maxApps) => ({
    products: [
      aProduct({ uses: [aUse({ crop: 'citrus', maxApps }), aUse({ crop: 'vine', maxApps })] }),
    ],
  });
  const [change] = changesAfter(withCount(2), withCount(1));

  expect(narrowToCrops(change, ['orange']).uses).toMatchObject([{ crop: 'citrus' }]);
  expect(narrowToCrops(change, ['barley'])).toBeNull();
});
