import { type PlannedRow, savesAnything } from '@notebook/domain/plot-lists/planImport';
import { sum } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function ImportSummary({ plan }: { plan: PlannedRow[] }): ReactNode {
  const { t, format } = useWords();
  if (plan.length === 0)
    return (
      <Notice tone="warning" title={t('plotImport.noRows')} text={t('plotImport.noRowsText')} />
    );

  const ticked = plan.filter((planned) => planned.ticked);
  const areas = ticked.flatMap((planned) => (planned.kind === 'new' ? planned.facts.areaHa : []));
  const matched = ticked.filter(({ kind }) => kind === 'matched');
  const updatedCount = matched.filter(savesAnything).length;
  const waitingCount = ticked.length - areas.length - matched.length;
  const counts = [
    ['waitingCount', waitingCount],
    ['updatedCount', updatedCount],
    ['knownCount', matched.length - updatedCount],
    ['skippedCount', plan.length - ticked.length],
  ] as const;
  const lines = counts.flatMap(([key, count]) =>
    count > 0 ? t(`plotImport.${key}`, { count }) : [],
  );

  return (
    <Notice
      tone={waitingCount > 0 ? 'warning' : 'good'}
      title={joinParts(
        t('plotImport.fresh', { count: areas.length }),
        areas.length > 0 ? format.rounded(sum(areas), 'ha') : '',
      )}
      text={lines.join(' ') || t('plotImport.nothingSaved')}
    />
  );
}
