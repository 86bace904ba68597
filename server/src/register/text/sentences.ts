import type { Setting } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';

import { type Audience, audienceOf, withoutAmateurRemarks } from './audience';
import { cropMentions } from './cropMentions';
import type { Mention } from './mentions';
import { onlySettingIn, settingMentions } from './settingMentions';

export type Sentence = {
  /** The sentence after `foldText`: in lower case, without accents. */
  text: string;
  /** The setting named by the heading above the sentence, such as "En invernadero:". */
  setting: Setting | null;
  settingMentions: Mention<Setting | null>[];
  cropMentions: Mention<string[]>[];
};

type Scope = { setting: Setting | null; audience: Audience | null };
type Scoped = Scope & { text: string };

const noScope: Scope = { setting: null, audience: null };

const abbreviation = /\b(vol|m[aá]x|m[ií]n|prof|aplic|aprox|cond|condic)\./gi;
const sentenceEnd = /(?<=\.) *(?=[A-ZÁÉÍÓÚ(*]|- ?[A-Z])/;
/** The second figure of "3 días al aire libre y 7 en invernadero", and the noun that it lacks. */
const bareNumber =
  /\b\d+(?= (?:en|al|para) )(?<=\d (dias|aplicaciones|tratamientos|veces) [^.;]{1,80}(?:,| y) \d+)/g;
const leavesOut = /\b(excepto|no incluye) (tipo )?$/;
const listOfFigures = /: *(\n\s*[•·-]\s*\d.*)+/g;

/** What the conditions tell a professional, without what they tell home gardeners. */
export function sentencesOf(conditions: string): Sentence[] {
  return tidy(conditions)
    .split(/\n\s*\n/)
    .flatMap(readParagraph)
    .filter((sentence) => sentence.audience !== 'amateur')
    .map(({ text, setting }) =>
      toSentence(withoutAmateurRemarks(text).replace(bareNumber, '$& $1'), setting),
    );
}

export function toSentence(text: string, setting: Setting | null = null): Sentence {
  return {
    text,
    setting,
    settingMentions: settingMentions(text),
    cropMentions: cropMentions(text).filter(({ start }) => !leavesOut.test(text.slice(0, start))),
  };
}

/** Drops the full stops that end no sentence, and puts a list of figures back in its sentence. */
export function tidy(text: string): string {
  return text
    .replace(/[–—−]/g, '-')
    .replace(/\bp\. ?s\b\.?/gi, 'PS')
    .replace(/\bp\. ?f\b\.?/gi, 'pf')
    .replace(abbreviation, '$1 ')
    .replace(listOfFigures, (list) => list.replaceAll('\n', '; '));
}

/**
 * A heading applies until the end of its line. One alone on a line covers the rest of the
 * paragraph.
 */
function readParagraph(paragraph: string): Scoped[] {
  const sentences: Scoped[] = [];
  let paragraphScope = noScope;

  for (const line of paragraph.split('\n')) {
    let scope = paragraphScope;
    for (const text of line.split(sentenceEnd).map(foldText).filter(Boolean)) {
      sentences.push({ ...scopeOf(text, scope), text });
      scope = scopeAfter(text, scope);
    }
    if (line.trimEnd().endsWith(':')) paragraphScope = scope;
  }
  return sentences;
}

function scopeOf(text: string, inherited: Scope): Scope {
  if (audienceOf(text) === 'professional') return { ...inherited, audience: 'professional' };
  return { ...inherited, audience: audienceOf(headingOf(text)) ?? inherited.audience };
}

function scopeAfter(text: string, inherited: Scope): Scope {
  const heading = headingOf(text);
  const namesSetting = settingMentions(text).length > 0;
  const namesAudience = audienceOf(text) !== null;
  // "Dose in greenhouses: 2 l/ha" labels one figure. It opens no section.
  const section = /\b(dosis|volumen|vol|intervalo|ps|plazo)\b/.test(heading) ? '' : heading;

  return {
    setting: namesSetting ? onlySettingIn(section) : inherited.setting,
    audience: namesAudience ? audienceOf(section) : inherited.audience,
  };
}

function headingOf(text: string): string {
  return /^[^:\d]{0,80}(?=:)/.exec(text)?.[0] ?? '';
}
