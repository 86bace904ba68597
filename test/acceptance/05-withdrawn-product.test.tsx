import { screen } from '@testing-library/react-native';

import { aProduct } from '../support/catalogue';
import { see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, startRecord } from '../support/phone/journeys';

test('a withdrawn product shows as such, and cannot be chosen', async () => {
  await openFarmWithCatalogue({ products: [aProduct({ status: 'withdrawn' })] });
  await startRecord('Treatment');

  await tap('Sample 25 EC');

  expect(await see('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dose')).not.toBeOnTheScreen();
});
