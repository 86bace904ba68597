const plentyOfBytes = 8_000_000_000;
const plentyOfPages = 1_000_000;

/** SQLite then refuses whatever needs a new page, such as a text of some thousand characters. */
export function fillDatabase({ $client: sqlite }) {
  sqlite.exec('VACUUM');
  sqlite.pragma('max_page_count = 1');
}

export function createTestDisk() {
  return { freeBytes: jest.fn(() => plentyOfBytes) };
}

/** Fills a signed-in phone. It answers with the function that makes room again. */
export function fillPhone(phone, { failingTables } = {}) {
  const db = phone.databases.open(`notebook-${phone.user.id}.db`);
  fillDatabase(db);
  phone.disk.freeBytes.mockReturnValue(0);
  const setItem = jest.spyOn(phone.preferences, 'setItem').mockImplementation(() => {
    throw new Error('Error code 13: database or disk is full');
  });

  // On a phone even the smallest write needs room, in the write-ahead log. Here triggers see to it.
  const sqlite = db.$client;
  const tables = sqlite
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck();
  const triggers = (failingTables ?? tables.all()).flatMap((table) =>
    ['INSERT', 'UPDATE', 'DELETE'].map((event) => {
      sqlite.exec(`CREATE TEMP TRIGGER ${table}_${event} AFTER ${event} ON ${table} BEGIN
        INSERT INTO seen_changes (key) VALUES (hex(randomblob(50000))); END`);
      return `${table}_${event}`;
    }),
  );

  return function makeRoom() {
    for (const trigger of triggers) sqlite.exec(`DROP TRIGGER ${trigger}`);
    sqlite.pragma(`max_page_count = ${plentyOfPages}`);
    phone.disk.freeBytes.mockReturnValue(plentyOfBytes);
    setItem.mockRestore();
  };
}
