import { cropName } from '@notebook/domain/crops/crops';

import { signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { visit, type Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back, language } = app;
  const vine = cropName('wine-grape', language);
  await signIn(app, demoAccounts.advisor);
  await tap(t('workList.title'));
  await app.see(t('workList.breaches'));
  await shot('work-list');
  await visit(app, t('workList.unsignedHint'), 'sign');
  await back();
  await shot('farms');
  await visit(app, t('farms.link'), 'link');
  await visit(app, t('farms.export'), 'export-many');

  await tapEach(app, t('farms.writeToMany'), vine);
  await shot('message-to-many');
  await visit(app, t('messages.sentAlerts'), 'sent-alerts');
  await back();

  await tap(t('farms.recommend'));
  await shot('recommend-crop');
  await tapEach(app, vine, 'Muestra Oídio 10 EC');
  await app.fill(t('treatments.dose'), '0.03');
  await app.fill(t('treatments.sprayRate'), '500');
  await tap(t('common.next'));
  await shot('recommend');
  await app.scroll(600);
  await shot('recommend-clients');
};
