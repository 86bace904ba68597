import type { PlotList } from '@notebook/domain/api/plotLists';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

const mostListed = 30;

export function ImportProblems({ problems }: Pick<PlotList, 'problems'>): ReactNode {
  const { t } = useWords();
  if (problems.length === 0) return null;

  const count = problems.filter(({ row }) => row > 0).length;
  const lines = problems
    .slice(0, mostListed)
    .map((problem) => (problem.row > 0 ? t('plotImport.row', problem) : problem.message));
  if (problems.length > mostListed) lines.push('…');
  return (
    <Notice
      tone="error"
      title={count > 0 ? t('plotImport.problems', { count }) : undefined}
      text={lines.join('\n')}
    />
  );
}
