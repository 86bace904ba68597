// What people did and saw, to say what the farm must end up with. It imports nothing of the app.

/** Each save writes a text of its own, which tells the versions of a row apart. */
const textOf = {
  farms: ({ name }) => name,
  plots: ({ name }) => name,
  people: ({ name }) => name,
  machines: ({ name }) => name,
  campaigns: ({ status }) => status,
  records: ({ notes }) => notes,
  messages: ({ text }) => text,
  recommendations: ({ reason, declinedBecause }) => declinedBecause || reason,
  signatures: ({ signer }) => signer.name,
};

/** Undefined for any row but a job's part. */
export const jobNameOf = (body) => (body.type === 'fertiliser' ? body.supplier : undefined);

export const contentsOf = (parts) =>
  parts
    .map(({ product, notes }) => `${product} of ${notes}`)
    .sort()
    .join(', ');

/** Names a version of a row, be it a save, an unsent change or an entry of a log. */
export function markOf({ table, rowId, body, deleted }) {
  if (table === 'photos') return deleted ? removalMark(body.sha256) : photoMark(body.sha256);
  return `${table} ${jobNameOf(body ?? {}) ?? rowId} ${deleted ? 'deleted' : textOf[table](body)}`;
}

const photoMark = (sha256) => `photo ${sha256}`;
const removalMark = (sha256) => `removal of photo ${sha256}`;
export const fileMark = (sha256) => `file ${sha256}`;

export class Ledger {
  saves = [];
  /** What somebody discarded, and what nothing could bring back. */
  writtenOff = new Set();
  /** Those with a change that outlived its phone's copy of the versions before it. */
  rowsCutOff = new Set();
  /** The versions that lost a conflict on some phone. */
  private overruled = new Set();
  /** For each version, those that somebody had before their eyes and gave up for it. */
  private replaced = new Map();
  private accepted = new Set();
  private confirmed = [];
  private dropped = new Set();

  /**
   * `seen` is the row as its form showed it, which a save `revives` if it was a deleted one.
   * A record's save has `photos`: shown, added and removed.
   */
  noteSave(save) {
    const mark = markOf(save);
    this.saves.push({ ...save, mark });
    if (save.seen)
      this.noteReplaced(mark, markOf({ ...save, body: save.seen, deleted: save.revives }));
  }

  /** `seen` are the parts that the phone showed before, and `contents` those that it shows now. */
  noteJobSave({ name, notes, deleted, seen, contents }) {
    const save = { table: 'records', rowId: name, body: { notes }, deleted };
    const mark = markOf(save);
    this.saves.push({ ...save, mark, contents, seen: { revision: contentsOf(seen) } });
    for (const earlier of this.versionsOfJob(name, seen)) this.noteReplaced(mark, earlier);
  }

  jobNames() {
    return [...new Set(this.saves.filter((save) => 'contents' in save).map(({ rowId }) => rowId))];
  }

  /** The saves that left a job with exactly those parts. A mixture has none. */
  versionsOfJob(name, parts) {
    return this.savesOf(name)
      .filter(({ contents }) => contents === contentsOf(parts))
      .map(({ mark }) => mark);
  }

  noteChoice(chosen, other) {
    this.noteReplaced(chosen, other);
    this.overruled.add(other);
  }

  /** A change holds the whole row, so the unsent versions that led to it go with it. */
  writeOff(mark, stillHeld) {
    this.writtenOff.add(mark);
    for (const earlier of this.pastOf([mark]))
      if (!stillHeld.includes(earlier)) this.writtenOff.add(earlier);
  }

  noteAccepted(entries, files) {
    for (const mark of [...entries.map(markOf), ...files.map(fileMark)]) this.accepted.add(mark);
  }

  /** The server applied these changes, and their phones have heard so. */
  noteConfirmed(entries) {
    this.confirmed.push(...entries);
  }

  /** Keeping a version over another is a new change, which is judged afresh. */
  wasConfirmed({ revision, baseRevision }) {
    return this.confirmed.some(
      (entry) => entry.revision === revision && entry.baseRevision === baseRevision,
    );
  }

  /** An unlinked advisor's phone rightly drops its copy of what the server has accepted. */
  noteCopyDropped(unsentChanges) {
    this.dropped = new Set(this.accepted);
    for (const { rowId, body } of unsentChanges) this.rowsCutOff.add(jobNameOf(body) ?? rowId);
  }

  /** Nothing can bring back what a backup lacks, once its last copy has been dropped. */
  noteStillHeld(marks) {
    for (const mark of this.dropped) if (!marks.includes(mark)) this.writeOff(mark, marks);
  }

  savesOf(rowId) {
    return this.saves.filter((save) => save.rowId === rowId);
  }

  /** Whether two saves were made on one version of the row, so that neither saw the other. */
  hasForked(rowId) {
    const bases = this.savesOf(rowId).map(({ seen }) => seen?.revision);
    return new Set(bases).size < bases.length;
  }

  /** The saves that are not among these versions, and that nobody knowingly gave up. */
  missingFrom(finalMarks) {
    const covered = this.pastOf(finalMarks);
    return this.saves
      .filter((save) => !this.declinesWithdrawn(save))
      .map(({ mark }) => mark)
      .filter((mark) => !covered.has(mark) && !this.writtenOff.has(mark));
  }

  /**
   * A record that ends on that version owes the photos that it showed, but for any removed from it
   * later, and those that another version added and nobody removed. Those that it removed are gone.
   */
  photosOf(mark) {
    const { rowId, photos } = this.saves.find((save) => save.mark === mark);
    const edits = this.savesOf(rowId).filter(({ deleted }) => !deleted);
    const removedBy = (some) => some.flatMap((edit) => edit.photos.removed);
    const without = (all, some) => all.filter((sha256) => !some.includes(sha256));

    const later = edits.filter((edit) => this.pastOf([edit.mark]).has(mark));
    const added = edits.flatMap((edit) => edit.photos.added);
    const owed = [...without(photos.shown, removedBy(later)), ...without(added, removedBy(edits))];
    const hasLostOnce = this.overruled.has(mark) || this.writtenOff.has(mark);
    const gone = hasLostOnce ? [] : photos.removed;
    return {
      owed: owed.filter((sha256) => !this.writtenOff.has(photoMark(sha256))),
      gone: gone.filter((sha256) => !this.writtenOff.has(removalMark(sha256))),
    };
  }

  /** A withdrawal outweighs a decline, and nobody is asked. */
  private declinesWithdrawn({ rowId, body, deleted }) {
    const isDecline = !deleted && body.state === 'declined';
    return isDecline && this.savesOf(rowId).some((save) => save.deleted);
  }

  /** Those versions, and all that they replaced, at any remove. */
  private pastOf(marks) {
    const past = new Set(marks);
    for (const mark of past) this.replaced.get(mark)?.forEach((earlier) => past.add(earlier));
    return past;
  }

  private noteReplaced(mark, earlier) {
    this.replaced.set(mark, [...(this.replaced.get(mark) ?? []), earlier]);
  }
}
