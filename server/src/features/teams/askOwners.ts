import type { User } from '@notebook/domain/api/account';
import { groupBy } from '@notebook/domain/values/groupBy';
import type { Language } from '@notebook/domain/values/language';

import { farmNameOf } from '../../database/queries/farmNameOf';
import type { TeamShare } from '../../database/queries/teamLinks';
import { findUser } from '../../database/queries/users';
import { appName } from '../../queues/writeMail';
import type { Services } from '../../services';
import { notifyUser } from '../alerts/notifyUser';
import type { Wording } from '../alerts/wording';
import { peopleOf, type StoredTeam } from './teams';

type Names = { sender: string; team: string; farms: string; people: string };

/** One mail and one push for each owner, however many of their farms are asked for. */
export function askOwners(
  services: Services,
  sender: User,
  team: StoredTeam,
  requests: TeamShare[],
): void {
  const { db } = services;
  const people = peopleOf(db, team.id).map(({ displayName }) => displayName);

  for (const [ownerId, shares] of groupBy(requests, (share) => share.ownerId)) {
    const owner = findUser(db, ownerId);
    const [first] = shares;
    if (owner === null || first === undefined) continue;

    const wording = wordRequest({
      sender: sender.displayName || sender.email,
      team: team.name,
      farms: shares.map(({ farmId }) => farmNameOf(db, farmId)).join(', '),
      people: people.join(', '),
    });
    notifyUser(services, sender.id, owner, {
      wording,
      data: { farmId: first.farmId, opens: 'access' },
    });
  }
}

function wordRequest({ sender, team, farms, people }: Names): Record<Language, Wording> {
  return {
    es: {
      title: `${sender} pide compartir ${farms} con su equipo`,
      body: `El equipo ${team} (${people}) podrá ver el cuaderno y anotar en él solo si aceptas.`,
      footer: `Abre ${appName.es} para aceptar o rechazar.`,
    },
    en: {
      title: `${sender} asks to share ${farms} with their team`,
      body: `The team ${team} (${people}) can see the notebook and add to it only if you agree.`,
      footer: `Open ${appName.en} to agree or decline.`,
    },
  };
}
