import type { Database } from '../../services/databases';

/** By farm: of one farm, or of all. Alerts count among the messages too. */
export function countUnread(
  db: Database,
  userId: string,
  farmId?: string,
): Map<string, { messages: number; alerts: number }> {
  void [db, userId, farmId];
  return new Map();
}
