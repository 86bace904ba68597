import { plotIdsIn } from '@notebook/domain/records/envelope';
import type { Parts } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import { efficacies, justifications, type TreatmentBody } from '@notebook/domain/records/treatment';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { readRow } from '../../database/readRows';
import { updateRow } from '../../database/saveRow';
import { inTransaction } from '../../database/transaction';
import { useLiveQuery } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfParts } from '../../describe/summaryOfRecord';
import { nameTreatedCrops } from '../../describe/treatmentWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

type Props = { parts: Parts<FieldRecord> };

type Outcome = Pick<TreatmentBody, 'efficacy' | 'justification'>;

/** A job's treatments with no efficacy or no reason, which is chosen for them all in a sheet. */
export function OutcomeRow({ parts, lacks }: Props & { lacks: keyof Outcome }): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const attempt = useAttempt();
  const [isOpen, setOpen] = useState(false);

  const summary = summaryOfParts(parts, words);
  const fill = (outcome: Partial<Outcome>) => {
    setOpen(false);
    void attempt(() =>
      inTransaction(local.db, () => {
        for (const { id } of parts) {
          // Saving one part also writes its job's first.
          const part = readRow(local.db, 'records', id);
          if (part !== null) updateRow(local, 'records', part, outcome);
        }
      }),
    );
  };

  return (
    <>
      <TreatmentRow parts={parts} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={summary} onClose={() => setOpen(false)}>
          <Column padded>
            {lacks === 'efficacy' ? (
              <ChoiceField
                label={t('terms.efficacy')}
                options={optionsOf(efficacies, (value) => t(`terms.efficacies.${value}`))}
                value={null}
                onChange={(efficacy) => fill({ efficacy })}
              />
            ) : (
              <ChoiceField
                label={t('terms.justification')}
                options={optionsOf(justifications, (value) => t(`terms.justifications.${value}`))}
                value={null}
                onChange={(justification) => fill({ justification })}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function TreatmentRow({ parts, onPress }: Props & { onPress(): void }): ReactNode {
  const words = useWords();
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: plotIdsIn(parts) }]);
  return (
    <Row
      title={summaryOfParts(parts, words)}
      subtitle={joinParts(
        words.format.day(parts[0].date),
        namePlots(plots, words),
        nameTreatedCrops(parts, words),
      )}
      onPress={onPress}
    />
  );
}
