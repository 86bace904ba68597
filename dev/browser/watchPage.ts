import type { Page, Request } from 'playwright-core';

export type PageWatch = {
  /** What the page threw or logged as an error. */
  errors: string[];
  /** Waits until nothing is loading or moving, and gives up quietly on what never rests. */
  settle(): Promise<void>;
};

const longestSettleMilliseconds = 4000;

export function watchPage(page: Page): PageWatch {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isFromBeingOffline = message.text().includes('ERR_INTERNET_DISCONNECTED');
    const isFromEndedSignIn = message.text().includes('status of 401');
    if (message.type() !== 'error' || isFromBeingOffline || isFromEndedSignIn) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });

  const loading = new Set<Request>();
  page.on('request', (request) => request.resourceType() !== 'media' && loading.add(request));
  page.on('requestfinished', (request) => loading.delete(request));
  page.on('requestfailed', (request) => loading.delete(request));
  page.on('framenavigated', (frame) => frame === page.mainFrame() && loading.clear());

  async function settle(): Promise<void> {
    const deadline = Date.now() + longestSettleMilliseconds;
    while (Date.now() < deadline) {
      const wasLoading = loading.size > 0;
      const hasChanged = await page.evaluate(changesInAMoment);
      if (!hasChanged && !wasLoading && loading.size === 0) return;
    }
  }

  return { errors, settle };
}

/** Runs in the page. */
async function changesInAMoment(): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  document.addEventListener('scroll', () => (hasChanged = true), { capture: true, once: true });

  await new Promise((resolve) => setTimeout(resolve, 80));
  await new Promise(requestAnimationFrame);
  observer.disconnect();
  return hasChanged;
}
