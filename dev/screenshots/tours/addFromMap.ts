import { cropName } from '@notebook/domain/crops/crops';
import { metresFrom } from '@notebook/domain/outlines/ground';

import { addFarm, addOlivePlot, signUp, tapEach } from '../../browser/steps';
import { districtCentre, districtEnclosures } from '../../district/district';
import type { Tour } from '../tour';

const fromCentre = metresFrom(districtCentre);
const fieldsInSight = districtEnclosures.filter(
  ({ centre, declaredCrop }) => declaredCrop && Math.hypot(...fromCentre(centre)) < 300,
);

export const tour: Tour = async (app) => {
  const { t, language, shot, tap } = app;
  const [spare, ...fields] = fieldsInSight.slice(0, 8);
  await signUp(app, 'farmer');
  await addFarm(app, 'La Vega');
  await tap('La Vega');
  await shot('empty-farm');

  await app.standAt(districtCentre);
  await tap(t('plotMap.open'));
  await shot('start');
  await tap(t('plotMap.findParcel'));
  await shot('parcel');
  await tapEach(app, t('common.close'), t('plotMap.goToMe'));
  for (const { centre } of fields) await app.tapMap(centre);
  await shot('ticked');

  await tap(t('plotMap.review'));
  await shot('review');
  const annuals = fields.flatMap((field) => (field.landUse === 'TA' && field.declaredCrop) || []);
  for (const index of [...new Set(annuals)].keys()) {
    const choices = app.page.getByRole('radio', { name: cropName(annuals[0] ?? '', language) });
    await choices.nth(index).click();
  }
  await app.scroll(2000);
  await shot('plots');
  await app.page
    .getByRole('button', { name: / 12\/\d+/ })
    .last()
    .click();
  await app.settle();
  await shot('one-plot');
  await tapEach(app, t('common.close'), t('plotMap.add', { count: fields.length }));

  await tap(t('plots.seeAll'));
  await addOlivePlot(app, 'El Cerro');
  await shot('list');
  await tapEach(app, 'El Cerro', t('getOutlines.findOne'));
  await app.tapMap(spare?.centre ?? districtCentre);
  await shot('find-plot');
  await tap(t('getOutlines.thisOne'));
  await shot('differences');
};
