import {
  addFarm,
  addOlivePlot,
  openDemoFarm,
  openRecordForm,
  saveDated,
  signUp,
  tapEach,
} from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  const year = new Date().getFullYear();
  await signUp(app, 'farmer');
  await tap(t('farms.add'));
  await app.scroll(600);
  await shot('farm-form');
  await app.back();
  await addFarm(app, 'La Vega');
  await tap('La Vega');
  await addOlivePlot(app, 'El Soto');

  await openRecordForm(app, 'harvest');
  await app.pickDate(t('common.date'), `${year - 1}-11-14`);
  await app.fill(t('recordFields.harvested'), '9000');
  await saveDated(app, `${year - 1}-11-14`);
  // From September on, a year that started last September would already be over.
  if (new Date().getMonth() < 8) {
    await shot('autumn-offer');
    await tap(t('campaigns.autumnDecline'));
  }
  await shot('last-year');

  await tapEach(app, t('campaigns.named', { year: year - 1 }), t('campaigns.new'));
  await app.pickDate(t('campaigns.start'), `${year}-09-01`);
  await shot('neighbour');
  await tap(t('common.save'));
  await shot('list');
  await tap(t('common.edit'));
  await app.pickDate(t('campaigns.end'), `${year}-12-31`);
  await tap(t('common.save'));
  await shot('refused');

  await app.reinstall();
  await openDemoFarm(app, 'Viña Las Lomas', 'advisor');
  await tapEach(app, t('farms.tabs.farm'), t('campaigns.title'), t('campaigns.close'));
  await shot('close');
  await app.scroll(400);
  await shot('loose-ends');
};
