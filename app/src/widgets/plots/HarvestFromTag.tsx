import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

/** By plot, the first safe day of harvest, for those where it is still to come. */
export function useHarvestDays(farmId: string): Map<string, Day> {
  void farmId;
  return new Map();
}

export function HarvestFromTag(props: { day: Day | undefined }): ReactNode {
  void props;
  return null;
}
