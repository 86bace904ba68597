import { type Random, seededRandom } from '../demo/seededRandom';
import { cut, type Point, squareMetresIn } from './ground';
import { type Block, blocks, type Cover } from './plan';

type Lot = { parcel: number; enclosure: number; hectares: number; cover: Cover };
export type Field = Lot & { block: Block; corners: Point[] };

const [blockWidth, blockHeight, trackWidth] = [1200, 1100, 8];
const firstParcel = 41;
/** The second block of the second row is around the origin. */
const [westEdge, northEdge] = [-1.5 * blockWidth, 1.5 * blockHeight];

export function layOutFields(): Field[] {
  const random = seededRandom(18);
  return blocks.flatMap((row, rowIndex) =>
    row.flatMap((block, column) =>
      layOutBlock(
        block,
        westEdge + column * blockWidth,
        northEdge - rowIndex * blockHeight,
        random,
      ),
    ),
  );
}

function layOutBlock(block: Block, west: number, north: number, random: Random): Field[] {
  const [east, south] = [west + blockWidth, north - blockHeight];
  const land = rectangle(west + trackWidth, south + trackWidth, east, north);
  const tracks = [
    rectangle(west, south, east, south + trackWidth),
    rectangle(west, south + trackWidth, west + trackWidth, north),
  ].map((corners, index) => ({
    parcel: 9001 + index,
    enclosure: 1,
    hectares: squareMetresIn(corners) / 10_000,
    cover: ['CA', null] satisfies Cover,
    corners,
  }));

  const lots = inventLots(block, squareMetresIn(land) / 10_000, random);
  return [...divide(land, lots, random), ...tracks].map((field) => ({ ...field, block }));
}

function rectangle(west: number, south: number, east: number, north: number): Point[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

/** The demo farms' plots, and around them as many others as fill the block. */
function inventLots({ held = [], covers }: Block, hectares: number, random: Random): Lot[] {
  const lots = held.map(([parcel, enclosure, hectares, cover]): Lot => ({
    parcel,
    enclosure,
    hectares,
    cover,
  }));
  const anyCover = (): Cover => covers[random(0, covers.length - 1)] ?? ['TA', null];

  for (let parcel = firstParcel; hectares - hectaresOf(lots) > 0.001; parcel++) {
    if (held.some(([heldParcel]) => heldParcel === parcel)) continue;

    const left = hectares - hectaresOf(lots);
    const drawn = 0.6 + (random(5, 30) * random(5, 30)) / 110;
    const size = left < drawn + 1 ? left : drawn;
    const first = { parcel, enclosure: 1, hectares: size, cover: anyCover() };

    // Some parcels have a second enclosure: a farmhouse, or another crop.
    const second =
      parcel % 11 === 0
        ? { hectares: 0.15, cover: ['ED', null] satisfies Cover }
        : parcel % 7 === 0
          ? { hectares: size / 3, cover: anyCover() }
          : null;
    if (second === null) lots.push(first);
    else
      lots.push(
        { ...first, hectares: size - second.hectares },
        { ...second, parcel, enclosure: 2 },
      );
  }
  return lots.sort((one, other) => one.parcel - other.parcel);
}

function hectaresOf(lots: Lot[]): number {
  return lots.reduce((sum, lot) => sum + lot.hectares, 0);
}

/** Halves the land again and again, mostly across its length, and never inside a parcel until last. */
function divide(corners: Point[], lots: Lot[], random: Random): (Lot & { corners: Point[] })[] {
  if (lots.length === 1) return lots.map((lot) => ({ ...lot, corners }));

  const middle = lots[Math.floor(lots.length / 2)];
  const startOfParcel = lots.findIndex(({ parcel }) => parcel === middle?.parcel);
  const startOfNext = lots.findIndex(({ parcel }) => parcel !== middle?.parcel);
  const count = startOfParcel || Math.max(startOfNext, 1);
  const [some, others] = [lots.slice(0, count), lots.slice(count)];

  const span = (axis: 0 | 1) =>
    Math.max(...corners.map((point) => point[axis])) -
    Math.min(...corners.map((point) => point[axis]));
  const isWide = span(0) * random(7, 14) > span(1) * 10;
  const angle = (isWide ? 0 : Math.PI / 2) + random(-16, 16) / 100;
  const share = hectaresOf(some) / hectaresOf(lots);

  const [first, second] = cut(corners, angle, share);
  return [...divide(first, some, random), ...divide(second, others, random)];
}
