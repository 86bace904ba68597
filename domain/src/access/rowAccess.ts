import type { Role } from '../farms/member';
import type { Paper, PaperKind } from '../papers/paper';
import type { TableName } from '../rows/tables';
import { can } from './can';

export type Editor = { userId: string; role: Role | null };

/** What members say to each other, and how far each has read. */
export const conversationTables = ['messages', 'read_markers'] as const satisfies TableName[];

export function isOfConversation(table: TableName): boolean {
  return conversationTables.some((name) => name === table);
}

/** Whether someone may edit or delete all of these rows. With none, whether they may add one. */
export function mayChange(
  { userId, role }: Editor,
  table: TableName,
  rows: readonly { authorId: string }[],
): boolean {
  return can(role, `write:${table}`, {
    isOwnRow: rows.every(({ authorId }) => authorId === userId),
    isNewRow: rows.length === 0,
  });
}

/** Whoever sprays may be asked for these. */
const fieldPaperKinds: PaperKind[] = ['label', 'inspection'];

/** Whether someone may see a paper's pictures and PDFs. Every member sees that it is there. */
export function mayOpenPaper(
  { userId, role }: Editor,
  { kind, authorId }: Pick<Paper, 'kind' | 'authorId'>,
): boolean {
  const action = fieldPaperKinds.includes(kind) ? 'open-field-paper' : 'open-paper';
  return can(role, action, { isOwnRow: authorId === userId });
}
