import type { Plot } from '@notebook/domain/farms/plot';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { useFarmQuery } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { useWords } from '../../i18n/useWords';
import { readBreachesOf } from '../../review/partialBooks';
import { Notice } from '../../ui/Notice';

export function RecordFindings({
  record,
  plots,
}: {
  record: FieldRecord;
  plots: Plot[];
}): ReactNode {
  const words = useWords();

  return useFarmQuery(readBreachesOf, record.farmId, record.id).map((breach, index) => {
    const { title, text } = describeBreach(breach, plots, words);
    return <Notice key={index} tone="error" title={title} text={text} />;
  });
}
