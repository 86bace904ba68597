import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);
  await tapEach(app, 'El Llano', t('products.lookUp'));
  await shot('lookup');
  await fill(t('assistant.search'), 'repilo');
  await tap('Repilo del olivo');
  await shot('pest');
  await tap(t('products.filters'));
  await shot('filters');
  await tapEach(app, t('common.done'), 'Muestra Cobre 50 WP');
  await shot('product');
  await tap('Repilo del olivo, Venturia oleaginea');
  await shot('use');
};
