import type { ReportTable } from '../tables/reportTable';
import { paper } from './pageStyle';
import { widthOf, wordsOf } from './wrapText';

/** In millimetres. A longer word is broken, so that it cannot take the whole page. */
const longestWord = 45;
const narrowest = 6;

/**
 * The page goes first to figures, dates and codes, then to whole words, and then to the columns' own
 * shares. So a crowded table breaks a long word before it breaks a figure.
 */
export function fitColumns(columns: ReportTable['columns'], rows: string[][]): number[] {
  const claims = columns.map(({ head, width = 0 }, index) => {
    const words = [...new Set(rows.map((cells) => cells[index] ?? ''))].flatMap(wordsOf);
    const figures = Math.max(narrowest, roomFor(words.filter((word) => /\d/.test(word))));
    const wholeWords = Math.max(figures, roomFor(words), roomFor(wordsOf(head), paper.boldness));
    const share = Math.max(wholeWords, width);
    return { figures, wholeWords, share, rest: share * paper.width };
  });

  let widths = columns.map(() => 0);
  for (const turn of ['figures', 'wholeWords', 'share', 'rest'] as const)
    widths = growTowards(
      widths,
      claims.map((claim) => claim[turn]),
    );
  return widths;
}

/** Each by the same part of what it lacks, as far as the page allows. */
function growTowards(widths: number[], wanted: number[]): number[] {
  if (total(wanted) <= paper.width) return wanted;
  const part = (paper.width - total(widths)) / (total(wanted) - total(widths));
  return widths.map((width, index) => width + ((wanted[index] ?? 0) - width) * part);
}

function roomFor(words: string[], boldness = 1): number {
  const ems = words.reduce((widest, word) => Math.max(widest, widthOf(word)), 0);
  // A hair more, so that rounding never leaves the word too wide.
  return Math.min(longestWord, ems * paper.fontSize * boldness + 2 * paper.cellPadding + 0.01);
}

function total(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}
