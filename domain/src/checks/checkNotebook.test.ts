import {
  aCampaign,
  aFarm,
  aFertiliser,
  aGrazing,
  aHarvest,
  aMachine,
  anIrrigation,
  aNotebook,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { campaignBookOf } from '../notebook/campaignBook';
import { signatureOf } from '../recommendations/signing';
import { checkNotebook } from './checkNotebook';

function namesFound({ schemes = [], farm, ...rows }) {
  const notebook = aNotebook({ farm: aFarm({ ...farm, schemes }), ...rows });
  return checkNotebook(campaignBookOf(notebook, aCampaign())).map((found) =>
    found.kind === 'gap' ? `${found.subject} ${found.detail}` : found.finding.code,
  );
}

const treated = (fields) => ({ records: [aTreatment(fields)] });
const fertilised = (fields) => ({ records: [aFertiliser(fields)] });
const harvested = (fields) => ({ records: [aHarvest(fields)] });
const onPlot = (fields) => ({ plots: [aPlot(fields)] });
const byPerson = (fields) => ({
  ...treated({ applicatorId: 'applicator' }),
  people: [aPerson(fields)],
});
const withSprayer = (fields) => ({
  ...treated({ machineId: 'sprayer' }),
  machines: [aMachine(fields)],
});
const onDays = (dates, line) => ({ records: dates.map((date) => aTreatment({ date, line })) });
const outside = (reason) => treated({ line: { origin: { kind: 'outside', reason } } });
const cardUntil = (expiry) => byPerson({ cards: [{ level: 'basic', expiry }] });
const copperInTwoYears = (totalProduct) =>
  onDays(['2022-06-01', '2027-06-01'], { formulation: 'Oxicloruro de cobre 50%', totalProduct });
const slurry = (dose) =>
  fertilised({ materialClass: 3, dose, doseUnit: 'm3/ha', n: '4', compositionUnit: 'kg/m3' });
const anAnalysis = (fields) => ({
  ...anIrrigation(),
  type: 'analysis',
  material: 'soil',
  kind: 'nutrients',
  ...fields,
});
const organic = { schemes: ['organic'], ...onPlot({ planting: { organic: true } }) };
const integrated = { schemes: ['integrated'] };
const globalGap = { schemes: ['global-gap'] };
const irrigated = onPlot({ planting: { irrigated: true } });

// The finding, a notebook that trips it, one that does not, and what the two have in common.
// prettier-ignore
describe.each([
  ['too-many-applications', onDays(['2027-03-01', '2027-04-01', '2027-05-01']), onDays(['2026-08-31', '2027-04-01', '2027-05-01']), {}],
  ['applications-too-close', onDays(['2027-04-01', '2027-04-07'], { use: { minIntervalDays: 7 } }), onDays(['2027-04-01', '2027-04-08'], { use: { minIntervalDays: 7 } }), {}],
  ['same-treatment', onDays(['2027-04-01', '2027-04-01']), onDays(['2027-04-01', '2027-04-02']), {}],
  ['dose-out-of-range', treated({ line: { doseValue: '2.1' } }), treated({ line: { doseValue: '2' } }), {}],
  ['strong-wind', treated({ windSpeed: '3.1' }), treated({ windSpeed: '3' }), {}],
  ['harvest-too-early', { records: [aTreatment(), aHarvest({ date: '2027-06-21' })] }, { records: [aTreatment(), aHarvest({ date: '2027-06-22' })] }, {}],
  ['grazing-too-early', { records: [aTreatment({ line: { grazingDays: 15 } }), aGrazing({ date: '2027-06-06' })] }, { records: [aTreatment(), aGrazing({ date: '2027-06-06' })] }, {}],
  ['applied-outside-label', outside('applied-outside-label'), outside('emergency-authorisation'), {}],
  ['treatment catalogueUse', outside('emergency-authorisation'), treated(), {}],
  ['card-not-valid', cardUntil('2027-05-31'), cardUntil('2027-06-01'), {}],
  ['inspection-overdue', withSprayer({ inspections: ['2024-05-31'] }), withSprayer({ boughtOn: '2022-06-01' }), {}],
  ['too-much-copper', copperInTwoYears('71'), copperInTwoYears('70'), {}],
  ['too-much-manure', slurry('43'), slurry('42.5'), onPlot({ nitrateZone: true })],
  ['not-for-organic', treated(), treated({ line: { use: { organic: 'allowed' } } }), organic],
  ['mineral-nitrogen', fertilised({ materialClass: 14 }), fertilised({ materialClass: 14, n: '0' }), organic],
  ['too-much-organic-manure', slurry('43'), slurry('42.5'), organic],
  ['treatment justification', treated(), treated({ justification: 'threshold' }), organic],
  ['no-yearly-check', withSprayer({ inspections: ['2026-05-31'] }), withSprayer({ inspections: ['2026-06-01'] }), integrated],
  ['farm technician', {}, { members: [{ role: 'advisor' }] }, integrated],
  ['plot soilAnalysis', { records: [anAnalysis({ date: '2021-12-31' })] }, { records: [anAnalysis({ date: '2023-01-01' })] }, integrated],
  ['plot residueAnalysis', harvested(), { records: [aHarvest(), anAnalysis({ material: 'produce', kind: 'residues' })] }, integrated],
  ['plot irrigation', {}, { records: [anIrrigation()] }, { ...integrated, ...irrigated }],
  ['harvest buyer', harvested(), harvested({ buyer: 'The mill' }), integrated],
  ['harvest lot', harvested(), harvested({ lot: 'L1' }), globalGap],
  ['treatment weather', treated(), treated({ sky: 'sunny' }), globalGap],
  ['treatment substance', treated(), treated({ line: { substances: ['Azufre'] } }), globalGap],
  ['treatment signature', {}, { signatures: [signatureOf(aTreatment({ id: 'one' }), { name: 'Advisor' })] }, { ...globalGap, ...treated({ id: 'one' }) }],
  ['fertiliser operatorId', fertilised(), fertilised({ operatorId: 'applicator' }), globalGap],
  ['farm holderName', {}, { farm: { holderName: 'The holder' } }, {}],
  ['farm taxId', { farm: { holderTaxId: '' } }, {}, {}],
  ['farm address', {}, { farm: { address: 'Lane 1', town: 'Martos', province: 23 } }, {}],
  ['plot sigpacRef', {}, onPlot({ sigpacRef: '37:70:0:0:503:51:1' }), {}],
  ['plot landUse', {}, onPlot({ landUse: 'TA' }), {}],
  ['plot variety', onPlot({ planting: { crop: 'oil-olive' } }), onPlot({ planting: { crop: 'barley' } }), {}],
  ['plot irrigationSystem', irrigated, onPlot({ planting: { irrigated: true, irrigationSystem: 'drip' } }), {}],
  ['plot fertiliserPlan', irrigated, onPlot({ planting: { areaHa: '10' } }), fertilised()],
  ['person taxId', byPerson(), byPerson({ taxId: '12345678Z' }), {}],
  ['person ropoNumber', byPerson(), byPerson({ ropoNumber: '1' }), {}],
  ['person card', byPerson(), cardUntil('2030-01-01'), {}],
  ['machine registerNumber', withSprayer(), withSprayer({ handHeld: true }), {}],
  ['machine inspection', withSprayer(), withSprayer({ boughtOn: '2025-01-01' }), {}],
  ['treatment efficacy', treated(), treated({ efficacy: 'good' }), {}],
  ['treatment applicatorId', treated(), byPerson(), {}],
  ['treatment machineId', treated(), treated({ line: { doseUnit: 'units/ha' } }), {}],
  ['treatment regNo', treated({ line: { regNo: '' } }), treated(), {}],
  ['treatment safetyInterval', treated({ line: { safetyDays: null } }), treated({ line: { safetyDays: 'not-applicable' } }), {}],
  ['fertiliser kind', fertilised(), fertilised({ kind: 'amendment' }), {}],
  ['fertiliser materialClass', fertilised(), fertilised({ materialClass: 0 }), {}],
  ['fertiliser nutrientForms', fertilised(), fertilised({ ammoniacalNitrogen: '15' }), {}],
  ['fertiliser supplier', fertilised({ materialClass: 3 }), fertilised({ materialClass: 14 }), {}],
])('%s', (name, tripping, passing, shared) => {
  test('is found where the notebook is at fault', () => {
    expect(namesFound({ ...shared, ...tripping })).toContain(name);
  });

  test('is not found where it is not', () => {
    expect(namesFound({ ...shared, ...passing })).not.toContain(name);
  });
});

test('a rule that two schemes share reports once', () => {
  const names = namesFound({ schemes: ['organic', 'integrated'], ...treated() });

  expect(names.filter((name) => name === 'treatment justification')).toHaveLength(1);
});
