import { plantedOn, type Plot } from '@notebook/domain/farms/plot';
import { plotsOf } from '@notebook/domain/records/envelope';
import type { RecordBody } from '@notebook/domain/records/record';

import type { Words } from '../../../i18n/useWords';

/** For the question before deleting a sowing that a planting began with. Empty for any other record. */
export function describeCropLeft(record: RecordBody, plots: Plot[], { t }: Words): string {
  const isSowing = record.type === 'work' && record.task === 'sowing';
  const beganCrop =
    isSowing && plotsOf(record, plots).some((plot) => plantedOn(plot, record.date) === record.date);
  return beganCrop ? t('sowing.cropStays', { place: t('plotHistory.title') }) : '';
}
