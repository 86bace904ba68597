import { landUseName } from '@notebook/domain/codes/landUses';
import { cropName } from '@notebook/domain/crops/crops';
import type { CropQuestion } from '@notebook/domain/enclosures/proposals';
import { type ReactNode, useState } from 'react';

import { CropSheet } from '../../components/crops/CropSheet';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { FieldFrame, type PickProps } from '../../ui/fields/FieldFrame';
import { Wrap } from '../../ui/layout';

type Props = Omit<PickProps<string>, 'label'> & { farmId: string; question: CropQuestion };

export function CropQuestionField({ farmId, question, value, error, onChange }: Props): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const [isOpen, setOpen] = useState(false);
  const { declaredCrop, years, landUse, plots, choices } = question;
  const label = declaredCrop
    ? t('plotMap.declared', { crop: cropName(declaredCrop, language), years: years.join(', ') })
    : joinParts(landUseName(landUse, language), t('plotMap.undeclared'));

  function pick(crop: string): void {
    setOpen(false);
    onChange(crop);
  }

  return (
    <FieldFrame label={label} hint={namePlots(plots, words)} error={error}>
      <Wrap>
        {[...new Set([...choices, ...(value ? [value] : [])])].map((crop) => (
          <Chip
            key={crop}
            role="radio"
            label={cropName(crop, language)}
            selected={crop === value}
            onPress={() => onChange(crop)}
          />
        ))}
        <Chip icon="magnify" label={t('plotMap.anotherCrop')} onPress={() => setOpen(true)} />
      </Wrap>
      {isOpen && (
        <CropSheet
          title={t('terms.crop')}
          farmId={farmId}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
