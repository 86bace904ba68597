import type { Finding, Gap, GapSubject } from '@notebook/domain/checks/findings';
import type { Plot } from '@notebook/domain/farms/plot';
import type { RecordType } from '@notebook/domain/records/record';
import type { TableName } from '@notebook/domain/rows/tables';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpenRecordForm } from '../../components/records/useOpenRecordForm';
import { useOpenRow } from '../../components/rows/useOpenRow';
import { useRow } from '../../database/useLiveQuery';
import { describeBreach } from '../../describe/describeBreach';
import { headlineOf } from '../../describe/headlineOf';
import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const tablesBySubject: Record<GapSubject, TableName> = {
  farm: 'farms',
  plot: 'plots',
  person: 'people',
  machine: 'machines',
  treatment: 'records',
  fertiliser: 'records',
  harvest: 'records',
};

/** The gaps that a new record fills, and not an edit. */
export const recordsThatFill: Partial<Record<Gap['detail'], RecordType>> = {
  fertiliserPlan: 'fertiliser-plan',
  irrigation: 'irrigation',
  soilAnalysis: 'analysis',
  residueAnalysis: 'analysis',
};

type Props = { farmId: string; finding: Finding; plots: Plot[] };

/** One tap opens the place where the finding is mended. */
export function FindingRow({ farmId, finding, plots }: Props): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const openRecordForm = useOpenRecordForm();
  const { editRow, viewRow } = useOpenRow();
  const { rowId } = finding;
  const table = finding.kind === 'gap' ? tablesBySubject[finding.subject] : finding.table;
  const row = useRow(table, rowId);
  if (row === null) return null;

  function open(): void {
    const place = { farmId, table, rowId };
    if (finding.kind !== 'gap') return viewRow(place);

    const recordType = recordsThatFill[finding.detail];
    if (recordType) openRecordForm(recordType, { farmId, plotIds: [rowId] });
    else if (finding.detail === 'technician') navigate('Advisors', { farmId });
    else editRow(place);
  }

  return (
    <Row {...headlineOf({ table, body: row }, words)} onPress={open}>
      {finding.kind !== 'gap' && (
        <Text kind="small">{describeBreach(finding, plots, words).text}</Text>
      )}
    </Row>
  );
}
