import { areaOn } from '@notebook/domain/farms/plot';
import { dayCountOf } from '@notebook/domain/records/dayRange';
import { fertigationMethods } from '@notebook/domain/records/fertigation';
import { waterSources } from '@notebook/domain/records/irrigation';
import { usesOf } from '@notebook/domain/stock/uses';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { PersonField } from '../../../components/crew/CrewFields';
import { useMembers } from '../../../components/farms/useMembers';
import { PhotoField } from '../../../components/photos/PhotoField';
import { PlotsField } from '../../../components/plots/PlotFields';
import { ShortfallNotes } from '../../../components/store/ShortfallNotes';
import { readJob } from '../../../database/queries/jobs';
import { readRecord } from '../../../database/queries/records';
import { readCurrentStock } from '../../../database/queries/stock';
import { useFarmQuery, useLiveQuery } from '../../../database/useLiveQuery';
import { fertigationTotals } from '../../../describe/fertigationWords';
import { FormScreen } from '../../../forms/FormScreen';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { Facts } from '../../../ui/Facts';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { Section } from '../../../ui/Section';
import { typedAreaIn } from '../model/area';
import { AreaField } from '../RecordFrame';
import { DayFields } from './DayFields';
import { FeedFields } from './FeedFields';
import { partsFrom, usualMethodOn } from './fertigationValues';
import { RecipeField } from './RecipeField';
import { type FertigationFormState, useFertigationForm } from './useFertigationForm';

type FormProps = { farmId: string; form: FertigationFormState };

export function FertigationForm(parameters: RecordFormParameters): ReactNode {
  const { farmId, recordId } = parameters;
  const { t } = useWords();
  const form = useFertigationForm(parameters);
  const opened = useLiveQuery(readRecord<'fertiliser'>, 'fertiliser', recordId);
  const { values, plots, recipes } = form;
  const { may } = useMembers(farmId);
  const dayCount = dayCountOf(values);

  return (
    <FormScreen form={form}>
      <RecipeField farmId={farmId} form={form} />
      <PlotsField farmId={farmId} day={values.date} {...form.field('plotIds')} />
      <DayFields farmId={farmId} form={form} isEdit={recordId !== undefined} />
      <FeedFields
        farmId={farmId}
        form={form}
        span={dayCount > 1 ? { isDaily: values.isDaily, dayCount } : null}
        wantedProduct={opened?.product}
      />
      <Totals farmId={farmId} recordId={recordId} form={form} />
      <ChoiceField
        label={t('recordFields.source')}
        options={optionsOf(waterSources, (source) => t(`recordFields.sources.${source}`))}
        {...form.field('source')}
      />
      {may('write:recipes') && !recipes.some(({ name }) => name === values.recipeName) && (
        <TextField
          label={t('fertigation.keepAsRecipe')}
          hint={t('fertigation.keepAsRecipeHint')}
          placeholder={t('fertigation.recipeName')}
          {...form.field('newRecipeName')}
          error={form.field('recipeName').error}
        />
      )}
      <MoreDetails
        needed={plots.length > 0 && form.hasErrorIn('areaHa', 'waterNitrogen', 'waterPhosphorus')}
        hasValues={typedAreaIn(values) !== null || values.method !== null}
      >
        <Details farmId={farmId} form={form} />
      </MoreDetails>
      <PhotoField farmId={farmId} subjectId={recordId} {...form.field('photos')} />
      <TextField multiline label={t('common.notes')} {...form.field('notes')} />
    </FormScreen>
  );
}

function Totals({ farmId, recordId, form }: FormProps & { recordId?: string }): ReactNode {
  const words = useWords();
  const { values, plots } = form;
  const saved = useLiveQuery(readJob, recordId);
  const stock = useFarmQuery(
    readCurrentStock,
    values.salts.length > 0 ? farmId : null,
    'fertiliser',
  );
  // The source changes no total, and is asked for below them.
  const parts = partsFrom({ ...values, source: values.source ?? 'other' }, plots);
  if (parts instanceof type.errors) return null;

  return (
    <Section title={words.t('fertigation.comesTo', { count: dayCountOf(values) })}>
      <Facts facts={fertigationTotals(parts, words)} />
      <ShortfallNotes
        stock={stock}
        uses={parts.flatMap(usesOf)}
        job={{ date: values.date, saved }}
      />
    </Section>
  );
}

function Details({ farmId, form }: FormProps): ReactNode {
  const { t } = useWords();
  const { values, plots } = form;

  return (
    <>
      {plots.length > 0 && (
        <AreaField
          wholeHa={areaOn(plots, values.date)}
          {...form.field('areaHa')}
          value={typedAreaIn(values)}
        />
      )}
      <ChoiceField
        label={t('recordFields.method')}
        options={optionsOf(fertigationMethods, (method) => t(`recordFields.methods.${method}`))}
        {...form.field('method')}
        value={values.method ?? usualMethodOn(plots, values.date)}
      />
      <NumberField
        label={t('recordFields.waterNitrogen')}
        unit="mg/l"
        {...form.field('waterNitrogen')}
      />
      <NumberField
        label={t('recordFields.waterPhosphorus')}
        unit="mg/l"
        {...form.field('waterPhosphorus')}
      />
      <PersonField
        farmId={farmId}
        label={t('recordFields.operator')}
        {...form.field('operatorId')}
      />
    </>
  );
}
