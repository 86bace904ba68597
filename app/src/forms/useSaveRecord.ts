import { campaignOn } from '@notebook/domain/farms/campaign';
import type { RecordBody } from '@notebook/domain/records/record';

import { useNotebook } from '../database/notebook';
import { readCampaigns } from '../database/queries/farms';
import { type PhotoEdits, savePhotoEdits } from '../database/queries/photos';
import { type Edit, saveRow } from '../database/saveRow';
import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';

type RecordEdit = Edit<RecordBody> & { photos: PhotoEdits };

/** Saves a record with its photos. It names the campaign, which may not be the one on screen. */
export function useSaveRecord(): (edit: RecordEdit) => string {
  const { t } = useWords();
  const notebook = useNotebook();
  const { toast } = useOverlays();

  return ({ photos, ...edit }) => {
    const { farmId, body } = edit;
    const id = saveRow(notebook, 'records', edit);
    savePhotoEdits(notebook, { farmId, subjectTable: 'records', subjectId: id }, photos);

    toast(
      t('records.savedIn', {
        year: campaignOn(readCampaigns(notebook.db, farmId), body.date)?.year,
      }),
    );
    return id;
  };
}
