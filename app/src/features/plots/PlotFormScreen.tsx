import { lastPlanting } from '@notebook/domain/farms/plantings';
import { landShape, plantingShape } from '@notebook/domain/farms/plot';
import { correctPlot } from '@notebook/domain/farms/plotChanges';
import { newPlot } from '@notebook/domain/farms/plotStates';
import { bodyOf } from '@notebook/domain/values/saved';
import { nameShape } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { MoreDetails } from '../../ui/MoreDetails';
import { LandFields } from './LandFields';
import { PlantingFields } from './PlantingFields';
import { RemovePlotButton } from './RemovePlotButton';

// One form holds the plot's own fields and those of its latest planting, side by side.
const formShape = landShape.merge(plantingShape).merge({ name: nameShape });

type Parsed = typeof formShape.infer;

const blank: Omit<ValuesOf<Parsed>, 'from' | 'organic'> = {
  name: '',
  cadastralRef: '',
  sigpacRef: '',
  landUse: null,
  sigpacAreaHa: null,
  nitrateZone: false,
  protectedZone: 'no',
  waterPoint: 'none',
  waterPointDistanceM: null,
  archived: false,
  crop: '',
  otherCropName: '',
  variety: '',
  areaHa: null,
  irrigated: false,
  irrigationSystem: null,
  cover: 'open-air',
  cycleDay: null,
};

export function PlotFormScreen({ route, navigation }: ScreenPropsOf<'PlotForm'>): ReactNode {
  const { farmId, plotId, details } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const farm = useRow('farms', farmId);
  const plot = useRow('plots', plotId);
  const campaign = useCampaign(farmId);
  const organic = farm?.schemes.includes('organic') ?? false;

  const form = useForm<ValuesOf<Parsed>, Parsed>({
    title: plot ? t('plots.edit') : t('plots.new'),
    farmId,
    editing: plot,
    initial: plot
      ? { ...bodyOf(plot), ...lastPlanting(plot) }
      : { ...blank, from: campaign.start, organic },
    shape: formShape,
    save(parsed, baseRevision) {
      const { name, from } = parsed;
      const body = plot
        ? { ...correctPlot(bodyOf(plot), from, parsed, []), name }
        : newPlot(name, parsed, from);
      saveRow(local, 'plots', { farmId, id: plotId, baseRevision, body });
    },
  });

  return (
    <FormScreen form={form}>
      <TextField label={t('plots.name')} autoFocus={!plot} {...form.field('name')} />
      {plot && (
        <Button
          icon="autorenew"
          label={t('plots.changeCrop')}
          onPress={() => navigation.replace('ChangeCrop', { farmId, plotId: plot.id })}
        />
      )}
      <PlantingFields
        farmId={farmId}
        field={form.field}
        cropHint={plot ? t('plots.correctionHint') : undefined}
      />
      <CodeField label={t('plots.cadastralRef')} {...form.field('cadastralRef')} />
      <MoreDetails
        needed={details || form.hasErrorIn('sigpacRef', 'sigpacAreaHa', 'waterPointDistanceM')}
      >
        <LandFields field={form.field} optional={form.optional} />
      </MoreDetails>
      {plot && <RemovePlotButton plot={plot} finish={form.finish} />}
    </FormScreen>
  );
}
