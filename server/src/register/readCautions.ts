import type { AuthorisedUse, Quotes } from '@notebook/domain/catalogue/release';
import { shorten } from '@notebook/domain/values/text';

import { readBeforeCrop } from './fields/beforeCrop';
import { readMaxCopperPerYear } from './fields/copper';
import type { Dose } from './fields/dose';
import { readEveryYears } from './fields/everyYears';
import { readBanInFlower } from './fields/flowering';
import { sprayVolumeOf } from './fields/label';
import { readLowestDose } from './fields/lowestDose';
import { readSeasonCap } from './fields/seasonCap';
import { readSharedCount } from './fields/sharedCount';
import { readSprayVolume } from './fields/sprayVolume';
import { readStage } from './fields/stage';
import { readSulphurOilGap } from './fields/sulphurOilGap';
import type { RegisterUse } from './registerFile';
import type { Conditions } from './text/figures';

export type Cautions = Pick<
  AuthorisedUse,
  | 'stageMin'
  | 'stageMax'
  | 'volumeMinLHa'
  | 'volumeMaxLHa'
  | 'seasonOfCap'
  | 'quotes'
  | Exclude<keyof Quotes, 'stage' | 'volume'>
>;

const longestQuote = 400;

/** The limits that come with the label's own sentence, for a warning to quote. */
export function readCautions(row: RegisterUse, conditions: Conditions, dose: Dose): Cautions {
  const stage = readStage(row.Bbch, conditions);
  const spray = readSprayVolume(sprayVolumeOf(row), conditions);
  const lowestDose = readLowestDose(conditions, dose);
  const everyYears = readEveryYears(row.Aplicaciones, conditions);
  const cap = readSeasonCap(conditions, dose);
  const copper = readMaxCopperPerYear(conditions);
  const sharedCount = readSharedCount(conditions);
  const gap = readSulphurOilGap(conditions);
  const notInFlower = readBanInFlower(conditions);
  const beforeCrop = readBeforeCrop(conditions, stage.window.stageMax);

  return {
    stageMin: stage.window.stageMin,
    stageMax: stage.window.stageMax,
    volumeMinLHa: spray.volume.volumeMinLHa,
    volumeMaxLHa: spray.volume.volumeMaxLHa,
    lowestDose: lowestDose?.value ?? null,
    everyYears: everyYears?.value ?? null,
    maxPerSeasonHa: cap?.value ?? null,
    seasonOfCap: cap?.season ?? null,
    maxCopperPerYear: copper?.value ?? null,
    sharedCount: sharedCount?.value ?? null,
    sulphurOilGapDays: gap?.value ?? null,
    notInFlower: notInFlower !== null,
    beforeCrop: beforeCrop !== null,
    quotes: thoseGiven({
      stage: stage.quote,
      volume: spray.quote,
      lowestDose: lowestDose?.quote,
      everyYears: everyYears?.quote,
      maxPerSeasonHa: cap?.quote,
      maxCopperPerYear: copper?.quote,
      sharedCount: sharedCount?.quote,
      sulphurOilGapDays: gap?.quote,
      notInFlower,
      beforeCrop,
    }),
  };
}

function thoseGiven(quotes: Record<keyof Quotes, string | null | undefined>): Quotes {
  const given: Quotes = {};
  for (const limit of Object.keys(quotes) as (keyof Quotes)[]) {
    const quote = quotes[limit];
    if (quote) given[limit] = quote.length > longestQuote ? shorten(quote, longestQuote) : quote;
  }
  return given;
}
