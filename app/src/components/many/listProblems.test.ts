import { wordsIn } from '../../i18n/useWords';
import { problemSaying } from './jobForMany';
import { listProblems } from './listProblems';

test('clients who are written with their surnames first are told apart', () => {
  const problems = [problemSaying('no-plots', 'No plots')];
  const clients = ['Gil, Ana', 'Mora, Luis'].map((name) => ({ name, problems }));

  expect(listProblems(clients, wordsIn.en)).toBe('Gil, Ana; Mora, Luis: No plots');
});
