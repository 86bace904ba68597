import { askForCode, enterCode, signIn } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

const newAddress = 'nueva@example.com';

export const tour: Tour = async (app) => {
  const { t } = app;

  await app.shot('address');
  await askForCode(app, newAddress);
  await app.shot('code');
  await enterCode(app, newAddress);
  await app.fill(t('account.yourName'), 'Agricultora de ejemplo');
  await app.tap(t('terms.roles.farmer'));
  await app.shot('welcome');
  await app.tap(t('account.start'));
  await app.shot('new-account');

  await app.reinstall();
  await signIn(app, demoAccounts.farmer);
  await app.shot('known-account');
};
