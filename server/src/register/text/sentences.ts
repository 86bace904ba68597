import type { Setting } from '@notebook/domain/catalogue/release';
import { remembered } from '@notebook/domain/values/remembered';
import { foldText } from '@notebook/domain/values/text';

import { type Audience, audienceOf, withoutAmateurRemarks } from './audience';
import { cropMentions } from './cropMentions';
import type { Mention } from './mentions';
import { onlySettingIn, settingMentions } from './settingMentions';

export type Sentence = {
  /** The sentence after `foldText`: in lower case, without accents. */
  text: string;
  /** The sentence as the label writes it. */
  quote: string;
  /** The setting named by the heading above the sentence, such as "En invernadero:". */
  setting: Setting | null;
  settingMentions: Mention<Setting | null>[];
  cropMentions: Mention<string[]>[];
};

type Scope = { setting: Setting | null; audience: Audience | null };
type Scoped = Scope & { text: string; quote: string };

const noScope: Scope = { setting: null, audience: null };

const abbreviation = /\b(vol|m[aá]x|m[ií]n|prof|aplic|aprox|cond|condic)\./gi;
/** A line that was broken in the middle of a sentence. */
const wrappedLine = /(?<=[a-záéíóú,]) *\n(?=[a-záéíóú]{2})/g;
const sentenceEnd = /(?<=\.) *(?=[A-ZÁÉÍÓÚ(*]|- ?[A-Z])/;
/** The second figure of "3 días al aire libre y 7 en invernadero", and the noun that it lacks. */
const bareNumber =
  /\b\d+(?= (?:en|al|para) )(?<=\d (dias|aplicaciones|tratamientos|veces) [^.;]{1,80}(?:,| y) \d+)/g;
/** A closing remark, which the heading before it does not confine. */
const holdsEverywhere = /^en ningun caso/;
/** The stage closes many a line whose last heading is for amateurs. */
const stageAlone = /^(aplicar desde .*\()?bbch \(?[\d -]+\)\.?$/;
const bullet = /^[^\p{L}\d(]+/u;
/** What comes before a crop that no figure is about: an exception, or the reason for a limit. */
const leavesOut = /\b(excepto|no incluye) (tipo )?$|^debido al riesgo(?!.* dosis)/;
const listOfFigures = /: *(\n\s*[•·-]\s*\d.*)+/g;

/**
 * What the conditions tell a professional, without what they tell home gardeners. The same words come
 * up all over the register, since many products are copies of another.
 */
export const sentencesOf = remembered(readSentences);

function readSentences(conditions: string): Sentence[] {
  return tidy(conditions)
    .split(/\n\s*\n/)
    .flatMap(readParagraph)
    .filter((sentence) => sentence.audience !== 'amateur')
    .map(({ text, quote, setting }) => ({
      ...toSentence(withoutAmateurRemarks(text).replace(bareNumber, '$& $1')),
      quote,
      setting,
    }));
}

export function toSentence(text: string): Sentence {
  return {
    text,
    quote: text,
    setting: null,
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
    .replace(wrappedLine, ' ')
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
    for (const written of line.split(sentenceEnd).filter((part) => part.trim() !== '')) {
      const text = foldText(written);
      const quote = written.replace(bullet, '').replace(/\s+/g, ' ').trim();
      sentences.push({ ...scopeOf(text, scope), text, quote });
      scope = scopeAfter(text, scope);
    }
    if (line.trimEnd().endsWith(':')) paragraphScope = scope;
  }
  return sentences;
}

function scopeOf(text: string, inherited: Scope): Scope {
  if (holdsEverywhere.test(text)) return noScope;
  if (stageAlone.test(text)) return { ...inherited, audience: null };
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

/** "En invernadero:", or "(Invernadero)." as a sentence of its own. */
function headingOf(text: string): string {
  return /^[^:\d]{0,80}(?=:)|^\((aire libre|invernadero)\)\.?$/.exec(text)?.[0] ?? '';
}
