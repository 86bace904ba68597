import type { PlotGroup } from '@notebook/domain/farms/plotGroup';
import { type ReactNode, useState } from 'react';

import { PlotGroupSheet } from '../../components/plots/PlotGroupSheet';
import { readPlotGroups } from '../../database/queries/plotGroups';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Chip } from '../../ui/Chip';
import { Wrap } from '../../ui/layout';

/** The farm's groups, each to change or remove, and a way to make another. */
export function PlotGroups({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const groups = useFarmQuery(readPlotGroups, farmId);
  const [open, setOpen] = useState<{ group?: PlotGroup } | null>(null);

  return (
    <Wrap>
      {groups.map((group) => (
        <Chip
          key={group.id}
          icon="pencil-outline"
          label={group.name}
          onPress={() => setOpen({ group })}
        />
      ))}
      <Chip icon="plus" label={t('plotGroups.add')} onPress={() => setOpen({})} />
      {open && (
        <PlotGroupSheet
          farmId={farmId}
          day={today}
          group={open.group}
          onClose={() => setOpen(null)}
        />
      )}
    </Wrap>
  );
}
