import { stagesOf } from '@notebook/domain/crops/stages';

import { aPlanting, aPlot } from '../../support/builders';

// The farm that the forms are filled in on, and what a form shows because of its plots and date.

export const today = '2027-06-15';
export const days = ['2027-05-20', '2027-06-09', '2027-06-10', today];

/** In quarters of a hectare, which floating point adds exactly. */
const plantings = [
  { plotId: 'north', from: '2026-01-01', crop: 'soft-wheat', areaHa: '3.5' },
  { plotId: 'north', from: '2027-06-10', crop: 'soft-wheat', areaHa: '2' },
  { plotId: 'south', from: '2026-01-01', crop: 'soft-wheat', areaHa: '7.5' },
  { plotId: 'grove', from: '2026-01-01', crop: 'olive', areaHa: '5.25' },
  { plotId: 'paddy', from: '2026-01-01', crop: 'soft-wheat', areaHa: '3' },
  { plotId: 'paddy', from: '2027-06-10', crop: 'rice', areaHa: '3' },
];

const plantingsOf = (id) => plantings.filter(({ plotId }) => plotId === id);

export const plots = ['north', 'south', 'grove', 'paddy'].map((id) =>
  aPlot({ id, name: id, plantings: plantingsOf(id).map(({ plotId, ...own }) => aPlanting(own)) }),
);

export const plotsOfOneCrop = [['north'], ['south'], ['north', 'south'], ['grove'], ['paddy']];

const plantingsUnder = ({ plotIds, date }) =>
  plotIds.map((id) => plantingsOf(id).findLast(({ from }) => from <= date));

const wholeArea = (sheet) =>
  plantingsUnder(sheet).reduce((total, { areaHa }) => total + Number(areaHa), 0);

export function cropShown(sheet) {
  const [first, ...others] = plantingsUnder(sheet);
  return others.every(({ crop }) => crop === first.crop) ? first.crop : 'all-plants';
}

/** Undefined where the crop's scale has no such stage. */
export const stageShown = (sheet) =>
  stagesOf(cropShown(sheet)).find(({ code }) => code === sheet.stageCode);

/** The typed area, or else the plots'. One that came with a repeat holds on those same plots only. */
export function areaShown(sheet) {
  const { areaHa, plotIds, areaHoldsOn = plotIds } = sheet;
  const holds = areaHa !== null && String(areaHoldsOn) === String(plotIds);
  return holds ? areaHa : String(wholeArea(sheet));
}

/** The area of a saved record in a form that edits it, or that enters it again. */
export function areaOnOpening(action, record) {
  if (Number(record.areaHa) === wholeArea(record)) return { areaHa: null };
  return { areaHa: record.areaHa, areaHoldsOn: action === 'edit' ? undefined : record.plotIds };
}

/** A sheet is the test's own note of what has been typed into a form. */
export const typedOn = (sheet, change) => ({
  ...sheet,
  ...change,
  ...('areaHa' in change && { areaHoldsOn: undefined }),
});
