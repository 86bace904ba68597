import { signIn } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await signIn(app, demoAccounts.advisor);
  await app.see(t('workList.title'));
  await shot('farms');
  await visit(app, t('workList.title'), 'work-list');
  await tap(t('clients.title'));
  await shot('clients');
  await tap(t('clients.sort'));
  await shot('sort');
  await tap(t('clients.orders.breaches'));
  await tap(new RegExp(t('clients.toComplete', { count: 99 }).replace('99', '')));
  await shot('client');
  await tap(t('common.close'));
  await tap(/^(Remind th|Recordárselo)/);
  await shot('remind');
  await app.scroll(500);
  await shot('remind-list');
  await back();
};
