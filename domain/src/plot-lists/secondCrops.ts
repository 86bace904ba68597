import { addDays, type Day } from '../values/day';
import { foldText } from '../values/text';
import type { ListedCrop, ListedRow } from './listReading';
import type { Questions } from './questions';
import { readDay } from './readCells';
import { namesSecondCrop } from './readCrop';
import { readCropCell } from './readPlanting';
import type { PlotRow } from './readPlotRow';

/** The rows that are plots. A row that only gives a plot its second crop is joined to that plot. */
export function joinSecondCrops(rows: PlotRow[], questions: Questions): PlotRow[] {
  const isSecond = rows.map(saysSecondCrop);
  const firstCrops = new Map<string, PlotRow>();
  const latestCrops = new Map<string, PlotRow>();
  const keys = rows.map(keyOf);
  for (const [index, row] of rows.entries()) {
    const key = keys[index] ?? '';
    if (!isSecond[index] && !firstCrops.has(key)) firstCrops.set(key, row);
  }

  return rows.filter((row, index) => {
    const key = keys[index] ?? '';
    // A list may give all its second crops first, or share an enclosure between two plots.
    const plot = key === '' ? undefined : (latestCrops.get(key) ?? firstCrops.get(key));
    if (plot !== undefined && plot !== row && (isSecond[index] || follows(row, plot))) {
      const { listed } = row;
      plot.listed.questionIds.push(
        ...listed.questionIds.filter((id) => !plot.listed.questionIds.includes(id)),
      );
      addLaterCrop(plot, cropOf(listed), questions);
      return false;
    }

    latestCrops.set(key, row);
    const text = row.reader.textOf('secondCrop');
    if (!/^(no|-|)$/i.test(text)) {
      const crop = { ...cropOf(row.listed), ...readCropCell(row.reader, text, null) };
      addLaterCrop(row, { ...crop, variety: '', from: null }, questions);
    }
    return true;
  });
}

function keyOf({ listed, numbers, reader }: PlotRow): string {
  const land = numbers.length > 0 ? [reader.textOf('municipality'), ...numbers].join(':') : '';
  return listed.sigpacRef || land || foldText(listed.name);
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
  const isSameLand = listed.listedName === plot.listed.listedName;
  return isSameLand && listed.from !== null && lastDay !== null && listed.from >= lastDay;
}

function cropOf(row: ListedRow): ListedCrop {
  const { crop, cropText, otherCropName, variety, areaHa, from } = row;
  const { irrigated, irrigationSystem, cover, organic } = row;
  const growing = { irrigated, irrigationSystem, cover, organic };
  return { crop, cropText, otherCropName, variety, areaHa, from, ...growing };
}

function addLaterCrop(plot: PlotRow, later: ListedCrop, questions: Questions): void {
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
      (answer) => ifInOrder(readDay(answer)),
    );
  if (from === null && openIds.length === 0) return;

  listed.questionIds.push(...openIds);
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
