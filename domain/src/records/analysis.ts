import { type } from 'arktype';

import type { Saved } from '../values/saved';
import { longTextShape, nameShape, shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';

export const analysedMaterials = ['crop', 'produce', 'soil', 'water'] as const;
export const analysisKinds = [
  'residues',
  'microbes',
  'heavy-metals',
  'nutrients',
  'soil-properties',
  'gmo',
] as const;

/** Section 4 of the official notebook. */
export const analysisShape = envelopeShape.merge({
  type: "'analysis'",
  material: type.enumerated(...analysedMaterials),
  kind: type.enumerated(...analysisKinds),
  reportNumber: shortTextShape,
  laboratory: nameShape,
  laboratoryAddress: shortTextShape,
  /** The active substances found, or the values measured. */
  results: longTextShape,
});

export type AnalysisBody = typeof analysisShape.infer;
export type Analysis = Saved<AnalysisBody>;
