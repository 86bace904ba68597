import { execFile } from 'node:child_process';
type ScriptOptions = {
  input?: Buffer;
  signal?: AbortSignal;
  mostMegabytes?: number;
  timeLimitMs?: number;
};

const mostOutputBytes = 50_000_000;

/**
 * Runs a TypeScript file in a process of its own and gives what it printed. It is for work that
 * takes seconds or hundreds of megabytes, which the process that answers requests cannot spare.
 */
export function runScript(
  path: string,
  args: string[],
  options: ScriptOptions = {},
): Promise<Buffer> {
  const { input, signal, mostMegabytes = 2000, timeLimitMs = 10 * 60_000 } = options;
  const nodeArgs = [
    `--max-old-space-size=${mostMegabytes}`,
    '--require',
    require.resolve('tsx/cjs'),
    path,
    ...args,
  ];
  const limits = { maxBuffer: mostOutputBytes, timeout: timeLimitMs, signal };

  return new Promise((resolve, reject) => {
    const child = execFile(
      process.execPath,
      nodeArgs,
      { encoding: 'buffer', ...limits },
      (cause, out, errors) => {
        if (cause === null) resolve(out);
        else reject(new Error(errors.toString().trim() || cause.message, { cause }));
      },
    );
    child.stdin?.on('error', reject).end(input);
  });
}
