import { plantingOn, plantingShape } from '@notebook/domain/farms/plot';
import { changesBetween } from '@notebook/domain/farms/plotChanges';
import type { PlotEdit } from '@notebook/domain/farms/plotEdits';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { plotIdsShape } from '@notebook/domain/records/envelope';
import { pick } from '@notebook/domain/values/pick';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { CropOrOther } from '../../components/crops/CropOrOther';
import { PlotsField } from '../../components/plots/PlotFields';
import { usePlotEditing } from '../../components/plots/usePlotEditing';
import { useLocalData } from '../../database/localData';
import type { AgreedPlotsEdit } from '../../database/plots/savePlots';
import { readCitedPlots } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { startingPlotIds } from '../../forms/startingPlotIds';
import { useDraft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { DayField } from '../../ui/fields/DayField';
import { TextField } from '../../ui/fields/TextField';
import { PlantingFields } from './PlantingFields';
import { blankFacts, withoutHiddenFacts } from './plotFacts';
import { usePlotSlips } from './usePlotSlips';

/** What each plot keeps through a rotation. With only one plot ticked, the form can change them too. */
const keptFacts = ['areaHa', 'irrigated', 'irrigationSystem', 'organic', 'cover'] as const;
const sharedFacts = ['crop', 'otherCropName', 'variety'] as const;

const oneShape = plantingShape.omit('cycleDay').merge({ plotIds: plotIdsShape });
const manyShape = oneShape.omit(...keptFacts);

type Shown = ValuesOf<typeof oneShape.infer>;

/** A kept fact is undefined until it is typed, and meanwhile is the plot's own on the day. */
type Values = typeof manyShape.infer & Partial<Shown>;

export function ChangeCropScreen({ route }: ScreenPropsOf<'ChangeCrop'>): ReactNode {
  const { farmId, plotId, sown } = route.params;
  const { t } = useWords();
  const { db } = useLocalData();
  const confirmSlips = usePlotSlips(farmId);
  const editing = usePlotEditing();
  const today = useToday();

  const [firstIds] = useState(() =>
    startingPlotIds(db, farmId, today, plotId ? [plotId] : undefined),
  );
  const draft = useDraft<Values>({
    title: t('plots.changeCrop'),
    farmId,
    subject: { table: 'plots', part: 'planting' },
    firstChoices: ['from', 'plotIds'],
    initial: { plotIds: firstIds, from: today, crop: '', otherCropName: '', variety: '', ...sown },
  });
  const { plotIds, from } = draft.values;
  const plots = useLiveQuery(readCitedPlots, [{ plotIds }]);
  const [only] = plots.length === 1 ? plots : [];

  const form = useDraftForm<Shown, AgreedPlotsEdit<PlotEdit & { kind: 'planting' }>>(
    { ...draft, values: withKeptFacts(draft.values, only ? plantingOn(only, from) : blankFacts) },
    {
      shape(values) {
        const parsed = (only ? oneShape : manyShape)({
          ...withoutHiddenFacts(values),
          plotIds: plots.map(({ id }) => id),
        });
        if (parsed instanceof type.errors) return parsed;

        const own = only && changesBetween(stateOn(only, from).facts, parsed);
        const changes = { ...own, ...pick(parsed, sharedFacts) };
        return { farmId, plotIds: parsed.plotIds, edit: { kind: 'planting', from, changes } };
      },
      async ask(request) {
        const isMeant =
          (await confirmSlips(request.edit.changes)) && (await editing.mayReplace(plots, from));
        return isMeant ? editing.agreeOn(request) : null;
      },
      save: (agreed) => editing.save(agreed),
    },
  );

  function choosePlots(chosen: string[]): void {
    form.update({
      plotIds: chosen,
      ...Object.fromEntries(keptFacts.map((name) => [name, undefined])),
    });
  }

  return (
    <FormScreen form={form}>
      <PlotsField farmId={farmId} day={from} {...form.field('plotIds')} onChange={choosePlots} />
      <DayField
        label={t('plots.plantedFrom')}
        hint={t('plots.plantedFromHint')}
        {...form.field('from')}
      />
      {only ? (
        <PlantingFields farmId={farmId} field={form.field} />
      ) : (
        <>
          <CropOrOther farmId={farmId} field={form.field} cropHint={t('plots.eachKeepsItsOwn')} />
          <TextField label={t('plots.variety')} {...form.field('variety')} />
        </>
      )}
      {editing.sheet}
    </FormScreen>
  );
}

function withKeptFacts(values: Values, planting: Pick<Shown, (typeof keptFacts)[number]>): Shown {
  const untyped = keptFacts.filter((name) => values[name] === undefined);
  return { ...values, ...pick(planting, untyped) };
}
