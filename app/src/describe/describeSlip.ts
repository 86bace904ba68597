import type { Slip } from '@notebook/domain/slips/slip';

import type { Words } from '../i18n/useWords';

export function describeSlip(slip: Slip, { t, format }: Words): string {
  switch (slip.code) {
    case 'future-day':
      return t('slips.futureDay', { day: format.day(slip.day) });
    case 'distant-day':
      return t('slips.distantDay', { day: format.day(slip.day) });
    case 'absurd-figure':
      return t('slips.absurdFigure', {
        name: t(`slips.quantities.${slip.quantity}`),
        figure: format.exact(slip.value, slip.unit || undefined),
      });
    case 'other-day-count':
      return t('fertigation.copiedDays', { copied: slip.copied, count: slip.count });
    case 'plot-out-of-scale':
      return t('slips.plotOutOfScale', {
        area: format.exact(slip.areaHa, 'ha'),
        largest: format.exact(slip.largestHa, 'ha'),
      });
    case 'plot-name-taken':
      return t('slips.plotNameTaken', { name: slip.name });
    case 'stock-out-of-scale':
      return t('slips.stockOutOfScale', {
        name: slip.item.name,
        amount: format.exact(slip.amount, slip.item.measure),
        area: format.exact(slip.areaHa, 'ha'),
      });
  }
}
