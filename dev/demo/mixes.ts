import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { lineageOf } from '@notebook/domain/crops/crops';
import { areaOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix } from '@notebook/domain/records/treatment';
import { type Day, dayOf } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import { pests } from '../sample-catalogue/pests';
import { sampleRelease } from '../sample-catalogue/sampleRelease';

/** A product of the sample catalogue, at a dose in its label's unit. */
export type Dose = [regNo: string, pest: keyof typeof pests, dose: Decimal];

export type Recipe = { doses: Dose[]; litresPerHa: number | null };

const { products } = sampleRelease(dayOf(new Date()));

export function mixOf({ doses, litresPerHa }: Recipe, plots: [Plot, ...Plot[]], day: Day): Mix {
  const areaHa = areaOn(plots, day);
  const tankVolumeL = litresPerHa === null ? null : toDecimal(new Big(areaHa).times(litresPerHa));
  const job = { crop: plantingOn(plots[0], day).crop, areaHa, tankVolumeL };
  return { ...job, lines: doses.map((dose) => lineOf(dose, job, day)) };
}

function lineOf([regNo, pest, doseValue]: Dose, job: Omit<Mix, 'lines'>, day: Day): ProductLine {
  const product = products.find((candidate) => candidate.regNo === regNo);
  const use = product?.uses.find(
    (candidate) =>
      candidate.pest === pests[pest].pest && lineageOf(job.crop).includes(candidate.crop),
  );
  if (!product || !use?.unit) throw new Error(`${regNo} has no dose for ${pest} on ${job.crop}.`);

  const { basis, factor, measure } = doseUnitFacts[use.unit];
  const quantity = basis === 'spray' ? job.tankVolumeL : job.areaHa;
  return {
    regNo,
    productName: product.name,
    substances: product.substances,
    formulation: product.formulation,
    pest: use.pest,
    pestCode: use.pestCode,
    doseValue,
    doseUnit: use.unit,
    totalProduct: toDecimal(new Big(doseValue).times(factor).times(quantity ?? 0)),
    totalMeasure: measure ?? product.measure ?? 'l',
    safetyDays: use.safetyDays,
    grazingDays: use.grazingDays,
    origin: { kind: 'catalogue', catalogueVersion: day, expiry: product.expiry, use },
  };
}
