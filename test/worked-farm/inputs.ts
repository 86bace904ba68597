// What both years' records share. The plant-protection products are invented.

export const copper = {
  regNo: 'ES-00101',
  productName: 'Cuprovega 50',
  substances: ['Oxicloruro de cobre'],
  formulation: 'Oxicloruro de cobre 50% (expr. en Cu) [WP] P/P',
  totalMeasure: 'kg',
};

export const againstLeafSpot = {
  crop: 'olive',
  pest: 'Repilo',
  pestCode: { list: 'diseases', code: 532 },
  safetyDays: 14,
  organic: 'allowed',
};

export const sprayed = {
  applicatorId: 'driver',
  machineId: 'sprayer',
  tankCapacityL: '2000',
  sky: 'sunny',
  efficacy: 'good',
};

export const noForms = {
  organicNitrogen: '0',
  ureicNitrogen: '0',
  nitricNitrogen: '0',
  ammoniacalNitrogen: '0',
  solublePhosphorus: '0',
};

export const sheepManure = {
  product: 'Estiércol de oveja',
  materialClass: 8,
  kind: 'base-dressing',
  method: 'broadcast-and-buried',
  doseUnit: 't/ha',
  n: '0.8',
  p: '0.4',
  k: '1.1',
  ...noForms,
  organicNitrogen: '0.7',
  ammoniacalNitrogen: '0.1',
  solublePhosphorus: '0.2',
  supplier: 'Ganados Albendín',
  supplierCode: 'ES140070000456',
  operatorId: 'driver',
  machineId: 'spreader',
};

export const laboratory = {
  type: 'analysis',
  laboratory: 'Laboratorio del Sur',
  laboratoryAddress: 'Calle Ancha, 9, Córdoba',
};
