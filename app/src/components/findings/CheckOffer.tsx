import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import { countFindings, type FindingCounts } from '@notebook/domain/checks/countFindings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readCampaignBook } from '../../database/queries/campaignBooks';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import type { Action } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Before closing or exporting a campaign. It blocks neither. */
export function CheckOffer(place: { farmId: string; campaignId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const counts = useFarmQuery(readCounts, place.farmId, place.campaignId);

  return (
    <CheckSummary
      counts={counts}
      action={{ label: t('checks.open'), onPress: () => navigate('NotebookCheck', place) }}
    />
  );
}

function readCounts(db: Database, farmId: string, campaignId: string): FindingCounts {
  const book = readCampaignBook(db, farmId, campaignId);
  return book ? countFindings(checkNotebook(book), book.records) : { breachCount: 0, gapCount: 0 };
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
