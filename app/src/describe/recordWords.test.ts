import { doseFrom } from '@notebook/domain/records/fertigationAmounts';

import { aFertiliser } from '../../../test/support/builders';
import { wordsIn } from '../i18n/useWords';
import { describeDressing } from './recordWords';
import { describeReceived } from './traceWords';

function dressingOf(typedAmount) {
  const body = aFertiliser({ areaHa: '0.23', typedAmount });
  return { ...body, dose: doseFrom(typedAmount, body) };
}

test.each([
  { value: '30', per: 'total' },
  { value: '1.5', per: 'litre', water: { value: '20', per: 'total' } },
])('a dose that is worked out from %j is rounded once', (typedAmount) => {
  const record = dressingOf(typedAmount);

  expect(describeDressing(record, wordsIn.es)).toMatch(/130,43\skg\/ha$/);
  expect(describeReceived({ record }, wordsIn.es)).toMatch(/130,43\skg\/ha$/);
});

test('a dose that was typed keeps every digit', () => {
  const record = dressingOf({ value: '1.125', per: 'hectare' });

  expect(describeDressing(record, wordsIn.es)).toMatch(/^1,125\skg\/ha$/);
});
