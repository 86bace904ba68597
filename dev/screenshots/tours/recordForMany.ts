import { cropName } from '@notebook/domain/crops/crops';

import { signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, language } = app;
  const vine = cropName('wine-grape', language);
  await signIn(app, demoAccounts.advisor);
  await tapEach(app, t('farms.more'), t('forMany.title'));
  await shot('jobs');

  await tapEach(app, t('terms.recordTypes.treatment'), vine, 'Muestra Oídio 10 EC');
  await app.fill(t('treatments.dose'), '0.03');
  await app.fill(t('treatments.sprayRate'), '500');
  await tap(t('common.next'));
  await shot('treatment');
  await tap(t('forMany.tickSome'));
  await shot('unticked');
  await tap(t('forMany.tickAll'));
  await app.scroll(400);
  await shot('clients');
  await tap(t('forMany.change', { name: '' }));
  await shot('client');
  await tapEach(app, t('common.done'), t('common.close'));

  await tapEach(app, t('farms.more'), t('forMany.title'), t('terms.recordTypes.fertiliser'));
  await shot('fertiliser');
  await app.back();

  await tapEach(app, t('farms.more'), t('forMany.title'), t('terms.recordTypes.work'));
  await shot('work');
};
