import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app, 'Finca La Campiña');

  await tapEach(app, t('plots.seeAll'), t('plots.add'));
  await shot('new');
  await app.fill(t('sigpac.numbers'), '9');
  await tap(t('municipalities.label'));
  await shot('municipalities');
  await tap(t('municipalities.typeNumbers'));
  await shot('numbers');
  await tap(t('common.close'));

  await app.fill(t('sigpac.numbers'), '14:54:0:0:901:3');
  await app.see(/64[.,]2/);
  await shot('enclosures');
  await tap(/64[.,]2/);
  await app.see(t('sigpac.inProtectedZone.partly'));
  await shot('filled');
};
