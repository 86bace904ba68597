import { cropsCalled } from '../crops/crops';
import { foldText } from '../values/text';

const secondCrop = /\b(2\.?[ao]?|2d[ao]|segund[ao]|second|2nd) (cosecha|cultivo|crop)\b/;
const turnOrAge =
  /\b(\d+\.?[a-z]{0,2}|primer[ao]?|segund[ao]|second) (cosecha|cultivo|crop|anos?)\b/;
const code = /^\d+\b|\b\d+(?=\)$)/;

/** By name or SIEX code, or both, as in "5 - CEBADA". Where it can mean several, the commonest. */
export function readCrop(word: string): string | undefined {
  const rest = word.replace(turnOrAge, '');
  const name = rest
    .replace(code, '')
    .replace(/^\W+|\W+$/g, '')
    .replace(/^de | (de|en)$/g, '');
  const spellings = [word, name, name.replace(/e?s$/, ''), name.replace(/s$/, '')];
  const [named] = spellings.filter((spelling) => /[a-z]/.test(spelling)).flatMap(cropsCalled);
  if (named !== undefined) return named.id;

  // A number before other words may be the list's own numbering, so the words must agree with it.
  const firstWord = name.split(/\W/)[0];
  return cropsCalled(code.exec(rest)?.[0] ?? '').find((crop) =>
    name === '' ? /^\d+$/.test(word) : foldText(crop.name.es).split(' ')[0] === firstWord,
  )?.id;
}

export function namesSecondCrop(word: string): boolean {
  return secondCrop.test(word);
}
