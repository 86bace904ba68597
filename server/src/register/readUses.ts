import { type AuthorisedUse, authorisedUseShape } from '@notebook/domain/catalogue/release';
import { cropByRegisterName } from '@notebook/domain/crops/crops';
import { isNoFarmedCrop } from '@notebook/domain/crops/noFarmedCrop';

import { isAmateurProduct, isAmateurUse } from './fields/amateurUse';
import { readLabel } from './fields/label';
import { tameSubstance } from './fields/names';
import { readOrganic } from './fields/organic';
import { mergeUses } from './mergeUses';
import type { FindPestCode } from './pestCodes';
import { readTerms, type Terms } from './readTerms';
import { type RegisterProduct, type RegisterUse, substancesOf } from './registerFile';
import { note, noteUnknowns, type Report } from './report';
import { sentencesOf } from './text/sentences';

export type Reading = { findPestCode: FindPestCode; report: Report };

const unnamedCrop = '?';

/** Filling a copy of a whole use is several times faster than adding its fields one by one. */
const blankUse = { ...authorisedUseShape.assert({ crop: unnamedCrop, pest: '' }) };

export function readUses(
  product: RegisterProduct,
  { findPestCode, report }: Reading,
): AuthorisedUse[] {
  const termsOf = termsReaderFor(product);

  const uses = farmRows(product, report).flatMap((row) => {
    const terms = termsOf(row, cropOf(row, report));
    if (terms.length === 0) note(report, 'propagation');

    const shared = {
      pest: row.Agente,
      pestCode: findPestCode(row),
      organic: readOrganic(product, row),
      label: readLabel(row),
    };
    return terms.map(({ scope, setting, limits, cautions }) => ({
      ...blankUse,
      ...scope,
      setting,
      ...limits,
      ...cautions,
      ...shared,
    }));
  });

  const merged = mergeUses(uses);
  for (const use of merged) noteUnknowns(report, use);
  return merged;
}

function farmRows(product: RegisterProduct, report: Report): RegisterUse[] {
  const isForGardens = isAmateurProduct(product.DATOSPRODUCTO.Condicionamiento);

  return (product.USOS ?? []).filter((row) => {
    const isLeftOut = isAmateurUse(row) || (isForGardens && row.TipoUsuario === '');
    if (isLeftOut) note(report, 'amateur');
    return !isLeftOut;
  });
}

/**
 * The crop's id. A use that is for no farmed crop (stores, seed, roadsides) keeps the register's
 * name instead, which matches no plot.
 */
function cropOf({ Cultivo: name }: RegisterUse, report: Report): string {
  const crop = cropByRegisterName(name);
  if (crop === null && !isNoFarmedCrop(name)) note(report, 'crop', name);
  return crop?.id ?? (name || unnamedCrop);
}

/**
 * Reads the terms of a product's rows through a cache, since most rows differ only in their pest.
 */
function termsReaderFor(entry: RegisterProduct) {
  const product = sentencesOf(entry.DATOSPRODUCTO.Condicionamiento);
  const substances = substancesOf(entry).map(tameSubstance);
  const termsRead = new Map<string, Terms[]>();

  return (row: RegisterUse, crop: string): Terms[] => {
    const { Agente, CodigoAgente, MetodoAplicacion, ...words } = row;
    const key = Object.values(words).join('\0');
    const terms =
      termsRead.get(key) ??
      readTerms(row, {
        crop,
        use: sentencesOf(row.CondicionamientoEspecifico),
        product,
        substances,
      });
    termsRead.set(key, terms);
    return terms;
  };
}
