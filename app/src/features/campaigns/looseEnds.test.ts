import { campaignIdOf } from '@notebook/domain/farms/campaign';

import { aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { aMeasure } from '../../../../test/support/recordBuilders';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { looseEndsOf } from './looseEnds';

function idsWithoutReason(reaCode) {
  const records = [
    aTreatment({ id: 'without', justification: null }),
    aTreatment({ id: 'with', justification: 'threshold' }),
  ];
  const db = databaseWith({ farms: [aFarm({ reaCode })], plots: [aPlot()], records });
  const book = readCampaignBook(db, 'farm', campaignIdOf('farm', 2027));
  return looseEndsOf(book).justification.map(([{ id }]) => id);
}

test('closing lists the treatments that SIEX would leave out for having no reason', () => {
  expect(idsWithoutReason('ES104600000001')).toEqual(['without']);
});

test('a farm with no REA code is not asked for reasons', () => {
  expect(idsWithoutReason('')).toEqual([]);
});

test.each([
  ['ES104600000001', 1],
  ['', 0],
])('with the REA code %j, closing asks for the efficacy of %i releases', (reaCode, count) => {
  const records = [aMeasure({ efficacy: null })];
  const db = databaseWith({ farms: [aFarm({ reaCode })], plots: [aPlot()], records });

  expect(
    looseEndsOf(readCampaignBook(db, 'farm', campaignIdOf('farm', 2027))).efficacy,
  ).toHaveLength(count);
});
