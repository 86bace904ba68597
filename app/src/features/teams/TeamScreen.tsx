import type { Colleague, Team } from '@notebook/domain/api/teams';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { failureText } from '../../errors/failureText';
import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FailedState, LoadingState } from '../../ui/states';
import { SharedClients } from './SharedClients';
import { StartTeam } from './StartTeam';
import { TeamCode } from './TeamCode';
import { useTeam, useTeamCall } from './useTeam';

export function TeamScreen(): ReactNode {
  const words = useWords();
  const { data, error, refetch } = useTeam();

  return (
    <Screen title={data?.team?.name ?? words.t('teams.title')}>
      {data === undefined && error === null && <LoadingState />}
      {data === undefined && error !== null && (
        <FailedState text={failureText(error, words)} onRetry={refetch} />
      )}
      {data?.team === null && <StartTeam />}
      {data?.team && <MyTeam team={data.team} />}
    </Screen>
  );
}

function MyTeam({ team }: { team: Team }): ReactNode {
  const { t } = useWords();
  const { confirm } = useOverlays();
  const user = useUser();
  const removing = useTeamCall();
  const leaving = useTeamCall();
  const [head, heir] = team.people;
  const isHead = head?.userId === user.id;

  async function askToRemove({ userId, displayName: name }: Colleague): Promise<void> {
    const question = { title: t('teams.removeTitle', { name }), text: t('teams.removeText') };
    if (await confirm({ ...question, agreeLabel: t('teams.remove'), danger: true })) {
      removing.mutate({ method: 'DELETE', path: `/team/people/${userId}` });
    }
  }

  async function askToLeave(): Promise<void> {
    const title = t('teams.leave');
    const passesOn = isHead && heir ? ` ${t('teams.newHead', { name: heir.displayName })}` : '';
    const text = heir ? t('teams.leaveText') + passesOn : t('teams.leaveLastText');
    if (await confirm({ title, text, agreeLabel: title, danger: true })) {
      leaving.mutate({ method: 'POST', path: '/team/leave' });
    }
  }

  return (
    <>
      <Section title={t('teams.people')}>
        <FailureNotice error={removing.error} />
        <RowGroup>
          {team.people.map((person) => (
            <Row
              key={person.userId}
              icon="account-tie"
              title={person.displayName}
              subtitle={person === head ? t('teams.head') : undefined}
              end={
                isHead &&
                person !== head && (
                  <IconButton
                    icon="account-remove-outline"
                    label={t('teams.removeNamed', { name: person.displayName })}
                    disabled={removing.isPending}
                    onPress={() => askToRemove(person)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
        {isHead && <TeamCode team={team} />}
      </Section>
      <SharedClients team={team} />
      <FailureNotice error={leaving.error} />
      <Button
        danger
        kind="plain"
        label={t('teams.leave')}
        busy={leaving.isPending}
        onPress={askToLeave}
      />
    </>
  );
}
