import { chooseColumn, readSheets } from './readSheets';

const read = (text: string, choices = {}) =>
  readSheets([{ name: '', rows: text.split('\n').map((line) => line.split(';')) }], choices);
const openIn = ({ questions }) => questions.filter(({ answer }) => answer === null);

/** The rows of a list with one more column. */
function readColumn(heading: string, ...cells: string[]) {
  const rows = cells.map((cell, index) => `P${index};2;cebada;${cell}`);
  return read([`Nombre;Ha;Cultivo;${heading}`, ...rows].join('\n'));
}

/** The rows once the list's only question has this answer. */
function answered(text: string, answer: string) {
  const [question, ...others] = openIn(read(text));
  expect(others).toEqual([]);
  return read(text, { answers: { [question.id]: answer } }).rows;
}

describe('a cell', () => {
  test.each([
    ['Ecológico (S/N)', 'S', { organic: true }],
    ['Producción ecológica', 'Sí', { organic: true }],
    ['¿Es ecológica?', 'no', { organic: false }],
    ['Sistema de producción', 'Ecológica', { organic: true }],
    ['Ecológico', 'En conversión', { organic: true }],
    ['Ecológico', 'No ecológico', { organic: false }],
    ['Ecológico', '', { organic: null }],
    ['Ecorrégimen', 'P3', { organic: null }],
    ['Sistema de riego (S/N)', 'S', { irrigated: true }],
    ['Secano/Regadío', 'S', { irrigated: false }],
    ['SEC/REG', 'Regadío', { irrigated: true }],
    ['Secano', 'X', { irrigated: false }],
    ['Secano (S/N)', 'N', { irrigated: true }],
    ['Riego', 'Sin riego', { irrigated: false }],
    ['Riego', 'No regadío', { irrigated: false }],
    ['coef_regadio', '100', { irrigated: true }],
    ['coef_regadio', '0', { irrigated: false }],
    ['Secano/Regadío;Sistema de riego', 'R;Goteo', { irrigated: true, irrigationSystem: 'drip' }],
    ['Sistema Explotación', 'Invernadero', { irrigated: true, cover: 'greenhouse' }],
    ['Invernadero (S/N)', 'S', { cover: 'greenhouse' }],
    ['Aire libre', 'Sí', { cover: 'open-air' }],
    ['Espacio protegido', 'Sí', { cover: null }],
    ['Zona vulnerable (S/N)', 'S', { nitrateZone: true }],
    ['Uso SIGPAC', 'Tierras arables', { landUse: 'TA' }],
    ['Uso SIGPAC', 'CA - VIALES', { isFarmland: false }],
    ['Superficie catastral', '2,4', { areaHa: '2', cadastralRef: '' }],
    ['Fecha de siembra', '1/11/26', { from: '2026-11-01' }],
    ['Fecha de siembra', '1 de noviembre de 2026', { from: '2026-11-01' }],
    ['Fecha de siembra', '01-Nov-26', { from: '2026-11-01' }],
    ['Fecha de siembra', '46327', { from: '2026-11-01' }],
    ['Fecha plantación', '2015', { from: null }],
    ['¿Tiene riego?', 'Sí', { irrigated: true }],
    ['Sector de riego', '1', { irrigated: null }],
    ['Manejo', 'Ecológico', { organic: true }],
    ['SIGPAC', '45:107:7:41:1', { sigpacRef: '45:107:0:0:7:41:1' }],
    ['Provincia;Municipio;Pol/Parc/Rec', 'Toledo;107;7/41/2', { sigpacRef: '45:107:0:0:7:41:2' }],
    ['Municipio;Polígono;Parcela;Recinto', '45107;7;41;2', { sigpacRef: '45:107:0:0:7:41:2' }],
  ])('under “%s”, “%s” is %j', (heading, cell, facts) => {
    expect(readColumn(heading, cell).rows).toMatchObject([{ ...facts, questionIds: [] }]);
  });

  test.each([
    ['Ecológico', 'pendiente', 'organic'],
    ['Ecológico', 'Ecoesquema', 'organic'],
    ['Convencional/Ecológico', 'Sí', 'organic'],
    ['Regadío', 'S', 'irrigation'],
    ['Secano/Regadío', 'Sí', 'irrigation'],
    ['Riego', 'pozo', 'irrigation'],
    ['Invernadero', 'túnel', 'cover'],
    ['Zona vulnerable', '?', 'nitrateZone'],
    ['Referencia catastral', '123', 'cadastralRef'],
    ['SIGPAC', 'la de arriba', 'sigpacRef'],
    ['Provincia;Municipio;Polígono;Parcela', '45;107;7;41, 42', 'sigpacRef'],
    ['Fecha de siembra', '11/20/2026', 'from'],
  ])('under “%s”, “%s” is asked about once, and keeps its rows', (heading, cell, meaning) => {
    const reading = readColumn(heading, cell, cell);

    expect(openIn(reading)).toMatchObject([{ meaning }]);
    expect(reading.rows.map(({ questionIds }) => questionIds.length)).toEqual([1, 1]);
  });

  test.each([
    ['N', true],
    ['R', false],
  ])('S is read by whether its column also has %s', (other, irrigated) => {
    expect(readColumn('Riego', 'S', other).rows[0].irrigated).toBe(irrigated);
  });

  test('that could be either day is asked about where another has the month first', () => {
    expect(openIn(readColumn('Fecha inicio', '04/03/2027', '11/20/2026'))).toHaveLength(2);
  });

  test('that is empty says no in a column of crosses', () => {
    expect(readColumn('Eco', 'x', '').rows.map(({ organic }) => organic)).toEqual([true, false]);
  });

  test('takes the answer given', () => {
    expect(answered('Nombre;Ha;Cultivo;Eco\nA;2;cebada;CAAE', 'yes')).toMatchObject([
      { organic: true, questionIds: [] },
    ]);
  });

  test.each(['', '0', 'mucho'])('stays a question when the area answered is “%s”', (answer) => {
    expect(answered('Nombre;Ha;Cultivo\nA;;cebada', answer)[0].questionIds).toHaveLength(1);
  });
});

describe('a crop', () => {
  test.each([
    ['2ª cosecha maíz', 'grain-maize'],
    ['Maíz de segunda cosecha', 'grain-maize'],
    ['1 año barbecho', 'fallow'],
    ['5 - CEBADA', 'barley'],
    ['Cebada (5)', 'barley'],
    ['5 - Cebada de dos carreras', 'barley'],
    ['005', 'barley'],
    ['Pastos permanentes de 5 o más años', 'pasture'],
    ['1 - lo de siempre', null],
    ['3 años', null],
    ['2,5', null],
  ])('written “%s” is %s', (text, crop) => {
    expect(read(`Nombre;Ha;Cultivo\nA;2;${text}`).rows[0].crop).toBe(crop);
  });

  test('that is unknown holds back only its own rows', () => {
    const { rows } = read('Nombre;Ha;Cultivo\nA;2;lunarias\nB;2;cebada');

    expect(rows.map(({ questionIds }) => questionIds.length)).toEqual([1, 0]);
  });

  test('that was understood can still be changed', () => {
    const list = 'Nombre;Ha;Cultivo\nA;2;olivo';
    const answers = { [read(list).questions[0].id]: 'table-olive' };

    expect(read(list, { answers }).rows[0].crop).toBe('table-olive');
  });

  test('follows from a land use that allows only one', () => {
    const { rows } = read('Nombre;Ha;Uso\nA;2;OV-OLIVAR\nB;1;IV');

    expect(rows).toMatchObject([{ crop: 'oil-olive' }, { crop: null, cover: 'greenhouse' }]);
  });

  test('is taken from the latest year’s column', () => {
    const { rows } = read('Nombre;Ha;Cultivo 2026;Cultivo 2027\nA;2;trigo;cebada');

    expect(rows[0].crop).toBe('barley');
  });

  test('after a code is still parted from its variety', () => {
    expect(read('Nombre;Ha;Especie/Variedad\nA;2;5 - Cebada / Planet').rows).toMatchObject([
      { crop: 'barley', variety: 'Planet' },
    ]);
  });
});

describe('an area', () => {
  test.each([
    ['Sup. solicitada', '2,5'],
    ['Sup. decl. (has.)', '2,5'],
    ['superficie_sigpac', '2,5'],
    ['Superficie total;Superficie sembrada', '9;2,5'],
    ['Superficie SIGPAC;Superficie cultivada', '2,5;'],
    ['Superficie (m²)', '2,5 ha'],
    ['Metros: superficie;Sup. (m2)', '1;25.000'],
  ])('under “%s”, “%s” is 2.5 ha', (heading, cell) => {
    expect(read(`Nombre;${heading}\nA;${cell}`).rows[0].areaHa).toBe('2.5');
  });

  test('that can only be square metres is offered as such', () => {
    expect(openIn(read('Nombre;Sup.;Cultivo\nA;25000;cebada'))).toMatchObject([
      { choices: ['2.5'] },
    ]);
  });

  test('in a local unit is asked for, even where the user chose its column', () => {
    const choices = chooseColumn({}, { sheet: 0, column: 2, meaning: 'areaHa' });

    expect(read('Nombre;Cultivo;Fanegas\nA;cebada;4', choices).rows[0].areaHa).toBeNull();
  });

  test('is asked for each row that has only a name', () => {
    const reading = read('Nombre;Ha;Cultivo\nEl Soto\nLa Vega\n* Según SIGPAC');

    expect(openIn(reading).filter(({ meaning }) => meaning === 'areaHa')).toMatchObject([
      { about: 'El Soto' },
      { about: 'La Vega' },
    ]);
  });

  test('comes from the outline where none is stated', () => {
    // prettier-ignore
    const square = [[0, 0], [0.001, 0], [0.001, 0.001], [0, 0.001], [0, 0]];
    const outline = { type: 'Polygon', coordinates: [square] };
    const sheet = { name: 'Finca', rows: [[], []], outlines: [null, outline] };

    expect(readSheets([sheet]).rows).toMatchObject([
      { name: 'Finca 2', areaHa: '1.2364', outline },
    ]);
  });
});

describe('a reference', () => {
  test('with no municipality asks for it once, and keeps polygon and parcel', () => {
    const list = 'Polígono;Parcela;Recinto;Ha;Cultivo\n4;77;2;1;cebada\n4;78;;1;cebada';

    expect(answered(list, '45:107').map(({ sigpacRef }) => sigpacRef)).toEqual([
      '45:107:0:0:4:77:2',
      '45:107:0:0:4:78:0',
    ]);
  });

  test('with place names gives them to be looked up', () => {
    const reading = readColumn('Provincia;Municipio;Polígono;Parcela', '23;Úbeda;1;2');

    expect(openIn(reading)).toMatchObject([{ place: { province: 'Jaén', municipality: 'Úbeda' } }]);
  });

  test('tells namesakes apart, and a count does where there is none', () => {
    const { rows } = read('Nombre;Ha;SIGPAC\nA;1;7/41/1\nA;1;7/41/2\nB;1\nB;2\nB (2);1');

    expect(rows.map(({ name }) => name)).toEqual(['A 7/41/1', 'A 7/41/2', 'B', 'B (3)', 'B (2)']);
  });
});

describe('a second crop', () => {
  const maize = { crop: 'grain-maize', from: '2027-06-20', areaHa: '2' };
  const plot = { crop: 'barley', laterCrops: [maize], questionIds: [] };

  test.each([
    ['is marked', 'Principal/secundario;Fecha inicio\nA;2;cebada;P;\nA;;maíz;Secundario;20/6/27'],
    ['comes first', 'Fecha inicio\nA;2;2ª cosecha maíz;20/6/2027\nA;2;cebada;1/11/2026'],
    ['starts later', 'Fecha inicio;Fecha fin\nA;2;cebada;;15/6/2027\nA;2;maíz;20/6/2027'],
    ['has a column', 'Segundo cultivo;Fecha fin\nA;2;cebada;maíz;19/6/2027'],
  ])('that %s joins its plot', (_, rest) => {
    expect(read(`Nombre;Ha;Cultivo;${rest}`).rows).toMatchObject([plot]);
  });

  const undated = 'Nombre;Ha;Cultivo\nA;2;cebada\nA;2;maíz 2ª cosecha';

  test('with no day asks for it', () => {
    expect(answered(undated, '2027-06-20')).toMatchObject([plot]);
  });

  test('can be left out', () => {
    expect(answered(undated, '')).toMatchObject([{ laterCrops: [], questionIds: [] }]);
  });

  test('that is left out asks nothing more of its plot', () => {
    const list = 'Nombre;Ha;Cultivo;Segundo cultivo\nA;2;cebada;lunarias';
    const { id } = read(list).questions.find(({ meaning }) => meaning === 'from');

    expect(read(list, { answers: { [id]: '' } }).rows[0].questionIds).toEqual([]);
  });

  test('joins the plot of its name where two share an enclosure', () => {
    const { rows } = read(
      'Nombre;Ha;Cultivo;SIGPAC\nA;2;cebada;1:1:1:1:1\nB;2;trigo;1:1:1:1:1\nA;2;2º cultivo maíz;1:1:1:1:1',
    );

    expect(rows.map(({ laterCrops }) => laterCrops.length)).toEqual([1, 0]);
  });
});
