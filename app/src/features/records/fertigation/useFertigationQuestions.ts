import type { Plot } from '@notebook/domain/farms/plot';
import { type DayRange, periodOf } from '@notebook/domain/records/dayRange';
import type { Occasion } from '@notebook/domain/records/envelope';
import { type FieldRecord, type RecordBody, recordsOfType } from '@notebook/domain/records/record';
import { type Slip, slipsAdded } from '@notebook/domain/slips/slip';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import { distinctFindings } from '@notebook/domain/treatments/checkTreatment';
import { sharedDays } from '@notebook/domain/values/period';

import { useLocalData } from '../../../database/localData';
import { readJob } from '../../../database/queries/jobs';
import { findNitrogenWarnings } from '../../../forms/findNitrogenWarnings';
import { useCampaignGuard } from '../../../forms/useCampaignGuard';
import { useSlips } from '../../../forms/useSlips';
import { useWarnings } from '../../../forms/useWarnings';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { useOverlays } from '../../../ui/Overlays';
import { readWatered } from './days';
import { type FertigationValues, outgrownDays } from './fertigationValues';

type Saving = { values: FertigationValues; parts: RecordBody[]; plots: Plot[] };

/** Asks what must be asked before saving. Answers with the parts to save, or null to stay on the form. */
export function useFertigationQuestions(
  farmId: string,
  recordId: string | undefined,
): (saving: Saving) => Promise<RecordBody[] | null> {
  const words = useWords();
  const { t, format } = words;
  const { db } = useLocalData();
  const today = useToday();
  const { confirm } = useOverlays();
  const isDayOpen = useCampaignGuard(farmId);
  const confirmSlips = useSlips();
  const confirmWarnings = useWarnings();

  /** An edit is not asked again about the days that it already shared. */
  async function confirmRecordedDays(
    values: FertigationValues,
    edited: FieldRecord[],
  ): Promise<boolean> {
    const recordedOn = (job: DayRange & Occasion) =>
      readWatered(db, farmId, job.plotIds, periodOf(job));
    const known = [...edited, ...recordsOfType(edited, 'irrigation').flatMap(recordedOn)];
    const days = recordedOn(values)
      .filter((record) => !known.some(({ id }) => id === record.id))
      .map((record) => format.shortDays(sharedDays(periodOf(record), periodOf(values))));

    return (
      days.length === 0 ||
      confirm({
        title: t('fertigation.recordedTitle'),
        text: t('fertigation.recordedText', { days: [...new Set(days)].join(', ') }),
        agreeLabel: t('records.saveAnyway'),
      })
    );
  }

  function slipsOf({ values, parts, plots }: Saving, edited: FieldRecord[]): Slip[] {
    const slipsIn = (all: RecordBody[]) =>
      all.flatMap((part) => slipsInRecord(part, { today, plots, edited: null }));
    const added = distinctFindings(slipsAdded(slipsIn(edited), slipsIn(parts)));
    const outgrown = outgrownDays(values);
    return outgrown ? [{ code: 'other-day-count', ...outgrown }, ...added] : added;
  }

  return async (saving) => {
    const { values, parts } = saving;
    const edited = readJob(db, recordId);
    // A range that a closed campaign has some days of cannot be changed, nor moved out of it.
    for (const { start, end } of [values, ...recordsOfType(edited, 'fertiliser')].map(periodOf))
      if (!(await isDayOpen(start)) || !(await isDayOpen(end))) return null;

    if (!(await confirmSlips(slipsOf(saving, edited)))) return null;
    if (!(await confirmRecordedDays(values, edited))) return null;
    const confirmations = await confirmWarnings(
      findNitrogenWarnings(db, { farmId, parts, edited }, words),
      values.confirmations,
    );
    return confirmations && parts.map((part) => ({ ...part, confirmations }));
  };
}
