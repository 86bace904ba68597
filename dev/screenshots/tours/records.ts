import { recordTypes } from '@notebook/domain/records/record';

import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);
  await tap(`${t('terms.recordTypes.treatment')} · La Umbría`);
  await shot('detail');
  await app.scroll(900);
  await shot('detail-end');
  await app.back();

  for (const type of recordTypes.filter((other) => other !== 'treatment')) {
    await openRecordForm(app, type);
    await tap('La Umbría');
    if (type === 'fertiliser') {
      await tapEach(app, t('recordFields.fertiliser'), /15-15-15/);
      await fill(t('recordFields.dose'), '300');
    }
    await shot(type);
    await app.back();
  }

  await openRecordForm(app, 'harvest');
  await tap('La Umbría');
  await fill(t('recordFields.harvested'), '9.500');
  await shot('which-number');
  await tapEach(app, '9500 kg', t('common.save'));
  await shot('early-harvest');
};
