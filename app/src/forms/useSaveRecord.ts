import { campaignOn, firstOpenDay } from '@notebook/domain/farms/calendar';
import { partIn } from '@notebook/domain/records/recordParts';

import { useLocalData } from '../database/localData';
import { readCalendar } from '../database/queries/campaigns';
import { type RecordEdit, saveRecord } from '../database/saveRecord';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { useAutumnStartOffer } from './useAutumnStartOffer';
import { useLateDay } from './useLateDay';
import { useTurnScreens } from './useTurnScreens';

/** Saves a record, names its campaign, and turns to it any screen underneath that would not list it. */
export function useSaveRecord(): (edit: RecordEdit) => string {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const turnScreens = useTurnScreens();
  const offerAutumnStart = useAutumnStartOffer();
  const { noteEntry } = useLateDay();

  return (edit) => {
    const { farmId, body } = edit;
    const id = saveRecord(local, edit);
    if (!edit.baseRevision) noteEntry(body.date);

    const calendar = readCalendar(local.db, farmId);
    // A stay of animals may have begun in a closed campaign.
    const campaign = campaignOn(calendar, firstOpenDay(calendar, body.date));
    turnScreens(calendar, (shown) => (partIn(shown, body) ? shown : campaign));
    toast(t('records.savedIn', { year: campaign.year }));
    void offerAutumnStart(calendar, body.date);
    return id;
  };
}
