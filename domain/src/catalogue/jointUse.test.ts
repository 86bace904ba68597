import { aUse } from '../../../test/support/builders';
import { jointUse, usesWithOtherDose } from './jointUse';
import { appliesTo } from './offers';

const joint = (one, other) => jointUse([aUse(one), aUse({ pest: 'thrips', ...other })]);
const dose = (doseMin, doseMax) => ({ doseMin, doseMax });

test('one use is its own limits', () => {
  expect(jointUse([aUse()])).toEqual(aUse());
});

test('no use has no limits', () => {
  expect(jointUse([])).toBeNull();
});

test.each([
  ['the doses that suit both', dose(1, 2), dose(1.5, 3), dose(1.5, 2)],
  ['the higher range where no dose suits both', dose(1, 2), dose(3, 4), dose(3, 4)],
  ['a ceiling', dose(null, 1.5), dose(1, 2), dose(1, 1.5)],
  ['the one range that is known', dose(null, null), dose(1, 2), dose(1, 2)],
  ['the one unit that is known', { ...dose(null, null), unit: null }, {}, { unit: 'l/ha' }],
  ['the lower cap', { maxPerHa: 1 }, { maxPerHa: 2 }, { maxPerHa: 1 }],
  ['the cap of the range', { maxPerHa: 1 }, { ...dose(3, 4), maxPerHa: 2 }, { maxPerHa: 2 }],
  ['no lower dose that only one allows', { lowestDose: 0.5 }, {}, { lowestDose: null }],
  ['a lower dose that both allow', { lowestDose: 0.5 }, { lowestDose: 0.7 }, { lowestDose: 0.7 }],
  ['the longer interval', { safetyDays: 7 }, { safetyDays: 28 }, { safetyDays: 28 }],
  ['days over "not applicable"', { safetyDays: 'not-applicable' }, {}, { safetyDays: 21 }],
  ['an unknown interval', { safetyDays: null }, {}, { safetyDays: null }],
  ['the longer wait for livestock', { grazingDays: 5 }, { grazingDays: 9 }, { grazingDays: 9 }],
  ['the lower count', { maxApps: 1 }, { maxApps: 3 }, { maxApps: 1 }],
  ['the one count that is known', { maxApps: null }, { maxApps: 3 }, { maxApps: 3 }],
  ['the lower count in a cycle', { maxApps: 1 }, { maxAppsPerCycle: 2 }, { maxAppsPerCycle: 1 }],
  [
    'a yearly count that an old copy has only in words',
    { maxApps: 1, label: { conditions: 'Máximo 1 aplicación al año.' } },
    { label: { conditions: 'Máximo 2 aplicaciones al año.' } },
    { maxAppsPerYear: 1 },
  ],
  [
    'the stages that suit both',
    { stageMin: 10, stageMax: 59 },
    { stageMin: 30, stageMax: 69 },
    { stageMin: 30, stageMax: 59 },
  ],
  ['a window over winter', { stageMin: 91, stageMax: 7 }, {}, { stageMin: 91, stageMax: 7 }],
])('two pests, in either order, are held to %s', (_, one, other, limits) => {
  expect(joint(one, other)).toMatchObject(limits);
  expect(joint(other, one)).toMatchObject(limits);
});

test('a dose in another unit than the first pest’s sets no range', () => {
  expect(joint({}, { ...dose(0.05, 0.1), unit: '%' })).toMatchObject({
    ...dose(1, 2),
    unit: 'l/ha',
  });
});

test('the label’s words name their pest where they differ', () => {
  const { label } = joint(
    { label: { dose: '1 l/ha', method: 'Foliar' } },
    { label: { dose: '2 l/ha', method: 'Foliar' } },
  );
  expect(label).toMatchObject({ dose: 'aphids: 1 l/ha\nthrips: 2 l/ha', method: 'Foliar' });
});

test.each([
  [{ crop: 'all-plants' }, {}, true],
  [{ crop: 'all-plants' }, { crop: 'barley' }, false],
  [{}, { crop: 'barley' }, false],
  [{}, { setting: 'greenhouse' }, false],
  [{ setting: 'open-air' }, { setting: 'greenhouse' }, false],
])('%j with %j holds on wheat in the open only if each does', (one, other, holds) => {
  const growing = { crop: 'soft-wheat', setting: 'open-air', organic: false };
  expect(appliesTo(joint(one, other), growing)).toBe(holds);
});

test('the pests whose own dose does not hold can be named', () => {
  const uses = [
    aUse(dose(3, 4)),
    aUse({ pest: 'low' }),
    aUse({ pest: 'share', unit: '%' }),
    aUse(dose(2, 3)),
  ];
  expect(usesWithOtherDose(uses).map(({ pest }) => pest)).toEqual(['low', 'share']);
});
