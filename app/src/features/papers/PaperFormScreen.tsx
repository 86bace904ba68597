import { canLapse, type PaperBody, paperKinds, paperShape } from '@notebook/domain/papers/paper';
import { slipsInPaper } from '@notebook/domain/slips/slipsInPaper';
import { bodyOf } from '@notebook/domain/values/saved';
import { type ReactNode, useState } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { readCampaignRefusing } from '../../database/closedCampaigns';
import { useLocalData } from '../../database/localData';
import { readPaperSubject, readPaperSubjects } from '../../database/queries/papers';
import { noPhotoEdits, readPhotos } from '../../database/queries/photos';
import { savePaper } from '../../database/savePaper';
import { withRemoved } from '../../database/savePhotos';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { nameSubject } from '../../describe/paperWords';
import type { FieldErrors } from '../../forms/fieldErrors';
import { FormScreen } from '../../forms/FormScreen';
import { useDraft } from '../../forms/useDraft';
import { type Form, useDraftForm } from '../../forms/useForm';
import { useSlips } from '../../forms/useSlips';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { DayField } from '../../ui/fields/DayField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { TextField } from '../../ui/fields/TextField';
import {
  type PaperValues,
  startPaper,
  subjectTablesByKind,
  withDate,
  withKind,
  withSubject,
} from './paperValues';

export function PaperFormScreen({ route }: ScreenPropsOf<'PaperForm'>): ReactNode {
  const { farmId, paperId, subject, labelOf } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const { db } = local;
  const today = useToday();
  const confirmSlips = useSlips();
  const paper = useRow('papers', paperId);
  const [blank] = useState(() =>
    startPaper(route.params, subject ? readPaperSubject(db, subject) : null, today),
  );
  const draft = useDraft<PaperValues>({
    title: t(paperId ? 'papers.edit' : 'papers.add'),
    farmId,
    subject: { table: 'papers', id: paperId },
    firstChoices: ['date'],
    together: [['kind', 'subject']],
    initial: paper ? { ...bodyOf(paper), photos: noPhotoEdits } : blank,
  });
  const { values } = draft;
  const attachedTo = useLiveQuery(readPaperSubject, values.subject);
  const takesSubjectsDate = attachedTo !== null && 'date' in attachedTo.body;

  function check(body: PaperBody): FieldErrors {
    const { added, removedIds } = values.photos;
    const kept = readPhotos(db, farmId, paperId).filter(({ id }) => !removedIds.includes(id));
    if (kept.length + added.length === 0) return { photos: t('papers.needsFile') };
    if (body.kind !== 'card' && body.validUntil !== null && body.validUntil < body.date)
      return { validUntil: t('papers.endsEarly') };
    if (paperId === undefined) return {};

    const after = withRemoved(body, [...(body.removedPhotoIds ?? []), ...removedIds]);
    const closed = readCampaignRefusing(db, farmId, { table: 'papers', rowId: paperId }, after);
    return closed ? { photos: t('papers.closed') } : {};
  }

  const form = useDraftForm<PaperValues, PaperBody>(draft, {
    shape: ({ photos, ...body }) => paperShape(body),
    check,
    async ask(body) {
      const slips = takesSubjectsDate ? [] : slipsInPaper(body, paper, today);
      return (await confirmSlips(slips)) ? body : null;
    },
    save(body, baseRevision) {
      const { photos } = values;
      savePaper(local, { farmId, id: paperId, baseRevision, body, photos, labelOf });
    },
  });

  return (
    <FormScreen form={form}>
      <SelectField
        label={t('papers.kind')}
        options={optionsOf(paperKinds, (kind) => t(`papers.kinds.${kind}`))}
        {...form.field('kind')}
        onChange={(kind) => form.update(withKind(values, kind, farmId))}
      />
      <SubjectField farmId={farmId} form={form} />
      <PhotoField
        ofPaper
        label={t('papers.files')}
        farmId={farmId}
        subjectId={paperId}
        {...form.field('photos')}
      />
      <TextField
        label={t('papers.name')}
        placeholder={t('common.optional')}
        {...form.field('title')}
      />
      {!takesSubjectsDate && (
        <DayField
          label={t('common.date')}
          {...form.field('date')}
          onChange={(date) => form.update(withDate(values, date))}
        />
      )}
      {values.kind !== null && canLapse(values.kind) && (
        <DayField
          label={t('papers.validUntil')}
          hint={t('papers.validHint')}
          {...form.optional('validUntil')}
        />
      )}
    </FormScreen>
  );
}

function SubjectField({ farmId, form }: { farmId: string; form: Form<PaperValues> }): ReactNode {
  const words = useWords();
  const { values } = form;
  const table = values.kind === null ? undefined : subjectTablesByKind[values.kind];
  const rows = useFarmQuery(readPaperSubjects, farmId, table);
  if (table === undefined || rows.length === 0) return null;

  function choose(id: string): void {
    const row = rows.find(({ body }) => body.id === id);
    if (row) form.update(withSubject(values, row));
  }

  return (
    <SelectField
      label={words.t(`papers.subjects.${table}`)}
      options={rows.map((row) => ({
        value: row.body.id,
        label: nameSubject(row, words),
        detail: 'date' in row.body ? words.format.day(row.body.date) : undefined,
      }))}
      value={values.subject.id}
      onChange={choose}
      onClear={() => form.update({ subject: { table: 'farms', id: farmId } })}
    />
  );
}
