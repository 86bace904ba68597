import type { Farm } from '@notebook/domain/farms/farm';
import type { Plot } from '@notebook/domain/farms/plot';
import type { Envelope } from '@notebook/domain/records/envelope';
import type { RecordOf, RecordType } from '@notebook/domain/records/record';
import type { Language } from '@notebook/domain/values/language';

import type { PhotoEdits } from '../../../database/queries/photos';
import type { ValuesOf } from '../../../forms/values';
import type { AreaValues } from './area';

/** What every record's form holds. */
export type SharedValues = Envelope & AreaValues & { photos: PhotoEdits };

/** A type's own fields as its form holds them. Those named in `Unchosen` start with no choice. */
export type OwnValues<Body, Unchosen extends keyof Body = never> = ValuesOf<
  Omit<Body, keyof Envelope | 'type' | Unchosen>
> & { [Name in Unchosen]: Body[Name] | null };

/** What a body depends on beside the form's values. `plots` are the chosen ones. */
export type FormSetting = { plots: Plot[]; language: Language };

/** How one type's form starts, changes and ends, with no screen. */
export type RecordModel<Type extends RecordType, Own> = {
  type: Type;
  /** A new record's own fields, given the farm's latest of the type to take defaults from. */
  blank(last: RecordOf<Type> | undefined, farm: Farm | null): Own;
  /** The values that a saved record opens with, where they are not simply its fields. */
  open?(record: RecordOf<Type>): Partial<Own>;
  /** What "Repeat" must not copy. */
  notRepeated?: Partial<Own & SharedValues>;
  /** The same, for what lies inside one of its values. */
  repeat?(values: Own): Partial<Own>;
  /** The fields that a body leaves out while they are empty. */
  optional?: (keyof Own & string)[];
  /** The values that are no part of the body. */
  notSaved?: (keyof Own & string)[];
  /** The values that a draft's merge must not part. */
  together?: (keyof Own & string)[][];
  /** What an edit holds in place of the record's own values. */
  reopen?(values: Own & SharedValues, plots: Plot[]): Partial<Own>;
  /** What must change along with some changes, so that no value takes on another meaning. */
  follow?(values: Own, changes: Partial<Own>): Partial<Own>;
  /** What is saved in place of the values held: what is derived, and a blank for each hidden field. */
  settle?(values: Own & SharedValues, setting: FormSetting): Partial<Own>;
};
