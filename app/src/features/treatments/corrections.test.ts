import { catalogueOf, openTreatment } from '../../../../test/support/assistant';
import { aFarm, aPlot, aTreatment, aUse } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { localDataWith } from '../../../../test/support/localData';

function phoneWith({ products = [aProduct()], records = [] }) {
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()], records });
  return { ...local, catalogue: catalogueOf(products) };
}

test('going back past a second product corrects the first', () => {
  const products = [
    aProduct({ uses: [aUse(), aUse({ pest: 'thrips' })] }),
    aProduct({ regNo: 'ES-00001', name: 'Rust 10 SC', use: { pest: 'rust', safetyDays: 35 } }),
  ];
  const form = openTreatment(phoneWith({ products }));
  function chooseUse(regNo, pest) {
    const draft = form.usesOf(regNo).find((use) => use.pest === pest);
    form.move({ type: 'choose-line', draft });
  }
  function giveDose(doseValue) {
    form.typeInLine({ doseValue });
    form.move({ type: 'next' });
  }
  form.choose({ regNo: 'ES-00000', name: 'Sample 25 EC', pests: [] });
  chooseUse('ES-00000', 'aphids');
  giveDose('1.5');
  form.move({ type: 'add-line' });
  form.choose({ regNo: 'ES-00001', name: 'Rust 10 SC', pests: [] });
  giveDose('1');

  form.move({ type: 'back' });
  form.move({ type: 'back' });
  chooseUse('ES-00000', 'thrips');
  giveDose('2');

  expect(form.body().lines).toMatchObject([
    { pest: 'thrips', doseValue: '2' },
    { pest: 'rust', doseValue: '1', safetyDays: 35 },
  ]);
});

test('an edit of the last application allowed does not count against itself', () => {
  const records = [aTreatment({ date: '2027-03-01' }), aTreatment({ id: 'job' })];
  const edit = openTreatment(phoneWith({ records }), { recordId: 'job' });

  edit.move({ type: 'open-line', line: 0 });
  edit.typeInLine({ doseValue: '1.8' });

  expect(edit.obstacle()).toBeNull();
});

describe('after a later catalogue lowers the dose', () => {
  function open(parameters) {
    const products = [aProduct({ use: { doseMax: 1.5 } })];
    const records = [aTreatment({ id: 'job', line: { doseValue: '2', totalProduct: '5' } })];
    return openTreatment(phoneWith({ products, records }), parameters);
  }

  test('the old record still takes its efficacy', () => {
    const edit = open({ recordId: 'job' });

    edit.type({ efficacy: 'good' });

    expect(edit.obstacle()).toBeNull();
    expect(edit.body()).toMatchObject({
      efficacy: 'good',
      lines: [{ origin: { use: { doseMax: 2 } } }],
    });
  });

  test('repeating it is blocked', () => {
    expect(open({ repeatOf: 'job' }).obstacle().block.code).toBe('dose-out-of-range');
  });
});
