const en = {
  unreadable:
    'This file cannot be read. Save it as .xlsx or .csv, with no password. A map may be a zipped shapefile, KML, KMZ or GeoJSON.',
  noHeadings: 'No list of plots was found. It needs columns such as Name, Area and Crop.',
  noRows: 'This list has headings, but no plots under them.',
  fields: {
    name: 'name',
    areaHa: 'area',
    sigpacAreaHa: 'SIGPAC area',
    sigpacRef: 'SIGPAC reference',
    cadastralRef: 'cadastral reference',
    crop: 'crop',
    variety: 'variety',
    irrigation: 'dry or irrigated',
    cover: 'open air or covered',
    organic: 'organic',
    nitrateZone: 'nitrate zone',
    municipality: 'municipality',
    landUse: 'land use',
    from: 'sowing date',
  },
  missing: (field: string): string => `The ${field} is missing.`,
  wrong: (field: string, text: string): string => `“${text}” is not valid for: ${field}.`,
  ambiguous: (text: string, readings: string[]): string =>
    `“${text}” can be ${readings.join(' or ')}. Write it with two or four decimals.`,
  areaRange: (text: string): string => `The area “${text}” must be over 0 and at most 10,000 ha.`,
  strayCells:
    'This row has more cells than there are headings. A decimal comma may have split a number.',
  otherSheet: (name: string): string =>
    `The sheet “${name}” was not read, since it seems to repeat these plots or to list work on them.`,
  unknownPlace: (text: string): string =>
    `The municipality “${text}” was not found, so its plots have no SIGPAC reference.`,
  undatedCrop: (crop: string): string =>
    `The second crop “${crop}” was left out, since it has no start date after the first crop’s.`,
};

const es: typeof en = {
  unreadable:
    'No se puede leer este archivo. Guárdalo como .xlsx o .csv, sin contraseña. Un mapa puede ser un shapefile en .zip, KML, KMZ o GeoJSON.',
  noHeadings:
    'No se ha encontrado una lista de parcelas. Necesita columnas como Nombre, Superficie y Cultivo.',
  noRows: 'Esta lista tiene encabezados, pero ninguna parcela debajo.',
  fields: {
    name: 'nombre',
    areaHa: 'superficie',
    sigpacAreaHa: 'superficie SIGPAC',
    sigpacRef: 'referencia SIGPAC',
    cadastralRef: 'referencia catastral',
    crop: 'cultivo',
    variety: 'variedad',
    irrigation: 'secano o regadío',
    cover: 'aire libre o protegido',
    organic: 'ecológico',
    nitrateZone: 'zona vulnerable',
    municipality: 'municipio',
    landUse: 'uso SIGPAC',
    from: 'fecha de siembra',
  },
  missing: (field: string): string => `Falta un dato: ${field}.`,
  wrong: (field: string, text: string): string => `«${text}» no vale como ${field}.`,
  ambiguous: (text: string, readings: string[]): string =>
    `«${text}» puede ser ${readings.join(' o ').replace('.', ',')}. Escríbelo con dos o cuatro decimales.`,
  areaRange: (text: string): string =>
    `La superficie «${text}» debe ser mayor que 0 y de 10.000 ha como máximo.`,
  strayCells:
    'Esta fila tiene más celdas que encabezados. Puede que una coma decimal haya partido un número.',
  otherSheet: (name: string): string =>
    `La hoja «${name}» no se ha leído, porque parece repetir estas parcelas o anotar sus labores.`,
  unknownPlace: (text: string): string =>
    `No se ha encontrado el municipio «${text}», y sus parcelas quedan sin referencia SIGPAC.`,
  undatedCrop: (crop: string): string =>
    `El segundo cultivo «${crop}» se ha dejado fuera: le falta una fecha de inicio posterior a la del primero.`,
};

export type PlotListWords = typeof en;
export const plotListWording = { en, es };
