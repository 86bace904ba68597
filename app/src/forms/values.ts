import type { Decimal } from '@notebook/domain/values/decimal';

import type { FieldProps } from '../ui/fields/FieldFrame';
import type { NumberEntry } from '../ui/fields/numberEntry';
import type { FieldErrors } from './fieldErrors';

/** A body as a form holds it, where any number may be missing or half typed. */
export type ValuesOf<Body> = { [Name in keyof Body]: Entry<Body[Name]> };

type Entry<Value> = Value extends Decimal
  ? NumberEntry
  : Value extends number
    ? Value | null
    : Value;

export type BoundField<Value> = Omit<FieldProps<Value>, 'label' | 'hint'>;

export type Fields<Values> = {
  /** The props of one field: `<TextField label={…} {...form.field('name')} />`. */
  field<Name extends keyof Values & string>(name: Name): BoundField<Values[Name]>;
  /** The same, for a choice that can be taken back. */
  optional<Name extends keyof Values & string>(
    name: Name,
  ): BoundField<Values[Name]> & { onClear(): void };
  hasErrorIn(...names: (keyof Values & string)[]): boolean;
  hasErrorOutside(...names: (keyof Values & string)[]): boolean;
};

export function bindFields<Values>(
  values: Values,
  update: (changes: Partial<Values>) => void,
  errors: FieldErrors,
): Fields<Values> {
  function set(name: string, value: unknown): void {
    update({ [name]: value } as Partial<Values>);
  }

  const field: Fields<Values>['field'] = (name) => ({
    fieldName: name,
    value: values[name],
    onChange: (value) => set(name, value),
    error: errors[name],
  });

  return {
    field,
    optional: (name) => ({ ...field(name), onClear: () => set(name, null) }),
    hasErrorIn: (...names) => names.some((name) => errors[name] !== undefined),
    hasErrorOutside: (...names) =>
      Object.keys(errors).some(
        (faulty) => errors[faulty] !== undefined && !names.some((name) => name === faulty),
      ),
  };
}
