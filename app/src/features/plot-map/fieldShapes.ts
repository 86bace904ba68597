import type { Enclosure } from '@notebook/domain/api/map';
import type { Plot } from '@notebook/domain/farms/plot';
import { splitSigpacReference } from '@notebook/domain/farms/sigpac';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { boundsAround } from '@notebook/domain/outlines/ground';
import type { Day } from '@notebook/domain/values/day';

import type { MapShape, MapTap } from '../../components/map/AerialMap';
import { readActivePlots } from '../../database/queries/farms';
import { readOutlines } from '../../database/queries/outlines';
import type { Database } from '../../services/databases';
import { pickingColours } from '../../ui/mapColours';

export type Tap = Pick<MapTap, 'position' | 'zoom'>;

export type FarmLand = { plots: Plot[]; outlines: Map<string, Geometry> };

export function readFarmLand(db: Database, farmId: string, day: Day): FarmLand {
  const plots = readActivePlots(db, farmId, day);
  return { plots, outlines: readOutlines(db, plots) };
}

export function shapesOfPlots({ plots, outlines }: FarmLand): MapShape[] {
  return plots.flatMap(({ id, name }) => {
    const geometry = outlines.get(id);
    return geometry ? { id, geometry, colour: pickingColours.plot, label: name } : [];
  });
}

export function shapeOfEnclosure({ sigpacRef, outline }: Enclosure, isTicked: boolean): MapShape {
  const parts = splitSigpacReference(sigpacRef);
  return {
    id: sigpacRef,
    geometry: outline,
    colour: isTicked ? pickingColours.ticked : pickingColours.open,
    label: parts ? `${parts.polygon}/${parts.parcel}` : undefined,
    selected: isTicked,
  };
}

export function idOfTap({ position }: Tap): string {
  return position.join(' ');
}

/** A mark under the finger, until SIGPAC says which field is there. */
export function shapeOfTap(tap: Tap): MapShape {
  const [west, south, east, north] = boundsAround(tap.position, 10 * metresPerPixelAt(tap.zoom));
  const [x, y] = tap.position;
  // prettier-ignore
  const geometry: Geometry = {
    type: 'Polygon',
    coordinates: [[[west, y], [x, south], [east, y], [x, north], [west, y]]],
  };
  return { id: idOfTap(tap), geometry, colour: pickingColours.open, selected: true };
}

/** At Spain's latitude. */
export function metresPerPixelAt(zoom: number): number {
  return 120_000 / 2 ** zoom;
}
