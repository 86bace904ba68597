import type { PlotCrops } from '@notebook/domain/farms/plot';
import { kindOfJob, type Parts } from '@notebook/domain/records/job';
import type { RecordBody, RecordType } from '@notebook/domain/records/record';

import { summaryOfRecord } from '../../describe/summaryOfRecord';
import type { Words } from '../../i18n/useWords';
import { recordLooks } from '../../ui/recordLooks';
import { jobKinds } from './jobKinds';

type Description = { look: (typeof recordLooks)[RecordType]; title: string; summary: string };

/** How a job or an ordinary record is named, in a list and on its page. */
export function describeEntry(
  parts: Parts<RecordBody>,
  words: Words,
  plots: PlotCrops[] = [],
): Description {
  const kind = kindOfJob(parts);
  if (kind !== null) {
    const { look, title, summary } = jobKinds[kind];
    return { look, title: title(words), summary: summary(parts, words, plots) };
  }

  const [record] = parts;
  return {
    look: recordLooks[record.type],
    title: words.t(`terms.recordTypes.${record.type}`),
    summary: summaryOfRecord(record, words, plots),
  };
}
