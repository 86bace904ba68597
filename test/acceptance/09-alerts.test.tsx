import { waitFor } from '@testing-library/react-native';

import { fill, see, tap } from '../support/phone/gestures';
import { launchOnFarm, linkedPhones } from '../support/phone/journeys';

test('an advisor’s alert reaches the farmer as one push and one e-mail', async () => {
  const { server, farmer, advisor } = await linkedPhones();
  await launchOnFarm(farmer);
  await see('Up to date');

  await launchOnFarm(advisor);
  await tap('Messages');
  await fill('Message', 'Rust risk this week');
  await tap('As an alert');
  await tap('Send');

  const { token } = await farmer.push.getToken();
  await waitFor(() => expect(server.pushSender.sent).toMatchObject([{ to: token }]));
  await waitFor(() =>
    expect(server.mailer.sent).toMatchObject([
      { to: farmer.user.email, html: expect.stringContaining('Rust risk this week') },
    ]),
  );
});
