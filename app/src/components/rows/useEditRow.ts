import { isClosedOn } from '@notebook/domain/farms/calendar';
import type { TableName } from '@notebook/domain/rows/tables';
import { useNavigation } from '@react-navigation/native';

import { useLocalData } from '../../database/localData';
import { leadingPartOf } from '../../database/openParts';
import { readCalendar } from '../../database/queries/campaigns';
import { readJob } from '../../database/queries/jobs';
import type { RowKey } from '../../database/versions';
import { useOpenRecordForm } from '../records/useOpenRecordForm';

type Place = RowKey & { farmId: string };

/** Opens a row's form, for a list that holds rows of any table. */
export function useEditRow(): (place: Place) => void {
  const { navigate } = useNavigation();
  const { db } = useLocalData();
  const openRecordForm = useOpenRecordForm();

  function editRecord({ farmId, rowId: recordId }: Place): void {
    const record = leadingPartOf(db, readJob(db, recordId)) ?? null;
    const isEditable = record !== null && !isClosedOn(readCalendar(db, farmId), record.date);
    // One that the server refused must be editable even so, to be moved out of a closed campaign.
    if (isEditable || record?.syncState === 'local')
      openRecordForm(record.type, { farmId, recordId: record.id });
    else navigate('RecordDetail', { recordId });
  }

  return (place) => {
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
  };
}
