/** A land use, and the crop declared on it. */
export type Cover = [landUse: string, crop: string | null, irrigated?: 'irrigated'];

/** One of SIGPAC's polygons: a block of fields with a track on two sides. */
export type Block = {
  /** A reference's first five parts. */
  polygon: string;
  /** What its invented fields are drawn from. */
  covers: Cover[];
  nitrateZone?: boolean;
  /** The demo farms' plots. */
  held?: [parcel: number, enclosure: number, hectares: number, cover: Cover][];
  /** How much of an enclosure is in a protected zone, by its parcel and number. */
  protectedPercents?: Record<string, number>;
};

const olives: Cover = ['OV', 'oil-olive'];
const wateredOlives: Cover = ['OV', 'oil-olive', 'irrigated'];
const vines: Cover = ['VI', 'wine-grape'];
const almonds: Cover = ['FS', 'almond'];
const wheat: Cover = ['TA', 'soft-wheat'];
const barley: Cover = ['TA', 'barley'];
const sunflower: Cover = ['TA', 'sunflower'];
const fallow: Cover = ['TA', 'fallow'];
const maize: Cover = ['TA', 'grain-maize', 'irrigated'];
const alfalfa: Cover = ['TA', 'alfalfa', 'irrigated'];
const tomatoes: Cover = ['IV', 'tomato', 'irrigated'];
const pasture: Cover = ['PS', 'pasture'];
const woodedPasture: Cover = ['PA', 'pasture'];
const wood: Cover = ['FO', null];
const undeclaredOlives: Cover = ['OV', null];

const groves = [olives, olives, olives, wateredOlives, almonds, barley];
const arable = [wheat, wheat, barley, barley, sunflower, fallow];

/**
 * Rows from north to south. The demo farms are registered in six municipalities, which here lie side
 * by side.
 */
// prettier-ignore
export const blocks: Block[][] = [
  [
    { polygon: '26:46:0:0:901', covers: [vines, vines, vines, almonds, barley], held: [[112, 1, 4.6, vines], [118, 1, 1.35, vines]] },
    { polygon: '23:60:0:0:901', covers: groves, held: [[14, 1, 7.3, wateredOlives], [15, 2, 2.5, wateredOlives]] },
    { polygon: '23:60:0:0:902', covers: groves, held: [[7, 1, 5.85, olives], [31, 1, 3.2, olives]] },
    { polygon: '14:54:0:0:901', covers: [pasture, wood], held: [[3, 1, 64.2, woodedPasture], [3, 2, 38.5, pasture], [4, 1, 9.8, pasture]], protectedPercents: { '3:1': 40 } },
  ],
  [
    { polygon: '13:82:0:0:901', covers: [vines, vines, barley, fallow], held: [[56, 1, 8.9, vines], [57, 1, 5.4, vines]] },
    { polygon: '23:60:0:0:12', covers: [olives, olives, wateredOlives, wheat, barley] },
    { polygon: '23:60:0:0:13', covers: [...groves, vines, sunflower, undeclaredOlives] },
    { polygon: '23:60:0:0:14', covers: [olives, pasture, woodedPasture, wood], protectedPercents: { '41:1': 100, '42:1': 100, '43:1': 35 } },
  ],
  [
    { polygon: '4:102:0:0:901', covers: [tomatoes, tomatoes, fallow, almonds], nitrateZone: true, held: [[88, 1, 0.85, tomatoes], [88, 2, 1.2, tomatoes]] },
    { polygon: '23:60:0:0:15', covers: [maize, maize, alfalfa, wheat, wateredOlives], nitrateZone: true },
    { polygon: '14:12:0:0:901', covers: arable, nitrateZone: true, held: [[21, 1, 18.4, barley], [22, 1, 6.75, barley], [40, 1, 12.1, wheat], [41, 1, 3.6, fallow]] },
    { polygon: '23:60:0:0:16', covers: arable },
  ],
];
