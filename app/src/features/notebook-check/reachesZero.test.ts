import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { withPapers } from '@notebook/domain/records/productLine';
import { recordsOfType } from '@notebook/domain/records/record';
import { buildSiex } from '@notebook/domain/siex/buildSiex';
import { bodyOf } from '@notebook/domain/values/saved';

import { openTreatment } from '../../../../test/support/assistant';
import { aFarm, aGrazing, aPlot } from '../../../../test/support/builders';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { aStoreTreatment } from '../../../../test/support/recordBuilders';
import { throughForm } from '../../../../test/support/recordForms';
import { unfinishedFarm } from '../../../../test/support/unfinishedFarm';
import { trailTo } from '../../assistant/steps';
import { savePlotEdit } from '../../database/plots/savePlots';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readRow } from '../../database/readRows';
import { saveRow } from '../../database/saveRow';
import { wordsIn } from '../../i18n/useWords';
import { checkPartsOf } from './checkParts';
import { destinationOf } from './destinations';
import { remediesOfGaps } from './remedies';
import { sectionsOf } from './sections';

// A user who taps the check's first row, fills in only what is marked there, saves, and starts again.

const farmId = 'farm';
const signer = { name: 'Advisor', taxId: '12345678Z', ropoNumber: '1', signedOn: '2027-12-30' };

/** What goes in each field that holds one value of its own name. */
const typed = {
  holderName: 'The holder',
  holderTaxId: '12345678Z',
  taxId: '12345678Z',
  reaCode: 'ES370000000001',
  regaCode: 'ES370700000001',
  ropoNumber: '370000001',
  cards: [{ level: 'qualified', expiry: '2030-01-01' }],
  registerNumber: '370000000001',
  sigpacRef: '37:70:0:0:503:51:1',
  landUse: 'TA',
  variety: 'Local',
  irrigated: true,
  irrigationSystem: 'drip',
  crop: 'lettuce',
  applicatorId: 'applicator',
  operatorId: 'applicator',
  machineId: 'sprayer',
  efficacy: 'good',
  justification: 'threshold',
  regNo: '25001',
  drainedOn: '2027-05-30',
  sky: 'sunny',
  lot: 'L1',
  targetCode: 1,
  totalProduct: '1',
  kind: 'top-dressing',
  materialClass: 14,
  supplier: 'The neighbour',
  density: '1',
  waterM3Ha: '50',
  nitricNitrogen: '2',
  buyer: 'The mill',
  address: 'Lane 1',
  town: 'Alba',
  province: 37,
  system: 'drip',
  amountTreated: '100',
  endDate: '2027-11-10',
  previousCrop: 'barley',
  plotIds: ['north'],
};

/** And in those that stand for other values, or for one that a row may lack. */
const typedTogether = {
  dates: () => ({ inspections: ['2027-01-02'] }),
  nutrientForms: () => ({ ammoniacalNitrogen: '2' }),
  authorisationCode: () => ({ authorisationCode: 7 }),
  seedAmount: ({ type }) => type === 'work' && { seedRate: '2', seedRateUnit: 'kg/ha' },
  seedSource: () => ({ seedOrigin: 'own', seedState: 'untreated' }),
  countedUnit: () => ({ countedUnit: 'dispensers' }),
  pest: () => ({ pestCode: { list: 'pests', code: 1 } }),
  keepsPapers: (line) => withPapers(line, true),
  substance: ({ substances }) =>
    substances ? { substances: [`${substances[0] ?? 'Azufre'} 50 %`] } : { substance: 'Azufre' },
};

function filled(values, wanted) {
  return wanted.reduce((held, { name }) => {
    if (name in typedTogether) return { ...held, ...typedTogether[name](held) };
    return name in held && name in typed ? { ...held, [name]: typed[name] } : held;
  }, values);
}

function editRow({ local }, table, id, wanted) {
  saveRows(local, { [table]: [filled(readRow(local.db, table, id), wanted)] });
}

function editPlot({ local }, plotId, day, changes) {
  savePlotEdit(local, { farmId, plotIds: [plotId], edit: { kind: 'entry', day, changes } });
}

const screens = {
  FarmForm: (phone, { wanted }) => editRow(phone, 'farms', farmId, wanted),
  PersonForm: (phone, { personId, wanted }) => editRow(phone, 'people', personId, wanted),
  MachineForm: (phone, { machineId, wanted }) => editRow(phone, 'machines', machineId, wanted),
  PlotList: (phone) => editPlot(phone, 'grove', '2027-01-01', { organic: true }),
  PlotEntryForm: (phone, { plotId, day, wanted }) =>
    editPlot(phone, plotId, day, Object.fromEntries(wanted.map(({ name }) => [name, typed[name]]))),

  RecordForm({ local, book: { plots }, today }, { type, recordId, plotIds, preset, wanted }) {
    const record = readRow(local.db, 'records', recordId);
    const figures = {
      'fertiliser-plan': { expectedYieldKgHa: '5000', previousCrop: 'barley', n: '100' },
      irrigation: { m3: '500', source: 'ground' },
      analysis: { laboratory: 'The laboratory' },
    };
    const body = record
      ? throughForm('edit', record, [bodyOf(filled(record, wanted))], { plots, today })
      : throughForm('new', { type }, [{ plotIds, ...figures[type] }], { plots, today, preset });
    saveRow(local, 'records', { farmId, id: recordId, baseRevision: record?.revision, body });
  },

  Treatment({ local, today }, { recordId, wanted }) {
    const form = openTreatment({ db: local.db, today }, { recordId });
    const marked = () => wanted.filter(({ line }) => line === form.view.step.line);
    form.type({ trail: trailTo(wanted, form.values.lines) });
    while (form.view.step.name !== 'review') {
      form.typeInLine(filled(form.values.lines[form.view.step.line], marked()));
      form.move({ type: 'next' });
    }
    form.type(filled(form.values, marked()));
    expect(form.obstacle()).toBeNull();
    saveRows(local, { records: [{ farmId, id: recordId, ...form.body() }] });
  },

  SignTreatments({ local, book }) {
    for (const treatment of recordsOfType(book.records, 'treatment'))
      saveRow(local, 'signatures', { farmId, body: signatureOf(treatment, signer) });
  },
};

/** Answers with the book at the end, and the name of every finding that was met on the way. */
function workThrough(rows, today) {
  const local = localDataWith(rows);
  const [met, followed] = [new Set(), new Set()];

  for (;;) {
    const book = readCampaignBook(local.db, farmId, 'farm-2027');
    const { inSight, siexOnly } = checkPartsOf(book, new Map());
    const [first] = [...sectionsOf(inSight, book), ...sectionsOf(siexOnly, book)];
    if (first === undefined) return { book, met };

    const [entry] = first.entries;
    for (const found of entry.findings) met.add(found.detail ?? found.finding.code);
    // A row that comes back unchanged led to a place that cannot clear it.
    expect([...followed]).not.toContain(JSON.stringify(entry.findings));
    followed.add(JSON.stringify(entry.findings));

    const { name, params } = destinationOf(entry, {
      book,
      today,
      maySign: true,
      words: wordsIn.en,
    });
    screens[name]({ local, book, today }, params);
  }
}

describe('last year’s campaign, which lacks everything,', () => {
  let book;
  beforeAll(() => {
    ({ book } = workThrough(unfinishedFarm(), '2028-03-10'));
  });

  test('ends with nothing found', () => {
    expect(checkNotebook(book)).toEqual([]);
  });

  test('loses none of its treatments', () => {
    expect(recordsOfType(book.records, 'treatment')).toHaveLength(3);
  });

  test('then waits only for a sync to put every record in the SIEX file', () => {
    const { json, leftOut } = buildSiex(book, []);

    expect(json).not.toBeNull();
    expect(new Set(leftOut.flatMap(({ lacks }) => lacks))).toEqual(new Set(['unsent']));
  });

  test('holds every record that was added for it', () => {
    expect(book.allRecords).toHaveLength(book.records.length);
  });

  test('has a plan for each fertilised crop, and a sample for each harvest, dated with them', () => {
    const daysOf = (isSo) =>
      book.records.filter((one) => isSo(one) && one.plotIds[0] === 'north').map(({ date }) => date);

    expect(daysOf(({ type }) => type === 'fertiliser-plan')).toEqual(['2027-02-10', '2027-08-20']);
    expect(daysOf(({ kind }) => kind === 'residues')).toEqual(['2027-07-10', '2027-10-20']);
  });
});

test('every kind of gap is met on the way to zero, and each breach that a date clears', () => {
  const strips = Array.from({ length: 51 }, (_, index) =>
    aPlot({
      id: index ? `strip-${index}` : 'north',
      sigpacRef: typed.sigpacRef,
      landUse: 'TA',
      planting: { variety: `V${index}` },
    }),
  );
  const pastSiexLimits = {
    ...unfinishedFarm(),
    farms: [aFarm()],
    plots: strips,
    records: [
      aGrazing({ date: '2026-12-01', plotIds: strips.map(({ id }) => id) }),
      aStoreTreatment({ target: 'produce', amountTreated: '1000' }),
    ],
  };

  const met = [unfinishedFarm(), pastSiexLimits].flatMap((rows) => [
    ...workThrough(rows, '2027-12-31').met,
  ]);

  const kinds = [...Object.keys(remediesOfGaps), 'card-not-valid', 'inspection-overdue'];
  expect(kinds.filter((kind) => !met.includes(kind))).toEqual([]);
});
