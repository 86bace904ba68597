import { closedCampaigns } from './campaigns';
import { daysKept, hasDay } from './days';
import { recordsIn } from './records';

// A plot keeps each fact in an array, with a value for every day.

export const datedFacts = ['crop', 'areaHa', 'enclosure', 'archived'];

/** `sownOn` is null where the user does not say when the first crop was sown. */
export function plotWith({ name, sownOn = null, ...given }, heldSince) {
  const facts = { archived: false, ...given };
  return {
    name,
    heldSince,
    knownUntil: daysKept - 1,
    isFirstCropDated: sownOn !== null,
    sowings: sownOn === null ? [] : [sownOn],
    ...Object.fromEntries(datedFacts.map((fact) => [fact, Array(daysKept).fill(facts[fact])])),
  };
}

export function factOn(plot, fact, day) {
  return day > plot.knownUntil ? plot[fact][plot.knownUntil] : (plot[fact][day] ?? plot[fact][0]);
}

export const lastSowing = (plot, day) => plot.sowings.findLast((sown) => sown <= day) ?? null;

/** All but that of the first crop, which also answers for the days before it. */
export const laterSowings = (plot) => plot.sowings.slice(plot.isFirstCropDated ? 1 : 0);

export const plotsNamed = ({ plots }, names) =>
  names.map((name) => plots.find((plot) => plot.name === name));

export const addUp = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const hectaresOf = (plots, day) => addUp(plots.map((plot) => factOn(plot, 'areaHa', day)));

export const hectaresUnder = (ledger, { plotNames, day }) =>
  hectaresOf(plotsNamed(ledger, plotNames), day);

/** Those that the farm had in use on some day of the campaign, and any with a record of that year. */
export function plotsIn(ledger, campaign) {
  const { start, end } = campaign;
  const cited = recordsIn(ledger, campaign).flatMap(({ plotNames }) => plotNames);
  return ledger.plots.filter(
    ({ name, heldSince, archived }) =>
      cited.includes(name) || (heldSince <= end && archived.slice(start, end + 1).includes(false)),
  );
}

export function withPlots(ledger, changed) {
  const plots = ledger.plots.map((plot) => changed.find(({ name }) => name === plot.name) ?? plot);
  return { ...ledger, plots };
}

/** "It was always so": for as long as the day's value held, up to a closed campaign on either side. */
export function corrected(ledger, plot, { fact, value, day }) {
  const { start, end } = daysAlike(plot, fact, day, closedDaysOf(ledger, plot));
  return { ...plot, [fact]: plot[fact].slice().fill(value, start, end + 1) };
}

/** "It is so from a day": through the `day` that the form showed, until the fact next changes. */
export function changedFrom(ledger, plot, { fact, value, from, day }) {
  const isClosed = closedDaysOf(ledger, plot);
  const { end } = daysAlike(plot, fact, Math.max(from, day), isClosed);
  const changes = (other) => other === from || (from < other && other <= end && !isClosed(other));
  return { ...plot, [fact]: plot[fact].map((old, other) => (changes(other) ? value : old)) };
}

/**
 * The crop stays until the next sowing. Sown before the first, it becomes the first, unless an earlier
 * closed campaign shows that one.
 */
export function sownWith(ledger, plot, { crop, day }) {
  const precedesFirst = plot.isFirstCropDated && day <= plot.sowings[0];
  const isFirst = precedesFirst && closedCampaignsWith(ledger, plot).every(({ end }) => day <= end);
  const nextSowing = plot.sowings.find((other) => other > day);
  const closedBefore = closedCampaigns(ledger).filter(({ end }) => end < plot.heldSince);

  return {
    ...plot,
    isFirstCropDated: precedesFirst ? isFirst : plot.isFirstCropDated,
    heldSince: Math.max(Math.min(plot.heldSince, day), ...closedBefore.map(({ end }) => end + 1)),
    sowings: [...new Set([...plot.sowings, day])].sort((one, other) => one - other),
    crop: plot.crop.slice().fill(crop, isFirst ? 0 : day, nextSowing),
  };
}

/** Gives the new area to the records that covered the whole of their plots, or more than is left. */
export function withRecordsCarried(before, after) {
  const records = after.records.map((record) => {
    const [old, areaHa] = [hectaresUnder(before, record), hectaresUnder(after, record)];
    const follows = old !== areaHa && (record.areaHa === old || record.areaHa > areaHa);
    const thinned = record.isTotal && { amount: (record.amount * record.areaHa) / areaHa };
    return follows ? { ...record, areaHa, ...thinned } : record;
  });
  return { ...after, records };
}

function closedCampaignsWith(ledger, plot) {
  return closedCampaigns(ledger).filter((campaign) => plotsIn(ledger, campaign).includes(plot));
}

function closedDaysOf(ledger, plot) {
  const closed = closedCampaignsWith(ledger, plot);
  return (day) => closed.some((campaign) => hasDay(campaign, day));
}

/** The open days around one on which a fact is the same. A crop's also end at a sowing. */
function daysAlike(plot, fact, day, isClosed) {
  const isAlike = (other) => plot[fact][other] === plot[fact][day] && !isClosed(other);
  const bounds = fact === 'crop' ? laterSowings(plot) : [];
  const startsAnew = (other) => bounds.includes(other);

  let [start, end] = [day, day];
  while (isAlike(start - 1) && !startsAnew(start)) start -= 1;
  while (isAlike(end + 1) && !startsAnew(end + 1)) end += 1;
  return { start, end };
}
