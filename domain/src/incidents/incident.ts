import { type } from 'arktype';

import { type Day, dayShape } from '../values/day';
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
  /** The day that someone closed it. Null counts as its own `date`. */
  closedOn: dayShape.or('null').default(null),
});

export type IncidentBody = typeof incidentShape.infer;
export type Incident = Saved<IncidentBody>;

/** The incident once it is closed on that day, or if it was closed, reopened. */
export function closedOrReopened(incident: IncidentBody, day: Day): IncidentBody {
  return incident.status === 'closed'
    ? { ...incident, status: 'open', closedOn: null }
    : { ...incident, status: 'closed', closedOn: day };
}

/** The incident as it stood at the end of a day, before whatever was later done about it. */
export function incidentUntil<Known extends IncidentBody>(
  incident: Known,
  day: Day,
  dayOfTreatment: (treatmentId: string) => Day | undefined,
): Known {
  const treatmentIds = incident.treatmentIds.filter((id) => {
    const treatedOn = dayOfTreatment(id);
    return treatedOn !== undefined && treatedOn <= day;
  });
  const wasClosed = incident.status === 'closed' && (incident.closedOn ?? incident.date) <= day;
  if (wasClosed) return { ...incident, treatmentIds };

  const status = treatmentIds.length > 0 ? 'treated' : 'open';
  return { ...incident, treatmentIds, status, closedOn: null };
}

/** What is open first, the most severe leading. The rest is history, so it goes by date. */
export function byUrgency(one: IncidentBody, other: IncidentBody): number {
  const byStatus = incidentStatuses.indexOf(one.status) - incidentStatuses.indexOf(other.status);
  const bySeverity = one.status === 'open' ? other.severity - one.severity : 0;
  return byStatus || bySeverity || other.date.localeCompare(one.date);
}
