import { addDays, type Day } from '../values/day';
import { groupBy } from '../values/groupBy';
import type { ListedCrop, ListedRow } from './listReading';
import type { Questions } from './questions';
import { namesSecondCrop } from './readCrop';
import { readAnsweredDay, readDay } from './readDay';
import { readCropCell } from './readPlanting';
import type { PlotRow } from './readPlotRow';

/** The rows that are plots. A row that only gives a plot its second crop is joined to that plot. */
export function joinSecondCrops(rows: PlotRow[], questions: Questions): PlotRow[] {
  const seconds = new Set(rows.filter(saysSecondCrop));
  const joined = new Set<PlotRow>();

  for (const row of rows) addCropOfColumn(row, questions);
  for (const [land, alike] of groupBy(rows, landOf)) {
    if (land === '' || alike.length === 1) continue;

    // Two plots may share an enclosure, and a list may give its second crops first.
    const firsts = alike.filter((row) => !seconds.has(row));
    const latestByName = new Map([...firsts].reverse().map((row) => [row.listed.listedName, row]));
    let latest = firsts[0];

    for (const row of alike) {
      const namesake = latestByName.get(row.listed.listedName);
      const plot = seconds.has(row) ? (namesake ?? latest) : namesake;
      if (plot !== undefined && plot !== row && (seconds.has(row) || follows(row, plot))) {
        addLaterCrop(plot, cropOf(row.listed), row.listed.questionIds, questions);
        joined.add(row);
      } else if (!seconds.has(row)) {
        latest = row;
        latestByName.set(row.listed.listedName, row);
      }
    }
  }
  return rows.filter((row) => !joined.has(row));
}

function addCropOfColumn(row: PlotRow, questions: Questions): void {
  const text = row.reader.textOf('secondCrop');
  if (/^(no|ninguno|0|-|)$/i.test(text)) return;

  const openIds: string[] = [];
  const crop = readCropCell({ ...row.reader, ask: questions.askerFor(openIds) }, text, null);
  addLaterCrop(
    row,
    { ...cropOf(row.listed), ...crop, variety: '', from: null },
    openIds,
    questions,
  );
}

function landOf({ listed, numbers, reader }: PlotRow): string {
  const place = numbers.length > 0 ? [reader.textOf('municipality'), ...numbers].join(':') : '';
  return listed.sigpacRef || place || listed.name.toLowerCase();
}

function saysSecondCrop({ reader, listed }: PlotRow): boolean {
  return (
    /^(sec|seg|2|s$)/i.test(reader.textOf('cropOrder')) ||
    reader.read('crop', namesSecondCrop, listed.cropText)
  );
}

function lastDayOf({ reader }: PlotRow): Day | null {
  return reader.read('until', readDay) ?? null;
}

/** It is sown on the same land once the other is over. */
function follows({ listed }: PlotRow, plot: PlotRow): boolean {
  const lastDay = lastDayOf(plot);
  return listed.from !== null && lastDay !== null && listed.from >= lastDay;
}

function cropOf(row: ListedRow): ListedCrop {
  const { crop, cropText, otherCropName, variety, areaHa, from } = row;
  const { irrigated, irrigationSystem, cover, organic } = row;
  const growing = { irrigated, irrigationSystem, cover, organic };
  return { crop, cropText, otherCropName, variety, areaHa, from, ...growing };
}

function addLaterCrop(
  plot: PlotRow,
  later: ListedCrop,
  laterIds: string[],
  questions: Questions,
): void {
  const { listed } = plot;
  const previousDay = (listed.laterCrops.at(-1) ?? listed).from ?? '';
  const ifInOrder = (day: Day | null | undefined) => (day && day > previousDay ? day : undefined);
  const lastDay = lastDayOf(plot);

  const openIds: string[] = [];
  const from =
    ifInOrder(later.from ?? (lastDay && addDays(lastDay, 1))) ??
    questions.askerFor(openIds)(
      {
        meaning: 'from',
        key: `${later.cropText}|${previousDay}`,
        about: later.cropText,
        canBeBlank: true,
      },
      (answer) => ifInOrder(readAnsweredDay(answer)),
    );
  if (from === null && openIds.length === 0) return;

  listed.questionIds = [...new Set([...listed.questionIds, ...laterIds, ...openIds])];
  listed.laterCrops.push({
    ...later,
    from,
    irrigated: later.irrigated ?? listed.irrigated,
    irrigationSystem:
      later.irrigationSystem ?? (later.irrigated === false ? null : listed.irrigationSystem),
    cover: later.cover ?? listed.cover,
    organic: later.organic ?? listed.organic,
  });
}
