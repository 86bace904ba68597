import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { shot, tap, fill, scroll, t } = app;
  await openDemoFarm(app);
  await tapEach(app, t('farms.tabs.farm'), t('store.title'));
  await shot('store');

  await tap(/^EJ-00010$/);
  await shot('ledger');
  await tap(t('store.countOne'));
  await shot('count-one');
  await app.page.keyboard.type('4');
  await tap(t('common.save'));
  await scroll(260);
  await shot('counted');
  await visit(app, t('store.count'), 'count');
  await app.back();
  await visit(app, t('store.countAll'), 'count-all');

  await tap(t('store.addPurchase'));
  await shot('new-purchase');
  await tap(t('store.addProduct'));
  await fill(t('common.search'), 'cobre');
  await shot('find-product');
  await tap(/^EJ-00010$/);
  await fill(t('store.amount'), '25');
  await shot('line');
  await tap(/^Fitosanitarios de Ejemplo/);
  await shot('invoice');
  await tapEach(app, t('common.save'), t('store.purchases'));
  await shot('purchases');
  await visit(app, /F-0114/, 'purchase');

  for (let screens = 0; screens < 3; screens++) await app.back();
  await tapEach(app, 'Finca La Campiña', t('farms.tabs.farm'), t('store.title'));
  await shot('empty');
};
