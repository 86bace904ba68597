import { writeDecimal } from '@notebook/domain/values/language';

import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);
  await tapEach(
    app,
    t('records.add'),
    t('terms.recordTypes.treatment'),
    'El Llano',
    t('common.next'),
  );
  await shot('product');
  await tap('Muestra Cobre 50 WP');
  await fill(t('treatments.dose'), writeDecimal('0.3', app.language));
  await shot('dose');
  await tap(t('common.close'));

  await tapEach(app, t('farms.tabs.farm'), t('store.title'));
  await shot('store');
  await visit(app, t('inStore.shopping.title'), 'shopping-list');
  await app.back();
  await app.back();
  await shot('notice');
  await visit(app, t('changes.title'), 'what-changed');
};
