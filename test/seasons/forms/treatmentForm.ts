import fc from 'fast-check';

import { anyPick, picked } from '../choices';
import { anyChangeOf, anyFilling, someOf, valuesOf } from './fields';
import {
  areaOnOpening,
  areaShown,
  cropShown,
  days,
  plotsOfOneCrop,
  stageShown,
  today,
  typedOn,
} from './land';

// What the assistant shows, in plain arithmetic. The app's drafts and sums have no part in this.

/** By the unit of its dose, the litres or kilos that a product comes to. */
export const totals = {
  'l/ha': ({ dose, hectares }) => dose * hectares,
  'g/ha': ({ dose, hectares }) => (dose * hectares) / 1000,
  '%': ({ dose, litres }) => (dose * litres) / 100,
  'ml/hl': ({ dose, litres }) => (dose * (litres / 100)) / 1000,
};

export const tanks = { sprayer: '2000', knapsack: '15' };

const spread = {
  date: days,
  plotIds: plotsOfOneCrop,
  areaHa: [null, '0.75', '2'],
  spray: [
    { per: 'hectare', litres: '800' },
    { per: 'hectare', litres: '250' },
    { per: 'job', litres: '1000' },
  ],
};

/** The first value of each is that of an empty field. */
export const details = {
  applicatorId: [null, 'applicator'],
  machineId: [null, ...Object.keys(tanks)],
  sky: [null, 'cloudy'],
  windSpeed: [null, '2'],
  temperatureC: [null, '18'],
  justification: [null, 'threshold'],
  efficacy: [null, 'good'],
  startTime: [null, '07:30'],
  stageCode: [null, '21', '55'],
  drainedOn: [null, '2027-05-18'],
  notes: ['', 'By the gate'],
};

const doses = ['0.5', '2', '150'];

/** Each unit has one product, with these names, and these pests and their safety intervals. */
export const names = ['Sample 25 EC', 'Can 25'];
export const intervals = { aphids: 7, thrips: 28, rust: 14 };

const anyLine = anyFilling({
  doseUnit: Object.keys(totals),
  doseValue: doses,
  productName: names,
  pests: [['aphids'], ['rust'], ['aphids', 'thrips'], ['thrips', 'rust']],
});

/** A product that is added again keeps its line and name, and takes the new pests and dose. */
function plusLine(lines, added) {
  const held = lines.find(({ doseUnit }) => doseUnit === added.doseUnit);
  if (held === undefined) return [...lines, added];

  const pests = [...new Set([...held.pests, ...added.pests])];
  return lines.with(lines.indexOf(held), { ...held, pests, doseValue: added.doseValue });
}

export const anyFirstSheet = fc
  .tuple(anyFilling({ ...spread, ...details }), fc.array(anyLine, { minLength: 1, maxLength: 2 }))
  .map(([fields, lines]) => ({ ...fields, lines: lines.reduce(plusLine, []) }));

export const anyGestures = someOf(
  { weight: 5, arbitrary: fc.record({ typed: anyChangeOf(spread) }) },
  { weight: 2, arbitrary: fc.record({ typed: anyChangeOf(details) }) },
  { weight: 1, arbitrary: fc.record({ added: anyLine }) },
  { weight: 1, arbitrary: fc.record({ pick: anyPick, doseValue: fc.constantFrom(...doses) }) },
  { weight: 1, arbitrary: fc.record({ pick: anyPick, isRemoved: fc.constant(true) }) },
);

/** A mix keeps at least one product. */
export const isPossible = ({ lines }, { isRemoved }) => !(isRemoved && lines.length === 1);

export function afterGesture(sheet, { typed, added, pick, isRemoved, doseValue }) {
  if (typed) return typedOn(sheet, typed);
  if (added) return { ...sheet, lines: plusLine(sheet.lines, added) };

  const replacements = isRemoved ? [] : [{ ...picked(sheet.lines, pick), doseValue }];
  return { ...sheet, lines: sheet.lines.toSpliced(pick % sheet.lines.length, 1, ...replacements) };
}

/** `adjust` opens a recommendation of the same mix, on a farm whose last treatment is this one. */
export function opened(action, facts) {
  const { applicatorId, machineId, justification } = facts;
  const sheet = { ...facts, ...areaOnOpening(action, facts), spray: null, earlier: facts };
  if (action === 'edit') return sheet;

  return {
    ...sheet,
    ...Object.fromEntries(Object.entries(details).map(([name, [empty]]) => [name, empty])),
    date: today,
    applicatorId,
    machineId,
    justification: action === 'adjust' ? 'advisor' : justification,
  };
}

/** Until one is typed, the same area takes the same water, and another the rate that was shown. */
function litresShown({ spray, earlier }, hectares) {
  if (spray) return spray.litres * (spray.per === 'job' ? 1 : hectares);
  if (hectares === Number(earlier.areaHa)) return Number(earlier.tankVolumeL);
  return (earlier.tankVolumeL / earlier.areaHa).toFixed(2) * hectares;
}

export function shownOn(sheet) {
  const [crop, areaHa] = [cropShown(sheet), areaShown(sheet)];
  const litres = litresShown(sheet, Number(areaHa));
  return {
    ...valuesOf(details, sheet),
    date: sheet.date,
    plotIds: sheet.plotIds,
    lines: sheet.lines.map((line) => ({
      ...line,
      safetyDays: Math.max(...line.pests.map((pest) => intervals[pest])),
    })),
    crop,
    areaHa,
    tankVolumeL: String(Number(litres.toFixed(4))),
    tankCapacityL: tanks[sheet.machineId] ?? null,
    stageCode: stageShown(sheet)?.code ?? null,
    drainedOn: crop === 'rice' ? sheet.drainedOn : null,
  };
}

export const totalsIn = ({ lines, areaHa, tankVolumeL }) =>
  lines.map(({ doseUnit, doseValue }) =>
    totals[doseUnit]({ dose: doseValue, hectares: areaHa, litres: tankVolumeL }),
  );
