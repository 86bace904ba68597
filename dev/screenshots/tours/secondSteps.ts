import { addDays, dayOf } from '@notebook/domain/values/day';

import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  const today = dayOf(new Date());
  await openDemoFarm(app);

  await openRecordForm(app, 'irrigation');
  await tap('El Llano');
  await fill(t('recordFields.water'), '1200000');
  await fill(t('recordFields.duration'), '1,5');
  await shot('whole-area');
  await fill(t('recordFields.duration'), '90');
  await app.pickDate(t('common.date'), addDays(today, 3));
  await tapEach(app, t('recordFields.sources.rain'), t('common.save'));
  await shot('slips');
  await tap(t('slips.decline'));
  await fill(t('recordFields.water'), '1200');
  await app.pickDate(t('common.date'), addDays(today, -1));
  await tap(t('common.save'));

  await openRecordForm(app, 'fertiliser');
  await tap('El Llano');
  await fill(t('recordFields.area'), '1');
  await shot('late-day-and-part');
  await tapEach(app, t('recordFields.fertiliser'), /15-15-15/);
  await fill(t('recordFields.dose'), '300');
  await fill('K₂O', '95');
  await tap(t('common.save'));
  await shot('too-rich');
};
