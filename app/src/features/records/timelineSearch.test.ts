import {
  aCampaign,
  aFertiliser,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { aWork } from '../../../../test/support/recordBuilders';
import { readTimeline } from '../../database/queries/timeline';
import { wordsIn } from '../../i18n/useWords';
import { searchWordsOf } from './searchWords';

const db = databaseWith({
  plots: [aPlot({ id: 'north', name: 'Norte' }), aPlot({ id: 'south', name: 'La CAÑADA' })],
  records: [
    aTreatment({
      id: 'spray',
      line: {
        productName: 'Cuprosán',
        substances: ['OXICLORURO DE COBRE'],
        pest: 'Repilo',
        otherTargets: [{ pest: 'Ácaros', pestCode: null }],
      },
    }),
    aHarvest({
      id: 'ticket',
      kg: '12500',
      buyer: 'Almazara Úbeda',
      lot: 'L-27[b]',
      plotIds: ['south'],
    }),
    aWork({ id: 'pruning', task: 'pruning', notes: 'Con Íñigo' }),
    anIrrigation({
      id: 'water',
      m3: '7.25',
      fertigation: { recipeName: 'Engorde' },
      jobId: 'water',
    }),
    aFertiliser({ id: 'urea', product: 'Urea', jobId: 'water' }),
    aFertiliser({ id: 'potash', product: 'Potasa', jobId: 'water' }),
    aFertiliser({ id: 'last-year', product: 'Urea', date: '2026-05-01' }),
  ],
});

test.each([
  ['CUPROSAN', ['spray']],
  ['cobre oxicl', ['spray']],
  ['repilo', ['spray']],
  ['acaros', ['spray']],
  ['canada', ['ticket']],
  ['ubeda', ['ticket']],
  ['l-27[b]', ['ticket']],
  ['12.500', ['ticket']],
  ['iñigo', ['pruning']],
  ['poda norte', ['pruning']],
  ['tratamiento', ['spray']],
  ['urea potasa 7,25', ['potash', 'urea', 'water']],
  ['engorde', ['potash', 'urea', 'water']],
  ['poda cañada', []],
  ['plotIds', []],
  ['*', []],
  ["%' OR 1", []],
])('a search for %j finds %j', (text, ids) => {
  const page = { campaign: aCampaign(), limit: 30, search: searchWordsOf(text, wordsIn.es) };

  expect(
    readTimeline(db, 'farm', page)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids);
});
