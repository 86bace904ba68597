import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { SiexExport } from '@notebook/domain/siex/buildSiex';
import { canBeMended, type Lack } from '@notebook/domain/siex/part';
import { siexGapsOfFarm } from '@notebook/domain/siex/siexGaps';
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

export function describeFarmLacks(book: CampaignBook, { t }: Words): string {
  const list = siexGapsOfFarm(book)
    .map(({ detail }) => t(`checks.details.${detail}`))
    .join(', ');
  return t('exporting.farmLacks', { list });
}

export function describeLacks(lacks: Lack[], { t }: Words): string {
  const list = lacks.map((lack) => t(`exporting.lacks.${lack}`)).join(', ');
  return canBeMended(lacks) ? t('exporting.needs', { list }) : list;
}
