import type { Finding } from '@notebook/domain/checks/findings';
import { fertiliserKinds } from '@notebook/domain/records/fertiliser';
import { efficacies, justifications } from '@notebook/domain/records/treatment';
import { type ReactNode, useState } from 'react';

import { MachineField, PersonField } from '../../components/crew/CrewFields';
import { useOpenRecordForm } from '../../components/records/useOpenRecordForm';
import { useLocalData } from '../../database/localData';
import { readRow } from '../../database/readRows';
import { updateRow } from '../../database/saveRow';
import { inTransaction } from '../../database/transaction';
import { useSaveOnce } from '../../forms/useSaveOnce';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { recordsThatFill } from './FindingRow';

/** The details that are one field of a record, and often the same for many. */
const sharedDetails = [
  'efficacy',
  'justification',
  'kind',
  'applicatorId',
  'operatorId',
  'machineId',
] as const;
type SharedDetail = (typeof sharedDetails)[number];

export function FixAllButton({
  farmId,
  findings,
}: {
  farmId: string;
  findings: Finding[];
}): ReactNode {
  const { t } = useWords();
  const openRecordForm = useOpenRecordForm();
  const [isOpen, setOpen] = useState(false);
  const [first, second] = findings;
  if (first?.kind !== 'gap' || second === undefined) return null;

  const rowIds = findings.map(({ rowId }) => rowId);
  const detail = sharedDetails.find((shared) => shared === first.detail);
  const recordType = recordsThatFill[first.detail];
  if (!detail && !recordType) return null;

  return (
    <>
      <Button
        kind="plain"
        icon="check-all"
        label={t('checks.fixAll')}
        onPress={() =>
          recordType ? openRecordForm(recordType, { farmId, plotIds: rowIds }) : setOpen(true)
        }
      />
      {isOpen && detail && (
        <FixAllSheet
          farmId={farmId}
          detail={detail}
          recordIds={rowIds}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type SheetProps = { farmId: string; detail: SharedDetail; recordIds: string[]; onClose(): void };

function FixAllSheet({ farmId, detail, recordIds, onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const [value, onChange] = useState<string | null>(null);

  function applyToAll(): boolean {
    inTransaction(local.db, () => {
      for (const record of recordIds.flatMap((id) => readRow(local.db, 'records', id) ?? [])) {
        updateRow(local, 'records', record, { [detail]: value });
      }
    });
    onClose();
    return true;
  }

  return (
    <Sheet title={t('checks.fixAll')} onClose={onClose}>
      <Column padded>
        <AnswerField farmId={farmId} detail={detail} value={value} onChange={onChange} />
        <Button
          kind="main"
          label={t('checks.applyToAll', { total: recordIds.length })}
          disabled={value === null}
          onPress={() => saveOnce(applyToAll)}
        />
      </Column>
    </Sheet>
  );
}

function AnswerField({
  farmId,
  detail,
  ...field
}: BoundField<string | null> & { farmId: string; detail: SharedDetail }): ReactNode {
  const { t } = useWords();

  switch (detail) {
    case 'applicatorId':
      return <PersonField farmId={farmId} {...field} />;
    case 'operatorId':
      return <PersonField farmId={farmId} label={t('recordFields.operator')} {...field} />;
    case 'machineId':
      return <MachineField farmId={farmId} {...field} />;
    case 'efficacy':
      return (
        <ChoiceField<string>
          label={t('terms.efficacy')}
          options={optionsOf(efficacies, (value) => t(`terms.efficacies.${value}`))}
          {...field}
        />
      );
    case 'justification':
      return (
        <ChoiceField<string>
          label={t('terms.justification')}
          options={optionsOf(justifications, (value) => t(`terms.justifications.${value}`))}
          {...field}
        />
      );
    case 'kind':
      return (
        <ChoiceField<string>
          label={t('recordFields.kind')}
          options={optionsOf(fertiliserKinds, (value) => t(`recordFields.kinds.${value}`))}
          {...field}
        />
      );
  }
}
