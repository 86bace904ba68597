import Sqlite from 'better-sqlite3';

export function isSoundSnapshot(path: string): boolean {
  const connection = new Sqlite(path, { readonly: true });
  const ask = (pragma: string) => connection.pragma(pragma, { simple: true });

  try {
    // SQLite takes a file of no bytes for a sound, empty database.
    return ask('page_count') !== 0 && ask('quick_check') === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}
