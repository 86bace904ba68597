import { hasMunicipalities, searchMunicipalities } from '@notebook/catalogue/municipalities';
import {
  type Municipality,
  type MunicipalityCode,
  municipalityKeyOf,
} from '@notebook/domain/catalogue/fegaLists';
import { findProvince } from '@notebook/domain/codes/provinces';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useCatalogue } from '../../catalogue/useCatalogue';
import { useMunicipalityName } from '../../catalogue/useMunicipalityName';
import { readFarmMunicipalities } from '../../database/queries/municipalities';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { Button } from '../../ui/Button';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { PickBox } from '../../ui/fields/PickBox';
import { MunicipalityNumbersSheet } from './MunicipalityNumbersSheet';

type Props = {
  /** Its own municipalities come first. */
  farmId?: string;
  value: MunicipalityCode | null;
  onChange(value: MunicipalityCode): void;
  error?: string;
};

export function MunicipalityField({ farmId, value, onChange, error }: Props): ReactNode {
  const { t } = useWords();
  const nameOf = useMunicipalityName();
  const [isOpen, setOpen] = useState(false);

  function pick({ province, municipality }: MunicipalityCode): void {
    setOpen(false);
    onChange({ province, municipality });
  }

  return (
    <>
      <PickBox
        label={t('municipalities.label')}
        error={error}
        icon="chevron-down"
        text={value && `${nameOf(value)} (${provinceNameOf(value)})`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MunicipalitySheet
          farmId={farmId}
          value={value}
          onChange={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type SheetProps = Omit<Props, 'error'> & { onClose(): void };

function MunicipalitySheet({ farmId, value, onChange, onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const nameOf = useMunicipalityName();
  const catalogue = useCatalogue()?.db;
  const farmProvince = useRow('farms', farmId)?.province ?? null;
  const own = useFarmQuery(readOwnMunicipalities, farmId);
  const homeProvince = own[0]?.province ?? farmProvince;
  const [typesNumbers, setTypesNumbers] = useState(
    () => own.length === 0 && !(catalogue && hasMunicipalities(catalogue)),
  );

  function search(typed: string): Municipality[] {
    const ownKeys = own.map(municipalityKeyOf);
    const listed = catalogue ? searchMunicipalities(catalogue, typed, homeProvince) : [];
    return [
      ...own
        .map((code) => ({ ...code, name: nameOf(code) }))
        .filter((place) => matchesSearch(`${place.name} ${provinceNameOf(place)}`, typed)),
      ...listed.filter((place) => !ownKeys.includes(municipalityKeyOf(place))),
    ];
  }

  function pickListed(key: string, typed: string): void {
    const picked = search(typed).find((place) => municipalityKeyOf(place) === key);
    if (picked) onChange(picked);
  }

  if (typesNumbers)
    return <MunicipalityNumbersSheet province={homeProvince} onPick={onChange} onClose={onClose} />;
  return (
    <OptionSheet
      title={t('municipalities.label')}
      options={(typed) =>
        search(typed).map((place) => ({
          value: municipalityKeyOf(place),
          label: place.name,
          detail: `${provinceNameOf(place)} · ${municipalityKeyOf(place)}`,
        }))
      }
      value={value && municipalityKeyOf(value)}
      onPick={pickListed}
      onClose={onClose}
      focusesSearch={own.length < 2}
      renderFooter={() => (
        <Button label={t('municipalities.typeNumbers')} onPress={() => setTypesNumbers(true)} />
      )}
    />
  );
}

function readOwnMunicipalities(db: Database, farmId: string | undefined): MunicipalityCode[] {
  return farmId === undefined ? [] : readFarmMunicipalities(db, farmId);
}

function provinceNameOf({ province }: MunicipalityCode): string {
  return findProvince(province)?.name ?? String(province);
}
