import type { ListedPlot, PlotList } from '@notebook/domain/api/plotLists';
import type {
  AskedMeaning,
  ListedRow,
  ListReading,
  Question,
} from '@notebook/domain/plot-lists/listReading';
import type { Decimal } from '@notebook/domain/values/decimal';

import type { PlotListWords } from './wording';

type Problem = PlotList['problems'][number];

/** A plot can go without these, and nothing false is then said of it. */
const dispensable: AskedMeaning[] = ['crop', 'municipality', 'landUse', 'from'];

/** A reading for a caller who cannot be asked: a row with an open question is a problem instead. */
export function listPlots(
  { sheets, rows, questions }: ListReading,
  words: PlotListWords,
): Pick<PlotList, 'plots' | 'problems'> {
  const read = sheets.filter(({ isRead }) => isRead);
  if (!read.some(({ hasAreas }) => hasAreas)) {
    const isEmpty = read.length === 0 && sheets.some((sheet) => sheet.hasAreas && !sheet.hidden);
    return {
      plots: [],
      problems: [{ row: 0, message: isEmpty ? words.noRows : words.noHeadings }],
    };
  }

  const byId = new Map(questions.map((question) => [question.id, question]));
  const plots: ListedPlot[] = [];
  const problems: Problem[] = [
    ...sheets
      .filter(({ listsPlots, isRead, hidden }) => listsPlots && !isRead && !hidden)
      .map(({ name }) => words.otherSheet(name)),
    ...questions.flatMap((question) => noticeOf(question, words) ?? []),
  ].map((message) => ({ row: 0, message }));

  for (const row of rows) {
    const open = row.questionIds.flatMap((id) => byId.get(id) ?? []);
    const obstacle = open.find(({ meaning }) => !dispensable.includes(meaning));
    if (obstacle !== undefined) {
      const sheet = read.length > 1 ? `${sheets[row.sheet]?.name}: ` : '';
      problems.push({ row: row.row, message: sheet + messageOf(obstacle, words) });
    } else if (row.areaHa !== null) {
      plots.push(plotOf(row, row.areaHa));
    }
  }
  return { plots, problems };
}

function noticeOf({ meaning, text, about, answer }: Question, words: PlotListWords): string | null {
  if (answer !== null) return null;
  if (meaning === 'municipality' && text !== '') return words.unknownPlace(text.slice(0, 60));
  if (meaning === 'from' && about !== '') return words.undatedCrop(about);
  const isLeftOut = meaning === 'from' || meaning === 'landUse';
  return isLeftOut ? words.wrong(words.fields[meaning], text.slice(0, 60)) : null;
}

function messageOf(question: Question, words: PlotListWords): string {
  const { meaning, choices, isSplit } = question;
  const text = question.text.slice(0, 60);
  const isArea = meaning === 'areaHa' || meaning === 'sigpacAreaHa';

  if (isSplit) return words.strayCells;
  if (text === '') return words.missing(words.fields[meaning]);
  if (isArea && choices.length > 1) return words.ambiguous(text, choices);
  if (isArea && (choices.length === 1 || /^-\d|^[0.,]+$/.test(text))) return words.areaRange(text);
  return words.wrong(words.fields[meaning], text);
}

function plotOf(row: ListedRow, areaHa: Decimal): ListedPlot {
  const { name, crop, cropText, variety, irrigationSystem, outline, isFarmland } = row;
  const { sigpacRef, cadastralRef, landUse, sigpacAreaHa } = row;
  return {
    name,
    areaHa,
    crop,
    cropText,
    variety,
    sigpacRef,
    sigpacAreaHa,
    landUse,
    cadastralRef,
    irrigated: row.irrigated ?? false,
    irrigationSystem,
    cover: row.cover ?? 'open-air',
    organic: row.organic ?? false,
    nitrateZone: row.nitrateZone ?? false,
    plantedOn: row.from,
    laterCrops: row.laterCrops.flatMap(({ from, crop, cropText, variety, ...later }) =>
      from === null ? [] : { from, crop, cropText, variety, areaHa: later.areaHa ?? areaHa },
    ),
    outline,
    isFarmland,
    row: row.row,
  };
}
