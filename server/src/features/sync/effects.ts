import type { TableName } from '@notebook/domain/rows/tables';

import type { Access } from '../../http/access';
import type { Services } from '../../services';
import { alertOfMessage, alertOfRecommendation } from '../alerts/queueAlerts';
import { trackPhotoFile } from '../photos/missingPhotos';
import type { Edit } from './rules/rule';

type EffectContext = {
  services: Services;
  access: Access;
  /** The row was applied once before, and a restore lost it. Its alerts went out then. */
  isReplay: boolean;
};

type Effect<Table extends TableName> = (edit: Edit<Table>, context: EffectContext) => void;

const effectsByTable: { [Table in TableName]?: Effect<Table> } = {
  photos({ rowId, body, deleted }, { services, access }) {
    trackPhotoFile(services, { id: rowId, farmId: access.farm.id, body, deleted });
  },

  messages({ rowId, body, deleted, current }, { services, access, isReplay }) {
    const becomesAlert = body.isAlert && !current?.body.isAlert;
    if (becomesAlert && !deleted && !isReplay) alertOfMessage(services, access, rowId, body);
  },

  recommendations({ rowId, body, deleted, current }, { services, access, isReplay }) {
    const isNewAndOpen = current === null && body.state === 'open';
    if (isNewAndOpen && !deleted && !isReplay) alertOfRecommendation(services, access, rowId, body);
  },
};

/** What else an applied change sets off. It runs in the change's own transaction. */
export function runEffect<Table extends TableName>(
  table: Table,
  edit: Edit<Table>,
  context: EffectContext,
): void {
  effectsByTable[table]?.(edit, context);
}
