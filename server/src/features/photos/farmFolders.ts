import { join } from 'node:path';

export function farmsFolderOf(dataDir: string): string {
  return join(dataDir, 'farms');
}

export function farmFolderOf(dataDir: string, farmId: string): string {
  return join(farmsFolderOf(dataDir), farmId);
}
