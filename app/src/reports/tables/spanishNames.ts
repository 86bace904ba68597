import { findCommonPest } from '@notebook/domain/catalogue/commonPests';
import type { PestCode } from '@notebook/domain/catalogue/release';
import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';

// A name that is picked from one of the app's lists is saved in its author's language.

export function pestInSpanish({
  pest,
  pestCode,
}: {
  pest: string;
  pestCode: PestCode | null;
}): string {
  const name = findCommonPest(pestCode)?.name;
  return name?.en === pest ? name.es : pest;
}

export function fertiliserInSpanish({ product }: { product: string }): string {
  return commonFertilisers.find(({ name }) => name.en === product)?.name.es ?? product;
}
