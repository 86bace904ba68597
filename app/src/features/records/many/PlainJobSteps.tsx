import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ClientList, type ClientListRef } from '../../../components/many/ClientList';
import type { ClientsDraft, JobForMany } from '../../../components/many/jobForMany';
import { SaveClientsButton } from '../../../components/many/SaveClientsButton';
import { useClients } from '../../../components/many/useClients';
import { useSaveClients } from '../../../components/many/useSaveClients';
import { joinParts } from '../../../describe/recordWords';
import { DraftNotice } from '../../../forms/DraftNotice';
import type { FieldErrors } from '../../../forms/fieldErrors';
import { type Draft, useDraft } from '../../../forms/useDraft';
import { bindFields, type Fields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { DayField } from '../../../ui/fields/DayField';
import { FieldScroller } from '../../../ui/fields/FieldScroller';
import { TextField } from '../../../ui/fields/TextField';
import { recordLooks } from '../../../ui/recordLooks';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import type { SharedValues } from '../model/recordModel';
import { followChanges, startValues } from '../model/recordValues';
import { GrownCropField, nameGrowing } from './GrownCropField';
import { checkOf, type PlainJob, type PlainType, sharedErrorsOf } from './plainJob';

type Values<Own> = ClientsDraft & { step: 'job' | 'clients'; record: Own & SharedValues };

type SharedForm<Own> = Fields<Own & SharedValues> &
  Pick<Draft<Own & SharedValues>, 'values' | 'update'>;

type Props<Type extends PlainType, Own> = {
  plainJob: PlainJob<Type, Own>;
  /** What was done, in a line. */
  describe(values: Own): string;
  children(form: SharedForm<Own>): ReactNode;
};

/** First what was done, then for whom. */
export function PlainJobSteps<Type extends PlainType, Own>({
  plainJob,
  describe,
  children,
}: Props<Type, Own>): ReactNode {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [refusals, setRefusals] = useState(0);
  const { model } = plainJob;
  const type: PlainType = model.type;
  const draft = useDraft<Values<Own>>({
    title: t(`forMany.titles.${type}`),
    farmId: null,
    subject: { table: 'records', part: `${type}-for-many` },
    position: ['step'],
    firstChoices: ['growing'],
    initial: {
      step: 'job',
      clients: [],
      record: startValues(model, { today, farm: null, plotIds: [] }),
    },
  });
  const { step, growing, record } = draft.values;

  usePreventRemove(step === 'clients', ({ data: { action } }) => {
    const isStepBack = ['GO_BACK', 'POP'].includes(action.type) && !draft.isFinished();
    if (isStepBack) draft.update({ step: 'job' });
    else navigation.dispatch(action);
  });

  if (step === 'clients' && growing) {
    const job = {
      type,
      growing,
      date: record.date,
      today,
      language: words.language,
      figures: plainJob.figures(words),
      shared: record,
      check: checkOf(plainJob),
    };
    return <ClientsStep job={job} draft={draft} summary={describe(record)} />;
  }

  const errors = {
    ...sharedErrorsOf(plainJob, record, words),
    growing: growing ? undefined : t('problems.required'),
  };
  const update: SharedForm<Own>['update'] = (changes) =>
    draft.update({ record: { ...record, ...followChanges(model, record, changes) } });
  const shownErrors: FieldErrors = refusals > 0 ? errors : {};
  const fields = bindFields(record, update, shownErrors);
  const common = bindFields<SharedValues>(
    record,
    (changes) => draft.update({ record: { ...record, ...changes } }),
    shownErrors,
  );

  function next(): void {
    if (Object.values(errors).some(Boolean)) setRefusals(refusals + 1);
    else draft.update({ step: 'clients' });
  }

  return (
    <Screen
      title={draft.title}
      scrollRef={scrollRef}
      footer={<Button kind="main" label={t('common.next')} onPress={next} />}
    >
      <FieldScroller scrollRef={scrollRef} refusals={refusals}>
        <DraftNotice draft={draft} />
        <DayField label={t('common.date')} hint={t('forMany.dateHint')} {...common.field('date')} />
        <GrownCropField
          day={record.date}
          value={growing}
          error={shownErrors.growing}
          onChange={(chosen) => draft.update({ growing: chosen })}
        />
        {children({ ...fields, values: record, update })}
        <TextField multiline label={t('common.notes')} {...common.field('notes')} />
      </FieldScroller>
    </Screen>
  );
}

type StepProps<Own> = {
  job: JobForMany<Own & SharedValues>;
  draft: Draft<Values<Own>>;
  summary: string;
};

function ClientsStep<Own>({ job, draft, summary }: StepProps<Own>): ReactNode {
  const words = useWords();
  const clients = useClients(job, draft);
  const listRef: ClientListRef = useRef(null);
  const save = useSaveClients(job, clients, { draft });

  const header = (
    <>
      <DraftNotice draft={draft} />
      <RowGroup>
        <Row
          {...recordLooks[job.type]}
          title={summary}
          subtitle={joinParts(nameGrowing(job.growing, words), words.format.day(job.date))}
          onPress={() => draft.update({ step: 'job' })}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen
      title={draft.title}
      scrolls={false}
      footer={<SaveClientsButton listRef={listRef} clients={clients} onPress={save} />}
    >
      <ClientList listRef={listRef} job={job} clients={clients} header={header} />
    </Screen>
  );
}
