import { marksOf, type StockMark } from '@notebook/domain/stock/marks';
import type { StockItem } from '@notebook/domain/stock/stock';
import type { ReactNode } from 'react';

import { useRegistrations } from '../../catalogue/useRegistrations';
import { describeStockMark } from '../../describe/describeStockMark';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';

/** Tags for an item that is withdrawn, or whose authorisation or lot runs out. As a rule, none. */
export function StockMarks({ stocked }: { stocked: StockItem }): ReactNode {
  const { kind, code } = stocked.item;
  const registrations = useRegistrations(kind === 'product' ? [code] : []);
  const today = useToday();

  return marksOf(stocked, registrations, today).map((mark) => (
    <StockMarkTag key={mark.kind} mark={mark} />
  ));
}

export function StockMarkTag({ mark }: { mark: StockMark }): ReactNode {
  const words = useWords();

  return (
    <Tag
      tone={mark.isPast ? 'error' : 'warning'}
      icon={mark.isPast ? 'cancel' : 'calendar-alert'}
      label={describeStockMark(mark, words)}
    />
  );
}
