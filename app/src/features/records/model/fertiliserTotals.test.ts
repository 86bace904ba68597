import { carryAlong } from '@notebook/domain/notebook/followPlots';
import { ratesOf } from '@notebook/domain/notebook/rates';

import { aPlot, saved } from '../../../../../test/support/builders';
import { throughForm } from '../../../../../test/support/recordForms';
import { describeCarried } from '../../../describe/plotChangeWords';
import { summaryOfRecord } from '../../../describe/summaryOfRecord';
import { wordsIn } from '../../../i18n/useWords';

const plotOf = (id, areaHa) => aPlot({ id, planting: { areaHa } });
const plots = [plotOf('north', '9'), plotOf('south', '3')];
const typed = { product: 'Mix', n: '15', method: 'broadcast', isTotal: true, dose: '3000' };

const enter = (...changes) =>
  throughForm('new', { type: 'fertiliser' }, [typed, ...changes], { plots });
const reopen = (action, ...changes) => throughForm(action, saved(enter()), changes, { plots });

test('3000 kg on 9 ha read back as 3000, beside their dose', () => {
  expect(summaryOfRecord(enter(), wordsIn.en)).toMatch(/^Mix · 3,?000.kg · 333\.33.kg\/ha$/);
});

test('an edit that changes nothing saves the same', () => {
  expect(reopen('edit')).toStrictEqual(enter());
});

test.each(['edit', 'repeat'])('the total stays when a plot is added in an %s', (action) => {
  expect(reopen(action, { plotIds: ['north', 'south'] })).toMatchObject({
    dose: '250',
    typedAmount: { value: '3000' },
  });
});

describe('when a plot’s area is corrected', () => {
  const carried = carryAlong(enter(), { before: [plots[0]], after: [plotOf('north', '10')] });

  test('the total stays', () => {
    expect(carried).toMatchObject({ dose: '300', typedAmount: { value: '3000' } });
  });

  test('the new dose is shown first', () => {
    expect(describeCarried(enter(), carried, wordsIn.en).join()).toMatch(
      /333\.33.kg\/ha → .*300.kg\/ha/,
    );
  });
});

test('a dose by the hectare leaves no trace of an earlier total', () => {
  expect(Object.keys(reopen('edit', { isTotal: false }, { dose: '300' }))).not.toContain(
    'typedAmount',
  );
});

test.each([
  [{ dose: null }, 'dose'],
  [{ dose: '0' }, 'dose'],
  [{ dose: { typed: '3.000' } }, 'dose'],
  [{ areaHa: '0' }, 'areaHa'],
  [{ plotIds: [] }, 'plotIds'],
])('a total with %j is refused under %s', (change, field) => {
  expect(enter(change).errors).toHaveProperty(field);
});

test('170 t of manure at 0.3 % on 3 ha give exactly the 170 kg of the nitrogen limit', () => {
  const body = enter({ plotIds: ['south'], dose: '170', doseUnit: 't/ha', n: '0.3' });

  expect(ratesOf(body, [plots[1]]).n).toBe('170');
});

test.each([
  ['of its water', { value: '1.5', per: 'litre', water: { value: '2000', per: 'total' } }],
  ['of a spray', { value: '3', per: 'litre' }],
])('one that was typed by the litre %s and is left alone opens as a total', (_, typedAmount) => {
  const alone = saved({ ...enter(), typedAmount });

  expect(throughForm('edit', alone, [], { plots })).toStrictEqual(enter());
});
