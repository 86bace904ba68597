import { recordsOfType } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { mixDraftOptions } from '../../assistant/mixDraftOptions';
import { MixStep } from '../../assistant/MixStep';
import { trailTo } from '../../assistant/steps';
import { useAssistant } from '../../assistant/useAssistant';
import type { DraftSubject } from '../../database/queries/drafts';
import { readJob } from '../../database/queries/jobs';
import { readTreatmentIdOf } from '../../database/saveRecord';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { useDraft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { ApplicationStep } from './ApplicationStep';
import {
  startTreatment,
  tankOf,
  type TreatmentDraft,
  type TreatmentParameters,
} from './treatmentDraft';

export function TreatmentScreen({ route }: ScreenPropsOf<'Treatment'>): ReactNode {
  const { farmId, recordId, repeatOf, wanted } = route.params;
  const { t } = useWords();
  const subject = useLiveQuery(readSubject, route.params);
  const saved = useLiveQuery(readJob, subject.id);
  const [treatment = null] = recordsOfType(saved, 'treatment');
  const feed = recordsOfType(saved, 'fertiliser').findIndex(({ id }) => id === recordId);
  // Once another phone has applied the recommendation, this form edits that treatment.
  const parameters = { ...route.params, recordId: recordId ?? treatment?.id };
  const initial = useLiveQuery(startTreatment, parameters, useToday(), useUser().id);

  const newTitle = t(repeatOf ? 'treatments.repeat' : 'treatments.new');
  const draft = useDraft<TreatmentDraft>({
    title: recordId ? t('treatments.edit') : newTitle,
    farmId,
    subject,
    ...mixDraftOptions,
    initial,
    openOn:
      wanted &&
      (({ lines }) => ({
        trail: feed < 0 ? trailTo(wanted, lines) : [{ name: 'review' }, { name: 'feed', feed }],
      })),
  });
  const assistant = useAssistant(draft, { kind: 'treatment', farmId, saved });
  const machine = useRow('machines', draft.values.machineId);
  const tankCapacityL = tankOf(draft.values, treatment, machine);
  const incident = useRow('incidents', draft.values.incidentId);
  const trap = useRow('traps', incident?.trapId);

  if (assistant.step.name !== 'review')
    return (
      <MixStep
        assistant={assistant}
        tankCapacityL={tankCapacityL}
        seenPest={trap?.pest ?? incident?.description}
      />
    );
  return (
    <ApplicationStep
      assistant={assistant}
      draft={draft}
      parameters={parameters}
      tankCapacityL={tankCapacityL}
    />
  );
}

/** A recommendation has one treatment, whether it is adjusted or applied as written. */
function readSubject(
  db: Database,
  { recordId, recommendationId }: TreatmentParameters,
): DraftSubject {
  const id = recordId ?? (recommendationId && readTreatmentIdOf(db, recommendationId));
  return { table: 'records', id, part: 'treatment', mayLackRow: recordId === undefined };
}
