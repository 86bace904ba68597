import { readMigrationFiles } from 'drizzle-orm/migrator';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const [name] = process.argv.slice(2);
if (name === undefined) throw new Error('Name the change: npm run migrations -- NAME');

for (const folder of ['app/src/database', 'server/src/database']) {
  const options = [`--schema=${folder}/tables`, `--out=${folder}/migrations`, `--name=${name}`];
  execFileSync('drizzle-kit', ['generate', '--dialect=sqlite', ...options], { stdio: 'inherit' });
}

// Metro cannot import `.sql`, so the phone gets its migrations as JSON.
const migrations = readMigrationFiles({ migrationsFolder: 'app/src/database/migrations' });
const statements = migrations.map((migration) => migration.sql.map((text) => text.trim()));
writeFileSync('app/src/database/migrations.json', `${JSON.stringify(statements, null, 2)}\n`);
