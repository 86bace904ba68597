import { writeDecimal } from '@notebook/domain/values/language';

import { openDemoFarm, openRecordForm, signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

/** The five screens of `docs/screens.png`. */
export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app);
  await shot('1-home');
  await tapEach(app, t('farms.tabs.farm'), t('farmMap.title'), t('farmMap.views.harvest'));
  await shot('2-map');
  await back();

  await tap(t('farms.tabs.records'));
  await openRecordForm(app, 'treatment');
  await tapEach(app, 'El Llano', t('common.next'));
  await app.fill(t('assistant.search'), 'cobre');
  await tap('Muestra Cobre 50 WP');
  await app.fill(t('treatments.dose'), writeDecimal('0.3', app.language));
  await shot('3-dose');

  await app.reinstall();
  await signIn(app, demoAccounts.advisor);
  await tap(t('workList.title'));
  await app.see(t('workList.breaches'));
  await shot('4-work-list');
  await back();
  await tapEach(app, 'Viña Las Lomas', t('farms.tabs.farm'), t('farms.check'));
  await shot('5-check');
};
