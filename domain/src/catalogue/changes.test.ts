import { compareReleases, isExtension } from './changes';
import { releaseShape } from './release';

const aphids = { crop: 'wheat', pest: 'Pulgones', doseMax: 2, unit: 'l/ha', safetyDays: 21 };

function releaseOf(version, products) {
  const base = { regNo: 'ES-00000', name: 'Sample 25 EC', status: 'authorised', uses: [aphids] };
  return releaseShape.assert({ version, products: products.map((own) => ({ ...base, ...own })) });
}

function changesBetween(before, after) {
  return compareReleases(releaseOf('2027-01-01', before), releaseOf('2027-01-08', after)).products;
}

function changedUses(before, after) {
  return changesBetween([{ uses: before }], [{ uses: after }]).flatMap((change) => change.uses);
}

test('a new product is added, with its crops', () => {
  expect(changesBetween([], [{}])).toMatchObject([{ kind: 'added', crops: ['wheat'] }]);
});

test('a cancelled product is withdrawn, and keeps the crops that it had', () => {
  expect(changesBetween([{}], [{ status: 'withdrawn', uses: [] }])).toMatchObject([
    { kind: 'withdrawn', crops: ['wheat'] },
  ]);
});

test('a product that vanishes is withdrawn', () => {
  expect(changesBetween([{}], [])).toMatchObject([{ kind: 'withdrawn' }]);
});

test('a product is not withdrawn twice', () => {
  expect(changesBetween([{ status: 'withdrawn' }], [])).toEqual([]);
});

test('a withdrawn product that comes back is restored', () => {
  expect(changesBetween([{ status: 'withdrawn' }], [{}])).toMatchObject([{ kind: 'restored' }]);
});

test('a later expiry is an extension, and an earlier one is not', () => {
  const [later] = changesBetween([{ expiry: '2027-03-31' }], [{ expiry: '2028-03-31' }]);
  const [earlier] = changesBetween([{ expiry: '2027-03-31' }], [{ expiry: '2027-02-28' }]);

  expect(later.expiry).toEqual({ before: '2027-03-31', after: '2028-03-31' });
  expect([isExtension(later.expiry), isExtension(earlier.expiry)]).toEqual([true, false]);
});

test('a changed limit is given before and after', () => {
  expect(changedUses([aphids], [{ ...aphids, safetyDays: 28 }])).toMatchObject([
    { crop: 'wheat', setting: null, before: { safetyDays: 21 }, after: { safetyDays: 28 } },
  ]);
});

test('a use on another crop is one added and one removed', () => {
  expect(changedUses([aphids], [{ ...aphids, crop: 'barley' }])).toMatchObject([
    { crop: 'barley', before: null },
    { crop: 'wheat', after: null },
  ]);
});

test('new wording and a new order are no change', () => {
  const rust = { ...aphids, pest: 'Roya' };
  const reworded = { ...aphids, label: { conditions: 'Mojar bien la planta.' } };

  expect(changesBetween([{ uses: [aphids, rust] }], [{ uses: [rust, reworded] }])).toEqual([]);
});

test('a use confined to greenhouses is removed from the open air only', () => {
  expect(changedUses([aphids], [{ ...aphids, setting: 'greenhouse' }])).toMatchObject([
    { setting: 'open-air', after: null },
  ]);
});

test('of two sets of limits for one pest, each is compared with the likest', () => {
  const drip = { ...aphids, doseMax: 8, safetyDays: 'not-applicable' };
  const after = [
    { ...drip, doseMax: 6 },
    { ...aphids, doseMax: 1.5 },
  ];

  expect(changedUses([aphids, drip], after)).toMatchObject([
    { before: { doseMax: 2 }, after: { doseMax: 1.5 } },
    { before: { doseMax: 8 }, after: { doseMax: 6 } },
  ]);
});

test('the changes survive being stored as JSON', () => {
  const after = releaseOf('2027-01-08', [{ uses: [{ ...aphids, maxApps: 1 }] }]);
  const changes = compareReleases(releaseOf('2027-01-01', [{}]), after);

  expect(JSON.parse(JSON.stringify(changes))).toEqual(changes);
});

test('a correction to a pest’s Latin name is no change', () => {
  const use = { ...aphids, pestCode: { list: 'pests', code: 72 } };

  expect(
    changedUses(
      [{ ...use, pest: 'Pulgones, Afididae' }],
      [{ ...use, pest: 'Pulgones, Aphididae' }],
    ),
  ).toEqual([]);
});

test('another species under the same common name is a change', () => {
  const cottonAphid = {
    ...aphids,
    pest: 'Pulgones, Aphis gossypii',
    pestCode: { list: 'pests', code: 1 },
  };
  const beanAphid = {
    ...aphids,
    pest: 'Pulgones, Aphis fabae',
    pestCode: { list: 'pests', code: 2 },
  };

  expect(changedUses([cottonAphid], [beanAphid])).toHaveLength(2);
});

test('a new yearly total is a change', () => {
  expect(changedUses([aphids], [{ ...aphids, maxPerSeasonHa: 4 }])).toMatchObject([
    { before: { maxPerSeasonHa: null }, after: { maxPerSeasonHa: 4 } },
  ]);
});

describe('after a release that an older reader read', () => {
  const label = { crop: 'Trigo', safetyInterval: '21', method: 'Tractor; Mochila' };
  const changesTo = (uses) =>
    changesBetween([{ uses: [{ ...aphids, label }] }], [{ readerVersion: 2, uses }]);

  test('the same words are no change, however they are read and joined', () => {
    expect(
      changesTo([
        { ...aphids, maxApps: 3, label: { ...label, method: 'Mochila' } },
        { ...aphids, crop: 'durum-wheat', label: { ...label, method: 'Tractor' } },
      ]),
    ).toEqual([]);
  });

  test('new words are compared in the limits that both readers know', () => {
    const longer = {
      ...aphids,
      safetyDays: 28,
      stageMax: 59,
      label: { ...label, safetyInterval: '28' },
    };

    expect(changesTo([longer])).toMatchObject([
      { uses: [{ before: { safetyDays: 21 }, after: { safetyDays: 28, stageMax: null } }] },
    ]);
  });
});
