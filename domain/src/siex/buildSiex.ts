import { findProvince } from '../codes/provinces';
import type { Farm } from '../farms/farm';
import type { CampaignBook } from '../notebook/campaignBook';
import type { FieldRecord } from '../records/record';
import { groupBy } from '../values/groupBy';
import { formerTranslations } from './formerTranslations';
import type { SentVersion } from './history';
import type { Activity, Lack, Omission } from './part';
import { idFields } from './siexCodes';
import { translateRecord } from './translateRecord';
import { declareParcels, withdrawnActivities } from './withdrawals';

export type LeftOut = { record: FieldRecord; lacks: Lack[] };

export type SiexExport = {
  /** JSON of schema 3.11.4. Null while the farm lacks its NIF, its REA code or its province. */
  json: string | null;
  includedCount: number;
  leftOut: LeftOut[];
  /** Those left out that an earlier file may have held, and that this one therefore deletes. */
  withdrawnCount: number;
  /** One for each record that is in the file without something of its own. */
  omissions: Omission[];
};

/** The history says what earlier files may have held. Which records go in does not depend on it. */
export function buildSiex(book: CampaignBook, history: SentVersion[]): SiexExport {
  const translated = book.records.map((record) => translateRecord(record, book));
  const included = translated.filter(({ lacks }) => lacks.length === 0);
  const former = formerTranslations(book, history);

  const standing = included.flatMap(({ activities }) => activities);
  const leftOut = translated.filter(({ lacks }) => lacks.length > 0);
  const formerIds = new Set(former.map(({ record }) => record.id));

  const header = headerOf(book.farm);
  const notebook = {
    ...header,
    DatosExplotacion: { AltaDGC: declareParcels({ included, former }, book.campaign, history) },
    ActividadesExplotacion: inBlocks([...withdrawnActivities(former, standing), ...standing]),
  };
  return {
    json: header && JSON.stringify({ CUADERNO: [notebook] }),
    includedCount: included.length,
    leftOut: leftOut.map(({ record, lacks }) => ({ record, lacks })),
    withdrawnCount: leftOut.filter(({ record }) => formerIds.has(record.id)).length,
    omissions: included.flatMap(({ omissions }) => omissions),
  };
}

function inBlocks(activities: Activity[]): object {
  return Object.fromEntries(
    [...groupBy(activities, ({ block }) => block)].map(([block, items]) => [
      block,
      items.map(({ id, fields }) => ({ [idFields[block]]: id, ...fields })),
    ]),
  );
}

function headerOf({ holderTaxId, reaCode, province }: Farm): object | null {
  const region = findProvince(province)?.regionCode;
  if (holderTaxId === '' || reaCode === '' || region === undefined) return null;
  return {
    CAExplotacion: region,
    IdTitular: holderTaxId,
    UnidadGestora: holderTaxId,
    CodigoRea: reaCode,
  };
}
