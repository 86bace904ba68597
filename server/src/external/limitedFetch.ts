import pLimit from 'p-limit';

export type FetchLimits = {
  atOnce: number;
  mostWaiting: number;
  /** For the wait in the queue and the whole reply together. */
  patienceMs: number;
  mostBytes: number;
};

/** A reply's body, or null for a 404. */
type LimitedFetch = (url: string) => Promise<Buffer | null>;

/** Its errors never hold the address, which says where someone is looking. */
export function createLimitedFetch(limits: FetchLimits): LimitedFetch {
  const inTurn = pLimit(limits.atOnce);

  return async (url) => {
    if (inTurn.pendingCount >= limits.mostWaiting) throw new Error('too many requests are waiting');

    const signal = AbortSignal.timeout(limits.patienceMs);
    return inTurn(() => download(url, signal, limits.mostBytes));
  };
}

async function download(
  url: string,
  signal: AbortSignal,
  mostBytes: number,
): Promise<Buffer | null> {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    await response.body?.cancel();
    if (response.status === 404) return null;
    throw new Error(`status ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > mostBytes) throw new Error(`the reply is over ${mostBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
