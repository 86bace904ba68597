import { aProductLine, aUse } from '../../../test/support/builders';
import { productShape } from '../catalogue/release';
import { renewCopy } from './copiedUse';
import { counterpartOf, successorOf } from './successor';

const growing = (crop, setting = 'open-air') => ({ crop, setting, organic: false });
const wheat = growing('soft-wheat');

function productWith(...uses) {
  return productShape.assert({ regNo: 'ES-00000', name: 'Sample', status: 'authorised', uses });
}

test('a renewed line takes the limits of the later catalogue', () => {
  const later = productWith(aUse({ doseMax: 1.5, safetyDays: 35 }));

  expect(renewCopy(aProductLine(), later, '2027-07-02', wheat)).toMatchObject({
    doseValue: '1.5',
    safetyDays: 35,
    origin: { catalogueVersion: '2027-07-02', use: { doseMax: 1.5 } },
  });
});

test('a renewed line keeps the interval read on the label while the register has none', () => {
  const line = aProductLine({ use: { safetyDays: null }, safetyDays: 30 });

  expect(
    renewCopy(line, productWith(aUse({ safetyDays: null })), '2027-07-02', wheat).safetyDays,
  ).toBe(30);
});

test.each([3, 'not-applicable'])(
  'a renewed line drops an interval of %s that the register no longer gives',
  (safetyDays) => {
    const line = aProductLine({ use: { safetyDays }, safetyDays });
    const later = productWith(aUse({ safetyDays: null }));

    expect(renewCopy(line, later, '2027-07-02', wheat).safetyDays).toBeNull();
  },
);

test('of two uses for one pest, the unchanged one succeeds itself', () => {
  const inFruit = aUse({ safetyDays: 30 });

  expect(successorOf(inFruit, productWith(aUse({ safetyDays: 3 }), inFruit))).toEqual(inFruit);
});

test('a use that has only gained its SIEX code still succeeds itself', () => {
  const pestCode = { list: 'pests', code: 93 };
  const later = productWith(aUse({ safetyDays: 3, pestCode }), aUse({ safetyDays: 30, pestCode }));

  expect(successorOf(aUse({ safetyDays: 30 }), later)).toMatchObject({ safetyDays: 30, pestCode });
});

test('of two uses for one pest that both changed, neither is guessed', () => {
  const later = productWith(aUse({ safetyDays: 3 }), aUse({ safetyDays: 35 }));

  expect(successorOf(aUse({ safetyDays: 30 }), later)).toBeNull();
});

test('of two uses that have gained limits, each is known by its words', () => {
  const [fresh, dried] = ['En fresco.', 'En seco.'].map((conditions) => ({
    label: { conditions },
  }));
  const later = productWith(aUse({ ...fresh, stageMax: 59 }), aUse({ ...dried, stageMax: 69 }));

  expect(successorOf(aUse(dried), later)).toMatchObject({ stageMax: 69 });
});

test('a use that is now only for the open air succeeds one for any setting', () => {
  const outdoors = aUse({ setting: 'open-air' });

  expect(successorOf(aUse(), productWith(outdoors))).toEqual(outdoors);
});

describe('a pest under a new name', () => {
  const coded = (code) => ({ list: 'pests', code });
  const succeeds = (before, after) => successorOf(aUse(before), productWith(aUse(after))) !== null;

  test('is known by its code', () => {
    expect(
      succeeds(
        { pest: 'Cochinilla', pestCode: coded(1) },
        { pest: 'Cochinillas', pestCode: coded(1) },
      ),
    ).toBe(true);
  });

  test('is known by its common name where it has no code', () => {
    expect(succeeds({ pest: 'Pulgón, Afis fabae' }, { pest: 'Pulgón, Aphis fabae' })).toBe(true);
  });

  test('is another pest if it has another code', () => {
    expect(
      succeeds(
        { pest: 'Pulgón, Aphis', pestCode: coded(1) },
        { pest: 'Pulgón, Myzus', pestCode: coded(2) },
      ),
    ).toBe(false);
  });
});

test('a use that was split by setting is renewed with the plot’s', () => {
  const later = productWith(
    aUse({ setting: 'open-air' }),
    aUse({ setting: 'greenhouse', safetyDays: 3 }),
  );

  expect(
    renewCopy(aProductLine(), later, '2027-07-02', growing('soft-wheat', 'greenhouse')).safetyDays,
  ).toBe(3);
});

describe('a line for wheat, on barley', () => {
  const onBarley = (use) =>
    counterpartOf(aUse(), productWith(aUse(), aUse({ crop: 'barley', ...use })), growing('barley'));

  test('finds the use for barley', () => {
    expect(onBarley({ doseMax: 1.2 })).toMatchObject({ crop: 'barley', doseMax: 1.2 });
  });

  test.each([
    ['against another pest', { pest: 'rust' }],
    ['in another unit', { unit: '%' }],
    ['for before sowing', { beforeCrop: true }],
  ])('does not take a use %s', (_name, use) => {
    expect(onBarley(use)).toBeNull();
  });

  test('does not bring along wheat’s interval', () => {
    const product = productWith(aUse(), aUse({ crop: 'barley', safetyDays: null }));

    expect(
      renewCopy(aProductLine(), product, '2027-07-02', growing('barley')).safetyDays,
    ).toBeNull();
  });
});
