import { restore } from '../features/backup/restore';
import { readBackupArguments } from './backupArguments';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { dataDir, folder } = readBackupArguments('restore');
  console.log(`Restoring ${folder}`);
  await restore(folder, dataDir, new Date());
  console.log(`${dataDir} is ready. Start the server: everyone will be asked to sign in again.`);
});
