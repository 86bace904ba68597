import { plotsWithoutCrop, targetOfPlan } from '@notebook/domain/plans/plannedCrop';
import { yieldBasisOf } from '@notebook/domain/plans/uptake';
import {
  ammoniaMeasures,
  type ClosedPeriodExemption,
} from '@notebook/domain/records/fertiliserPlan';
import { byNutrient } from '@notebook/domain/records/nutrients';
import type { ReactNode } from 'react';

import { CropField } from '../../../components/crops/CropField';
import { namePlots } from '../../../describe/plotWords';
import type { BoundField } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import { RowGroup } from '../../../ui/Card';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { DayField } from '../../../ui/fields/DayField';
import { FieldFrame } from '../../../ui/fields/FieldFrame';
import { numberIn } from '../../../ui/fields/numberEntry';
import { NumberField } from '../../../ui/fields/NumberField';
import { optionsOf, toggled } from '../../../ui/fields/options';
import { SwitchField } from '../../../ui/fields/SwitchField';
import { TextField } from '../../../ui/fields/TextField';
import { MoreDetails } from '../../../ui/MoreDetails';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { NutrientFields } from '../NutrientFields';
import { RecordFrame } from '../RecordFrame';
import { holdsAny, useRecordForm } from '../useRecordForm';
import { DressingFields } from './DressingFields';
import {
  balanceIn,
  exemptionsOffered,
  fertiliserPlanModel,
  needsOriginOf,
  needsOrigins,
  type PlanValues,
} from './planModel';
import { SoilFields } from './SoilFields';
import { WorksheetFields } from './WorksheetFields';

export function FertiliserPlanForm(parameters: RecordFormParameters): ReactNode {
  const words = useWords();
  const { t } = words;
  const form = useRecordForm(parameters, fertiliserPlanModel);
  const { farmId, plots } = form.frame;
  const shown = { ...form.values, ...targetOfPlan(plots, form.values) };
  const { plannedCrop } = shown;

  const needsFrom = needsOriginOf(shown);
  const isWorked = needsFrom === 'worksheet';
  const balance = isWorked ? balanceIn(shown) : null;
  const basis = isWorked && plannedCrop !== null ? yieldBasisOf(plannedCrop) : null;
  const lacksCrop = isWorked && plannedCrop === null && plots.length > 0;
  const unsown = plotsWithoutCrop(plots, shown);

  return (
    <RecordFrame form={form}>
      <CropField
        label={t('plan.crop')}
        farmId={farmId}
        hint={lacksCrop ? t('plan.oneCrop') : undefined}
        {...form.field('plannedCrop')}
        value={plannedCrop}
        error={lacksCrop ? form.field('worksheet').error : undefined}
      />
      {plannedCrop !== null && (
        <DayField label={t('plan.from')} {...form.field('plannedFrom')} value={shown.plannedFrom} />
      )}
      {unsown.length > 0 && <Notice text={t('plan.unsown', { plots: namePlots(unsown, words) })} />}
      <CropField
        label={t('occasional.previousCrop')}
        farmId={farmId}
        {...form.field('previousCrop')}
      />
      <NumberField
        label={t('occasional.expectedYield')}
        unit="kg/ha"
        hint={basis === null ? undefined : t(`plan.bases.${basis}`)}
        {...form.field('expectedYieldKgHa')}
      />
      <ChoiceField
        label={t('plan.needsFrom')}
        options={optionsOf(needsOrigins, (origin) => t(`plan.origins.${origin}`))}
        hint={isWorked ? t('plan.notAdvice') : undefined}
        {...form.field('needsFrom')}
        value={needsFrom}
      />

      {isWorked ? (
        <WorksheetFields form={form} shown={shown} balance={balance} />
      ) : (
        <>
          <NutrientFields label={t('occasional.needs')} fields={form} />
          <SwitchField label={t('occasional.madeWithTool')} {...form.field('madeWithTool')} />
          <SoilFields form={form} />
        </>
      )}
      <DressingFields
        form={form}
        needs={
          isWorked
            ? (balance?.needs ?? null)
            : byNutrient((nutrient) => numberIn(shown[nutrient]) ?? '0')
        }
      />
      <AmmoniaMeasureFields {...form.field('measures')} />
      <MoreDetails
        title={t('plan.setting')}
        needed={form.hasErrorIn('rotation', 'waterSupply')}
        hasValues={holdsAny(form, 'rotation', 'waterSupply')}
      >
        <TextField
          label={t('plan.rotation')}
          hint={t('plan.rotationHint')}
          {...form.field('rotation')}
        />
        <TextField
          label={t('plan.waterSupply')}
          hint={t('plan.waterSupplyHint')}
          {...form.field('waterSupply')}
        />
      </MoreDetails>
      <ExemptionFields offered={exemptionsOffered(plots, shown)} {...form.field('exemptions')} />
    </RecordFrame>
  );
}

function AmmoniaMeasureFields({ value, onChange }: BoundField<PlanValues['measures']>): ReactNode {
  const { t } = useWords();
  return (
    <MoreDetails title={t('plan.measuresTitle')} hasValues={value.length > 0}>
      {(['organic', 'urea'] as const).map((group) => (
        <FieldFrame key={group} label={t(`plan.measureGroups.${group}`)}>
          <RowGroup>
            {ammoniaMeasures[group].map((measure) => (
              <Row
                key={measure}
                title={t(`plan.measures.${measure}`)}
                checked={value.includes(measure)}
                onPress={() => onChange(toggled(value, measure))}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      ))}
    </MoreDetails>
  );
}

function ExemptionFields({
  offered,
  value,
  onChange,
}: BoundField<ClosedPeriodExemption[]> & { offered: ClosedPeriodExemption[] }): ReactNode {
  const { t } = useWords();
  if (offered.length === 0) return null;
  return (
    <MoreDetails title={t('plan.exemptionsTitle')} hasValues={value.length > 0}>
      <FieldFrame label={t('plan.exemptionsLabel')} hint={t('plan.exemptionsHint')}>
        <RowGroup>
          {offered.map((exemption) => (
            <Row
              key={exemption}
              title={t(`plan.exemptions.${exemption}`)}
              checked={value.includes(exemption)}
              onPress={() => onChange(toggled(value, exemption))}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </MoreDetails>
  );
}
