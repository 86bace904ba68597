import { type } from 'arktype';

import { photoSubjectShape } from '../photos/photo';
import { type Day, dayShape } from '../values/day';
import { idShape } from '../values/id';
import { isWithin, type Period } from '../values/period';
import type { Saved } from '../values/saved';
import { longTextShape } from '../values/text';

export const incidentKinds = ['pest', 'disease', 'weed', 'damage', 'other'] as const;
export const severities = [1, 2, 3] as const;
export const highestSeverity = 3;
const incidentStatuses = ['open', 'treated', 'closed'] as const;

export const incidentShape = photoSubjectShape.merge({
  date: dayShape,
  plotId: idShape,
  kind: type.enumerated(...incidentKinds),
  severity: type.enumerated(...severities),
  description: longTextShape.to('string > 0'),
  /** Only `closed` counts as stored. `withAnswers` tells the other two apart. */
  status: type.enumerated(...incidentStatuses),
  /** Only the first release stored any. A treatment now cites its incident. */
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

/** A live treatment that was made for an incident or a recommendation. */
export type Answer = { treatmentId: string; date: Day };

/** The incident as it is shown, with the status and treatments that follow from its answers. */
export function withAnswers<Known extends IncidentBody>(incident: Known, answers: Answer[]): Known {
  const treatmentIds = answers.map(({ treatmentId }) => treatmentId);
  if (incident.status === 'closed') return { ...incident, treatmentIds };
  return { ...incident, treatmentIds, status: answers.length > 0 ? 'treated' : 'open' };
}

/** The incident as its campaign left it, without what was done about it in any other. */
export function incidentAtEndOf<Known extends IncidentBody>(
  campaign: Period,
  incident: Known,
  answers: Answer[],
): Known {
  const { status, closedOn, date } = incident;
  const wasClosed = status === 'closed' && (closedOn ?? date) <= campaign.end;
  return withAnswers(
    wasClosed ? incident : { ...incident, status: 'open', closedOn: null },
    answers.filter((answer) => isWithin(campaign, answer.date)),
  );
}

/** What is open first, the most severe leading. The rest is history, so it goes by date. */
export function byUrgency(one: IncidentBody, other: IncidentBody): number {
  const byStatus = incidentStatuses.indexOf(one.status) - incidentStatuses.indexOf(other.status);
  const bySeverity = one.status === 'open' ? other.severity - one.severity : 0;
  return byStatus || bySeverity || other.date.localeCompare(one.date);
}
