import type { ReactNode } from 'react';

import { readPlots } from '../../database/queries/farms';
import { readBreachesOf } from '../../database/queries/reviews';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { describeBreach } from './describeBreach';

export function RecordFindings({
  farmId,
  recordId,
}: {
  farmId: string;
  recordId: string;
}): ReactNode {
  const words = useWords();
  const plots = useLiveQuery(readPlots, farmId);

  return useLiveQuery(readBreachesOf, farmId, recordId).map((breach, index) => {
    const { title, text } = describeBreach(breach, plots, words);
    return <Notice key={index} tone="error" title={title} text={text} />;
  });
}
