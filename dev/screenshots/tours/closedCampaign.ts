import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app, 'Finca La Campiña');
  await tapEach(
    app,
    t('farms.tabs.farm'),
    t('campaigns.title'),
    t('campaigns.close'),
    t('campaigns.close'),
  );
  await shot('home');
  await tap(t('records.type'));
  await shot('filter');
  await tapEach(app, t('terms.recordTypes.fertiliser'), /kg\/ha/);
  await shot('record');
};
