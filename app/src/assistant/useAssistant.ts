import type { Stock } from '@notebook/domain/stock/stock';
import { useMemo } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { useLiveQuery } from '../database/useLiveQuery';
import type { Draft } from '../forms/useDraft';
import { useByContent } from '../ui/useByContent';
import type { MixDraft } from './mixDraft';
import {
  type Purpose,
  readAround,
  readExcused,
  readRecognised,
  readTodaysLabels,
  typedProductsIn,
} from './mixFacts';
import { type MixView, viewMix } from './mixView';
import { type Steps, useSteps } from './useSteps';
import { useStockOfMix } from './useStockOfMix';

/** What the steps share, whether they make a treatment or a recommendation. */
export type Assistant = MixView & Steps & { draft: Draft<MixDraft>; stock: Stock };

export function useAssistant(draft: Draft<MixDraft>, purpose: Purpose): Assistant {
  const { date, plotIds, lines } = draft.values;
  const catalogue = useCatalogue();
  const around = useLiveQuery(readAround, purpose, { date, plotIds });
  const excused = useLiveQuery(readExcused, purpose);
  const stock = useStockOfMix(draft.values, purpose);
  const regNos = useByContent(lines.map(({ regNo }) => regNo).filter(Boolean));
  const labels = useMemo(() => readTodaysLabels(catalogue, regNos), [catalogue, regNos]);
  const typed = useByContent(typedProductsIn(lines));
  const recognised = useMemo(() => readRecognised(catalogue, typed), [catalogue, typed]);

  return {
    ...viewMix(draft.values, purpose, { around, excused, labels, recognised }),
    ...useSteps(draft),
    draft,
    stock,
  };
}
