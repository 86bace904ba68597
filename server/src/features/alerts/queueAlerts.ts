import type { User } from '@notebook/domain/api/account';
import type { MessageBody } from '@notebook/domain/messages/message';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { farmNameOf } from '../../database/queries/farmNameOf';
import { followsFarm } from '../../database/queries/followsFarm';
import { findMember, memberCan } from '../../database/queries/members';
import { members } from '../../database/tables/farmStates';
import { alerts } from '../../database/tables/queues';
import { users } from '../../database/tables/users';
import type { Access } from '../../http/access';
import type { Services } from '../../services';
import { type Notice, notifyUser } from './notifyUser';
import { type Origin, wordMessage, wordRecommendation } from './wording';

export function alertOfMessage(
  services: Services,
  sender: Access,
  messageId: string,
  message: MessageBody,
): void {
  const farmId = sender.farm.id;
  const [alert] = services.db
    .insert(alerts)
    .values({ messageId, farmId, senderId: sender.user.id })
    .onConflictDoNothing()
    .returning()
    .all();
  if (alert === undefined) return;

  const wording = wordMessage(originOf(services.db, sender), message);
  notifyOfCopy(services, sender, message, { wording, data: { farmId }, alertId: alert.id });
}

export function alertOfRecommendation(
  services: Services,
  sender: Access,
  recommendationId: string,
  recommendation: RecommendationBody,
): void {
  const signer = { ...recommendation.signer, byOwner: sender.role === 'owner' };
  const wording = wordRecommendation(originOf(services.db, sender), { ...recommendation, signer });
  const data = { farmId: sender.farm.id, recommendationId };
  notifyOfCopy(services, sender, recommendation, { wording, data });
}

/** For what may be one farm's copy of something sent to many. */
function notifyOfCopy(
  services: Services,
  sender: Access,
  { batchId }: { batchId?: string },
  notice: Notice,
): void {
  for (const recipient of recipientsOf(services.db, sender)) {
    // A colleague would get one for each farm, and so use up the hour's alerts from this sender.
    const isColleague = findMember(services.db, sender.farm.id, recipient.id)?.role === 'advisor';
    if (batchId === undefined || !isColleague)
      notifyUser(services, sender.user.id, recipient, notice);
  }
}

export function notifyOthers(services: Services, sender: Access, notice: Notice): void {
  for (const recipient of recipientsOf(services.db, sender)) {
    notifyUser(services, sender.user.id, recipient, notice);
  }
}

export function recipientsOf(db: Database, { farm, user }: Access): User[] {
  return db
    .select({ other: users })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(members.farmId, farm.id),
        memberCan('get-alerts'),
        followsFarm(db),
        ne(users.id, user.id),
      ),
    )
    .all()
    .map(({ other }) => other);
}

export function originOf(db: Database, { farm, user }: Access): Origin {
  return { senderName: user.displayName || user.email, farmName: farmNameOf(db, farm.id) };
}
