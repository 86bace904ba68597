import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);

  await openRecordForm(app, 'non-chemical');
  await tapEach(app, 'El Llano', t('measures.release'), 'Amblyseius swirskii');
  await app.page.keyboard.type('75');
  await tapEach(app, t('measures.addOrganism'), 'Adalia bipunctata');
  await app.page.keyboard.type('2');
  await tap(t('common.save'));
  await shot('home');

  await tap(t('jobs.search'));
  await shot('open');
  await fill(t('jobs.searchHint'), 'llano adalia');
  await shot('found');
  await tap(/Adalia bipunctata/);
  await shot('job');
  await tap(t('sync.history'));
  await shot('history');
};
