import type { DeclaredCrop, EnclosureDetails } from '@notebook/domain/api/map';
import { cropsCalled } from '@notebook/domain/crops/crops';

import type { DeclaredLine, MapSource, Zone } from '../../external/mapSource';
import type { Cache } from './createCache';

type Lookup = { map: MapSource; cache: Cache; thisYear: number; onFailure(error: unknown): void };
type Percent = number | 'unknown';

/** Two maps that share an edge overlap by slivers, which say nothing about the field. */
const sliverPercent = 0.1;
/** Claims are published about a year late, so in January the latest may be two years old. */
const yearsBack = [0, 1, 2];

export async function findDetails(lookup: Lookup, sigpacRef: string): Promise<EnclosureDetails> {
  const { map, cache, onFailure } = lookup;
  const unknown = (error: unknown) => {
    onFailure(error);
    return 'unknown' as const;
  };
  const percentIn = (zone: Zone) =>
    cache(`${zone} ${sigpacRef}`, () => map.percentInZone(sigpacRef, zone)).catch(unknown);

  const [nitrates, plantProtection, natura, declared] = await Promise.all([
    percentIn('nitrates'),
    percentIn('plant-protection'),
    percentIn('natura-2000'),
    latestDeclared(lookup, sigpacRef).catch(unknown),
  ]);
  return {
    sigpacRef,
    nitrateZone: nitrates === 'unknown' ? nitrates : nitrates > sliverPercent,
    protectedZone: extentOf([plantProtection, natura]),
    declared,
  };
}

function extentOf(percents: Percent[]): EnclosureDetails['protectedZone'] {
  const largest = Math.max(0, ...percents.filter((percent) => percent !== 'unknown'));
  if (largest >= 100 - sliverPercent) return 'wholly';
  if (percents.includes('unknown')) return 'unknown';
  return largest > sliverPercent ? 'partly' : 'no';
}

async function latestDeclared(
  { map, cache, thisYear }: Lookup,
  sigpacRef: string,
): Promise<EnclosureDetails['declared']> {
  for (const year of yearsBack.map((years) => thisYear - years)) {
    const lines = await cache(`${year} ${sigpacRef}`, () => map.declaredLines(sigpacRef, year));
    if (lines.length > 0) return { year, crops: cropsOf(lines) };
  }
  return 'nothing';
}

/** A crop that was drawn in several pieces is one crop. */
function cropsOf(lines: DeclaredLine[]): DeclaredCrop[] {
  const merged = new Map<string, DeclaredLine>();
  for (const line of lines) {
    const key = [line.cropCode, line.secondCropCode, line.irrigated].join();
    const squareMetres = line.squareMetres + (merged.get(key)?.squareMetres ?? 0);
    merged.set(key, { ...line, squareMetres });
  }

  return [...merged.values()]
    .sort((one, other) => other.squareMetres - one.squareMetres)
    .map(({ cropCode, secondCropCode, squareMetres, irrigated }) => ({
      crop: cropWithCode(cropCode),
      secondCrop: cropWithCode(secondCropCode),
      areaHa: `${Math.round(squareMetres) / 10_000}`,
      irrigated,
    }));
}

function cropWithCode(siexCode: number | null): string | null {
  return siexCode === null ? null : (cropsCalled(siexCode)[0]?.id ?? null);
}
