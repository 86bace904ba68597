import { commonPests, findCommonPest } from '@notebook/domain/catalogue/commonPests';
import type { PestCode } from '@notebook/domain/catalogue/release';
import { isPestCode, listsByPlace, type PestPlace } from '@notebook/domain/siex/pestControl';
import type { PestCodes } from '@notebook/domain/treatments/pestCodes';
import { groupBy } from '@notebook/domain/values/groupBy';
import type { Language } from '@notebook/domain/values/language';
import { byName } from '@notebook/domain/values/text';

import type { Option } from '../../ui/fields/options';

export type CodedPest = Option<string> & { code: PestCode };

/** Each code that SIEX takes in a place: the common pests, and then the rest of the catalogue's. */
export function codedPestsIn(place: PestPlace, listed: PestCodes, language: Language): CodedPest[] {
  const common = commonPests.map(({ code, name, scientificName }) => ({
    code,
    names: [name[language], scientificName],
  }));
  const others = [...listed]
    .filter(([, code]) => isPestCode(code) && findCommonPest(code) === null)
    .map(([name, code]) => ({ code, name, names: [name] }))
    .sort(byName);
  const taken = [...common, ...others].filter(({ code }) =>
    listsByPlace[place].includes(code.list),
  );

  return [...groupBy(taken, ({ code }) => keyOfCode(code))].flatMap(([value, same]) => {
    const [label = '', ...otherNames] = same.flatMap(({ names }) => names);
    return same
      .slice(0, 1)
      .map(({ code }) => ({ value, code, label, detail: otherNames.join('; ') }));
  });
}

export function keyOfCode({ list, code }: PestCode): string {
  return `${list} ${code}`;
}
