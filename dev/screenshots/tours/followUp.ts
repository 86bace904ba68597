import { cropName } from '@notebook/domain/crops/crops';

import { signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back, language } = app;
  await signIn(app, demoAccounts.advisor);
  await tap(t('workList.title'));
  await shot('work-list');
  await tap(t('followUp.reply'));
  await shot('reply');
  await tap(t('common.close'));
  await back();

  await tapEach(app, t('farms.recommend'), cropName('wine-grape', language), 'Muestra Oídio 10 EC');
  await app.fill(t('treatments.dose'), '0.03');
  await app.fill(t('treatments.sprayRate'), '500');
  await tapEach(app, t('common.next'), t('messages.send'));
  await tapEach(app, t('farms.more'), t('followUp.title'));
  await shot('mine');
  await tap('Muestra Oídio 10 EC');
  await shot('farms');
  await tap(t('recommendations.withdraw'));
  await shot('withdraw');
};
