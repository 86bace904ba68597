import { authorisedUseShape } from '@notebook/domain/catalogue/release';
import { calendarOf, firstCampaign } from '@notebook/domain/farms/calendar';
import { campaignIdOf } from '@notebook/domain/farms/campaign';
import { blankFarm } from '@notebook/domain/farms/farm';
import { randomUUID } from 'node:crypto';

// Each builder gives a valid saved row, so that a test names only the values that matter to it.

let lastSerial = 0;

export function saved(fields) {
  return {
    id: randomUUID(),
    farmId: 'farm',
    revision: randomUUID(),
    serial: ++lastSerial,
    authorId: 'farmer',
    updatedAt: '2027-06-01T08:00:00.000Z',
    syncState: 'synced',
    ...fields,
  };
}

export function aFarm({ id = 'farm', ...fields } = {}) {
  return saved({
    id,
    farmId: id,
    ...blankFarm(new Date('2027-01-01T08:00:00.000Z')),
    name: 'La Vega',
    holderTaxId: '12345678Z',
    ...fields,
  });
}

export function aCampaign({ farmId = 'farm', year = 2027, ...fields } = {}) {
  return saved({
    id: campaignIdOf(farmId, year),
    farmId,
    ...firstCampaign(`${year}-01-01`, 1),
    ...fields,
  });
}

export function aPlanting(fields = {}) {
  return {
    from: '2026-01-01',
    crop: 'soft-wheat',
    otherCropName: '',
    variety: '',
    areaHa: '2.5',
    irrigated: false,
    irrigationSystem: null,
    cover: 'open-air',
    organic: false,
    cycleDay: null,
    continues: false,
    land: null,
    number: null,
    ...fields,
  };
}

export function aPlot({ planting = {}, ...fields } = {}) {
  return saved({
    id: 'north',
    name: 'North',
    cadastralRef: '',
    sigpacRef: '',
    landUse: null,
    sigpacAreaHa: null,
    nitrateZone: false,
    protectedZone: 'no',
    waterPoint: 'none',
    waterPointDistanceM: null,
    archived: false,
    heldSince: null,
    retiredNumber: null,
    firstPlantedOn: null,
    plantings: [aPlanting(planting)],
    ...fields,
  });
}

export function aPerson(fields = {}) {
  return saved({
    id: 'applicator',
    name: 'Tractor driver',
    taxId: '',
    ropoNumber: '',
    cards: [],
    ...fields,
  });
}

export function aMachine(fields = {}) {
  return saved({
    id: 'sprayer',
    name: 'Boom sprayer',
    register: 'roma',
    registerNumber: '',
    handHeld: false,
    tankCapacityL: null,
    firstTankCapacityL: 'unchanged',
    boughtOn: null,
    inspections: [],
    ...fields,
  });
}

export function aUse(fields = {}) {
  return authorisedUseShape.assert({
    crop: 'wheat',
    pest: 'aphids',
    doseMin: 1,
    doseMax: 2,
    unit: 'l/ha',
    safetyDays: 21,
    maxApps: 2,
    ...fields,
  });
}

export function aProductLine({ use = {}, ...fields } = {}) {
  const checkedUse = aUse(use);
  return {
    regNo: 'ES-00000',
    productName: 'Sample 25 EC',
    substances: [],
    pest: checkedUse.pest,
    pestCode: checkedUse.pestCode,
    doseValue: '1.5',
    doseUnit: checkedUse.unit ?? 'l/ha',
    totalProduct: '3.75',
    totalMeasure: 'l',
    safetyDays: checkedUse.safetyDays,
    grazingDays: checkedUse.grazingDays,
    origin: { kind: 'catalogue', catalogueVersion: '2027-05-28', expiry: null, use: checkedUse },
    ...fields,
  };
}

export function aRecord(fields) {
  return saved({ date: '2027-06-01', plotIds: ['north'], notes: '', confirmations: [], ...fields });
}

export function aTreatment({ line = {}, ...fields } = {}) {
  return aRecord({
    type: 'treatment',
    crop: 'soft-wheat',
    areaHa: '2.5',
    tankVolumeL: '500',
    lines: [aProductLine(line)],
    applicatorId: null,
    machineId: null,
    tankCapacityL: 'unrecorded',
    startTime: null,
    stageCode: null,
    drainedOn: null,
    sky: null,
    temperatureC: null,
    windSpeed: null,
    justification: null,
    efficacy: null,
    recommendationId: null,
    incidentId: null,
    ...fields,
  });
}

export function aFertiliser(fields = {}) {
  return aRecord({
    type: 'fertiliser',
    product: '15-15-15',
    materialClass: null,
    kind: null,
    dose: '200',
    doseUnit: 'kg/ha',
    n: '15',
    p: '15',
    k: '15',
    compositionUnit: '%',
    density: null,
    organicNitrogen: null,
    ureicNitrogen: null,
    nitricNitrogen: null,
    ammoniacalNitrogen: null,
    solublePhosphorus: null,
    method: 'broadcast',
    waterM3Ha: null,
    areaHa: '2.5',
    supplier: '',
    supplierCode: '',
    deliveryNote: '',
    operatorId: null,
    machineId: null,
    contractorNumber: '',
    ...fields,
  });
}

export function aFertiliserPlan(fields = {}) {
  return aRecord({
    type: 'fertiliser-plan',
    expectedYieldKgHa: '5000',
    previousCrop: 'sunflower',
    n: '120',
    p: '60',
    k: '40',
    madeWithTool: false,
    ...fields,
  });
}

export function anIrrigation(fields = {}) {
  return aRecord({
    type: 'irrigation',
    m3: '750',
    durationMin: null,
    source: 'ground',
    system: null,
    areaHa: '2.5',
    nitricNitrogen: null,
    solublePhosphorus: null,
    ...fields,
  });
}

export function aHarvest(fields = {}) {
  return aRecord({
    type: 'harvest',
    kg: '12000',
    lot: '',
    buyer: '',
    buyerTaxId: '',
    buyerAddress: '',
    buyerRegisterNumber: '',
    deliveryNote: '',
    mown: false,
    declarations: [],
    ...fields,
  });
}

export function aGrazing(fields = {}) {
  return aRecord({
    type: 'grazing',
    endDate: null,
    headCount: 20,
    species: 'cattle',
    regaCode: '',
    ownAnimals: true,
    ...fields,
  });
}

export function aNotebook({ campaigns = [aCampaign()], ...fields } = {}) {
  return {
    farm: aFarm(),
    members: [{ userId: 'farmer', displayName: 'Farmer', role: 'owner' }],
    calendar: calendarOf('farm', campaigns),
    plots: [aPlot()],
    people: [],
    machines: [],
    records: [],
    recommendations: [],
    signatures: [],
    ...fields,
  };
}
