import { splitSigpacReference } from '@notebook/domain/farms/sigpac';
import { shortSigpacOf } from '@notebook/domain/farms/typedSigpac';

import { useWords } from '../i18n/useWords';
import { useMunicipalityName } from './useMunicipalityName';

/** Gives a reference as people say it: "Úbeda · SIGPAC 12/45/1". Empty for a plot that has none. */
export function useSigpacPlace(): (sigpacRef: string) => string {
  const { t } = useWords();
  const nameOf = useMunicipalityName();

  return (sigpacRef) => {
    const parts = splitSigpacReference(sigpacRef);
    if (parts === null) return '';
    return t('sigpac.place', { municipality: nameOf(parts), numbers: shortSigpacOf(sigpacRef) });
  };
}
