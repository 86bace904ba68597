import { saved } from './builders';

/** The product of `aTreatment`. */
export function anItem(fields = {}) {
  return { kind: 'product', name: 'Sample 25 EC', code: 'ES-00000', measure: 'l', ...fields };
}

/** The product of `aFertiliser`. */
export function aFertiliserItem(fields = {}) {
  return anItem({ kind: 'fertiliser', name: '15-15-15', code: '', measure: 'kg', ...fields });
}

export function aPurchaseLine(fields = {}) {
  return { item: anItem(), amount: '20', lot: '', expiry: null, ...fields };
}

export function aPurchase({ line = {}, ...fields } = {}) {
  const lines = [aPurchaseLine(line)];
  return saved({ date: '2027-05-01', supplier: '', invoice: '', notes: '', lines, ...fields });
}

export function aStockCount(fields = {}) {
  return saved({ date: '2027-06-10', item: anItem(), amount: '14', seenIds: [], ...fields });
}
