import { signIn, signUp, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { visit, type Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  const openTeam = () => tapEach(app, t('farms.more'), t('teams.title'));

  await signIn(app, demoAccounts.advisor);
  await openTeam();
  await shot('no-team');
  await fill(t('teams.name'), 'Cooperativa La Loma');
  await tapEach(app, t('teams.create'), /\(\d+\)$/);
  await shot('share-all');
  await tap(t('teams.share'));
  await shot('team');
  await visit(app, t('teams.choose'), 'choose-clients');
  await tap(t('teams.invite'));
  await shot('code');
  const code = await app.page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await app.reinstall();
  await signUp(app, 'advisor');
  await openTeam();
  await fill(t('teams.code'), code);
  await tap(t('teams.join'));
  await shot('join');
  await tap(t('teams.joinNow'));
  await shot('joined');

  await app.reinstall();
  await signIn(app, demoAccounts.farmer);
  await shot('owner-notice');
  await tap(t('teams.seeRequest'));
  await shot('owner-asked');
  await tap(t('teams.agree'));
  await shot('owner-agreed');
};
