import { countAxis, labelledIndexes } from './chartScale';

test.each([
  { highest: 0, step: 1, sections: 1 },
  { highest: 3, step: 1, sections: 4 },
  { highest: 20, step: 10, sections: 3 },
  { highest: 31, step: 10, sections: 4 },
  { highest: 1250, step: 500, sections: 3 },
])('counts up to $highest get $sections steps of $step', ({ highest, ...axis }) => {
  expect(countAxis(highest)).toEqual(axis);
});

test('a date is left out where it would run into the next one', () => {
  expect(labelledIndexes([0, 40, 80, 200, 210], 60)).toEqual(new Set([0, 2, 4]));
});
