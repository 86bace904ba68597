import { areaOn } from '@notebook/domain/farms/plot';
import { slipsAdded } from '@notebook/domain/slips/slip';
import { type Held, slipsInStore } from '@notebook/domain/slips/slipsInStore';

import { useLocalData } from '../../database/localData';
import { readActivePlots } from '../../database/queries/farms';
import { useSlips } from '../../forms/useSlips';
import { useToday } from '../../services/useToday';

/** Asks about amounts out of all scale with the farm, unless an edit left them. Answers whether to go on. */
export function useStoreSlips(farmId: string): (typed: Held[], saved?: Held[]) => Promise<boolean> {
  const { db } = useLocalData();
  const today = useToday();
  const confirmSlips = useSlips();

  return (typed, saved = []) => {
    const areaHa = areaOn(readActivePlots(db, farmId, today), today);
    return confirmSlips(slipsAdded(slipsInStore(saved, areaHa), slipsInStore(typed, areaHa)));
  };
}
