import type { Colleague, FarmTeam } from '@notebook/domain/api/teams';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { SideBySide } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { FailureNotice } from '../FailureNotice';
import { type TeamDecision, useFarmTeams } from './useFarmTeams';
import { useMembers } from './useMembers';

type Props = { farmId: string; children: ReactNode };
type TeamProps = { team: FarmTeam; isBusy: boolean; decide(decision: TeamDecision): void };

/**
 * The teams that ask for a farm, above its people, and those that have it, below them. The children
 * are the people who were linked by name.
 */
export function TeamAccess({ farmId, children }: Props): ReactNode {
  const { teams, deciding } = useFarmTeams(farmId);
  const { may } = useMembers(farmId);
  const actions = { isBusy: deciding.isPending, decide: deciding.mutate };
  const asking = teams.filter(({ state }) => state === 'asked');
  const agreed = teams.filter(({ state }) => state === 'agreed');

  return (
    <>
      <FailureNotice error={deciding.error} />
      {asking.map((team) => (
        <AskingTeam key={team.id} team={team} {...actions} />
      ))}
      {children}
      {agreed.map((team) => (
        <AgreedTeam key={team.id} team={team} mayRemove={may('unlink')} {...actions} />
      ))}
    </>
  );
}

function AskingTeam({ team, isBusy, decide }: TeamProps): ReactNode {
  const { t } = useWords();
  const people = team.people.map(({ displayName }) => displayName).join(', ');

  return (
    <Card>
      <Text kind="title" role="heading">
        {t('teams.asks', team)}
      </Text>
      <Text kind="strong">{people ? t('teams.wouldEnter', { people }) : t('teams.nobodyYet')}</Text>
      <Text kind="small">{t('teams.asksText')}</Text>
      <SideBySide>
        <Button
          kind="beside-main"
          label={t('teams.decline')}
          disabled={isBusy}
          onPress={() => decide({ kind: 'remove-team', teamId: team.id })}
        />
        <Button
          kind="main"
          label={t('teams.agree')}
          disabled={isBusy}
          onPress={() => decide({ kind: 'agree', teamId: team.id })}
        />
      </SideBySide>
    </Card>
  );
}

function AgreedTeam(props: TeamProps & { mayRemove: boolean }): ReactNode {
  const { team, mayRemove, isBusy, decide } = props;
  const { t } = useWords();
  const { confirm } = useOverlays();

  async function askToRemovePerson({ userId, displayName: name }: Colleague): Promise<void> {
    const question = { title: t('teams.barTitle', { name }), text: t('teams.barText') };
    if (await confirm({ ...question, agreeLabel: t('teams.remove'), danger: true })) {
      decide({ kind: 'remove-person', userId });
    }
  }

  async function askToRemoveTeam(): Promise<void> {
    const question = { title: t('teams.removeTeamTitle', team), text: t('teams.removeTeamText') };
    if (await confirm({ ...question, agreeLabel: t('teams.remove'), danger: true })) {
      decide({ kind: 'remove-team', teamId: team.id });
    }
  }

  return (
    <Section title={t('teams.named', team)}>
      <Text kind="small" tone="neutral">
        {t('teams.newcomers')}
      </Text>
      <RowGroup>
        {team.people.map((person) => (
          <Row
            key={person.userId}
            icon="account-group-outline"
            title={person.displayName}
            end={
              mayRemove && (
                <IconButton
                  icon="link-off"
                  label={t('teams.removeNamed', { name: person.displayName })}
                  disabled={isBusy}
                  onPress={() => askToRemovePerson(person)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {mayRemove && (
        <Button
          danger
          kind="plain"
          label={t('teams.removeTeam')}
          disabled={isBusy}
          onPress={askToRemoveTeam}
        />
      )}
    </Section>
  );
}
