import { signatureOf } from '@notebook/domain/recommendations/signing';
import { type TreatmentBody, treatmentShape } from '@notebook/domain/records/treatment';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';

import type { Assistant } from '../../assistant/useAssistant';
import { useSigner } from '../../components/treatments/useSigner';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { describeFinding } from '../../describe/findingWords';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import type { Draft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSaveRecord } from '../../forms/useSaveRecord';
import { useWarnings } from '../../forms/useWarnings';
import { useWords } from '../../i18n/useWords';
import type { TreatmentDraft, TreatmentParameters } from './treatmentDraft';

const bodyShape = treatmentShape.onUndeclaredKey('delete');

/** The last step's fields, and the saving of the treatment with all that follows from it. */
export function useTreatmentForm(
  draft: Draft<TreatmentDraft>,
  assistant: Assistant,
  parameters: TreatmentParameters,
): Form<TreatmentDraft> {
  const { farmId, recordId } = parameters;
  const words = useWords();
  const local = useLocalData();
  const signer = useSigner();
  const isDayOpen = useCampaignGuard(farmId);
  const confirmWarnings = useWarnings();
  const saveRecord = useSaveRecord();

  return useDraftForm<TreatmentDraft, TreatmentBody>(draft, {
    shape: (values) => bodyShape({ ...values, ...assistant.mix }),

    async ask(body) {
      if (!(await isDayOpen(body.date))) return null;
      const applying = checkTreatment(body, assistant.around).warnings;
      const toAsk = assistant
        .judge(body)
        .warnings.map((warning) => describeFinding(warning, words));
      const confirmations = await confirmWarnings({ applying, toAsk }, body.confirmations);
      return confirmations && { ...body, confirmations };
    },

    save(body, baseRevision) {
      const { photos, signs } = draft.values;
      const id = saveRecord({ farmId, id: recordId, baseRevision, body, photos });

      if (signs && signer)
        saveRow(local, 'signatures', { farmId, body: signatureOf({ ...body, id }, signer) });
    },
  });
}
