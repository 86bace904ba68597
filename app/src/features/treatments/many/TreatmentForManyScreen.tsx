import type { ReactNode } from 'react';

import { CropStep } from '../../../assistant/CropStep';
import { mixDraftOptions } from '../../../assistant/mixDraftOptions';
import { MixStep } from '../../../assistant/MixStep';
import { useAssistant } from '../../../assistant/useAssistant';
import { useDraft } from '../../../forms/useDraft';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { ClientsStep } from './ClientsStep';
import { startTreatmentForMany, type TreatmentForManyDraft } from './treatmentForMany';

export function TreatmentForManyScreen(): ReactNode {
  const { t } = useWords();
  const draft = useDraft<TreatmentForManyDraft>({
    title: t('forMany.titles.treatment'),
    farmId: null,
    subject: { table: 'records', part: 'treatment-for-many' },
    ...mixDraftOptions,
    initial: startTreatmentForMany(useToday()),
  });
  const assistant = useAssistant(draft, {
    kind: 'treatment-for-many',
    growing: draft.values.growing,
  });

  if (assistant.step.name === 'review') return <ClientsStep assistant={assistant} draft={draft} />;
  if (assistant.step.name === 'plots')
    return <CropStep assistant={assistant} onChoose={(growing) => draft.update({ growing })} />;
  return <MixStep assistant={assistant} />;
}
