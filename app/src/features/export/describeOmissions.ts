import type { SiexExport } from '@notebook/domain/siex/buildSiex';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { Words } from '../../i18n/useWords';

export function describeOmissions(
  { omissions, withdrawnCount }: SiexExport,
  { t }: Words,
): string[] {
  return [
    ...(withdrawnCount > 0 ? [t('exporting.withdrawn', { count: withdrawnCount })] : []),
    ...[...groupBy(omissions, (omission) => omission)].map(([omission, { length }]) =>
      t(`exporting.omissions.${omission}`, { count: length }),
    ),
  ];
}
