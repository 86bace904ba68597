import { exportFormats } from '../../../app/src/features/export/exportFiles';
import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app, 'Viña Las Lomas', 'advisor');
  await tap(t('farms.check'));
  await shot('check');
  await app.scroll(600);
  await shot('check-gaps');
  await back();
  await back();

  await tapEach(app, 'Cortijo Los Olivos', t('farms.export'));
  for (const format of exportFormats) {
    await tap(format.toUpperCase());
    await shot(`export-${format}`);
  }
};
