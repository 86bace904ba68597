import { checkSafetyInterval } from '@notebook/domain/records/safetyInterval';

import { aHarvest, aPlot, aTreatment } from '../../../test/support/builders';
import { wordsIn } from '../i18n/useWords';
import { describeInterval } from './describeInterval';

test('a harvest is told of each interval that it breaks, and of the day when all are over', () => {
  const plots = [aPlot({ name: 'North' }), aPlot({ id: 'south', name: 'South' })];
  const sprayed = (productName, plotId, safetyDays) =>
    aTreatment({ date: '2027-06-10', plotIds: [plotId], line: { productName, safetyDays } });
  const harvest = aHarvest({ date: '2027-06-20', plotIds: ['north', 'south'] });
  const treatments = [
    sprayed('Short', 'south', 14),
    sprayed('Long', 'north', 21),
    sprayed('Over', 'north', 10),
  ];

  const { text } = describeInterval(checkSafetyInterval(harvest, treatments), plots, wordsIn.en);

  expect(text).toMatch(/^Long was [^.]+North\. Short was [^.]+South\. It is safe [^.]+1.Jul/);
});
