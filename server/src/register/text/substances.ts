import { foldText } from '@notebook/domain/values/text';

/** Labels spell a substance in several ways, such as "oxatiapiprolin" and "oxathiapiprolin". */
const lettersThatAgree = 4;

/** Those of a product's substances that a folded text names. */
export function substancesIn(text: string, substances: string[]): string[] {
  const words = text.match(/[a-z]{6,}/g) ?? [];
  return substances.filter((substance) => {
    const beginning = foldText(substance).slice(0, lettersThatAgree);
    return words.some((word) => word.startsWith(beginning));
  });
}
