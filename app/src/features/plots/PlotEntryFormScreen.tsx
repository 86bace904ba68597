import { isFirstSowingOpen } from '@notebook/domain/farms/closedPlots';
import type { Plot } from '@notebook/domain/farms/plot';
import { changesBetween } from '@notebook/domain/farms/plotChanges';
import type { PlotEdit } from '@notebook/domain/farms/plotEdits';
import { entryOn } from '@notebook/domain/farms/plotHistory';
import { type Day, dayShape } from '@notebook/domain/values/day';
import { isWithin } from '@notebook/domain/values/period';
import { useNavigation } from '@react-navigation/native';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { usePlotEditing } from '../../components/plots/usePlotEditing';
import { readClosedCampaignsOf } from '../../database/plots/planPlotEdit';
import { readPlotVersion } from '../../database/plots/plotVersions';
import type { AgreedPlotsEdit } from '../../database/plots/savePlots';
import { useFarmQuery, useLiveQuery, useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useAttempt } from '../../forms/useAttempt';
import { useDraft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { ClosedCampaignsLine } from './ClosedCampaignsLine';
import { PlotFactFields } from './PlotFactFields';
import { factsShape, withoutHiddenFacts } from './plotFacts';
import { SigpacField } from './SigpacField';
import { usePlotSlips } from './usePlotSlips';

const formShape = factsShape.merge({ start: dayShape.or('null') });

type Values = ValuesOf<typeof formShape.infer>;

/** Corrects, re-dates or removes one planting or dated change. What came before it stays as it is. */
export function PlotEntryFormScreen({ route }: ScreenPropsOf<'PlotEntryForm'>): ReactNode {
  const plot = useRow('plots', route.params.plotId);
  return plot ? <EntryForm plot={plot} day={route.params.day} /> : <GoneScreen />;
}

function EntryForm({ plot, day }: { plot: Plot; day: Day }): ReactNode {
  const { farmId } = plot;
  const place = { farmId, plotIds: [plot.id] };
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const attempt = useAttempt();
  const confirmSlips = usePlotSlips(farmId);
  const editing = usePlotEditing();

  const latest = entryOn(plot, day);
  const draft = useDraft<Values>({
    title: latest.isPlanting ? t('plotHistory.editPlanting') : t('plotHistory.editChange'),
    farmId,
    subject: { table: 'plots', id: plot.id, part: day },
    initial: { ...latest.facts, start: latest.start },
  });
  const entry = entryOn(useLiveQuery(readPlotVersion, plot.id, draft.baseRevision) ?? plot, day);
  const isFirst = entry.before === null;
  const closed = useFarmQuery(readClosedCampaignsOf, farmId, plot.id).filter(
    ({ end }) => isFirst || entry.from <= end,
  );
  const isStartOpen = isFirst
    ? isFirstSowingOpen(plot, closed)
    : !closed.some((year) => isWithin(year, entry.from));
  const removeLabel = entry.isPlanting
    ? t('plotHistory.removePlanting')
    : t('plotHistory.removeChange');

  const form = useDraftForm<Values, AgreedPlotsEdit<PlotEdit & { kind: 'entry' }>>(draft, {
    shape(values) {
      const parsed = formShape(withoutHiddenFacts(values));
      if (parsed instanceof type.errors) return parsed;

      const start = parsed.start === entry.start ? undefined : parsed.start;
      return {
        ...place,
        edit: { kind: 'entry', day, start, changes: changesBetween(entry.facts, parsed) },
      };
    },
    ask: async (request) =>
      (await confirmSlips(request.edit.changes)) ? editing.agreeOn(request) : null,
    save: editing.save,
  });

  async function remove(): Promise<void> {
    const text = t('plotHistory.removeText', { day: format.day(entry.from) });
    if (!(await confirm({ title: plot.name, text, agreeLabel: removeLabel, danger: true }))) return;

    const agreed = await editing.agreeOn({ ...place, edit: { kind: 'removal', from: entry.from } });
    if (agreed === null) return;

    form.finish(() => editing.save(agreed, form.baseRevision));
    navigation.goBack();
  }

  return (
    <FormScreen form={form}>
      <Text kind="title">{plot.name}</Text>
      <ClosedCampaignsLine closed={closed} day={day} />
      {isStartOpen && isFirst && (
        <DayField
          label={t('plots.plantedOn')}
          hint={t('plots.plantedOnHint')}
          {...form.optional('start')}
        />
      )}
      {isStartOpen && !isFirst && (
        <DayField label={t('plotHistory.start')} {...form.field('start')} />
      )}
      <PlotFactFields farmId={farmId} form={form}>
        <SigpacField farmId={farmId} {...form.field('sigpacRef')} />
      </PlotFactFields>
      {isStartOpen && !isFirst && (
        <Button kind="plain" danger label={removeLabel} onPress={() => attempt(remove)} />
      )}
      {editing.sheet}
    </FormScreen>
  );
}
