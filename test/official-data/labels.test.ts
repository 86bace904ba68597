import { readFileSync } from 'node:fs';

import { readUses } from '../../server/src/register/readUses';
import { parseRegister } from '../../server/src/register/registerFile';
import { officialCases, registerFiles } from './officialData';

const { products } = parseRegister(readFileSync(registerFiles().at(-1)));

function usesFromRow(regNo, index) {
  const product = products.find((entry) => entry.DATOSPRODUCTO.Num_Registro === regNo);
  const reading = { findPestCode: () => null, report: new Map() };
  return readUses({ ...product, USOS: [product.USOS[index]] }, reading);
}

test.each(officialCases('label-cases.json'))(
  'use $use of $regNo is read right ($kind)',
  ({ regNo, use, setting, expect: limits }) => {
    const uses = usesFromRow(regNo, use).filter((read) => (read.setting ?? setting) === setting);

    expect(uses).not.toEqual([]);
    expect(uses).toMatchObject(uses.map(() => limits));
  },
);
