import { FarmListScreen } from '../FarmListScreen';
import { FarmHomeScreen } from '../FarmHomeScreen';
import { FarmFormScreen } from '../../features/farms/FarmFormScreen';
import { PlotListScreen } from '../../features/plots/PlotListScreen';
import { PlotFormScreen } from '../../features/plots/PlotFormScreen';
import { ChangeCropScreen } from '../../features/plots/ChangeCropScreen';
import { PlotImportScreen } from '../../features/plot-import/PlotImportScreen';
import { CampaignListScreen } from '../../features/campaigns/CampaignListScreen';
import { CampaignFormScreen } from '../../features/campaigns/CampaignFormScreen';
import { CloseCampaignScreen } from '../../features/campaigns/CloseCampaignScreen';
import { CrewScreen } from '../../features/crew/CrewScreen';
import { PersonFormScreen } from '../../features/crew/PersonFormScreen';
import { MachineFormScreen } from '../../features/crew/MachineFormScreen';
import { SignInScreen } from '../../features/sign-in/SignInScreen';
import { WelcomeScreen } from '../../features/sign-in/WelcomeScreen';
import { SettingsScreen } from '../SettingsScreen';
import { ProfileScreen } from '../../features/settings/ProfileScreen';
import { DeleteAccountScreen } from '../../features/settings/DeleteAccountScreen';
import type { FarmRoutes } from '../../routes/farms';
import type { ScreensOf } from '../../routes/routes';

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
