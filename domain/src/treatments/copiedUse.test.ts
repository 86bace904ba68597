import { aProductLine, aUse } from '../../../test/support/builders';
import { productShape } from '../catalogue/release';
import { renewCopy, successorOf } from './copiedUse';

function productWith(...uses) {
  return productShape.assert({ regNo: 'ES-00000', name: 'Sample', status: 'authorised', uses });
}

test('a renewed line takes the limits of the later catalogue', () => {
  const later = productWith(aUse({ doseMax: 1.5, safetyDays: 35 }));

  expect(renewCopy(aProductLine(), later, '2027-07-02')).toMatchObject({
    doseValue: '1.5',
    safetyDays: 35,
    origin: { catalogueVersion: '2027-07-02', use: { doseMax: 1.5 } },
  });
});

test('a renewed line keeps the interval read on the label while the register has none', () => {
  const line = aProductLine({ use: { safetyDays: null }, safetyDays: 30 });

  expect(renewCopy(line, productWith(aUse({ safetyDays: null })), '2027-07-02').safetyDays).toBe(
    30,
  );
});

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
