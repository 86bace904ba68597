import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

/** The map with no signal, and without permission to use the location. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app);
  await tapEach(app, t('farms.tabs.farm'), t('farmMap.title'));
  await shot('online');

  await app.setOffline(true);
  await tap(t('aerialMap.zoomIn'));
  // Taps go through this notice, so `see` would take it for covered.
  await app.page.getByText(t('aerialMap.offline')).waitFor();
  await shot('enlarged');
  await tap(t('aerialMap.whereIAm'));
  await app.see(t('aerialMap.refused.title'));
  await shot('refused');
};
