import type { Answer } from '@notebook/domain/incidents/incident';
import { groupBy } from '@notebook/domain/values/groupBy';
import type { Period } from '@notebook/domain/values/period';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { answers } from '../tables/answers';
import type { RowTable } from '../tables/rows';

/** A condition on incidents or recommendations: a live treatment answers it, in that period if given. */
export function isAnswered(table: RowTable, period?: Period): SQL {
  const where = and(
    eq(answers.farmId, table.farmId),
    eq(answers.answeredId, table.id),
    period && between(answers.date, period.start, period.end),
  );
  return sql`EXISTS (SELECT 1 FROM ${answers} WHERE ${where})`;
}

/** By the id of the incident or recommendation, oldest first. */
export function readAnswers(db: Database, farmId: string): Map<string, Answer[]> {
  const found = db
    .select()
    .from(answers)
    .where(eq(answers.farmId, farmId))
    .orderBy(answers.date, answers.treatmentId)
    .all();
  return groupBy(found, ({ answeredId }) => answeredId);
}
