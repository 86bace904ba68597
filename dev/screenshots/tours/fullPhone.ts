import { signIn } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

/** The preview keeps its preferences in the browser's storage. */
const refuseStorage = `void (Storage.prototype.setItem = () => {
  throw new Error('database or disk is full');
})`;

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await signIn(app, demoAccounts.farmer);
  await tap(t('account.settings'));
  await app.page.evaluate(refuseStorage);
  await tap(app.language === 'es' ? 'Español' : 'English');
  await back();
  await shot('farms');

  await tap(t('farms.help'));
  await tap(t('help.support'));
  await shot('support');
  await tap(t('help.seeErrors'));
  await app.scroll(250);
  await shot('errors');
};
