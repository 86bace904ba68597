import { campaignOn, firstOpenDay } from '@notebook/domain/farms/calendar';
import { isRange } from '@notebook/domain/records/rangeParts';
import { partIn } from '@notebook/domain/records/recordParts';

import { useLocalData } from '../database/localData';
import { readCalendar } from '../database/queries/campaigns';
import { type JobEdit, saveJob, savePart } from '../database/saveJob';
import { type RecordEdit, saveRecord } from '../database/saveRecord';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { useAutumnStartOffer } from './useAutumnStartOffer';
import { useLateDay } from './useLateDay';
import { useTurnScreens } from './useTurnScreens';

/** Saves a record, names its campaign, and turns to it any screen underneath that would not list it. */
export function useSaveRecord(): (edit: RecordEdit & { isPart?: boolean }) => string {
  const local = useLocalData();
  const showSaved = useShowSaved();

  return (edit) => {
    const id =
      edit.id && edit.isPart ? savePart(local, { ...edit, id: edit.id }) : saveRecord(local, edit);
    showSaved({ ...edit, parts: [edit.body] });
    return id;
  };
}

/** The same for a job of one record or several. It answers with the id of each part. */
export function useSaveJob(): (edit: JobEdit) => string[] {
  const local = useLocalData();
  const showSaved = useShowSaved();

  return (edit) => {
    const ids = saveJob(local, edit);
    showSaved(edit);
    return ids;
  };
}

function useShowSaved(): (edit: JobEdit) => void {
  const { t } = useWords();
  const { db } = useLocalData();
  const { toast } = useOverlays();
  const turnScreens = useTurnScreens();
  const offerAutumnStart = useAutumnStartOffer();
  const { noteEntry } = useLateDay();

  return ({ farmId, baseRevision, parts }) => {
    const date = parts
      .map((part) => part.date)
      .sort()
      .at(-1);
    if (date === undefined) return;
    if (!baseRevision) noteEntry(date);

    const calendar = readCalendar(db, farmId);
    // A stay of animals may have begun in a closed campaign.
    const campaign = campaignOn(calendar, firstOpenDay(calendar, date));
    turnScreens(calendar, (shown) =>
      parts.some((part) => partIn(shown, part)) ? shown : campaign,
    );
    const { year } = campaign;
    const range = parts.find(isRange);
    const lastYear = range ? campaignOn(calendar, range.endDate).year : year;
    toast(t(lastYear === year ? 'records.savedIn' : 'records.savedInBoth', { year, lastYear }));
    void offerAutumnStart(calendar, date);
  };
}
