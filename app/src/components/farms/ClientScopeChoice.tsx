import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { SideBySide } from '../../ui/layout';
import { useClientScope } from './useClientScope';

/** One choice for every list of farms. It shows only to someone who has farms through a team. */
export function ClientScopeChoice(): ReactNode {
  const { t } = useWords();
  const { scope, choose, hasTeamFarms } = useClientScope();
  if (!hasTeamFarms) return null;

  return (
    <SideBySide>
      {(['mine', 'all'] as const).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`farms.scopes.${option}`)}
          selected={option === scope}
          onPress={() => choose(option)}
        />
      ))}
    </SideBySide>
  );
}
