import { execFile } from 'node:child_process';

const mostOutputBytes = 200_000_000;
const timeLimitMs = 10 * 60_000;

/**
 * Runs a TypeScript file in a process of its own and gives what it printed. Reading a whole release
 * takes seconds and hundreds of megabytes, which the process that answers requests cannot spare.
 */
export function runScript(path: string, args: string[], signal?: AbortSignal): Promise<Buffer> {
  const nodeArgs = ['--require', require.resolve('tsx/cjs'), path, ...args];
  const limits = { maxBuffer: mostOutputBytes, timeout: timeLimitMs, signal };

  return new Promise((resolve, reject) => {
    execFile(
      process.execPath,
      nodeArgs,
      { encoding: 'buffer', ...limits },
      (cause, out, errors) => {
        if (cause === null) resolve(out);
        else reject(new Error(errors.toString().trim() || cause.message, { cause }));
      },
    );
  });
}
