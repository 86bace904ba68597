import { alertListShape } from '@notebook/domain/api/alerts';
import type { Message } from '@notebook/domain/messages/message';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/signedIn';

/** By message, the people whose e-mail failed. Only the server knows, so offline it is empty. */
export function useFailedMail(alerts: Message[], farmId?: string): Map<string, string[]> {
  const api = useApi();
  const sent = alerts.filter(({ serial }) => serial !== null).length;
  const { data } = useQuery({
    queryKey: ['alerts', farmId, sent],
    queryFn: () =>
      api.json(
        { method: 'GET', path: farmId ? `/alerts?farmId=${farmId}` : '/alerts' },
        alertListShape,
      ),
    enabled: sent > 0,
  });

  return new Map(
    data?.alerts.map(({ messageId, recipients }) => [
      messageId,
      recipients.filter(({ mail }) => mail === 'failed').map(({ displayName }) => displayName),
    ]),
  );
}
