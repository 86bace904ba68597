import type { ProductChange, ReleaseChanges } from '@notebook/domain/catalogue/changes';
import { crops, lineageOf } from '@notebook/domain/crops/crops';
import { foldText, matchesSearch } from '@notebook/domain/values/text';

export type HistorySearch = { product: string; crop: string };

/** A crop finds the uses on it and on the groups above it, as the assistant would. */
export function searchHistory(
  history: ReleaseChanges[],
  { product, crop }: HistorySearch,
): ReleaseChanges[] {
  const named = crops.filter(({ name, synonyms }) =>
    [name.es, name.en, ...synonyms].some((text) =>
      ` ${foldText(text)}`.includes(` ${foldText(crop)}`),
    ),
  );
  const wanted = new Set(named.flatMap(({ id }) => lineageOf(id)));

  function forCrop(change: ProductChange): ProductChange[] {
    if (crop.trim() === '') return [change];
    const uses = change.uses.filter((use) => wanted.has(use.crop));
    const isOfWholeProduct = change.kind !== 'changed' || change.expiry !== null;
    return uses.length > 0 || (isOfWholeProduct && change.crops.some((id) => wanted.has(id)))
      ? [{ ...change, uses }]
      : [];
  }

  return history.map((release) => ({
    ...release,
    products: release.products
      .filter(({ name, regNo }) => matchesSearch(`${name} ${regNo}`, product))
      .flatMap(forCrop),
  }));
}
