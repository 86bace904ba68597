import Big from 'big.js';

import { areaOn, plantingOn, type Plot } from '../farms/plot';
import { copperPerHectare } from '../records/copper';
import { type Occasion, plotsOf } from '../records/envelope';
import { type Nutrients, nutrientsPerHectare } from '../records/nutrients';
import { perHectare } from '../records/perHectare';
import type { ProductLine } from '../records/productLine';
import { type FieldRecord, recordsOfType } from '../records/record';
import type { Treatment } from '../records/treatment';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { foldText } from '../values/text';

export type Applications = {
  regNo: string;
  productName: string;
  count: number;
  /** The limit of the use that was applied last. Null where it is not known. */
  maxApps: number | null;
};

/** Each figure a hectare is over the whole plot, so a job on half of it counts for half. */
export type PlotTotals = {
  /** Kilos a hectare. */
  nutrients: Nutrients;
  /** Leaves out the treatments whose copper content is not known. */
  copperKgHa: Decimal;
  hasUnknownCopper: boolean;
  waterM3Ha: Decimal;
  harvestKg: Decimal;
  yieldKgHa: Decimal;
  applications: Applications[];
};

/** Of the records, oldest first, that cite the plot. `plots` has every plot that those cite. */
export function totalsOfPlot(plot: Plot, plots: Plot[], records: FieldRecord[]): PlotTotals {
  const own = records.filter((record) => record.plotIds.includes(plot.id));
  const treatments = recordsOfType(own, 'treatment');
  const fertilisers = recordsOfType(own, 'fertiliser');
  const harvests = recordsOfType(own, 'harvest');

  /** Adds up each job's amount over the area of all the plots that shared it. */
  function total<Job extends Occasion>(jobs: Job[], amountOf: (job: Job) => Decimal): Decimal {
    const areaOf = (job: Job) => areaOn(plotsOf(job, plots), job.date);
    return sum(jobs.map((job) => perHectare(amountOf(job), areaOf(job))));
  }

  function totalOf(nutrient: keyof Nutrients): Decimal {
    return total(fertilisers, (job) => times(nutrientsPerHectare(job)?.[nutrient], job.areaHa));
  }

  return {
    nutrients: { n: totalOf('n'), p: totalOf('p'), k: totalOf('k') },
    copperKgHa: total(treatments, (job) => times(copperPerHectare(job), job.areaHa)),
    hasUnknownCopper: treatments.some((job) => copperPerHectare(job) === null),
    waterM3Ha: total(recordsOfType(own, 'irrigation'), (job) => job.m3),
    harvestKg: total(harvests, (job) => times(job.kg, plantingOn(plot, job.date).areaHa)),
    yieldKgHa: total(harvests, (job) => job.kg),
    applications: countApplications(treatments),
  };
}

function times(amount: Decimal | null | undefined, areaHa: Decimal): Decimal {
  return toDecimal(new Big(amount ?? 0).times(areaHa));
}

function countApplications(treatments: Treatment[]): Applications[] {
  const byProduct = new Map<string, Applications>();
  for (const treatment of treatments) {
    // A product that is in one tank against two pests is applied once.
    const products = new Map(treatment.lines.map((line) => [productKeyOf(line), line]));
    for (const [key, { regNo, productName, origin }] of products) {
      const count = (byProduct.get(key)?.count ?? 0) + 1;
      const maxApps = origin.kind === 'catalogue' ? origin.use.maxApps : null;
      byProduct.set(key, { regNo, productName, count, maxApps });
    }
  }
  return [...byProduct.values()];
}

function productKeyOf(line: ProductLine): string {
  return foldText(line.regNo || line.productName);
}
