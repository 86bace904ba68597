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
