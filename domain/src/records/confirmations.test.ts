import { standingConfirmations } from './confirmations';

const confirmed = (warning, userName = 'Farmer') => ({ warning, userName });

test('drops the confirmation of a warning that no longer applies', () => {
  const earlier = [confirmed('harvest-too-early'), confirmed('same-job')];

  expect(standingConfirmations(earlier, [{ code: 'same-job' }])).toEqual([confirmed('same-job')]);
});

test('names who confirmed a warning last', () => {
  const twice = [confirmed('strong-wind'), confirmed('strong-wind', 'Advisor')];

  expect(standingConfirmations(twice, [{ code: 'strong-wind' }])).toEqual([twice[1]]);
});
