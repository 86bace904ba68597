import type { StockMark } from '@notebook/domain/stock/marks';

import type { Words } from '../i18n/useWords';

export function describeStockMark(mark: StockMark, { t, format }: Words): string {
  if (mark.lastDay === null) return t('inStore.marks.withdrawn');

  const day = format.day(mark.lastDay);
  const when = mark.isPast ? 'Past' : 'Soon';
  return mark.kind === 'lot' && mark.lot !== ''
    ? t(`inStore.marks.namedLot${when}`, { day, lot: mark.lot })
    : t(`inStore.marks.${mark.kind}${when}`, { day });
}
