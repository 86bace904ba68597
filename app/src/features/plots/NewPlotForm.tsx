import { createPlotNamer } from '@notebook/domain/farms/plotNames';
import { readTypedSigpac } from '@notebook/domain/farms/typedSigpac';
import { dayShape } from '@notebook/domain/values/day';
import { nameShape } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { useAddPlots } from '../../components/plots/useAddPlots';
import { readPlots } from '../../database/queries/farms';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useDraft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { Routes } from '../../routes';
import { TextField } from '../../ui/fields/TextField';
import { PlotFactFields } from './PlotFactFields';
import { blankFacts, factsShape, withoutHiddenFacts } from './plotFacts';
import { SigpacFacts } from './SigpacFacts';
import { SigpacField } from './SigpacField';
import { fillableWhenNew, type WithFill } from './sigpacFill';
import { usePlotSlips } from './usePlotSlips';

const formShape = factsShape.merge({ name: nameShape, firstPlantedOn: dayShape.or('null') });

type Parsed = typeof formShape.infer;
type Values = ValuesOf<Parsed> & WithFill;

export function NewPlotForm({ farmId, campaignId }: Routes['PlotForm']): ReactNode {
  const { t, language } = useWords();
  const addPlots = useAddPlots(farmId, campaignId);
  const confirmSlips = usePlotSlips(farmId);
  const organic = useRow('farms', farmId)?.schemes.includes('organic') ?? false;
  const takenNames = useFarmQuery(readPlots, farmId).map(({ name }) => name);

  const draft = useDraft<Values>({
    title: t('plots.new'),
    farmId,
    subject: { table: 'plots' },
    initial: { ...blankFacts, organic, name: '', firstPlantedOn: null, fromSigpac: null },
  });
  const { sigpacRef, landUse, fromSigpac } = draft.values;
  const read = readTypedSigpac(sigpacRef, null);
  const proposedName =
    draft.values.name.trim() === '' && read.kind === 'enclosure'
      ? createPlotNamer(takenNames, language)({ sigpacRef: read.reference, landUse })
      : undefined;

  const form = useDraftForm<Values, Parsed>(draft, {
    shape: (values) =>
      formShape({ ...withoutHiddenFacts(values), name: proposedName ?? values.name }),
    ask: async (plot) => ((await confirmSlips(plot)) ? plot : null),
    save: ({ name, firstPlantedOn, ...facts }) =>
      addPlots([{ name, firstPlantedOn, facts, outline: fromSigpac?.outline ?? undefined }]),
  });

  return (
    <FormScreen form={form}>
      <TextField
        label={t('plots.name')}
        hint={
          proposedName ? t('sigpac.proposedName', { name: proposedName }) : t('sigpac.nameHint')
        }
        placeholder={proposedName}
        autoFocus
        {...form.field('name')}
      />
      <SigpacField farmId={farmId} {...form.field('sigpacRef')} />
      <SigpacFacts form={form} fillable={fillableWhenNew} />
      <PlotFactFields farmId={farmId} form={form} plantedOn={form.optional('firstPlantedOn')} />
    </FormScreen>
  );
}
