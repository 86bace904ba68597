import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

/** Slips in a trap's counts, a corrected threshold, and deleting the trap. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  const nextYear = new Date().getFullYear() + 1;
  await openDemoFarm(app);
  await tapEach(
    app,
    t('farms.tabs.farm'),
    t('farms.monitoring'),
    'Mosquero 1',
    t('monitoring.addCount'),
    t('common.save'),
  );
  await shot('empty');
  await app.fill(t('monitoring.catches'), '6');
  await tapEach(app, t('common.save'), t('monitoring.addCount'));
  await app.fill(t('monitoring.catches'), '16');
  await tap(t('common.save'));
  await shot('second');
  await tapEach(app, t('monitoring.replace'), t('monitoring.addCount'));
  await app.fill(t('monitoring.catches'), '1');
  await app.pickDate(t('common.date'), `${nextYear}-06-15`);
  await tap(t('common.save'));
  await shot('future');

  await tapEach(app, t('slips.agree'), t('monitoring.edit'));
  await app.fill(t('monitoring.threshold'), '8');
  await tap(t('common.save'));
  await shot('corrected');
  await app.scroll(400);
  await shot('counts');
  await app.scroll(2000);
  await shot('end');
  await tap(t('monitoring.delete'));
  await shot('delete');
};
