import {
  aHarvest,
  aNotebook,
  aPlanting,
  aPlot,
  aProductLine,
  aTreatment,
} from '../../../../test/support/builders';
import { brokenByAnother, copper, oil, sulphur } from '../../../../test/support/labelLimits';
import { aStage } from '../../../../test/support/recordBuilders';
import { checkTreatment } from '../checkTreatment';
import { historyOf, surroundingsOf } from '../surroundings';

/** Of 1.5 l/ha in 200 l/ha of water, on 1 June, on 2.5 ha of wheat. */
function warningsOf(
  fields,
  records = [],
  plots = [aPlot(), aPlot({ id: 'south', name: 'South' })],
) {
  const job = aTreatment(fields);
  return checkTreatment(job, surroundingsOf(job, historyOf(aNotebook({ records, plots }))))
    .warnings;
}

const warns = (...facts) => warningsOf(...facts).length > 0;

test.each(brokenByAnother)('$code quotes the label', ({ code, job, cause }) => {
  expect(warningsOf(job)).toEqual([]);
  expect(warningsOf(job, [cause])).toMatchObject([{ code, quote: expect.stringMatching(/\.$/) }]);
});

describe('an unknown safety interval', () => {
  const line = { use: { safetyDays: null, label: { safetyInterval: 'HASTA BBCH 69' } } };

  test('warns of a harvest that is already recorded after it', () => {
    expect(warningsOf({ line }, [aHarvest({ date: '2027-07-01' })])).toMatchObject([
      { code: 'harvest-after-unknown-interval', day: '2027-07-01', quote: 'HASTA BBCH 69' },
    ]);
  });

  test.each(['2027-05-31', '2028-06-01'])('says nothing of a harvest on %s', (date) => {
    expect(warns({ line }, [aHarvest({ date })])).toBe(false);
  });
});

describe('a window of stages', () => {
  const between = (stageMin, stageMax) => ({ use: { stageMin, stageMax } });

  test.each([
    [21, 39, '13', true],
    [21, 39, '21', false],
    [21, 39, '39', false],
    [21, 39, '45', true],
    [21, 39, null, false],
    [null, 59, '61', true],
    [30, null, '92', false],
    [91, 53, '92', false],
    [91, 53, '00', false],
    [91, 53, '65', true],
  ])('from %s to %s, at %s, warns: %s', (least, most, stageCode, expected) => {
    expect(warns({ line: between(least, most), stageCode })).toBe(expected);
  });

  test('that falls between two stages of the list takes the one before it', () => {
    expect(warns({ line: between(14, 16), stageCode: '13' })).toBe(false);
  });

  describe('up to 39', () => {
    const line = between(30, 39);
    const seen = (date, stageCode = '55', fields = {}) => aStage({ date, stageCode, ...fields });

    test.each([
      ['2027-05-24', false],
      ['2027-05-25', true],
      ['2027-06-02', false],
    ])('with 55 seen on %s warns: %s', (date, expected) => {
      expect(warns({ line }, [seen(date)])).toBe(expected);
    });

    test('goes by the record’s own stage before the plot’s', () => {
      expect(warns({ line, stageCode: '39' }, [seen('2027-05-30')])).toBe(false);
    });

    test('goes by the plot’s latest stage', () => {
      expect(warns({ line }, [seen('2027-05-31', '31'), seen('2027-05-26', '13')])).toBe(false);
    });

    test('allows that the crop has reached the next stage since it was seen', () => {
      expect(warns({ line }, [seen('2027-05-28', '29')])).toBe(false);
      expect(warns({ line }, [seen('2027-06-01', '29')])).toBe(true);
    });

    test('does not go by the crop that was there before', () => {
      const plantings = [aPlanting(), aPlanting({ from: '2027-05-31' })];

      expect(warns({ line }, [seen('2027-05-30')], [aPlot({ plantings })])).toBe(false);
    });

    test('names the plot that is past it', () => {
      const records = [seen('2027-05-30', '37'), seen('2027-05-30', '55', { plotIds: ['south'] })];

      expect(warningsOf({ line, plotIds: ['north', 'south'] }, records)).toMatchObject([
        { stage: { code: '55', seen: { day: '2027-05-30', plot: 'South' } } },
      ]);
    });
  });
});

test.each([
  ['59', false],
  ['61', true],
  ['69', false],
])('"not in flower" at %s warns: %s', (stageCode, expected) => {
  expect(warns({ line: { use: { notInFlower: true } }, stageCode })).toBe(expected);
});

test.each([
  [200, 400, '497.5', true],
  [200, 400, '500', false],
  [200, 400, '1000', false],
  [200, 400, '1002.5', true],
  [200, 400, null, false],
  [null, 400, '50', false],
  [400, 400, '950', false],
  [400, 400, '850', true],
])(
  'with %s to %s l/ha of spray, %s l on 2.5 ha warn: %s',
  (volumeMinLHa, volumeMaxLHa, tankVolumeL, expected) => {
    expect(warns({ line: { use: { volumeMinLHa, volumeMaxLHa } }, tankVolumeL })).toBe(expected);
  },
);

test.each([
  ['2027-03-01', false],
  ['2025-11-01', true],
  ['2025-06-20', false],
  ['2028-03-01', true],
  ['2028-11-01', false],
])('once in two years, with another on wheat on %s, warns: %s', (date, expected) => {
  expect(warns({ line: { use: { everyYears: 2 } } }, [aTreatment({ date })])).toBe(expected);
});

describe('a total for the season', () => {
  const atMost = (maxPerSeasonHa, seasonOfCap = null) => ({ use: { maxPerSeasonHa, seasonOfCap } });
  const line = atMost(2);
  const onHectares = (area, fields = {}) => ({
    areaHa: String(area),
    line: { ...line, totalProduct: String(area * 1.5) },
    ...fields,
  });
  const inMarch = (fields = {}) => [aTreatment({ date: '2027-03-01', ...fields })];

  test('may be reached', () => {
    expect(warns({ line: atMost(3) }, inMarch())).toBe(false);
  });

  test('counts a later application', () => {
    expect(warningsOf({ line }, [aTreatment({ date: '2027-07-01' })])).toMatchObject([
      { perHa: '3', cap: '2', unit: 'l/ha' },
    ]);
  });

  test.each([
    ['cycle', true],
    [null, true],
    ['year', false],
  ])('by %s counts last November’s: %s', (season, expected) => {
    expect(warns({ line: atMost(2, season) }, [aTreatment({ date: '2026-11-15' })])).toBe(expected);
  });

  test('is not passed by two halves of a plot', () => {
    expect(warns(onHectares(1.25), inMarch(onHectares(1.25)))).toBe(false);
  });

  test.each([
    [1.5, 1.5],
    [2.5, 0.5],
    [0.5, 2.5],
  ])('is passed where %s ha and %s ha of 2.5 must overlap', (one, other) => {
    expect(warningsOf(onHectares(one), inMarch(onHectares(other)))).toMatchObject([{ perHa: '3' }]);
  });

  test('is not passed by a job on part of two plots, which may have missed this one', () => {
    expect(warns({ line }, inMarch(onHectares(2.5, { plotIds: ['north', 'south'] })))).toBe(false);
  });

  test('does not add up what two plots had apart', () => {
    const job = onHectares(5, {
      plotIds: ['north', 'south'],
      line: { ...atMost(3), totalProduct: '7.5' },
    });

    expect(warns(job, [...inMarch(), ...inMarch({ plotIds: ['south'] })])).toBe(false);
  });
});

describe('a kilo of copper a year', () => {
  const line = { ...copper, use: { maxCopperPerYear: 1 } };

  test('starts again at New Year', () => {
    expect(warns({ line }, [aTreatment({ date: '2026-12-31', line })])).toBe(false);
  });

  test('counts every product of the mix', () => {
    const lines = [aProductLine(line), aProductLine({ ...copper, regNo: '33333' })];

    expect(warningsOf({ lines })).toMatchObject([{ code: 'over-yearly-copper', perHa: '1.5' }]);
  });
});

describe('two applications with a substance', () => {
  const line = { use: { sharedCount: { substances: ['Ciprodinil'], maxApps: 2, per: 'year' } } };
  const applying = (...texts) =>
    texts.map((text) =>
      aTreatment({ date: '2027-03-01', line: { regNo: '33333', substances: [text] } }),
    );

  test('count one typed from a label', () => {
    expect(warns({ line }, applying('Ciprodinil', 'CIPRODINIL 37,5% + fludioxonil 25%'))).toBe(
      true,
    );
  });

  test('do not count another substance', () => {
    expect(warns({ line }, applying('Ciprodinil', 'Fludioxonil'))).toBe(false);
  });
});

describe('21 days between sulphur and oil', () => {
  test.each([
    ['2027-05-11', false],
    ['2027-05-12', true],
    ['2027-06-21', true],
    ['2027-06-22', false],
  ])('with the other on %s warn: %s', (date, expected) => {
    expect(warns({ line: sulphur }, [aTreatment({ date, line: oil })])).toBe(expected);
    expect(warns({ line: oil }, [aTreatment({ date, line: sulphur })])).toBe(expected);
  });

  test('warn once of both in one tank', () => {
    expect(warningsOf({ lines: [sulphur, oil].map(aProductLine) })).toHaveLength(1);
  });

  test.each(['Azufre', 'Aceite de naranja'])('do not keep sulphur from %s', (substance) => {
    const other = aTreatment({ date: '2027-05-20', line: { ...oil, substances: [substance] } });

    expect(warns({ line: sulphur }, [other])).toBe(false);
  });
});

describe('a use for before sowing', () => {
  const line = { use: { beforeCrop: true } };
  const sownOn = (firstPlantedOn) => [aPlot({ firstPlantedOn })];

  test.each([
    ['2027-03-01', true],
    ['2027-05-25', false],
    ['2027-06-10', false],
    [null, false],
  ])('on wheat sown on %s warns: %s', (day, expected) => {
    expect(warns({ line }, [], sownOn(day))).toBe(expected);
  });

  test('is right on stubble', () => {
    expect(warns({ line }, [aHarvest({ date: '2027-05-30' })], sownOn('2027-01-10'))).toBe(false);
  });

  test('is right on a crop that has not come up', () => {
    expect(warns({ line, stageCode: '00' }, [], sownOn('2027-04-20'))).toBe(false);
  });

  test('warns among olive trees, picked or not', () => {
    const grove = [aPlot({ planting: { crop: 'oil-olive' } })];

    expect(warns({ line }, [aHarvest({ date: '2027-01-15' })], grove)).toBe(true);
  });
});

test('a use whose stages begin in flower is not warned of flowering', () => {
  expect(warns({ line: { use: { notInFlower: true, stageMin: 65 } }, stageCode: '65' })).toBe(
    false,
  );
});

test('less spray than the label names is right where its cap allows no more', () => {
  const use = { doseMin: 0.5, doseMax: 1, unit: '%', maxPerHa: 2, volumeMinLHa: 500 };

  expect(warns({ line: { use, doseValue: '0.75' } })).toBe(false);
  expect(warns({ line: { use: { ...use, maxPerHa: 3 }, doseValue: '0.75' } })).toBe(true);
});
