import { cropName } from '@notebook/domain/crops/crops';

import { openDemoFarm, openRecordForm } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { shot, tap, fill, scroll, t } = app;
  await openDemoFarm(app);
  await tap(/^La Umbría$/);
  await shot('applied-and-planned');

  await openRecordForm(app, 'fertiliser');
  await tap(t('recordFields.fertiliser'));
  await fill(t('common.search'), 'urea');
  await tap(/^Urea 46/);
  await fill(t('recordFields.dose'), '200');
  await tap(t('common.save'));
  await shot('warning');
  await tap(t('common.cancel'));
  await app.back();

  await openRecordForm(app, 'fertiliser-plan');
  await fill(t('occasional.expectedYield'), '8000');
  await shot('crop');
  await scroll(520);
  await shot('sources-disagree');
  await tap(/^MAPA: 17/);
  await tap(t('plan.soil'));
  await tap(t('plan.textures.loam'));
  await fill(t('plan.organicMatter'), '2');
  await fill(t('plan.phosphorus'), '14');
  await shot('soil');
  await tap(t('plan.credits.manure'));
  await tap(t('plan.manureKind'));
  await tap(t('plan.manures.cattle'));
  await fill(t('plan.figures.tonnesHa'), '10');
  await tap(/^Murcia: 50/);
  await shot('manure');
  await scroll(520);
  await shot('needs');
  await tap(t('plan.dressings'));
  await tap(t('plan.addDressing'));
  await fill(t('plan.machinery'), 'Abonadora');
  await shot('application');
  await tap(t('plan.measuresTitle'));
  await tap(t('plan.measures.injection'));
  await shot('measures');

  await tap(t('plan.removeDressing'));
  await tap(t('occasional.previousCrop'));
  await tap(new RegExp(`^${cropName('oil-olive', app.language)}$`));
  await tap(t('common.save'));
  await tap(/^162\sN/);
  await shot('saved');
  await scroll(420);
  await shot('saved-worksheet');
};
