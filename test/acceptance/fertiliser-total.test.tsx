import { aFertiliser } from '../support/builders';
import { rowsOn } from '../support/phone/app';
import { countTaps, fill, see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, startRecord, threePlots } from '../support/phone/journeys';

test('a fertiliser as a total takes 8 taps, one more than by the hectare', async () => {
  const phone = await openFarmWithCatalogue({
    plots: threePlots(),
    records: [aFertiliser({ product: 'Potash', n: '0' })],
  });

  const taps = await countTaps(async () => {
    await startRecord('Fertiliser');
    for (const name of ['South', 'Product or manure', 'Potash', 'In total']) await tap(name);
    await fill('Amount on these plots', '700');
    await tap('Save');
    await see('Saved in campaign 2027');
  });

  expect(taps).toBe(8);
  expect(rowsOn(phone, 'records').at(-1).typedAmount).toEqual({ value: '700', per: 'total' });
});
