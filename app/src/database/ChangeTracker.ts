import type { Logger } from 'drizzle-orm';

type WriteScope = {
  /** The one farm that the writes are to. With null they may be to any. */
  farmId: string | null;
  /** The writer will call `announce` itself. */
  isQuiet?: boolean;
};

/** The count of writes when a table was last written: at all, and by farm, where null is any farm. */
type LastWrites = { latest: number; byFarm: Map<string | null, number> };

type Statement = { writtenTable: string | undefined; words: Set<string> };

/**
 * Knows which reads a write has outdated. As Drizzle's logger it sees every statement, so no query
 * has to list its tables, and no write can go unnoticed.
 */
export class ChangeTracker implements Logger {
  private readonly statements = new Map<string, Statement>();
  private readonly lastWrites = new Map<string, LastWrites>();
  private readonly listeners = new Set<() => void>();
  private writeCount = 0;
  private scope: WriteScope = { farmId: null };
  private statementsOfRead: Set<Statement> | null = null;
  private isAnnouncing = false;
  private holds = 0;
  private readonly afterHolds: (() => void)[] = [];

  logQuery(text: string): void {
    const statement = this.statements.get(text) ?? parseStatement(text);
    this.statements.set(text, statement);
    this.statementsOfRead?.add(statement);
    if (statement.writtenTable !== undefined) this.noteWrite(statement.writtenTable);
  }

  within<Result>(scope: WriteScope, write: () => Result): Result {
    const outer = this.scope;
    this.scope = scope;
    try {
      return write();
    } finally {
      this.scope = outer;
    }
  }

  /**
   * Wraps `read` so that it runs again only after a write to a table that it read. With a `farmId`,
   * writes to other farms do not count.
   */
  remember<Result>(farmId: string | null, read: () => Result): () => Result {
    let last: { result: Result; statements: Statement[]; readAt: number } | null = null;

    return () => {
      if (last && !this.isWrittenSince(last.readAt, farmId, last.statements)) return last.result;
      const statements = (this.statementsOfRead = new Set<Statement>());
      try {
        last = { result: read(), statements: [...statements], readAt: this.writeCount };
        return last.result;
      } finally {
        this.statementsOfRead = null;
      }
    };
  }

  /** Calls the listener after writes, until the function that it returns is called. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Listeners hear once the code that is running has ended, so a hundred saves redraw once. */
  announce(): void {
    if (this.isAnnouncing) return;
    this.isAnnouncing = true;
    queueMicrotask(() =>
      this.whenFree(() => {
        this.isAnnouncing = false;
        for (const listener of [...this.listeners]) listener();
      }),
    );
  }

  /** Keeps what follows a write waiting, for a long job, until the function that it returns is called. */
  hold(): () => void {
    this.holds += 1;
    return () => {
      this.holds -= 1;
      if (this.holds === 0) for (const follow of this.afterHolds.splice(0)) follow();
    };
  }

  /** Calls `follow` now, or once nothing holds. */
  whenFree(follow: () => void): void {
    if (this.holds === 0) follow();
    else this.afterHolds.push(follow);
  }

  private noteWrite(table: string): void {
    this.writeCount += 1;
    const byFarm = this.lastWrites.get(table)?.byFarm ?? new Map();
    byFarm.set(this.scope.farmId, this.writeCount);
    this.lastWrites.set(table, { latest: this.writeCount, byFarm });
    if (!this.scope.isQuiet) this.announce();
  }

  private isWrittenSince(readAt: number, farmId: string | null, statements: Statement[]): boolean {
    return [...this.lastWrites].some(([table, { latest, byFarm }]) => {
      const writtenAt =
        farmId === null ? latest : Math.max(byFarm.get(farmId) ?? 0, byFarm.get(null) ?? 0);
      return writtenAt > readAt && statements.some(({ words }) => words.has(table));
    });
  }
}

const writePattern = /\b(?:into|update(?:\s+or\s+\w+)?|delete\s+from)\s+"?(\w+)/i;

/** Any word may be a table. Taking a column for one costs only a needless read. */
function parseStatement(text: string): Statement {
  return { writtenTable: writePattern.exec(text)?.[1], words: new Set(text.match(/\w+/g)) };
}
