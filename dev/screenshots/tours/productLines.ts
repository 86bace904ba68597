import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);
  await tapEach(app, t('records.add'), t('terms.recordTypes.treatment'), 'El Llano');
  await tapEach(app, t('common.next'), 'Muestra Olivar 20 SP');
  await shot('pest');
  await tapEach(app, t('lines.severalPests'), /^Mosca/, /^Prays|^Polilla/);
  await shot('pests-ticked');
  await tap(t('common.next'));
  await fill(t('treatments.dose'), '28');
  await shot('two-pests');

  await tapEach(app, t('common.next'), t('assistant.addProduct'), 'Muestra Olivar 20 SP', /^Mosca/);
  await shot('chosen-again');
  await tapEach(app, t('common.next'), 'Muestra Olivar 20 SP');
  await fill(t('treatments.dose'), '60');
  await shot('dose-blocked');
  await app.back();
  await shot('review-blocked');
  await tap(t('common.save'));
  await shot('save-blocked');

  await tap(t('lines.waysOn.sprayed'));
  await app.scroll(520);
  await shot('as-sprayed');
  await tapEach(app, t('common.next'), t('catalogue.notApplicable'), t('common.next'));
  await shot('shorter-interval');

  await tapEach(app, t('assistant.removeProduct'), t('assistant.notListed'));
  await fill(t('treatments.outside.name'), 'muestra azul');
  await app.scroll(260);
  await shot('recognised');
  await tap(t('lines.chooseListed'));
  await shot('name-on-can');
};
