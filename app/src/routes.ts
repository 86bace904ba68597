import type { RecordType } from '@notebook/domain/records/record';
import type { TableName } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const tutorialIds = [
  'first-farm',
  'treatment',
  'incidents-and-traps',
  'offline',
  'advisor',
  'export',
] as const;
export type TutorialId = (typeof tutorialIds)[number];

type InFarm = { farmId: string };
type InCampaign = { farmId: string; campaignId: string };

export type RecordFormParameters = InFarm & {
  /** The plots that a new record starts on. */
  plotIds?: string[];
  /** The record to edit. */
  recordId?: string;
  /** The record that a new one copies. */
  repeatOf?: string;
  details?: boolean;
};

/** The tabs inside Farm home. */
export type FarmTabRoutes = {
  Records: undefined;
  Incidents: undefined;
  Messages: InFarm;
  Farm: undefined;
};

/**
 * Every screen's name and parameters. Features know each other only through these.
 * `details` opens a form with "More details" unfolded.
 */
export type Routes = {
  SignIn: undefined;
  Welcome: undefined;
  AccountDeleted: undefined;
  Settings: undefined;
  Profile: undefined;
  DeleteAccount: undefined;

  FarmList: undefined;
  FarmHome: InFarm & { campaignId?: string; screen?: keyof FarmTabRoutes };
  FarmForm: { farmId?: string; details?: boolean };
  DeleteFarm: InFarm;
  Advisors: InFarm;
  LinkFarm: undefined;

  PlotList: InCampaign;
  PlotPage: InFarm & { plotId: string; campaignId?: string };
  /** A new plot, like an imported one, starts in `campaignId`, or else in today's campaign. */
  PlotForm: InFarm & { plotId?: string; campaignId?: string; details?: boolean };
  /** `plotId` is the plot that starts ticked, and `sown` what its own form had been given. */
  ChangeCrop: InFarm & {
    plotId?: string;
    sown?: Record<'crop' | 'otherCropName' | 'variety', string>;
  };
  PlotHistory: InFarm & { plotId: string };
  /** The planting or dated change that holds on `day`. */
  PlotEntryForm: InFarm & { plotId: string; day: Day };
  PlotImport: InFarm & { campaignId?: string };

  CampaignList: InCampaign;
  CampaignForm: InFarm & { campaignId?: string };
  CloseCampaign: InCampaign;

  Crew: InFarm;
  PersonForm: InFarm & { personId?: string };
  MachineForm: InFarm & { machineId?: string };

  RecordForm: RecordFormParameters & { type: Exclude<RecordType, 'treatment'> };
  RecordDetail: { recordId: string };
  Treatment: RecordFormParameters & {
    incidentId?: string;
    recommendationId?: string;
    /** Opens that recommendation on its first dose. */
    adjusts?: boolean;
    /** Starts with a product from outside the catalogue. */
    outside?: boolean;
  };

  /** With no farm, it recommends to every client that grows a crop. */
  Recommend: { farmId?: string };
  Recommendation: { recommendationId: string };
  Recommendations: InFarm;
  SignTreatments: { farmId?: string };

  Incident: { incidentId: string };
  /** `trapId` starts the incident from that trap's latest count. */
  IncidentForm: InFarm & { incidentId?: string; trapId?: string };
  Monitoring: InFarm;
  Trap: { trapId: string };
  TrapForm: InFarm & { trapId?: string };
  /** Counts every standing trap, or only that one. */
  TrapRound: InFarm & { trapId?: string };

  WorkList: undefined;
  Broadcast: undefined;
  SentAlerts: undefined;
  MyChanges: undefined;

  NotebookCheck: InCampaign;
  Export: InCampaign;
  ExportMany: undefined;

  NeedsAttention: undefined;
  Conflict: { revision: string };
  RowHistory: InFarm & { table: TableName; rowId: string };

  Help: undefined;
  Tutorial: { tutorialId: TutorialId };
  Support: undefined;
  Rules: undefined;
};

export type ScreenPropsOf<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

// Gives `useNavigation` our routes, in the way that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
