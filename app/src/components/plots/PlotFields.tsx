import { areaOn, plantingOn } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import { hasOutlines } from '../../database/queries/outlines';
import { readPlotGroups } from '../../database/queries/plotGroups';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describePlanting, namePlots } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField, ManyChoicesField } from '../../ui/fields/ChoiceField';
import type { FieldProps, PickProps } from '../../ui/fields/FieldFrame';
import { PickBox } from '../../ui/fields/PickBox';
import { SelectField } from '../../ui/fields/SelectField';
import { Column, Wrap } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { PlotChecklist } from './PlotChecklist';
import { PlotIAmInChip } from './PlotIAmInChip';
import { PlotOutline } from './PlotOutline';
import { PlotSetChips } from './PlotSetChips';
import { mostAsChips, setsOfGroups, withPlot } from './plotSets';
import { usePlotChoices } from './usePlotChoices';

type Place = { farmId: string; day: Day };

export function PlotsField({
  farmId,
  day,
  ...field
}: Omit<FieldProps<string[]>, 'label'> & Place): ReactNode {
  const words = useWords();
  const [isOpen, setOpen] = useState(false);
  const plots = usePlotChoices(farmId, day, field.value);
  const groups = useFarmQuery(readPlotGroups, farmId);
  const chosen = plots.filter((plot) => field.value.includes(plot.id));
  const label = words.t('terms.plots');
  const isMapped = useFarmQuery(hasOutlines, farmId);
  const here = isMapped && plots.length > 1 && (
    <PlotIAmInChip
      farmId={farmId}
      plots={plots}
      day={day}
      onPick={(id) => field.onChange(withPlot(field.value, id))}
    />
  );

  if (plots.length <= mostAsChips) {
    return (
      <Column gap="small">
        <ManyChoicesField
          {...field}
          label={label}
          options={plots.map((plot) => ({
            value: plot.id,
            label: plot.name,
            picture: isMapped && <PlotOutline plot={plot} day={day} size="chip" />,
          }))}
        />
        <PlotSetChips
          sets={setsOfGroups(groups, plots, words)}
          value={field.value}
          onChange={field.onChange}
          start={here}
        />
      </Column>
    );
  }

  const summary = `${namePlots(chosen, words)} · ${words.format.rounded(areaOn(chosen, day), 'ha')}`;
  return (
    <Column gap="small">
      <PickBox
        label={label}
        fieldName={field.fieldName}
        error={field.error}
        icon="chevron-down"
        text={chosen.length > 0 ? summary : null}
        onPress={() => setOpen(true)}
      />
      {here && !isOpen && <Wrap>{here}</Wrap>}
      {isOpen && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <PlotChecklist
            farmId={farmId}
            plots={plots}
            day={day}
            value={field.value}
            onChange={field.onChange}
          />
          <Column padded>
            <Button kind="main" label={words.t('common.done')} onPress={() => setOpen(false)} />
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

export function PlotField({
  farmId,
  day,
  ...field
}: Omit<PickProps<string>, 'label'> & Place): ReactNode {
  const words = useWords();
  const plots = usePlotChoices(farmId, day, [field.value]);
  const isMapped = useFarmQuery(hasOutlines, farmId);
  const isFew = plots.length <= mostAsChips;
  const options = plots.map((plot) => ({
    value: plot.id,
    label: plot.name,
    detail: describePlanting(plantingOn(plot, day), words),
    picture: isMapped && <PlotOutline plot={plot} day={day} size={isFew ? 'chip' : 'row'} />,
  }));
  const Field = isFew ? ChoiceField : SelectField;

  return (
    <Column gap="small">
      <Field {...field} label={words.t('terms.plot')} options={options} />
      {isMapped && plots.length > 1 && (
        <Wrap>
          <PlotIAmInChip farmId={farmId} plots={plots} day={day} onPick={field.onChange} />
        </Wrap>
      )}
    </Column>
  );
}
