import { signatureOf, signingOn } from '@notebook/domain/recommendations/signing';
import type { TreatmentBody } from '@notebook/domain/records/treatment';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';

import { editedBy } from '../../assistant/mixFacts';
import type { Assistant } from '../../assistant/useAssistant';
import { useMembers } from '../../components/farms/useMembers';
import { useSigner } from '../../components/treatments/useSigner';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { describeFinding } from '../../describe/findingWords';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import type { Draft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSaveRecord } from '../../forms/useSaveRecord';
import { useSlips } from '../../forms/useSlips';
import { useWarnings } from '../../forms/useWarnings';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { parseTreatment, type TreatmentDraft, type TreatmentParameters } from './treatmentDraft';

/** The last step's fields, and the saving of the treatment with all that follows from it. */
export function useTreatmentForm(
  draft: Draft<TreatmentDraft>,
  assistant: Assistant,
  parameters: TreatmentParameters,
): Form<TreatmentDraft> {
  const { farmId, recordId } = parameters;
  const words = useWords();
  const local = useLocalData();
  const details = useSigner();
  const { members } = useMembers(farmId);
  const signer = details && signingOn(details, members, local.userId);
  const isDayOpen = useCampaignGuard(farmId);
  const today = useToday();
  const machine = useRow('machines', draft.values.machineId);
  const confirmSlips = useSlips();
  const confirmWarnings = useWarnings();
  const saveRecord = useSaveRecord();

  return useDraftForm<TreatmentDraft, TreatmentBody>(draft, {
    shape: (values) => parseTreatment(values, assistant, machine),

    async ask(body) {
      if (!(await isDayOpen(body.date))) return null;
      const { around, purpose } = assistant;
      const slips = slipsInRecord(body, { today, plots: around.plots, edited: editedBy(purpose) });
      if (!(await confirmSlips(slips))) return null;

      const applying = checkTreatment(body, around).warnings;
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
