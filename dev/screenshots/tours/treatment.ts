import { writeDecimal } from '@notebook/domain/values/language';

import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);
  await tap(t('records.add'));
  await shot('add-menu');
  await tapEach(app, t('terms.recordTypes.treatment'), 'El Llano');
  await shot('plots');
  await tap(t('common.next'));
  await shot('product');
  await visit(app, 'Muestra Olivar 20 SP', 'pest');
  await tap('Muestra Cobre 50 WP');
  await fill(t('treatments.dose'), '3');
  await shot('dose-blocked');
  await fill(t('treatments.dose'), writeDecimal('0.3', app.language));
  await shot('dose');
  await fill(t('treatments.area'), writeDecimal('0.5', app.language));
  await app.scroll(200);
  await shot('part-of-plot');
  await app.scroll(440);
  await shot('label');
  await tap(t('common.next'));
  await shot('review');
  await app.scroll(700);
  await shot('review-end');
  await tap(t('common.close'));

  await tapEach(
    app,
    t('records.add'),
    t('records.more'),
    t('records.outsideTreatment'),
    'El Llano',
    t('common.next'),
  );
  await shot('outside');
  await tap(t('common.close'));

  await tapEach(app, 'El Llano', t('records.add'), t('terms.recordTypes.treatment'));
  await shot('plots-skipped');
};
