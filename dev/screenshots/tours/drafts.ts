import { addFarm, addOlivePlot, openRecordForm, signUp, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

/** An irrigation that is left unfinished, and whose plot is then deleted. */
export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await signUp(app, 'farmer');
  await addFarm(app, 'La Vega');
  await tap('La Vega');
  await addOlivePlot(app, 'El Soto');

  await openRecordForm(app, 'irrigation');
  await app.fill(t('common.notes'), 'De noche');
  await back();
  await shot('offered');
  await openRecordForm(app, 'irrigation');
  await shot('earlier');
  await tap(t('drafts.openEarlier'));
  await shot('restored');
  await back();

  await tapEach(app, 'El Soto', t('plots.edit'), t('plots.delete'));
  await app.see(t('plots.deleteText', { name: 'El Soto' }));
  await tapEach(app, t('plots.delete'), t('common.continue'));
  await shot('plot-gone');
  await tap(t('common.save'));
  await shot('refused');
};
