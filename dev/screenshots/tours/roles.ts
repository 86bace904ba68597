import { addDays, dayOf } from '@notebook/domain/values/day';

import { signIn } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import type { Tour } from '../tour';

/** One farm as its worker and its guest see it. */
export const tour: Tour = async (app) => {
  const { t, shot, tap, server } = app;
  const asOwner = await signInElsewhere(server, demoAccounts.farmer);
  const until = addDays(dayOf(new Date()), 14);

  for (const terms of [{ kind: 'worker' }, { kind: 'guest', until }]) {
    const email = `visiting-${terms.kind}@example.com`;
    const { code } = await (await asOwner('POST', '/farms/demo-olive/invites', terms)).json();
    const call = await signInElsewhere(server, email);
    await call('PATCH', '/me', { displayName: 'Inés Robles', role: 'farmer' });
    await call('POST', '/invites/accept', { code });

    await app.reinstall();
    await signIn(app, email);
    await tap('Cortijo Los Olivos');
    await shot(`${terms.kind}-home`);
    await tap(new RegExp(`^${t('farms.tabs.farm')}$`));
    await shot(`${terms.kind}-farm`);
  }
};
