import type { ProductLine } from '../../records/productLine';
import { type Day, daysBetween } from '../../values/day';
import { copiedUseOf } from '../copiedUse';
import { namedProduct, quoting, type Warning } from '../findings';
import { onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

const sulphur = /azufre|polisulfuro|\bsul(ph|f)ur\b/i;
const oil = /\baceites?\b|\boils?\b/i;
const mineralOil = /parafin|paraffin|mineral oil|aceites? (mineral|blanco|de verano|de invierno)/i;

/** In either order or in one tank, and whichever of the two labels asks for the gap. */
export function sulphurNearOil(job: Job, around: Surroundings): Warning | null {
  for (const line of job.lines.filter(mayNeedGap)) {
    const inTank = clashOf(line, job, job.date);
    if (inTank !== null) return inTank;

    const clashing = around.treatments.filter((other) => clashOf(line, other, job.date));
    const [other] = onSameGround(job, clashing, around).flat();
    if (other !== undefined) return clashOf(line, other, job.date);
  }
  return null;
}

export function mayNeedGap(line: ProductLine): boolean {
  return Boolean(copiedUseOf(line)?.sulphurOilGapDays) || holds(sulphur, line) || holds(oil, line);
}

function clashOf(line: ProductLine, { lines, date }: Job, day: Day): Warning | null {
  for (const other of lines) {
    for (const [labelled, avoided] of [
      [line, other],
      [other, line],
    ] as const) {
      const use = copiedUseOf(labelled);
      if (!use?.sulphurOilGapDays || other === line || !keepsAway(labelled, avoided)) continue;
      if (Math.abs(daysBetween(date, day)) >= use.sulphurOilGapDays) continue;

      return {
        code: 'sulphur-near-oil',
        ...quoting(line, use.quotes.sulphurOilGapDays),
        other: namedProduct(other),
        day: date,
        gapDays: use.sulphurOilGapDays,
      };
    }
  }
  return null;
}

/** An oil's label warns of sulphur. A sulphur's warns of mineral oils, and not of those from plants. */
function keepsAway(labelled: ProductLine, avoided: ProductLine): boolean {
  return holds(holds(oil, labelled) ? sulphur : mineralOil, avoided);
}

/** A product from outside the catalogue may have nothing but its name. */
function holds(substance: RegExp, { substances, productName }: ProductLine): boolean {
  return (substances.length > 0 ? substances : [productName]).some((name) => substance.test(name));
}
