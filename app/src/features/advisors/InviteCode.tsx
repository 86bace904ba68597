import { type InviteKind, inviteShape } from '@notebook/domain/api/invites';
import type { Farm } from '@notebook/domain/farms/farm';
import { dayOf } from '@notebook/domain/values/day';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { useSync } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

type Props = { farm: Farm; kind: InviteKind };

/** A button that turns into the farm's code. */
export function InviteCode({ farm, kind }: Props): ReactNode {
  const { t, format } = useWords();
  const api = useApi();
  const { syncNow } = useSync();
  const { shareSheet } = useServices();
  const asking = useMutation({
    async mutationFn() {
      // A farm that was made offline must reach the server first.
      await syncNow();
      return api.json(
        { method: 'POST', path: `/farms/${farm.id}/invites`, body: { kind } },
        inviteShape,
      );
    },
  });

  if (asking.data === undefined) {
    const look =
      kind === 'advisor'
        ? ({ kind: 'main', label: t('advisors.invite') } as const)
        : { label: t('advisors.handOver') };
    return (
      <>
        <Button {...look} busy={asking.isPending} onPress={asking.mutate} />
        <FailureNotice error={asking.error} />
      </>
    );
  }

  const { code, expiresAt } = asking.data;
  const day = format.dayAndMonth(dayOf(new Date(expiresAt)));
  const text = t('advisors.sharedCode', {
    code,
    day,
    farm: farm.name,
    app: t('common.appName'),
    button: t('farms.link'),
    server: api.serverUrl,
  });

  return (
    <Card>
      <Text kind="label" tone="neutral">
        {t(`advisors.codes.${kind}`)}
      </Text>
      <Text selectable kind="headline" tone="good">
        {code}
      </Text>
      <Text kind="small">{t(`advisors.codeHints.${kind}`, { day })}</Text>
      <Button
        icon="share-variant-outline"
        label={t('advisors.shareCode')}
        onPress={() => shareSheet.shareText(text)}
      />
    </Card>
  );
}
