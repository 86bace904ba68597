import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { boundsOf } from '@notebook/domain/outlines/ground';

import { aCampaign, aNotebook, aPlot } from '../../../../test/support/builders';
import { aSquare, spot } from '../../../../test/support/outlines';
import { placeOfNumber } from './sketchFrames';
import { sketchPages } from './sketchPages';

/** A plot for each outline or null, numbered from 1. */
function pagesOf(geometries) {
  const plots = geometries.map((_, index) => aPlot({ id: `plot-${index}`, serial: index + 1 }));
  const outlines = geometries.flatMap((one, index) => (one ? [[`plot-${index}`, one]] : []));
  const book = campaignBookOf(aNotebook({ plots: plots.reverse() }), aCampaign());
  return sketchPages(book, new Map(outlines));
}

function numbersByFrame(pages) {
  const frames = pages.join('').split('<svg').slice(1);
  return frames.map((frame) => [...frame.matchAll(/"number".*?>(.*?)</g)].map(([, text]) => text));
}

test('a farm with no outlines has no such page', () => {
  expect(pagesOf([null, null])).toEqual([]);
});

test('outlines keep the plot table’s numbers, and a plot with none is named', () => {
  const pages = pagesOf([aSquare(), null, aSquare(100, 0)]);

  expect(numbersByFrame(pages)).toEqual([['1', '3']]);
  expect(pages[0].replace(/\s+/g, ' ')).toContain('Sin contorno: 2.');
});

test('plots of one enclosure share an outline', () => {
  expect(numbersByFrame(pagesOf([aSquare(), aSquare()]))).toEqual([['1, 2']]);
});

test('plots 20 km apart get a frame each, on one page', () => {
  const pages = pagesOf([aSquare(), aSquare(20_000, 0), aSquare(100, 0)]);

  expect(pages).toHaveLength(1);
  expect(numbersByFrame(pages)).toEqual([['1', '3'], ['2']]);
});

test('the scale bar is as long as the ground that it names', () => {
  const [page] = pagesOf([aSquare()]);

  const [, west, east] = page.match(/"plot" d="M([\d.]+) [\d.]+L([\d.]+)/);
  const [, length, metres] = page.match(/"scale".*?h([\d.]+).*?>(\d+) m</);

  expect(length / metres).toBeCloseTo((east - west) / 100, 2);
});

test('each of 1,000 plots is drawn once, on a few pages', () => {
  const pages = pagesOf(
    Array.from({ length: 1000 }, (_, index) =>
      aSquare(200 * (index % 40), 200 * Math.floor(index / 40)),
    ),
  );

  expect(new Set(numbersByFrame(pages).flat()).size).toBe(1000);
  expect(pages.length).toBeLessThanOrEqual(4);
});

test('the number of a field in two pieces lies on one of them', () => {
  const coordinates = [aSquare().coordinates, aSquare(500, 0, 40).coordinates];
  const geometry = { type: 'MultiPolygon', coordinates };

  const [longitude] = placeOfNumber(
    { geometry, bounds: boundsOf(geometry) },
    { place: (at) => at },
  );

  expect(longitude).toBeCloseTo(spot(50, 50)[0], 6);
});
