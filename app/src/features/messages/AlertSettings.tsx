import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { registerForPush } from './pushToken';

export function AlertSettings(): ReactNode {
  const { t } = useWords();
  const { push, links } = useServices();
  const attempt = useAttempt();
  const api = useApi();
  const {
    data: state = 'unavailable',
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['push'],
    queryFn: () => registerForPush(push, api, { mayAsk: false }),
  });

  /** Once refused, the system asks no more, and only its settings can change the answer. */
  async function turnOn(): Promise<void> {
    if ((await push.getToken({ mayAsk: true })) === 'denied') await links.openPhoneSettings();
    await refetch();
  }

  return (
    <Section title={t('messages.alerts')}>
      <Notice
        tone={state === 'on' ? 'good' : 'neutral'}
        icon={state === 'on' ? 'bell-ring-outline' : 'bell-off-outline'}
        text={isPending ? t('common.loading') : t(`messages.push.${state}`)}
        actions={
          state === 'denied'
            ? [{ label: t('messages.turnOn'), onPress: () => attempt(turnOn) }]
            : []
        }
      />
    </Section>
  );
}
