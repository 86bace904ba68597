import { landUses } from '../codes/landUses';
import { type Cover, covers, type IrrigationSystem, irrigationSystems } from '../farms/plot';
import { foldText } from '../values/text';
import { readTypedNumber } from '../values/typedNumber';

// Each reads a folded cell as people fill it in, and gives undefined for what it does not understand.

/** A column's folded heading and the folded words under it, which may settle what one of them means. */
export type ColumnWords = { heading: string; words: Set<string> };

export const waterings = ['dry', 'irrigated', ...irrigationSystems] as const;
export type Watering = 'dry' | 'irrigated' | IrrigationSystem;

const yes = /^(si|s|x|yes|y|true|verdadero|1|✓|✔)$/;
const no = /^(no|n|false|falso|0|-)$/;

function firstMatch<Value>(word: string, choices: [RegExp, Value][]): Value | undefined {
  return choices.find(([pattern]) => pattern.test(word))?.[1];
}

function readYesOrNo(word: string): boolean | undefined {
  return firstMatch(word, [
    [yes, true],
    [no, false],
  ]);
}

export function readOrganic(word: string, { heading }: ColumnWords): boolean | undefined {
  // Land in conversion already keeps the organic rules.
  const said = firstMatch(word, [
    [/^(produccion |agricultura )?(convenc?|integrad)|^no[nt]?[ -](eco|organic)/, false],
    [/^(produccion |agricultura )?(ecol\w*|eco|bio|organic[oa]?|ae)$|^(en |in )?conversion$/, true],
  ]);
  const asksYesOrNo = !/conven|^(no|sistema|tipo) |^(manejo|certificacion)$/.test(heading);
  return said ?? (asksYesOrNo ? readYesOrNo(word) : undefined);
}

export function readNitrateZone(word: string): boolean | undefined {
  return (
    readYesOrNo(word) ??
    firstMatch(word, [
      [/^(zona )?vulnerable$|^zvn$|^dentro$/, true],
      [/^(zona )?no vulnerable$|^fuera$/, false],
    ])
  );
}

export function readWatering(word: string, column: ColumnWords): Watering | undefined {
  if (column.heading.includes('coef')) {
    const [share] = readTypedNumber(word.replace('%', ''));
    if (share !== undefined) return Number(share) > 0 ? 'irrigated' : 'dry';
  }
  if (word === 's' && isShortForDry(column)) return 'dry';
  if (readYesOrNo(word) !== undefined) return readWateringMark(word, column);
  if (/^(no|sin|non|not)\b|secano.*regadio|regadio.*secano/.test(word))
    return /^(no|sin|non|not)[ -](riego|regad|irrigat)\w*$/.test(word) ? 'dry' : undefined;

  return firstMatch<Watering>(word, [
    [/^(sec|secano|dry|rain-?fed)$/, 'dry'],
    [/goteo|drip/, 'drip'],
    [/^gra$|gravedad|gravity|manta|surcos|inundacion/, 'gravity'],
    [/pivot|aspersion movil/, 'mobile-sprinkler'],
    [/aspersion fija|cobertura/, 'fixed-sprinkler'],
    [/micro/, 'micro-sprinkler'],
    [/nebuliz/, 'fogging'],
    [/^(r|reg|riego|loc|asp)$|regadio|localizado|aspersion|irrigated|sprinkler/, 'irrigated'],
    // No rain falls in one.
    [/^(invernadero|greenhouse)$/, 'irrigated'],
  ]);
}

/** S is "sí" to some and "secano" to others. */
function isShortForYes({ heading, words }: ColumnWords): boolean {
  return /\b(s|si)\W+(n|no)\b/.test(heading) || words.has('n') || words.has('no');
}

function isShortForDry(column: ColumnWords): boolean {
  const namesBoth = /secano.*regadio|regadio.*secano|\bs\W+r\b|\br\W+s\b|explotacion/;
  return column.words.has('r') || (namesBoth.test(column.heading) && !isShortForYes(column));
}

function readWateringMark(word: string, column: ColumnWords): Watering | undefined {
  const asksIfDry = /secano|\bdry\b/.test(column.heading);
  if (asksIfDry && /regadio|riego|irrigat/.test(column.heading)) return undefined;
  if (asksIfDry) return yes.test(word) ? 'dry' : 'irrigated';
  if (word === 's' && !isShortForYes(column)) return undefined;
  return yes.test(word) ? 'irrigated' : 'dry';
}

export function readCover(word: string, { heading }: ColumnWords): Cover | undefined {
  const mark = readYesOrNo(word);
  if (mark !== undefined) {
    if (/^(aire libre|open air)\W*(s\W+n\W*)?$/.test(heading)) return mark ? 'open-air' : undefined;
    if (!mark) return 'open-air';
    return /^(invernadero|greenhouse)(?!.*(aire|open))/.test(heading) ? 'greenhouse' : undefined;
  }
  if (/^(no|sin)\b/.test(word)) return undefined;
  return (
    covers.find((cover) => cover === word) ??
    firstMatch<Cover>(word, [
      [/^al$|\baire\b|^open\b/, 'open-air'],
      [/^inv$|^invernadero|^greenhouse/, 'greenhouse'],
      [/^m$|\bmalla|\bnet(ting)?\b/, 'net'],
      [/^bp$|plastico|low cover/, 'low-cover'],
    ])
  );
}

/** "OV", "OV-OLIVAR" or "Olivar". */
export function readLandUse(word: string): string | undefined {
  const letters = /^[a-z]{2}(?![a-z])/.exec(word)?.[0].toUpperCase();
  return landUses.find(
    ({ code, name }) => code === letters || [name.es, name.en].map(foldText).includes(word),
  )?.code;
}
