import { addFarm, signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import type { Tour } from '../tour';

const email = demoAccounts.farmer;

export const tour: Tour = async (app) => {
  const { t, server } = app;
  const callElsewhere = await signInElsewhere(server, email);
  await signIn(app, email);
  await app.see('Cortijo Los Olivos');

  await app.setOffline(true);
  await callElsewhere('POST', '/auth/sign-out-others');
  await app.setOffline(false);
  await app.see(t('account.promise'));
  await app.shot('locked');

  await app.tap(t('account.server'));
  await app.fill(t('account.serverAddress'), server.url.replace('127.0.0.1', 'localhost'));
  await signIn(app, email);
  await app.shot('move');
  await app.tap(t('account.move.agree'));

  await app.setOffline(true);
  await addFarm(app, 'El Soto');
  await callElsewhere('DELETE', '/me');
  await app.setOffline(false);
  await app.see(t('account.deleted.title'));
  await app.shot('deleted');
  await tapEach(app, t('account.deleted.erase'), t('account.deleted.agree'));
  await app.shot('erased');
};
