import type { PaperBody } from '../papers/paper';
import type { Day } from '../values/day';
import { type Slip, slipsInPastDay } from './slip';

/** A date in the future may file the paper in a campaign that has not begun. */
export function slipsInPaper(paper: PaperBody, edited: PaperBody | null, today: Day): Slip[] {
  return paper.date === edited?.date ? [] : slipsInPastDay(paper.date, today);
}
