import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/**
 * Runs `executeCommand` on the project that the Admin SDK's environment names, and prints its result as
 * JSON. Each of `optionNames` is a required command-line option.
 */
export async function runOperatorCommand<Name extends string>(
  optionNames: Name[],
  executeCommand: (firestore: Firestore, getOption: (name: Name) => string) => Promise<object>,
): Promise<void> {
  try {
    const { values } = parseArgs({
      options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' } as const])),
    });
    const result = await executeCommand(getFirestore(initializeApp()), (name) => {
      const value = values[name];
      if (typeof value === 'string' && value) return value;
      const usage = optionNames.map((optionName) => `--${optionName} VALUE`).join(' ');
      throw new Error(`Missing --${name}. Usage: ${usage}`);
    });
    console.log(JSON.stringify(result));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
