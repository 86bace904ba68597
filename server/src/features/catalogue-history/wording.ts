import { spanishDate } from '@notebook/domain/values/day';

const en = {
  title: 'Changes to the product catalogue',
  otherLanguage: 'Español',
  product: 'Product or number',
  crop: 'Crop',
  search: 'Search',
  since: (day: string): string => `Compared with the release of ${day}`,
  noChanges: 'No changes.',
  unknown: {
    product: (text: string): string =>
      `We know no product “${text}”. Try part of its trade name, or its registration number.`,
    crop: (text: string): string =>
      `We know no crop “${text}”. Try a name such as “olive”, or a group such as “cereals”.`,
    release: (day: string): string => `The history has no release of ${spanishDate(day)}.`,
  },
  alsoCalled: 'Also',
  noHistory: 'There is no history yet: it starts with this server’s second release.',
  uses: (count: number): string => (count === 1 ? 'See 1 use' : `See ${count} uses`),
  moreUses: (count: number): string => `And ${count} more. Search by crop to see them.`,
  seeAll: (count: number): string => `See all ${count} products`,
  allReleases: 'All releases',
  source:
    'Source: Registro de Productos Fitosanitarios, Ministerio de Agricultura, Pesca y Alimentación (MAPA), in the releases of the dates shown. The figures are read from its text by a program. The product’s label prevails.',
};

const es: typeof en = {
  title: 'Cambios en el catálogo de productos',
  otherLanguage: 'English',
  product: 'Producto o número',
  crop: 'Cultivo',
  search: 'Buscar',
  since: (day: string): string => `Frente a la versión del ${day}`,
  noChanges: 'Sin cambios.',
  unknown: {
    product: (text: string): string =>
      `No conocemos ningún producto «${text}». Prueba con parte de su nombre comercial, o con su número de registro.`,
    crop: (text: string): string =>
      `No conocemos ningún cultivo «${text}». Prueba con un nombre como «olivo», o un grupo como «cereales».`,
    release: (day: string): string =>
      `El historial no tiene ninguna versión del ${spanishDate(day)}.`,
  },
  alsoCalled: 'También',
  noHistory: 'Aún no hay historial: empieza con la segunda versión de este servidor.',
  uses: (count: number): string => (count === 1 ? 'Ver 1 uso' : `Ver ${count} usos`),
  moreUses: (count: number): string => `Y ${count} más. Busca por cultivo para verlos.`,
  seeAll: (count: number): string => `Ver los ${count} productos`,
  allReleases: 'Todas las versiones',
  source:
    'Fuente: Registro de Productos Fitosanitarios, Ministerio de Agricultura, Pesca y Alimentación (MAPA), en las versiones de las fechas indicadas. Un programa lee las cifras de su texto. Prevalece la etiqueta del producto.',
};

export const historyWording = { en, es };
