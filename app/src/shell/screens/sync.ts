import { AdvisorsScreen } from '../../features/advisors/AdvisorsScreen';
import { DeleteFarmScreen } from '../../features/advisors/DeleteFarmScreen';
import { LinkFarmScreen } from '../../features/advisors/LinkFarmScreen';
import { ConflictScreen } from '../../features/sync/ConflictScreen';
import { NeedsAttentionScreen } from '../../features/sync/NeedsAttentionScreen';
import { RowHistoryScreen } from '../../features/sync/RowHistoryScreen';
import type { ScreensOf } from '../../routes/routes';
import type { SyncRoutes } from '../../routes/sync';

export const syncScreens: ScreensOf<SyncRoutes> = {
  Advisors: AdvisorsScreen,
  LinkFarm: LinkFarmScreen,
  DeleteFarm: DeleteFarmScreen,
  NeedsAttention: NeedsAttentionScreen,
  Conflict: ConflictScreen,
  RowHistory: RowHistoryScreen,
};
