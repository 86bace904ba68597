import { readMunicipalities } from './municipalities';

const aRow = (cells) => ({
  'Código de provincia': '05',
  'Código de municipio': '007',
  Descripción: 'VEGA',
  ...cells,
});

test.each([
  ['VEGA DE LOS OLMOS (LA)', 'La Vega de los Olmos'],
  ['HOYA(LA)', 'La Hoya'],
  ['Molinos (Los)', 'Los Molinos'],
  ["HORTA D'AMUNT (L')", "L'Horta d'Amunt"],
  ['HORTA (L)', "L'Horta"],
  ['FONT D`EN PERE, LA', "La Font d'en Pere"],
  ['VEIGA DO MAR (A)', 'A Veiga do Mar'],
  ['PINARES/PINS (ELS)', 'Pinares/Els Pins'],
  ['ROBLE <> HARITZ', 'Roble/Haritz'],
  ['ROBLE <> ROBLE', 'Roble'],
  ['PRAT, CAMP I BOSC', 'Prat, Camp i Bosc'],
  ['PEÐA-ÁGUILA', 'Peña-Águila'],
  ['VEGA(Código Antiguo)', 'Vega (código antiguo)'],
])('“%s” reads “%s”', (listed, name) => {
  expect(readMunicipalities([aRow({ Descripción: listed })])).toEqual([
    { province: 5, municipality: 7, name },
  ]);
});

test.each([{ 'Código de provincia': '' }, { 'Código de municipio': 'x' }, { Descripción: '' }])(
  'a row with %o is left out, and costs no other',
  (cells) => {
    expect(readMunicipalities([aRow(cells), aRow({})])).toHaveLength(1);
  },
);
