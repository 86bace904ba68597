import { warningsOfAll } from './clientPlans';

test('a warning is the whole recommendation’s only if every farm has it', () => {
  const overCap = { code: 'over-cap-per-hectare', cap: '2', perHa: '3' };
  const plans = [
    { warnings: [{ code: 'same-treatment' }, overCap] },
    { warnings: [{ ...overCap }] },
  ];

  expect(warningsOfAll(plans)).toEqual([overCap]);
});
