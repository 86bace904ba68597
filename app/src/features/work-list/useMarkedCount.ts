import { useMarkedStock } from '../../components/store/useMarkedStock';

/** How many items of the stores in scope are withdrawn or run out. One stays until it is used up or counted out. */
export function useMarkedCount(hiddenIds: string[]): number {
  const hidden = new Set(hiddenIds);
  return (useMarkedStock() ?? []).filter(({ farmId }) => !hidden.has(farmId)).length;
}
