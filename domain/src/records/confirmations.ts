import type { Confirmation } from './envelope';

/** The latest confirmation of each warning that still applies. */
export function standingConfirmations(
  oldestFirst: Confirmation[],
  applying: { code: string }[],
): Confirmation[] {
  const latest = new Map(oldestFirst.map((confirmation) => [confirmation.warning, confirmation]));
  return [...latest.values()].filter(({ warning }) =>
    applying.some(({ code }) => code === warning),
  );
}
