import type { Growing } from '@notebook/domain/catalogue/offers';
import type { PaperSubject } from '@notebook/domain/papers/paper';
import type { AnalysisBody } from '@notebook/domain/records/analysis';
import type { RecordType } from '@notebook/domain/records/record';
import type { TableName } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const tutorialIds = [
  'first-farm',
  'map',
  'treatment',
  'incidents-and-traps',
  'offline',
  'advisor',
  'export',
] as const;
export type TutorialId = (typeof tutorialIds)[number];

type InFarm = { farmId: string };
type InCampaign = { farmId: string; campaignId: string };

/** A field that a form scrolls to and marks with `note`. `line` is its product's place in a mix. */
export type WantedField = { name: string; note: string; line?: number };
export type Wanting = { wanted?: WantedField[] };

export type RecordPreset = { date: Day } & Partial<Pick<AnalysisBody, 'material' | 'kind'>>;

export type RecordFormParameters = InFarm &
  Wanting & {
    /** The plots that a new record starts on. */
    plotIds?: string[];
    /** What else it starts with, in place of today and blanks. */
    preset?: RecordPreset;
    /** The record to edit. */
    recordId?: string;
    /** The record that a new one copies. */
    repeatOf?: string;
    /** That record is a harvest, and the new one is the next ticket of its day. */
    isFurtherTicket?: boolean;
  };

/** The incident or the trap on whose plot and pest a recommendation starts. */
export type Sighting = { incidentId?: string; trapId?: string };

export type ClientFilter = 'silent' | 'expiring' | 'incomplete' | 'breaching';

/** The tabs inside Farm home. */
export type FarmTabRoutes = {
  Records: undefined;
  Incidents: undefined;
  Messages: InFarm;
  Farm: undefined;
};

/** Every screen's name and parameters. Features know each other only through these. */
export type Routes = {
  SignIn: undefined;
  Welcome: undefined;
  AccountDeleted: undefined;
  Settings: undefined;
  Profile: undefined;
  DeleteAccount: undefined;

  FarmList: undefined;
  FarmHome: InFarm & { campaignId?: string; screen?: keyof FarmTabRoutes };
  FarmForm: Wanting & { farmId?: string };
  DeleteFarm: InFarm;
  Team: undefined;
  ShareClients: undefined;
  Access: InFarm;
  HandOver: InFarm;
  LinkFarm: undefined;

  FarmMap: InCampaign;
  PlotList: InCampaign;
  PlotPage: InFarm & { plotId: string; campaignId?: string };
  /** A new plot, like an imported one, starts in `campaignId`, or else in today's campaign. */
  PlotForm: InFarm & { plotId?: string; campaignId?: string };
  /** `plotId` is the plot that starts ticked, and `sown` what its own form had been given. */
  ChangeCrop: InFarm & {
    plotId?: string;
    sown?: Record<'crop' | 'otherCropName' | 'variety', string>;
  };
  PlotHistory: InFarm & { plotId: string };
  /** The planting or dated change that holds on `day`. */
  PlotEntryForm: InFarm & Wanting & { plotId: string; day: Day };
  PlotImport: InFarm & { campaignId?: string };
  AddFromMap: InFarm & { campaignId?: string };
  /** For that plot, or else for all that have no outline. */
  GetOutlines: InFarm & { plotId?: string };
  PlotOnMap: InFarm & { plotId: string };

  CampaignList: InCampaign;
  CampaignForm: InFarm & { campaignId?: string };
  CloseCampaign: InCampaign;

  Crew: InFarm;
  PersonForm: InFarm & Wanting & { personId?: string };
  MachineForm: InFarm & Wanting & { machineId?: string };

  Store: InFarm;
  StoreItem: InFarm & { itemKey: string };
  Purchases: InFarm;
  Purchase: { purchaseId: string };
  /** A new one starts with the store's item `itemKey`. */
  PurchaseForm: InFarm & { purchaseId?: string; itemKey?: string };
  /** Counts the whole store, or only that item. */
  StoreCount: InFarm & { itemKey?: string };
  StoreCountForm: InFarm & { countId: string };
  ShoppingList: InFarm;

  Papers: InCampaign;
  Paper: InFarm & { paperId: string };
  /** A new one starts on `subject`, or else on `date`. `labelOf` is a product of that treatment. */
  PaperForm: InFarm & { paperId?: string; subject?: PaperSubject; labelOf?: string; date?: Day };

  RecordForm: RecordFormParameters & { type: Exclude<RecordType, 'treatment'> | 'fertigation' };
  RecipeForm: InFarm & { recipeId?: string };
  RecordDetail: { recordId: string };
  Treatment: RecordFormParameters & {
    incidentId?: string;
    recommendationId?: string;
    /** Opens that recommendation on its first dose. */
    adjusts?: boolean;
    /** Starts with a product from outside the catalogue. */
    outside?: boolean;
  };

  RecordForMany: undefined;
  TreatmentForMany: undefined;
  FertiliserForMany: undefined;
  WorkForMany: undefined;

  /** With no farm, it recommends to every client that grows a crop. */
  Recommend: Sighting & { farmId?: string };
  Recommendation: { recommendationId: string };
  Recommendations: InFarm;
  MyRecommendations: undefined;
  /** Any one of its copies stands for them all. */
  RecommendationFarms: { recommendationId: string };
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
  Clients: { filter?: ClientFilter };
  RemindClients: { farmIds: string[] };
  ClientImport: undefined;
  Broadcast: undefined;
  SentAlerts: undefined;
  MyChanges: undefined;

  /** With a plot, it starts on that plot's crop and counts its applications. */
  ProductLookup: { farmId?: string; plotId?: string };
  /** `name` is the trade name that it was found by. */
  Product: Routes['ProductLookup'] & { regNo: string; name: string; growing: Growing | null };

  /** `forSiex` lists all that the SIEX file lacks, and nothing else. */
  NotebookCheck: InCampaign & { forSiex?: boolean };
  Export: InCampaign;
  ExportMany: undefined;
  /** With a harvest, it starts on that one's lot. */
  AuditPack: InCampaign & { harvestId?: string };
  Lots: InFarm;
  Trace: InFarm & { harvestId: string };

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
