import { plantingName } from '@notebook/domain/crops/crops';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import {
  cropsIn,
  keyOfCrop,
  partialBookOf,
  scopeOfCrop,
  scopeOfLot,
  scopeOfPlots,
} from '@notebook/domain/notebook/partialBook';
import type { Trace } from '@notebook/domain/notebook/trace';
import { byKindAndDay, type FiledPaper, papersOf } from '@notebook/domain/papers/papersOf';
import type { Parts } from '@notebook/domain/records/job';
import { balanceOn } from '@notebook/domain/stock/balance';
import type { Purchase } from '@notebook/domain/stock/purchase';
import { itemUsedBy, type Stock, type StockItem } from '@notebook/domain/stock/stock';
import { usesOf } from '@notebook/domain/stock/uses';
import { addDays, spanishDate } from '@notebook/domain/values/day';
import { isWithin, type Period } from '@notebook/domain/values/period';

import { crewOf } from '../../../reports/tables/layouts';

/** Whole campaigns, oldest first. Only a lot, which comes with its trace, has several. */
export type PackSources = {
  books: Parts<CampaignBook>;
  trace: Trace | null;
  stock: Stock;
  papers: FiledPaper[];
};

/** With neither, the whole farm. `crop` is a `keyOfCrop`. */
export type PackLimit = { crop?: string; plotIds?: string[] };

/** What goes in one audit pack. */
export type Pack = PackSources & {
  wholeBooks: CampaignBook[];
  period: Period;
  purchases: Purchase[];
};

export function packOf(sources: PackSources, limit: PackLimit): Pack {
  const [first, ...later] = sources.books;
  const limited = (book: CampaignBook) => limitBook(book, sources.trace, limit);
  const books: Parts<CampaignBook> = [limited(first), ...later.map(limited)];
  const period = { start: first.campaign.start, end: (later.at(-1) ?? first).campaign.end };

  const used = itemsUsedIn(books, sources.stock);
  const stock = stockShownWith(books, sources.stock);
  const bought = stock.flatMap((stocked) => purchasesOf(stocked, period, used.has(stocked)));

  const pack = { ...sources, books, wholeBooks: sources.books, period, stock };
  const purchases = [...new Set(bought)];
  return { ...pack, purchases, papers: papersIn({ ...pack, purchases }) };
}

/** All of it, or for partial notebooks what their records used. */
export function stockShownWith(books: Parts<CampaignBook>, stock: Stock): Stock {
  if (!books[0].partial) return stock;
  const used = itemsUsedIn(books, stock);
  return stock.filter((stocked) => used.has(stocked));
}

function itemsUsedIn(books: CampaignBook[], stock: Stock): Set<StockItem | undefined> {
  const uses = books.flatMap(({ records }) => records.flatMap(usesOf));
  const distinct = new Map(uses.map((use) => [JSON.stringify([use.goods, use.measure]), use]));
  return new Set([...distinct.values()].map((use) => itemUsedBy(stock, use)));
}

const mostPlotsNamed = 4;

/** Each name follows the word "solo", on every page. */
function limitBook(book: CampaignBook, trace: Trace | null, limit: PackLimit): CampaignBook {
  const { crop, plotIds } = limit;
  if (trace) {
    const { name, end } = trace.lot;
    const lot = name ? `el lote ${name}` : `la cosecha del ${spanishDate(end)}`;
    return partialBookOf(book, scopeOfLot(trace), lot);
  }
  if (crop !== undefined) {
    const grown = cropsIn(book).find((one) => keyOfCrop(one) === crop);
    const name = grown ? plantingName(grown, 'es') : crop;
    return partialBookOf(book, scopeOfCrop(book, crop), `el cultivo ${name}`);
  }
  if (plotIds === undefined) return book;

  const names = book.plots.filter(({ id }) => plotIds.includes(id)).map(({ name }) => name);
  const listed = `${names.length === 1 ? 'la parcela' : 'las parcelas'} ${names.join(', ')}`;
  const counted = `${names.length} de las ${book.plots.length} parcelas`;
  return partialBookOf(
    book,
    scopeOfPlots(plotIds),
    names.length > mostPlotsNamed ? counted : listed,
  );
}

/** The period's own, and the last one before it where the records used what that had left. */
function purchasesOf(stocked: StockItem, period: Period, isUsed: boolean): Purchase[] {
  const all = stocked.movements.flatMap((one) => (one.kind === 'purchase' ? one.purchase : []));
  const isCarried = isUsed && Number(balanceOn(stocked, addDays(period.start, -1))) > 0;
  const carried = isCarried ? all.filter(({ date }) => date < period.start).slice(-1) : [];
  return [...carried, ...all.filter(({ date }) => isWithin(period, date))];
}

/** The other kinds may speak of any plot, unless a record says which. */
const kindsOfNoPlot: FiledPaper['kind'][] = ['invoice', 'contract', 'container-receipt', 'label'];

function papersIn({ books, period, purchases, papers }: Pack): FiledPaper[] {
  const ids = new Set(
    [
      ...purchases,
      ...books.flatMap((book) => [...book.records, ...Object.values(crewOf(book)).flat()]),
    ].map(({ id }) => id),
  );

  function belongs({ kind, attachedTo }: FiledPaper): boolean {
    if (!books[0].partial) return true;
    if (attachedTo === null) return false;
    return attachedTo.table === 'farms'
      ? kindsOfNoPlot.includes(kind)
      : ids.has(attachedTo.body.id);
  }

  const earlierInvoices = papers.filter(
    ({ attachedTo }) => attachedTo?.table === 'purchases' && ids.has(attachedTo.body.id),
  );
  return [...new Set([...papersOf(period, papers).filter(belongs), ...earlierInvoices])].sort(
    byKindAndDay,
  );
}
