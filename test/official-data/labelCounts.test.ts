import { countWordingOf } from '@notebook/domain/catalogue/countWording';
import { authorisedUseShape } from '@notebook/domain/catalogue/release';
import { tooManyApplications } from '@notebook/domain/treatments/blocks/tooManyApplications';
import { historyOf, surroundingsOf } from '@notebook/domain/treatments/surroundings';
import { readFileSync } from 'node:fs';

import { readUses } from '../../server/src/register/readUses';
import { parseRegister } from '../../server/src/register/registerFile';
import { aNotebook, aProductLine, aTreatment } from '../support/builders';
import { registerFiles } from './officialData';

const { products } = parseRegister(readFileSync(registerFiles().at(-1)));

function findUse(regNo, crop) {
  const product = products.find((entry) => entry.DATOSPRODUCTO.Num_Registro === regNo);
  const uses = readUses(product, { findPestCode: () => null, report: new Map() });
  return authorisedUseShape.assert(uses.find((use) => use.crop === crop));
}

describe('AUROS on wheat on 14 November', () => {
  const line = aProductLine({ regNo: '18087', use: findUse('18087', 'wheat') });
  const history = historyOf(
    aNotebook({ records: [aTreatment({ date: '2026-11-14', lines: [line] })] }),
  );
  const blockOn = (date) =>
    tooManyApplications(line, surroundingsOf({ date, plotIds: ['north'] }, history));

  test('cannot be applied again on 8 January', () => {
    expect(blockOn('2027-01-08')).toMatchObject({ maxApps: 1, per: 'cycle' });
  });

  test('can be applied to next autumn’s crop', () => {
    expect(blockOn('2027-11-10')).toBeNull();
  });
});

test('a label may allow more in a year than against one pest', () => {
  const use = findUse('ES-02008', 'stone-fruit');

  expect([use.maxApps, countWordingOf(use).mostInYear]).toEqual([5, 6]);
});
