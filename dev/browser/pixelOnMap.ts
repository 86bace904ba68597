import type { Position } from '@notebook/domain/outlines/geometry';
import type { Page } from 'playwright-core';

import { shareAcross, shareDown } from '../../app/src/map/tiles';

/** Where the map on top shows a position. */
export async function pixelOnMap(page: Page, at: Position): Promise<{ x: number; y: number }> {
  const frame = page.locator('iframe[data-view]:visible').last();
  const view: { centre: Position; zoom: number } = JSON.parse(
    (await frame.getAttribute('data-view')) ?? '',
  );
  const box = await frame.boundingBox();
  const worldPixels = 256 * 2 ** view.zoom;
  const right = (shareAcross(at[0]) - shareAcross(view.centre[0])) * worldPixels;
  const down = (shareDown(at[1]) - shareDown(view.centre[1])) * worldPixels;

  if (box === null || Math.abs(right) > box.width / 2 || Math.abs(down) > box.height / 2)
    throw new Error(`The map does not show ${at.join(', ')}`);
  return { x: box.x + box.width / 2 + right, y: box.y + box.height / 2 + down };
}
