import type { Setting } from '@notebook/domain/catalogue/release';

import { type Mention, spanOf } from './mentions';

const openAir = /aire libr?e|campo abierto|(?:^|\buso |\ben )campo\b|\b(?:de|en) exterior(?:es)?\b/;
const greenhouse = /invernaderos?|\binv\b|cultivos? protegidos?|bajo abrigo/;

const eitherSetting = `(?:${openAir.source}|${greenhouse.source})`;
const joiner = String.raw`(?: \([^()]*\))?(?:,| [yeo]| y/o| como| ?/| o de [^.;:]*?) ?(?:en |al |el )?`;
export const settingList = new RegExp(
  `(?<list>${eitherSetting}(?:${joiner}${eitherSetting})*)`,
  'g',
);

/** "Open air and greenhouse" is one mention, whose subject is null. */
export function settingMentions(text: string): Mention<Setting | null>[] {
  return [...text.matchAll(settingList)].map((match) => ({
    ...spanOf(match),
    subject: onlySettingIn(match[0]),
  }));
}

/** The one setting that the text names. Null if it names both, or neither. */
export function onlySettingIn(text: string): Setting | null {
  if (openAir.test(text) === greenhouse.test(text)) return null;
  return openAir.test(text) ? 'open-air' : 'greenhouse';
}
