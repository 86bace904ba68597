import { CampaignFormScreen } from '../../features/campaigns/CampaignFormScreen';
import { CampaignListScreen } from '../../features/campaigns/CampaignListScreen';
import { CloseCampaignScreen } from '../../features/campaigns/CloseCampaignScreen';
import { CrewScreen } from '../../features/crew/CrewScreen';
import { MachineFormScreen } from '../../features/crew/MachineFormScreen';
import { PersonFormScreen } from '../../features/crew/PersonFormScreen';
import { FarmFormScreen } from '../../features/farms/FarmFormScreen';
import { PlotImportScreen } from '../../features/plot-import/PlotImportScreen';
import { ChangeCropScreen } from '../../features/plots/ChangeCropScreen';
import { PlotFormScreen } from '../../features/plots/PlotFormScreen';
import { PlotListScreen } from '../../features/plots/PlotListScreen';
import { DeleteAccountScreen } from '../../features/settings/DeleteAccountScreen';
import { ProfileScreen } from '../../features/settings/ProfileScreen';
import { SignInScreen } from '../../features/sign-in/SignInScreen';
import { WelcomeScreen } from '../../features/sign-in/WelcomeScreen';
import type { FarmRoutes } from '../../routes/farms';
import type { ScreensOf } from '../../routes/routes';
import { FarmHomeScreen } from '../FarmHomeScreen';
import { FarmListScreen } from '../FarmListScreen';
import { SettingsScreen } from '../SettingsScreen';

export const farmScreens: ScreensOf<FarmRoutes> = {
  FarmList: FarmListScreen,
  FarmHome: FarmHomeScreen,
  FarmForm: FarmFormScreen,
  PlotList: PlotListScreen,
  PlotForm: PlotFormScreen,
  ChangeCrop: ChangeCropScreen,
  PlotImport: PlotImportScreen,
  CampaignList: CampaignListScreen,
  CampaignForm: CampaignFormScreen,
  CloseCampaign: CloseCampaignScreen,
  Crew: CrewScreen,
  PersonForm: PersonFormScreen,
  MachineForm: MachineFormScreen,
  SignIn: SignInScreen,
  Welcome: WelcomeScreen,
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
};
