import { findProvince, findProvinceByName, findProvinceByPostalCode } from '../codes/provinces';
import { type FarmBody, type Scheme, schemes } from '../farms/farm';
import { registerCodeShape } from '../farms/identifiers';
import { wordIn } from '../plot-lists/sheet';
import { shortTextLimit } from '../values/text';
import { type DetailReader, parserOf, parseText } from './detailReader';
import { readTaxId, resemblesTaxId } from './marks';
import { statedOf } from './mergeDetails';

/** Only what the list says. */
export type FarmDetails = Partial<Omit<FarmBody, 'createdAt'>>;

const parseRegisterCode = parserOf<string>(registerCodeShape);

const schemeWords: [Scheme, RegExp][] = [
  ['national', /^(nacional|national|convencional|conventional|ninguna|none|no)$/],
  ['global-gap', /^global[ .-]?g\.?a\.?p\.?$/],
  ['organic', /^(produccion |agricultura )?(ecologic[oa]|eco|bio|organic)$/],
  ['integrated', /^(produccion )?(integrada|integrated( production)?)$/],
];

export function readFarmDetails(row: DetailReader): FarmDetails {
  const holderName = row.nameOf('holderName').slice(0, shortTextLimit);
  const about = holderName || row.textOf('farmName') || row.textOf('holderTaxId');
  const ofClient = { about };
  const taxIdKey = resemblesTaxId(row.textOf('holderTaxId')) ? '' : holderName;

  return statedOf<FarmDetails>({
    holderName,
    holderTaxId: row.read('holderTaxId', readTaxId, { key: taxIdKey, about: holderName }),
    name: row.read('farmName', parseText, ofClient),
    reaCode: row.read('reaCode', parseRegisterCode, {
      key: /\d/.test(row.textOf('reaCode')) ? '' : about,
      about,
    }),
    regaCode: row.read('regaCode', parseRegisterCode, ofClient),
    registryNo: row.read('registryNo', parseText, ofClient),
    schemes: row.read('schemes', readSchemes, { key: '', choices: [...schemes] }),
    address: row.read('address', parseText, ofClient),
    town: row.read('town', parseText, ofClient),
    postalCode: row.read('postalCode', readPostalCode, ofClient),
    province: row.read('homeProvince', readProvince),
    phone: row.read('phone', parseText, ofClient),
    email: row.read('email', parseText, ofClient),
  });
}

/** Among plots, a province column is theirs, so the postal code is all that tells the holder's. */
export function withProvince(details: FarmDetails): FarmDetails {
  const province = findProvinceByPostalCode(details.postalCode ?? '')?.number;
  return { ...statedOf<FarmDetails>({ province }), ...details };
}

/** The national scheme is the law, so a farm is in it whatever else the list names. */
function readSchemes(text: string): Scheme[] | undefined {
  const named = wordIn(text)
    .split(/ ?[,;/+] ?| (?:y|e|and) /)
    .map((word) => schemeWords.find(([, pattern]) => pattern.test(word))?.[0]);
  if (named.includes(undefined)) return undefined;
  return schemes.filter((scheme) => scheme === 'national' || named.includes(scheme));
}

/** A spreadsheet drops the zero that starts nine provinces' codes. */
function readPostalCode(text: string): string | undefined {
  return /^\d{4}$/.test(text) ? `0${text}` : parseText(text);
}

function readProvince(text: string): number | undefined {
  return (/^\d+$/.test(text) ? findProvince(Number(text)) : findProvinceByName(text))?.number;
}
