import { cropName } from '@notebook/domain/crops/crops';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import type { PickProps } from '../../ui/fields/FieldFrame';
import { PickBox } from '../../ui/fields/PickBox';
import { CropSheet } from './CropSheet';

type Props = PickProps<string> & {
  /** The crops that this farm has grown come first. */
  farmId: string;
  /** Offers "Other crop", and is given what was searched for. */
  onOther?(typedName: string): void;
  onClear?(): void;
};

export function CropField({ farmId, value, onChange, onOther, ...box }: Props): ReactNode {
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);

  function closeAnd(act: (text: string) => void): (text: string) => void {
    return (text) => {
      setOpen(false);
      act(text);
    };
  }

  return (
    <>
      <PickBox
        {...box}
        icon="chevron-down"
        text={value ? cropName(value, language) : null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CropSheet
          title={box.label}
          farmId={farmId}
          value={value}
          onPick={closeAnd(onChange)}
          onClose={() => setOpen(false)}
          renderFooter={
            onOther &&
            ((search) => (
              <Button label={t('plots.otherCrop')} onPress={() => closeAnd(onOther)(search)} />
            ))
          }
        />
      )}
    </>
  );
}
