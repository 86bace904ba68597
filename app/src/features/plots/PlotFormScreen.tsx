import { lastPlanting, plantingsEndingIn } from '@notebook/domain/farms/plantings';
import { plantingShape, plotShape } from '@notebook/domain/farms/plot';
import { bodyOf } from '@notebook/domain/values/saved';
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
const landShape = plotShape.omit('plantings');
const formShape = landShape.merge(plantingShape).merge({ earlier: plantingShape.array() });
const landPart = landShape.onUndeclaredKey('delete');
const plantingPart = plantingShape.onUndeclaredKey('delete');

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
  earlier: [],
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
      ? { ...bodyOf(plot), ...lastPlanting(plot), earlier: plot.plantings.slice(0, -1) }
      : { ...blank, from: campaign.start, organic },
    shape: formShape,
    save(parsed, baseRevision) {
      const plantings = plantingsEndingIn(parsed.earlier, plantingPart.assert(parsed));
      const body = { ...landPart.assert(parsed), plantings };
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
