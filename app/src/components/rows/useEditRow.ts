import { findCampaign, isClosedOn } from '@notebook/domain/farms/calendar';
import type { TableName } from '@notebook/domain/rows/tables';
import { useNavigation } from '@react-navigation/native';

import { useLocalData } from '../../database/localData';
import { leadingPartOf } from '../../database/openParts';
import { readCalendar } from '../../database/queries/campaigns';
import { readJob } from '../../database/queries/jobs';
import type { RowKey } from '../../database/versions';
import { useOpenRecordForm } from '../records/useOpenRecordForm';

type Place = RowKey & { farmId: string };
type OpenForm = () => void;

/** What opens a row's form, for a list that holds rows of any table. Null where it has none. */
export function useEditRow({ farmId, table, rowId }: Place): OpenForm | null {
  const { navigate } = useNavigation();
  const { db } = useLocalData();
  const openRecordForm = useOpenRecordForm();

  function editRecord(): void {
    const record = leadingPartOf(db, readJob(db, rowId)) ?? null;
    const isEditable = record !== null && !isClosedOn(readCalendar(db, farmId), record.date);
    // One that the server refused must be editable even so, to be moved out of a closed campaign.
    if (isEditable || record?.syncState === 'local')
      openRecordForm(record.type, { farmId, recordId: record.id });
    else navigate('RecordDetail', { recordId: rowId });
  }

  const isOpen = () => findCampaign(readCalendar(db, farmId), rowId)?.status === 'open';
  const forms: Record<TableName, OpenForm | null> = {
    records: editRecord,
    farms: () => navigate('FarmForm', { farmId }),
    plots: () => navigate('PlotForm', { farmId, plotId: rowId }),
    // A closed one is reopened in the list first.
    campaigns: () =>
      navigate(isOpen() ? 'CampaignForm' : 'CampaignList', { farmId, campaignId: rowId }),
    people: () => navigate('PersonForm', { farmId, personId: rowId }),
    machines: () => navigate('MachineForm', { farmId, machineId: rowId }),
    recipes: () => navigate('RecipeForm', { farmId, recipeId: rowId }),
    incidents: () => navigate('IncidentForm', { farmId, incidentId: rowId }),
    papers: () => navigate('PaperForm', { farmId, paperId: rowId }),
    purchases: () => navigate('PurchaseForm', { farmId, purchaseId: rowId }),
    stock_counts: () => navigate('StoreCountForm', { farmId, countId: rowId }),
    traps: () => navigate('TrapForm', { farmId, trapId: rowId }),
    messages: null,
    outlines: null,
    photos: null,
    plot_groups: null,
    read_markers: null,
    recommendations: null,
    signatures: null,
    trap_counts: null,
  };
  return forms[table];
}
