/** Props for a `List`. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  return { refreshing: false, onRefresh: () => undefined };
}
