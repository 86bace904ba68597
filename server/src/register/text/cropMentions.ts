import { beginningsOf, beginningsOfStems, connectors, cropsByStem, stemOf } from './cropNames';
import { type Mention, type Span, spanOf } from './mentions';

type Name = Mention<string[]> & { stem: string };

const mostWordsInAName = 5;
const partOfAnotherName = /\b(aceite|mosca|polilla|virus|color) (del? )?(las? )?$/;
const withinOneList = /^[ ,/()[\]]*((y|e|o|u|ni|incluid[oa]s?|incluye|en|de|para) )*$/;

/** A list such as "peral, manzano y níspero" is one mention. */
export function cropMentions(text: string): Mention<string[]>[] {
  const lists: Mention<string[]>[] = [];

  for (const { start, end, subject } of namesIn(text)) {
    const list = lists.at(-1);
    if (list && withinOneList.test(text.slice(list.end, start))) {
      list.end = end;
      list.subject = [...list.subject, ...subject];
    } else {
      lists.push({ start, end, subject });
    }
  }
  return lists;
}

export function cropsIn(text: string): string[] {
  return [...new Set(namesIn(text).flatMap((name) => name.subject))];
}

function namesIn(text: string): Name[] {
  const words = [...text.matchAll(/[a-z]+/g)]
    .filter(([word]) => !connectors.includes(word))
    .map(spanOf);
  const names: Name[] = [];

  for (const [index, { start }] of words.entries()) {
    const last = names.at(-1);
    if (last && start < last.end) continue;

    const ahead = words.slice(index, index + mostWordsInAName);
    const name = longestName(text, ahead) ?? (last && shortenedName(text, ahead, last));
    if (name && !partOfAnotherName.test(text.slice(0, start))) names.push(name);
  }
  return names;
}

/** In "trigo blando y duro", the second name borrows its beginning from the first. */
function shortenedName(text: string, words: Span[], last: Name): Name | undefined {
  if (!withinOneList.test(text.slice(last.end, words[0]?.start))) return undefined;
  return beginningsOf(last.stem)
    .map((beginning) => longestName(text, words, `${beginning} `))
    .find((name) => name !== undefined);
}

function longestName(text: string, words: Span[], beginning = ''): Name | undefined {
  const start = words[0]?.start ?? 0;
  let longest: Name | undefined;

  for (const { end } of words) {
    const stem = beginning + stemOf(text.slice(start, end));
    if (!beginningsOfStems.has(stem)) break;
    const subject = cropsByStem.get(stem);
    if (subject) longest = { start, end, subject, stem };
  }
  return longest;
}
