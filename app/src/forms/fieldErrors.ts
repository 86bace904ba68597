import { isProblem, type Problem } from '@notebook/domain/values/problems';
import type { ArkErrors } from 'arktype';

import type { Words } from '../i18n/useWords';

export type FieldErrors = Partial<Record<string, string>>;

type Issue = ArkErrors['issues'][number];

/** A shape's refusals in people's words, by the field that each belongs under. */
export function fieldErrorsOf(errors: ArkErrors, { t }: Words): FieldErrors {
  return Object.fromEntries(
    errors.issues.map((issue) => [String(issue.path[0]), t(`problems.${problemOf(issue)}`)]),
  );
}

export function hasErrors(errors: FieldErrors): boolean {
  return Object.values(errors).some(Boolean);
}

function problemOf({ message, code, data }: Issue): Problem {
  if (isProblem(message)) return message;
  if (code === 'maxLength') return 'too-long';
  if (typeof data === 'number') return 'out-of-range';
  if (typeof data === 'object' && data !== null && 'typed' in data) return 'not-a-number';
  return 'required';
}
