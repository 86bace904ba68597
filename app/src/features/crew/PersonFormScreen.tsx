import { blankPerson, personShape } from '@notebook/domain/farms/person';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { CardsField } from './CardsField';
import { DeleteUncitedButton } from './DeleteUncitedButton';

export function PersonFormScreen({ route }: ScreenPropsOf<'PersonForm'>): ReactNode {
  const { farmId, personId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const person = useRow('people', personId);

  const form = useForm({
    title: person ? t('crew.person') : t('crew.addPerson'),
    farmId,
    subject: { table: 'people', id: personId },
    initial: person ? bodyOf(person) : blankPerson,
    shape: personShape,
    save: (body, baseRevision) =>
      saveRow(local, 'people', { farmId, id: personId, baseRevision, body }),
  });

  return (
    <FormScreen form={form}>
      <TextField
        label={t('crew.personName')}
        autoFocus={!person}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <CodeField label={t('common.taxId')} {...form.field('taxId')} />
      <CodeField label={t('common.ropoNumber')} {...form.field('ropoNumber')} />
      <CardsField {...form.field('cards')} />
      {person && <DeleteUncitedButton table="people" row={person} finish={form.finish} />}
    </FormScreen>
  );
}
