import { MyChangesScreen } from '../../features/catalogue/MyChangesScreen';
import { HelpScreen } from '../../features/help/HelpScreen';
import { RulesScreen } from '../../features/help/RulesScreen';
import { SupportScreen } from '../../features/help/SupportScreen';
import { TutorialScreen } from '../../features/help/TutorialScreen';
import type { CatalogueRoutes } from '../../routes/catalogue';
import type { ScreensOf } from '../../routes/routes';

export const catalogueScreens: ScreensOf<CatalogueRoutes> = {
  Help: HelpScreen,
  Tutorial: TutorialScreen,
  Support: SupportScreen,
  Rules: RulesScreen,
  MyChanges: MyChangesScreen,
};
