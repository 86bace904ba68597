import { crops } from './crops';
import { stageLabel, stagesOf, translateStage } from './stages';

test('every crop has two-digit stages in rising order', () => {
  for (const crop of crops) {
    const codes = stagesOf(crop.id).map((stage) => stage.code);
    expect(codes.join(' ')).toMatch(/^\d\d( \d\d)+$/);
    expect(codes).toEqual([...new Set(codes)].sort());
  }
});

test('one code reads as what it is in each crop', () => {
  expect(stageLabel('wine-grape', '81', 'es')).toBe('Inicio del envero');
  expect(stageLabel('spelt', '21', 'en')).toBe('Tillering begins');
});

test('almond grows by the scale of stone fruit, though it is not in that group', () => {
  expect(stagesOf('almond')).toEqual(stagesOf('peach'));
});

test('an unknown crop gets the general scale', () => {
  expect(stagesOf('yuzu')).toEqual(stagesOf('all-plants'));
});

test('a stage recorded in English is read in Spanish', () => {
  const recorded = { stageCode: '81', stageLabel: 'Colour starts to turn' };

  expect(translateStage(recorded, 'es')).toBe('Inicio del envero');
});
