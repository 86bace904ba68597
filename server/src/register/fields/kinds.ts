import { type ProductKind, productKinds } from '@notebook/domain/catalogue/release';

import type { RegisterUse } from '../registerFile';

/** Branches of the register's pest tree. Mosses go with weeds, mites with insects, and bacteria with fungi. */
const branches: [ProductKind, RegExp][] = [
  ['herbicide', /^[1-5](\.|$)/],
  ['insecticide', /^6(\.|$)/],
  ['fungicide', /^[89](\.|$)/],
];

export function kindOf({ CodigoAgente: code }: RegisterUse): ProductKind {
  return branches.find(([, branch]) => branch.test(code))?.[0] ?? 'other';
}

export function readKinds(rows: RegisterUse[]): ProductKind[] {
  const found = new Set(rows.map(kindOf));
  return productKinds.filter((kind) => found.has(kind));
}
