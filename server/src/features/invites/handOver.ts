import type { User } from '@notebook/domain/api/account';
import { ownerAmong } from '@notebook/domain/farms/member';
import type { Language } from '@notebook/domain/values/language';

import { linkAdvisor, membersOf, setRole } from '../../database/queries/members';
import { requireAccess } from '../../http/access';
import { appName } from '../../queues/writeMail';
import type { Services } from '../../services';
import { notifyOthers, originOf } from '../alerts/queueAlerts';
import type { Origin, Wording } from '../alerts/wording';
import { cancelInvites } from './invites';

export function handOver(services: Services, farmId: string, newOwner: User): void {
  const { db } = services;
  const oldOwner = ownerAmong(membersOf(db, farmId));
  if (oldOwner !== null) linkAdvisor(db, farmId, oldOwner.userId);
  setRole(db, farmId, newOwner.id, 'owner');
  // Who else gets in is now the new owner's choice.
  cancelInvites(db, farmId);

  const sender = requireAccess(db, newOwner, farmId, 'read');
  const wording = wordHandOver(originOf(db, sender), oldOwner?.displayName ?? '');
  notifyOthers(services, sender, { wording, data: { farmId } });
}

function wordHandOver(
  { senderName, farmName }: Origin,
  oldOwnerName: string,
): Record<Language, Wording> {
  return {
    es: {
      title: `${farmName} ha pasado a ${senderName}`,
      body: `${senderName} ha aceptado el traspaso y decide desde ahora quién tiene acceso. ${oldOwnerName} sigue como asesor.`,
      footer: `Para ver quién tiene acceso, abre ${appName.es}.`,
    },
    en: {
      title: `${farmName} now belongs to ${senderName}`,
      body: `${senderName} accepted the hand-over, and now decides who has access. ${oldOwnerName} stays on as advisor.`,
      footer: `To see who has access, open ${appName.en}.`,
    },
  };
}
