import { mostColleagues, type Team } from '@notebook/domain/api/teams';
import { dayOf } from '@notebook/domain/values/day';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useSendToTeam } from './useTeam';

/** A button that turns into the code for the next colleague. */
export function TeamCode({ team }: { team: Team }): ReactNode {
  const { t, format } = useWords();
  const { serverUrl } = useApi();
  const { shareSheet } = useServices();
  const attempt = useAttempt();
  const call = useMutation({ mutationFn: useSendToTeam() });

  if (team.people.length >= mostColleagues)
    return <Notice text={t('teams.refusals.team-full', { most: mostColleagues })} />;

  if (team.invite === null) {
    return (
      <>
        <Button
          icon="account-plus-outline"
          label={t('teams.invite')}
          busy={call.isPending}
          onPress={() => call.mutate({ method: 'POST', path: '/team/code' })}
        />
        <FailureNotice error={call.error} />
      </>
    );
  }

  const { code, expiresAt } = team.invite;
  const day = format.dayAndMonth(dayOf(new Date(expiresAt)));
  const message = t('teams.sharedCode', {
    code,
    day,
    team: team.name,
    app: t('common.appName'),
    server: serverUrl,
  });

  return (
    <Card>
      <Text kind="label" tone="neutral">
        {t('teams.code')}
      </Text>
      <Text selectable kind="headline" tone="good">
        {code}
      </Text>
      <Text kind="small">{t('teams.codeHint', { day })}</Text>
      <Button
        icon="share-variant-outline"
        label={t('teams.sendCode')}
        onPress={() => attempt(() => shareSheet.shareText(message))}
      />
      <Button
        danger
        kind="plain"
        label={t('teams.cancelCode')}
        busy={call.isPending}
        onPress={() => call.mutate({ method: 'DELETE', path: '/team/code' })}
      />
      <FailureNotice error={call.error} />
    </Card>
  );
}
