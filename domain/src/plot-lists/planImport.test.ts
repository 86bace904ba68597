import { aPlot } from '../../../test/support/builders';
import { landOn, plantingOn } from '../farms/plot';
import { editPlot } from '../farms/plotEdits';
import { planImport, savesAnything } from './planImport';
import { readSheets } from './readSheets';

const campaign = { start: '2027-01-01', end: '2027-12-31' };
const reference = '37:70:0:0:503:51:1';
const headings = 'Nombre;Superficie;Cultivo';
const square = {
  type: 'Polygon',
  coordinates: [
    [
      [-5, 40],
      [-5, 40.001],
      [-4.999, 40.001],
      [-5, 40],
    ],
  ],
};

function plan(lines, { plots = [], rows = {}, organic = false, outline, outlines = [] } = {}) {
  const sheet = {
    name: '',
    rows: lines.map((line) => line.split(';')),
    outlines: outline && [null, outline],
  };
  const listed = readSheets([sheet]).rows;
  const decided = Object.fromEntries(listed.map(({ id }, index) => [id, rows[index] ?? {}]));
  const target = {
    plots,
    outlines: new Map(outlines),
    campaign,
    today: '2027-07-01',
    language: 'es',
  };
  return planImport(listed, { rows: decided, organic }, target);
}

function edited(plot, { update }) {
  return update.edits.reduce((one, edit) => editPlot(one, edit, [], () => false).plot, plot);
}

const lastYears = aPlot({
  planting: { from: '2026-01-01', crop: 'oats', areaHa: '3', variety: '' },
});

test('a row that does not say is organic on an organic farm, and one that says no is not', () => {
  const lines = [`${headings};Ecológico`, 'A;1;cebada;', 'B;1;cebada;No'];
  expect(plan(lines, { organic: true }).map(({ facts }) => facts.organic)).toEqual([true, false]);
});

test('an unknown crop holds back only its own rows', () => {
  expect(plan([headings, 'A;1;zzz', 'B;1;cebada']).map(savesAnything)).toEqual([false, true]);
});

test('a road starts unticked', () => {
  expect(plan([`${headings};Uso SIGPAC`, 'A;1;cebada;CA'])[0].ticked).toBe(false);
});

test('forest starts unticked, unless the list gives it a crop', () => {
  const planned = plan([`${headings};Uso SIGPAC`, 'A;1;;FO', 'B;1;almendro;FO']);
  expect(planned.map(({ ticked }) => ticked)).toEqual([false, true]);
});

test('a match fills blanks and keeps the area and crop that the plot has', () => {
  const lines = [`${headings};Referencia SIGPAC;Variedad`, `North;9;cebada;${reference};Planet`];
  expect(plan(lines, { plots: [lastYears] })[0].update.changes).toEqual({ sigpacRef: reference });
});

test('a match gives its outline only to a plot that has none', () => {
  const outlineFor = (outlines) =>
    plan([headings, 'North;3;avena'], { plots: [lastYears], outline: square, outlines })[0].update
      .outline;
  expect([outlineFor([]), outlineFor([['north', square]])]).toEqual([square, null]);
});

test('another field of the same name can be added', () => {
  const [planned] = plan([headings, 'North;9;cebada'], {
    plots: [lastYears],
    rows: [{ plotId: null }],
  });
  expect(planned.kind).toBe('new');
});

test('a plot that the user gives to one row is taken from another', () => {
  const planned = plan([headings, 'North;3;avena', 'Top;3;avena'], {
    plots: [lastYears],
    rows: [{}, { plotId: 'north' }],
  });
  expect(planned.map(({ kind }) => kind)).toEqual(['new', 'matched']);
});

describe('taking the list’s values', () => {
  const lines = [headings, 'North;9;cebada'];
  const replace = (plot) => plan(lines, { plots: [plot], rows: [{ replaces: true }] })[0];

  test('changes this campaign and leaves the last as it was', () => {
    const plot = edited(lastYears, replace(lastYears));
    expect(['2026-12-31', '2027-01-01'].map((day) => plantingOn(plot, day))).toMatchObject([
      { crop: 'oats', areaHa: '3' },
      { crop: 'barley', areaHa: '9', continues: false },
    ]);
  });

  test('corrects a plot that is new in this campaign', () => {
    const plot = aPlot({ planting: { from: campaign.start, crop: 'oats' } });
    expect(edited(plot, replace(plot)).plantings).toMatchObject([{ crop: 'barley', areaHa: '9' }]);
  });

  test('a second time changes nothing', () => {
    expect(savesAnything(replace(edited(lastYears, replace(lastYears))))).toBe(false);
  });
});

test('rows with no name are called by their land, unlike any plot of the farm', () => {
  const lines = ['SIGPAC;Uso;Superficie', '14:7:0:0:12:50:1;OV;1', '14:7:0:0:12:51:1;OV;2'];
  const planned = plan(lines, { plots: [aPlot({ name: 'Olivar 12/51' })] });
  expect(planned.map(({ row }) => row.name)).toEqual(['Olivar 12/50', 'Olivar 12/51/1']);
});

describe('a reference with no enclosure', () => {
  const parcel = '37:70:0:0:503:51:0';
  const planOf = (listed, sigpacRef, decision = {}) =>
    plan(['SIGPAC;Superficie;Cultivo', `${listed};3;avena`], {
      plots: [{ ...lastYears, sigpacRef }],
      rows: [decision],
    })[0];

  test('is completed by a list that has it', () => {
    expect(planOf(reference, parcel).update.changes).toEqual({ sigpacRef: reference });
  });

  test.each([false, true])(
    'neither doubles nor changes a plot that has one (replacing: %s)',
    (replaces) => {
      expect(savesAnything(planOf(parcel, reference, { replaces }))).toBe(false);
    },
  );

  test('is completed for earlier campaigns too', () => {
    const plot = edited(
      { ...lastYears, sigpacRef: parcel },
      planOf(reference, parcel, { replaces: true }),
    );
    expect(landOn(plot, '2026-06-01').sigpacRef).toBe(reference);
  });
});
