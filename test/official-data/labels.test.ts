import { appliesTo } from '@notebook/domain/catalogue/offers';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readUses } from '../../server/src/register/readUses';
import { parseRegister } from '../../server/src/register/registerFile';
import { officialCases, registerFiles } from './officialData';

const { products } = parseRegister(readFileSync(registerFiles().at(-1)));

const reading = { findPestCode: () => null, report: new Map() };
const entryOf = (regNo) => products.find((entry) => entry.DATOSPRODUCTO.Num_Registro === regNo);

function usesFromRow(regNo, index) {
  const product = entryOf(regNo);
  return readUses({ ...product, USOS: [product.USOS[index]] }, reading);
}

test.each(officialCases('label-cases.json'))(
  'use $use of $regNo is read right ($kind)',
  ({ regNo, use, setting, expect: limits }) => {
    const uses = usesFromRow(regNo, use).filter((read) => (read.setting ?? setting) === setting);

    expect(uses).not.toEqual([]);
    expect(uses).toMatchObject(uses.map(() => limits));
  },
);

test.each(officialCases('label-limit-cases.json'))(
  'the further limits of use $use of $regNo are read right ($kind)',
  ({ regNo, use, expect: limits }) => {
    const uses = usesFromRow(regNo, use);

    expect(uses).not.toEqual([]);
    expect(uses).toMatchObject(uses.map(() => limits));
  },
);

describe('of 200 random uses, model-labelled without sight of the reader', () => {
  const sample = readFileSync(join(__dirname, 'modelLabelledUses.jsonl'), 'utf8')
    .trim()
    .split('\n');
  const fields = sample.flatMap((line) => {
    const { regNo, use, setting, expect: labels } = JSON.parse(line);
    const uses = usesFromRow(regNo, use).filter((read) => (read.setting ?? setting) === setting);
    return Object.entries(labels).map(([name, label]) => ({
      name,
      label,
      read: uses.map((read) => read[name]),
    }));
  });
  const isFurtherLimit = ({ name }) =>
    /^(stage|volume|maxAppsPer|everyYears|maxPerSeason)/.test(name);
  const isRight = ({ label, read }) => read.length > 0 && read.every((value) => value === label);
  const shareRight = (some) => some.filter(isRight).length / some.length;

  test('99 % of doses, counts and intervals are right', () => {
    expect(shareRight(fields.filter((field) => !isFurtherLimit(field)))).toBeGreaterThanOrEqual(
      0.99,
    );
  });

  test('97 % of the further limits are right', () => {
    expect(shareRight(fields.filter(isFurtherLimit))).toBeGreaterThanOrEqual(0.97);
  });

  test('no safety interval is too short', () => {
    const intervals = fields.filter(({ name, label }) => name === 'safetyDays' && label > 0);

    expect(
      intervals.filter(({ label, read }) =>
        read.some((days) => days === 'not-applicable' || (days !== null && days < label)),
      ),
    ).toEqual([]);
  });
});

function usesOn(regNo, crop, setting = 'open-air') {
  return readUses(entryOf(regNo), reading).filter((use) =>
    appliesTo(use, { crop, setting, organic: false }),
  );
}

test.each([
  ['ES-00318', 'cucumber', 'greenhouse', { doseMax: 0.8 }],
  ['22402', 'tomato', 'open-air', { maxApps: 3, doseMax: 3, maxPerSeasonHa: 8 }],
  [
    '22402',
    'tomato',
    'greenhouse',
    { maxApps: 5, doseMax: 1.7, notInFlower: true, stageMax: null },
  ],
  ['25150', 'tomato', 'open-air', { minIntervalDays: 14 }],
  ['25150', 'tomato', 'greenhouse', { minIntervalDays: 7 }],
  ['ES-01209', 'durum-wheat', 'open-air', { doseMax: 1.5 }],
  ['ES-01209', 'soft-wheat', 'open-air', { doseMax: 2 }],
  ['25504', 'wine-grape', 'open-air', { maxApps: 3 }],
  ['22730', 'orange', 'open-air', { maxApps: 3 }],
  ['ES-01138', 'barley', 'open-air', { beforeCrop: true }],
  ['ES-00387', 'sugar-beet', 'open-air', { lowestDose: 0.5, maxApps: 2, splitDose: true }],
  ['ES-00474', 'grain-maize', 'open-air', { lowestDose: 0.2, maxApps: 2, splitDose: true }],
  ['18767', 'oil-olive', 'open-air', { doseMin: 0.06, lowestDose: 0.01 }],
  ['ES-00724', 'orange', 'open-air', { maxApps: 3, maxPerSeasonHa: 5, seasonOfCap: 'year' }],
  ['24949', 'peach', 'open-air', { maxPerHa: 3.5, lowestDose: null }],
  ['23859', 'apple', 'open-air', { maxPerHa: 2.4, lowestDose: null }],
  ['ES-00563', 'lettuce', 'open-air', { maxAppsPerCycle: 2, maxAppsPerYear: 4 }],
])('the first use of %s on %s (%s) has %j', (regNo, crop, setting, limits) => {
  expect(usesOn(regNo, crop, setting)[0]).toMatchObject(limits);
});

test('ES-00790 allows 2 l/ha in its later passes under orange', () => {
  expect(usesOn('ES-00790', 'orange').find(({ crop }) => crop === 'citrus')).toMatchObject({
    doseMin: 3,
    lowestDose: 2,
  });
});

test('ES-01967 is for grain maize, and not for sweet maize', () => {
  expect(usesOn('ES-01967', 'grain-maize')).not.toEqual([]);
  expect(usesOn('ES-01967', 'sweet-maize')).toEqual([]);
});
