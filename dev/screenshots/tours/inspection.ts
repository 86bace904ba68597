import { exportFormats } from '../../../app/src/features/export/exportFiles';
import { openDemoFarm } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app, 'Cortijo Los Olivos', 'advisor');
  await tap(t('farms.export'));
  for (const format of exportFormats) {
    await tap(format.toUpperCase());
    await shot(`export-${format}`);
  }
};
