import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Runs the Expo CLI in `expoRoot`, with no account, network access or prompt. */
export function spawnExpo(
  expoRoot: string,
  args: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: expoRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
    stdio,
  });
}
