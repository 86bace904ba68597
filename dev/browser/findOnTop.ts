import type { Locator, Page } from 'playwright-core';

export type Name = string | RegExp;

const patienceMilliseconds = 7_000;
const mostPageTurns = 25;

const controlRoles = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link', 'menuitem'];
const controls = ['button', 'a', ...controlRoles.map((role) => `[role=${role}]`)].join();

/** A whole name before a part of one, and a control before a title with the same words. */
export function findControl(page: Page, name: Name): Promise<Locator> {
  const control = page.locator(controls);
  const controlNamed = (exact: boolean) =>
    control.and(page.getByLabel(name, { exact })).or(control.getByText(name, { exact }));

  return findOnTop(page, name, [controlNamed(true), controlNamed(false)]);
}

export function findField(page: Page, label: Name): Promise<Locator> {
  const fieldLabelled = (exact: boolean) =>
    page
      .locator('input, textarea')
      .and(page.getByLabel(label, { exact }).or(page.getByPlaceholder(label, { exact })));

  return findOnTop(page, label, [fieldLabelled(true), fieldLabelled(false)]);
}

export function findText(page: Page, text: Name): Promise<Locator> {
  const searches = [
    page.getByText(text, { exact: true }),
    page.getByText(text),
    page.getByLabel(text),
  ];
  return findOnTop(page, text, searches);
}

/** Waits for the first match, of the earliest search, that no sheet or dialog covers. */
async function findOnTop(page: Page, name: Name, searches: Locator[]): Promise<Locator> {
  const deadline = Date.now() + patienceMilliseconds;

  for (let turn = 0; turn < mostPageTurns;) {
    for (const search of searches) {
      const matches = search.filter({ visible: true });
      const index = await matches.evaluateAll(scrollToFirstUncovered);
      if (index >= 0) return matches.nth(index);
    }
    // A long list draws only the rows that are near the screen.
    if (Date.now() > deadline) await page.evaluate(turnPage, turn++);
    await page.waitForTimeout(150);
  }
  throw new Error(`Nothing on the screen fits "${name}"`);
}

/** Runs in the page. */
function scrollToFirstUncovered(elements: Element[]): number {
  const places = ['nearest', 'center'] as const;

  return elements.findIndex((element) =>
    places.some((block) => {
      element.scrollIntoView({ block, inline: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      const topmost = document.elementFromPoint(x + width / 2, y + height / 2);
      return element.contains(topmost) || topmost?.contains(element);
    }),
  );
}

/** Runs in the page. */
function turnPage(turn: number): void {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto')
      element.scrollTop = turn * element.clientHeight;
  }
}
