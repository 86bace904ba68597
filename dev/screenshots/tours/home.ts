import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill, back } = app;
  await openDemoFarm(app);
  await openRecordForm(app, 'fertiliser');
  await tapEach(app, /^Las de riego/, t('recordFields.fertiliser'));
  await fill(t('common.search'), 'ejemplo');
  await shot('brands');
  await tapEach(app, 'Olivar Boro 20-5-10', t('fertiliserTotals.inTotal'));
  await fill(t('fertiliserTotals.amount'), '3000');
  await app.scroll(200);
  await shot('fertiliser');
  await back();
  await shot('busy');

  await tap(t('records.add'));
  await shot('add');
  await tap(t('terms.recordTypes.treatment'));
  await shot('ticking');
  await back();
  await tap(t('plots.seeAll'));
  await shot('plots');
  await tap('Las de riego');
  await shot('group');
  await tap(t('common.close'));
  await back();
  await tap(t('farms.tabs.farm'));
  await shot('tools');
};
