import { aBook } from '../../../../test/support/checks';
import { advisorsOf } from './advisors';

test('section 1.4 names a linked advisor, and no colleague of theirs, worker or guest', () => {
  const members = [
    { userId: 'farmer', displayName: 'Farmer', role: 'owner' },
    { userId: 'ana', displayName: 'Ana', role: 'advisor' },
    { userId: 'luis', displayName: 'Luis', role: 'advisor', teamId: 'team', teamName: 'La Loma' },
    { userId: 'ines', displayName: 'Inés', role: 'worker' },
    { userId: 'eva', displayName: 'Eva', role: 'guest', until: '2027-12-31' },
  ];

  expect(advisorsOf(aBook({ members })).map(({ name }) => name)).toEqual(['Ana']);
});
