import { screen } from '@testing-library/react-native';

import { anIrrigation } from '../support/builders';
import { anIncident } from '../support/fieldBuilders';
import { openFarm } from '../support/phone/app';
import { goBack, see, tap } from '../support/phone/gestures';

test('once the campaign is closed, every edit button is disabled', async () => {
  await openFarm({ records: [anIrrigation()], incidents: [anIncident()] });
  await tap('Campaign 2027');
  await tap('Close campaign');
  await tap('Close campaign');

  await see('Campaign 2027 is closed');
  expect(screen.getByLabelText('Add record')).toBeDisabled();

  await tap('750 m³ · 300 m³/ha');
  for (const label of ['Edit', 'Repeat', 'Delete'])
    expect(screen.getByLabelText(label)).toBeDisabled();

  await goBack();
  await tap('Incidents');
  expect(screen.getByLabelText('New incident')).toBeDisabled();

  await tap('Aphids on the ears');
  for (const label of ['Edit', 'Treat', 'Delete'])
    expect(screen.getByLabelText(label)).toBeDisabled();
});
