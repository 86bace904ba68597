import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { type Geometry, keyOfOutline } from '@notebook/domain/outlines/geometry';
import { boundsOf } from '@notebook/domain/outlines/ground';
import { groupBy } from '@notebook/domain/values/groupBy';

import { type Box, fitInto, outlinePath } from '../../describe/outlinePath';
import { numbered } from '../tables/layouts';
import { textStrip } from './layOutPages';
import { paper } from './pageStyle';
import { boundsOfAll, type Drawn, placeOfNumber, splitIntoFrames } from './sketchFrames';

/** Frames across and down a page. The one that needs the fewest pages is taken, and of those the first. */
const grids = [
  [1, 1],
  [2, 1],
  [2, 2],
  [3, 2],
] as const;

const remark =
  'Cada contorno lleva su nº de orden del apartado 2.1. Croquis orientativo. Contornos: SIGPAC © FEGA, o un archivo del titular.';
const mostNumbersListed = 40;
const framesHeight = paper.height - paper.titleHeight - 3 * paper.lineHeight;

/** Pages of the plots' outlines, numbered as in the plot table. `outlines` are by plot id. */
export function sketchPages({ plots }: CampaignBook, outlines: Map<string, Geometry>): string[] {
  const inTable = numbered(plots);
  const withOutline = inTable.flatMap(({ id, number }) => {
    const geometry = outlines.get(id);
    return geometry ? { geometry, number } : [];
  });
  const drawn = [
    ...groupBy(withOutline, ({ geometry }) => keyOfOutline(geometry)).values(),
  ].flatMap((sharing): Drawn[] =>
    sharing.slice(0, 1).map(({ geometry }) => ({
      geometry,
      bounds: boundsOf(geometry),
      numbers: sharing.map(({ number }) => number),
    })),
  );
  if (drawn.length === 0) return [];

  const undrawn = inTable.filter(({ id }) => !outlines.has(id)).map(({ number }) => number);
  const { html: intro } = textStrip(`${remark} ${describeUndrawn(undrawn)}`.trim());
  const { box, pages } = grids
    .map(([across, down]) => layOut(drawn, across, down))
    .reduce((best, other) => (other.pages.length < best.pages.length ? other : best));

  return pages.map(
    (frames) =>
      `<h2>Croquis de las parcelas</h2>${intro}<div class="sketch">${frames.map((frame) => frameOf(frame, box)).join('')}</div>`,
  );
}

function describeUndrawn(numbers: number[]): string {
  if (numbers.length === 0) return '';
  return numbers.length > mostNumbersListed
    ? `Hay ${numbers.length} parcelas sin contorno.`
    : `Sin contorno: ${numbers.join(', ')}.`;
}

function layOut(drawn: Drawn[], across: number, down: number): { box: Box; pages: Drawn[][][] } {
  const box = {
    width: Math.floor(paper.width / across),
    height: Math.floor(framesHeight / down),
    margin: 10,
  };
  const lowest = (frame: Drawn[]) => Math.min(...frame.flatMap(({ numbers }) => numbers));
  const frames = splitIntoFrames(drawn, box).sort((one, other) => lowest(one) - lowest(other));
  const perPage = across * down;
  const pages = Array.from({ length: Math.ceil(frames.length / perPage) }, (_, index) =>
    frames.slice(index * perPage, (index + 1) * perPage),
  );
  return { box, pages };
}

function frameOf(drawn: Drawn[], box: Box): string {
  const { width, height } = box;
  const projection = fitInto(box, boundsOfAll(drawn));
  const paths = drawn.map(
    ({ geometry }) => `<path class="plot" d="${outlinePath(geometry, projection)}"/>`,
  );
  const numbers = drawn.map((one) => {
    const [x, y] = placeOfNumber(one, projection);
    return `<text class="number" x="${x.toFixed(1)}" y="${(y + 1).toFixed(1)}">${one.numbers.join(', ')}</text>`;
  });
  const north = `<path d="M${width - 5} 2l1.6 5l-1.6 -1.2l-1.6 1.2Z"/><text x="${width - 6}" y="10">N</text>`;

  return `<svg viewBox="0 0 ${width} ${height}" style="width:${width}mm;height:${height}mm"><rect width="${width}" height="${height}"/>${paths.join('')}${numbers.join('')}${north}${scaleBar(projection.unitsPerMetre, height - 3)}</svg>`;
}

const longestBar = 30;

function scaleBar(millimetresPerMetre: number, y: number): string {
  const most = longestBar / millimetresPerMetre;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = [5, 2].map((step) => step * power).find((round) => round <= most) ?? power;
  const length = metres * millimetresPerMetre;
  const words = metres >= 1000 ? `${metres / 1000} km` : `${metres} m`.replace('.', ',');

  return `<path class="scale" d="M4 ${y - 1.5}v1.5h${length.toFixed(2)}v-1.5"/><text x="${(length + 5.5).toFixed(1)}" y="${y}">${words}</text>`;
}
