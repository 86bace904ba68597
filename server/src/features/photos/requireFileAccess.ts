import { can } from '@notebook/domain/access/can';
import { mayOpenPaper } from '@notebook/domain/access/rowAccess';
import { isPhotoShown } from '@notebook/domain/photos/photo';

import type { Database } from '../../database/openDatabase';
import { findMember } from '../../database/queries/members';
import { findRow, photosNaming, type StoredRow } from '../../database/queries/rows';
import type { Access } from '../../http/access';
import { ApiError } from '../../http/errors';

type PhotoRow = StoredRow<'photos'>;

export function requireFileAccess(db: Database, access: Access, sha256: string): void {
  const { farm, user, role } = access;
  const naming = photosNaming(db, farm.id, sha256);
  // A removed photo's file stays until the farm is purged, since a conflict can bring it back.
  const shown = naming.filter(
    ({ id, body, deleted }) =>
      !deleted && isPhotoShown(id, findRow(db, body.subjectTable, body.subjectId)),
  );
  if (shown.length === 0)
    throw new ApiError('not-found', 'No photo row of this farm names that file.');

  function isOpen({ body }: PhotoRow): boolean {
    const paper = body.subjectTable === 'papers' && findRow(db, 'papers', body.subjectId);
    if (!paper) return true;
    return mayOpenPaper({ userId: user.id, role }, { ...paper.body, authorId: paper.authorId });
  }
  if (naming.every(isOpen)) return;

  // Every member receives each file's hash, so a row opens it only if its author could already.
  const isTrusted = ({ authorId }: PhotoRow) =>
    can(findMember(db, farm.id, authorId)?.role ?? null, 'open-paper');
  if (!shown.some((row) => isOpen(row) && isTrusted(row)))
    throw new ApiError('owner-only', "Your role may not open other people's papers.");
}
