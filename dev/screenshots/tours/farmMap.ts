import { boundsOf, centreOf } from '@notebook/domain/outlines/ground';

import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import { findDistrictEnclosure } from '../../district/district';
import type { Tour } from '../tour';

/** Where I am, outlines in lists, and the farm's map in each of its colours. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  const field = findDistrictEnclosure('23:60:0:0:901:14:1');
  if (!field) throw new Error('The district lacks the olive farm’s first plot');
  const middle = centreOf(boundsOf(field.outline));

  await openDemoFarm(app);
  await openRecordForm(app, 'irrigation');
  await shot('form');
  await app.standAt(middle, 150);
  await tap(t('farmMap.here.action'));
  await app.see(t('farmMap.here.which'));
  await shot('which');
  await tap(t('common.close'));
  await app.back();

  await tapEach(app, t('farms.tabs.farm'), t('terms.plots'));
  await shot('list');
  await tap(t('farmMap.title'));
  await shot('crops');
  for (const view of ['harvest', 'traps'] as const) {
    await tap(t(`farmMap.views.${view}`));
    await shot(view);
  }
  await tap(t('farmMap.pick'));
  await app.tapMap(middle);
  await shot('picked');
  await tap(t('common.cancel'));
  await app.tapMap(middle);
  await shot('page');
};
