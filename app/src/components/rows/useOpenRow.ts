import { isClosedOn } from '@notebook/domain/farms/calendar';
import type { TableName } from '@notebook/domain/rows/tables';
import { useNavigation } from '@react-navigation/native';

import { useLocalData } from '../../database/localData';
import { mayWrite } from '../../database/mayWrite';
import { leadingPartOf } from '../../database/openParts';
import { readCalendar } from '../../database/queries/campaigns';
import { readJob } from '../../database/queries/jobs';
import type { RowKey } from '../../database/versions';
import { useOpenRecordForm } from '../records/useOpenRecordForm';

type Place = RowKey & { farmId: string };

/** For lists that hold rows of any table. */
export function useOpenRow(): { viewRow(place: Place): void; editRow(place: Place): void } {
  const { navigate } = useNavigation();
  const local = useLocalData();
  const { db } = local;
  const openRecordForm = useOpenRecordForm();

  function viewRow(place: Place): void {
    const { farmId, table, rowId } = place;
    if (table === 'records') navigate('RecordDetail', { recordId: rowId });
    else if (table === 'plots') navigate('PlotPage', { farmId, plotId: rowId });
    else if (table === 'papers') navigate('Paper', { farmId, paperId: rowId });
    else if (table === 'purchases') navigate('Purchase', { purchaseId: rowId });
    else if (mayWrite(local, farmId, table, rowId)) editRow(place);
    else navigate('FarmHome', { farmId });
  }

  function editRecord({ farmId, rowId: recordId }: Place): void {
    const record = leadingPartOf(db, readJob(db, recordId)) ?? null;
    const isEditable = record !== null && !isClosedOn(readCalendar(db, farmId), record.date);
    // One that the server refused must be editable even so, to be moved out of a closed campaign.
    if (isEditable || record?.syncState === 'local')
      openRecordForm(record.type, { farmId, recordId: record.id });
    else navigate('RecordDetail', { recordId });
  }

  function editRow(place: Place): void {
    const { farmId, table, rowId } = place;
    const forms: Partial<Record<TableName, () => void>> = {
      records: () => editRecord(place),
      farms: () => navigate('FarmForm', { farmId }),
      plots: () => navigate('PlotForm', { farmId, plotId: rowId }),
      people: () => navigate('PersonForm', { farmId, personId: rowId }),
      machines: () => navigate('MachineForm', { farmId, machineId: rowId }),
      incidents: () => navigate('IncidentForm', { farmId, incidentId: rowId }),
      papers: () => navigate('PaperForm', { farmId, paperId: rowId }),
      purchases: () => navigate('PurchaseForm', { farmId, purchaseId: rowId }),
      stock_counts: () => navigate('StoreCountForm', { farmId, countId: rowId }),
      traps: () => navigate('TrapForm', { farmId, trapId: rowId }),
    };
    const open = forms[table] ?? (() => navigate('FarmHome', { farmId }));
    open();
  }

  return { viewRow, editRow };
}
