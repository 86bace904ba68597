import { aFertiliser, aFertiliserPlan, aPlot } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { startPlanting } from '../../farms/plotChanges';
import { addDays } from '../../values/day';
import { nitrogenInClosedPeriod, nitrogenOverPlan } from './nitrogen';

/** That many kilos of N a hectare. */
const dressing = (date, kilos, fields = {}) =>
  aFertiliser({ date, dose: String(kilos * 4), n: '25', ...fields });

const manure = { materialClass: 8 };

describe('a closed period', () => {
  const isClosed = (planting, ...records) =>
    foundBy(nitrogenInClosedPeriod, { plots: [aPlot({ planting })], records }).length > 0;

  test.each([
    ['barley', '05-31', '06-01', '09-30', '10-01'],
    ['rice', '08-31', '09-01', '03-31', '04-01'],
    ['table-olive', '10-31', '11-01', '01-31', '02-01'],
    ['clementine', '10-31', '11-01', '01-31', '02-01'],
    ['almond', '10-31', '11-01', '01-31', '02-01'],
    ['persimmon', '10-31', '11-01', '01-31', '02-01'],
    ['wine-grape', '10-31', '11-01', '02-28', '03-01'],
    ['table-grape', '11-30', '12-01', '02-28', '03-01'],
    ['nectarine', '11-30', '12-01', '01-31', '02-01'],
    ['pear', '11-30', '12-01', '01-31', '02-01'],
  ])('of %s is open on %s, runs from %s to %s, and is over on %s', (crop, ...days) => {
    const verdicts = days.map((day) => isClosed({ crop }, dressing(`2027-${day}`, 30)));

    expect(verdicts).toEqual([false, true, true, false]);
  });

  test('is met by a range of days that runs into it', () => {
    expect(
      isClosed({ crop: 'barley' }, dressing('2027-05-25', 30, { endDate: '2027-06-03' })),
    ).toBe(true);
  });

  test('holds from 1 January 2024', () => {
    const olives = { crop: 'oil-olive' };
    const foundOn = (year, date) =>
      foundBy(nitrogenInClosedPeriod, {
        year,
        plots: [aPlot({ planting: olives })],
        records: [dressing(date, 30)],
      });

    expect(foundOn(2023, '2023-12-31')).toEqual([]);
    expect(foundOn(2024, '2024-01-01')).toHaveLength(1);
  });

  test.each([
    ['rapeseed', '2027-09-25', 0],
    ['barley', '2027-10-10', 1],
    ['sunflower', '2028-04-01', 0],
  ])('of a September dressing on stubble, before %s sown on %s, gives %i', (crop, day, count) => {
    const plots = [startPlanting(aPlot(), day, { crop }, [])];
    const records = [dressing('2027-09-20', 30, { kind: 'base-dressing' })];

    expect(foundBy(nitrogenInClosedPeriod, { plots, records })).toHaveLength(count);
  });

  test.each([
    ['sunflower', '2028-04-20', false],
    ['soft-wheat', '2027-11-10', true],
  ])(
    'of summer manure on stubble goes by the %s planned for %s',
    (plannedCrop, plannedFrom, holds) => {
      const plan = aFertiliserPlan({ date: '2027-08-01', plannedCrop, plannedFrom });

      expect(isClosed({ crop: 'barley' }, plan, dressing('2027-08-10', 30, manure))).toBe(holds);
    },
  );

  test.each(['2027-08-10', '2027-09-10'])(
    'is not the old crop’s for manure on its stubble on %s, while nothing tells of the next',
    (date) => {
      expect(isClosed({ crop: 'barley' }, dressing(date, 30, manure))).toBe(false);
    },
  );

  test('holds for a top dressing in June on wheat that is yet to be cut', () => {
    const late = dressing('2027-06-05', 30, { kind: 'top-dressing', ...manure });

    expect(isClosed({ crop: 'soft-wheat' }, late)).toBe(true);
  });

  test.each(['loquat', 'tomato'])('is not set for %s', (crop) => {
    expect(isClosed({ crop }, dressing('2027-12-10', 30))).toBe(false);
  });

  test.each([
    ['a fertiliser with no nitrogen', {}, { n: '0' }],
    ['an amendment', {}, { kind: 'amendment' }],
    ['an organic soil improver', {}, { materialClass: 13 }],
    ['a plot under drip', { irrigated: true, irrigationSystem: 'drip' }, {}],
    ['drip fertigation', {}, { method: 'drip-fertigation' }],
  ])('does not hold for %s', (_name, planting, fields) => {
    const olives = { crop: 'oil-olive', ...planting };

    expect(isClosed(olives, dressing('2027-12-10', 30, fields))).toBe(false);
  });

  test('holds under sprinklers', () => {
    const sprinkled = { crop: 'oil-olive', irrigated: true, irrigationSystem: 'fixed-sprinkler' };

    expect(isClosed(sprinkled, dressing('2027-12-10', 30))).toBe(true);
  });

  test.each([
    ['oil-olive', 'precision-farming', false],
    ['oil-olive', 'regional-period', false],
    ['orange', 'unpicked-citrus', false],
    ['oil-olive', 'unpicked-citrus', true],
    ['peach', 'in-leaf', false],
  ])('of %s whose plan notes %s holds: %s', (crop, exemption, holds) => {
    const plan = aFertiliserPlan({ date: '2027-12-05', exemptions: [exemption] });

    expect(isClosed({ crop }, plan, dressing('2027-12-10', 30))).toBe(holds);
  });
});

describe('nitrogen over the plan', () => {
  const plan = aFertiliserPlan({ date: '2026-10-01', n: '100' });
  const autumn = dressing('2026-11-05', 40);
  /** It takes the farm past the 10 ha that are exempt. */
  const plain = aPlot({ id: 'plain', planting: { areaHa: '20' } });
  const found = ({ plots = [aPlot()], ...rows }) =>
    nitrogenOverPlan(aBook({ ...rows, plots: [...plots, plain] })).map(({ finding }) => finding);

  test('is no breach on a farm that needs no plan', () => {
    expect(nitrogenOverPlan(aBook({ records: [plan, dressing('2027-02-10', 200)] }))).toEqual([]);
  });

  test('is no breach before plans were compulsory', () => {
    const records = [{ ...plan, date: '2026-01-10' }, dressing('2026-02-10', 200)];

    expect(found({ year: 2026, records })).toEqual([]);
  });

  test('is not laid on a crop for the next one’s base dressing', () => {
    const sunflower = aPlot({ planting: { crop: 'sunflower' } });
    const plots = [startPlanting(sunflower, '2027-11-10', { crop: 'soft-wheat' }, [])];
    const records = [
      aFertiliserPlan({ date: '2027-03-01', n: '50' }),
      dressing('2027-04-10', 50),
      dressing('2027-11-05', 40, { kind: 'base-dressing' }),
    ];

    expect(found({ plots, records })).toEqual([]);
  });

  test.each([
    ['base-dressing', 0],
    ['top-dressing', 1],
  ])('with the next crop only planned, a %s gives the old one %i breaches', (kind, count) => {
    const plots = [aPlot({ planting: { crop: 'sunflower' } })];
    const next = { plannedCrop: 'soft-wheat', plannedFrom: '2027-11-01' };
    const records = [
      aFertiliserPlan({ date: '2027-03-01', n: '50' }),
      dressing('2027-04-10', 50),
      aFertiliserPlan({ date: '2027-09-25', ...next }),
      dressing('2027-10-02', 40, { kind }),
    ];

    expect(found({ plots, records })).toHaveLength(count);
  });

  test.each(['2027-11-10', '2028-01-05'])(
    'counts the base dressing of a crop sown on %s',
    (day) => {
      const plots = [startPlanting(aPlot(), day, { crop: 'barley' }, [])];
      const records = [
        aFertiliserPlan({ date: '2027-10-01', plannedCrop: 'barley', plannedFrom: day, n: '50' }),
        dressing(addDays(day, -10), 70, { kind: 'base-dressing' }),
      ];

      expect(found({ plots, records })).toMatchObject([{ crop: 'barley', appliedKgHa: '70' }]);
    },
  );

  test('is not laid on the old crop for the base dressing of a planting that runs late', () => {
    const plots = [aPlot({ planting: { crop: 'tomato' } })];
    const records = [
      aFertiliserPlan({ date: '2027-03-01', n: '50' }),
      dressing('2027-04-10', 50),
      aFertiliserPlan({ date: '2027-09-25', plannedCrop: 'lettuce', plannedFrom: '2027-10-01' }),
      dressing('2027-10-05', 40, { kind: 'base-dressing' }),
    ];

    expect(found({ plots, records })).toEqual([]);
  });

  test('is not laid on a harvested crop for the manure on its stubble', () => {
    expect(found({ records: [plan, autumn, dressing('2027-08-10', 120, manure)] })).toEqual([]);
  });

  test('starts above 20 %, and counts the whole cycle', () => {
    expect(found({ records: [plan, autumn, dressing('2027-02-10', 80)] })).toEqual([]);
    expect(found({ records: [plan, autumn, dressing('2027-02-10', 81)] })).toEqual([
      { code: 'nitrogen-over-plan', crop: 'soft-wheat', appliedKgHa: '121', plannedKgHa: '100' },
    ]);
  });

  test('is not laid on the campaign before the one that passed it', () => {
    expect(found({ year: 2026, records: [plan, autumn, dressing('2027-02-10', 81)] })).toEqual([]);
  });

  test('goes by the latest plan of the cycle', () => {
    const revised = aFertiliserPlan({ date: '2027-03-01', n: '130' });

    expect(found({ records: [plan, revised, dressing('2027-02-10', 150)] })).toEqual([]);
  });

  test('is not judged with no plan, or by last year’s wheat’s', () => {
    expect(found({ records: [dressing('2027-02-10', 400)] })).toEqual([]);
    expect(found({ records: [plan, dressing('2027-11-10', 400)] })).toEqual([]);
  });

  test('is not laid on picked olives for February’s dressing, which is the coming year’s', () => {
    const plots = [aPlot({ planting: { crop: 'oil-olive' } })];
    const records = [
      aFertiliserPlan({ date: '2026-09-01', n: '100' }),
      dressing('2026-09-20', 100),
      dressing('2027-02-20', 100, { kind: 'top-dressing' }),
    ];

    expect(found({ plots, records })).toEqual([]);
  });

  test('of olives goes by an earlier year’s plan until another is written', () => {
    const plots = [aPlot({ planting: { crop: 'oil-olive' } })];

    expect(found({ plots, records: [plan, dressing('2027-04-10', 130)] })).toHaveLength(1);
  });

  describe('that names its crop', () => {
    const forSunflower = aFertiliserPlan({
      date: '2026-10-01',
      plannedCrop: 'sunflower',
      plannedFrom: '2027-02-20',
      n: '50',
    });
    const records = [forSunflower, dressing('2027-03-20', 100)];

    test('does not bind the crop that is still on the plot', () => {
      expect(found({ records })).toEqual([]);
    });

    test('does not bind another crop that is sown on its very day', () => {
      const plots = [startPlanting(aPlot(), '2027-02-20', { crop: 'grain-maize' }, [])];

      expect(found({ plots, records })).toEqual([]);
    });

    test.each(['2027-02-01', '2027-03-15'])('binds it once it is sown, on %s', (day) => {
      const plots = [startPlanting(aPlot(), day, { crop: 'sunflower' }, [])];

      expect(found({ plots, records })).toMatchObject([{ crop: 'sunflower' }]);
    });

    test('passes from wheat’s stubble to the wheat sown after it was written', () => {
      const forWheat = { ...plan, plannedCrop: 'soft-wheat', plannedFrom: '2026-09-01' };
      const plots = [startPlanting(aPlot(), '2026-11-12', { crop: 'soft-wheat' }, [])];

      expect(found({ plots, records: [forWheat, dressing('2027-02-10', 130)] })).toHaveLength(1);
    });
  });
});
