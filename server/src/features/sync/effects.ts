import { highestSeverity } from '@notebook/domain/incidents/incident';
import { stateOf } from '@notebook/domain/recommendations/recommendation';
import type { TableName } from '@notebook/domain/rows/tables';

import type { Access } from '../../http/access';
import type { Services } from '../../services';
import { alertOfDecline, alertOfSevereIncident } from '../alerts/followUpAlerts';
import { alertOfMessage, alertOfRecommendation } from '../alerts/queueAlerts';
import { trackPhotoFile } from '../photos/missingPhotos';
import type { Edit } from './rules/rule';

type EffectContext = { services: Services; access: Access };

type Effect<Table extends TableName> = (edit: Edit<Table>, context: EffectContext) => void;

// A replayed change's alerts went out when it was first applied.
const effectsByTable: { [Table in TableName]?: Effect<Table> } = {
  photos({ rowId, body, deleted }, { services, access }) {
    trackPhotoFile(services, { id: rowId, farmId: access.farm.id, body, deleted });
  },

  messages({ rowId, body, deleted, current, isReplay }, { services, access }) {
    const becomesAlert = body.isAlert && !current?.body.isAlert;
    if (becomesAlert && !deleted && !isReplay) alertOfMessage(services, access, rowId, body);
  },

  recommendations({ rowId, body, deleted, current, isReplay }, { services, access }) {
    const isNewAndOpen = current === null && stateOf(body, { hasTreatment: false }) === 'open';
    if (deleted || isReplay) return;

    if (isNewAndOpen) alertOfRecommendation(services, access, rowId, body);
    if (current && current.body.state !== 'declined' && body.state === 'declined')
      alertOfDecline(services, access, { ...current, body });
  },

  incidents({ rowId, body, deleted, current, isReplay }, { services, access }) {
    const becomesSevere =
      body.severity === highestSeverity && current?.body.severity !== highestSeverity;
    if (becomesSevere && body.status === 'open' && !deleted && !isReplay)
      alertOfSevereIncident(services, access, rowId, body);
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
