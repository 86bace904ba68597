import type { Surroundings } from '@notebook/domain/treatments/surroundings';

import { type Purpose, readAround } from '../../assistant/mixFacts';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Routes } from '../../routes';
import { useToday } from '../../services/useToday';

/** Looking up is judged as advice for today would be: on the plot that it came from, or on none. */
export function useLookupSurroundings({ farmId, plotId }: Routes['ProductLookup']): Surroundings {
  const purpose: Purpose = farmId
    ? { kind: 'recommendation', farmId }
    : { kind: 'recommendation-to-many', growing: undefined };
  return useLiveQuery(readAround, purpose, { date: useToday(), plotIds: plotId ? [plotId] : [] });
}
