import { applicatorOf, machineOf } from '../checks/crewJobs';
import { distinctGaps, findGaps, type Gap, type GapSubject, onLines } from '../checks/findings';
import { findCrop } from '../crops/crops';
import { type PlotFacts, stateOn } from '../farms/plotStates';
import { lacksEnclosure } from '../farms/sigpac';
import type { CampaignBook } from '../notebook/campaignBook';
import { dayOfCrop } from '../notebook/recordCycles';
import { stretchesOf } from '../notebook/stretches';
import { targetsOf } from '../records/lineTargets';
import type { ProductLine } from '../records/productLine';
import type { FieldRecord, RecordType } from '../records/record';
import { buildSiex } from './buildSiex';
import { canBeMended, type Lack } from './part';
import { isPestCode } from './pestControl';
import { countedUnitOf } from './treatmentBlocks';
import { fitting } from './values';

/**
 * What keeps records out of the campaign's file, each on the row where it is filled in. One that an
 * inspector asks for too has the name that the notebook check gives it.
 */
export function siexGaps(book: CampaignBook): Gap[] {
  const ofRecords = buildSiex(book, [])
    .leftOut.filter(({ lacks }) => canBeMended(lacks))
    .flatMap(({ record, lacks }) =>
      stretchesOf(record, book.plotsOf(record)).flatMap((stretch) =>
        lacks.flatMap((lack) => gapsByLack[lack](stretch, book)),
      ),
    );
  return distinctGaps([...siexGapsOfFarm(book), ...ofRecords]);
}

/** With any of these there is no file at all. */
export function siexGapsOfFarm({ farm }: Pick<CampaignBook, 'farm'>): Gap[] {
  return findGaps('farm', [farm], {
    taxId: ({ holderTaxId }) => holderTaxId === '',
    province: ({ province }) => province === null,
    reaCode: ({ reaCode }) => reaCode === '',
  });
}

type Locate = (record: FieldRecord, book: CampaignBook) => Gap[];

const nothingToFill: Locate = () => [];
const uncodedPests = inRecord('pestCode', (line) =>
  targetsOf(line).some(({ pestCode }) => !isPestCode(pestCode)),
);

const gapsByLack: Record<Lack, Locate> = {
  unsent: nothingToFill,
  noBlock: nothingToFill,
  unlistedPest: nothingToFill,
  sowingDetails: nothingToFill,

  sigpacRef: (record, book) => [
    ...inPlots('sigpacRef', ({ sigpacRef }) => sigpacRef === '')(record, book),
    ...inPlots('enclosure', ({ sigpacRef }) => lacksEnclosure(sigpacRef))(record, book),
  ],
  cropCode: uncodedCrops,
  irrigationSystem: unknownSystems,
  applicator: unlicensedApplicator,
  machine: unregisteredMachine,
  regaCode: unregisteredHerd,
  regNo: unusableRegNo,

  pestCode: uncodedPests,
  catalogueCode: uncodedPests,
  authorisationCode: inRecord('authorisationCode', lacksAuthorisationCode),
  unit: inRecord('countedUnit', (line) => line.totalMeasure === 'units' && !countedUnitOf(line)),
  amount: inRecord('amount', () => true),
  smallerAmount: inRecord('smallerAmount', () => true),
  justification: inRecord('justification'),
  efficacy: inRecord('efficacy'),
  drainedOn: inRecord('drainedOn'),
  kind: inRecord('kind'),
  materialClass: inRecord('materialClass'),
  density: inRecord('density'),
  fertigation: inRecord('fertigation'),
  endDate: inRecord('endDate'),
  fewerCrops: inRecord('fewerCrops'),
  lot: inRecord('seedLot'),
  seedAmount: inRecord('seedAmount'),
  seedSource: inRecord('seedSource'),
  targetCode: inRecord('targetCode'),
};

const subjectsByType: Partial<Record<RecordType, GapSubject>> = {
  treatment: 'treatment',
  'non-chemical': 'treatment',
  'treated-seed': 'treatment',
  'store-treatment': 'treatment',
  fertiliser: 'fertiliser',
  harvest: 'harvest',
};

function gapOf(subject: GapSubject, row: { id: string }, detail: Gap['detail']): Gap {
  return { kind: 'gap', subject, detail, rowId: row.id };
}

/** `isOfLine` picks the products that lack the detail, where the record is a mix. */
function inRecord(detail: Gap['detail'], isOfLine?: (line: ProductLine) => boolean) {
  return (record: FieldRecord): Gap[] => [
    {
      ...gapOf(subjectsByType[record.type] ?? 'record', record, detail),
      ...(isOfLine && record.type === 'treatment' && onLines(isOfLine)(record)),
    },
  ];
}

function inPlots(detail: Gap['detail'], lacks: (facts: PlotFacts) => boolean): Locate {
  return (record, book) =>
    book.plotsOf(record).flatMap((plot) => {
      const day = dayOfCrop(plot, record, book.campaign);
      const gap = { ...gapOf('plot', plot, detail), days: { start: day, end: day } };
      return lacks(stateOn(plot, day).facts) ? gap : [];
    });
}

function uncodedCrops(record: FieldRecord, book: CampaignBook): Gap[] {
  const lacksCode = (crop: string) => (findCrop(crop)?.siexCode ?? null) === null;
  const isPrevious = record.type === 'fertiliser-plan' && lacksCode(record.previousCrop);
  return [
    ...inPlots('listedCrop', ({ crop }) => lacksCode(crop))(record, book),
    ...(isPrevious ? inRecord('previousCrop')(record) : []),
  ];
}

/** A watering may name its own system on a dry plot. A fertigation has only its plot's. */
function unknownSystems(record: FieldRecord, book: CampaignBook): Gap[] {
  const lacksSystem = (facts: PlotFacts) => facts.irrigated && facts.irrigationSystem === null;
  const ofPlots = inPlots('irrigationSystem', lacksSystem)(record, book);
  if (ofPlots.length > 0) return ofPlots;
  return record.type === 'irrigation'
    ? inRecord('system')(record)
    : inPlots('irrigated', ({ irrigated }) => !irrigated)(record, book);
}

function unlicensedApplicator(record: FieldRecord, book: CampaignBook): Gap[] {
  const person = applicatorOf(record, book);
  return person ? [gapOf('person', person, 'ropoNumber')] : inRecord('applicatorId')(record);
}

function unregisteredMachine(record: FieldRecord, book: CampaignBook): Gap[] {
  const machine = machineOf(record, book);
  return machine ? [gapOf('machine', machine, 'registerNumber')] : inRecord('machineId')(record);
}

function unregisteredHerd(record: FieldRecord, { farm }: CampaignBook): Gap[] {
  const isOwn = record.type === 'grazing' && record.ownAnimals;
  return isOwn ? [gapOf('farm', farm, 'regaCode')] : inRecord('regaCode')(record);
}

function unusableRegNo(record: FieldRecord): Gap[] {
  const products = record.type === 'treatment' ? record.lines : [record];
  const isBlank = (product: object) => 'regNo' in product && product.regNo === '';
  return products.some(isBlank)
    ? inRecord('regNo', isBlank)(record)
    : inRecord('shortRegNo', ({ regNo }) => !fitting(regNo, 10))(record);
}

function lacksAuthorisationCode({ origin, authorisationCode }: ProductLine): boolean {
  return (
    origin.kind === 'outside' && origin.reason === 'emergency-authorisation' && !authorisationCode
  );
}
