import { areaOn, type Plot } from '@notebook/domain/farms/plot';
import type { RecordType } from '@notebook/domain/records/record';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import { useRef } from 'react';

import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { readLastOfForm } from '../../database/queries/records';
import { readRow } from '../../database/readRows';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { startingPlotIds } from '../../forms/startingPlotIds';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import { useDraft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSaveRecord } from '../../forms/useSaveRecord';
import { useSlips } from '../../forms/useSlips';
import { useWarnings } from '../../forms/useWarnings';
import type { Fields } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { RecordFormParameters } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { findNewWarnings } from './findNewWarnings';
import type { RecordModel, SharedValues } from './model/recordModel';
import {
  bodyFrom,
  followChanges,
  type Opening,
  refusalsOf,
  startValues,
} from './model/recordValues';

/** What `RecordFrame` shows, and what a type's own fields may need to know of it. */
type Frame = RecordFormParameters & {
  type: RecordType;
  shared: Fields<SharedValues>;
  plots: Plot[];
  /** Of the chosen plots. */
  wholeAreaHa: Decimal;
};

export type RecordForm<Own> = Form<Own & SharedValues> & { frame: Frame };

/** Answers with what tells the user of it. */
type SaveMore = () => () => void;

/** Asks about what is saved along with the record. Answers with that save, or null to stay on the form. */
export type AgreeOnMore<Own> = (values: Own & SharedValues) => Promise<SaveMore | null>;

export function useRecordForm<Type extends RecordType, Own extends object>(
  parameters: RecordFormParameters,
  model: RecordModel<Type, Own>,
  agreeOnMore?: AgreeOnMore<Own>,
): RecordForm<Own> & { submitAnd(leave: (savedId?: string) => void): Promise<void> } {
  const { farmId, recordId, isFurtherTicket } = parameters;
  const recordType: RecordType = model.type;
  const words = useWords();
  const { db } = useLocalData();
  const today = useToday();
  const edited = useRow('records', recordId);
  const isDayOpen = useCampaignGuard(farmId);
  const confirmSlips = useSlips();
  const confirmWarnings = useWarnings();
  const saveRecord = useSaveRecord();
  const saveMore = useRef<SaveMore | null>(undefined);
  const savedId = useRef(recordId);

  const opening = useLiveQuery(readOpening<Type>, model.type, parameters, today);
  const draft = useDraft({
    title: words.t(`terms.recordTypes.${recordType}`),
    farmId,
    subject: { table: 'records', id: recordId, part: recordType },
    firstChoices: ['date', 'plotIds'],
    together: model.together,
    initial: startValues(model, opening),
  });
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: draft.values.plotIds }]);
  const wholeAreaHa = areaOn(plots, draft.values.date);

  const update: typeof draft.update = (changes) =>
    draft.update(followChanges(model, draft.values, changes));
  const following = { ...draft, update };

  const form = useDraftForm(following, {
    shape: (values) => bodyFrom(model, values, { plots, language: words.language }),
    check: (body) => refusalsOf(body, plots, words),
    async ask(body) {
      if (!(await isDayOpen(body.date))) return null;
      if (!(await confirmSlips(slipsInRecord(body, { today, plots, edited })))) return null;
      const confirmations = await confirmWarnings(
        findNewWarnings(db, { farmId, body, edited, isFurtherTicket }, words),
        body.confirmations,
      );
      if (confirmations === null) return null;

      saveMore.current = await agreeOnMore?.(draft.values);
      return saveMore.current === null ? null : { ...body, confirmations };
    },
    save(body, baseRevision) {
      // First, or the log would hold a sowing split among old and new crops, which SIEX then withdraws.
      const tellMore = saveMore.current?.();
      const { photos } = draft.values;
      const isPart = edited?.jobId !== undefined;
      savedId.current = saveRecord({ farmId, id: recordId, baseRevision, body, photos, isPart });
      tellMore?.();
    },
  });

  return {
    ...form,
    submitAnd: (leave) => form.submit(() => leave(savedId.current)),
    frame: { ...parameters, type: recordType, shared: form, plots, wholeAreaHa },
  };
}

export function readOpening<Type extends RecordType>(
  db: Database,
  type: Type,
  { farmId, plotIds, preset, recordId, repeatOf }: RecordFormParameters,
  today: Day,
): Opening<Type> {
  const record = readRow(db, 'records', recordId ?? repeatOf);
  const action = repeatOf ? 'repeat' : 'edit';
  return {
    today,
    farm: readRow(db, 'farms', farmId),
    plotIds: startingPlotIds(db, farmId, today, plotIds),
    preset,
    last: readLastOfForm(db, farmId, type),
    source: record ? { action, record, plots: readCitedPlots(db, [record]) } : undefined,
  };
}

/** Whether "More details" must be open: a field other than these is in error. */
export function needsDetails<Own>(
  form: RecordForm<Own>,
  ...inSight: (keyof Own & string)[]
): boolean {
  return form.frame.plots.length > 0 && form.hasErrorOutside('date', 'areaHa', 'notes', ...inSight);
}

/** Whether any of these fields holds something. */
export function holdsAny<Own>({ values }: RecordForm<Own>, ...names: (keyof Own)[]): boolean {
  return names.some((name) => Boolean(values[name]));
}
