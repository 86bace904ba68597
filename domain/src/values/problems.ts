/** What can be wrong with one value. The shapes raise these, and the app has words for each. */
export const problems = [
  'required',
  'too-long',
  'out-of-range',
  'not-a-number',
  'not-above-zero',
  'not-a-percentage',
  'not-a-day',
  'not-a-time',
  'not-an-email',
  'not-a-server-address',
  'not-https',
  'ends-before-start',
  'over-a-fortnight',
  'area-out-of-range',
  'wrong-tax-id',
  'wrong-cadastral-reference',
  'wrong-sigpac-reference',
  'wrong-register-code',
  'plantings-out-of-order',
  'plot-name-taken',
] as const;

export type Problem = (typeof problems)[number];

export function isProblem(text: string): text is Problem {
  return problems.some((problem) => problem === text);
}

/** For use in a shape's `narrow`: `isValid(value) || refuse(context, 'wrong-tax-id')`. */
export function refuse(
  context: { reject(issue: { message: string; relativePath: string[] }): false },
  problem: Problem,
  field?: string,
): false {
  return context.reject({ message: problem, relativePath: field === undefined ? [] : [field] });
}
