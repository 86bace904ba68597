import { aTreatment } from '../../../test/support/builders';
import { signerOf } from './signerOf';
import { signatureOf, signerFrom } from './signing';

const advisor = { displayName: 'Advisor', taxId: '12345678Z', ropoNumber: '123' };
const signer = signerFrom(advisor, '2027-06-01');
const edited = (fields) => aTreatment({ id: 'job', recommendationId: 'advice', ...fields });
const { plotIds, lines } = edited({});

const recommendation = {
  id: 'advice',
  from: '2027-06-01',
  until: '2027-06-07',
  plotIds,
  lines,
  signer,
};
const signed = { signatures: [signatureOf(edited({}), signer)], recommendations: [] };
const recommended = { signatures: [], recommendations: [recommendation] };

describe.each([
  ['signed', signed],
  ['recommended', recommended],
])('a treatment that was %s', (_, advice) => {
  test('stays signed when its efficacy is added', () => {
    expect(signerOf(edited({ efficacy: 'good' }), advice)).toBe(signer);
  });

  test.each([
    ['dose', { line: { doseValue: '1.6' } }],
    ['plots', { plotIds: ['north', 'south'] }],
    ['week', { date: '2027-06-08' }],
  ])('is unsigned after a change of %s', (_, fields) => {
    expect(signerOf(edited(fields), advice)).toBeNull();
  });
});

test("any day of a recommendation's window counts as signed", () => {
  expect(signerOf(edited({ date: '2027-06-07' }), recommended)).toBe(signer);
});

test('a linked advisor’s signature counts before an earlier one by the farm’s own account', () => {
  const [own, linked] = [true, false].map((byOwner) => ({ ...signer, byOwner }));
  const signatures = [own, linked].map((one) => signatureOf(edited({}), one));

  expect(signerOf(edited({}), { signatures, recommendations: [] })).toBe(linked);
});

test('an advisor with no ROPO number cannot sign', () => {
  expect(signerFrom({ ...advisor, ropoNumber: '' }, '2027-06-01')).toBeNull();
});

describe('with a dose that is a share of the spray, signed at 800 l/ha,', () => {
  const sprayed = (areaHa, tankVolumeL) => edited({ areaHa, tankVolumeL, line: { doseUnit: '%' } });
  const signature = signatureOf(sprayed('3.65', '2920'), signer);
  const signerBy = (made, treatment) =>
    signerOf(treatment, { signatures: [made], recommendations: [] });

  test('a smaller area at that rate stays signed', () => {
    expect(signerBy(signature, sprayed('2', '1600'))).toBe(signer);
  });

  test('the same litres on a smaller area are unsigned', () => {
    expect(signerBy(signature, sprayed('2', '2920'))).toBeNull();
  });

  test('a signature that names no rate holds at any', () => {
    expect(signerBy({ ...signature, signedSprayRate: null }, sprayed('2', '2920'))).toBe(signer);
  });
});

test('with a dose by the hectare, more water leaves a treatment signed', () => {
  expect(signerOf(edited({ tankVolumeL: '900' }), signed)).toBe(signer);
});
