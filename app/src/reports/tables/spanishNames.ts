import { findCommonPest } from '@notebook/domain/catalogue/commonPests';
import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import { nameTargets, type Targeted } from '@notebook/domain/records/lineTargets';

// A name that is picked from one of the app's lists is saved in its author's language.

export function pestInSpanish(line: Targeted): string {
  return nameTargets(line, ({ pest, pestCode }) => {
    const name = findCommonPest(pestCode)?.name;
    return name?.en === pest ? name.es : pest;
  });
}

export function fertiliserInSpanish({ product }: { product: string }): string {
  return commonFertilisers.find(({ name }) => name.en === product)?.name.es ?? product;
}
