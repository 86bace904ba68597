import type { ActiveRole, Member } from '@notebook/domain/farms/member';
import { type ReactNode, useState } from 'react';

import { useUser } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { useMembers } from '../../components/farms/useMembers';
import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Wrap } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { LastDaySheet } from './LastDaySheet';
import { roleIcons } from './roleIcons';
import { useFarmCall, useUnlink } from './useFarmCall';

const rolesInOrder: ActiveRole[] = ['owner', 'advisor', 'worker', 'guest'];

/** The owner and everyone linked by name. A team's people are listed with their team. */
export function MemberList({ farmId }: { farmId: string }): ReactNode {
  const { t, format } = useWords();
  const { confirm } = useOverlays();
  const user = useUser();
  const { members, may, nameOf } = useMembers(farmId);
  const unlinking = useUnlink(farmId);
  const moving = useFarmCall();
  const [guest, setGuest] = useState<Member | null>(null);

  async function askToUnlink(userId: string): Promise<void> {
    const title = t('access.unlinkTitle', { name: nameOf(userId) });
    const question = { title, text: t('access.unlinkText'), agreeLabel: t('access.unlink') };
    if (await confirm({ ...question, danger: true })) unlinking.mutate(userId);
  }

  function rowOf(member: Member, role: ActiveRole): ReactNode {
    const { userId, until } = member;
    const name = nameOf(userId);
    return (
      <Row
        key={userId}
        icon={roleIcons[role]}
        title={userId === user.id ? t('access.you', { name }) : name}
        subtitle={
          until ? t('access.guestUntil', { day: format.day(until) }) : t(`access.roles.${role}`)
        }
        end={
          may('unlink') &&
          role !== 'owner' && (
            <IconButton
              icon="link-off"
              label={t('access.unlinkOne', { name })}
              disabled={unlinking.isPending}
              onPress={() => askToUnlink(userId)}
            />
          )
        }
      >
        {role === 'guest' && may('invite') && (
          <Wrap>
            <Button
              kind="plain"
              icon="calendar-edit"
              label={t('access.moveLastDay')}
              busy={moving.isPending}
              onPress={() => setGuest(member)}
            />
          </Wrap>
        )}
      </Row>
    );
  }

  return (
    <>
      <FailureNotice error={unlinking.error ?? moving.error} />
      <RowGroup>
        {rolesInOrder.flatMap((role) =>
          members
            .filter((member) => member.role === role && !member.teamId)
            .map((member) => rowOf(member, role)),
        )}
      </RowGroup>
      {guest && (
        <LastDaySheet
          title={nameOf(guest.userId)}
          initial={guest.until}
          submitLabel={t('common.save')}
          onChoose={(until) =>
            moving.mutate({
              method: 'PATCH',
              path: `/farms/${farmId}/guests/${guest.userId}`,
              body: { until },
            })
          }
          onClose={() => setGuest(null)}
        />
      )}
    </>
  );
}
