import { aMachine } from '../../../../test/support/builders';
import { startPaper, withDate, withKind } from './paperValues';

const sprayer = { table: 'machines', body: aMachine({ inspections: ['2026-03-01'] }) };
const certificate = startPaper({ farmId: 'farm' }, sprayer, '2027-06-01');

test('a certificate’s last day follows its date', () => {
  expect(withDate(certificate, '2027-04-10').validUntil).toBe('2030-04-10');
});

test('a last day that the user chose stays when the date changes', () => {
  const chosen = { ...certificate, validUntil: '2028-01-01' };

  expect(withDate(chosen, '2027-04-10').validUntil).toBe('2028-01-01');
});

test('a certificate that turns out to be an invoice leaves its machine and its last day', () => {
  expect(withKind(certificate, 'invoice', 'farm')).toEqual({
    kind: 'invoice',
    subject: { table: 'farms', id: 'farm' },
    validUntil: null,
  });
});
