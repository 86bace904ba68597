import { areaOn } from '@notebook/domain/farms/plot';
import { standingConfirmations } from '@notebook/domain/records/confirmations';
import { matchParts } from '@notebook/domain/records/job';
import { type RecordBody, recordsOfType } from '@notebook/domain/records/record';
import { slipsAdded } from '@notebook/domain/slips/slip';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import { type } from 'arktype';

import { useLocalData } from '../../../database/localData';
import { readCitedPlots } from '../../../database/queries/farms';
import { readJob } from '../../../database/queries/jobs';
import { useLiveQuery } from '../../../database/useLiveQuery';
import { type FieldErrors, fieldErrorsOf } from '../../../forms/fieldErrors';
import { useCampaignGuard } from '../../../forms/useCampaignGuard';
import { useDraft } from '../../../forms/useDraft';
import { useDraftForm } from '../../../forms/useForm';
import { useSaveJob } from '../../../forms/useSaveRecord';
import { useSlips } from '../../../forms/useSlips';
import { useWarnings } from '../../../forms/useWarnings';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { useToday } from '../../../services/useToday';
import { findNewWarnings } from '../findNewWarnings';
import {
  type MeasureFields,
  type MeasureValues,
  nonChemicalModel,
  partsOfMeasure,
  startMeasure,
} from '../model/measureModel';
import { followChanges, refusalsOf } from '../model/recordValues';
import { readOpening, type RecordForm } from '../useRecordForm';

export type MeasureForm = RecordForm<MeasureFields> & {
  /** For each of its records, once Save has been refused. */
  errorsByPart: FieldErrors[];
  /** Which of them it was opened on. */
  openedIndex: number;
};

/** A non-chemical measure's form, which saves a release of several species as one job. */
export function useMeasureForm(parameters: RecordFormParameters): MeasureForm {
  const { farmId, recordId, repeatOf } = parameters;
  const words = useWords();
  const { db } = useLocalData();
  const today = useToday();
  const isDayOpen = useCampaignGuard(farmId);
  const confirmSlips = useSlips();
  const confirmWarnings = useWarnings();
  const saveJob = useSaveJob();

  const source = recordsOfType(useLiveQuery(readJob, recordId ?? repeatOf), 'non-chemical');
  const former = recordId === undefined ? [] : source;
  // An edit on another phone may have removed the part that the route names.
  const opening = useLiveQuery(
    readOpening<'non-chemical'>,
    'non-chemical',
    { ...parameters, recordId: source[0]?.id },
    today,
  );
  const draft = useDraft({
    title: words.t('terms.recordTypes.non-chemical'),
    farmId,
    subject: { table: 'records', id: recordId, part: 'non-chemical' },
    firstChoices: ['date', 'plotIds'],
    together: nonChemicalModel.together,
    initial: startMeasure(opening, source),
  });
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: draft.values.plotIds }]);
  const parse = () => partsOfMeasure(draft.values, { plots, language: words.language });

  async function ask(parts: RecordBody[]): Promise<RecordBody[] | null> {
    const matches = matchParts(former, parts);
    const savings = parts.map((body, index) => ({ farmId, body, edited: matches[index] ?? null }));
    const slips = savings
      .map(({ body, edited }) => slipsInRecord(body, { today, plots, edited }))
      .reduce((all, more) => [...all, ...slipsAdded(all, more)]);
    if (!(await isDayOpen(draft.values.date)) || !(await confirmSlips(slips))) return null;

    const warnings = savings.map((saving) => findNewWarnings(db, saving, words));
    // Its only warning is of being entered twice, and one answer does for the whole job.
    const confirmations = await confirmWarnings(
      {
        applying: warnings.flatMap(({ applying }) => applying),
        toAsk: warnings.flatMap(({ toAsk }) => toAsk).slice(0, 1),
      },
      former.flatMap((part) => part.confirmations),
    );
    if (confirmations === null) return null;
    return parts.map((body, index) => ({
      ...body,
      confirmations: standingConfirmations(confirmations, warnings[index]?.applying ?? []),
    }));
  }

  const update: typeof draft.update = (changes) =>
    draft.update(followChanges(nonChemicalModel, draft.values, changes));
  const form = useDraftForm<MeasureValues, RecordBody[]>(
    { ...draft, update },
    {
      shape() {
        const parts: RecordBody[] = [];
        for (const part of parse()) {
          if (part instanceof type.errors) return part;
          parts.push(part);
        }
        return parts;
      },
      check: (parts) => Object.assign({}, ...parts.map((part) => refusalsOf(part, plots, words))),
      ask,
      save: (parts, baseRevision) =>
        saveJob({ farmId, id: recordId, baseRevision, parts, photos: draft.values.photos }),
    },
  );

  return {
    ...form,
    errorsByPart: (form.refusals > 0 ? parse() : []).map((part) =>
      part instanceof type.errors ? fieldErrorsOf(part, words) : refusalsOf(part, plots, words),
    ),
    openedIndex: former.findIndex(({ id }) => id === recordId),
    frame: {
      ...parameters,
      type: 'non-chemical',
      shared: form,
      plots,
      wholeAreaHa: areaOn(plots, draft.values.date),
    },
  };
}
