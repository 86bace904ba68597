import { type Conditions, figuresIn } from '../text/figures';
import { periodPattern, toDays } from '../text/periods';
import { highestOf, type Quoted } from '../text/quoted';

/** A substance, and how its label names the other. */
const opposites: [RegExp, RegExp][] = [
  [/^azufre/i, /\baceites\b|aceite mineral/],
  [/^aceite/i, /azufre/],
];

export function readSulphurOilGap({ use, product, substances }: Conditions): Quoted<number> | null {
  const [, other] = opposites.find(([own]) => substances.some((name) => own.test(name))) ?? [];
  if (other === undefined) return null;

  const gaps = [use, product]
    .flatMap((sentences) => figuresIn(sentences, periodPattern))
    .filter(({ sentence }) => other.test(sentence));
  return highestOf(gaps, ({ groups }) => toDays(groups.to ?? '', groups.unit));
}
