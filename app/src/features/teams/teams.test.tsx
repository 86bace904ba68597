import { waitFor } from '@testing-library/react-native';

import { launch, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  clientFarms,
  linkedPhones,
  syncUnseen,
} from '../../../../test/support/phone/journeys';

const colleagueProfile = { email: 'luis@example.com', displayName: 'Luis', role: 'advisor' };

async function openTeam(phone) {
  launch(phone);
  await tap('More');
  await tap('My team');
}

async function teamHeadedByAdvisor(server) {
  const head = await server.signIn(advisorProfile.email);
  await head.post('/team', { name: 'La Loma' });
  const { invite } = (await head.post('/team/code')).body.team;
  return { head, invite, luis: await signedInPhone({ server, ...colleagueProfile }) };
}

test('an advisor starts a team and shares every client at once', async () => {
  const { advisor } = await linkedPhones();
  seed(advisor, { farms: clientFarms([undefined]).farms });
  await openTeam(advisor);
  await fill('Name of a new team', 'La Loma');
  await tap('Start the team');

  await tap('Share them all (2)');
  await tap('Share');

  expect(await see('1 shared · 1 waiting')).toBeOnTheScreen();
});

test('a colleague sees who is in a team before joining it', async () => {
  const { server } = await linkedPhones();
  const { invite, luis } = await teamHeadedByAdvisor(server);
  await openTeam(luis);

  await fill('Team code', invite.code);
  await tap('Join a team');
  await see(/In it: Advisor/);
  await tap('Join');

  expect(await see('Leave the team')).toBeOnTheScreen();
});

test('an owner sees who asks, agrees, and later removes the team', async () => {
  const { server, farmer } = await linkedPhones();
  const { head, invite, luis } = await teamHeadedByAdvisor(server);
  await (await server.signIn(colleagueProfile.email)).post('/team/join', invite);
  await head.post('/team/share', { farmIds: ['farm'] });
  launch(farmer);

  await tap('See who they are');
  await see('Who gets access: Luis');
  await tap('Agree');
  await see('Team La Loma');
  await syncUnseen(luis);
  expect(rowsOn(luis, 'farms')).toHaveLength(1);

  await tap('Remove the team');
  await tap('Remove');
  await waitFor(async () => {
    await syncUnseen(luis);
    expect(rowsOn(luis, 'farms')).toEqual([]);
  });
});
