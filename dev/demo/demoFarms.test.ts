import { labelLimits } from '@notebook/domain/checks/rules/labelLimits';
import { campaignOn } from '@notebook/domain/farms/calendar';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { signerOf } from '@notebook/domain/recommendations/signerOf';
import { recordsOfType } from '@notebook/domain/records/record';
import { bodyShapes } from '@notebook/domain/rows/tables';
import { isWithin } from '@notebook/domain/values/period';
import { bodyOf } from '@notebook/domain/values/saved';

import { demoFarms } from './demoFarms';
import { largeFarm } from './largeFarm';

function expectValidRows({ rows }) {
  for (const { table, row } of rows) {
    expect(bodyShapes[table].assert(bodyOf(row))).toEqual(bodyOf(row));
  }
}

describe.each(['2027-01-07', '2027-08-31', '2027-09-01', '2028-02-29'])('on %s', (today) => {
  const farms = demoFarms(today);

  test('every demo row passes its shape unchanged', () => {
    farms.forEach(expectValidRows);
  });

  test('every record is in exactly one stored campaign, and none is in the future', () => {
    for (const { records, rows } of farms) {
      const stored = rows.filter(({ table }) => table === 'campaigns');
      const countOn = (day) => stored.filter(({ row }) => isWithin(row, day)).length;
      expect(records.filter(({ date }) => date > today || countOn(date) !== 1)).toEqual([]);
    }
  });

  test("no farm's current campaign is empty", () => {
    for (const { records, calendar } of farms) {
      expect(campaignOn(calendar, records.at(-1).date)).toBe(campaignOn(calendar, today));
    }
  });

  test('no treatment breaks its label', () => {
    for (const farm of farms) {
      const campaigns = farm.rows.filter(({ table }) => table === 'campaigns');
      expect(campaigns.flatMap(({ row }) => labelLimits(campaignBookOf(farm, row)))).toEqual([]);
    }
  });

  test('there are records of all twelve types', () => {
    const types = farms.flatMap(({ records }) => records.map((record) => record.type));
    expect(new Set(types).size).toBe(12);
  });

  test("the advisor has signed or recommended all of the olive farm's treatments", () => {
    const [olive] = farms;
    const signers = recordsOfType(olive.records, 'treatment').map(
      (one) => signerOf(one, olive)?.name,
    );
    expect(new Set(signers)).toEqual(new Set(['Asesora de ejemplo']));
  });
});

test.each([0, 1, 700])('a large farm has exactly %i valid records', (records) => {
  const farm = largeFarm({ records });
  expect(farm.records).toHaveLength(records);
  expectValidRows(farm);
});

test('a seed always gives the same farm, and another seed shares no id with it', () => {
  const [one, again, other] = [1, 1, 2].map((seed) => largeFarm({ records: 50, seed }));
  const ids = [...one.rows, ...other.rows].map(({ row }) => row.id);
  expect(again).toEqual(one);
  expect(new Set(ids).size).toBe(ids.length);
});
