import { aProductLine, aTreatment } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { outsideCatalogue } from './outsideCatalogue';

const outside = (reason, fields) =>
  aProductLine({ origin: { kind: 'outside', reason, ...fields } });
const mixOf = (...lines) => ({ records: [aTreatment({ lines })] });

test('a product of the catalogue needs no papers', () => {
  expect(foundBy(outsideCatalogue, mixOf(aProductLine()))).toEqual([]);
});

test.each(['emergency-authorisation', 'newer-than-catalogue', 'withdrawn-since'])(
  'a product that is outside the catalogue as "%s" lacks its papers until the user keeps them',
  (reason) => {
    expect(foundBy(outsideCatalogue, mixOf(outside(reason)))).toEqual(['papers']);
    expect(foundBy(outsideCatalogue, mixOf(outside(reason, { keepsPapers: true })))).toEqual([]);
  },
);

test('no papers are asked for a use outside the label, but they are for the rest of its tank', () => {
  const book = aBook(mixOf(outside('applied-outside-label'), outside('withdrawn-since')));

  expect(outsideCatalogue(book)).toMatchObject([{ detail: 'papers', lines: [1] }]);
});
