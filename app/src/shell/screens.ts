import type { ComponentType } from 'react';

import { AccessScreen } from '../features/access/AccessScreen';
import { DeleteFarmScreen } from '../features/access/DeleteFarmScreen';
import { HandOverScreen } from '../features/access/HandOverScreen';
import { LinkFarmScreen } from '../features/access/LinkFarmScreen';
import { CampaignFormScreen } from '../features/campaigns/CampaignFormScreen';
import { CampaignListScreen } from '../features/campaigns/CampaignListScreen';
import { CloseCampaignScreen } from '../features/campaigns/CloseCampaignScreen';
import { MyChangesScreen } from '../features/catalogue/MyChangesScreen';
import { ProductLookupScreen } from '../features/catalogue/ProductLookupScreen';
import { ProductScreen } from '../features/catalogue/ProductScreen';
import { ClientsScreen } from '../features/clients/ClientsScreen';
import { RemindClientsScreen } from '../features/clients/RemindClientsScreen';
import { CrewScreen } from '../features/crew/CrewScreen';
import { MachineFormScreen } from '../features/crew/MachineFormScreen';
import { PersonFormScreen } from '../features/crew/PersonFormScreen';
import { ExportManyScreen } from '../features/export/ExportManyScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { AuditPackScreen } from '../features/export/pack/AuditPackScreen';
import { LotsScreen } from '../features/export/trace/LotsScreen';
import { TraceScreen } from '../features/export/trace/TraceScreen';
import { FarmMapScreen } from '../features/farm-map/FarmMapScreen';
import { FarmFormScreen } from '../features/farms/FarmFormScreen';
import { HelpScreen } from '../features/help/HelpScreen';
import { RulesScreen } from '../features/help/RulesScreen';
import { SupportScreen } from '../features/help/SupportScreen';
import { TutorialScreen } from '../features/help/TutorialScreen';
import { IncidentFormScreen } from '../features/incidents/IncidentFormScreen';
import { IncidentScreen } from '../features/incidents/IncidentScreen';
import { BroadcastScreen } from '../features/messages/BroadcastScreen';
import { SentAlertsScreen } from '../features/messages/SentAlertsScreen';
import { MonitoringScreen } from '../features/monitoring/MonitoringScreen';
import { TrapFormScreen } from '../features/monitoring/TrapFormScreen';
import { TrapRoundScreen } from '../features/monitoring/TrapRoundScreen';
import { TrapScreen } from '../features/monitoring/TrapScreen';
import { NotebookCheckScreen } from '../features/notebook-check/NotebookCheckScreen';
import { PaperFormScreen } from '../features/papers/PaperFormScreen';
import { PaperScreen } from '../features/papers/PaperScreen';
import { PapersScreen } from '../features/papers/PapersScreen';
import { ClientImportScreen } from '../features/plot-import/clients/ClientImportScreen';
import { PlotImportScreen } from '../features/plot-import/PlotImportScreen';
import { AddFromMapScreen } from '../features/plot-map/AddFromMapScreen';
import { GetOutlinesScreen } from '../features/plot-map/GetOutlinesScreen';
import { PlotOnMapScreen } from '../features/plot-map/PlotOnMapScreen';
import { PlotPageScreen } from '../features/plot-page/PlotPageScreen';
import { ChangeCropScreen } from '../features/plots/ChangeCropScreen';
import { PlotEntryFormScreen } from '../features/plots/PlotEntryFormScreen';
import { PlotFormScreen } from '../features/plots/PlotFormScreen';
import { PlotHistoryScreen } from '../features/plots/PlotHistoryScreen';
import { PlotListScreen } from '../features/plots/PlotListScreen';
import { MyRecommendationsScreen } from '../features/recommendations/MyRecommendationsScreen';
import { RecommendationFarmsScreen } from '../features/recommendations/RecommendationFarmsScreen';
import { RecommendationScreen } from '../features/recommendations/RecommendationScreen';
import { RecommendationsScreen } from '../features/recommendations/RecommendationsScreen';
import { RecommendScreen } from '../features/recommendations/RecommendScreen';
import { SignTreatmentsScreen } from '../features/recommendations/SignTreatmentsScreen';
import { RecipeFormScreen } from '../features/records/fertigation/RecipeFormScreen';
import {
  FertiliserForManyScreen,
  WorkForManyScreen,
} from '../features/records/many/plainJobScreens';
import { RecordForManyScreen } from '../features/records/many/RecordForManyScreen';
import { RecordDetailScreen } from '../features/records/RecordDetailScreen';
import { RecordFormScreen } from '../features/records/RecordFormScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { ProfileScreen } from '../features/settings/ProfileScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { WelcomeScreen } from '../features/sign-in/WelcomeScreen';
import { PurchaseFormScreen } from '../features/store/PurchaseFormScreen';
import { PurchaseScreen } from '../features/store/PurchaseScreen';
import { PurchasesScreen } from '../features/store/PurchasesScreen';
import { ShoppingListScreen } from '../features/store/ShoppingListScreen';
import { StoreCountFormScreen } from '../features/store/StoreCountFormScreen';
import { StoreCountScreen } from '../features/store/StoreCountScreen';
import { StoreItemScreen } from '../features/store/StoreItemScreen';
import { StoreScreen } from '../features/store/StoreScreen';
import { ConflictScreen } from '../features/sync/ConflictScreen';
import { NeedsAttentionScreen } from '../features/sync/NeedsAttentionScreen';
import { RowHistoryScreen } from '../features/sync/RowHistoryScreen';
import { ShareClientsScreen } from '../features/teams/ShareClientsScreen';
import { TeamScreen } from '../features/teams/TeamScreen';
import { TreatmentForManyScreen } from '../features/treatments/many/TreatmentForManyScreen';
import { TreatmentScreen } from '../features/treatments/TreatmentScreen';
import { WorkListScreen } from '../features/work-list/WorkListScreen';
import type { Routes, ScreenPropsOf } from '../routes';
import { FarmHomeScreen } from './FarmHomeScreen';
import { FarmListScreen } from './FarmListScreen';
import { SettingsScreen } from './SettingsScreen';

export type Screens = { [Name in keyof Routes]: ComponentType<ScreenPropsOf<Name>> };

/** `AccountDeleted` erases the notebook, so an open one has no way to it. */
export const screens: Omit<Screens, 'AccountDeleted'> = {
  SignIn: SignInScreen,
  Welcome: WelcomeScreen,
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,

  FarmList: FarmListScreen,
  FarmHome: FarmHomeScreen,
  FarmForm: FarmFormScreen,
  DeleteFarm: DeleteFarmScreen,
  Team: TeamScreen,
  ShareClients: ShareClientsScreen,
  Access: AccessScreen,
  HandOver: HandOverScreen,
  LinkFarm: LinkFarmScreen,

  FarmMap: FarmMapScreen,
  PlotList: PlotListScreen,
  PlotPage: PlotPageScreen,
  PlotForm: PlotFormScreen,
  ChangeCrop: ChangeCropScreen,
  PlotHistory: PlotHistoryScreen,
  PlotEntryForm: PlotEntryFormScreen,
  PlotImport: PlotImportScreen,
  AddFromMap: AddFromMapScreen,
  GetOutlines: GetOutlinesScreen,
  PlotOnMap: PlotOnMapScreen,

  CampaignList: CampaignListScreen,
  CampaignForm: CampaignFormScreen,
  CloseCampaign: CloseCampaignScreen,

  Crew: CrewScreen,
  PersonForm: PersonFormScreen,
  MachineForm: MachineFormScreen,

  Store: StoreScreen,
  StoreItem: StoreItemScreen,
  Purchases: PurchasesScreen,
  Purchase: PurchaseScreen,
  PurchaseForm: PurchaseFormScreen,
  StoreCount: StoreCountScreen,
  StoreCountForm: StoreCountFormScreen,
  ShoppingList: ShoppingListScreen,

  Papers: PapersScreen,
  Paper: PaperScreen,
  PaperForm: PaperFormScreen,
  RecipeForm: RecipeFormScreen,

  RecordForm: RecordFormScreen,
  RecordDetail: RecordDetailScreen,
  Treatment: TreatmentScreen,

  RecordForMany: RecordForManyScreen,
  TreatmentForMany: TreatmentForManyScreen,
  FertiliserForMany: FertiliserForManyScreen,
  WorkForMany: WorkForManyScreen,

  Recommend: RecommendScreen,
  Recommendation: RecommendationScreen,
  Recommendations: RecommendationsScreen,
  MyRecommendations: MyRecommendationsScreen,
  RecommendationFarms: RecommendationFarmsScreen,
  SignTreatments: SignTreatmentsScreen,

  Incident: IncidentScreen,
  IncidentForm: IncidentFormScreen,
  Monitoring: MonitoringScreen,
  Trap: TrapScreen,
  TrapForm: TrapFormScreen,
  TrapRound: TrapRoundScreen,

  WorkList: WorkListScreen,
  Clients: ClientsScreen,
  RemindClients: RemindClientsScreen,
  ClientImport: ClientImportScreen,
  Broadcast: BroadcastScreen,
  SentAlerts: SentAlertsScreen,
  MyChanges: MyChangesScreen,
  ProductLookup: ProductLookupScreen,
  Product: ProductScreen,

  NotebookCheck: NotebookCheckScreen,
  Export: ExportScreen,
  ExportMany: ExportManyScreen,
  AuditPack: AuditPackScreen,
  Lots: LotsScreen,
  Trace: TraceScreen,

  NeedsAttention: NeedsAttentionScreen,
  Conflict: ConflictScreen,
  RowHistory: RowHistoryScreen,

  Help: HelpScreen,
  Tutorial: TutorialScreen,
  Support: SupportScreen,
  Rules: RulesScreen,
};
