import { signerOf } from '@notebook/domain/recommendations/signerOf';

import { catalogueOf, openRecommendation, openTreatment } from '../../../../test/support/assistant';
import { aFarm, aGrazing, aPlot, aTreatment, aUse, saved } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { anIncident } from '../../../../test/support/fieldBuilders';
import { localDataWith } from '../../../../test/support/localData';
import { newRecommendation } from '../../../../test/support/serverFarm';
import { withCropUse } from '../../assistant/cropLines';
import { moveFromOutside } from '../../assistant/knownProduct';
import { outsideLine } from '../../assistant/lineChoices';
import { withChosenUses, withReason } from '../../assistant/lineDraft';
import { doseErrorsOf } from '../../assistant/lineErrors';
import { waysOnFrom } from '../../assistant/waysOn';
import { wordsIn } from '../../i18n/useWords';
import { questionsOn } from './passWarnings';

const plot = (id, areaHa, crop) => aPlot({ id, name: id, planting: { areaHa, crop } });
const plots = [
  plot('north', '6', 'soft-wheat'),
  plot('south', '2', 'soft-wheat'),
  plot('hill', '4', 'barley'),
  plot('paddy', '1', 'rice'),
];
const cereals = ['north', 'south', 'hill'];
const onWheat = aUse({ maxApps: 1 });
const onBarley = aUse({ crop: 'barley', doseMin: 1.5, doseMax: 3, safetyDays: 35 });

function phoneWith(rows = {}, uses = [onWheat, onBarley, aUse({ crop: 'rice' })]) {
  const local = localDataWith({ farms: [aFarm()], plots, ...rows });
  return { ...local, catalogue: catalogueOf([aProduct({ uses })]) };
}

function startPass(
  phone,
  { plotIds = cereals, doseValue = '1.5', pests = ['aphids'], ...route } = {},
) {
  const form = openTreatment(phone, { plotIds, ...route });
  form.choose({ regNo: 'ES-00000', name: 'Sample 25 EC', pests });
  form.typeInLine({ doseValue });
  form.type({ typedSpray: { per: 'hectare', litres: '200' } });
  return form;
}

const linesOf = (form) => form.parts().map(({ lines }) => lines[0]);

test('a pass saves a treatment for each crop, with its own use, interval and share', () => {
  const form = startPass(phoneWith());

  expect(form.obstacle()).toBeNull();
  expect(form.parts()).toMatchObject([
    { crop: 'soft-wheat', plotIds: ['north', 'south'], areaHa: '8', tankVolumeL: '1600' },
    { crop: 'barley', plotIds: ['hill'], areaHa: '4', tankVolumeL: '800' },
  ]);
  expect(linesOf(form)).toMatchObject([
    { totalProduct: '12', safetyDays: 21, origin: { use: onWheat } },
    { totalProduct: '6', safetyDays: 35, origin: { use: onBarley } },
  ]);
});

test('a part of the area, and a spray that does not divide, add up exactly', () => {
  const form = startPass(phoneWith());
  form.type({ typedArea: { ha: '10' }, typedSpray: { per: 'job', litres: '2000' } });

  expect(form.parts()).toMatchObject([
    { areaHa: '6.67', tankVolumeL: '1334', lines: [{ totalProduct: '10.005' }] },
    { areaHa: '3.33', tankVolumeL: '666', lines: [{ totalProduct: '4.995' }] },
  ]);
});

test('an area that is too large is held against all the plots', () => {
  const form = startPass(phoneWith());
  form.type({ typedArea: { ha: '13' } });

  expect(form.obstacle().block).toEqual({ code: 'area-too-large', areaHa: '13', plotsHa: '12' });
});

test.each(['1.2', '2.5'])('a dose of %s, which only one label allows, is blocked', (doseValue) => {
  expect(startPass(phoneWith(), { doseValue }).obstacle().block.code).toBe('dose-out-of-range');
});

test('each crop is held to its own count', () => {
  const blockAfter = (plotId) =>
    startPass(phoneWith({ records: [aTreatment({ plotIds: [plotId] })] })).obstacle()?.block;

  expect(blockAfter('hill')).toBeUndefined();
  expect(blockAfter('south')).toMatchObject({ code: 'too-many-applications', maxApps: 1 });
});

test('a warning that both crops raise is one question', () => {
  const form = startPass(phoneWith({ records: [aGrazing({ plotIds: cereals })] }));
  form.type({ windSpeed: '5' });

  expect(questionsOn(form.parts(), form.view, wordsIn.en)).toMatchObject([
    { code: 'animals-on-plot', text: expect.stringMatching(/north[^]*hill/) },
    { code: 'strong-wind' },
  ]);
});

test('a pest that one label lacks is left out of that crop’s treatment', () => {
  const phone = phoneWith({}, [onWheat, aUse({ pest: 'rust' }), onBarley]);
  const [wheat, barley] = linesOf(startPass(phone, { pests: ['aphids', 'rust'] }));

  expect(wheat.otherTargets).toMatchObject([{ pest: 'rust' }]);
  expect(barley).not.toHaveProperty('otherTargets');
  expect(barley.origin.use).toEqual(onBarley);
});

test('a crop whose label names another pest is blocked until that is chosen, and then keeps it', () => {
  const greenfly = { ...onBarley, pest: 'greenfly' };
  const phone = phoneWith({}, [aUse(), greenfly]);
  const form = startPass(phone);
  expect(waysOnFrom(form.obstacle().block, form.view)[0].move).toMatchObject({ crop: 'barley' });

  const [line] = form.view.values.lines;
  form.typeInLine(withCropUse(line, ['barley'], withChosenUses(line, [greenfly])));
  const repeat = openTreatment(phone, { repeatOf: form.save()[1] });

  expect(repeat.obstacle()).toBeNull();
  expect(linesOf(repeat)).toMatchObject([{ pest: 'aphids' }, { pest: 'greenfly', safetyDays: 35 }]);
});

test('a use in another unit is never taken', () => {
  const form = startPass(phoneWith({}, [onWheat, { ...onBarley, unit: '%' }]));

  expect(form.obstacle().block).toMatchObject({
    code: 'not-for-this-crop',
    plots: [{ id: 'hill' }],
  });
});

test('an interval that one crop’s label lacks is asked for, and is that crop’s alone', () => {
  const form = startPass(phoneWith({}, [onWheat, { ...onBarley, safetyDays: null }]));
  expect(form.obstacle().step.name).toBe('dose');

  const [line] = form.view.values.lines;
  const barley = form.view.cropLinesOf(line)[1].line;
  form.typeInLine(withCropUse(line, ['barley'], { ...barley, safetyDays: 60 }));

  expect(form.obstacle()).toBeNull();
  expect(linesOf(form)).toMatchObject([{ safetyDays: 21 }, { safetyDays: 60 }]);
});

test('what was already applied is outside the label only on the crop that blocks it', () => {
  const form = startPass(phoneWith(), { doseValue: '2.5' });
  form.move(waysOnFrom(form.obstacle().block, form.view).at(-1).move);

  expect(form.obstacle()).toBeNull();
  expect(linesOf(form)).toMatchObject([
    { origin: { kind: 'outside', reason: 'applied-outside-label' }, safetyDays: 21 },
    { origin: { kind: 'catalogue' }, safetyDays: 35 },
  ]);
});

describe('a typed product', () => {
  function typeProduct(phone, safetyDays) {
    const form = openTreatment(phone, { plotIds: cereals });
    const draft = withReason(outsideLine('Sample 25 EC'), 'applied-outside-label');
    form.move({ type: 'choose-line', draft: { ...draft, pest: 'aphids' } });
    form.move(moveFromOutside(form.view.values.lines[0], form.view));
    form.typeInLine({ doseValue: '1.5', safetyDays });
    return form;
  }

  test('is asked about an interval shorter than any crop’s', () => {
    expect(typeProduct(phoneWith(), 21).obstacle().step.name).toBe('dose');
    expect(typeProduct(phoneWith(), 35).obstacle()).toBeNull();
  });

  test('keeps its label on the one crop that has it', () => {
    const origins = linesOf(typeProduct(phoneWith({}, [onWheat]), 21)).map(
      ({ origin }) => origin.kind,
    );

    expect(origins).toEqual(['catalogue', 'outside']);
  });
});

test('each crop has its own stage, and only rice a drained day', () => {
  const form = startPass(phoneWith(), { plotIds: ['north', 'paddy'] });
  form.type({ stages: { 'soft-wheat': '65', rice: '21' }, drainedOn: '2027-06-10' });

  expect(form.parts()).toMatchObject([
    { stageCode: '65', drainedOn: null },
    { stageCode: '21', drainedOn: '2027-06-10' },
  ]);
});

test('an incident is answered by the treatment on its plot', () => {
  const phone = phoneWith({ incidents: [anIncident({ id: 'seen', plotId: 'hill' })] });

  expect(startPass(phone, { incidentId: 'seen' }).parts()).toMatchObject([
    { incidentId: null },
    { incidentId: 'seen' },
  ]);
});

test('a recommendation is for one crop', () => {
  const form = openRecommendation(phoneWith(), 'farm');
  form.type({ plotIds: cereals });
  form.move({ type: 'next' });
  form.choose({ regNo: 'ES-00000', name: 'Sample 25 EC', pests: [] });
  form.typeInLine({ doseValue: '1.5' });

  expect(form.obstacle().block.code).toBe('different-crops');
});

test('a recommendation applied on a further crop signs only its own', () => {
  const advice = saved({ ...newRecommendation().body, id: 'advice' });
  const form = openTreatment(phoneWith({ recommendations: [advice] }), {
    recommendationId: 'advice',
  });
  form.type({ plotIds: ['hill', 'north'] });
  const [barley, wheat] = form.parts();

  expect(barley.recommendationId).toBeNull();
  expect(signerOf(wheat, { signatures: [], recommendations: [advice] }, 'farmer')).not.toBeNull();
  expect(new Set(form.save()).size).toBe(2);
});

test.each(['1.2', '2.5'])('the dose step refuses %s, whichever crop comes first', (doseValue) => {
  const errors = [cereals, [...cereals].reverse()].map((plotIds) => {
    const { view } = startPass(phoneWith(), { plotIds, doseValue });
    return doseErrorsOf(view.values.lines[0], view, wordsIn.en).doseValue;
  });

  expect(errors).toEqual([expect.any(String), errors[0]]);
});
