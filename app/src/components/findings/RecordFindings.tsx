import type { Plot } from '@notebook/domain/farms/plot';
import type { Parts } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { useFarmQuery } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { useWords } from '../../i18n/useWords';
import { readBreachesOf } from '../../review/partialBooks';
import type { Database } from '../../services/databases';
import { Notice } from '../../ui/Notice';

type Props = { parts: Parts<FieldRecord>; plots: Plot[] };

/** The breaches of a record, or of every part of a job. One that several parts have is said once. */
export function RecordFindings({ parts, plots }: Props): ReactNode {
  const words = useWords();
  const notices = useFarmQuery(
    readBreachesOfAll,
    parts[0].farmId,
    parts.map(({ id }) => id),
  ).map((breach) => describeBreach(breach, plots, words));
  const distinct = new Map(notices.map((notice) => [`${notice.title} ${notice.text}`, notice]));

  return [...distinct].map(([key, { title, text }]) => (
    <Notice key={key} tone="error" title={title} text={text} />
  ));
}

function readBreachesOfAll(
  db: Database,
  farmId: string,
  ids: string[],
): ReturnType<typeof readBreachesOf> {
  return ids.flatMap((id) => readBreachesOf(db, farmId, id));
}
