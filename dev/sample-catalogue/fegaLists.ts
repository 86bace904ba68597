const mineral = {
  maker: 'Abonos de Ejemplo',
  materialClass: 14,
  organicNitrogen: '0',
  ureicNitrogen: '0',
  nitricNitrogen: '0',
  ammoniacalNitrogen: '0',
  solublePhosphorus: '0',
};

/** Invented, under codes that FEGA's list does not reach. */
// prettier-ignore
export const sampleBrands = [
  { ...mineral, code: 90001, name: 'Sementera 8-24-8', n: '8', p: '24', k: '8', ammoniacalNitrogen: '8', solublePhosphorus: '21' },
  { ...mineral, code: 90002, name: 'Espigal 26', n: '26', p: '0', k: '0', nitricNitrogen: '7', ammoniacalNitrogen: '19' },
  { ...mineral, code: 90003, name: 'Olivar Boro 20-5-10', n: '20', p: '5', k: '10', ureicNitrogen: '12', ammoniacalNitrogen: '8', solublePhosphorus: '4' },
  { ...mineral, code: 90004, name: 'Gotafértil 4-8-12', isLiquid: true, density: '1.22', n: '4', p: '8', k: '12', nitricNitrogen: '2', ammoniacalNitrogen: '2', solublePhosphorus: '8' },
  { ...mineral, code: 90005, name: 'Hojaverde Amino', materialClass: 11, isLiquid: true, density: '1.18', n: '6', p: '0', k: '0', organicNitrogen: '6' },
];

export const sampleBasicSubstances = [
  { code: 91, name: 'Infusión de ejemplo', purpose: 'Fungicida' },
  { code: 92, name: 'Macerado de ejemplo', purpose: 'Insecticida' },
  { code: 93, name: 'Jarabe de ejemplo', purpose: 'Atrayente' },
];

/** Those of the demo farms, then invented ones under numbers that SIGPAC does not use. */
export const sampleMunicipalities = [
  { province: 4, municipality: 102, name: 'Vícar' },
  { province: 13, municipality: 82, name: 'Tomelloso' },
  { province: 14, municipality: 12, name: 'Bujalance' },
  { province: 14, municipality: 54, name: 'Pozoblanco' },
  { province: 23, municipality: 60, name: 'Martos' },
  { province: 26, municipality: 46, name: 'Cenicero' },
  { province: 23, municipality: 801, name: 'La Puebla del Ejemplo' },
  { province: 23, municipality: 802, name: 'Peñalmuestra' },
  { province: 14, municipality: 801, name: 'Fuente del Ensayo' },
  { province: 26, municipality: 801, name: 'San Román de la Prueba' },
];
