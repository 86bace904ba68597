import { commonPests, searchCommonPests } from '@notebook/domain/catalogue/commonPests';
import type { PestCode } from '@notebook/domain/catalogue/release';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import type { Option } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { PickBox } from '../../ui/fields/PickBox';

type Props = {
  value: string;
  error?: string;
  onPick(picked: { pest: string; pestCode: PestCode | null }): void;
};

/** For a form with no catalogue use to name the pest. One that is not listed can be typed. */
export function PestField({ value, error, onPick }: Props): ReactNode {
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);

  function findOptions(search: string): Option<string>[] {
    return searchCommonPests(search).map(({ name, scientificName }) => ({
      value: name[language],
      label: name[language],
      detail: scientificName,
    }));
  }

  function pick(pest: string): void {
    setOpen(false);
    onPick({
      pest,
      pestCode: commonPests.find(({ name }) => name[language] === pest)?.code ?? null,
    });
  }

  return (
    <>
      <PickBox
        fieldName="pest"
        label={t('terms.pest')}
        error={error}
        icon="chevron-down"
        text={value || null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('terms.pest')}
          options={findOptions}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
          renderFooter={(name) =>
            name.trim() !== '' && (
              <Button label={t('terms.typedPest', { name })} onPress={() => pick(name)} />
            )
          }
        />
      )}
    </>
  );
}
