import { type } from 'arktype';

import { protectedZoneExtents } from '../farms/plot';
import { sigpacReferenceShape } from '../farms/sigpac';
import { geometryShape, positionShape } from '../outlines/geometry';
import { decimalShape } from '../values/decimal';

export const mostReferencesPerRequest = 20;

/** `GET /map/pictures/:zoom/:x/:y` answers a JPEG at these zooms, with `y` counted from the north. */
export const pictureZooms = { least: 5, most: 19 };

/** The one zoom of `GET /map/boundaries/:x/:y`. */
export const boundaryZoom = 15;

export const mapCredits = ['SIGPAC © FEGA', 'PNOA cedido por © Instituto Geográfico Nacional'];

const referencesShape = sigpacReferenceShape
  .to('string > 0')
  .array()
  .atLeastLength(1)
  .atMostLength(mostReferencesPerRequest);

/** `POST /map/enclosures`. A body, so that no log of addresses holds where someone stands. */
export const enclosuresRequestShape = type.or(
  { point: positionShape, '+': 'reject' },
  /** A reference's first six parts. */
  { parcel: /^\d{1,2}(:\d{1,3}){4}:\d{1,5}$/, '+': 'reject' },
  { references: referencesShape, '+': 'reject' },
);
export type EnclosuresRequest = typeof enclosuresRequestShape.infer;

const enclosureShape = type({
  sigpacRef: 'string',
  areaHa: decimalShape,
  landUse: 'string | null',
  /** By SIGPAC's irrigation coefficient. */
  irrigated: 'boolean',
  outline: geometryShape,
});
export type Enclosure = typeof enclosureShape.infer;

/** What SIGPAC does not know is left out. If it cannot be asked, the request fails. */
export const enclosuresReplyShape = type({ enclosures: enclosureShape.array() });
export type EnclosuresReply = typeof enclosuresReplyShape.infer;

/** `POST /map/enclosure-details` */
export const detailsRequestShape = type({ references: referencesShape });

const declaredCropShape = type({
  /** An id of the crop table, or null where SIEX's code names none of ours. */
  crop: 'string | null',
  /** The crop that followed it in the same year. */
  secondCrop: 'string | null',
  areaHa: decimalShape,
  irrigated: 'boolean',
});
export type DeclaredCrop = typeof declaredCropShape.infer;

/** A service that failed gives "unknown", never "outside" or "nothing declared". */
const enclosureDetailsShape = type({
  sigpacRef: 'string',
  nitrateZone: "boolean | 'unknown'",
  protectedZone: type.enumerated(...protectedZoneExtents, 'unknown'),
  /** The latest year's declaration for the CAP, the largest crop first. */
  declared: type({ year: 'number.integer', crops: declaredCropShape.array() }).or(
    "'nothing' | 'unknown'",
  ),
});
export type EnclosureDetails = typeof enclosureDetailsShape.infer;

export const detailsReplyShape = type({ details: enclosureDetailsShape.array() });
export type DetailsReply = typeof detailsReplyShape.infer;

/** One tile's boundaries between enclosures. They are cut at its edges, and only for drawing. */
export const boundariesReplyShape = type({ lines: positionShape.array().array() });
export type BoundariesReply = typeof boundariesReplyShape.infer;
