import { acceptReplyShape, type InvitePreview, roleGivenBy } from '@notebook/domain/api/invites';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { useWords, type Words } from '../../i18n/useWords';
import { useSync } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { type Consequence, Consequences } from './Consequences';
import { describeRefusal } from './describeRefusal';
import { roleIcons } from './roleIcons';

export type Offer = InvitePreview & { code: string };

/** What a code gives, before the user takes it. */
export function InviteOffer({ offer }: { offer: Offer }): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { goBack } = useNavigation();
  const { syncNow } = useSync();
  const { toast } = useOverlays();
  const { code, kind, farmName, ownerName, currentRole } = offer;
  const isHandOver = kind === 'hand-over';

  const accepting = useMutation({
    async mutationFn() {
      // Unsent work goes first, since the new role may not be allowed to send it.
      if (currentRole !== null) await syncNow();
      await api.json({ method: 'POST', path: '/invites/accept', body: { code } }, acceptReplyShape);
      void syncNow();
      toast(t(isHandOver ? 'access.handedOver.yours' : 'access.linked', { farm: farmName }));
    },
  });

  const footer = (
    <>
      <Button
        kind="main"
        label={t(isHandOver ? 'access.offer.takeOver' : 'access.link')}
        busy={accepting.isPending}
        onPress={() => accepting.mutate(undefined, { onSuccess: () => goBack() })}
      />
      <Button kind="plain" label={t('access.offer.notNow')} onPress={goBack} />
    </>
  );

  return (
    <Screen title={t(isHandOver ? 'access.offer.handOver' : 'access.linkTitle')} footer={footer}>
      {accepting.error && <Notice tone="error" text={describeRefusal(accepting.error, words)} />}
      <Column gap="small">
        <Text kind="headline">{farmName}</Text>
        {isHandOver ? (
          <Notice tone="warning" text={t('access.offer.from.hand-over', { ownerName })} />
        ) : (
          <Text>{t(`access.offer.from.${kind}`, { ownerName })}</Text>
        )}
      </Column>
      {!isHandOver && currentRole !== null && currentRole !== roleGivenBy[kind] && (
        <Notice
          tone="warning"
          text={t('access.offer.replaces', { role: t(`access.roles.${currentRole}`) })}
        />
      )}
      <Consequences items={consequencesOf(offer, words)} />
    </Screen>
  );
}

function consequencesOf(offer: Offer, { t, format }: Words): Consequence[] {
  const { kind, ownerName, until, otherNames } = offer;
  const items: Consequence[] = [
    { icon: roleIcons[roleGivenBy[kind]], text: t(`access.offer.gives.${kind}`) },
  ];

  if (until !== null)
    items.push({ icon: 'calendar', text: t('access.offer.until', { day: format.day(until) }) });
  if (kind === 'hand-over')
    items.push({ icon: roleIcons.advisor, text: t('access.offer.ownerStays', { ownerName }) });
  if (otherNames.length > 0) {
    const text = t('access.offer.others', { names: otherNames.join(', ') });
    items.push({ icon: 'account-multiple', text });
  }
  return items;
}
