import { findMunicipality } from '@notebook/catalogue/municipalities';
import type { CatalogueDatabase } from '@notebook/catalogue/tables';
import { type MunicipalityCode, municipalityKeyOf } from '@notebook/domain/catalogue/fegaLists';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import { useWords } from '../i18n/useWords';
import { useCatalogue } from './useCatalogue';

/** Gives "Úbeda", or "Municipality 92" where the phone's list lacks it. */
export function useMunicipalityName(): (code: MunicipalityCode) => string {
  const { t } = useWords();
  const catalogue = useCatalogue();

  return (code) =>
    (catalogue && nameIn(catalogue.db, code)) ??
    t('municipalities.numbered', { number: code.municipality });
}

// A list of a thousand plots asks for the same few names at each keystroke of a search.
const namesIn = preparedOnce(() => new Map<string, string | null>());

function nameIn(db: CatalogueDatabase, code: MunicipalityCode): string | null {
  const names = namesIn(db);
  const key = municipalityKeyOf(code);
  if (!names.has(key)) names.set(key, findMunicipality(db, code)?.name ?? null);
  return names.get(key) ?? null;
}
