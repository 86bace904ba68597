import { signingOn } from '@notebook/domain/recommendations/signing';
import { standingConfirmations } from '@notebook/domain/records/confirmations';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';
import { aroundOnly } from '@notebook/domain/treatments/pass';

import { savedPartsOf } from '../../assistant/mixFacts';
import type { Assistant } from '../../assistant/useAssistant';
import { useMembers } from '../../components/farms/useMembers';
import { useSigner } from '../../components/treatments/useSigner';
import { useLocalData } from '../../database/localData';
import { useRow } from '../../database/useLiveQuery';
import { findNitrogenWarnings } from '../../forms/findNitrogenWarnings';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import type { Draft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSaveJob } from '../../forms/useSaveRecord';
import { useSlips } from '../../forms/useSlips';
import { useWarnings, type Warnings } from '../../forms/useWarnings';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { questionsOn, slipsInPass } from './passWarnings';
import { signPass } from './signPass';
import {
  parsePass,
  type PassPart,
  type TreatmentDraft,
  type TreatmentParameters,
} from './treatmentDraft';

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
  const saveJob = useSaveJob();

  return useDraftForm<TreatmentDraft, PassPart[]>(draft, {
    shape: (values) => parsePass(values, assistant, machine),

    async ask(parts) {
      if (!(await isDayOpen(draft.values.date))) return null;
      if (!(await confirmSlips(slipsInPass(parts, assistant, today)))) return null;

      const { around, purpose } = assistant;
      const nitrogen = findNitrogenWarnings(
        local.db,
        { farmId, parts, edited: savedPartsOf(purpose) },
        words,
      );
      const warningsOf = (part: PassPart): Warnings['applying'] =>
        part.type === 'treatment'
          ? checkTreatment(part, aroundOnly(around, part.plotIds)).warnings
          : nitrogen.applying;
      const toAsk = [...questionsOn(parts, assistant, words), ...nitrogen.toAsk];
      const confirmed = await confirmWarnings(
        { applying: parts.flatMap(warningsOf), toAsk },
        draft.values.confirmations,
      );
      return (
        confirmed &&
        parts.map((part) => ({
          ...part,
          confirmations: standingConfirmations(confirmed, warningsOf(part)),
        }))
      );
    },

    save(parts, baseRevision) {
      const { photos, signs } = draft.values;
      const ids = saveJob({ farmId, id: recordId, baseRevision, parts, photos });
      if (signs && signer) signPass(local, ids, signer);
    },
  });
}
