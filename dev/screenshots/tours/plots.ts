import { cropName } from '@notebook/domain/crops/crops';
import { addMonths, dayOf } from '@notebook/domain/values/day';

import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, language, shot, tap } = app;
  const sunflower = cropName('sunflower', language);
  await openDemoFarm(app, 'Finca La Campiña');

  await tapEach(
    app,
    t('plots.seeAll'),
    t('plots.changeCrop'),
    'El Pozo',
    'Haza Grande',
    t('terms.crop'),
  );
  await app.fill(t('common.search'), sunflower);
  await tap(sunflower);
  await app.pickDate(t('plots.plantedFrom'), addMonths(dayOf(new Date()), 9));
  await shot('change-many');
  await tap(t('common.save'));
  await shot('list');

  await tapEach(app, 'El Pozo', t('plots.edit'));
  await shot('form');
  await app.fill(t('plots.area'), '6');
  await tap(t('common.moreDetails'));
  await app.scroll(2000);
  await shot('more-details');
  await tap(t('plots.archive'));
  await shot('archive');
  await tapEach(app, t('common.close'), t('common.save'));
  await shot('when');
  await tap(t('plotHistory.always'));
  await shot('carry');
  await tap(t('plotHistory.leave'));
  await shot('page');

  await tap(t('plotHistory.title'));
  await shot('history');
  await visit(app, new RegExp(sunflower), 'entry');
};
