import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app);

  await tap(t('farms.export'));
  await shot('export');
  await tap(t('pack.title'));
  await shot('pack');
  await tapEach(app, t('pack.scopes.plots'), t('pack.plots'), /^El Llano/, t('common.done'));
  await shot('pack-of-plots');
  await app.back();

  await tap(t('trace.find'));
  await shot('lots');
  await app.page
    .getByRole('button', { name: /^Lote? / })
    .first()
    .click();
  await shot('trace');
  await app.page.mouse.wheel(0, 420);
  await shot('trace-records');
  await tap(t('pack.title'));
  await shot('pack-of-lot');
};
