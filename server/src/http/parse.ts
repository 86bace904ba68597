import { type ArkErrors, type } from 'arktype';

import { ApiError } from './errors';

const longestSummary = 500;

/** Checks a request's body, query or params. A malformed one is refused, naming its fields. */
export function parse<Shape extends type.Any>(shape: Shape, input: unknown): Shape['infer'] {
  const parsed: Shape['infer'] | ArkErrors = shape(input);
  if (parsed instanceof type.errors) throw new ApiError('invalid-request', summarise(parsed));
  return parsed;
}

export function summarise(errors: ArkErrors): string {
  return errors.summary.slice(0, longestSummary);
}
