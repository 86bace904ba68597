import type { MunicipalityCode } from '@notebook/domain/catalogue/fegaLists';
import { readTypedSigpac, shortSigpacOf } from '@notebook/domain/farms/typedSigpac';
import { type ReactNode, useState } from 'react';

import { MunicipalityField } from '../../components/plots/MunicipalityField';
import { useLocalData } from '../../database/localData';
import { readUsualMunicipality } from '../../database/queries/municipalities';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { CodeField } from '../../ui/fields/TextField';
import { WantedMark } from '../../ui/fields/WantedMark';
import { EnclosureChoices } from './EnclosureChoices';

type Props = BoundField<string> & { farmId: string };

/** One reference as two fields. Until it is whole, the value is one that its shape refuses. */
export function SigpacField({ farmId, fieldName, value, onChange, error }: Props): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const [lastTyped, setLastTyped] = useState('');
  // A half-typed draft may have been meant for another municipality than the usual one.
  const [lastChosen, setLastChosen] = useState(() =>
    value === '' ? readUsualMunicipality(db, farmId) : null,
  );
  const read = readTypedSigpac(value, null);
  const municipality = 'reference' in read ? read.municipality : lastChosen;
  const short = 'reference' in read ? shortSigpacOf(read.reference) : value;
  const text = spells(lastTyped, municipality, value) ? lastTyped : short;
  const lacksMunicipality = read.kind === 'no-municipality' && municipality === null;
  const problem = read.kind === 'parcel' ? t('sigpac.lacksEnclosure') : t('sigpac.unreadable');

  function enter(typed: string, chosen: MunicipalityCode | null): void {
    const entered = readTypedSigpac(typed, chosen);
    setLastTyped(typed);
    setLastChosen(chosen);
    onChange('reference' in entered ? entered.reference : typed);
  }

  function moveTo(chosen: MunicipalityCode): void {
    const shown = readTypedSigpac(text, municipality);
    enter('reference' in shown ? shortSigpacOf(shown.reference) : text, chosen);
  }

  return (
    <WantedMark fieldName={fieldName}>
      <CodeField
        label={t('sigpac.numbers')}
        hint={'reference' in read ? undefined : t('sigpac.numbersHint')}
        placeholder="12/45/1"
        keyboardType="numbers-and-punctuation"
        value={text}
        onChange={(typed) => enter(typed, municipality)}
        error={error && !lacksMunicipality ? problem : undefined}
      />
      {text !== '' && (
        <MunicipalityField
          farmId={farmId}
          value={municipality}
          onChange={moveTo}
          error={error && lacksMunicipality ? t('problems.required') : undefined}
        />
      )}
      {read.kind === 'parcel' && (
        <EnclosureChoices
          parcel={read.reference}
          onPick={(picked) => enter(shortSigpacOf(picked), municipality)}
          onOnly={onChange}
        />
      )}
    </WantedMark>
  );
}

/** Also once a typed parcel has been given its enclosure, so that no text changes under the fingers. */
function spells(typed: string, municipality: MunicipalityCode | null, value: string): boolean {
  const read = readTypedSigpac(typed, municipality);
  return 'reference' in read && `${value}:`.startsWith(`${read.reference}:`);
}
