import { openDemoFarm } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app);
  await shot('home');
  await app.scroll(620);
  await shot('timeline');
  await tap(t('farms.tabs.farm'));
  await shot('menu');
  await visit(app, t('farms.details'), 'form');

  await tap(t('terms.plots'));
  await shot('plots');
  await tap('La Umbría');
  await shot('plot-page');
  await tap(t('plots.edit'));
  await shot('plot-form');
  await visit(app, t('plots.changeCrop'), 'change-crop');
  await back();
  await back();

  await tap(t('campaigns.title'));
  await shot('campaigns');
  await back();

  await tap(t('crew.title'));
  await shot('crew');
  await visit(app, t('crew.addPerson'), 'person-form');
  await visit(app, 'Atomizador 2000 l', 'machine-form');
};
