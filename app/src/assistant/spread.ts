import type { Occasion } from '@notebook/domain/records/envelope';
import { overArea } from '@notebook/domain/records/perHectare';
import { type Mix, sprayRateOf } from '@notebook/domain/records/treatment';
import type { Decimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';
import isEqual from 'fast-deep-equal';

import { amountIn, type NumberEntry } from '../ui/fields/numberEntry';

/** Whichever of the two figures was given. The other follows from the area. */
export type Spray = { per: 'hectare' | 'job'; litres: NumberEntry };

/** What a mix is spread over: the area and the water. */
export type Spread = { areaHa: NumberEntry; spray: Spray };

/** A draft holds only what was typed, and what to go by until then. */
export type SpreadDraft = {
  /**
   * Null while the area is that of the plots on the day. A part of some plots that is repeated says
   * nothing about others, so it holds `onlyOn` those.
   */
  typedArea: { ha: NumberEntry; onlyOn?: string[] } | null;
  typedSpray: Spray | null;
  /** Of the mix that is being edited, repeated or applied. */
  earlierSpread: Pick<Mix, 'areaHa' | 'tankVolumeL'> | null;
  /** By crop, the litres a hectare that the farm last sprayed. */
  usualRates: Partial<Record<string, Decimal | null>>;
};

export function spreadOf(
  draft: SpreadDraft & Occasion,
  wholeAreaHa: Decimal | null,
  crop: string,
): Spread {
  const { typedArea, plotIds } = draft;
  const holds =
    typedArea && isEqual([...(typedArea.onlyOn ?? plotIds)].sort(), [...plotIds].sort());
  const areaHa = holds ? typedArea.ha : wholeAreaHa;
  return { areaHa, spray: draft.typedSpray ?? untypedSpray(draft, amountIn(areaHa), crop) };
}

function untypedSpray(
  { earlierSpread, usualRates }: SpreadDraft,
  areaHa: Decimal | null,
  crop: string,
): Spray {
  if (earlierSpread === null) return { per: 'hectare', litres: usualRates[crop] ?? null };

  // The rate is rounded, so on the same area it would turn 1,000 l on 3 ha into 999.99.
  return areaHa && new Big(areaHa).eq(earlierSpread.areaHa)
    ? { per: 'job', litres: earlierSpread.tankVolumeL }
    : { per: 'hectare', litres: sprayRateOf(earlierSpread) };
}

/** For a mix that was saved with this area: only one that was not its plots' counts as typed. */
export function typedAreaOf(areaHa: NumberEntry, wholeAreaHa: Decimal): SpreadDraft['typedArea'] {
  const area = amountIn(areaHa);
  return area && new Big(area).eq(wholeAreaHa) ? null : { ha: areaHa };
}

/** Litres for the whole job. */
export function sprayVolumeIn({ spray, areaHa }: Spread): Decimal | null {
  const [litres, area] = [amountIn(spray.litres), amountIn(areaHa)];
  if (spray.per === 'job') return litres;
  return litres && area && amountIn(overArea(litres, area));
}

/** Litres on each hectare. */
export function sprayRateIn({ spray, areaHa }: Spread): Decimal | null {
  const [litres, area] = [amountIn(spray.litres), amountIn(areaHa)];
  if (spray.per === 'hectare') return litres;
  return area && sprayRateOf({ tankVolumeL: litres, areaHa: area });
}
