import { plantingName } from '@notebook/domain/crops/crops';
import { lastPlanting } from '@notebook/domain/farms/plantings';
import { type Planting, plantingShape, type Plot } from '@notebook/domain/farms/plot';
import { startPlanting } from '@notebook/domain/farms/plotChanges';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { useLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { DayField } from '../../ui/fields/DayField';
import { Notice } from '../../ui/Notice';
import { PlantingFields } from './PlantingFields';

export function ChangeCropScreen({ route }: ScreenPropsOf<'ChangeCrop'>): ReactNode {
  const plot = useRow('plots', route.params.plotId);
  return plot ? <NextPlantingForm plot={plot} /> : <GoneScreen />;
}

function NextPlantingForm({ plot }: { plot: Plot }): ReactNode {
  const { t, format, language } = useWords();
  const local = useLocalData();
  const mayBeSavedOn = useCampaignGuard(plot.farmId);
  const present = lastPlanting(plot);

  const form = useForm<ValuesOf<Planting>, Planting>({
    title: t('plots.changeCrop'),
    farmId: plot.farmId,
    initial: { ...present, from: useToday(), crop: '', otherCropName: '', variety: '' },
    shape: plantingShape,
    check: ({ from }) =>
      from > present.from
        ? {}
        : { from: t('plots.mustStartAfter', { day: format.day(present.from) }) },
    ask: async (planting) => ((await mayBeSavedOn(planting.from)) ? planting : null),
    save: (planting) =>
      updateRow(local, 'plots', plot, startPlanting(plot, planting.from, planting, [])),
  });

  return (
    <FormScreen form={form}>
      <Notice
        title={plot.name}
        text={t('plots.changeCropText', { crop: plantingName(present, language) })}
      />
      <DayField label={t('plots.plantedFrom')} {...form.field('from')} />
      <PlantingFields farmId={plot.farmId} field={form.field} />
    </FormScreen>
  );
}
