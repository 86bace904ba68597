import { cropName } from '@notebook/domain/crops/crops';
import { stagesOf } from '@notebook/domain/crops/stages';
import type { ReactNode } from 'react';

import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import type { PickProps } from '../../ui/fields/FieldFrame';
import { SelectField } from '../../ui/fields/SelectField';

type Props = Omit<PickProps<string>, 'label'> & {
  crop: string;
  namesCrop?: boolean;
  onClear?(): void;
};

/** A BBCH code from the crop's own scale. */
export function StageField({ crop, namesCrop, ...field }: Props): ReactNode {
  const { t, language } = useWords();
  const options = stagesOf(crop).map(({ code, label }) => ({
    value: code,
    label: `${code} · ${label[language]}`,
  }));

  return (
    <SelectField
      {...field}
      label={joinParts(t('terms.stage'), namesCrop ? cropName(crop, language) : '')}
      options={options}
    />
  );
}
