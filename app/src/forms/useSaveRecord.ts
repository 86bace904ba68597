import { campaignOn } from '@notebook/domain/farms/calendar';
import type { RecordBody } from '@notebook/domain/records/record';

import { useLocalData } from '../database/localData';
import { readCalendar } from '../database/queries/campaigns';
import { type PhotoEdits, savePhotoEdits } from '../database/queries/photos';
import { type Edit, saveRow } from '../database/saveRow';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

type RecordEdit = Edit<RecordBody> & { photos: PhotoEdits };

/** Saves a record with its photos. It names the campaign, which may not be the one on screen. */
export function useSaveRecord(): (edit: RecordEdit) => string {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();

  return ({ photos, ...edit }) => {
    const { farmId, body } = edit;
    const id = saveRow(local, 'records', edit);
    savePhotoEdits(local, { farmId, subjectTable: 'records', subjectId: id }, photos);

    toast(
      t('records.savedIn', {
        year: campaignOn(readCalendar(local.db, farmId), body.date).year,
      }),
    );
    return id;
  };
}
