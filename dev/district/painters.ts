import type { DistrictEnclosure } from './district';
import type { Point } from './ground';

export type Colour = [red: number, green: number, blue: number];

/** `depth` is the metres to the field's edge. */
type Painter = (point: Point, depth: number) => Colour;

type Look = {
  ground: Colour;
  plants: Colour;
  /** Metres from one row to the next, and what stands in it. */
  spacing: number;
  crownRadius?: number;
  /** How many of the trees' places are empty, and how far a tree strays from its place. */
  wildness?: number;
};

const leaves: Colour = [58, 74, 48];
const bare: Look = { ground: [164, 132, 98], plants: [146, 116, 86], spacing: 4 };

/** By crop, or else by land use. */
const looks: Record<string, Look> = {
  'soft-wheat': { ground: [126, 146, 78], plants: [110, 134, 68], spacing: 12 },
  barley: { ground: [200, 180, 118], plants: [184, 166, 104], spacing: 9 },
  sunflower: { ground: [150, 128, 88], plants: [122, 126, 66], spacing: 3 },
  'grain-maize': { ground: [84, 112, 58], plants: [60, 94, 46], spacing: 3 },
  alfalfa: { ground: [88, 132, 72], plants: [76, 118, 64], spacing: 7 },
  OV: { ground: [190, 164, 124], plants: [70, 84, 58], spacing: 10, crownRadius: 2.9 },
  FS: { ground: [176, 140, 106], plants: [84, 108, 58], spacing: 7, crownRadius: 2 },
  VI: { ground: [178, 144, 108], plants: [88, 112, 58], spacing: 3 },
  PS: { ground: [150, 152, 96], plants: leaves, spacing: 40, crownRadius: 3, wildness: 0.7 },
  PA: { ground: [158, 152, 100], plants: leaves, spacing: 24, crownRadius: 5.5, wildness: 0.35 },
  FO: { ground: [92, 102, 64], plants: leaves, spacing: 11, crownRadius: 4.6, wildness: 0.1 },
  IV: { ground: [226, 229, 226], plants: [196, 203, 204], spacing: 8 },
  ED: { ground: [184, 110, 82], plants: [214, 202, 182], spacing: 18 },
  CA: { ground: [218, 206, 180], plants: [218, 206, 180], spacing: 4 },
};

export function painterOf(enclosure: DistrictEnclosure, metresPerPixel: number): Painter {
  const look = looks[enclosure.declaredCrop ?? ''] ?? looks[enclosure.landUse ?? ''] ?? bare;
  const { plants, spacing, crownRadius, wildness = 0 } = look;
  const [first = [0, 0], second = [1, 0]] = enclosure.corners;
  const angle = Math.atan2(second[1] - first[1], second[0] - first[0]);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const ground = mix(look.ground, [120, 100, 76], hash(first[0], second[1]) * 0.3);

  // Rows that are too fine for this zoom fade to their average, as they do in a photograph.
  const sharpness = clamp(spacing / metresPerPixel / 2 - 0.9);
  const average = crownRadius ? Math.PI * (crownRadius / spacing) ** 2 * (1 - wildness) : 0.5;

  function coverAt(along: number, across: number, depth: number): number {
    if (crownRadius === undefined) return 0.5 + Math.sin((across / spacing) * 2 * Math.PI) / 2;

    const [column, row] = [Math.floor(along / spacing), Math.floor(across / spacing)];
    if (hash(column, row) < wildness + 0.02) return 0;

    const stray = wildness > 0 ? spacing - 2 * crownRadius : 0.6;
    const distance = Math.hypot(
      along - (column + 0.5) * spacing - (hash(row, column) - 0.5) * stray,
      across - (row + 0.5) * spacing - (hash(column + 7, row) - 0.5) * stray,
    );
    const radius = crownRadius * (0.8 + 0.3 * hash(column, row + 3));
    return clamp((radius - distance) / Math.max(0.5, metresPerPixel) + 0.5) * clamp(depth - 1.5);
  }

  return ([east, north], depth) => {
    const cover = coverAt(east * cosine + north * sine, north * cosine - east * sine, depth);
    return mix(ground, plants, average + (cover - average) * sharpness);
  };
}

export function mix(from: Colour, to: Colour, share: number): Colour {
  return [blend(from[0], to[0], share), blend(from[1], to[1], share), blend(from[2], to[2], share)];
}

/** From 0 to 1, and changing smoothly over about one unit. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  return blend(
    blend(hash(column, row), hash(column + 1, row), x - column),
    blend(hash(column, row + 1), hash(column + 1, row + 1), x - column),
    y - row,
  );
}

function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

function hash(x: number, y: number): number {
  const mixed = Math.imul(x, 374_761_393) + Math.imul(y, 668_265_263);
  return (Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177) >>> 0) / 2 ** 32;
}

function clamp(share: number): number {
  return Math.min(1, Math.max(0, share));
}
