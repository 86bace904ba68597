import { questionItemsOf } from './reviewItems';

const aMunicipality = (id, answer) => ({
  id,
  meaning: 'municipality',
  isUnderstood: false,
  answer,
});

function keysOf(unfolded) {
  const questions = [aMunicipality('Alzira', '46:17'), aMunicipality('Alsira', null)];
  const items = questionItemsOf(questions, { ofPlots: ['Alsira'], others: [] }, unfolded);
  return items.map(({ key }) => key);
}

test('a municipality that is recognised is folded away, and is no question', () => {
  expect(keysOf({})).toEqual(['questions', 'Alsira', 'municipalities']);
});

test('it can be unfolded, to change it', () => {
  expect(keysOf({ municipalities: true })).toContain('Alzira');
});
