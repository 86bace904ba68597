import { aFarm, aPlot, saved } from '../../../../../test/support/builders';
import { aMeasure } from '../../../../../test/support/recordBuilders';
import { partsOfMeasure, releaseOf, releasesIn, startMeasure, withReleases } from './measureModel';

const plots = [aPlot()];
const partsOf = (values) => partsOfMeasure(values, { plots, language: 'en' });

function open(action, parts = []) {
  const records = parts.map((part) => saved(part));
  const source = action && { action, record: records.at(-1), plots };
  return startMeasure({ today: '2027-06-15', farm: aFarm(), plotIds: ['north'], source }, records);
}

const mites = { ...releaseOf('Amblyseius swirskii', [], 'en'), intensity: '75', lot: 'S1' };
const bugs = { ...releaseOf('Orius laevigatus', [], 'en'), intensity: '2', efficacy: 'good' };
const entered = (...releases) => partsOf({ ...open(), ...withReleases(releases) });

test('two species are two records, each against its usual pest', () => {
  expect(entered(mites, bugs)).toMatchObject([
    {
      measure: 'natural-enemies',
      organism: 'Amblyseius swirskii',
      pest: 'Whiteflies',
      lot: 'S1',
      areaHa: '2.5',
    },
    {
      organism: 'Orius laevigatus',
      pestCode: { code: 189 },
      intensityUnit: 'units/m2',
      areaHa: '2.5',
    },
  ]);
});

test('an edit that changes nothing saves the same parts, through whichever it was opened', () => {
  expect(partsOf(open('edit', entered(mites, bugs)))).toStrictEqual(entered(mites, bugs));
});

test('taking out the first species leaves the second as if entered alone', () => {
  const values = open('edit', entered(mites, bugs));

  expect(partsOf({ ...values, ...withReleases(releasesIn(values).slice(1)) })).toStrictEqual(
    entered(bugs),
  );
});

test('a repeat copies no lot and no efficacy', () => {
  expect(partsOf(open('repeat', entered(mites, bugs)))).toStrictEqual(
    entered({ ...mites, lot: '' }, { ...bugs, efficacy: null }),
  );
});

test('a release turned into a basic substance keeps no organism or MDF number', () => {
  const values = open('edit', entered({ ...mites, mdfNumber: '12/2020' }, bugs));

  const [part, ...others] = partsOf({
    ...values,
    measure: 'basic-substances',
    basicSubstance: 'Vinagre',
  });

  expect([part.basicSubstance, part.organism, part.mdfNumber, others]).toEqual([
    'Vinagre',
    undefined,
    undefined,
    [],
  ]);
});

test('an organism starts with its last release’s product, and never its amount or lot', () => {
  const last = aMeasure({ ...mites, pest: 'Thrips', tradeName: 'Swirs', mdfNumber: '12/2020' });

  expect(releaseOf('Amblyseius swirskii', [last], 'en')).toMatchObject({
    pest: 'Thrips',
    tradeName: 'Swirs',
    mdfNumber: '12/2020',
    intensity: null,
    lot: '',
  });
});
