import { openDemoFarm, tapEach } from '../../browser/steps';
import { shotFrom, type Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app, 'Invernaderos del Poniente', 'advisor');

  await tap(t('records.add'));
  await shot('menu');
  await tapEach(app, t('fertigation.title'), /^Engorde$/);
  await shot('one-day');
  await tap(t('common.save'));
  await shot('home');

  await tap(/^(Engorde|Arranque) · .*–/);
  await shot('page');
  await tap(t('records.repeat'));
  await shot('range');
  await shotFrom(app, t('fertigation.span'), 'water');
  await shotFrom(app, t('fertigation.saltsPer'), 'salts');
  await shotFrom(app, t('fertigation.addSalt'), 'totals');
  await tap(t('fertigation.saltDetails'));
  await shotFrom(app, t('fertigation.saltDetails'), 'composition');
  await tap(t('fertigation.editRecipes'));
  await shot('recipes');
  await tap(/^Engorde/);
  await shot('recipe');
};
