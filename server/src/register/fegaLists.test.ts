import { readBasicSubstances, readFertiliserBrands } from './fegaLists';

function aRow(cells) {
  return {
    'Código SIEX': '14',
    C_FERTILIZANTE: '9001',
    Fabricante: 'ABONOS SUR',
    D_FERTILIZANTE_2: 'Brote de Mayo de Abonos Sur',
    'Estado de agregación': 'Sólido',
    ...cells,
  };
}

const brandOf = (cells) => readFertiliserBrands([aRow(cells)])[0];

test('a brand’s name is parted from its maker’s', () => {
  expect(brandOf({})).toMatchObject({ code: 9001, name: 'Brote de Mayo', maker: 'ABONOS SUR' });
});

test('the blank rows that stand for “your own product” are left out', () => {
  expect(brandOf({ Fabricante: '', D_FERTILIZANTE_2: 'PERSONALIZADO: OTROS' })).toBeUndefined();
});

test.each([{ 'N_% TOTAL': 'n/d' }, { 'N_% TOTAL': '270' }, { C_FERTILIZANTE: '' }])(
  'a row with %o is left out, and costs no other',
  (cells) => {
    expect(readFertiliserBrands([aRow(cells), aRow({})])).toHaveLength(1);
  },
);

test('an oxide that was worked back from its element reads as the label gives it', () => {
  const brand = brandOf({
    D_FERTILIZANTE_2: 'Brote 00-20-34',
    'P2O5 % total': '20.183',
    'K2O % total': '34.795',
    'K2O % soluble en agua': '35',
  });

  expect(brand).toMatchObject({ p: '20', k: '35' });
});

test('a total that is missing beside a soluble part is taken from the grade', () => {
  const brand = brandOf({ D_FERTILIZANTE_2: 'Brote 0-10-0', 'P2O5 % soluble en agua': '11' });

  expect(brand).toMatchObject({ p: '10', solublePhosphorus: null });
});

test.each([
  ['Brote 40-00-00', '20', 0],
  ['Brote 5.0.0', '0', 0],
  ['Brote 13-0-0', '10.3', 1],
])('“%s” with %s of nitrogen gives %i brands', (name, nitrogen, count) => {
  expect(
    readFertiliserBrands([aRow({ D_FERTILIZANTE_2: name, 'N_% TOTAL': nitrogen })]),
  ).toHaveLength(count);
});

test('forms of nitrogen that are all zero, or do not add up, are unknown', () => {
  const unknown = { nitricNitrogen: null, organicNitrogen: null };

  expect(brandOf({ 'N_% TOTAL': '0.35' })).toMatchObject(unknown);
  expect(brandOf({ 'N_% TOTAL': '15', 'N % nítrico': '18.5' })).toMatchObject(unknown);
  expect(brandOf({ 'N_% TOTAL': '15', 'N % nítrico': '15' }).organicNitrogen).toBe('0');
});

test('a soluble part of zero is unknown', () => {
  expect(brandOf({ 'P2O5 % total': '8' }).solublePhosphorus).toBeNull();
});

test('only a liquid has a density, and zero is none', () => {
  const liquid = { 'Estado de agregación': 'Líquido' };

  expect(brandOf({ 'Densidad (g/cm3)': '1.1' }).density).toBeNull();
  expect(brandOf({ ...liquid, 'Densidad (g/cm3)': '0' }).density).toBeNull();
  expect(brandOf({ ...liquid, 'Densidad (g/cm3)': '1,32' }).density).toBe('1.32');
});

test('a basic substance may have no stated use', () => {
  expect(readBasicSubstances([{ 'Código SIEX': '3', 'Sustancia básica': 'Ajo' }])).toEqual([
    { code: 3, name: 'Ajo', purpose: '' },
  ]);
});
