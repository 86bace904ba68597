import { touchesCrop } from '@notebook/domain/catalogue/changedUses';
import type { ProductChange, ReleaseChanges } from '@notebook/domain/catalogue/changes';
import { crops, lineageOf } from '@notebook/domain/crops/crops';
import type { Day } from '@notebook/domain/values/day';
import { foldText, matchesSearch } from '@notebook/domain/values/text';

import type { History } from './history';

export type HistorySearch = { product: string; crop: string; release?: Day };

export type SearchResult = History & {
  /** What was asked for and does not exist, which is not the same as unchanged. */
  unknown: (keyof HistorySearch)[];
};

export function searchHistory(history: History, search: HistorySearch): SearchResult {
  const regNos = search.product.trim() === '' ? null : productsCalled(search.product, history);
  const cropIds = search.crop.trim() === '' ? null : cropsMeantBy(search.crop);
  const releases = history.releases.filter(
    ({ version }) => version === (search.release ?? version),
  );

  const unknown: SearchResult['unknown'] = [];
  if (regNos?.size === 0) unknown.push('product');
  if (cropIds?.length === 0) unknown.push('crop');
  if (releases.length === 0) unknown.push('release');

  function narrow(release: ReleaseChanges): ReleaseChanges {
    const products = release.products.filter(({ regNo }) => regNos?.has(regNo) ?? true);
    return { ...release, products: cropIds ? onCrops(products, cropIds) : products };
  }
  return { ...history, releases: releases.map(narrow), unknown };
}

function productsCalled(text: string, { namesByRegNo }: History): Set<string> {
  const found = [...namesByRegNo].filter(([regNo, names]) =>
    names.some((name) => matchesSearch(`${name} ${regNo}`, text)),
  );
  return new Set(found.map(([regNo]) => regNo));
}

/** A group stands for all its members. */
function cropsMeantBy(text: string): string[] {
  const startsAWord = (name: string) => ` ${foldText(name)}`.includes(` ${foldText(text)}`);
  const named = crops.filter(({ name, synonyms }) =>
    [name.es, name.en, ...synonyms].some(startsAWord),
  );
  const namedIds = new Set(named.map(({ id }) => id));
  return crops
    .map(({ id }) => id)
    .filter((id) => lineageOf(id).some((above) => namedIds.has(above)));
}

/** A crop finds the uses on it and on the groups above it, as the assistant would. */
function onCrops(changes: ProductChange[], cropIds: string[]): ProductChange[] {
  const reaching = new Set(cropIds.flatMap((id) => lineageOf(id)));

  return changes.flatMap((change) => {
    const uses = change.uses.filter(
      (use) => reaching.has(use.crop) && cropIds.some((id) => touchesCrop(use, id)),
    );
    const isOfWholeProduct = change.kind !== 'changed' || change.expiry !== null;
    return uses.length > 0 || (isOfWholeProduct && change.crops.some((id) => reaching.has(id)))
      ? { ...change, uses }
      : [];
  });
}
