import { foldText } from '../values/text';

/** `number` is the province's at the INE, and `regionCode` that of its autonomous community. */
type Province = { number: number; name: string; regionCode: string };

// prettier-ignore
const namesByRegion: Record<string, Record<number, string>> = {
  '01': { 4: 'Almería', 11: 'Cádiz', 14: 'Córdoba', 18: 'Granada', 21: 'Huelva', 23: 'Jaén', 29: 'Málaga', 41: 'Sevilla' },
  '02': { 22: 'Huesca', 44: 'Teruel', 50: 'Zaragoza' },
  '03': { 33: 'Asturias' },
  '04': { 7: 'Illes Balears' },
  '05': { 35: 'Las Palmas', 38: 'Santa Cruz de Tenerife' },
  '06': { 39: 'Cantabria' },
  '07': { 5: 'Ávila', 9: 'Burgos', 24: 'León', 34: 'Palencia', 37: 'Salamanca', 40: 'Segovia', 42: 'Soria', 47: 'Valladolid', 49: 'Zamora' },
  '08': { 2: 'Albacete', 13: 'Ciudad Real', 16: 'Cuenca', 19: 'Guadalajara', 45: 'Toledo' },
  '09': { 8: 'Barcelona', 17: 'Girona', 25: 'Lleida', 43: 'Tarragona' },
  '10': { 3: 'Alicante', 12: 'Castellón', 46: 'Valencia' },
  '11': { 6: 'Badajoz', 10: 'Cáceres' },
  '12': { 15: 'A Coruña', 27: 'Lugo', 32: 'Ourense', 36: 'Pontevedra' },
  '13': { 28: 'Madrid' },
  '14': { 30: 'Murcia' },
  '15': { 31: 'Navarra' },
  '16': { 1: 'Álava', 20: 'Guipúzcoa', 48: 'Vizcaya' },
  '17': { 26: 'La Rioja' },
  '18': { 51: 'Ceuta' },
  '19': { 52: 'Melilla' },
};

/** In alphabetical order. */
export const provinces: Province[] = Object.entries(namesByRegion)
  .flatMap(([regionCode, names]) =>
    Object.entries(names).map(([number, name]) => ({ number: Number(number), name, regionCode })),
  )
  .sort((a, b) => a.name.localeCompare(b.name, 'es'));

export function findProvince(number: number | null): Province | null {
  return provinces.find((province) => province.number === number) ?? null;
}

/** A postal code starts with its province's number. */
export function findProvinceByPostalCode(postalCode: string): Province | null {
  return /^\d{5}$/.test(postalCode) ? findProvince(Number(postalCode.slice(0, 2))) : null;
}

/** In their other language, by an older spelling, or by their capital. */
// prettier-ignore
const otherNames: Record<string, number> = {
  araba: 1, alacant: 3, baleares: 7, balears: 7, 'islas baleares': 7, castello: 12, coruna: 15,
  'la coruna': 15, gerona: 17, gipuzkoa: 20, lerida: 25, rioja: 26, logrono: 26, nafarroa: 31,
  orense: 32, oviedo: 33, palmas: 35, tenerife: 38, 's.c. tenerife': 38, 'sta. cruz de tenerife': 38,
  santander: 39, bizkaia: 48,
};

const numbersByName = new Map([
  ...provinces.map(({ name, number }) => [foldText(name), number] as const),
  ...Object.entries(otherNames),
]);

/** Reads "JAEN", "Alicante/Alacant" and "Coruña (A)". */
export function findProvinceByName(written: string): Province | null {
  const names = written.split(/[/(,]/).map(foldText);
  const numbers = names.map((name) => numbersByName.get(name));
  return findProvince(numbers.find((number) => number !== undefined) ?? null);
}
