import { startPlanting } from '@notebook/domain/farms/plotChanges';

import { aFertiliserPlan, aPlot, saved } from '../../../../../test/support/builders';
import { throughForm } from '../../../../../test/support/recordForms';
import { blankDressing, blankSoil } from './planModel';
import { blankWorksheet, startingCredit } from './worksheetValues';

const basics = { date: '2026-12-15', expectedYieldKgHa: '5000', previousCrop: 'barley' };
const enter = (changes, setting) =>
  throughForm('new', { type: 'fertiliser-plan' }, [basics, ...changes], setting);
const accepting = (credits) => ({ worksheet: { ...blankWorksheet, ...credits } });
const plots = [aPlot(), aPlot({ id: 'grove', planting: { crop: 'almond' } })];

test('a yield is enough for wheat’s worksheet, which keeps its crop, cycle and sources', () => {
  const plan = enter([]);

  expect(plan).toMatchObject({
    plannedCrop: 'soft-wheat',
    plannedFrom: '2026-09-01',
    n: '140',
    p: '60',
    k: '138',
    worksheet: { uptake: { n: { value: '28', source: 'mapa' } }, previousCrop: null },
  });
});

test('olives cannot be saved until one of their two figures for nitrogen is chosen', () => {
  const olives = [aPlot({ planting: { crop: 'oil-olive' } })];

  expect(enter([], { plots: olives }).errors).toHaveProperty('worksheet');
});

test('typed needs save no worksheet, and nothing that was left empty', () => {
  const plan = enter([
    accepting({ previousCrop: { leftKgHa: '40' } }),
    { needsFrom: 'typed' },
    { n: '90' },
  ]);

  expect(
    Object.keys(plan)
      .filter((name) => !(name in aFertiliserPlan()))
      .sort(),
  ).toEqual(['plannedCrop', 'plannedFrom']);
  expect(plan).toMatchObject({ n: '90', p: '0', k: '0' });
});

test('a plan of the first release opens as typed', () => {
  const plan = throughForm('edit', aFertiliserPlan(), [{ expectedYieldKgHa: '9000' }]);

  expect(plan).toMatchObject({ n: '120', p: '60', k: '40' });
  expect(plan).not.toHaveProperty('worksheet');
});

test('a worksheet claims no tool, even in a plan that did', () => {
  const plan = throughForm('edit', aFertiliserPlan({ madeWithTool: true }), [
    { needsFrom: 'worksheet' },
  ]);

  expect(plan).toMatchObject({ madeWithTool: false, n: '140' });
});

test('an edit keeps the figures that the plan was made with, whatever the tables now say', () => {
  const made = enter([]);
  const uptake = { ...made.worksheet.uptake, n: { value: '30', source: 'mapa' } };
  const worksheet = { ...made.worksheet, uptake, previousCrop: { leftKgHa: '-5' } };

  const edited = throughForm('edit', saved({ ...made, worksheet, n: '155' }), [{ notes: 'Dry' }]);

  expect(edited).toMatchObject({ worksheet, n: '155' });
});

test.each(['edit', 'repeat'])('an %s onto another crop takes that crop’s figures', (action) => {
  const moved = { ...basics, plotIds: ['grove'] };

  const plan = throughForm(action, saved(enter([])), [moved], { plots });

  expect(plan).toEqual(enter([moved], { plots }));
  expect(plan).toMatchObject({ plannedCrop: 'almond', plannedFrom: '2026-12-01', n: '169' });
});

describe('a crop that is yet to be sown', () => {
  const maize = { plannedCrop: 'grain-maize' };

  test('needs its day, unless the plot already has it', () => {
    const rotated = [startPlanting(aPlot(), '2027-04-20', { crop: 'grain-maize' }, [])];

    expect(enter([maize]).errors).toHaveProperty('plannedFrom');
    expect(enter([maize], { plots: rotated }).plannedFrom).toBe('2027-04-20');
  });

  test('stays through an edit, and not through a repeat', () => {
    const plan = saved(enter([maize, { plannedFrom: '2027-04-20' }]));

    expect(throughForm('edit', plan, [{ date: '2026-12-01' }])).toMatchObject(maize);
    expect(throughForm('repeat', plan, [{ previousCrop: 'barley' }]).plannedCrop).toBe(
      'soft-wheat',
    );
  });
});

test('typed needs for two crops name neither', () => {
  expect(enter([{ plotIds: ['north', 'grove'], n: '90' }], { plots })).not.toHaveProperty(
    'plannedCrop',
  );
});

test('accepted credits follow the soil and the previous crop that they came from', () => {
  const setting = { soil: blankSoil, previousCrop: 'barley', crop: 'soft-wheat', system: null };
  const credits = accepting({
    previousCrop: startingCredit('previousCrop', setting),
    phosphorusLevel: startingCredit('phosphorusLevel', setting),
  });
  const soil = { ...blankSoil, texture: 'loam', phosphorusMgKg: '25', potassiumMgKg: '500' };

  expect(enter([credits, { soil }, { previousCrop: 'alfalfa' }])).toMatchObject({
    n: '60',
    p: '30',
    k: '138',
  });
});

test('a planned dressing’s blank nutrients are zero', () => {
  const dressing = { ...blankDressing, timing: 'Tillering', material: 'Urea', n: '60' };

  expect(enter([{ dressings: [dressing] }]).dressings).toMatchObject([{ n: '60', p: '0', k: '0' }]);
});

test('a planned dressing needs its time and material', () => {
  expect(enter([{ dressings: [blankDressing] }]).errors).toHaveProperty('dressings');
});

test('an exemption that the crop cannot have is dropped', () => {
  const exemptions = ['unpicked-citrus', 'precision-farming'];

  expect(enter([{ exemptions }]).exemptions).toEqual(['precision-farming']);
});

describe('a repeated plan', () => {
  const credits = accepting({ previousCrop: { leftKgHa: '80' } });
  const plan = saved(enter([{ previousCrop: 'alfalfa' }, credits]));

  test('asks for the previous crop again', () => {
    expect(throughForm('repeat', plan, []).errors).toHaveProperty('previousCrop');
  });

  test('does not keep what the former one’s previous crop left', () => {
    const repeated = throughForm('repeat', plan, [{ previousCrop: 'sunflower' }]);

    expect(repeated.worksheet?.previousCrop.leftKgHa).not.toBe('80');
  });
});
