import { type } from 'arktype';

import { anIncident } from '../../../test/support/fieldBuilders';
import { byUrgency, incidentShape } from './incident';

test('an open incident comes before a more severe one that is treated', () => {
  const treated = anIncident({ status: 'treated', severity: 3 });
  const open = anIncident({ status: 'open', severity: 1 });

  expect([treated, open].sort(byUrgency)).toEqual([open, treated]);
});

test('among open incidents the severe one comes first, though it is older', () => {
  const mild = anIncident({ severity: 1, date: '2027-06-10' });
  const severe = anIncident({ severity: 3, date: '2027-06-01' });

  expect([mild, severe].sort(byUrgency)).toEqual([severe, mild]);
});

test('among closed incidents the newest comes first, though it is milder', () => {
  const older = anIncident({ status: 'closed', severity: 3, date: '2027-06-01' });
  const newer = anIncident({ status: 'closed', severity: 1, date: '2027-06-10' });

  expect([older, newer].sort(byUrgency)).toEqual([newer, older]);
});

test('a description of spaces alone is refused', () => {
  expect(incidentShape(anIncident({ description: '  ' }))).toBeInstanceOf(type.errors);
});
