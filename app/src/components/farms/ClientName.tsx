import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useRow } from '../../database/useLiveQuery';
import { Text } from '../../ui/Text';

/** Names the farm for an advisor, who may have come from a list of all their clients. */
export function ClientName({ farmId }: { farmId: string }): ReactNode {
  const isAdvisor = useUser().role === 'advisor';
  const farm = useRow('farms', isAdvisor ? farmId : null);
  return (
    farm && (
      <Text kind="strong" tone="neutral">
        {farm.name}
      </Text>
    )
  );
}
