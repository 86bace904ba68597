import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aTreatment } from '../../../../test/support/builders';
import {
  aProduct,
  aRelease,
  installCatalogue,
  publishRelease,
} from '../../../../test/support/catalogue';
import { launch, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, shownText, tap } from '../../../../test/support/phone/gestures';
import { linkedPhones } from '../../../../test/support/phone/journeys';
import { wordsIn } from '../../i18n/useWords';

async function openHelp() {
  const phone = await signedInPhone();
  await installCatalogue(phone);
  launch(phone);
  await tap('Help');
  return phone;
}

test('a question written offline is mailed to support once there is signal', async () => {
  const phone = await openHelp();
  phone.network.goOffline();
  await tap('Write to support');
  await fill('Your question', 'Do I need a fertiliser plan?');
  await tap('Send');

  phone.network.goOnline();

  await waitFor(() => expect(phone.server.mailer.sent).toHaveLength(1));
  expect(phone.server.mailer.sent[0]).toMatchObject({
    to: 'support@example.com',
    replyTo: phone.user.email,
    text: expect.stringMatching(/0.0.0-test.*2027-05-28/s),
  });
});

test('a tutorial plays a video that the server has', async () => {
  const phone = await openHelp();

  await tap('Recording a treatment');

  const { pathname } = new URL(screen.getByTestId('video-player').props.url);
  expect((await phone.server.anonymous.get(pathname)).headers['content-type']).toBe('video/mp4');
});

test('a tutorial whose video fails still has its steps', async () => {
  await openHelp();
  await tap('Recording a treatment');

  await act(async () => fireEvent(screen.getByTestId('video-player'), 'failed'));

  expect(shownText()).toMatch(/needs a connection.*2. Tick the plots/);
});

test('the catalogue’s history opens in the browser', async () => {
  const phone = await openHelp();

  await tap('History of catalogue changes');

  expect(phone.links.openInBrowser).toHaveBeenCalledWith(
    `${phone.server.url}/catalogue/history?language=en`,
  );
});

test('a browser that fails to open is said to', async () => {
  const phone = await openHelp();
  phone.links.openInBrowser.mockRejectedValue(new Error('No browser'));

  await tap('History of catalogue changes');

  expect(await see(wordsIn.en.t('common.failed'))).toBeOnTheScreen();
});

test('after an update, only changes to the products that the farm used are listed', async () => {
  const unused = { regNo: 'ES-00001', name: 'Never used' };
  const { server, farmer } = await linkedPhones({
    products: [aProduct(), aProduct(unused)],
    records: [aTreatment()],
  });
  const products = [
    aProduct({ use: { safetyDays: 35 } }),
    aProduct({ ...unused, status: 'withdrawn' }),
  ];
  await publishRelease(server, aRelease({ version: '2027-06-11', products }));

  launch(farmer);
  await tap('What changed for me');

  expect(await see('Safety interval (days): 21 → 35')).toBeOnTheScreen();
  expect(screen.queryByText('Never used')).not.toBeOnTheScreen();
});

test('a product that lost a use is not shown as only extended', async () => {
  const { server, farmer } = await linkedPhones({
    products: [aProduct({ expiry: '2028-01-31' })],
    records: [aTreatment()],
  });
  const products = [{ ...aProduct({ expiry: '2029-01-31' }), uses: [] }];
  await publishRelease(server, aRelease({ version: '2027-06-11', products }));

  launch(farmer);
  await tap('What changed for me');

  expect(await see('Uses changed')).toBeOnTheScreen();
  expect(await see('Extended: 31/01/2028 → 31/01/2029')).toBeOnTheScreen();
});
