import { cropsCalled } from '@notebook/domain/crops/crops';
import type { Cover, IrrigationSystem, Planting } from '@notebook/domain/farms/plot';
import { foldText } from '@notebook/domain/values/text';

// Each reads one cell as people fill it in, and gives undefined for what it does not understand.

/** Without the full stop that people leave after "Secano." or "Sec.". */
function wordIn(text: string): string {
  return foldText(text.normalize('NFKC')).replace(/\.$/, '');
}

function firstMatch<Value>(text: string, choices: [RegExp, Value][]): Value | undefined {
  return choices.find(([pattern]) => pattern.test(wordIn(text)))?.[1];
}

const yes = /^(si|s|x|yes|y|true|verdadero|1)$/;
const no = /^(no|n|false|falso|0|-|)$/;

export function readYesOrNo(text: string): boolean | undefined {
  return firstMatch(text, [
    [yes, true],
    [/^(eco|organic|ae$)/, true],
    [no, false],
    [/^conven/, false],
  ]);
}

export function readIrrigation(
  text: string,
  heading: string,
): Pick<Planting, 'irrigated' | 'irrigationSystem'> | undefined {
  // Under "Regadío" alone, S may be "sí" or "secano".
  if (wordIn(text) === 's' && !/secano|s\W+r|sistema/.test(heading)) return undefined;

  const answer = firstMatch<IrrigationSystem | boolean>(text, [
    [/^(s|sec|secano|dry|rain-?fed)$/, false],
    [no, false],
    [/goteo|drip/, 'drip'],
    [/^gra$|gravedad|gravity|manta|surcos/, 'gravity'],
    [/pivot/, 'mobile-sprinkler'],
    [/micro/, 'micro-sprinkler'],
    [/^(r|reg|loc|asp)$|regadio|localizado|aspersion|irrigated|sprinkler/, true],
    [yes, true],
  ]);
  return answer === undefined
    ? undefined
    : { irrigated: answer !== false, irrigationSystem: typeof answer === 'string' ? answer : null };
}

export function readCover(text: string, heading: string): Cover | undefined {
  if (/^(invernadero|greenhouse)/.test(heading) && yes.test(wordIn(text))) return 'greenhouse';
  return firstMatch<Cover>(text, [
    [/^al$|aire|open/, 'open-air'],
    [no, 'open-air'],
    [/^inv|greenhouse/, 'greenhouse'],
    [/^m$|malla|net/, 'net'],
    [/^bp$|plastico|low cover/, 'low-cover'],
  ]);
}

/** By name or SIEX code, or both, as in "5 - CEBADA". Where it can mean several, the commonest. */
export function readCrop(cell: string): string | null {
  const text = wordIn(cell);
  const spellings = [
    text,
    text.replace(/^\d+\W+/, ''),
    text.replace(/e?s$/i, ''),
    text.replace(/s$/i, ''),
    /^\d+/.exec(text)?.[0] ?? '',
  ];
  return spellings.flatMap((spelling) => cropsCalled(spelling))[0]?.id ?? null;
}
