import { doseUnitFacts } from '../../catalogue/doseUnit';
import { organicVerdictOn, type Purpose } from '../../catalogue/organic';
import { cropName } from '../../crops/crops';
import type { CampaignBook } from '../../notebook/campaignBook';
import { targetsOf } from '../../records/lineTargets';
import { recordsOfType } from '../../records/record';
import type { TreatedSeed } from '../../records/treatedSeed';
import type { Treatment } from '../../records/treatment';
import { substanceNamesIn } from '../../records/typedSubstances';
import { type Breach, findGaps, type Gap, limitBreach, onLines } from '../findings';
import { isOnOrganicPlot } from './organicPlots';

// A use of the catalogue carries its own verdict. These rules judge what was typed from a label.

type TypedProduct = { substances: string[]; purposes: Purpose[] };

const seedDressing: Purpose = { crop: '', pest: '', againstWeeds: false, inDevice: false };

/** An adjuvant is as organic as the rest of its tank, which answers for itself. */
export function organicInputs(book: CampaignBook): Breach[] {
  return inputsOnOrganicPlots(book).flatMap((record) => {
    const substances = typedProductsOf(record).flatMap((product) =>
      product.substances.filter((name) =>
        product.purposes.some((purpose) => organicVerdictOn(name, purpose) === 'not-allowed'),
      ),
    );
    return substances.length > 0
      ? limitBreach('records', record, { code: 'substance-not-organic', substances })
      : [];
  });
}

/** A product cannot be judged until its substance is named. */
export function organicSubstances(book: CampaignBook): Gap[] {
  const namesNone = (typed: string[]) => typed.flatMap(substanceNamesIn).length === 0;
  const unnamedLines = onLines(
    ({ origin, substances }) => origin.kind === 'outside' && namesNone(substances),
  );

  return findGaps('treatment', inputsOnOrganicPlots(book), {
    substance: (record) =>
      record.type === 'treatment' ? unnamedLines(record) : namesNone([record.substance]),
  });
}

function inputsOnOrganicPlots(book: CampaignBook): (Treatment | TreatedSeed)[] {
  const { records } = book;
  return [...recordsOfType(records, 'treatment'), ...recordsOfType(records, 'treated-seed')].filter(
    (record) => isOnOrganicPlot(book, record),
  );
}

function typedProductsOf(record: Treatment | TreatedSeed): TypedProduct[] {
  if (record.type === 'treated-seed') {
    return [{ substances: substanceNamesIn(record.substance), purposes: [seedDressing] }];
  }
  return record.lines
    .filter(({ origin }) => origin.kind === 'outside')
    .map((line) => ({
      substances: line.substances.flatMap(substanceNamesIn),
      purposes: targetsOf(line).map(({ pest, pestCode }) => ({
        crop: cropName(record.crop, 'es'),
        pest,
        againstWeeds: pestCode?.list === 'weeds',
        inDevice: doseUnitFacts[line.doseUnit].measure === 'units',
      })),
    }));
}
