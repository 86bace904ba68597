import { can } from '@notebook/domain/access/can';
import type { IncidentBody } from '@notebook/domain/incidents/incident';

import { findMember } from '../../database/queries/members';
import { findRow, type StoredRow } from '../../database/queries/rows';
import { findUser } from '../../database/queries/users';
import { alerts } from '../../database/tables/queues';
import type { Access } from '../../http/access';
import type { Services } from '../../services';
import { wordDecline, wordSevereIncident } from './followUpWording';
import { notifyUser } from './notifyUser';
import { originOf, recipientsOf } from './queueAlerts';

/** Only to the advisor who wrote it, while they are on the farm. */
export function alertOfDecline(
  services: Services,
  sender: Access,
  { id, farmId, authorId, body }: StoredRow<'recommendations'>,
): void {
  const { db } = services;
  const author = findUser(db, authorId);
  const role = findMember(db, farmId, authorId)?.role ?? null;
  if (author === null || authorId === sender.user.id || !can(role, 'get-alerts')) return;

  const wording = wordDecline(originOf(db, sender), body);
  notifyUser(services, sender.user.id, author, { wording, data: { farmId, recommendationId: id } });
}

/** To those who can recommend on the farm, and once however often its severity changes. */
export function alertOfSevereIncident(
  services: Services,
  sender: Access,
  incidentId: string,
  incident: IncidentBody,
): void {
  const { db } = services;
  const farmId = sender.farm.id;
  // No message's id has a space.
  const mark = { messageId: `incident ${incidentId}`, farmId, senderId: sender.user.id };
  if (db.insert(alerts).values(mark).onConflictDoNothing().returning().all().length === 0) return;

  const plot = findRow(db, 'plots', incident.plotId);
  const plotName = plot?.farmId === farmId ? plot.body.name : undefined;
  const wording = wordSevereIncident(originOf(db, sender), incident, plotName);
  for (const recipient of recipientsOf(db, sender)) {
    const role = findMember(db, farmId, recipient.id)?.role ?? null;
    if (can(role, 'recommend', { accountType: recipient.role }))
      notifyUser(services, sender.user.id, recipient, { wording, data: { farmId, incidentId } });
  }
}
