import type { Stock } from '@notebook/domain/stock/stock';
import { useDeferredValue } from 'react';

import { readCurrentStock } from '../database/queries/stock';
import { useFarmQuery } from '../database/useLiveQuery';
import type { MixDraft } from './mixDraft';
import { isForMany, type Purpose } from './mixFacts';
import { shownStep } from './steps';

/**
 * A large store is slow to read, so the first step is drawn before it. The list of products waits for
 * it, or its rows would move under the finger.
 */
export function useStockOfMix(values: MixDraft, purpose: Purpose): Stock {
  const ownId = isForMany(purpose) ? null : purpose.farmId;
  const farmId = useDeferredValue(ownId, shownStep(values).name === 'product' ? ownId : null);
  const products = useFarmQuery(readCurrentStock, farmId, 'product');
  const feeds = useFarmQuery(
    readCurrentStock,
    values.feeds.length > 0 ? farmId : null,
    'fertiliser',
  );
  return [...products, ...feeds];
}
