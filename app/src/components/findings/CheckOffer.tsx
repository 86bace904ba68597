import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import { countFindings, type FindingCounts } from '@notebook/domain/checks/countFindings';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { Action } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

type Props = { book: CampaignBook; campaignId: string };

/** Before closing or exporting a campaign. It blocks neither. */
export function CheckOffer({ book, campaignId }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const counts = useMemo(() => countFindings(checkNotebook(book), book.records), [book]);
  const place = { farmId: book.farm.id, campaignId };

  return (
    <CheckSummary
      counts={counts}
      action={{ label: t('checks.open'), onPress: () => navigate('NotebookCheck', place) }}
    />
  );
}

export function CheckSummary({
  counts: { breachCount, gapCount },
  action,
}: {
  counts: FindingCounts;
  action?: Action;
}): ReactNode {
  const { t } = useWords();
  if (breachCount + gapCount === 0)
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
