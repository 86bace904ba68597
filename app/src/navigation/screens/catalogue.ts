import { HelpScreen } from '../../features/help/HelpScreen';
import type { CatalogueRoutes } from '../../routes/catalogue';
import type { ScreensOf } from '../../routes/routes';

export const catalogueScreens: ScreensOf<CatalogueRoutes> = {
  Help: HelpScreen,
};
