import type { ReactNode } from 'react';

import { MixStep } from '../../assistant/MixStep';
import { useAssistant } from '../../assistant/useAssistant';
import { readRecord } from '../../database/queries/records';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useDraft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { ApplicationStep } from './ApplicationStep';
import { startTreatment } from './treatmentDraft';

export function TreatmentScreen({ route }: ScreenPropsOf<'Treatment'>): ReactNode {
  const parameters = route.params;
  const { farmId, recordId, repeatOf } = parameters;
  const { t } = useWords();
  const saved = useLiveQuery(readRecord<'treatment'>, 'treatment', recordId);
  const initial = useLiveQuery(startTreatment, parameters, useToday());

  const newTitle = t(repeatOf ? 'treatments.repeat' : 'treatments.new');
  const draft = useDraft({
    title: recordId ? t('treatments.edit') : newTitle,
    farmId,
    editing: saved,
    initial,
  });
  const assistant = useAssistant(draft, { kind: 'treatment', farmId, saved });

  if (assistant.step !== 'review') return <MixStep key={assistant.step} assistant={assistant} />;
  return <ApplicationStep assistant={assistant} draft={draft} parameters={parameters} />;
}
