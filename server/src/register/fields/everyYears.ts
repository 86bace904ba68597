import { isAmongCrops } from '@notebook/domain/crops/crops';

import { cropsIn } from '../text/cropMentions';
import { type Conditions, type Figure, onlySometimes, statedFigures } from '../text/figures';
import { countPattern, readNumber } from '../text/numbers';
import { lowestOf, type Quoted } from '../text/quoted';

const everyFewYears = new RegExp(String.raw`(?:\bcada |/ ?)(?<years>${countPattern}) anos`, 'g');
/** "At most 1 kg/ha every 3 years" may be spread over the three. */
const ofAnAmount = /^(?!.*\b(aplicacion|vez|ano|campana)\b).*\/ ?ha\b/;
const offTheFarm = /no agricolas/;
const yearlyInstead = /\b(vez|aplicacion) ?(al ano|\/ ?ano|cada 12 meses)/;

export function readEveryYears(column: string, conditions: Conditions): Quoted<number> | null {
  const inColumn = /cada ([2-9]) años/.exec(column)?.[1];
  if (inColumn) return { value: Number(inColumn), quote: column };

  const isLimit = ({ sentence, before, after }: Figure) =>
    ![onlySometimes, offTheFarm].some((words) => words.test(sentence)) &&
    !ofAnAmount.test(before) &&
    !isAmongCrops(conditions.crop, cropsIn(/excepto[^).;]*/.exec(after)?.[0] ?? ''));
  const figures = statedFigures(conditions, everyFewYears, isLimit);
  const shortest = lowestOf(figures, ({ groups }) => readNumber(groups.years ?? ''));
  if (shortest === null || shortest.value < 2) return null;

  const isOneOfTwoWays =
    shortest.sentence.includes('bbch') &&
    conditions.use.some(({ text }) => yearlyInstead.test(text));
  return isOneOfTwoWays ? null : shortest;
}
