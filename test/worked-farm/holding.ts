import { aFarm, aMachine, aPerson, aPlot } from '../support/builders';

export const farm = aFarm({
  name: 'La Vega',
  holderName: 'Carmen Ruiz Ortega',
  holderTaxId: '12345678Z',
  registryNo: '1400012345',
  reaCode: 'ES011400012345',
  regaCode: 'ES140070000123',
  address: 'Camino de la Vega, 4',
  town: 'Baena',
  postalCode: '14850',
  province: 14,
  phone: '600 000 000',
  email: 'carmen@example.com',
  schemes: ['national', 'organic', 'integrated', 'global-gap'],
  createdAt: '2026-01-01T08:00:00.000Z',
});

export const advisorNumbers = { taxId: '54362315K', ropoNumber: '141234567AS' };
export const advisor = { name: 'Elena Soto Marín', ...advisorNumbers };

export const members = [
  { userId: 'farmer', displayName: 'Carmen Ruiz Ortega', role: 'owner' },
  { userId: 'advisor', displayName: advisor.name, role: 'advisor', ...advisorNumbers },
];

const wheat = { crop: 'soft-wheat', variety: 'Artur Nick' };
const olives = { crop: 'oil-olive', irrigated: true, irrigationSystem: 'drip', organic: true };

export const plots = [
  aPlot({
    id: 'llano',
    serial: 1,
    name: 'El Llano',
    sigpacRef: '14:7:0:0:12:101:1',
    landUse: 'TA',
    sigpacAreaHa: '6.1234',
    nitrateZone: true,
    planting: { ...wheat, areaHa: '6' },
  }),
  aPlot({
    id: 'loma',
    serial: 2,
    name: 'La Loma',
    sigpacRef: '14:7:0:0:12:102:3',
    landUse: 'TA',
    sigpacAreaHa: '2.05',
    waterPoint: 'nearby',
    waterPointDistanceM: '120',
    planting: { ...wheat, areaHa: '2' },
  }),
  aPlot({
    id: 'grande',
    serial: 3,
    name: 'Olivar Grande',
    sigpacRef: '14:7:0:0:15:40:1',
    landUse: 'OV',
    sigpacAreaHa: '10.2',
    planting: { ...olives, variety: 'Picual', areaHa: '10' },
  }),
  aPlot({
    id: 'chico',
    serial: 4,
    name: 'Olivar Chico',
    sigpacRef: '14:7:0:0:15:41:2',
    landUse: 'OV',
    sigpacAreaHa: '2.5',
    protectedZone: 'partly',
    planting: { ...olives, variety: 'Hojiblanca', areaHa: '2.5' },
  }),
];

export const wheatPlots = ['llano', 'loma'];
export const olivePlots = ['grande', 'chico'];

export const people = [
  aPerson({
    id: 'driver',
    name: 'Andrés Molina Gil',
    taxId: 'X5253868R',
    ropoNumber: '141111111UP',
    cards: [{ level: 'qualified', expiry: '2032-05-31' }],
  }),
  aPerson({
    id: 'contractor',
    name: 'Servicios Guadajoz SL',
    taxId: 'B64717838',
    ropoNumber: '1422222222SU/1',
    cards: [{ level: 'fumigator', expiry: '2030-09-30' }],
  }),
];

export const machines = [
  aMachine({
    id: 'sprayer',
    name: 'Pulverizador arrastrado',
    registerNumber: '140000012345',
    tankCapacityL: '2000',
    boughtOn: '2020-03-02',
    inspections: ['2026-02-02', '2027-02-01'],
  }),
  aMachine({ id: 'knapsack', name: 'Mochila', handHeld: true }),
  aMachine({
    id: 'spreader',
    name: 'Remolque esparcidor',
    registerNumber: '140000067890',
    boughtOn: '2024-09-16',
  }),
];
