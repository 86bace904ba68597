import { coveredPeriodsOf, isOverdue, legalYears } from '@notebook/domain/checks/sprayers';
import type { Machine } from '@notebook/domain/farms/machine';
import { lacksValidCard, type Person } from '@notebook/domain/farms/person';
import type { Day } from '@notebook/domain/values/day';

import type { FindingWords } from '../../describe/findingWords';
import type { Words } from '../../i18n/useWords';

type Crew = { person: Person | null; machine: Machine | null };

/** What the notebook check would find in a treatment that these make on that day. */
export function crewWarningsOn(day: Day, { person, machine }: Crew, { t }: Words): FindingWords[] {
  const codes: ('card-not-valid' | 'inspection-overdue')[] = [];
  if (person && lacksValidCard(person, day)) codes.push('card-not-valid');
  if (machine && isOverdue(coveredPeriodsOf(machine, legalYears), day))
    codes.push('inspection-overdue');

  return codes.map((code) => ({
    code,
    title: t(`checks.limits.${code}.title`),
    text: t(`checks.limits.${code}.text`),
  }));
}
