import { foldText } from '@notebook/domain/values/text';

/** As Catalonia's map of crops writes them, without accents. A crop that is missing is asked about. */
// prettier-ignore
const crops = {
  'blat tou': 'Trigo blando', 'blat dur': 'Trigo duro', ordi: 'Cebada', civada: 'Avena',
  segol: 'Centeno', 'blat de moro': 'Maíz', panis: 'Maíz', arros: 'Arroz', melca: 'Sorgo',
  'gira-sol': 'Girasol', girasol: 'Girasol', guaret: 'Barbecho', alfals: 'Alfalfa',
  trepadella: 'Esparceta', veca: 'Veza', veces: 'Veza', pesol: 'Guisante',
  pesols: 'Guisante', cigro: 'Garbanzo', cigrons: 'Garbanzo', llentia: 'Lenteja',
  llenties: 'Lenteja', olivera: 'Olivo', oliveres: 'Olivo', vinya: 'Viña', vinyes: 'Viña',
  ametller: 'Almendro', ametllers: 'Almendro', avellaner: 'Avellano', noguera: 'Nogal',
  garrofer: 'Algarrobo', festuc: 'Pistacho', pomera: 'Manzano', pomeres: 'Manzano',
  perera: 'Peral', pereres: 'Peral', presseguer: 'Melocotonero', presseguers: 'Melocotonero',
  nectariner: 'Nectarina', nectarins: 'Nectarina', cirerer: 'Cerezo', cirerers: 'Cerezo',
  albercoquer: 'Albaricoquero', albercoquers: 'Albaricoquero', prunera: 'Ciruelo',
  pruneres: 'Ciruelo', figuera: 'Higuera', magraner: 'Granado', taronger: 'Naranjo',
  mandariner: 'Mandarino', llimoner: 'Limonero', tomaquet: 'Tomate', ceba: 'Cebolla',
  cebes: 'Cebolla', enciam: 'Lechuga', carxofa: 'Alcachofa', pebrot: 'Pimiento',
  carbassa: 'Calabaza', carbasso: 'Calabacín', maduixa: 'Fresa', pastanaga: 'Zanahoria',
};

const irrigationSystems = {
  degoteig: 'Goteo',
  'reg per gravetat': 'Gravedad',
  aspersio: 'Aspersión',
  'aspersio fixa': 'Aspersión fija',
  'aspersio mobil': 'Aspersión móvil',
  microaspersio: 'Microaspersión',
};

const spanishWords = new Map(
  Object.entries({ ...crops, ...irrigationSystems, 'no especificada': '' }),
);

export function inSpanish(catalan: string): string {
  return spanishWords.get(foldText(catalan)) ?? catalan;
}
