import type { LocalData } from '../database/localData';
import { createReviewer } from './reviewer';

/** Long enough for the screen after a save to have been drawn. */
const restMs = 700;

/** Between two steps, so that taps and scrolling get their turn. */
const pauseMs = 10;

const retryMs = 60_000;

/** Works through the queue off the path of a save, until the function that it returns is called. */
export function startReviewing(
  local: LocalData,
  appVersion: string,
  onError: (error: unknown) => void,
): () => void {
  const { changes } = local;
  const reviewNext = createReviewer(local, appVersion);
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(step, restMs);

  function step(): void {
    try {
      timer = reviewNext() ? setTimeout(step, pauseMs) : null;
    } catch (error) {
      timer = setTimeout(step, retryMs);
      onError(error);
    }
  }

  const stopListening = changes.subscribe(() => {
    timer ??= setTimeout(step, restMs);
  });
  return () => {
    stopListening();
    if (timer !== null) clearTimeout(timer);
  };
}
