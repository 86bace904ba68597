import { differentCrops } from '@notebook/domain/treatments/blocks/differentCrops';
import fc from 'fast-check';

import { catalogueOf, openRecommendation, openTreatment } from '../../../test/support/assistant';
import {
  aFarm,
  aPlanting,
  aPlot,
  aProductLine,
  aTreatment,
  aUse,
  saved,
} from '../../../test/support/builders';
import { aProduct } from '../../../test/support/catalogue';
import { localDataWith } from '../../../test/support/localData';
import { newRecommendation } from '../../../test/support/serverFarm';
import { wordsIn } from '../i18n/useWords';
import { outsideLine } from './lineChoices';
import { withReason } from './lineDraft';
import { doseErrorsOf, hasErrors, outsideErrorsOf } from './lineErrors';

const products = [
  aProduct({ uses: [aUse(), aUse({ pest: 'thrips' })] }),
  aProduct({
    regNo: 'ES-00001',
    name: 'Copper',
    measure: 'kg',
    use: { unit: '%', safetyDays: null },
  }),
];
const phone = {
  catalogue: catalogueOf(products),
  ...localDataWith({
    farms: [aFarm()],
    plots: [
      aPlot(),
      aPlot({
        id: 'south',
        plantings: [aPlanting({ crop: 'barley' }), aPlanting({ from: '2026-10-01', areaHa: '3' })],
      }),
    ],
    records: [
      aTreatment({ id: 'job', lines: [aProductLine(), aProductLine({ regNo: 'ES-00002' })] }),
    ],
    recommendations: [saved({ ...newRecommendation().body, id: 'advice' })],
  }),
};
const { signer } = newRecommendation().body;
const growingOf = (crop) => ({ crop, setting: 'open-air', organic: false });
const entries = [null, '0', '1.5', '999999999999', { typed: '1.500' }];

/** Whether the step's "Next" goes on. Where it does not, the step shows why. */
function mayGoOn({ view }) {
  const { step, values, around, purpose } = view;
  const line = values.lines[step.line];
  if (step.name === 'dose') return !hasErrors(doseErrorsOf(line, view, wordsIn.en));
  if (step.name === 'outside') return !hasErrors(outsideErrorsOf(line, wordsIn.en));
  if (purpose.kind === 'recommendation-to-many') return purpose.growing !== undefined;
  return around.plots.length > 0 && differentCrops(around) === null;
}

/** Fills in every field of the step on screen, and no other, as it should be. */
function fillInWell(form) {
  const { step, purpose, values } = form.view;
  const line = values.lines[step.line];

  if (step.name === 'outside') {
    form.typeInLine({
      ...withReason(line, 'withdrawn-since'),
      productName: 'Rescue',
      pest: 'locusts',
    });
  } else if (step.name === 'dose') {
    form.type({ typedArea: null, typedSpray: { per: 'hectare', litres: '300' } });
    form.typeInLine({
      doseValue: '1.2',
      doseUnit: line.doseUnit ?? 'l/ha',
      safetyDays: line.safetyDays ?? 7,
    });
  } else if (purpose.kind === 'recommendation-to-many') {
    form.type({ growing: growingOf('soft-wheat') });
  } else {
    form.type({ plotIds: ['north'] });
  }
}

/** Everything that the step on screen lets a user do. */
function gesturesOn(form) {
  const { step, values, purpose } = form.view;
  const isToMany = purpose.kind === 'recommendation-to-many';
  const move = (type, fields) => () => form.move({ type, ...fields });
  const field = (name, options) => (pick) => form.type({ [name]: pick(options) });
  const lineField = (name, options) => (pick) => form.typeInLine({ [name]: pick(options) });
  const date = field('date', ['2026-05-01', '2027-06-15']);
  const next = () => mayGoOn(form) && form.move({ type: 'next' });
  const goOn = () => advance(form);

  const ofStep = {
    plots: [
      next,
      isToMany
        ? field('growing', ['soft-wheat', 'barley'].map(growingOf))
        : field('plotIds', [[], ['north'], ['south'], ['north', 'south']]),
    ],
    product: [
      (pick) => chooseProduct(form, pick(products).regNo),
      move('choose-line', { draft: outsideLine('') }),
    ],
    pest: [],
    outside: [next, move('remove-line'), lineField('productName', ['', 'Rescue'])],
    dose: [
      next,
      move('remove-line'),
      lineField('doseValue', entries),
      field(
        'typedSpray',
        entries.map((litres) => ({ per: 'hectare', litres })),
      ),
      !isToMany &&
        field(
          'typedSpray',
          entries.map((litres) => ({ per: 'job', litres })),
        ),
      !isToMany &&
        field(
          'typedArea',
          entries.map((ha) => ({ ha })),
        ),
    ],
    review: [
      date,
      move('open-plots'),
      move('add-line'),
      ...values.lines.map((_, line) => move('open-line', { line })),
    ],
  }[step.name];
  const ofTrail =
    values.trail.length > 1
      ? [move('back'), move('back')]
      : [date, step.name !== 'plots' && move('open-plots')];
  return [goOn, goOn, goOn, ...ofTrail, ...ofStep].filter(Boolean);
}

function chooseProduct(form, regNo) {
  const [draft, other] = form.usesOf(regNo);
  form.move(draft && !other ? { type: 'choose-line', draft } : { type: 'choose-product', regNo });
}

/** One step towards saving, never going back but from a list with nothing in it. */
function advance(form) {
  const { step } = form.view;
  const [first] = products;

  if (step.name === 'review') {
    const unfinished = form.obstacle()?.step;
    if (unfinished) form.move({ type: 'mend', step: unfinished });
    // Save sends the user only to a step that shows what is wrong.
    expect(unfinished !== undefined && mayGoOn(form)).toBe(false);
  } else if (step.name === 'product') {
    if (form.usesOf(first.regNo).length > 0) chooseProduct(form, first.regNo);
    else form.move({ type: 'choose-line', draft: outsideLine('') });
  } else if (step.name === 'pest') {
    const [draft] = form.usesOf(step.regNo);
    form.move(draft ? { type: 'choose-line', draft } : { type: 'back' });
  } else {
    fillInWell(form);
    expect(mayGoOn(form)).toBe(true);
    form.move({ type: 'next' });
  }
}

function expectOnlyShownLineChanged(before, { lines }) {
  const { line } = before.trail.at(-1);
  const others = (all) => all.filter((_, index) => index !== line);
  expect(lines.length < before.lines.length ? lines : others(lines)).toEqual(others(before.lines));
}

/** Going back must find each step's own line, and a pest step the product that it asked about. */
function expectStepsToKnowTheirLines({ trail, lines }) {
  const lost = trail.filter((step, place) => {
    if (step.name === 'pest')
      return place < trail.length - 1 && lines[step.line].regNo !== step.regNo;
    return step.line > lines.length - (step.name === 'product' ? 0 : 1);
  });
  expect(lost).toEqual([]);
}

function expectAWayToTheEnd(form) {
  const isDone = () => form.view.step.name === 'review' && !form.obstacle()?.step;
  for (let taken = 0; taken < 40 && !isDone(); taken += 1) advance(form);
  expect(isDone()).toBe(true);
}

function expectToSaveOrSayWhy(form) {
  if (form.obstacle() !== null) return;

  const doses = form.view.values.lines.map(({ productName, pest, doseValue }) => ({
    productName,
    pest,
    doseValue,
  }));
  for (const body of form.body ? [form.body()] : form.bodies(signer))
    expect(body.lines).toMatchObject(doses);
}

test.each([
  ['a new treatment', () => openTreatment(phone)],
  ['a treatment of a given plot', () => openTreatment(phone, { plotIds: ['south'] })],
  ['a treatment outside the catalogue', () => openTreatment(phone, { outside: true })],
  ['an edit', () => openTreatment(phone, { recordId: 'job' })],
  ['a repeat', () => openTreatment(phone, { repeatOf: 'job' })],
  ['a confirmed recommendation', () => openTreatment(phone, { recommendationId: 'advice' })],
  ['an adjusted one', () => openTreatment(phone, { recommendationId: 'advice', adjusts: true })],
  ['a recommendation to a farm', () => openRecommendation(phone, 'farm')],
  ['a recommendation to many', () => openRecommendation(phone)],
])('no way through %s changes a line that is not shown, or ends short of Save', (_, open) => {
  const walks = fc.array(fc.record({ gesture: fc.noBias(fc.nat(999)), option: fc.nat(19) }), {
    maxLength: 40,
    size: 'max',
  });

  const holds = fc.property(walks, (walk) => {
    const form = open();
    for (const { gesture, option } of walk) {
      const before = form.values;
      const gestures = gesturesOn(form);

      gestures[gesture % gestures.length]((options) => options[option % options.length]);

      expectOnlyShownLineChanged(before, form.values);
      expectStepsToKnowTheirLines(form.values);
      expectToSaveOrSayWhy(form);
    }
    expectAWayToTheEnd(form);
    expectToSaveOrSayWhy(form);
  });
  fc.assert(holds, { seed: 1, numRuns: 30 });
});
