import { allowancesOf, leftOf } from '../applications';
import type { ChosenUse } from '../copiedUse';
import { type Block, namedPlots, namedProduct } from '../findings';
import type { Surroundings } from '../surroundings';

export function tooManyApplications(line: ChosenUse, around: Surroundings): Block | null {
  const spent = allowancesOf(line, around).filter((allowance) => leftOf(allowance) === 0);
  if (spent[0] === undefined) return null;

  const { per, most: maxApps } = spent[0];
  const plots = namedPlots(spent.filter((other) => other.per === per).map(({ plot }) => plot));
  return { code: 'too-many-applications', product: namedProduct(line), plots, maxApps, per };
}
