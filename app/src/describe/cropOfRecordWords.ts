import { plantingName } from '@notebook/domain/crops/crops';
import type { CampaignBody } from '@notebook/domain/farms/campaign';
import type { Plot } from '@notebook/domain/farms/plot';
import { cropOfRecord } from '@notebook/domain/notebook/recordCycles';
import { plotAsKnownIn } from '@notebook/domain/notebook/ledger';
import { waitsOnStubble } from '@notebook/domain/notebook/stubble';
import type { RecordBody } from '@notebook/domain/records/record';

import type { Words } from '../i18n/useWords';

/** Each crop once. */
export function nameCropsOfRecord(
  plots: Plot[],
  record: RecordBody,
  campaign: CampaignBody,
  words: Words,
): string {
  const crops = plots.map((plot) => nameCropOfRecord(plot, record, campaign, words));
  return [...new Set(crops)].join(', ');
}

/** A dressing that waits for a sowing is not the last crop's, so it names that crop's stubble. */
function nameCropOfRecord(
  plot: Plot,
  record: RecordBody,
  campaign: CampaignBody,
  { t, language }: Words,
): string {
  const crop = plantingName(cropOfRecord(plot, record, campaign), language);
  return waitsOnStubble(plotAsKnownIn(campaign, plot), record)
    ? t('plotPage.stubbleOf', { crop })
    : crop;
}
