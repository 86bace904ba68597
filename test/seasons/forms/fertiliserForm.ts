import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';

const offered = ['npk-15-15-15', 'nitrogen-solution', 'cattle-manure', 'pig-slurry'];
const products = commonFertilisers
  .filter(({ id }) => offered.includes(id))
  .map(({ name, composition }) => ({ product: name.en, ...composition }));

const manureClasses = [3, 5];
const grade = ['n', 'p', 'k'];
const nitrogenForms = ['organicNitrogen', 'ureicNitrogen', 'nitricNitrogen', 'ammoniacalNitrogen'];
const doseUnits = {
  'kg/ha': { measure: 'kg', size: 1 },
  't/ha': { measure: 'kg', size: 1000 },
  'l/ha': { measure: 'l', size: 1 },
  'm3/ha': { measure: 'l', size: 1000 },
};

/** A product brings its unit, and the dose stays the same amount. Kilos never become litres. */
function doseWith(product, { dose, doseUnit }) {
  const [from, to] = [doseUnits[doseUnit], doseUnits[product.doseUnit]];
  return from.measure === to.measure
    ? { dose: String((dose * from.size) / to.size) }
    : { doseUnit };
}

/** A listed product's typical figures are emptied when what they are a share of is changed. */
function emptiedBy(change, sheet) {
  const listed = products.find(({ product }) => product === sheet.product);
  const alters = (name) => name in change && change[name] !== sheet[name];
  const groups = [
    alters('compositionUnit') && grade,
    (alters('compositionUnit') || alters('n')) && nitrogenForms,
    (alters('compositionUnit') || alters('p')) && ['solublePhosphorus'],
  ];
  const typical = groups.filter(
    (names) => names && names.every((name) => sheet[name] === listed?.[name]),
  );
  return Object.fromEntries(typical.flat().map((name) => [name, null]));
}

export const fertiliserForm = {
  fields: {
    product: ['Own blend'],
    dose: ['250', '20000'],
    doseUnit: Object.keys(doseUnits),
    compositionUnit: ['%', 'kg/m3'],
    n: ['8', '21', null],
    p: ['10', null],
    k: ['5', null],
    density: ['1.2', '1.05', null],
    method: ['broadcast', 'drip-fertigation', 'sprinkler-fertigation', 'foliar'],
    kind: ['top-dressing', null],
    materialClass: [14, 5, null],
    waterM3Ha: ['30', null],
    ...Object.fromEntries(nitrogenForms.map((name) => [name, ['1', null]])),
    solublePhosphorus: ['3', null],
    supplier: ['Cooperative', ''],
    supplierCode: ['B37000001', ''],
    deliveryNote: ['A-17', ''],
    operatorId: ['applicator', null],
    machineId: ['spreader', null],
    contractorNumber: ['R-1', ''],
  },
  hasArea: true,
  picks: products,
  notRepeated: { deliveryNote: '' },
  alsoChanges: (sheet, change) =>
    products.includes(change) ? doseWith(change, sheet) : emptiedBy(change, sheet),
  showsInstead: ({ n, p, k, materialClass, method, waterM3Ha }) => ({
    n: manureClasses.includes(materialClass) ? n : (n ?? '0'),
    p: p ?? '0',
    k: k ?? '0',
    waterM3Ha: method.endsWith('fertigation') ? waterM3Ha : null,
  }),
};
