import { screen } from '@testing-library/react-native';

import { see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, typeDose } from '../support/phone/journeys';

test('3 l/ha, where 1 to 2 are allowed, cannot be saved', async () => {
  await openFarmWithCatalogue();

  await typeDose('3');
  await tap('Next');

  expect(await see('Dose outside authorised range')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen();
});
