import { useState } from 'react';

import { type FieldErrors, hasErrors } from '../forms/fieldErrors';
import type { Step } from './steps';

/** Counts how often a step's "Next" was refused. A step that Save sent the user to starts refused. */
export function useRefusals(
  step: Step,
  errors: FieldErrors,
  goOn: () => void,
): { refusals: number; next(): void } {
  const [refusals, setRefusals] = useState('isRefused' in step && step.isRefused ? 1 : 0);
  return { refusals, next: () => (hasErrors(errors) ? setRefusals(refusals + 1) : goOn()) };
}
