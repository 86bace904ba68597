import { foldText } from '../values/text';

/** The register names a crop in the singular, and what is harvested from it in the plural. */
// prettier-ignore
const storedProduce = [
  'Frutos cítricos', 'Naranjas', 'Mandarinas (incluidas las clementinas e híbridos)',
  'Toronjas, pomelos', 'Limones', 'Limas', 'Frutos de pepita', 'Manzanas', 'Peras', 'Membrillos',
  'Frutos de hueso', 'Melocotones (incluidas las nectarinas e híbridos)', 'Albaricoques',
  'Ciruelas', 'Cerezas', 'Aguacates', 'Plátanos', 'Kiwis', 'Mangos', 'Frutos de la pasión',
  'Granadas', 'Chirimoyas', 'Caquis', 'Papayas', 'Bulbos', 'Ajos', 'Chalotes', 'Tomates',
  'Pimientos', 'Berenjenas', 'Cucurbitáceas de piel comestible (producto cosechado)', 'Melones',
  'Brécoles', 'Repollos', 'Coles de China',
  'Hierbas aromáticas y flores comestibles (producto cosechado)', 'Granos de leguminosas',
  'Granos de lentejas', 'Semillas oleaginosas', 'Semillas de lino', 'Semillas de cacahuetes',
  'Semillas de adormidera', 'Semillas de girasol', 'Semillas de mostaza', 'Semillas de algodón',
  'Cacao en grano', 'Café en grano', 'Nuez de cola', 'Patatas', 'Patatas para almacenar',
  'Té y otras infusiones', 'Té', 'Otras infusiones', 'Especias', 'Granos de cereales',
  'Granos de trigo', 'Granos de centeno', 'Granos de cebada', 'Granos de avena',
  'Granos de triticale', 'Granos de arroz', 'Granos de maíz', 'Granos de sorgo-grano',
  'Tabaco (producto cosechado)', 'Productos desecados', 'Productos transformados',
  'Flores cortadas', 'Frutos secos', 'Pacanas, nueces de Pecán', 'Nueces',
];

// prettier-ignore
const seedAndCuttings = [
  'Simientes', 'Simiente de cereales', 'Simiente de trigo', 'Simiente de avena',
  'Simiente de cebada', 'Simiente de maíz', 'Simiente de sorgo', 'Simiente de centeno',
  'Simiente de triticale', 'Simiente de arroz', 'Simiente de hortícolas',
  'Simiente de cucurbitáceas', 'Simiente de crucíferas', 'Simiente de cebolla',
  'Simiente de lechugas', 'Simiente de hierbas aromáticas', 'Simiente de espinacas',
  'Simiente de tomates', 'Simiente de zanahoria', 'Simiente de legumbres', 'Simiente de algodón',
  'Simiente de remolacha azucarera', 'Simiente de girasol', 'Simiente de colza', 'Simiente de soja',
  'Bulbos de ornamentales', 'Simiente de patatas', 'Esquejes',
];

// prettier-ignore
const placesAndEquipment = [
  'Otras aplicaciones', 'Terrenos encharcados', 'Canales de riego', 'Acequias', 'Desagües',
  'Drenajes', 'Áreas no cultivadas (agrícolas y forestales)', 'Márgenes de cultivos', 'Linderos',
  'Caminos', 'Cortafuegos', 'Eriales', 'Áreas no cultivadas (no agrícolas ni forestales)',
  'Carreteras', 'Bordes de arcén y cunetas', 'Vías férreas', 'Redes de servicios',
  'Recintos industriales', 'Patios', 'Cementerios', 'Solares',
  'Aceras en zonas urbanas y residenciales', 'Locales y almacenes', 'Invernaderos', 'Almacenes',
  'Equipos y utillaje', 'Sacos', 'Lonas', 'Otros objetos de uso agrícola', 'Envases y embalajes',
  'Sustratos, enmiendas y materiales de acolchado',
  'Tratamientos de cuarentena para productos no destinados al consumo humano ni animal',
];

const names = new Set([...storedProduce, ...seedAndCuttings, ...placesAndEquipment].map(foldText));

/** True for a name in the register's crop column that is known, and that no plot can have. */
export function isNoFarmedCrop(registerName: string): boolean {
  return names.has(foldText(registerName));
}
