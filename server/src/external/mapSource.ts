import type { Position } from '@notebook/domain/outlines/geometry';
import type { MultiPolygon, Polygon } from 'geojson';

/** `y` is counted from the north. */
export type Tile = { zoom: number; x: number; y: number };

export type SurveyedEnclosure = {
  sigpacRef: string;
  hectares: number;
  landUse: string | null;
  irrigated: boolean;
  geometry: Polygon | MultiPolygon;
};

export type Zone = 'nitrates' | 'plant-protection' | 'natura-2000';

/** One line of a claim for the CAP. Its crops are SIEX's codes. */
export type DeclaredLine = {
  cropCode: number | null;
  secondCropCode: number | null;
  squareMetres: number;
  irrigated: boolean;
};

/** SIGPAC and the aerial pictures. A call that fails rejects, with a message that names no place. */
export type MapSource = {
  enclosuresAt(point: Position): Promise<SurveyedEnclosure[]>;
  /** By a reference's first six parts. */
  enclosuresOfParcel(parcel: string): Promise<SurveyedEnclosure[]>;
  enclosure(sigpacRef: string): Promise<SurveyedEnclosure | null>;
  percentInZone(sigpacRef: string, zone: Zone): Promise<number>;
  declaredLines(sigpacRef: string, year: number): Promise<DeclaredLine[]>;
  boundaries(tile: Tile): Promise<Position[][]>;
  /** A JPEG, or null where there is none. */
  picture(tile: Tile): Promise<Buffer | null>;
};
