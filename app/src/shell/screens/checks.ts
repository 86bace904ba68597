import { NotebookCheckScreen } from '../../features/notebook-check/NotebookCheckScreen';
import { WorkListScreen } from '../../features/work-list/WorkListScreen';
import type { CheckRoutes } from '../../routes/checks';
import type { ScreensOf } from '../../routes/routes';

export const checkScreens: ScreensOf<CheckRoutes> = {
  NotebookCheck: NotebookCheckScreen,
  WorkList: WorkListScreen,
};
