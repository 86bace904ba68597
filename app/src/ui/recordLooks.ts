import type { RecordType } from '@notebook/domain/records/record';

import type { IconName } from './Icon';
import { accents } from './theme';

/** Each record type has one icon and one colour, wherever it shows. Spread them into a `Row`. */
export const recordLooks: Record<RecordType, { icon: IconName; accent: string }> = {
  treatment: { icon: 'spray', accent: accents.green },
  fertiliser: { icon: 'sack', accent: accents.brown },
  phenology: { icon: 'flower-tulip', accent: accents.olive },
  work: { icon: 'tractor', accent: accents.slate },
  irrigation: { icon: 'water', accent: accents.blue },
  harvest: { icon: 'basket', accent: accents.gold },
  grazing: { icon: 'cow', accent: accents.plum },
  'non-chemical': { icon: 'ladybug', accent: accents.teal },
  'treated-seed': { icon: 'seed', accent: accents.teal },
  'store-treatment': { icon: 'warehouse', accent: accents.teal },
  analysis: { icon: 'flask', accent: accents.teal },
  'fertiliser-plan': { icon: 'clipboard-list', accent: accents.teal },
};

export const fertigationLook: (typeof recordLooks)[RecordType] = {
  icon: 'water-plus',
  accent: accents.blue,
};
