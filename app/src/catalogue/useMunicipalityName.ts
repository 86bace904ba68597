import { findMunicipality } from '@notebook/catalogue/municipalities';
import type { MunicipalityCode } from '@notebook/domain/catalogue/fegaLists';

import { useWords } from '../i18n/useWords';
import { useCatalogue } from './useCatalogue';

/** Gives "Úbeda", or "Municipality 92" where the phone's list lacks it. */
export function useMunicipalityName(): (code: MunicipalityCode) => string {
  const { t } = useWords();
  const catalogue = useCatalogue();

  return (code) =>
    (catalogue && findMunicipality(catalogue.db, code))?.name ??
    t('municipalities.numbered', { number: code.municipality });
}
