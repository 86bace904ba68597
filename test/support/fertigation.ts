import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import { fertigationShape, partsOfFertigation } from '@notebook/domain/records/fertigation';

import { saved } from './builders';

export function aSalt(id, amount) {
  const { name, composition } = commonFertilisers.find((fertiliser) => fertiliser.id === id);
  return { product: name.en, ...composition, supplier: '', supplierCode: '', amount };
}

/** 40 m³ of water, with three salts in grams a litre and an acid in millilitres. */
const feed = {
  water: '40',
  waterPer: 'total',
  saltsPer: 'litre',
  salts: [
    aSalt('calcium-nitrate', '0.8'),
    aSalt('potassium-nitrate', '0.5'),
    aSalt('magnesium-nitrate', '0.25'),
    aSalt('phosphoric-acid', '0.1'),
  ],
};

export function aRecipe(fields = {}) {
  return saved({
    id: 'recipe',
    name: 'Fruit set',
    plotIds: ['north'],
    dayCount: 1,
    ...feed,
    ...fields,
  });
}

export function aFertigation(fields = {}) {
  return fertigationShape.assert({
    date: '2027-06-01',
    plotIds: ['north'],
    areaHa: '2.5',
    notes: '',
    confirmations: [],
    ...feed,
    isDaily: true,
    method: 'drip-fertigation',
    source: 'ground',
    waterNitrogen: null,
    waterPhosphorus: null,
    operatorId: null,
    recipeName: '',
    ...fields,
  });
}

/** Its saved records, the irrigation first. */
export function fertigationRecords({ jobId = 'fertigation-job', ...fields } = {}) {
  return partsOfFertigation(aFertigation(fields)).map((part, index) =>
    saved({ ...part, id: index === 0 ? jobId : `${jobId}-${index}`, jobId }),
  );
}
