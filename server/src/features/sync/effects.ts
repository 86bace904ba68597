import type { TableName } from '@notebook/domain/rows/tables';

import type { Services } from '../../services';
import type { Access } from '../farms/access';
import { trackPhotoFile } from '../photos/missingPhotos';
import type { Edit } from './rules/rule';

type EffectContext = { services: Services; access: Access; isReplay: boolean };
type Effect<Table extends TableName> = (edit: Edit<Table>, context: EffectContext) => void;

const effectsByTable: { [Table in TableName]?: Effect<Table> } = {
  photos({ rowId, body, deleted }, { services, access }) {
    trackPhotoFile(services, { id: rowId, farmId: access.farm.id, body, deleted });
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
