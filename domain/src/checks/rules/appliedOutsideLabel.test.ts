import { aProductLine, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { appliedOutsideLabel } from './appliedOutsideLabel';

const outside = (reason) => aProductLine({ origin: { kind: 'outside', reason } });
const foundInTank = (...lines) =>
  foundBy(appliedOutsideLabel, { records: [aTreatment({ lines })] });

test('a treatment that says it went outside the label is a breach', () => {
  expect(foundInTank(outside('applied-outside-label'))).toEqual(['applied-outside-label']);
});

test('one such product in a tank is enough', () => {
  expect(foundInTank(aProductLine(), outside('applied-outside-label'))).toEqual([
    'applied-outside-label',
  ]);
});

test.each(['emergency-authorisation', 'newer-than-catalogue', 'withdrawn-since'])(
  'the reason %s is no breach',
  (reason) => {
    expect(foundInTank(outside(reason))).toEqual([]);
  },
);
