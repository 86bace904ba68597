import { signIn } from '../../browser/steps';
import { demoFarmer } from '../../demo/users';
import { demoAccounts } from '../../demoAccounts';
import { visit, type Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await signIn(app, demoAccounts.farmer);
  await tap(t('farms.help'));
  await shot('menu');
  await visit(app, t('tutorials.treatment.title'), 'tutorial');
  await visit(app, t('rules.title'), 'rules');
  await visit(app, t('help.support'), 'support');
  await visit(app, t('changes.title'), 'changes');
  await back();

  await tap(t('account.settings'));
  await shot('settings');
  await app.scroll(700);
  await shot('settings-middle');
  await app.scroll(900);
  await shot('settings-end');
  await visit(app, t('account.delete'), 'delete-account');
  await visit(app, demoFarmer.displayName, 'profile');
};
