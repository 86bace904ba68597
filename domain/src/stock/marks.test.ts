import { lotMarkOf, registerMarkOf } from './marks';

const today = '2027-06-01';
const registered = (facts) => ({ status: 'authorised', expiry: null, withdrawnOn: null, ...facts });

test.each([
  [{}, null],
  [{ expiry: '2027-08-31' }, null],
  [{ expiry: '2027-08-30' }, { kind: 'authorisation', lastDay: '2027-08-30', isPast: false }],
  [{ expiry: today }, { kind: 'authorisation', lastDay: today, isPast: false }],
  [{ expiry: '2027-05-31' }, { kind: 'authorisation', lastDay: '2027-05-31', isPast: true }],
])('an authorised product with %j is marked %j', (facts, mark) => {
  expect(registerMarkOf(registered(facts), today)).toEqual(mark);
});

test.each([
  [{ withdrawnOn: today }, { lastDay: '2027-05-31', isPast: true }],
  [{ withdrawnOn: '2027-06-02' }, { lastDay: today, isPast: false }],
  [
    { withdrawnOn: '2027-07-01', expiry: '2027-03-31' },
    { lastDay: '2027-03-31', isPast: true },
  ],
  [{}, { lastDay: null, isPast: true }],
])('a withdrawn product with %j has its last day of use as %j', (facts, mark) => {
  expect(registerMarkOf(registered({ status: 'withdrawn', ...facts }), today)).toEqual({
    kind: 'withdrawn',
    ...mark,
  });
});

test('the lot that runs out first is the one marked', () => {
  const lots = [
    { lot: 'A', expiry: null },
    { lot: 'B', expiry: '2027-07-01' },
    { lot: 'C', expiry: '2027-05-01' },
  ];

  expect(lotMarkOf(lots, today)).toEqual({
    kind: 'lot',
    lot: 'C',
    lastDay: '2027-05-01',
    isPast: true,
  });
});

test('a lot with more than 90 days to go is not marked', () => {
  expect(lotMarkOf([{ lot: 'A', expiry: '2027-08-31' }], today)).toBeNull();
});
