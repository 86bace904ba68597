/** Each save writes notes of its own, so they tell the versions of a record apart. */
export function markOf({ id, rowId = id, body, deleted }) {
  return `${rowId} ${deleted ? 'deleted' : body.notes}`;
}

/** What users did, kept apart from the code under test, to say what the farm must end up with. */
export function createLedger() {
  const saved = new Set();
  const settled = new Set();
  const handedIn = new Set();

  return {
    saved,
    noteSave: (mark) => saved.add(mark),
    /** Someone had that version before their eyes, and chose another. */
    noteReplaced: (mark) => settled.add(mark),
    /** The server holds these, so a phone that loses access rightly drops its copy. */
    noteHandedIn: (marks) => marks.forEach((mark) => handedIn.add(mark)),
    /** Nothing can bring back what a backup lacks and no phone holds any more. */
    noteRestore(stillHeld) {
      for (const mark of handedIn) if (!stillHeld.includes(mark)) settled.add(mark);
    },
    owed: () => [...saved].filter((mark) => !settled.has(mark)),
  };
}
