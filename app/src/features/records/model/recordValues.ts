import type { Farm } from '@notebook/domain/farms/farm';
import { areaOn, type Plot } from '@notebook/domain/farms/plot';
import { longestMdfNumber } from '@notebook/domain/records/nonChemical';
import { impossibleRichness } from '@notebook/domain/records/nutrients';
import {
  type FieldRecord,
  type RecordBody,
  type RecordOf,
  type RecordType,
  shapesByRecordType,
} from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ArkErrors } from 'arktype';
import Big from 'big.js';

import { noPhotoEdits } from '../../../database/queries/photos';
import type { FieldErrors } from '../../../forms/fieldErrors';
import type { Words } from '../../../i18n/useWords';
import type { RecordPreset } from '../../../routes';
import { areaIn, areaToEdit, areaToRepeat } from './area';
import type { FormSetting, RecordModel, SharedValues } from './recordModel';

// The way from opening a record's form to the body that it saves.

export type Opening<Type extends RecordType> = {
  today: Day;
  farm: Farm | null;
  /** The plots that a new record starts on. */
  plotIds: string[];
  preset?: RecordPreset;
  /** The farm's latest record of the type. */
  last?: RecordOf<Type>;
  /** The record to edit or repeat, with its plots. */
  source?: { action: 'edit' | 'repeat'; record: FieldRecord; plots: Plot[] };
};

export function startValues<Type extends RecordType, Own>(
  model: RecordModel<Type, Own>,
  { today, farm, plotIds, preset, last, source }: Opening<Type>,
): Own & SharedValues {
  const fresh = { date: today, notes: '', confirmations: [], photos: noPhotoEdits };
  const blank = { ...model.blank(last, farm), ...fresh, plotIds };
  if (source === undefined) return { ...blank, ...preset };

  const { action, record, plots } = source;
  const copy = { ...blank, ...bodyOf(record), ...model.open?.(record as RecordOf<Type>) };
  return action === 'edit'
    ? { ...copy, ...areaToEdit(record, plots), ...model.reopen?.(copy, plots) }
    : {
        ...copy,
        ...areaToRepeat(record, plots),
        ...fresh,
        ...model.notRepeated,
        ...model.repeat?.(copy),
      };
}

/** The user's changes, with those that follow from them. */
export function followChanges<Type extends RecordType, Own>(
  model: RecordModel<Type, Own>,
  values: Own & SharedValues,
  changes: Partial<Own & SharedValues>,
): Partial<Own & SharedValues> {
  const isPartReplaced = values.repeatedPart && changes.areaHa !== undefined;
  return {
    ...changes,
    ...(isPartReplaced && { repeatedPart: null }),
    ...model.follow?.(values, changes),
  };
}

export function bodyFrom<Type extends RecordType, Own>(
  model: RecordModel<Type, Own>,
  values: Own & SharedValues,
  setting: FormSetting,
): RecordBody | ArkErrors {
  const { photos, repeatedPart, ...fields } = values;
  const shape: (body: unknown) => RecordBody | ArkErrors = shapesByRecordType[model.type];
  const settled = {
    ...fields,
    ...(values.areaHa !== undefined && { areaHa: areaIn(values, setting.plots) }),
    ...model.settle?.(values, setting),
    type: model.type,
  };

  const { optional = [], notSaved = [] }: { optional?: string[]; notSaved?: string[] } = model;
  const saved = Object.entries(settled).filter(
    ([name, value]) => !notSaved.includes(name) && !(optional.includes(name) && isEmpty(value)),
  );
  return shape(Object.fromEntries(saved));
}

function isEmpty(value: unknown): boolean {
  if (Array.isArray(value)) return value.length === 0;
  return typeof value === 'string' ? value.trim() === '' : value === null;
}

/** What a form refuses although the shape allows it. */
export function refusalsOf(body: RecordBody, plots: Plot[], { t, format }: Words): FieldErrors {
  const errors: FieldErrors = {};

  const wholeHa = areaOn(plots, body.date);
  if ('areaHa' in body && new Big(body.areaHa).gt(wholeHa))
    errors.areaHa = t('recordFields.wholeArea', { area: format.exact(wholeHa, 'ha') });

  const richness = body.type === 'fertiliser' ? impossibleRichness(body) : null;
  if (richness !== null)
    errors.compositionUnit = t('recordFields.tooRich', { sum: format.rounded(richness, '%') });

  if (body.type === 'work' && (body.boughtOn ?? body.date) > body.date)
    errors.boughtOn = t('sowing.boughtLate');

  if (body.type === 'non-chemical' && (body.mdfNumber ?? '').length > longestMdfNumber)
    errors.mdfNumber = t('measures.mdfTooLong');

  return errors;
}
