import type { Team } from '@notebook/domain/api/teams';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { readShareableFarms } from '../../database/queries/members';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useSharing } from './useTeam';

const states = ['agreed', 'asked', 'declined'] as const;

/** How many of the user's clients the team has, and one button for the rest. */
export function SharedClients({ team }: { team: Team }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { confirm } = useOverlays();
  const farms = useLiveQuery(readShareableFarms, useUser().id);
  const sharing = useSharing();
  if (farms.length === 0) return null;

  // An owner who said no is asked again only by choosing their farm.
  const offered = new Set(team.shares.map(({ farmId }) => farmId));
  const rest = farms.map(({ id }) => id).filter((id) => !offered.has(id));
  const counts = states.flatMap((state) => {
    const count = team.shares.filter((share) => share.state === state).length;
    return count === 0 ? [] : t(`teams.counts.${state}`, { count });
  });

  async function askToShare(): Promise<void> {
    const title = t('teams.shareTitle', { count: rest.length });
    if (await confirm({ title, text: t('teams.shareText'), agreeLabel: t('teams.share') })) {
      sharing.mutate({ share: rest });
    }
  }

  return (
    <Section title={t('teams.myClients')}>
      <RowGroup>
        <Row
          icon="barn"
          title={t('teams.choose')}
          subtitle={counts.join(' · ') || t('teams.noneShared')}
          onPress={() => navigate('ShareClients')}
        />
      </RowGroup>
      <FailureNotice error={sharing.error} />
      {rest.length > 0 && (
        <Button
          kind="main"
          label={t(offered.size === 0 ? 'teams.shareAll' : 'teams.shareRest', {
            total: rest.length,
          })}
          busy={sharing.isPending}
          onPress={askToShare}
        />
      )}
    </Section>
  );
}
