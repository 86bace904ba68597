import { farmsOwnRoles } from '@notebook/domain/access/farmsOwnRoles';
import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { groupBy } from '@notebook/domain/values/groupBy';
import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { selectRows } from '../readRows';
import { members } from '../tables/members';
import { recommendations } from '../tables/rows';
import { isOpenRecommendation } from './advice';

/** By farm, the open recommendations that the user is to act on, by their last days. */
export function readAwaitedAdvice(db: Database, userId: string): Map<string, Recommendation[]> {
  const ownFarmIds = db
    .select({ id: members.farmId })
    .from(members)
    .where(and(eq(members.userId, userId), inArray(members.role, farmsOwnRoles)));
  const open = selectRows(db, 'recommendations', {
    where: and(
      inArray(recommendations.farmId, ownFarmIds),
      ne(recommendations.authorId, userId),
      isOpenRecommendation,
    ),
    orderBy: [bodyField(recommendations, 'until')],
  });
  return groupBy(open, ({ farmId }) => farmId);
}
