import { openDemoFarm, openRecordForm } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { shot, tap } = app;
  await openDemoFarm(app);
  await tap(/^La Umbría$/);
  await shot('olives');
  await app.scroll(450);
  await shot('olives-earlier');
  await app.back();
  await app.back();

  await tap('Finca La Campiña');
  await tap(/^Haza Grande$/);
  await openRecordForm(app, 'harvest');
  await app.fill(app.t('recordFields.harvested'), '92000');
  await tap(app.t('common.save'));
  await shot('rotation');
  await app.scroll(620);
  await shot('yields');
};
