import { type ComponentProps, type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import type { FrameProps } from '../../ui/fields/FieldFrame';
import { PickBox } from '../../ui/fields/PickBox';
import { FertiliserSheet } from './FertiliserSheet';

type Props = Pick<ComponentProps<typeof FertiliserSheet>, 'farmId' | 'value' | 'onPick'> &
  Partial<FrameProps>;

export function FertiliserField({ farmId, value, onPick, ...frame }: Props): ReactNode {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <PickBox
        label={t('recordFields.fertiliser')}
        {...frame}
        icon="chevron-down"
        text={value || null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FertiliserSheet
          farmId={farmId}
          value={value}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
