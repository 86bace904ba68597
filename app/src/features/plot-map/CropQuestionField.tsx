import { landUseName } from '@notebook/domain/codes/landUses';
import { cropName, plantingName } from '@notebook/domain/crops/crops';
import type { CropAnswer, CropQuestion } from '@notebook/domain/enclosures/proposals';
import { type ReactNode, useState } from 'react';

import { CropSheet } from '../../components/crops/CropSheet';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FieldFrame, type PickProps } from '../../ui/fields/FieldFrame';
import { Wrap } from '../../ui/layout';
import { OtherCropSheet } from './OtherCropSheet';

type Props = Omit<PickProps<CropAnswer>, 'label'> & { farmId: string; question: CropQuestion };

export function CropQuestionField({ farmId, question, value, error, onChange }: Props): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const [sheet, setSheet] = useState<'list' | { typedName: string } | null>(null);
  const { declaredCrop, years, landUse, plots, choices } = question;
  const label = declaredCrop
    ? t('plotMap.declared', { crop: cropName(declaredCrop, language), years: years.join(', ') })
    : joinParts(landUseName(landUse, language), t('plotMap.undeclared'));
  const listed = choices.map(listedCrop);
  const isPicked = ({ crop, otherCropName }: CropAnswer) =>
    crop === value?.crop && otherCropName === value.otherCropName;

  function pick(answer: CropAnswer): void {
    setSheet(null);
    onChange(answer);
  }

  return (
    <FieldFrame label={label} hint={namePlots(plots, words)} error={error}>
      <Wrap>
        {(value === null || listed.some(isPicked) ? listed : [...listed, value]).map((answer) => (
          <Chip
            key={`${answer.crop} ${answer.otherCropName}`}
            role="radio"
            label={plantingName(answer, language)}
            selected={isPicked(answer)}
            onPress={() => onChange(answer)}
          />
        ))}
        <Chip icon="magnify" label={t('plotMap.anotherCrop')} onPress={() => setSheet('list')} />
      </Wrap>
      {sheet === 'list' && (
        <CropSheet
          title={t('terms.crop')}
          farmId={farmId}
          value={value?.crop ?? null}
          onPick={(crop) => pick(listedCrop(crop))}
          onClose={() => setSheet(null)}
          renderFooter={(typedName) => (
            <Button label={t('plots.otherCrop')} onPress={() => setSheet({ typedName })} />
          )}
        />
      )}
      {sheet !== null && sheet !== 'list' && (
        <OtherCropSheet typedName={sheet.typedName} onPick={pick} onClose={() => setSheet(null)} />
      )}
    </FieldFrame>
  );
}

function listedCrop(crop: string): CropAnswer {
  return { crop, otherCropName: '' };
}
