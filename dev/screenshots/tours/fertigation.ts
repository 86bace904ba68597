import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  async function shotOf(text: string, name: string): Promise<void> {
    await app.page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
    await shot(name);
  }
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
  await shotOf(t('fertigation.span'), 'water');
  await shotOf(t('fertigation.saltsPer'), 'salts');
  await shotOf(t('fertigation.addSalt'), 'totals');
  await tap(t('fertigation.saltDetails'));
  await shotOf(t('fertigation.saltDetails'), 'composition');
  await tap(t('fertigation.editRecipes'));
  await shot('recipes');
  await tap(/^Engorde/);
  await shot('recipe');
};
