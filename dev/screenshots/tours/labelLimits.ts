import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, fill } = app;
  await openDemoFarm(app);
  await tapEach(
    app,
    t('records.add'),
    t('terms.recordTypes.treatment'),
    'El Llano',
    t('common.next'),
  );
  await tapEach(app, 'Muestra Olivar 20 SP', /Mosca del olivo/);
  await fill(t('treatments.dose'), '15');
  await fill(t('treatments.sprayRate'), '1500');
  await shot('lower-dose');
  await app.scroll(560);
  await shot('limits');
  await tapEach(app, t('common.next'), t('common.save'));
  await shot('volume-warning');
};
