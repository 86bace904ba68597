import type { TableName } from '@notebook/domain/rows/tables';

import {
  onlyAdvisorsSign,
  onlyItsAdvisorRecommends,
  ownerSignsAsOwner,
  roleMayChange,
  roleMayChangeJob,
  roleMayChangeSubject,
} from './authorship';
import {
  keepsClosedCampaigns,
  roleMayClose,
  roleMayReopen,
  roleMaySetDates,
} from './closedCampaigns';
import { hasItsPlotsId, hasItsYearsId, isOwnMarker, isTheFarmsOwnRow } from './identity';
import type { Edit, EditContext, Refusal, Rule } from './rule';

/** Doses, limits and intervals are not here: forms block those, and what happened must sync. */
const rulesByTable: { [Table in TableName]: Rule<Table>[] } = {
  farms: [isTheFarmsOwnRow],
  plots: [],
  outlines: [hasItsPlotsId],
  campaigns: [hasItsYearsId, roleMayReopen, roleMayClose, roleMaySetDates],
  plot_groups: [],
  recipes: [],
  people: [],
  machines: [],
  records: [roleMayChangeJob],
  photos: [roleMayChangeSubject],
  incidents: [],
  traps: [],
  trap_counts: [],
  messages: [],
  read_markers: [isOwnMarker],
  recommendations: [onlyItsAdvisorRecommends, ownerSignsAsOwner],
  signatures: [onlyAdvisorsSign, ownerSignsAsOwner],
  purchases: [],
  stock_counts: [],
  papers: [],
};

export function checkRules<Table extends TableName>(
  table: Table,
  edit: Edit<Table>,
  context: EditContext,
): Refusal | null {
  const roleRefusal = roleMayChange(table, edit.current, context);
  if (roleRefusal !== null) return roleRefusal;

  for (const rule of rulesByTable[table]) {
    const refusal = rule(edit, context);
    if (refusal !== null) return refusal;
  }
  return keepsClosedCampaigns(table, edit, context);
}
