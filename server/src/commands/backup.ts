import { backUp } from '../features/backup/backUp';
import { readBackupArguments } from './backupArguments';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { dataDir, folder } = readBackupArguments('backup');
  console.log(`Backing up ${dataDir}`);
  await backUp(dataDir, folder);
  console.log(`The database, photos and catalogue are in ${folder}`);
});
