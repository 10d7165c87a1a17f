import { fork } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from '../dev/emulators';

/** Runs Jest with this command's arguments. All test files share one start of the emulators. */
async function runTests(): Promise<void> {
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  try {
    const jest = fork(require.resolve('jest/bin/jest'), process.argv.slice(2), { execArgv: [] });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => jest.kill(signal));
    }
    await once(jest, 'exit');
    process.exitCode = jest.exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
