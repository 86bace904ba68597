import type { Role } from '../farms/member';
import { can, rolesThatCan } from './can';
import { type Action, permissions } from './permissions';

const actions = Object.keys(permissions) as Action[];
const atBest = { accountType: 'advisor', isOwnRow: true } as const;

const deniedTo = (role: Role | null) => actions.filter((action) => !can(role, action, atBest));

test('an owner may do everything but leave', () => {
  expect(deniedTo('owner')).toEqual(['leave']);
});

test('an advisor may not reopen a campaign, choose who has access, or delete the farm', () => {
  expect(deniedTo('advisor')).toEqual([
    'reopen-campaign',
    'invite',
    'unlink',
    'hand-over',
    'delete-farm',
  ]);
});

test('a guest may only read the notebook and its papers, and leave', () => {
  expect(actions.filter((action) => can('guest', action, atBest))).toEqual([
    'read',
    'open-paper',
    'open-field-paper',
    'leave',
  ]);
});

test.each([
  ['a stranger', null],
  ['a former advisor', 'former'],
  ['a role that the table does not know', 'inspector'],
  ['a role named like a property of every object', 'constructor'],
])('%s may do nothing', (_who, role) => {
  expect(deniedTo(role as Role | null)).toEqual(actions);
});

test.each(['recommend', 'sign'] as const)(
  "an owner may %s only with an advisor's account",
  (action) => {
    expect(can('owner', action, { accountType: 'advisor' })).toBe(true);
    expect(can('owner', action, { accountType: 'farmer' })).toBe(false);
  },
);

test.each(['recommend', 'sign'] as const)(
  "a linked advisor may %s even with a farmer's account",
  (action) => {
    expect(can('advisor', action, { accountType: 'farmer' })).toBe(true);
  },
);

describe.each(['owner', 'advisor'] as const)('an %s', (role) => {
  test("may correct someone else's record", () => {
    expect(can(role, 'write:records', { isOwnRow: false })).toBe(true);
  });

  test.each(['messages', 'read_markers', 'signatures'] as const)(
    "may not change someone else's %s",
    (table) => {
      expect(can(role, `write:${table}`, { isOwnRow: false })).toBe(false);
    },
  );
});

test('a permission that depends on a fact is denied when that fact is not given', () => {
  expect(can('owner', 'sign')).toBe(false);
  expect(can('owner', 'write:messages')).toBe(false);
});

test('a query is given only the roles that need no further fact', () => {
  expect(rolesThatCan('read')).toEqual(['owner', 'advisor', 'worker', 'guest']);
  expect(rolesThatCan('sign')).toEqual(['advisor']);
});
