export type Span = { start: number; end: number };

/** A place in a sentence that names something that its figures may be about. */
export type Mention<Subject> = Span & { subject: Subject };

const closeBehind = /^[^\d,;:]{0,35}$/;
const startsAnotherClause = /\b(excepto|salvo)\b|\b[yoe] (en|al|para) (el |la )?$/;
const introducesItsOwnFigure = /^:|^ (sera|seran|es de)\b/;

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/**
 * What each figure is about, or undefined. A sentence puts its subjects either before their figures
 * ("greenhouse 3, open air 10") or after them ("3 in greenhouses, 10 in the open air").
 */
export function subjectsOf<Subject>(
  sentence: string,
  figures: Span[],
  mentions: Mention<Subject>[],
): (Subject | undefined)[] {
  const [firstFigure] = figures;
  const subjectsLead = mentions.some((mention) => mention.end <= (firstFigure?.start ?? 0));
  const trailing = figures.map((figure) => {
    const mention = mentionBehind(sentence, figure, mentions);
    return subjectsLead && !isBracketed(sentence, mention) ? undefined : mention;
  });

  return figures.map((figure, index) => {
    const previous = mentions.findLast((mention) => mention.end <= figure.start);
    const leading = trailing.includes(previous) ? undefined : previous;
    return (trailing[index] ?? leading)?.subject;
  });
}

function mentionBehind<Found extends Span>(sentence: string, figure: Span, mentions: Found[]) {
  const next = mentions.find((mention) => mention.start >= figure.end);
  if (next === undefined || introducesItsOwnFigure.test(sentence.slice(next.end))) return undefined;

  const gap = sentence.slice(figure.end, next.start);
  return closeBehind.test(gap) && !startsAnotherClause.test(gap) ? next : undefined;
}

function isBracketed(sentence: string, mention: Span | undefined): boolean {
  return mention !== undefined && sentence[mention.end] === ')';
}
