import type { Invite } from '@notebook/domain/api/invites';
import { dayOf } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

type Props = { farmName: string; invite: Invite; isCancelling: boolean; onCancel(): void };

/** A code, what it gives, and the buttons that share and cancel it. */
export function InviteCode({ farmName, invite, isCancelling, onCancel }: Props): ReactNode {
  const { t, format } = useWords();
  const { serverUrl } = useApi();
  const { shareSheet } = useServices();
  const attempt = useAttempt();
  const { code, kind, expiresAt } = invite;
  const day = format.dayAndMonth(dayOf(new Date(expiresAt)));
  const until = invite.until === null ? '' : format.day(invite.until);
  const text = [
    t(`access.sharedOffers.${kind}`, { farm: farmName, app: t('common.appName'), until }),
    t('access.sharedCode', { code, day, button: t('farms.link'), server: serverUrl }),
  ].join('\n');

  return (
    <>
      <Text selectable kind="headline" tone={kind === 'hand-over' ? 'warning' : 'good'}>
        {code}
      </Text>
      <Text kind="small">
        {t(`access.codeHints.${kind}`, { until })} {t('access.codeLasts', { day })}
      </Text>
      <Button
        kind="main"
        icon="share-variant-outline"
        label={t('access.shareCode')}
        onPress={() => attempt(() => shareSheet.shareText(text))}
      />
      <Button
        kind="plain"
        danger
        label={t(kind === 'hand-over' ? 'access.handOver.cancel' : 'access.cancelCode')}
        busy={isCancelling}
        onPress={onCancel}
      />
    </>
  );
}
