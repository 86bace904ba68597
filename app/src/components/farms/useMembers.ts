import type { Member } from '@notebook/domain/farms/member';

import { useUser } from '../../api/signedIn';
import { readMembers } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';

type Members = {
  members: Member[];
  isOwner: boolean; /** May recommend and sign: a linked advisor, or one who keeps the farm for a client. */
  mayAdvise: boolean;
  nameOf(userId: string): string;
};

export function useMembers(farmId: string): Members {
  const { t } = useWords();
  const user = useUser();
  const members = useLiveQuery(readMembers, farmId);
  const memberFor = (userId: string) => members.find((member) => member.userId === userId);

  return {
    members,
    // The server lists the members, so a farm with none was made here and has not been sent yet.
    isOwner: members.length === 0 || memberFor(user.id)?.role === 'owner',
    mayAdvise: user.role === 'advisor' || memberFor(user.id)?.role === 'advisor',
    nameOf: (userId) =>
      userId === user.id ? user.displayName : memberFor(userId)?.displayName || t('common.someone'),
  };
}
