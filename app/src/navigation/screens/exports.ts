import { ExportScreen } from '../../features/export/ExportScreen';
import { ExportManyScreen } from '../../features/export/ExportManyScreen';
import type { ExportRoutes } from '../../routes/exports';
import type { ScreensOf } from '../../routes/routes';

export const exportScreens: ScreensOf<ExportRoutes> = {
  Export: ExportScreen,
  ExportMany: ExportManyScreen,
};
