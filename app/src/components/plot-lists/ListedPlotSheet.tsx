import type { Plot } from '@notebook/domain/farms/plot';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import type { PlannedRow, RowDecision } from '@notebook/domain/plot-lists/planImport';
import type { ReactNode } from 'react';

import {
  describePlannedRow,
  describeSowing,
  describeUntaken,
  describeUpdate,
} from '../../describe/listWords';
import { describePlotFacts } from '../../describe/plotChangeWords';
import { describePlanting } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { SelectField } from '../../ui/fields/SelectField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type Props = {
  planned: PlannedRow;
  plan: PlannedRow[];
  /** The farm's. */
  plots: Plot[];
  onDecide(decision: RowDecision): void;
  onClose(): void;
};

const noPlot = '';

/** Which plot a row is, and all that it will save. */
export function ListedPlotSheet({ planned, plan, plots, onDecide, onClose }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { row } = planned;
  const options = plotsFreeFor(planned, plan, plots).map((plot) => ({
    value: plot.id,
    label: plot.name,
    detail: joinParts(
      describePlanting(plot.plantings.at(-1) ?? plot.plantings[0], words),
      knownPartOf(plot.sigpacRef),
    ),
  }));
  const sowing = { label: t('plots.plantedOn'), value: row.from ? format.day(row.from) : '' };

  return (
    <Sheet
      title={row.name}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={onClose} />}
    >
      <Column padded gap="medium">
        <Text kind="small" tone="neutral">
          {t('plotImport.rowNumber', { row: row.row })}
        </Text>
        {options.length > 0 && (
          <SelectField
            label={t('plotImport.whichPlot')}
            options={[{ value: noPlot, label: t('plotImport.newPlot') }, ...options]}
            value={planned.kind === 'matched' ? planned.match.plot.id : noPlot}
            onChange={(id) => onDecide({ plotId: id === noPlot ? null : id, replaces: false })}
          />
        )}
        {planned.kind === 'waiting' && (
          <Notice
            tone="warning"
            title={t('plotImport.waiting')}
            text={describePlannedRow(planned, words).join('\n')}
          />
        )}
        {planned.kind === 'new' && (
          <>
            <Facts facts={[...describePlotFacts(planned.facts, words), sowing]} />
            {planned.laterSowings.map((later) => (
              <Text key={later.from}>{describeSowing(later, words)}</Text>
            ))}
          </>
        )}
        {planned.kind === 'matched' && <MatchDetails planned={planned} onDecide={onDecide} />}
      </Column>
    </Sheet>
  );
}

/** All but those that the user has given to another row. */
function plotsFreeFor(opened: PlannedRow, plan: PlannedRow[], plots: Plot[]): Plot[] {
  const taken = new Set(
    plan.flatMap((other) =>
      other !== opened && other.kind === 'matched' && other.match.by === 'user'
        ? other.match.plot.id
        : [],
    ),
  );
  return plots.filter(({ id }) => !taken.has(id));
}

type MatchProps = Pick<Props, 'onDecide'> & { planned: Extract<PlannedRow, { kind: 'matched' }> };

function MatchDetails({ planned, onDecide }: MatchProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const changes = describeUpdate(planned.update, words);
  const others = describeUntaken(planned, words);

  return (
    <>
      {changes.length > 0 ? (
        <Notice tone="good" title={t('plotImport.willChange')} text={changes.join('\n')} />
      ) : (
        <Text>{t('plotImport.noChange')}</Text>
      )}
      {others.length > 0 && <Notice title={t('plotImport.differs')} text={others.join('\n')} />}
      {(others.length > 0 || planned.replaces) && (
        <SwitchField
          label={t('plotImport.replaces')}
          hint={t('plotImport.replacesHint')}
          value={planned.replaces}
          onChange={(replaces) => onDecide({ replaces })}
        />
      )}
    </>
  );
}
