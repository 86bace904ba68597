import { catalogueOf, openRecommendation, openTreatment } from '../../../test/support/assistant';
import {
  aFarm,
  aPlot,
  aProductLine,
  aTreatment,
  aUse,
  saved,
} from '../../../test/support/builders';
import { aProduct } from '../../../test/support/catalogue';
import { aRecommendation } from '../../../test/support/fieldBuilders';
import { localDataWith } from '../../../test/support/localData';
import { moveFromOutside } from './knownProduct';
import { moveForSprayed, outsideLine } from './lineChoices';
import { withReason } from './lineDraft';
import { verdictOn } from './mixView';
import { waysOnFrom } from './waysOn';

const rustCode = { list: 'diseases', code: 7 };
const uses = [
  aUse(),
  aUse({ pest: 'rust', pestCode: rustCode, doseMin: 1.5, doseMax: 3, safetyDays: 28, maxApps: 1 }),
];
const product = (fields) =>
  aProduct({
    regNo: 'ES-00381',
    name: 'Herbal',
    otherNames: ['Round Top'],
    substances: ['glyphosate'],
    uses,
    ...fields,
  });

function aPhone({ products = [product()], ...rows } = {}) {
  return {
    catalogue: catalogueOf(products),
    ...localDataWith({ farms: [aFarm()], plots: [aPlot()], ...rows }),
  };
}

/** From the search to the review. */
function withLine(form, found, doseValue = '1.5') {
  form.choose({ regNo: 'ES-00381', name: 'Herbal', pests: ['aphids'], ...found });
  form.typeInLine({ doseValue });
  form.move({ type: 'next' });
  return form;
}

/** From the search to the dose step. */
function typeOutside(form, typed) {
  form.move({ type: 'choose-line', draft: withReason(outsideLine(''), 'newer-than-catalogue') });
  form.typeInLine({ productName: 'My can', pest: 'locusts', ...typed });
  form.move(moveFromOutside(form.view.values.lines.at(-1), form.view));
  return form;
}

const canAgainstBoth = { name: 'Round Top', pests: ['aphids', 'rust'] };

describe('several targets', () => {
  test('ticked in the search, they skip the pest step and take the longest interval', () => {
    expect(withLine(openTreatment(aPhone()), canAgainstBoth).body().lines).toMatchObject([
      {
        pest: 'aphids',
        otherTargets: [{ pest: 'rust', pestCode: rustCode }],
        safetyDays: 28,
        origin: { use: uses[0], otherUses: [uses[1]] },
      },
    ]);
  });

  test.each(['1.2', '2.5'])('a dose of %s, which suits only one of them, is blocked', (dose) => {
    const form = withLine(openTreatment(aPhone()), canAgainstBoth, dose);
    expect(form.obstacle().block.code).toBe('dose-out-of-range');
  });

  test('the tightest count holds', () => {
    const phone = aPhone({
      records: [aTreatment({ lines: [aProductLine({ regNo: 'ES-00381' })] })],
    });
    expect(withLine(openTreatment(phone)).obstacle()).toBeNull();
    expect(withLine(openTreatment(phone), canAgainstBoth).obstacle().block.maxApps).toBe(1);
  });

  test('a pest with two uses still asks which', () => {
    const form = openTreatment(
      aPhone({ products: [product({ uses: [...uses, aUse({ doseMax: 4 })] })] }),
    );
    form.choose({ regNo: 'ES-00381', ...canAgainstBoth });
    expect(form.view.step).toMatchObject({ name: 'pest', productName: 'Round Top' });
  });

  test('an unknown interval is asked for, and cannot undercut another pest’s', () => {
    const products = [product({ uses: [aUse({ safetyDays: null }), uses[1]] })];
    const form = withLine(openTreatment(aPhone({ products })), canAgainstBoth);
    form.move({ type: 'mend', step: form.obstacle().step });

    form.typeInLine({ safetyDays: 7 });
    expect(form.obstacle().step.name).toBe('dose');
    form.typeInLine({ safetyDays: 30 });
    expect(form.obstacle()).toBeNull();
    expect(form.body().lines[0].safetyDays).toBe(30);
  });
});

describe('a saved line', () => {
  const job = saved({ ...withLine(openTreatment(aPhone()), canAgainstBoth).body(), id: 'job' });
  const rows = {
    records: [job],
    recommendations: [aRecommendation({ id: 'advice', lines: job.lines })],
  };

  test.each([{ recordId: 'job' }, { repeatOf: 'job' }, { recommendationId: 'advice' }])(
    'keeps its name and targets when opened with %j',
    (route) => {
      const [{ productName, otherTargets }] = openTreatment(aPhone(rows), route).body().lines;
      expect([productName, otherTargets[0].pest]).toEqual(['Round Top', 'rust']);
    },
  );

  test('is repeated by a later catalogue’s figures for every target', () => {
    const products = [product({ uses: [uses[0], { ...uses[1], safetyDays: 40 }] })];
    expect(
      openTreatment(aPhone({ ...rows, products }), { repeatOf: 'job' }).body().lines,
    ).toMatchObject([{ productName: 'Round Top', safetyDays: 40 }]);
  });

  test('is not repeated once its second target has left the label', () => {
    const phone = aPhone({ ...rows, products: [product({ uses: [uses[0]] })] });
    expect(openTreatment(phone, { repeatOf: 'job' }).obstacle().block.code).toBe('use-withdrawn');
  });
});

describe('a product that is chosen again opens its line, with the new target', () => {
  test.each([
    [
      'by another name',
      (form) => form.choose({ regNo: 'ES-00381', name: 'Round Top', pests: ['rust'] }),
    ],
    ['by a typed number', (form) => typeOutside(form, { regNo: '00381', pest: 'Rust' })],
    [
      'by a typed name',
      (form) => typeOutside(form, { productName: 'round top', pest: 'Roya', pestCode: rustCode }),
    ],
  ])('%s', (_, chooseAgain) => {
    const form = withLine(openTreatment(aPhone()));
    form.move({ type: 'add-line' });
    chooseAgain(form);

    expect(form.view.step).toEqual({ name: 'dose', line: 0, chosenAgainAs: expect.any(String) });
    form.move({ type: 'back' });
    expect(form.view.step.name).toBe('review');
    expect(form.body().lines).toMatchObject([
      { productName: 'Herbal', doseValue: '1.5', otherTargets: [{ pest: 'rust' }], safetyDays: 28 },
    ]);
  });
});

describe('a pest that is typed for a product with a line', () => {
  function typedAgain(pest, products) {
    const form = withLine(openTreatment(aPhone({ products })));
    form.move({ type: 'add-line' });
    return typeOutside(form, { regNo: '00381', pest });
  }

  test('is said to be left out if it is not on the label', () => {
    expect(typedAgain('locusts').view.step.pestsLeftOut).toEqual(['locusts']);
  });

  test('is not given the shorter of its two uses', () => {
    const rustUses = [3, 40].map((safetyDays) => aUse({ pest: 'rust', safetyDays }));
    const form = typedAgain('rust', [product({ uses: [uses[0], ...rustUses] })]);

    expect(form.values.lines[0].otherTargets).toBeUndefined();
    expect(form.view.step.pestsLeftOut).toEqual(['rust']);
  });
});

test('what is recorded as sprayed from the search has the ticked pests, and the label’s codes', () => {
  const sprayed = { name: 'Herbal', reason: 'applied-outside-label', pests: ['rust', 'locusts'] };

  expect(moveForSprayed(product(), sprayed).draft).toMatchObject({
    pest: 'rust',
    pestCode: rustCode,
    otherTargets: [{ pest: 'locusts', pestCode: null }],
  });
});

test('a typed product’s interval is asked for where one of its uses leaves it unknown', () => {
  const products = [product({ uses: [aUse({ safetyDays: null }), uses[1]] })];
  const form = typeOutside(openTreatment(aPhone({ products })), { regNo: '00381' });

  expect(form.values.lines[0].safetyDays).toBeNull();
});

describe('outside the catalogue', () => {
  const products = [product(), product({ regNo: '24143', name: 'Other', otherNames: [] })];

  test.each([
    [{ regNo: '24.143' }, '24143'],
    [{ regNo: '00381' }, 'ES-00381'],
    [{ regNo: 'es 00381' }, 'ES-00381'],
    [{ productName: 'ROUND TOP' }, 'ES-00381'],
  ])('%j is recognised, and the blanks are filled in', (typed, regNo) => {
    const form = typeOutside(openTreatment(aPhone({ products })), typed);
    expect(form.values.lines).toMatchObject([
      { regNo, substances: ['glyphosate'], safetyDays: 28, doseUnit: 'l/ha', doseValue: null },
    ]);
  });

  test.each([{ regNo: '2414' }, { productName: 'Round' }])('%j is not', (typed) => {
    const form = typeOutside(openTreatment(aPhone({ products })), typed);
    expect(form.values.lines).toMatchObject([{ ...typed, substances: [], safetyDays: null }]);
  });

  test.each([
    { safetyDays: 'not-applicable' },
    { safetyDays: 27 },
    { safetyDays: null, labelGivesNoInterval: true },
  ])('%j, where the catalogue has 28 days, is saved only once the user stands by it', (answer) => {
    const form = typeOutside(openTreatment(aPhone({ products })), { regNo: '24.143' });

    form.typeInLine({ doseValue: '1', ...answer });
    expect(form.obstacle().step.name).toBe('dose');
    form.typeInLine({ keepsShorterThan: 28 });
    expect(form.obstacle()).toBeNull();
  });

  test('a shorter interval that was saved stops no edit, but is asked about in a repeat', () => {
    const origin = { kind: 'outside', reason: 'newer-than-catalogue' };
    const lines = [aProductLine({ regNo: '24.143', safetyDays: 3, origin })];
    const phone = aPhone({ products, records: [aTreatment({ id: 'job', lines })] });

    expect(openTreatment(phone, { recordId: 'job' }).obstacle()).toBeNull();
    expect(openTreatment(phone, { repeatOf: 'job' }).obstacle().step.name).toBe('dose');
  });
});

describe('a block', () => {
  const waysOf = ({ view }) => waysOnFrom(verdictOn(view).blocks[0], view);

  test.each([
    ['too high a dose', {}, '9', 'applied-outside-label'],
    ['a recent expiry', { expiry: '2027-03-01' }, '1.5', 'withdrawn-since'],
    ['a withdrawal', { status: 'withdrawn', withdrawnOn: '2027-03-01' }, '1.5', 'withdrawn-since'],
    ['an expiry past any use-up period', { expiry: '2025-03-01' }, '1.5', 'applied-outside-label'],
    ['an expiry and too high a dose', { expiry: '2027-03-01' }, '9', 'applied-outside-label'],
  ])('for %s leads to recording what was sprayed, filled in', (_, fields, doseValue, reason) => {
    const phone = aPhone({ products: [product(fields)] });
    const form = withLine(openTreatment(phone), canAgainstBoth, doseValue);

    form.move(waysOf(form).find(({ name }) => name === 'sprayed').move);

    expect(form.view.step.name).toBe('outside');
    expect(form.obstacle()).toBeNull();
    expect(form.body().lines).toMatchObject([
      {
        regNo: 'ES-00381',
        productName: 'Round Top',
        pest: 'aphids',
        otherTargets: [{ pest: 'rust' }],
        doseValue,
        safetyDays: 28,
        origin: { kind: 'outside', reason },
      },
    ]);
  });

  test('in a recommendation leads only to another product', () => {
    const form = withLine(openRecommendation(aPhone(), 'farm'), {}, '9');
    const [way, ...others] = waysOf(form);
    form.move(way.move);

    expect(others).toEqual([]);
    expect(form.view.step).toMatchObject({ name: 'product', line: 0 });
    expect(form.values.lines).toEqual([]);
  });
});
