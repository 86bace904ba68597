import { AdvisorsScreen } from '../../features/advisors/AdvisorsScreen';
import { LinkFarmScreen } from '../../features/advisors/LinkFarmScreen';
import { DeleteFarmScreen } from '../../features/advisors/DeleteFarmScreen';
import { NeedsAttentionScreen } from '../../features/sync/NeedsAttentionScreen';
import { ConflictScreen } from '../../features/sync/ConflictScreen';
import { RowHistoryScreen } from '../../features/sync/RowHistoryScreen';
import type { SyncRoutes } from '../../routes/sync';
import type { ScreensOf } from '../../routes/routes';

export const syncScreens: ScreensOf<SyncRoutes> = {
  Advisors: AdvisorsScreen,
  LinkFarm: LinkFarmScreen,
  DeleteFarm: DeleteFarmScreen,
  NeedsAttention: NeedsAttentionScreen,
  Conflict: ConflictScreen,
  RowHistory: RowHistoryScreen,
};
