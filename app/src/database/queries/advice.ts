import type { Advice } from '@notebook/domain/recommendations/signerOf';
import type { Treatment } from '@notebook/domain/records/treatment';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, readRow, selectRows } from '../readRows';
import { signatures } from '../tables/rows';

/** The rows that could make this treatment a signed one. */
export function readAdviceOn(
  db: Database,
  { id, farmId, recommendationId }: Pick<Treatment, 'id' | 'farmId' | 'recommendationId'>,
): Advice {
  const where = and(eq(signatures.farmId, farmId), eq(bodyField(signatures, 'treatmentId'), id));
  const cited = readRow(db, 'recommendations', recommendationId);
  return {
    signatures: selectRows(db, 'signatures', { where }),
    recommendations: cited ? [cited] : [],
  };
}
