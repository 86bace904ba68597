import type { Composition } from '@notebook/domain/records/commonFertilisers';
import type { TypedAmount } from '@notebook/domain/records/fertigationAmounts';
import {
  type FertiliserBody,
  fertiliserShape,
  fertiliserUnitFacts,
  hasMineralNitrogen,
} from '@notebook/domain/records/fertiliser';
import { impossibleRichness } from '@notebook/domain/records/nutrients';
import { perLitreInPercent, shareOfSpray, tankWith } from '@notebook/domain/treatments/pass';
import type { Tank } from '@notebook/domain/treatments/tankLoads';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { pick } from '@notebook/domain/values/pick';
import { type ArkErrors, type } from 'arktype';
import Big from 'big.js';

import { compositionIn, type FertiliserProduct } from '../components/fertilisers/searchFertilisers';
import { type FieldErrors, fieldErrorsOf } from '../forms/fieldErrors';
import type { ValuesOf } from '../forms/values';
import type { Words } from '../i18n/useWords';
import { amountIn } from '../ui/fields/numberEntry';
import type { MixView } from './mixView';
import { sprayVolumeIn, type Spread } from './spread';

type OwnField = 'product' | 'dose' | 'supplier' | 'supplierCode';

/** A fertiliser in the tank. Its day, plots, area and crew are the treatment's. */
export type FeedDraft = ValuesOf<Composition & Pick<FertiliserBody, OwnField>> & {
  /** The dose is a % of the spray, and `doseUnit` says only whether it is weighed or poured. */
  isShare: boolean;
};

/** A product is dosed as it was the last time that it went on the leaves. `used` is newest first. */
export function startFeed(
  { name, composition }: FertiliserProduct,
  used: FertiliserBody[],
): FeedDraft {
  const last = used.find(({ product, method }) => product === name && method === 'foliar');
  return {
    ...composition,
    product: name,
    dose: null,
    doseUnit: fertiliserUnitFacts[composition.doseUnit].isByWeight ? 'kg/ha' : 'l/ha',
    isShare: last !== undefined && shareOfSpray(last) !== null,
    supplier: '',
    supplierCode: '',
  };
}

export function draftOfFeed(feed: FertiliserBody): FeedDraft {
  const share = shareOfSpray(feed);
  return {
    ...compositionIn(feed),
    ...pick(feed, ['product', 'supplier', 'supplierCode']),
    dose: share ?? feed.dose,
    isShare: share !== null,
  };
}

/** With no notes or crew, which are the review's to give. */
export function parseFeed(
  { isShare, ...feed }: FeedDraft,
  { values, spread }: MixView,
): FertiliserBody | ArkErrors {
  const share = isShare ? amountIn(feed.dose) : null;
  return fertiliserShape({
    ...feed,
    ...(share && doseOfShare(share, spread)),
    type: 'fertiliser',
    method: 'foliar',
    kind: 'top-dressing',
    date: values.date,
    plotIds: values.plotIds,
    areaHa: spread.areaHa,
    n: feed.n ?? '0',
    p: feed.p ?? '0',
    k: feed.k ?? '0',
    waterM3Ha: null,
    deliveryNote: '',
    contractorNumber: '',
    operatorId: null,
    machineId: null,
    notes: '',
    confirmations: [],
  });
}

function doseOfShare(
  percent: Decimal,
  spread: Spread,
): { dose: Decimal | null; typedAmount: TypedAmount } {
  const [litres, areaHa] = [sprayVolumeIn(spread), amountIn(spread.areaHa)];
  const share = new Big(percent);
  return {
    dose: litres && areaHa && toDecimal(share.times(litres).div(100).div(areaHa)),
    typedAmount: { value: toDecimal(share.times(perLitreInPercent)), per: 'litre' },
  };
}

/** Null while a figure is missing. */
export function finishFeed(feed: FeedDraft, view: MixView): FertiliserBody | null {
  const parsed = parseFeed(feed, view);
  return parsed instanceof type.errors ? null : parsed;
}

/** What keeps the feed's step from going on. */
export function feedErrorsOf(feed: FeedDraft, view: MixView, words: Words): FieldErrors {
  const { t } = words;
  if (feed.isShare && sprayVolumeIn(view.spread) === null) return { spray: t('problems.required') };
  if (feed.isShare && Number(feed.dose) > 100) return { dose: t('problems.not-a-percentage') };

  const parsed = parseFeed(feed, view);
  if (parsed instanceof type.errors) {
    const { typedAmount, ...errors } = fieldErrorsOf(parsed, words);
    return { dose: typedAmount, ...errors };
  }
  const needsClass = parsed.materialClass === null && Number(parsed.n) > 0 && isOnOrganic(view);
  return {
    grade: impossibleRichness(parsed) ? t('passes.tooRich') : undefined,
    materialClass: needsClass ? t('passes.classForOrganic') : undefined,
  };
}

export function breaksOrganicRule(feed: FertiliserBody, view: MixView): boolean {
  return hasMineralNitrogen(feed) && isOnOrganic(view);
}

function isOnOrganic({ growings }: MixView): boolean {
  return growings.some(({ organic }) => organic);
}

/** The products and the finished feeds. Null while the mix is unfinished. */
export function tankIn(view: MixView): Tank | null {
  return (
    view.mix &&
    tankWith(
      view.mix,
      view.values.feeds.flatMap((feed) => finishFeed(feed, view) ?? []),
    )
  );
}
