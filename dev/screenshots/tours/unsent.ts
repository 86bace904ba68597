import type { FarmList } from '@notebook/domain/api/sync';

import { userIdOf } from '../../../server/src/database/queries/users';
import { leafPicture } from '../../browser/driver';
import { openDemoFarm, signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import { type Tour, visit } from '../tour';

const description = 'Aceituna picada en la linde sur.';
const proxyRefusal = { status: 413, headers: { 'access-control-allow-origin': '*' } };

export const tour: Tour = async (app) => {
  const { t, shot, tap, back, page } = app;
  const asOwner = await signInElsewhere(app.server, demoAccounts.farmer);
  await page.route('**/farms/*/photos/*', (route) => route.fulfill(proxyRefusal));
  await openDemoFarm(app, 'Cortijo Los Olivos', 'advisor');

  async function reportIncident(): Promise<void> {
    await tapEach(app, t('incidents.new'), 'El Llano');
    await tapEach(app, t('incidents.kinds.pest'), t('incidents.severity3'));
    await app.fill(t('incidents.description'), description);
  }

  await tap(new RegExp(`^${t('farms.tabs.incidents')}`));
  await reportIncident();
  await app.pickFiles(t('photos.gallery'), leafPicture);
  await app.see(t('photos.numbered', { number: 1 }));
  await tapEach(app, t('common.save'), description);
  await app.see(t('photos.notSent', { number: 1 }));
  await shot('stuck-photo');
  await back();

  await app.setOffline(true);
  await reportIncident();
  await tap(t('common.save'));
  await shot('no-connection');
  await back();
  await visit(app, t('sync.review'), 'photo-needs-attention');

  await asOwner('DELETE', `/farms/demo-olive/advisors/${userIdOf(demoAccounts.advisor)}`);
  await app.setOffline(false);
  await app.see(t('common.errors.noAccess'));
  await shot('unlinked');
  await tap(t('sync.review'));
  await shot('unlinked-work');
  await tap(t('sync.shareAll'));
  await page.keyboard.press('Escape');
  await app.see(t('sync.nextFileText'));
  await shot('share-photo');

  await app.reinstall();
  await page.route('**/farms', (route) => route.abort('internetdisconnected'));
  await signIn(app, demoAccounts.farmer);
  await app.see(t('farms.notFetched'));
  await shot('not-fetched');

  const { farms }: FarmList = await (await asOwner('GET', '/farms')).json();
  for (const { id } of farms) await asOwner('DELETE', `/farms/${id}`);
  await page.unroute('**/farms');
  await tap(t('sync.offline'));
  await app.see(t('access.deletedFarms'));
  await shot('only-deleted-farms');

  // The browser logs the two refusals that this tour is about.
  const unexpected = app.errors.filter((error) => !/status of (403|413)/.test(error));
  app.errors.splice(0, Infinity, ...unexpected);
};
