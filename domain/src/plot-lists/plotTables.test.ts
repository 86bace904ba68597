import { chooseColumn, readSheets } from './readSheets';

const sheetOf = (text: string, more = {}) => ({
  name: '',
  rows: text.split('\n').map((line) => line.split(';')),
  ...more,
});
const read = (text: string, choices = {}) => readSheets([sheetOf(text)], choices);

describe('the table', () => {
  test.each([
    ['two rows of headings', 'Nombre;Superficie;;Cultivo\n;SIGPAC;Cultivada;\nA;3;2,5;cebada'],
    ['a row of units', 'Nombre;Superficie;Cultivo\n;(m2);\nA;25000;cebada'],
    ['a title with known words', 'Nombre;Ana;Superficie;9\n\nFinca;Ha;Cultivo\nA;2,5;cebada'],
    ['headings again', 'Finca;Ha;Cultivo\nA;2,5;cebada\nFINCA;HA;CULTIVO'],
    ['a ruled line', 'Finca;Ha;Cultivo\n---;---;---\nA;2,5;cebada'],
    ['a total with no label', 'Finca;Ha;Cultivo\nA;2,5;cebada\n;2,5;'],
    ['a total that counts', 'Finca;Cultivo;Ha\nA;cebada;2,5\nTOTAL;1;2,5'],
  ])('is found with %s', (_, list) => {
    expect(read(list).rows).toMatchObject([{ name: 'A', areaHa: '2.5', crop: 'barley' }]);
  });

  test('says what each column was taken for', () => {
    expect(read('Nombre;Ha;Cultivo;Hidrante\nA;2;cebada;H1').sheets[0].columns.slice(2)).toEqual([
      { index: 2, heading: 'Cultivo', samples: ['cebada'], meaning: 'crop' },
      { index: 3, heading: 'Hidrante', samples: ['H1'], meaning: null },
    ]);
  });

  test.each([
    ['no headings', '9;X;A;2,5\n9;X;B;1'],
    ['unknown headings', 'Año;Socio;Pago;Cabida\n9;X;A;2,5\n9;X;B;1'],
  ])('with %s is read once the user names its columns', (_, list) => {
    const choices = [
      { column: 1, meaning: 'name' },
      { column: 2, meaning: 'name' },
      { column: 3, meaning: 'areaHa' },
    ].reduce((made, choice) => chooseColumn(made, { sheet: 0, ...choice }), {});

    expect(read(list).rows).toEqual([]);
    expect(read(list, choices).rows).toMatchObject([{ name: 'A', areaHa: '2.5' }, { name: 'B' }]);
  });

  test('fills merged cells down, but never repeats an area', () => {
    const merges = [1, 2].map((column) => ({ column, firstRow: 1, lastRow: 2 }));
    const sheet = sheetOf('Nombre;Ha;Eco\nA;2;Sí\nB\nC;1', { merges });

    expect(readSheets([sheet]).rows).toMatchObject([
      { organic: true, areaHa: '2' },
      { organic: true, areaHa: null },
      { organic: null },
    ]);
  });
});

describe('of several sheets', () => {
  const list = sheetOf('Nombre;Ha;Cultivo\nA;2;cebada', { name: '2027' });
  const wider = 'Nombre;Ha;Cultivo;Riego\nB;2;trigo;R';
  const readOf = (sheets, choices = {}) => readSheets(sheets, choices).sheets.map((s) => s.isRead);

  test.each([
    ['more plots', sheetOf(wider), true],
    ['hidden plots', sheetOf(wider, { hidden: true }), false],
    ['last year’s crops', sheetOf(wider.replace('B', 'A'), { name: '2026' }), false],
    ['harvests', sheetOf('Parcela;Ha;Cultivo;Fecha;Kg\n1;2;cebada;1/7/2027;900'), false],
    ['totals by crop', sheetOf('Cultivo;Variedad;Superficie;Riego\ncebada;;2;R'), false],
  ])('one with %s is read only if it brings new plots', (_, other, isRead) => {
    expect(readOf([other, list])).toEqual([isRead, true]);
  });

  test('the user’s choice decides', () => {
    const sheets = [sheetOf(wider, { hidden: true }), list];

    expect(readOf(sheets, { sheets: { 0: true, 1: false } })).toEqual([true, false]);
  });
});
