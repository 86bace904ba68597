import { findProvince } from '../codes/provinces';
import type { Farm } from '../farms/farm';
import type { Plot } from '../farms/plot';
import type { CampaignBook } from '../notebook/campaignBook';
import { plotAsKnownIn } from '../notebook/ledger';
import type { FieldRecord } from '../records/record';
import { groupBy } from '../values/groupBy';
import type { Lack } from './part';
import { translateRecord } from './translateRecord';
import { withdrawals } from './withdrawals';

export type LeftOut = { record: FieldRecord; lacks: Lack[] };

export type SiexExport = {
  /** JSON of schema 3.11.4. Null while the farm lacks its NIF, its REA code or its province. */
  json: string | null;
  includedCount: number;
  leftOut: LeftOut[];
};

/**
 * `formerVersions` are the states that records had before an edit or a deletion, oldest first.
 * `plotsAtClosing` are those that plots had when the campaign was closed, where they may since have changed.
 */
export function buildSiex(
  book: CampaignBook,
  formerVersions: FieldRecord[],
  plotsAtClosing: Plot[] = [],
): SiexExport {
  const translated = book.records.map((record) => ({ record, ...translateRecord(record, book) }));
  const included = translated.filter(({ lacks }) => lacks.length === 0);
  const withdrawn = withdrawals(withPlots(book, plotsAtClosing), formerVersions, included);

  // What still exists comes last, and so replaces the withdrawal of the same id.
  const all = [...withdrawn, ...included];
  const activities = [...new Map(all.flatMap((one) => [...one.activities])).values()];
  const parcels = [...new Map(all.flatMap((one) => [...one.parcels])).values()];
  const blocks = [...groupBy(activities, ({ block }) => block)].map(([block, items]) => [
    block,
    items.map(({ fields }) => fields),
  ]);

  const header = headerOf(book.farm);
  const notebook = {
    ...header,
    DatosExplotacion: { AltaDGC: parcels },
    ActividadesExplotacion: Object.fromEntries(blocks),
  };
  return {
    json: header && JSON.stringify({ CUADERNO: [notebook] }),
    includedCount: included.length,
    leftOut: translated
      .filter(({ lacks }) => lacks.length > 0)
      .map(({ record, lacks }) => ({ record, lacks })),
  };
}

/** A former version may name a plot or a day that the closed campaign lacks, and so does not lock. */
function withPlots(book: CampaignBook, plots: Plot[]): CampaignBook {
  const byId = new Map(plots.map((plot) => [plot.id, plotAsKnownIn(book.campaign, plot)]));
  return {
    ...book,
    plotsOf: ({ plotIds }) =>
      plotIds.flatMap((id) => byId.get(id) ?? book.plotsOf({ plotIds: [id] })),
  };
}

function headerOf({ holderTaxId, reaCode, province }: Farm): object | null {
  const region = findProvince(province)?.regionCode;
  if (holderTaxId === '' || reaCode === '' || region === undefined) return null;
  return {
    CAExplotacion: region,
    IdTitular: holderTaxId,
    UnidadGestora: holderTaxId,
    CodigoRea: reaCode,
  };
}
