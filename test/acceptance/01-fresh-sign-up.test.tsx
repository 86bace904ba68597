import { launch } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { createTestPhone } from '../support/phone/testPhone';
import { startTestServer } from '../support/testServer';

test('after a first sign-in as a farmer, the Farm list shows its empty state', async () => {
  const server = await startTestServer();
  launch(createTestPhone(server));

  await fill('E-mail', 'farmer@example.com');
  await tap('Sign in');
  await see('Check your e-mail');
  await fill('Code', server.mailer.lastCodeFor('farmer@example.com'));
  await tap('Continue');
  await fill('Your name', 'Test farmer');
  await tap('Farmer');
  await tap('Start');

  expect(await see('Add your first farm')).toBeOnTheScreen();
});
