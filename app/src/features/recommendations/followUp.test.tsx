import { anIncident, aRecommendation } from '../../../../test/support/fieldBuilders';
import { launch, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, pickDay, see, tap, tapEach } from '../../../../test/support/phone/gestures';
import {
  clientFarms,
  linkedPhones,
  sharedFileOf,
  syncUnseen,
  threePlots,
} from '../../../../test/support/phone/journeys';

test('one sent to many with no signal says so, is followed as one, and is withdrawn once', async () => {
  const { advisor } = await linkedPhones(clientFarms([{}, {}]));
  advisor.network.goOffline();
  launch(advisor);
  await tapEach('Recommend', 'Soft wheat', 'Sample 25 EC');
  await fill('Dose', '1.5');
  await tapEach('Next', 'Send');
  await see('It will be sent to 2 farms when there is signal');

  await tapEach('More', 'My recommendations', 'Will be sent: 2');
  await tapEach('Withdraw recommendation', 'Withdraw');

  expect(await see('Withdrawn: 2')).toBeOnTheScreen();
  expect(rowsOn(advisor, 'messages')).toHaveLength(2);
});

test('the farmer finds it on the farm list with its window, shares it, and undoes a decline', async () => {
  const { farmer, advisor } = await linkedPhones();
  seed(advisor, { recommendations: [aRecommendation({ from: '2027-06-17' })] });
  await syncUnseen(advisor);
  launch(farmer);

  await tapEach(/^Sample 25 EC · Apply: 17–20 Jun/, /^Apply: 17–20 Jun/, 'Share PDF');
  expect(await sharedFileOf(farmer)).toMatchObject({ mimeType: 'application/pdf' });
  await tapEach('Decline', 'Decline', 'Undo the decline');

  expect(await see('I have applied it')).toBeOnTheScreen();
});

test('a severe incident is answered from the work list, with a reply and on its own plot', async () => {
  const incidents = [anIncident({ severity: 3, plotId: 'south' })];
  const { advisor } = await linkedPhones({ plots: threePlots(), incidents });
  launch(advisor);

  await tapEach('Work list', 'Reply');
  await fill('About South · Aphids on the ears', 'I will come today');
  await tapEach('Send', 'Recommend', 'Sample 25 EC');
  await fill('Dose', '1.5');
  await tapEach('Next', 'Send');

  expect(rowsOn(advisor, 'messages')).toMatchObject([
    { text: 'About South · Aphids on the ears\n\nI will come today' },
  ]);
  expect(rowsOn(advisor, 'recommendations')).toMatchObject([
    { plotIds: ['south'], reason: 'Aphids on the ears' },
  ]);
});

test('a window that has passed is refused', async () => {
  const { advisor } = await linkedPhones();
  launch(advisor);
  await tapEach('Recommend', 'Soft wheat', 'Sample 25 EC');
  await fill('Dose', '1.5');
  await tap('Next');

  await pickDay('Apply from', '2027-06-01');
  await tap('Send');

  expect(await see('That day has passed. Choose today or a later one.')).toBeOnTheScreen();
  expect(rowsOn(advisor, 'recommendations')).toEqual([]);
});
