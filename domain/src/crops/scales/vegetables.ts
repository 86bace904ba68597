import type { Scale } from './scale';

export const solanaceousFruit: Scale = [
  ['00', 'Semilla seca', 'Dry seed'],
  ['09', 'Nascencia', 'Emergence'],
  ['12', '2 hojas verdaderas', '2 true leaves'],
  ['14', '4 hojas verdaderas', '4 true leaves'],
  ['19', '9 hojas o más', '9 or more leaves'],
  ['21', 'Primer brote lateral', 'First side shoot'],
  ['51', 'Primer ramillete visible', 'First truss visible'],
  ['61', 'Primer ramillete en flor', 'First truss in flower'],
  ['63', 'Tercer ramillete en flor', 'Third truss in flower'],
  ['65', 'Quinto ramillete en flor', 'Fifth truss in flower'],
  ['71', 'Fruto hecho en el primer ramillete', 'Full-size fruit on the first truss'],
  ['75', 'Fruto hecho en el quinto ramillete', 'Full-size fruit on the fifth truss'],
  ['81', 'Primeros frutos maduros', 'First fruit ripe'],
  ['85', 'La mitad de los frutos, maduros', 'Half the fruit ripe'],
  ['89', 'Madurez completa', 'Fully ripe'],
  ['97', 'Planta seca', 'Plant dead'],
];

export const cucurbits: Scale = [
  ['00', 'Semilla seca', 'Dry seed'],
  ['09', 'Nascencia', 'Emergence'],
  ['12', '2 hojas verdaderas', '2 true leaves'],
  ['14', '4 hojas verdaderas', '4 true leaves'],
  ['19', '9 hojas o más', '9 or more leaves'],
  ['21', 'Primer brote lateral', 'First side shoot'],
  ['51', 'Primer botón floral', 'First flower bud'],
  ['61', 'Primera flor abierta', 'First flower open'],
  ['65', 'Quinta flor abierta', 'Fifth flower open'],
  ['71', 'Primer fruto en su tamaño', 'First fruit at full size'],
  ['75', 'Quinto fruto en su tamaño', 'Fifth fruit at full size'],
  ['81', 'Primeros frutos maduros', 'First fruit ripe'],
  ['85', 'La mitad de los frutos, maduros', 'Half the fruit ripe'],
  ['89', 'Madurez completa', 'Fully ripe'],
  ['97', 'Planta seca', 'Plant dead'],
];

export const leafyVegetables: Scale = [
  ['00', 'Semilla seca', 'Dry seed'],
  ['09', 'Nascencia', 'Emergence'],
  ['12', '2 hojas verdaderas', '2 true leaves'],
  ['14', '4 hojas verdaderas', '4 true leaves'],
  ['16', '6 hojas verdaderas', '6 true leaves'],
  ['19', '9 hojas o más', '9 or more leaves'],
  ['41', 'Empieza a formarse el cogollo o la mata', 'Head or leaf mass starts to form'],
  ['45', 'A medio tamaño', 'Half size'],
  ['48', 'Casi en su tamaño', 'Almost full size'],
  ['49', 'Lista para cortar', 'Ready to cut'],
  ['51', 'Empieza a subirse a flor', 'Bolting begins'],
  ['65', 'Plena floración', 'Full flowering'],
  ['89', 'Semilla madura', 'Seed ripe'],
];
