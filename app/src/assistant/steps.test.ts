import { nameTargets, targetsOf, usesOf } from '@notebook/domain/records/lineTargets';
import { productKeyOf } from '@notebook/domain/records/sameProduct';
import { differentCrops } from '@notebook/domain/treatments/blocks/differentCrops';
import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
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
import { hasErrors } from '../forms/fieldErrors';
import { wordsIn } from '../i18n/useWords';
import { moveFromOutside } from './knownProduct';
import { outsideLine } from './lineChoices';
import { withChosenUses, withReason } from './lineDraft';
import { doseErrorsOf, outsideErrorsOf } from './lineErrors';
import { waysOnFor } from './waysOn';

const products = [
  aProduct({
    otherNames: ['Can 25'],
    uses: [aUse(), aUse({ pest: 'thrips', doseMin: 1.1, safetyDays: 28 })],
  }),
  aProduct({
    regNo: 'ES-00001',
    name: 'Copper',
    measure: 'kg',
    use: { unit: '%', safetyDays: null },
  }),
];
const findings = [
  { regNo: 'ES-00000', name: 'Sample 25 EC', pests: [] },
  { regNo: 'ES-00000', name: 'Can 25', pests: ['thrips'] },
  { regNo: 'ES-00000', name: 'Can 25', pests: ['aphids', 'thrips'] },
  { regNo: 'ES-00001', name: 'Copper', pests: [] },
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
  return (
    around.plots.length > 0 && (purpose.kind === 'treatment' || differentCrops(around) === null)
  );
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
      safetyDays: copiedUseOf(line)?.safetyDays ?? 28,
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
  const next = () => mayGoOn(form) && pressNext(form);
  const shown = values.lines[step.line];
  const isSample = shown?.regNo === 'ES-00000' && shown.origin.kind === 'catalogue';
  const goOn = () => advance(form);

  const ofStep = {
    plots: [
      next,
      isToMany
        ? field('growing', ['soft-wheat', 'barley'].map(growingOf))
        : field('plotIds', [[], ['north'], ['south'], ['north', 'south']]),
    ],
    product: [
      (pick) => form.choose(pick(findings)),
      (pick) => form.choose(pick(findings)),
      move('choose-line', { draft: outsideLine('') }),
    ],
    pest: [],
    outside: [
      next,
      move('remove-line'),
      lineField('productName', ['', 'Rescue', 'can 25']),
      lineField('regNo', ['', '00001']),
    ],
    dose: [
      next,
      move('remove-line'),
      lineField('doseValue', entries),
      (pick) => form.move(pick(waysOnFor(step.line, form.view)).move),
      isSample && lineField('productName', ['Sample 25 EC', 'Can 25']),
      isSample && move('choose-product', { regNo: 'ES-00000', isChange: true }),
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

function pressNext(form) {
  const { step, values } = form.view;
  form.move(
    step.name === 'outside'
      ? moveFromOutside(values.lines[step.line], form.view)
      : { type: 'next' },
  );
}

/** One step towards saving, never going back but from a list with nothing in it. */
function advance(form) {
  const { step } = form.view;
  const [first] = findings;

  if (step.name === 'review') {
    const unfinished = form.obstacle()?.step;
    if (unfinished) form.move({ type: 'mend', step: unfinished });
    // Save sends the user only to a step that shows what is wrong.
    expect(unfinished !== undefined && !unfinished.chosenAgainAs && mayGoOn(form)).toBe(false);
  } else if (step.name === 'product') {
    if (form.usesOf(first.regNo).length > 0) form.choose(first);
    else form.move({ type: 'choose-line', draft: outsideLine('') });
  } else if (step.name === 'pest') {
    const choices = form.usesOf(step.regNo);
    const [draft] = choices;
    if (step.isChange) {
      const changed = withChosenUses(form.view.values.lines[step.line], choices.flatMap(usesOf));
      form.move({ type: 'restate-line', line: step.line, draft: changed });
    } else form.move(draft ? { type: 'choose-line', draft } : { type: 'back' });
  } else {
    fillInWell(form);
    expect(mayGoOn(form)).toBe(true);
    pressNext(form);
  }
}

/** A product that is chosen again also changes the line that it opens, but only by adding pests. */
function expectOnlyShownLineChanged(before, { trail, lines }) {
  const { line } = before.trail.at(-1);
  const opened = trail.at(-1);
  const without = (place, all) => all.filter((_, index) => index !== place);
  const others = without(line, before.lines);

  if (opened.chosenAgainAs !== undefined && !before.trail.includes(opened)) {
    const { productName, doseValue, pest } = others[opened.line];
    expect(lines[opened.line]).toMatchObject({ productName, doseValue, ...(pest && { pest }) });
    expect(without(opened.line, lines)).toEqual(without(opened.line, others));
  } else expect(lines.length < before.lines.length ? lines : without(line, lines)).toEqual(others);
}

function expectOneLineAProduct({ lines }) {
  const listed = lines.filter(({ origin }) => origin.kind === 'catalogue');
  expect(new Set(listed.map(({ regNo }) => regNo)).size).toBe(listed.length);
  for (const line of listed) expect(usesOf(line)).toMatchObject(targetsOf(line));
}

/** Going back must find each step's own line, and a pest step the product that it asked about. */
function expectStepsToKnowTheirLines({ trail, lines }) {
  const isAnother = ({ origin, regNo }, step) =>
    origin.kind === 'catalogue' && regNo !== step.regNo;
  const lost = trail.filter((step, place) => {
    if (step.name === 'pest') return place < trail.length - 1 && isAnother(lines[step.line], step);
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

  const gistOf = ({ lines }) =>
    lines.map((line) => [line.productName, nameTargets(line), line.doseValue]);
  for (const body of form.body ? [form.body()] : form.bodies(signer)) {
    expect(gistOf(body)).toEqual(gistOf(form.view.values));
    expect(new Set(body.lines.map(productKeyOf)).size).toBe(body.lines.length);
  }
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
      expectOneLineAProduct(form.values);
      expectStepsToKnowTheirLines(form.values);
      expectToSaveOrSayWhy(form);
    }
    expectAWayToTheEnd(form);
    expectToSaveOrSayWhy(form);
  });
  fc.assert(holds, { seed: 1, numRuns: 30 });
});
