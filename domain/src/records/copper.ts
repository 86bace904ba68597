import Big from 'big.js';

import { type Decimal, sum, toDecimal } from '../values/decimal';
import { foldText } from '../values/text';
import { perHectare } from './perHectare';
import type { ProductLine } from './productLine';
import type { Mix } from './treatment';
import { splitSubstances } from './typedSubstances';

export function namesCopper(text: string): boolean {
  return /cobre|copper|cupr|bordel|bordeaux/.test(foldText(text));
}

export function isCopper(line: ProductLine): boolean {
  // A product from outside the catalogue may have nothing but its name.
  const names = line.substances.length > 0 ? line.substances : [line.productName];
  return [...names, line.formulation ?? ''].some(namesCopper);
}

export function isUnknownCopper(line: ProductLine): boolean {
  return isCopper(line) && kilosOfCopper(line) === null;
}

/** Kilos of the metal on each treated hectare, from the products whose content is known. */
export function copperPerHectare({ lines, areaHa }: Pick<Mix, 'lines' | 'areaHa'>): Decimal {
  const kilos = lines.filter(isCopper).flatMap((line) => kilosOfCopper(line) ?? []);
  return perHectare(sum(kilos), areaHa);
}

/**
 * The register writes "Folpet 30% + Oxicloruro de cobre 16% (expr. en Cu)". A copper salt's figure
 * is kilos of the metal in a hundred kilos of a solid, or in a hundred litres of a liquid. Outside
 * the catalogue, it is typed beside the substance.
 */
function kilosOfCopper({ formulation, substances, totalProduct }: ProductLine): Decimal | null {
  const parts = formulation ? formulation.split('+') : substances.flatMap(splitSubstances);
  const percentages = parts
    .filter(namesCopper)
    .flatMap((salt) => percentageOfCopper(salt) ?? [])
    .map((figure) => toDecimal(figure.replace(',', '.')));

  if (percentages.length === 0) return null;
  return toDecimal(new Big(totalProduct).times(sum(percentages)).div(100));
}

/** The figure beside the copper's name, in "Folpet 30% cobre 16%" as in "30% folpet 16% cobre". */
function percentageOfCopper(text: string): string | undefined {
  const namesAndFigures = text.split(/(\d+(?:[.,]\d+)?) *%/);
  const place = namesAndFigures.findIndex(namesCopper);
  const [before, after] = [namesAndFigures[place - 1], namesAndFigures[place + 1]];
  const figuresLead = namesAndFigures[0]?.trim() === '';
  return figuresLead ? before : (after ?? before);
}
