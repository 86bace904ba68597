import { blankFacts, withoutHiddenFacts } from './plotFacts';

const typed = { ...blankFacts, irrigationSystem: 'drip', waterPointDistanceM: '40' };

test('a dry plot is saved with no irrigation system', () => {
  expect(withoutHiddenFacts({ ...typed, irrigated: true }).irrigationSystem).toBe('drip');
  expect(withoutHiddenFacts({ ...typed, irrigated: false }).irrigationSystem).toBeNull();
});

test('only a water point nearby is saved with its distance', () => {
  expect(withoutHiddenFacts({ ...typed, waterPoint: 'nearby' }).waterPointDistanceM).toBe('40');
  expect(withoutHiddenFacts({ ...typed, waterPoint: 'inside' }).waterPointDistanceM).toBeNull();
});
