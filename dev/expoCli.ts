import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const expoCli = require.resolve('expo/bin/cli');

/** Keeps Expo's commands from calling out, asking questions and opening windows. */
export const offlineExpo = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo Go on an iPhone wants the name of the CLI's account, which the CLI asks Expo's servers for. */
export const signedInExpo = { ...offlineExpo, EXPO_OFFLINE: '0' };

/** Silent unless it fails, when the error holds what Metro said. */
export async function exportExpoProject(folder: string, options: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [expoCli, 'export', ...options], {
    cwd: folder,
    env: { ...process.env, ...offlineExpo },
  });
}
