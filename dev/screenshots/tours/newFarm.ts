import { addFarm, addOlivePlot, signUp } from '../../browser/steps';
import { type Tour, visit } from '../tour';

/** What a new farmer meets before anything is recorded. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await signUp(app, 'farmer');
  await visit(app, t('farms.add'), 'farm-form');
  await addFarm(app, 'La Vega');
  await tap('La Vega');
  await addOlivePlot(app, 'El Soto');
  await shot('records');
  await visit(app, t('plots.addAnother'), 'second-plot');

  await tap(t('farms.tabs.incidents'));
  await shot('incidents');
  await tap(t('farms.tabs.messages'));
  await shot('messages');
  await tap(t('farms.tabs.farm'));
  await visit(app, t('farmMap.title'), 'map');
  await visit(app, t('crew.title'), 'crew');
  await visit(app, t('farms.monitoring'), 'traps');
};
