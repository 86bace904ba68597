const en = {
  broken: 'This map file is damaged or incomplete. Download or export it again.',
  entities: 'This KML declares XML entities, which are not read. Export it again without them.',
  looseShapefile: 'A shapefile is several files. Put its .shp, .dbf and .prj together in one .zip.',
  nothingInZip: 'This .zip holds no shapefile, KML or GeoJSON. If it holds a list, unzip it first.',
  noProjection:
    'This file does not say which coordinates it uses. Add the .prj to its .zip, or export it in longitude and latitude (WGS 84).',
  unknownProjection:
    'This file’s coordinate system is not known. Export it in ETRS89, or in longitude and latitude (WGS 84).',
  noOutlines: 'This file has no outlines. Each plot must be a polygon, not a point or a line.',
  leftOut: (count: number): string => `Points, lines and entries with no shape left out: ${count}.`,
  brokenOutlines: (count: number): string => `Outlines that could not be read: ${count}.`,
  unknownUnit: (column: string): string =>
    `“${column}” matches the outlines neither in hectares nor in square metres, so it was left out.`,
};

const es: typeof en = {
  broken: 'Este archivo de mapa está dañado o incompleto. Descárgalo o expórtalo otra vez.',
  entities: 'Este KML declara entidades XML, que no se leen. Expórtalo otra vez sin ellas.',
  looseShapefile: 'Un shapefile son varios archivos. Junta su .shp, su .dbf y su .prj en un .zip.',
  nothingInZip:
    'Este .zip no contiene ningún shapefile, KML ni GeoJSON. Si contiene una lista, descomprímelo antes.',
  noProjection:
    'Este archivo no dice qué coordenadas usa. Añade el .prj a su .zip, o expórtalo en longitud y latitud (WGS 84).',
  unknownProjection:
    'No se conoce el sistema de coordenadas de este archivo. Expórtalo en ETRS89, o en longitud y latitud (WGS 84).',
  noOutlines:
    'Este archivo no tiene contornos. Cada parcela debe ser un polígono, no un punto ni una línea.',
  leftOut: (count: number): string =>
    `Puntos, líneas y elementos sin forma que se han dejado fuera: ${count}.`,
  brokenOutlines: (count: number): string => `Contornos que no se han podido leer: ${count}.`,
  unknownUnit: (column: string): string =>
    `«${column}» no cuadra con los contornos ni en hectáreas ni en metros cuadrados, y se ha dejado fuera.`,
};

export type GeographyWords = typeof en;
export const geographyWording = { en, es };
