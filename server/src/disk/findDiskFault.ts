import { statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Room for a catalogue release and a few hours' work, so that the host hears before users do. */
const fewestFreeMegabytes = 200;

/** Null while the disk has room and takes writes. */
export async function findDiskFault(dataDir: string): Promise<string | null> {
  const { bavail, bsize } = await statfs(dataDir);
  if (bavail * bsize < fewestFreeMegabytes * 1_000_000) {
    return `The disk has under ${fewestFreeMegabytes} MB free.`;
  }

  // Free space says nothing of a read-only mount, or of the system's quota for this user.
  try {
    await writeFile(join(dataDir, 'health.probe'), 'ok');
    return null;
  } catch {
    return 'The disk cannot be written to.';
  }
}
