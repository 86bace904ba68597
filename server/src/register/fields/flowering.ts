import { type Conditions, type Figure, statedFigures } from '../text/figures';

const forbids = String.raw`\bno (?:se )?(?:(?:debe|puede|podra)\w* )?(?:aplica|trata|utiliza|usa|realiza|efectua)\w*|se prohiben?|\bevit\w+|\bexcepto`;
const inFlower = String.raw`(?:la totalidad del |el |la )?(?:(?:periodo|epoca) (?:de )?)?(?:la |plena )?floracion`;
const banInFlower = new RegExp(
  String.raw`(?:(?:${forbids})(?: [a-z]+){0,6}? (?:durante|en)|\bevit\w+|\bfuera del?) ${inFlower}`,
  'g',
);
/** The weather, or a kind of crop that the catalogue cannot tell. */
const onlyInSomeCases = /\b(si|cuando|meliferos)\b/;
const ofOtherPlants = /^ de (las )?(malas hierbas|adventicias)|entomofila/;

/** The sentence that forbids treating a crop in flower. */
export function readBanInFlower(conditions: Conditions): string | null {
  const isBan = ({ before, after }: Figure) =>
    !onlyInSomeCases.test(before) && !ofOtherPlants.test(after);
  return statedFigures(conditions, banInFlower, isBan)[0]?.quote ?? null;
}
