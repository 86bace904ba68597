import { firstOpenDay } from '@notebook/domain/farms/calendar';
import { isFirstSowingOpen } from '@notebook/domain/farms/closedPlots';
import { plantedOn, type Plot, type PlotBody } from '@notebook/domain/farms/plot';
import { changesBetween } from '@notebook/domain/farms/plotChanges';
import { datedChangesIn, type DetailsEdit } from '@notebook/domain/farms/plotEdits';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { type Day, dayShape } from '@notebook/domain/values/day';
import { pick } from '@notebook/domain/values/pick';
import { nameShape } from '@notebook/domain/values/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { usePlotEditing } from '../../components/plots/usePlotEditing';
import { useLocalData } from '../../database/localData';
import { hasRecords, readClosedCampaignsOf } from '../../database/plots/planPlotEdit';
import { readPlotVersion } from '../../database/plots/plotVersions';
import { saveOutline } from '../../database/plots/saveOutline';
import type { AgreedPlotsEdit } from '../../database/plots/savePlots';
import { readCalendar } from '../../database/queries/campaigns';
import { readOutlines } from '../../database/queries/outlines';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { describePlotChanges } from '../../describe/plotChangeWords';
import { FormScreen } from '../../forms/FormScreen';
import { useDraft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { ClosedCampaignsLine } from './ClosedCampaignsLine';
import { PlotFactFields } from './PlotFactFields';
import { factsShape, withoutHiddenFacts } from './plotFacts';
import { RemovePlotButton } from './RemovePlotButton';
import { SigpacFacts } from './SigpacFacts';
import { SigpacField } from './SigpacField';
import { fillableWhenSaved, type WithFill } from './sigpacFill';
import { usePlotSlips } from './usePlotSlips';
import { WhenSheet } from './WhenSheet';

const formShape = factsShape.merge({
  name: nameShape,
  firstPlantedOn: dayShape.or('null'),
  /** The day whose facts the form was opened on. */
  from: dayShape,
});

type Parsed = typeof formShape.infer;
type Values = ValuesOf<Parsed> & WithFill;

/** Edits the plot as it is today, or on the first open day after it. */
export function EditPlotForm({ plot }: { plot: Plot }): ReactNode {
  const { farmId, id: plotId, name, firstPlantedOn } = plot;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { db } = local;
  const navigation = useNavigation();
  const confirmSlips = usePlotSlips(farmId);
  const editing = usePlotEditing();
  const calendar = useFarmQuery(readCalendar, farmId);
  const closed = useFarmQuery(readClosedCampaignsOf, farmId, plotId);
  const openDay = firstOpenDay(calendar, useToday());

  const valuesOn = (from: Day) => ({
    ...stateOn(plot, from).facts,
    name,
    firstPlantedOn,
    from,
    fromSigpac: null,
  });
  const draft = useDraft<Values>({
    title: t('plots.edit'),
    farmId,
    subject: { table: 'plots', id: plotId },
    initial: valuesOn(openDay),
    together: [['sigpacRef', 'fromSigpac']],
    initialFor: ({ from }) => valuesOn(from),
  });
  const opened = useLiveQuery(readPlotVersion, plotId, draft.baseRevision) ?? plot;
  // A draft that has outlived its crop still edits that crop.
  const { from } = draft.values;
  const day = plantedOn(opened, from) === plantedOn(opened, openDay) ? openDay : from;

  /** A crop that was chosen here was meant as the next one, so it leaves the draft for that form. */
  function changeCrop(): void {
    const present = stateOn(opened, from).facts;
    const { crop, otherCropName, variety } = draft.values;
    const isOtherCrop = crop !== present.crop || otherCropName !== present.otherCropName;
    const sown = isOtherCrop
      ? { crop, otherCropName, variety: variety === present.variety ? '' : variety }
      : undefined;

    if (sown) draft.update(pick(present, ['crop', 'otherCropName', 'variety']));
    navigation.dispatch(StackActions.replace('ChangeCrop', { farmId, plotId, sown }));
  }

  /** A plot with no records has no past to keep. */
  async function askWhen(edit: DetailsEdit): Promise<{ from?: Day } | null> {
    const changes = describePlotChanges(
      stateOn(plot, day).facts,
      datedChangesIn(plot, edit),
      words,
    );
    if (changes.length === 0 || !hasRecords(db, plot)) return {};
    return editing.askInSheet((onAnswer) => (
      <WhenSheet changes={changes} day={day} onAnswer={onAnswer} />
    ));
  }

  /** An outline that still draws the plot, such as one from the user's own file, is kept. */
  function saveNewOutline(): void {
    if (draft.values.fromSigpac === null) return;
    const { sigpacRef, outline: geometry } = draft.values.fromSigpac;
    if (geometry && !readOutlines(db, [{ id: plotId, sigpacRef }]).has(plotId))
      saveOutline(local, farmId, { plotId, sigpacRef, geometry });
  }

  const form = useDraftForm<Values, AgreedPlotsEdit<DetailsEdit>>(draft, {
    shape(values) {
      const parsed = formShape(withoutHiddenFacts(values));
      if (parsed instanceof type.errors) return parsed;
      return { farmId, plotIds: [plotId], edit: editBetween(opened, parsed, day) };
    },
    async ask(request) {
      const typed = { id: plotId, name: request.edit.name, ...request.edit.changes };
      if (!(await confirmSlips(typed))) return null;

      const when = await askWhen(request.edit);
      return when && editing.agreeOn({ ...request, edit: { ...request.edit, ...when } });
    },
    save(agreed, baseRevision) {
      editing.save(agreed, baseRevision);
      saveNewOutline();
    },
  });
  const mayDateCrop = isFirstSowingOpen(plot, closed) && plantedOn(plot, day) === firstPlantedOn;

  return (
    <FormScreen form={form}>
      <TextField label={t('plots.name')} {...form.field('name')} />
      <Button icon="autorenew" label={t('plots.changeCrop')} onPress={changeCrop} />
      <ClosedCampaignsLine closed={closed} day={day} />
      <PlotFactFields
        farmId={farmId}
        form={form}
        cropHint={t('plots.correctionHint')}
        plantedOn={mayDateCrop ? form.optional('firstPlantedOn') : undefined}
      >
        <SigpacField farmId={farmId} {...form.field('sigpacRef')} />
        <SigpacFacts
          form={form}
          fillable={fillableWhenSaved}
          savedRef={stateOn(opened, from).facts.sigpacRef}
        />
      </PlotFactFields>
      <RemovePlotButton plot={plot} day={openDay} finish={form.finish} />
      {editing.sheet}
    </FormScreen>
  );
}

/** Only what the user changed, so that an old form does not undo what was saved since. */
function editBetween(opened: PlotBody, parsed: Parsed, day: Day): DetailsEdit {
  const { name, firstPlantedOn, from } = parsed;
  return {
    kind: 'details',
    day,
    changes: changesBetween(stateOn(opened, from).facts, parsed),
    name: name === opened.name ? undefined : name,
    firstPlantedOn: firstPlantedOn === opened.firstPlantedOn ? undefined : firstPlantedOn,
  };
}
