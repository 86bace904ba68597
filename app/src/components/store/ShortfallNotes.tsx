import { type PlannedJob, shortfallOf } from '@notebook/domain/stock/shortfall';
import type { Stock } from '@notebook/domain/stock/stock';
import type { Use } from '@notebook/domain/stock/uses';
import type { ReactNode } from 'react';

import { describeHeld } from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

type Props = { stock: Stock; uses: Use[]; job: PlannedJob };

/** Says where the job needs more than the store has left. It stops nothing: the store may be behind. */
export function ShortfallNotes({ stock, uses, job }: Props): ReactNode {
  const words = useWords();

  return uses
    .flatMap((use) => shortfallOf(stock, use, job) ?? [])
    .map(({ item, needed, left }, place) => (
      <Notice
        key={place}
        icon="warehouse"
        text={words.t(Number(left) > 0 ? 'inStore.short' : 'inStore.noneLeft', {
          name: item.name,
          needed: describeHeld(needed, item.measure, words),
          left: describeHeld(left, item.measure, words),
        })}
      />
    ));
}
