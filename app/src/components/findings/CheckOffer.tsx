import { isBreach } from '@notebook/domain/checks/checkNotebook';
import type { Finding } from '@notebook/domain/checks/findings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { checkCampaign } from '../../database/queries/campaignBooks';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { Action } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Before closing or exporting a campaign. It blocks neither. */
export function CheckOffer(place: { farmId: string; campaignId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const findings = useFarmQuery(checkCampaign, place.farmId, place.campaignId);

  return (
    <CheckSummary
      findings={findings}
      action={{ label: t('checks.open'), onPress: () => navigate('NotebookCheck', place) }}
    />
  );
}

export function CheckSummary({
  findings,
  action,
}: {
  findings: Finding[];
  action?: Action;
}): ReactNode {
  const { t } = useWords();
  const breachCount = findings.filter(isBreach).length;
  const gapCount = findings.length - breachCount;
  if (findings.length === 0)
    return <Notice tone="good" title={t('checks.clean')} text={t('checks.scope')} />;

  const title = joinParts(
    breachCount > 0 ? t('checks.breachCount', { count: breachCount }) : '',
    gapCount > 0 ? t('checks.gapCount', { count: gapCount }) : '',
  );
  return (
    <Notice
      tone={breachCount > 0 ? 'error' : 'warning'}
      title={title}
      text={t('checks.scope')}
      actions={action && [action]}
    />
  );
}
