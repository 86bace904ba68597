import { type } from 'arktype';

import { fieldErrorsOf } from '../../../forms/fieldErrors';
import { bindFields, type BoundField, type Fields } from '../../../forms/values';
import type { Words } from '../../../i18n/useWords';

/** The fields of an object that is one value of a form. Their errors show once the whole is in error. */
export function bindPart<Part extends object>(
  { value, onChange, error }: BoundField<Part>,
  shape: (part: Part) => unknown,
  words: Words,
): Fields<Part> {
  const parsed = error === undefined ? null : shape(value);
  const errors = parsed instanceof type.errors ? fieldErrorsOf(parsed, words) : {};
  return bindFields(value, (changes) => onChange({ ...value, ...changes }), errors);
}
