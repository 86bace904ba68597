import { slipsInPlot, type TypedPlot } from '@notebook/domain/slips/slipsInPlot';

import { useLocalData } from '../../database/localData';
import { readActivePlots } from '../../database/queries/farms';
import { useSlips } from '../../forms/useSlips';
import { useToday } from '../../services/useToday';

/** Asks about a name that another plot has, or an area out of all scale. Answers whether to go on. */
export function usePlotSlips(farmId: string): (typed: TypedPlot) => Promise<boolean> {
  const { db } = useLocalData();
  const today = useToday();
  const confirmSlips = useSlips();

  return (typed) => confirmSlips(slipsInPlot(typed, readActivePlots(db, farmId, today), today));
}
