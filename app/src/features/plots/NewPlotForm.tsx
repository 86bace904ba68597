import { dayShape } from '@notebook/domain/values/day';
import { nameShape } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { useAddPlots } from '../../components/plots/useAddPlots';
import { useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { Routes } from '../../routes';
import { TextField } from '../../ui/fields/TextField';
import { PlotFactFields } from './PlotFactFields';
import { blankFacts, factsShape, withoutHiddenFacts } from './plotFacts';
import { usePlotSlips } from './usePlotSlips';

const formShape = factsShape.merge({ name: nameShape, firstPlantedOn: dayShape.or('null') });

type Parsed = typeof formShape.infer;

export function NewPlotForm({ farmId, campaignId }: Routes['PlotForm']): ReactNode {
  const { t } = useWords();
  const addPlots = useAddPlots(farmId, campaignId);
  const confirmSlips = usePlotSlips(farmId);
  const organic = useRow('farms', farmId)?.schemes.includes('organic') ?? false;

  const form = useForm<ValuesOf<Parsed>, Parsed>({
    title: t('plots.new'),
    farmId,
    subject: { table: 'plots' },
    initial: { ...blankFacts, organic, name: '', firstPlantedOn: null },
    shape: (values) => formShape(withoutHiddenFacts(values)),
    ask: async (plot) => ((await confirmSlips(plot)) ? plot : null),
    save: ({ name, firstPlantedOn, ...facts }) => addPlots([{ name, firstPlantedOn, facts }]),
  });

  return (
    <FormScreen form={form}>
      <TextField label={t('plots.name')} autoFocus {...form.field('name')} />
      <PlotFactFields farmId={farmId} form={form} plantedOn={form.optional('firstPlantedOn')} />
    </FormScreen>
  );
}
