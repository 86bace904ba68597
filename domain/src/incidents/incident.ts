import { type } from 'arktype';

import type { Saved } from '../rows/saved';
import { dayShape } from '../values/day';
import { idShape } from '../values/id';
import { longTextShape } from '../values/text';

export const incidentKinds = ['pest', 'disease', 'weed', 'damage', 'other'] as const;
export const severities = [1, 2, 3] as const;
export const incidentStatuses = ['open', 'treated', 'closed'] as const;

export const incidentShape = type({
  date: dayShape,
  plotId: idShape,
  kind: type.enumerated(...incidentKinds),
  severity: type.enumerated(...severities),
  description: longTextShape.to('string > 0'),
  status: type.enumerated(...incidentStatuses),
  treatmentIds: idShape.array().atMostLength(100),
});

export type IncidentBody = typeof incidentShape.infer;
export type Incident = Saved<IncidentBody>;
