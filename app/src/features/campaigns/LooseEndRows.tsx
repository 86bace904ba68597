import { cropName } from '@notebook/domain/crops/crops';
import type { FieldRecord } from '@notebook/domain/records/record';
import { efficacies } from '@notebook/domain/records/treatment';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { readCitedPlots } from '../../database/queries/farms';
import { updateRow } from '../../database/saveRow';
import { useLiveQuery, useRow } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** A treatment with no efficacy, which is chosen in a sheet. */
export function UnratedRow({ recordId }: { recordId: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const attempt = useAttempt();
  const record = useRow('records', recordId);
  const [isOpen, setOpen] = useState(false);
  if (record === null) return null;

  const summary = summaryOfRecord(record, words);
  const rate = (efficacy: (typeof efficacies)[number]) => {
    setOpen(false);
    void attempt(() => updateRow(local, 'records', record, { efficacy }));
  };

  return (
    <>
      <TreatmentRow record={record} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={summary} onClose={() => setOpen(false)}>
          <Column padded>
            <ChoiceField
              label={t('terms.efficacy')}
              options={optionsOf(efficacies, (value) => t(`terms.efficacies.${value}`))}
              value={null}
              onChange={rate}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function TreatmentRow({
  record,
  onPress,
}: {
  record: FieldRecord;
  onPress(): void;
}): ReactNode {
  const words = useWords();
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: record.plotIds }]);
  const crop = record.type === 'treatment' ? cropName(record.crop, words.language) : '';
  return (
    <Row
      title={summaryOfRecord(record, words)}
      subtitle={joinParts(words.format.day(record.date), namePlots(plots, words), crop)}
      onPress={onPress}
    />
  );
}
