import { plantingName } from '@notebook/domain/crops/crops';
import { plantingOn } from '@notebook/domain/farms/plot';
import { plotsThatMayFollow, startFor } from '@notebook/domain/notebook/sownPlantings';
import { overArea } from '@notebook/domain/records/perHectare';
import { seedOrigins, seedRateUnits, seedStates } from '@notebook/domain/records/work';
import { pick } from '@notebook/domain/values/pick';
import type { ReactNode } from 'react';

import { CropField } from '../../../components/crops/CropField';
import { useMembers } from '../../../components/farms/useMembers';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { namePlots } from '../../../describe/plotWords';
import { useWords } from '../../../i18n/useWords';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { DayField } from '../../../ui/fields/DayField';
import { numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf } from '../../../ui/fields/options';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { CodeField, TextField } from '../../../ui/fields/TextField';
import { WantedMark } from '../../../ui/fields/WantedMark';
import { Figure } from '../../../ui/Figure';
import type { WorkValues } from '../model/workModel';
import type { RecordForm } from '../useRecordForm';
import { readAroundSowing } from './readAroundSowing';

type Props = { form: RecordForm<WorkValues> };

export function SowingFields({ form }: Props): ReactNode {
  const { t } = useWords();

  return (
    <>
      <PlantingOffer form={form} />
      <TextField label={t('plots.variety')} {...form.field('variety')} />
      <WantedMark fieldName="seedAmount">
        <SeedAmountFields form={form} />
      </WantedMark>
      <CodeField label={t('recordFields.lot')} {...form.field('lot')} />
      <WantedMark fieldName="seedSource">
        <SeedSourceFields form={form} />
      </WantedMark>
    </>
  );
}

function PlantingOffer({ form }: Props): ReactNode {
  const words = useWords();
  const { t, format, language } = words;
  const { values } = form;
  const { farmId, recordId } = form.frame;
  const around = useFarmQuery(
    readAroundSowing,
    farmId,
    pick(values, ['date', 'plotIds']),
    recordId,
  );
  const mayPlant = useMembers(farmId).may('write:plots');
  const following = mayPlant ? plotsThatMayFollow(values, around) : [];

  const started = around.plots.flatMap((plot) => {
    const day = startFor(plot, values, around.harvests);
    return day ? { crop: plantingName(plantingOn(plot, day), language), day: format.day(day) } : [];
  });
  const [ofAll] = started.length === around.plots.length ? started : [];
  const plantingHint = ofAll ? t('sowing.started', ofAll) : t('sowing.cropHint');

  return (
    <>
      <CropField
        farmId={farmId}
        label={t('sowing.crop')}
        hint={mayPlant ? plantingHint : t('roles.sowingKeepsCrop')}
        {...form.field('crop')}
        onClear={() => form.update({ crop: '' })}
      />
      {following.length > 0 && (
        <SwitchField
          label={t('sowing.moves')}
          hint={t('sowing.movesHint', { plots: namePlots(following, words) })}
          {...form.field('movesPlanting')}
        />
      )}
    </>
  );
}

function SeedAmountFields({ form }: Props): ReactNode {
  const { t, format } = useWords();
  const unit = form.values.seedRateUnit ?? 'kg/ha';
  const rate = numberIn(form.values.seedRate);

  return (
    <>
      <NumberField
        label={t('sowing.rate')}
        unit={t(`sowing.units.${unit}`)}
        {...form.field('seedRate')}
      />
      <ChoiceField
        label={t('recordFields.unit')}
        options={optionsOf(seedRateUnits, (name) => t(`sowing.units.${name}`))}
        {...form.field('seedRateUnit')}
      />
      {unit === 'kg/ha' && rate !== null && (
        <Figure
          label={t('occasional.seed')}
          value={format.rounded(overArea(rate, form.frame.wholeAreaHa), 'kg')}
        />
      )}
      {unit === 'seeds/ha' && (
        <NumberField label={t('occasional.seed')} unit="kg" {...form.field('seedKg')} />
      )}
    </>
  );
}

function SeedSourceFields({ form }: Props): ReactNode {
  const { t } = useWords();
  const { seedOrigin, seedRateUnit, seedState } = form.values;

  return (
    <>
      <ChoiceField
        label={t('sowing.origin')}
        options={optionsOf(seedOrigins, (name) => t(`sowing.origins.${name}`))}
        {...form.optional('seedOrigin')}
      />
      {seedOrigin === 'bought' && (
        <DayField label={t('sowing.boughtOn')} {...form.optional('boughtOn')} />
      )}
      {seedRateUnit !== 'plants/ha' && (
        <ChoiceField
          label={t('sowing.state')}
          hint={seedState === 'treated' ? t('sowing.treatedHint') : undefined}
          options={optionsOf(seedStates, (name) => t(`sowing.states.${name}`))}
          {...form.optional('seedState')}
        />
      )}
    </>
  );
}
