import { waitFor } from '@testing-library/react-native';

import { installCatalogue } from '../support/catalogue';
import { launch, openFarm, rowsOn, signedInPhone } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { advisorProfile, launchOnFarm, typeDose } from '../support/phone/journeys';

test('an advisor who enters the invite code gets the farm, and can add a treatment', async () => {
  const farmer = await openFarm();
  await tap('Farm');
  await tap('Who has access');
  await tap('Invite an advisor');
  const code = (await see(/^\w{4}-\w{4}-\w{4}$/)).props.children;

  const advisor = await signedInPhone({ server: farmer.server, ...advisorProfile });
  await installCatalogue(advisor);
  launch(advisor);
  await tap('Link a farm with a code');
  await fill('Code', code);
  await tap('Next');
  await see(/invites you as advisor/);
  await tap('Link');
  await see('Soft wheat · 2.5 ha');
  await tap('La Vega');
  await typeDose('1.5');
  await tap('Next');
  await tap('Save');
  await waitFor(() => expect(rowsOn(advisor, 'records')).toMatchObject([{ syncState: 'synced' }]));

  await launchOnFarm(farmer);
  expect(await see('Sample 25 EC · 1.5 l/ha')).toBeOnTheScreen();
});
