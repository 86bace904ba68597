import fc from 'fast-check';

import { anyFiles } from './anyFiles';
import { notebookFields } from './descriptorFields';
import { faultsIn } from './descriptorRules';
import { runsOf } from './runs';

test('every block keeps the Descriptor’s rules, whatever was typed, edited or deleted', () => {
  const blocks = new Set();

  fc.assert(
    fc.property(anyFiles, (files) => {
      expect(files.flatMap(faultsIn)).toEqual([]);
      for (const { CUADERNO } of files)
        for (const block in CUADERNO[0].ActividadesExplotacion) blocks.add(block);
    }),
    runsOf(100),
  );

  expect(blocks).toEqual(new Set(Object.keys(notebookFields.ActividadesExplotacion)));
});
