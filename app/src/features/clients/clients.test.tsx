import { screen } from '@testing-library/react-native';

import { aFarm, aPerson } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { fillPhone } from '../../../../test/support/phone/disk';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { linkedPhones, sharedFileOf } from '../../../../test/support/phone/journeys';
import { openLocalData } from '../../database/localData';
import { readMembers, replaceMembers } from '../../database/queries/members';

/** La Vega's owner has the app, and Zarzal's has not. Neither has a record. */
async function advisorOfTwo() {
  const { advisor } = await linkedPhones();
  advisor.network.goOffline();
  seed(advisor, { farms: [aFarm({ id: 'kept', name: 'Zarzal' })] });
  return advisor;
}

test('from the work list, a client with the app is reminded and another’s text is shared', async () => {
  const phone = await advisorOfTwo();
  launch(phone);

  for (const name of [
    'Work list',
    '2 clients with no recent entries',
    'Remind these 2',
    'Edit the text for La Vega',
  ])
    await tap(name);
  await fill('Message', 'Bring me your notes');
  for (const name of ['Done', 'Send 1 reminder']) await tap(name);
  await see('Reminded today');
  await tap('Share the text for Zarzal');

  expect(rowsOn(phone, 'messages')).toMatchObject([
    {
      farmId: 'farm',
      isAlert: true,
      text: expect.stringMatching(/^Hello.*La Vega:\nBring me your notes$/s),
    },
  ]);
  expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Zarzal:\n• No plots yet'),
  );
});

test('“Mine” leaves a team’s farm out of the farm list and the list of clients, which is exported', async () => {
  const phone = await advisorOfTwo();
  const { db, userId } = openLocalData(phone, phone.user.id);
  const members = readMembers(db, 'farm').map((member) =>
    member.userId === userId ? { ...member, teamId: 'team' } : member,
  );
  replaceMembers(db, 'farm', members);
  launch(phone);

  await tap('Mine');
  expect(screen.queryByText('La Vega')).not.toBeOnTheScreen();
  await tap('Clients');
  await see('Remind this client');
  await tap('Export the list');

  expect((await sharedFileOf(phone)).name).toBe('clients-2027-06-15.xlsx');
});

const expiring = { people: [aPerson({ cards: [{ level: 'basic', expiry: '2027-08-01' }] })] };

test('an owner is told of a card that is about to expire, and can open it', async () => {
  await openFarm(expiring);

  await tap('Card expires on 1 Aug 2027');

  expect(await see('The card of Tractor driver expires on 1 Aug 2027')).toBeOnTheScreen();
});

test('the notice of a card is hidden, even on a full phone', async () => {
  fillPhone(await openFarm(expiring));

  await tap('Hide this notice');

  expect(screen.queryByText('Card expires on 1 Aug 2027')).not.toBeOnTheScreen();
});
