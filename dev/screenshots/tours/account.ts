import { signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

const email = demoAccounts.farmer;

export const tour: Tour = async (app) => {
  const { t } = app;
  await signIn(app, email);
  await app.see('Cortijo Los Olivos');
  await tapEach(app, t('account.settings'), t('account.signOut'), t('account.signOut'));

  await app.see(t('account.promise'));
  await app.tap(t('account.server'));
  await app.fill(t('account.serverAddress'), app.server.url.replace('127.0.0.1', 'localhost'));
  await signIn(app, email);
  await app.shot('move');
};
