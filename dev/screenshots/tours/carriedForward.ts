import {
  addFarm,
  addOlivePlot,
  openRecordForm,
  saveDated,
  signUp,
  tapEach,
} from '../../browser/steps';
import type { Tour } from '../tour';

/** A stay of sheep and an incident, both of last year, once that year is closed. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  const lastYear = new Date().getFullYear() - 1;
  const description = 'Aceituna picada en la linde sur.';
  await signUp(app, 'farmer');
  await addFarm(app, 'La Vega');
  await tap('La Vega');
  await addOlivePlot(app, 'El Soto');

  await openRecordForm(app, 'grazing');
  await app.pickDate(t('recordFields.startDate'), `${lastYear}-06-15`);
  await app.fill(t('recordFields.headCount'), '120');
  await tap(t('recordFields.speciesNames.sheep'));
  await saveDated(app, `${lastYear}-06-15`);
  await tapEach(app, t('farms.tabs.incidents'), t('incidents.new'));
  await tapEach(app, t('incidents.kinds.pest'), t('incidents.severity2'));
  await app.fill(t('incidents.description'), description);
  await app.pickDate(t('common.date'), `${lastYear}-12-20`);
  await saveDated(app, `${lastYear}-12-20`);
  await tapEach(app, t('farms.tabs.farm'), t('campaigns.title'));
  await app.page.getByLabel(t('campaigns.close')).last().click();
  await app.see(t('campaigns.closeText'));
  await tapEach(app, t('campaigns.close'), t('campaigns.named', { year: lastYear }));
  await tap(t('campaigns.named', { year: lastYear + 1 }));

  await tapEach(app, t('farms.tabs.incidents'), description);
  await shot('incident');
  await app.back();
  await tap(t('farms.tabs.records'));
  await app.scroll(400);
  await shot('timeline');
  await tap(t('records.stillGrazing'));
  await shot('stay');
  await tap(t('records.leftEarlier'));
  await app.pickDate(t('recordFields.endDate'), `${lastYear}-12-20`);
  await tap(t('common.save'));
  await shot('refused');
  await app.pickDate(t('recordFields.endDate'), `${lastYear + 1}-01-01`);
  await tap(t('common.save'));
  await shot('left');
};
