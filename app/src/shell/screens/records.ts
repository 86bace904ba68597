import { PlotPageScreen } from '../../features/plot-page/PlotPageScreen';
import { RecordDetailScreen } from '../../features/records/RecordDetailScreen';
import { RecordFormScreen } from '../../features/records/RecordFormScreen';
import type { RecordRoutes } from '../../routes/records';
import type { ScreensOf } from '../../routes/routes';

export const recordScreens: ScreensOf<RecordRoutes> = {
  RecordForm: RecordFormScreen,
  RecordDetail: RecordDetailScreen,
  PlotPage: PlotPageScreen,
};
