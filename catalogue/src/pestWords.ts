import { findCommonPest } from '@notebook/domain/catalogue/commonPests';
import { foldText } from '@notebook/domain/values/text';

import type { Target } from './tables';

/** What else people call the pests that have this word in their name. */
const otherWords = new Map(
  Object.entries({
    acaro: 'mite',
    acaros: 'mites',
    antracnosis: 'anthracnose',
    arana: 'spider mite',
    babosas: 'slugs',
    caracoles: 'snails',
    carbon: 'smut',
    chancro: 'canker',
    chinches: 'bugs',
    cochinilla: 'scale',
    coleopteros: 'escarabajos beetles',
    escarabajo: 'beetle',
    gorgojo: 'weevil',
    gramineas: 'grasses',
    mildiu: 'mildeu mildio downy mildew',
    mosca: 'fly',
    moteado: 'scab',
    oidio: 'ceniza cenicilla powdery mildew',
    peronosporaceae: 'mildiu downy mildew',
    polilla: 'moth',
    pulgon: 'aphid',
    pulgones: 'aphids',
    roya: 'rust',
    royas: 'rusts',
  }),
);

/** Its names in Spanish, Latin and English, with a space before each word. */
export function pestSearchTextOf({ pest, pestCode }: Target): string {
  const common = findCommonPest(pestCode)?.name;
  const words = wordsIn(foldText(common ? `${pest} ${common.es} ${common.en}` : pest));
  const others = words.flatMap((word) => otherWords.get(word) ?? []);
  return respell(` ${[...new Set([...words, ...others])].join(' ')}`);
}

/** A pest is found when its search text holds each of these. "Pulgones" finds "pulgón". */
export function pestStemsOf(searchWords: string[]): string[] {
  return wordsIn(searchWords.join(' ')).map(
    (word) => ` ${respell(word).replace(/^(.{3,}?)e?s$/, '$1')}`,
  );
}

function wordsIn(folded: string): string[] {
  return folded.replaceAll('.', '').match(/[a-z0-9]+/g) ?? [];
}

/** Latin as Spanish writes it, so that "botritis" is Botrytis and "fitoftora" is Phytophthora. */
function respell(text: string): string {
  return text.replaceAll('y', 'i').replaceAll('ph', 'f').replaceAll('th', 't');
}
