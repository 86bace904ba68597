import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app);
  await tap(t('recommendations.applyBy', { day: '' }));
  await shot('open');
  await app.scroll(900);
  await shot('share');
  await tap(t('recommendations.decline'));
  await shot('decline');
  await tap(t('common.close'));
  await visit(app, t('recommendations.confirm'), 'confirm');
  await tapEach(app, t('farms.tabs.farm'), t('recommendations.all'));
  await shot('list');
};
