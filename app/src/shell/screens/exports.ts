import { ExportManyScreen } from '../../features/export/ExportManyScreen';
import { ExportScreen } from '../../features/export/ExportScreen';
import type { ExportRoutes } from '../../routes/exports';
import type { ScreensOf } from '../../routes/routes';

export const exportScreens: ScreensOf<ExportRoutes> = {
  Export: ExportScreen,
  ExportMany: ExportManyScreen,
};
