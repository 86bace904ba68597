import { blankPerson, type PersonBody, personShape } from '@notebook/domain/farms/person';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { PapersField } from '../../components/papers/PapersField';
import { useLocalData } from '../../database/localData';
import { readArchivedIds } from '../../database/queries/farms';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { attachPaper } from '../../database/savePaper';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { type Form, useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { CardsField } from './CardsField';
import { DeleteUncitedButton } from './DeleteUncitedButton';

type Values = PersonBody & { paper: PhotoEdits };

export function PersonFormScreen({ route }: ScreenPropsOf<'PersonForm'>): ReactNode {
  const { farmId, personId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const person = useRow('people', personId);
  const isArchived = useFarmQuery(readArchivedIds, farmId, 'people').some((id) => id === personId);

  const form: Form<Values> = useForm<Values, PersonBody>({
    title: person ? t('crew.person') : t('crew.addPerson'),
    farmId,
    subject: { table: 'people', id: personId },
    initial: { ...(person ? bodyOf(person) : blankPerson), paper: noPhotoEdits },
    shape: ({ paper, ...body }) => personShape(body),
    save(body, baseRevision) {
      const id = saveRow(local, 'people', { farmId, id: personId, baseRevision, body });
      attachPaper(local, farmId, { table: 'people', id }, form.values.paper);
    },
  });

  return (
    <FormScreen form={form} saveLabel={isArchived ? t('crew.saveAndUse') : undefined}>
      {isArchived && <Notice icon="archive-outline" text={t('crew.archivedText')} />}
      <TextField
        label={t('crew.personName')}
        autoFocus={!person}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <CodeField label={t('common.taxId')} {...form.field('taxId')} />
      <CodeField label={t('common.ropoNumber')} {...form.field('ropoNumber')} />
      <CardsField {...form.field('cards')} />
      <PapersField farmId={farmId} table="people" rowId={personId} {...form.field('paper')} />
      {person && !isArchived && (
        <DeleteUncitedButton table="people" row={person} finish={form.finish} />
      )}
    </FormScreen>
  );
}
