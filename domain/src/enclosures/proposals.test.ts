import { aSquare } from '../../../test/support/outlines';
import { cropQuestionsOf, plotsAsking, proposePlots, settledFacts } from './proposals';

const line = (crop, areaHa = '4', irrigated = false) => ({
  crop,
  secondCrop: null,
  areaHa,
  irrigated,
});

function aField(parcel, landUse, crops = [], details = {}) {
  const sigpacRef = `23:60:0:0:12:${parcel}`;
  const declared = crops.length > 0 ? { year: 2026, crops } : 'nothing';
  return {
    enclosure: { sigpacRef, areaHa: '4', landUse, irrigated: false, outline: aSquare() },
    details: { sigpacRef, nitrateZone: false, protectedZone: 'no', declared, ...details },
  };
}

function propose(fields, answers = {}, setting = {}) {
  return proposePlots(
    fields,
    { organic: false, crops: {}, plots: {}, nitrateZone: null, protectedZone: null, ...answers },
    { year: 2027, language: 'es', takenNames: [], ...setting },
  );
}

const cropsAndAreas = (proposals) => proposals.map(({ facts }) => [facts.crop, facts.areaHa]);

test('a lasting crop is proposed as it was declared, with no question', () => {
  const [grove] = propose([aField('50:1', 'OV', [line('table-olive', '3.9', true)])]);

  expect(grove.name).toBe('Olivar 12/50');
  expect(settledFacts(grove)).toMatchObject({ crop: 'table-olive', areaHa: '4', irrigated: true });
});

test('a field with no claim takes its crop from the land use, where that names one', () => {
  const proposals = propose([aField('1:1', 'VI'), aField('2:1', 'FS')]);

  expect(proposals.map(({ facts }) => facts.crop)).toEqual(['wine-grape', null]);
  expect(cropQuestionsOf(proposals)).toMatchObject([
    { landUse: 'FS', choices: ['almond', 'pistachio', 'walnut'] },
  ]);
});

test('a crop that is not listed names the plots asked about, but none that has its own', () => {
  const fields = [aField('1:1', 'TA'), aField('2:1', 'TA')];
  const [question] = cropQuestionsOf(propose(fields));

  const proposals = propose(fields, {
    crops: { [question.key]: { crop: 'summer-cereals', otherCropName: 'Teff' } },
    plots: { [question.plots[1].key]: { crop: 'barley' } },
  });

  expect(proposals.map(settledFacts)).toMatchObject([
    { crop: 'summer-cereals', otherCropName: 'Teff' },
    { crop: 'barley', otherCropName: '' },
  ]);
});

describe('an annual crop', () => {
  const fields = ['barley', 'soft-wheat', 'barley'].map((crop, index) =>
    aField(`${index + 1}:1`, 'TA', [line(crop)]),
  );

  test('is asked about once, and is not taken for this year’s', () => {
    const proposals = propose(fields);

    expect(proposals.map(settledFacts)).toEqual([null, null, null]);
    expect(cropQuestionsOf(proposals)).toMatchObject([
      { declaredCrop: 'barley', years: [2026], choices: ['barley', 'soft-wheat'] },
      { declaredCrop: 'soft-wheat', choices: ['soft-wheat', 'barley'] },
    ]);
  });

  test('takes the answer on all its plots but one that has its own', () => {
    const [first] = propose(fields);
    const [question] = cropQuestionsOf([first]);
    const answers = {
      crops: { [question.key]: { crop: 'vetch', otherCropName: '' } },
      plots: { [first.key]: { crop: 'oats' } },
    };

    expect(propose(fields, answers).map(({ facts }) => facts.crop)).toEqual([
      'oats',
      null,
      'vetch',
    ]);
  });

  test('needs no question in the campaign that it was declared for', () => {
    expect(cropQuestionsOf(propose(fields, {}, { year: 2026 }))).toEqual([]);
  });

  test('needs none for a plot that is left out', () => {
    const plots = { [propose(fields)[1].key]: { isLeftOut: true } };

    expect(cropQuestionsOf(propose(fields, { plots }))).toHaveLength(1);
  });
});

test('each crop declared on a field is a plot, but for slivers', () => {
  const crops = [
    line('almond', '1.5'),
    line('oil-olive', '1.4'),
    line('almond', '1'),
    line('fallow', '0.02'),
  ];

  expect(cropsAndAreas(propose([aField('1:1', 'FL', crops)]))).toEqual([
    ['almond', '2.5'],
    ['oil-olive', '1.4'],
  ]);
});

test('a crop declared on half a field is proposed on that half', () => {
  const proposals = propose([aField('1:1', 'FS', [line('almond', '2')])]);

  expect(cropsAndAreas(proposals)).toEqual([['almond', '2']]);
});

describe('a zone that SIGPAC did not give', () => {
  const fields = [aField('1:1', 'OV', [], { nitrateZone: 'unknown' }), aField('2:1', 'OV')];

  test('is asked, and never taken for "no"', () => {
    const proposals = propose(fields);

    expect(plotsAsking(proposals, 'nitrateZone')).toEqual([proposals[0]]);
    expect(settledFacts(proposals[0])).toBeNull();
  });

  test('takes the answer, which leaves the known ones alone', () => {
    const proposals = propose(fields, { nitrateZone: true });

    expect(proposals.map(({ facts }) => facts.nitrateZone)).toEqual([true, false]);
  });
});

test('names differ from the farm’s and from each other', () => {
  const fields = [
    aField('50:1', 'OV', [line('oil-olive', '2'), line('table-olive', '2')]),
    aField('50:2', 'OV'),
  ];

  expect(propose(fields, {}, { takenNames: ['OLIVAR 12/50'] }).map(({ name }) => name)).toEqual([
    'Olivar 12/50/1',
    'Olivar 12/50/1 (2)',
    'Olivar 12/50/2',
  ]);
});
