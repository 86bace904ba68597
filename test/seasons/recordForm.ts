import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { allPicked, somePicks } from './choices';
import { labels, spentCount } from './ledger/labels';
import { factOn, hectaresOf } from './ledger/plots';
import { withRecord } from './ledger/records';

// What the steps that enter, edit and repeat a record share.

const typesWithArea = ['treatment', 'fertiliser', 'irrigation', 'non-chemical'];

function typed(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const inQuarters = (hectares) => Math.ceil(hectares * 4) / 4;

const between = (min, max) => fc.integer({ min, max });

/** How much of its plots a job covers. */
export const anyCoverage = fc.constantFrom(1, 1, 1, 0.5);

export const anyEntry = {
  plots: somePicks,
  coverage: anyCoverage,
  fields: fc.oneof(
    typed(5, 'treatment', {
      amount: fc.constantFrom(1, 1.5, 2),
      product: fc.constantFrom(...Object.keys(labels)),
    }),
    typed(3, 'fertiliser', { amount: between(5, 40) }),
    typed(3, 'harvest', { amount: between(100, 20_000) }),
    typed(2, 'irrigation', { amount: between(10, 2000) }),
    typed(2, 'fertiliser-plan', { amount: between(50, 200) }),
    typed(1, 'grazing', { amount: between(1, 300), lastDay: fc.constant(null) }),
  ),
};

/** The move that saves a new record on a day. */
export function entering(ledger, day, { fields, plots, coverage }) {
  const record = { ...fields, mark: ledger.lastMark + 1, day };
  return saving(ledger, record, { plots: allPicked(ledger.plots, plots), coverage });
}

/** The move that saves a record on those of the plots that its form takes. Null if it takes none. */
export function saving(ledger, fields, { plots, coverage }) {
  const { type, day } = fields;
  const cropOf = (plot) => factOn(plot, 'crop', day);
  const inUse = plots.filter((plot) => !factOn(plot, 'archived', day));
  const taken = inUse.filter((plot) => type !== 'treatment' || cropOf(plot) === cropOf(inUse[0]));
  if (taken.length === 0) return null;

  const record = {
    ...fields,
    plotNames: taken.map(({ name }) => name),
    ...(typesWithArea.includes(type) && { areaHa: inQuarters(hectaresOf(taken, day) * coverage) }),
  };
  const old = ledger.records.find(({ mark }) => mark === record.mark);
  return {
    after: withRecord(ledger, record),
    save: (phone) => phone.saveRecord({ ...record, crop: cropOf(taken[0]) }),
    isBlocked: type === 'treatment' && isOverCount(ledger, record, old),
    days: [day, old?.day ?? day],
    plotName: record.plotNames[0],
  };
}

/** A treatment that was already over the count can still be edited. */
function isOverCount(ledger, treatment, old) {
  const spent = spentCount(ledger, treatment);
  return spent !== null && !isDeepStrictEqual(spent, old && spentCount(ledger, old));
}
