import { asKnownIn } from '../ledger/closing';
import { cycleAround, cycleCounting } from '../ledger/cycles';
import { dayAt, isoDay } from '../ledger/days';
import { addUp, plotsIn } from '../ledger/plots';
import { recordsOn } from '../ledger/records';
import { fractionOn, recordsOfCycle, totalOnAHectare } from '../ledger/totals';

export const output = 'screens';

const inputTypes = ['treatment', 'fertiliser', 'irrigation'];

/** A plot's page has each of the campaign's cycles with anything to show, with the ledger's totals. */
export function check({ ledger, campaigns, plotNames, viewOf }) {
  for (const campaign of campaigns) {
    const known = asKnownIn(ledger, campaign);

    for (const plot of plotsIn(known, campaign).filter(({ name }) => plotNames.includes(name))) {
      const shown = viewOf(campaign).plotPage(plot.name).cycles.map(figuresShown);
      const starts = new Set([
        ...shown.map(({ cycle }) => dayAt(...cycle.start.split('-').map(Number))),
        ...busyCycles(known, plot, campaign).map(({ start }) => start),
      ]);
      expect(shown).toEqual(
        [...starts].map((start) => figuresOf(known, plot, cycleAround(plot, start), campaign)),
      );
    }
  }
}

function busyCycles(ledger, plot, campaign) {
  return [...inputTypes, 'harvest']
    .flatMap((type) => recordsOn(ledger, plot, type))
    .map((record) => cycleCounting(plot, record))
    .filter(({ start, end }) => start <= campaign.end && campaign.start <= end);
}

function figuresShown({ cycle, harvestKg, yieldKgHa, inputs }) {
  return {
    cycle,
    harvestKg: Number(harvestKg),
    yieldKgHa: Number(yieldKgHa),
    inputs: inputs && {
      nitrogen: Number(inputs.nutrients.n),
      water: Number(inputs.waterM3Ha),
      applied: inputs.applications.flatMap(({ regNo, count }) => Array(count).fill(regNo)).sort(),
    },
  };
}

function figuresOf(ledger, plot, cycle, campaign) {
  const ofType = (type) => recordsOfCycle(ledger, plot, cycle, type);
  const rateOf = (type) => expect.closeTo(totalOnAHectare(ledger, ofType(type)), 6);
  const kilos = ofType('harvest').map((one) => one.amount * fractionOn(ledger, one, [plot]));
  const inputs = {
    nitrogen: rateOf('fertiliser'),
    water: rateOf('irrigation'),
    applied: ofType('treatment')
      .map(({ product }) => product)
      .sort(),
  };

  return {
    cycle: { ...cycle, start: isoDay(cycle.start), end: isoDay(cycle.end) },
    harvestKg: expect.closeTo(addUp(kilos), 1),
    yieldKgHa: rateOf('harvest'),
    inputs: cycle.end >= campaign.start ? inputs : null,
  };
}
