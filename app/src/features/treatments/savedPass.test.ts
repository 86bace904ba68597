import { catalogueOf, openTreatment } from '../../../../test/support/assistant';
import { aFarm, aPlanting, aPlot, aUse, saved } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { localDataWith } from '../../../../test/support/localData';

const plot = (id, areaHa, crop) => aPlot({ id, name: id, planting: { areaHa, crop } });
const plots = [
  plot('north', '6', 'soft-wheat'),
  plot('south', '2', 'soft-wheat'),
  plot('hill', '4', 'barley'),
];
const cereals = ['north', 'south', 'hill'];
const onWheat = aUse({ maxApps: 1 });
const onBarley = aUse({ crop: 'barley', safetyDays: 35 });

function phoneWith(rows = {}) {
  const local = localDataWith({ farms: [aFarm()], plots, ...rows });
  return { ...local, catalogue: catalogueOf([aProduct({ uses: [onWheat, onBarley] })]) };
}

function startPass(phone, { plotIds = cereals } = {}) {
  const form = openTreatment(phone, { plotIds });
  form.choose({ regNo: 'ES-00000', name: 'Sample 25 EC', pests: ['aphids'] });
  form.typeInLine({ doseValue: '1.5' });
  form.type({ typedSpray: { per: 'hectare', litres: '200' } });
  return form;
}

describe('a saved pass', () => {
  function editOf(plotIds, changes) {
    const phone = phoneWith();
    const edit = openTreatment(phone, { recordId: startPass(phone, { plotIds }).save().at(-1) });
    edit.type(changes);
    return edit;
  }

  test.each([
    ['as it is', cereals, cereals],
    ['to add a crop', ['north', 'south'], cereals],
    ['to drop its first crop', cereals, ['hill']],
    ['to drop its last crop', cereals, ['north']],
  ])(
    'edited %s does not count against itself, and equals one entered afresh',
    (_, before, plotIds) => {
      const edit = editOf(before, { plotIds });

      expect(edit.obstacle()).toBeNull();
      expect(edit.parts()).toEqual(startPass(phoneWith(), { plotIds }).parts());
    },
  );

  test('keeps each crop’s copy after the catalogue changes', () => {
    const phone = phoneWith();
    const [recordId] = startPass(phone).save();
    const catalogue = catalogueOf([aProduct({ uses: [onWheat, { ...onBarley, safetyDays: 90 }] })]);

    expect(
      openTreatment({ ...phone, catalogue }, { recordId }).parts()[1].lines[0].safetyDays,
    ).toBe(35);
  });

  function phoneAfter(changedPlot, changes = []) {
    const records = startPass(phoneWith())
      .parts()
      .map((body, place) => saved({ ...body, id: body.crop, jobId: 'job', ...changes[place] }));
    const changed = plots.map((each) => (each.id === changedPlot?.id ? changedPlot : each));
    return phoneWith({ records, plots: changed });
  }

  test('keeps what differs between its crops: their shares and their efficacy', () => {
    const phone = phoneAfter(plot('hill', '5', 'barley'), [
      { efficacy: 'good' },
      { efficacy: 'poor' },
    ]);

    expect(openTreatment(phone, { recordId: 'barley' }).parts()).toMatchObject([
      { areaHa: '8', efficacy: 'good' },
      { areaHa: '4', efficacy: 'poor' },
    ]);
  });

  test('is repeated by the crops of the new day', () => {
    const plantings = [
      aPlanting({ areaHa: '6' }),
      aPlanting({ from: '2027-10-01', crop: 'barley', areaHa: '6' }),
    ];
    const phone = phoneAfter(aPlot({ plantings }));
    const repeat = openTreatment({ ...phone, today: '2028-03-01' }, { repeatOf: 'barley' });

    expect(repeat.parts()).toMatchObject([
      { crop: 'barley', plotIds: ['north', 'hill'], areaHa: '10', lines: [{ safetyDays: 35 }] },
      { crop: 'soft-wheat', plotIds: ['south'], areaHa: '2', lines: [{ safetyDays: 21 }] },
    ]);
  });

  test('moves a plot whose crop was corrected to that crop’s treatment', () => {
    const edit = openTreatment(phoneAfter(plot('south', '2', 'barley')), {
      recordId: 'soft-wheat',
    });

    expect(edit.obstacle()).toBeNull();
    expect(edit.parts()).toMatchObject([
      { plotIds: ['north'], areaHa: '6' },
      { plotIds: ['south', 'hill'], areaHa: '6', lines: [{ safetyDays: 35 }] },
    ]);
  });

  test('can still be edited once a plot is corrected to a crop that the label lacks', () => {
    const edit = openTreatment(phoneAfter(plot('south', '2', 'sunflower')), { recordId: 'barley' });

    expect(edit.obstacle()).toBeNull();
  });
});
