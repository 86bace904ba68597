import type { SafetyDays } from '@notebook/domain/catalogue/release';
import { highest } from '@notebook/domain/values/extremes';

import { type Conditions, figuresIn } from '../text/figures';
import { periodPattern, toDays } from '../text/periods';

const livestockEntry = /entrada de.{0,15}(ganado|animales)|\bpast(ar|e|en|oreo|orear)\b/;
const safetyIntervalIsForLivestock = /plazo de seguridad se refiere/;

export function readGrazingDays(conditions: Conditions, safetyDays: SafetyDays): number | null {
  const sentences = [...conditions.use, ...conditions.product].filter(({ text }) =>
    livestockEntry.test(text),
  );
  const days = figuresIn(sentences, periodPattern).map(({ groups }) =>
    toDays(groups.to ?? '', groups.unit),
  );

  const isSafetyInterval = sentences.some(({ text }) => safetyIntervalIsForLivestock.test(text));
  if (isSafetyInterval && typeof safetyDays === 'number') days.push(safetyDays);
  return highest(days);
}
