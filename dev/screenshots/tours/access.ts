import { addDays, dayOf } from '@notebook/domain/values/day';

import { openDemoFarm, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back, server } = app;
  const farmer = await signInElsewhere(server, demoAccounts.farmer);
  const advisor = await signInElsewhere(server, demoAccounts.advisor);
  const codeFor = async (terms: object) =>
    (await (await farmer('POST', '/farms/demo-olive/invites', terms)).json()).code;
  const until = addDays(dayOf(new Date()), 20);

  for (const [displayName, terms] of [
    ['Andrés Molina', { kind: 'worker' }],
    ['Inés Robles', { kind: 'guest', until }],
  ] as const) {
    const call = await signInElsewhere(server, `${terms.kind}@example.com`);
    await call('PATCH', '/me', { displayName });
    await call('POST', '/invites/accept', { code: await codeFor(terms) });
  }

  await openDemoFarm(app);
  await tapEach(app, t('farms.tabs.farm'), t('access.title'));
  await shot('who-has-access');
  await tap(t('access.invites.guest'));
  await shot('last-day');
  await tap(t('access.makeCode'));
  await shot('guest-code');
  await tapEach(app, t('common.close'), t('access.handOver.title'));
  await shot('hand-over');
  await tap(t('access.handOver.start'));
  await shot('hand-over-code');
  await back();
  await app.scroll(900);
  await shot('unused-codes');
  await back();
  await back();

  const code = await codeFor({ kind: 'hand-over' });
  await advisor('POST', '/invites/accept', { code });
  await app.reload();
  await app.see(t('access.handedOver.toOldOwner'));
  await shot('handed-over');

  for (const kind of ['worker', 'hand-over']) {
    const reply = await advisor('POST', '/farms/demo-olive/invites', { kind });
    await tap(t('farms.link'));
    await app.fill(t('access.code'), (await reply.json()).code);
    await visit(app, t('common.next'), `offer-${kind}`);
  }
};
