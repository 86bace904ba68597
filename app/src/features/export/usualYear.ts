import { type Day, yearOf } from '@notebook/domain/values/day';

/**
 * The latest of `years` that has begun and that has entries in at least half as many farms as the
 * busiest, so that January does not export an empty campaign. `busyYears` has each farm's.
 */
export function usualYearOf(busyYears: number[][], years: number[], today: Day): number {
  const begun = years.filter((year) => year <= yearOf(today));
  const farmsIn = (year: number) => busyYears.filter((own) => own.includes(year)).length;
  const most = Math.max(...begun.map(farmsIn));
  return begun.find((year) => farmsIn(year) * 2 >= most) ?? Math.min(...years);
}
