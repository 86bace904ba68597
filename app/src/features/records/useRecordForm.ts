import { areaOn, type Plot } from '@notebook/domain/farms/plot';
import type { Envelope } from '@notebook/domain/records/envelope';
import type { RecordBody, RecordOf, RecordType } from '@notebook/domain/records/record';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ArkErrors } from 'arktype';
import Big from 'big.js';
import { useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { readLatestRecords } from '../../database/queries/records';
import { readRow } from '../../database/readRows';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { startingPlotIds } from '../../forms/startingPlotIds';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import { useDraft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSaveRecord } from '../../forms/useSaveRecord';
import { useSlips } from '../../forms/useSlips';
import { useWarnings } from '../../forms/useWarnings';
import type { Fields, ValuesOf } from '../../forms/values';
import { useWords, type Words } from '../../i18n/useWords';
import type { RecordFormParameters } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { findNewWarnings } from './findNewWarnings';

type Shared = Envelope & { photos: PhotoEdits };

/** A type's own fields as its form holds them. Those named in `Unchosen` start with no choice. */
export type OwnValues<Body, Unchosen extends keyof Body = never> = ValuesOf<
  Omit<Body, keyof Envelope | 'type' | Unchosen>
> & { [Name in Unchosen]: Body[Name] | null };

/** What `RecordFrame` shows, and what a type's own fields may need to know of it. */
export type Frame = RecordFormParameters & {
  type: RecordType;
  shared: Fields<Shared>;
  plots: Plot[];
  /** Of the chosen plots. */
  wholeAreaHa: Decimal;
};

export type RecordForm<Own> = Form<Own & Shared> & { frame: Frame };

type Options<Type extends RecordType, Own> = {
  type: Type;
  shape: (values: unknown) => RecordBody | ArkErrors;
  /** A new record's own fields, given the farm's latest of the type to take defaults from. */
  blank(last: RecordOf<Type> | undefined): Own;
  /** What "Repeat" must not copy. */
  notRepeated?: Partial<Own>;
};

export function useRecordForm<Type extends RecordType, Own extends object>(
  parameters: RecordFormParameters,
  options: Options<Type, Own>,
): RecordForm<Own> {
  const { farmId, recordId } = parameters;
  const recordType: RecordType = options.type;
  const words = useWords();
  const { db } = useLocalData();
  const today = useToday();
  const edited = useRow('records', recordId);
  const isDayOpen = useCampaignGuard(farmId);
  const confirmSlips = useSlips();
  const confirmWarnings = useWarnings();
  const saveRecord = useSaveRecord();

  const [initial] = useState(() => startRecord(db, parameters, options, today));
  const draft = useDraft({
    title: words.t(`terms.recordTypes.${recordType}`),
    farmId,
    subject: { table: 'records', id: recordId, part: recordType },
    firstChoices: ['date', 'plotIds'],
    initial,
  });
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: draft.values.plotIds }]);
  const wholeAreaHa = areaOn(plots, draft.values.date);

  const form = useDraftForm(draft, {
    // An area that is left empty is the whole of the plots. A type with no area ignores it.
    shape: ({ photos, ...values }) =>
      options.shape({ ...values, ...wholeAreaFor(values, wholeAreaHa), type: options.type }),
    check: (body) => ({ areaHa: areaErrorOf(body, wholeAreaHa, words) }),
    async ask(body) {
      if (!(await isDayOpen(body.date))) return null;
      if (!(await confirmSlips(slipsInRecord(body, { today, plots, edited })))) return null;
      const confirmations = await confirmWarnings(
        findNewWarnings(db, { farmId, body, edited }, words),
        body.confirmations,
      );
      return confirmations && { ...body, confirmations };
    },
    save: (body, baseRevision) =>
      saveRecord({ farmId, id: recordId, baseRevision, body, photos: draft.values.photos }),
  });

  return {
    ...form,
    frame: { ...parameters, type: options.type, shared: form, plots, wholeAreaHa },
  };
}

function startRecord<Type extends RecordType, Own>(
  db: Database,
  { farmId, plotIds, recordId, repeatOf }: RecordFormParameters,
  options: Options<Type, Own>,
  today: Day,
): Own & Shared {
  const [last] = readLatestRecords(db, farmId, options.type, 1);
  const fresh = { date: today, notes: '', confirmations: [], photos: noPhotoEdits };
  const blank = {
    ...options.blank(last),
    ...fresh,
    plotIds: startingPlotIds(db, farmId, today, plotIds),
  };

  const source = readRow(db, 'records', recordId ?? repeatOf);
  if (source === null) return blank;
  return { ...blank, ...bodyOf(source), ...(repeatOf ? { ...fresh, ...options.notRepeated } : {}) };
}

function wholeAreaFor(values: object, wholeAreaHa: Decimal): { areaHa?: Decimal } {
  return 'areaHa' in values && values.areaHa === null ? { areaHa: wholeAreaHa } : {};
}

function areaErrorOf(
  body: RecordBody,
  wholeAreaHa: Decimal,
  { t, format }: Words,
): string | undefined {
  const isTooLarge = 'areaHa' in body && new Big(body.areaHa).gt(wholeAreaHa);
  return isTooLarge
    ? t('recordFields.areaTooLarge', { area: format.exact(wholeAreaHa, 'ha') })
    : undefined;
}

/** Whether "More details" must be open: it was asked for, or a field other than these is in error. */
export function needsDetails<Own>(
  form: RecordForm<Own>,
  ...inSight: (keyof Own & string)[]
): boolean {
  const hasHiddenError =
    form.frame.plots.length > 0 && form.hasErrorOutside('date', 'notes', ...inSight);
  return form.frame.details === true || hasHiddenError;
}
