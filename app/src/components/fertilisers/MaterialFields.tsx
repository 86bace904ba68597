import { fertiliserMaterials } from '@notebook/domain/codes/fertiliserMaterials';
import { type FertiliserBody, nutrientForms } from '@notebook/domain/records/fertiliser';
import type { ReactNode } from 'react';

import type { Fields, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { NumberField } from '../../ui/fields/NumberField';
import { SelectField } from '../../ui/fields/SelectField';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { WantedMark } from '../../ui/fields/WantedMark';

type Material = Pick<
  FertiliserBody,
  'materialClass' | 'supplier' | 'supplierCode' | (typeof nutrientForms)[number]
>;

type Props = {
  fields: Pick<Fields<ValuesOf<Material>>, 'field' | 'optional'>;
  /** Of the composition. */
  unit: string;
};

/** What the law asks of a fertiliser beyond its N, P₂O₅ and K₂O. */
export function MaterialFields({ fields, unit }: Props): ReactNode {
  const { t, language } = useWords();

  return (
    <>
      <SelectField
        label={t('recordFields.materialClass')}
        options={fertiliserMaterials.map(({ code, name }) => ({
          value: code,
          label: name[language],
        }))}
        {...fields.optional('materialClass')}
      />
      <WantedMark fieldName="nutrientForms">
        {nutrientForms.map((name) => (
          <NumberField
            key={name}
            label={t(`recordFields.${name}`)}
            unit={unit}
            {...fields.field(name)}
          />
        ))}
      </WantedMark>
      <TextField label={t('recordFields.supplier')} {...fields.field('supplier')} />
      <CodeField label={t('recordFields.supplierCode')} {...fields.field('supplierCode')} />
    </>
  );
}
