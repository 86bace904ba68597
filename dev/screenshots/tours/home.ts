import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill, back } = app;
  await openDemoFarm(app);
  await openRecordForm(app, 'fertiliser');
  await tapEach(app, /^Las de riego/, t('recordFields.fertiliser'));
  await fill(t('common.search'), 'ejemplo');
  await shot('brands');
  await tap('Olivar Boro 20-5-10');
  await shot('fertiliser');
  await back();
  await shot('busy');

  await tap(t('records.add'));
  await shot('add');
  await tap(t('terms.recordTypes.treatment'));
  await shot('ticking');
  await tapEach(app, t('plotGroups.add'), t('common.save'));
  await shot('new-group');
  await tap(t('common.close'));
  await back();
  await tap(t('plots.seeAll'));
  await shot('plots');
  await tap('Las de riego');
  await shot('group');
};
