import type { AnalysisBody } from '@notebook/domain/records/analysis';
import type { StoreTreatmentBody } from '@notebook/domain/records/storeTreatment';
import { isTreatedToOrder, type TreatedSeedBody } from '@notebook/domain/records/treatedSeed';

import type { OwnValues, RecordModel } from './recordModel';

export const treatedSeedModel: RecordModel<
  'treated-seed',
  OwnValues<TreatedSeedBody, 'treatedAt'>
> = {
  type: 'treated-seed',
  notRepeated: { efficacy: null },
  together: [['totalProduct', 'totalMeasure']],
  blank: () => ({
    areaHa: null,
    seedKg: null,
    treatedAt: null,
    productName: '',
    regNo: '',
    substance: '',
    totalProduct: null,
    totalMeasure: 'l',
    lot: '',
    efficacy: null,
  }),
  settle: ({ treatedAt }) =>
    isTreatedToOrder(treatedAt) ? {} : { totalProduct: null, totalMeasure: 'l' },
};

export const storeTreatmentModel: RecordModel<
  'store-treatment',
  OwnValues<StoreTreatmentBody, 'totalMeasure'>
> = {
  type: 'store-treatment',
  notRepeated: { efficacy: null },
  together: [
    ['target', 'targetCode', 'amountTreated'],
    ['totalProduct', 'totalMeasure'],
    ['pest', 'pestCode'],
  ],
  blank: (last) => ({
    target: 'produce',
    description: '',
    targetCode: null,
    amountTreated: null,
    pest: '',
    pestCode: null,
    productName: '',
    regNo: '',
    totalProduct: null,
    totalMeasure: null,
    applicatorId: last?.applicatorId ?? null,
    machineId: null,
    justification: null,
    efficacy: null,
  }),
  // Each target has its own list of codes, and only produce is weighed.
  follow(values, { target = values.target }) {
    if (target === values.target) return {};
    const keepsUnit = target !== 'produce' && values.target !== 'produce';
    return { targetCode: null, amountTreated: keepsUnit ? values.amountTreated : null };
  },
  settle: ({ target }) => (target === 'vehicle' ? { targetCode: null } : {}),
};

export const analysisModel: RecordModel<
  'analysis',
  OwnValues<AnalysisBody, 'material' | 'kind'>
> = {
  type: 'analysis',
  notRepeated: { reportNumber: '', results: '' },
  blank: (last) => ({
    material: null,
    kind: null,
    reportNumber: '',
    results: '',
    laboratory: last?.laboratory ?? '',
    laboratoryAddress: last?.laboratoryAddress ?? '',
  }),
};
