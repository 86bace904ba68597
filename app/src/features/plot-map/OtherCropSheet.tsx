import type { CropAnswer } from '@notebook/domain/enclosures/proposals';
import { plantingShape } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';

import { OtherCropFields } from '../../components/crops/CropOrOther';
import { useShortForm } from '../../forms/useShortForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';

const answerShape = plantingShape.pick('crop', 'otherCropName');

type Props = { typedName: string; onPick(answer: CropAnswer): void; onClose(): void };

export function OtherCropSheet({ typedName, onPick, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { field, submit } = useShortForm<ValuesOf<CropAnswer>, CropAnswer>({
    initial: { crop: '', otherCropName: typedName },
    shape: answerShape,
    send: async (answer) => onPick(answer),
  });

  return (
    <Sheet
      title={t('plots.otherCrop')}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={submit} />}
    >
      <Column padded>
        <OtherCropFields field={field} />
      </Column>
    </Sheet>
  );
}
