import { type } from 'arktype';

import { dayShape } from '../values/day';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { longTextShape } from '../values/text';

export const incidentKinds = ['pest', 'disease', 'weed', 'damage', 'other'] as const;
export const severities = [1, 2, 3] as const;
export const highestSeverity = 3;
const incidentStatuses = ['open', 'treated', 'closed'] as const;

export const incidentShape = type({
  date: dayShape,
  plotId: idShape,
  kind: type.enumerated(...incidentKinds),
  severity: type.enumerated(...severities),
  description: longTextShape.to('string > 0'),
  status: type.enumerated(...incidentStatuses),
  treatmentIds: idShape.array().atMostLength(100),
  /** The trap whose count it was opened from. */
  trapId: idShape.or('null').default(null),
});

export type IncidentBody = typeof incidentShape.infer;
export type Incident = Saved<IncidentBody>;

/** What is open first, the most severe leading. The rest is history, so it goes by date. */
export function byUrgency(one: IncidentBody, other: IncidentBody): number {
  const byStatus = incidentStatuses.indexOf(one.status) - incidentStatuses.indexOf(other.status);
  const bySeverity = one.status === 'open' ? other.severity - one.severity : 0;
  return byStatus || bySeverity || other.date.localeCompare(one.date);
}
