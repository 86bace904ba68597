import { can } from '@notebook/domain/access/can';
import type { ListedFarm } from '@notebook/domain/api/sync';
import { hasVisitEnded, type Member } from '@notebook/domain/farms/member';
import { dayOf } from '@notebook/domain/values/day';

import { dropConversation } from '../database/dropFarm';
import type { LocalData } from '../database/localData';
import { readFarmSync } from '../database/queries/farmSyncs';
import type { SyncServices } from './context';
import { loseFarm } from './lostFarms';

/** Drops each farm on which the user's last day as a guest has passed. It needs no signal. */
export function endVisits(phone: SyncServices, visits: (Member & { farmId: string })[]): string[] {
  const { db, clock } = phone.local;
  const today = dayOf(clock.now());
  const ended = visits.filter((visit) => hasVisitEnded(visit, today)).map(({ farmId }) => farmId);
  for (const farmId of ended) {
    if (readFarmSync(db, farmId) !== null) loseFarm(phone, farmId);
  }
  return ended;
}

/** The same for listed farms, since the phone's day may be ahead of the server's. Answers with their ids. */
export function endListedVisits(phone: SyncServices, farms: ListedFarm[]): string[] {
  const visits = farms.flatMap(({ id: farmId, members }) =>
    members
      .filter(({ userId }) => userId === phone.local.userId)
      .map((own) => ({ ...own, farmId })),
  );
  return endVisits(phone, visits);
}

/** Someone who has become a guest keeps none of the messages that they were sent before. */
export function forgetConversation({ db, roleOn }: LocalData, farmId: string): void {
  if (!can(roleOn(farmId), 'read-messages')) dropConversation(db, farmId);
}
