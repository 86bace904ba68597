import { findFertiliserMaterial } from '../../codes/fertiliserMaterials';
import type { CampaignBook } from '../../notebook/campaignBook';
import { nutrientForms } from '../../records/fertiliser';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

export function fertiliserDetails({ records }: CampaignBook): Gap[] {
  const needsSupplier = (code: number | null) =>
    ['manure', 'sludge'].includes(findFertiliserMaterial(code)?.origin ?? '');

  return findGaps('fertiliser', recordsOfType(records, 'fertiliser'), {
    kind: ({ kind }) => kind === null,
    materialClass: ({ materialClass }) => materialClass === null,
    nutrientForms: (record) =>
      Number(record.n) + Number(record.p) > 0 &&
      nutrientForms.every((form) => record[form] === null),
    supplier: ({ materialClass, supplier }) => supplier === '' && needsSupplier(materialClass),
  });
}
