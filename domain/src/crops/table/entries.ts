import type { Translated } from '../../values/language';

export type ScaleId =
  | 'general'
  | 'cereals'
  | 'maize'
  | 'rice'
  | 'sunflower'
  | 'vine'
  | 'olive'
  | 'citrus'
  | 'stone-fruit'
  | 'pome-fruit'
  | 'potato'
  | 'solanaceous-fruit'
  | 'cucurbits'
  | 'leafy-vegetables';

export type Crop = {
  id: string;
  name: Translated;
  /** What people also call it, in either language. */
  synonyms: string[];
  /** Follows the ministry's tree and not botany, since it decides which products are offered. */
  parent: string | null;
  /** A plot can have it. False for a pure group. */
  plantable: boolean;
  /** How the pesticide register has spelt it. Empty where the parent's entry covers it. */
  registerNames: string[];
  siexCode: number | null;
  eppoCode: string | null;
  scale: ScaleId;
};

/** A crop or group with those beneath it. One with no scale takes its parent's. */
export type Entry = Omit<Crop, 'parent' | 'scale'> & { scale?: ScaleId; members: Entry[] };

type Details = { register?: string[]; also?: string[]; scale?: ScaleId };

/** A crop that the register lists, under its Spanish name unless `register` says otherwise. */
export function crop(
  id: string,
  es: string,
  en: string,
  siexCode: number | null,
  eppoCode: string | null,
  { register = [es], also = [], scale }: Details = {},
  members: Entry[] = [],
): Entry {
  const names = { name: { es, en }, synonyms: also, registerNames: register };
  return { id, ...names, plantable: true, siexCode, eppoCode, scale, members };
}

/** A crop that the register never names, because the ministry counts it under its parent. */
export function covered(...details: Parameters<typeof crop>): Entry {
  return { ...crop(...details), registerNames: [] };
}

export function group(
  id: string,
  es: string,
  en: string,
  details: Details,
  members: Entry[],
): Entry {
  return { ...crop(id, es, en, null, null, details, members), plantable: false };
}

export function flatten({ members, ...entry }: Entry, parent: Crop | null): Crop[] {
  const scale = entry.scale ?? parent?.scale ?? 'general';
  const found = { ...entry, parent: parent?.id ?? null, scale };
  return [found, ...members.flatMap((member) => flatten(member, found))];
}
