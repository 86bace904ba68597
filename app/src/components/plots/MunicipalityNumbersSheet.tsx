import { type MunicipalityCode, municipalityCodeShape } from '@notebook/domain/catalogue/fegaLists';
import { findProvince } from '@notebook/domain/codes/provinces';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { fieldErrorsOf } from '../../forms/fieldErrors';
import { bindFields } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Column, SideBySide } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type Props = { province: number | null; onPick(code: MunicipalityCode): void; onClose(): void };

/** For a phone that has no list of municipalities, or one that the list lacks. */
export function MunicipalityNumbersSheet({ province, onPick, onClose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const [typed, setTyped] = useState({ province: String(province ?? ''), municipality: '' });
  const [wasRefused, setRefused] = useState(false);
  const code = municipalityCodeShape({
    province: numberIn(typed.province),
    municipality: numberIn(typed.municipality),
  });
  const errors = wasRefused && code instanceof type.errors ? fieldErrorsOf(code, words) : {};
  const { field } = bindFields(typed, (changes) => setTyped({ ...typed, ...changes }), errors);

  function submit(): void {
    if (code instanceof type.errors) setRefused(true);
    else onPick(code);
  }

  return (
    <Sheet
      title={t('municipalities.label')}
      onClose={onClose}
      footer={<Button kind="main" label={t('municipalities.use')} onPress={submit} />}
    >
      <Column padded>
        <Text tone="neutral">{t('municipalities.numbersHint')}</Text>
        <SideBySide>
          <TextField
            label={t('municipalities.provinceNumber')}
            hint={findProvince(numberIn(typed.province))?.name}
            keyboardType="number-pad"
            maxLength={2}
            {...field('province')}
          />
          <TextField
            label={t('municipalities.municipalityNumber')}
            keyboardType="number-pad"
            maxLength={3}
            {...field('municipality')}
          />
        </SideBySide>
      </Column>
    </Sheet>
  );
}

function numberIn(typed: string): number | null {
  return typed.trim() === '' ? null : Number(typed);
}
