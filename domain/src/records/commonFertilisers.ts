import type { Decimal } from '../values/decimal';
import type { Translated } from '../values/language';
import type { FertiliserBody } from './fertiliser';

/** The fields of a fertiliser record that follow from the product. */
export type Composition = Pick<
  FertiliserBody,
  | 'materialClass'
  | 'brandCode'
  | 'doseUnit'
  | 'n'
  | 'p'
  | 'k'
  | 'compositionUnit'
  | 'density'
  | 'organicNitrogen'
  | 'ureicNitrogen'
  | 'nitricNitrogen'
  | 'ammoniacalNitrogen'
  | 'solublePhosphorus'
>;

type CommonFertiliser = { id: string; name: Translated; composition: Composition };

type Grade = [n: Decimal, p: Decimal, k: Decimal];

function mineral([n, p, k]: Grade, forms: Partial<Composition> = {}): Composition {
  return {
    materialClass: 14,
    doseUnit: 'kg/ha',
    n,
    p,
    k,
    compositionUnit: '%',
    density: null,
    organicNitrogen: '0',
    ureicNitrogen: '0',
    nitricNitrogen: '0',
    ammoniacalNitrogen: '0',
    solublePhosphorus: '0',
    ...forms,
  };
}

function organic(materialClass: number, grade: Grade, forms: Partial<Composition>): Composition {
  return mineral(grade, { materialClass, doseUnit: 't/ha', solublePhosphorus: null, ...forms });
}

function slurry(materialClass: number, grade: Grade, forms: Partial<Composition>): Composition {
  return organic(materialClass, grade, { doseUnit: 'm3/ha', compositionUnit: 'kg/m3', ...forms });
}

// prettier-ignore
const table: [id: string, es: string, en: string, composition: Composition][] = [
  ['npk-15-15-15', 'Complejo NPK 15-15-15', 'NPK 15-15-15', mineral(['15', '15', '15'], { nitricNitrogen: '2', ammoniacalNitrogen: '13', solublePhosphorus: '12' })],
  ['npk-8-15-15', 'Complejo NPK 8-15-15', 'NPK 8-15-15', mineral(['8', '15', '15'], { ammoniacalNitrogen: '8', solublePhosphorus: '12' })],
  ['npk-8-24-8', 'Complejo NPK 8-24-8', 'NPK 8-24-8', mineral(['8', '24', '8'], { ammoniacalNitrogen: '8', solublePhosphorus: '20' })],
  ['npk-9-18-27', 'Complejo NPK 9-18-27', 'NPK 9-18-27', mineral(['9', '18', '27'], { ammoniacalNitrogen: '9', solublePhosphorus: '15' })],
  ['npk-20-5-10', 'Complejo NPK 20-5-10', 'NPK 20-5-10', mineral(['20', '5', '10'], { nitricNitrogen: '8', ammoniacalNitrogen: '12', solublePhosphorus: '4' })],
  ['urea', 'Urea 46 %', 'Urea 46%', mineral(['46', '0', '0'], { ureicNitrogen: '46' })],
  ['calcium-ammonium-nitrate', 'Nitrato amónico cálcico (NAC) 27 %', 'Calcium ammonium nitrate (CAN) 27%', mineral(['27', '0', '0'], { nitricNitrogen: '13.5', ammoniacalNitrogen: '13.5' })],
  ['ammonium-sulphate-nitrate', 'Nitrosulfato amónico 26 %', 'Ammonium sulphate nitrate 26%', mineral(['26', '0', '0'], { nitricNitrogen: '6.5', ammoniacalNitrogen: '19.5' })],
  ['ammonium-sulphate', 'Sulfato amónico 21 %', 'Ammonium sulphate 21%', mineral(['21', '0', '0'], { ammoniacalNitrogen: '21' })],
  ['ammonium-nitrate', 'Nitrato amónico 34,5 %', 'Ammonium nitrate 34.5%', mineral(['34.5', '0', '0'], { nitricNitrogen: '17.3', ammoniacalNitrogen: '17.2' })],
  ['nitrogen-solution', 'Solución nitrogenada N-32', 'Nitrogen solution (UAN) 32%', mineral(['32', '0', '0'], { doseUnit: 'l/ha', density: '1.32', ureicNitrogen: '16', nitricNitrogen: '8', ammoniacalNitrogen: '8' })],
  ['calcium-nitrate', 'Nitrato cálcico', 'Calcium nitrate', mineral(['15.5', '0', '0'], { nitricNitrogen: '14.4', ammoniacalNitrogen: '1.1' })],
  ['potassium-nitrate', 'Nitrato potásico 13-0-46', 'Potassium nitrate 13-0-46', mineral(['13', '0', '46'], { nitricNitrogen: '13' })],
  ['magnesium-nitrate', 'Nitrato de magnesio', 'Magnesium nitrate', mineral(['11', '0', '0'], { nitricNitrogen: '11' })],
  ['diammonium-phosphate', 'Fosfato diamónico (DAP) 18-46-0', 'Diammonium phosphate (DAP) 18-46-0', mineral(['18', '46', '0'], { ammoniacalNitrogen: '18', solublePhosphorus: '42' })],
  ['monoammonium-phosphate', 'Fosfato monoamónico (MAP) 12-61-0', 'Monoammonium phosphate (MAP) 12-61-0', mineral(['12', '61', '0'], { ammoniacalNitrogen: '12', solublePhosphorus: '61' })],
  ['monopotassium-phosphate', 'Fosfato monopotásico 0-52-34', 'Monopotassium phosphate 0-52-34', mineral(['0', '52', '34'], { solublePhosphorus: '52' })],
  ['single-superphosphate', 'Superfosfato simple 18 %', 'Single superphosphate 18%', mineral(['0', '18', '0'], { solublePhosphorus: '17' })],
  ['triple-superphosphate', 'Superfosfato triple 45 %', 'Triple superphosphate 45%', mineral(['0', '45', '0'], { solublePhosphorus: '42' })],
  ['phosphoric-acid', 'Ácido fosfórico 52 %', 'Phosphoric acid 52%', mineral(['0', '52', '0'], { doseUnit: 'l/ha', density: '1.58', solublePhosphorus: '52' })],
  ['potassium-chloride', 'Cloruro potásico 60 %', 'Muriate of potash 60%', mineral(['0', '0', '60'])],
  ['potassium-sulphate', 'Sulfato potásico 50 %', 'Sulphate of potash 50%', mineral(['0', '0', '50'])],
  ['cattle-manure', 'Estiércol de vacuno', 'Cattle manure', organic(5, ['0.5', '0.3', '0.7'], { organicNitrogen: '0.4', ammoniacalNitrogen: '0.1' })],
  ['sheep-manure', 'Estiércol de oveja', 'Sheep manure', organic(8, ['0.8', '0.4', '1.1'], { organicNitrogen: '0.7', ammoniacalNitrogen: '0.1' })],
  ['goat-manure', 'Estiércol de cabra', 'Goat manure', organic(6, ['0.7', '0.5', '0.9'], { organicNitrogen: '0.6', ammoniacalNitrogen: '0.1' })],
  ['horse-manure', 'Estiércol de caballo', 'Horse manure', organic(7, ['0.6', '0.3', '0.7'], { organicNitrogen: '0.5', ammoniacalNitrogen: '0.1' })],
  ['poultry-manure', 'Gallinaza', 'Poultry manure', organic(4, ['2.5', '2', '1.8'], { organicNitrogen: '1.9', ammoniacalNitrogen: '0.6' })],
  ['pig-slurry', 'Purín de cerdo', 'Pig slurry', slurry(3, ['4', '2', '2.5'], { organicNitrogen: '1.2', ammoniacalNitrogen: '2.8' })],
  ['cattle-slurry', 'Purín de vacuno', 'Cattle slurry', slurry(2, ['3', '1.3', '3.2'], { organicNitrogen: '1.6', ammoniacalNitrogen: '1.4' })],
  ['plant-compost', 'Compost vegetal', 'Green compost', organic(13, ['1.2', '0.6', '1'], { organicNitrogen: '1.2' })],
  ['olive-pomace-compost', 'Compost de alperujo', 'Composted olive pomace', organic(20, ['1.3', '0.4', '1.8'], { organicNitrogen: '1.3' })],
];

/** Typical figures to start a form from. The bag's label or the manure's analysis overrules them. */
export const commonFertilisers: CommonFertiliser[] = table.map(([id, es, en, composition]) => ({
  id,
  name: { es, en },
  composition,
}));
