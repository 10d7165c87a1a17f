import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createBranch } from '../../../functions/src/branches';
import { getAdminEnvironment } from '../../emulatorSettings';
import type { DemoBranch } from '../demoBranches';

/** Creates `branches` in the emulator. This is the simulator's only use of the Admin SDK. */
export async function provisionBranches(branches: DemoBranch[]) {
  // Demo branches must never reach a real project, whatever the shell's environment names.
  Object.assign(process.env, getAdminEnvironment());
  const app = initializeApp(undefined, 'pos-simulator');
  try {
    return await Promise.all(
      branches.map(async (branch) => {
        const { id, name, currency, timeZone } = branch;
        const { apiKey } = await createBranch(getFirestore(app), { id, name, currency, timeZone });
        return { branch, apiKey };
      }),
    );
  } finally {
    await deleteApp(app);
  }
}
