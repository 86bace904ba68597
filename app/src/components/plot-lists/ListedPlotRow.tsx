import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import type { ReactNode } from 'react';

import { describePlannedRow } from '../../describe/listWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Tag } from '../../ui/Tag';
import { TickableRow } from './TickableRow';

type Props = { planned: PlannedRow; onTick(ticked: boolean): void; onOpen(): void };

/** A row of a list, with what it will save. */
export function ListedPlotRow({ planned, onTick, onOpen }: Props): ReactNode {
  const words = useWords();
  const { row, ticked } = planned;

  return (
    <TickableRow
      title={row.name}
      subtitle={describePlannedRow(planned, words).join('\n')}
      ticked={ticked}
      onTick={onTick}
      onOpen={onOpen}
    >
      <StateTag planned={planned} />
    </TickableRow>
  );
}

function StateTag({ planned }: Pick<Props, 'planned'>): ReactNode {
  const { t } = useWords();
  const { row, ticked } = planned;

  if (planned.kind === 'matched') {
    const { plot, by } = planned.match;
    const archived = plot.archived ? t('plots.archived') : '';
    // With the same name and area there is nothing to doubt.
    if (by === 'name' && row.areaHa !== planned.update.before.areaHa)
      return (
        <Tag
          icon="help-circle-outline"
          tone="warning"
          label={joinParts(t('plotImport.namesake'), archived)}
        />
      );
    const known = t(plot.name === row.name ? 'plotImport.known' : 'plotImport.knownAs', {
      name: plot.name,
    });
    return <Tag icon="link-variant" label={joinParts(known, archived)} />;
  }
  if (planned.kind === 'waiting' && ticked)
    return <Tag icon="help-circle-outline" tone="warning" label={t('plotImport.waiting')} />;
  return !row.isFarmland && <Tag icon="road-variant" label={t('plotImport.notFarmland')} />;
}
