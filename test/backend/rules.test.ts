import { getAuth } from 'firebase-admin/auth';
import { signInAnonymously } from 'firebase/auth';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';

import { COLLECTION_NAMES } from '@contract/collections';

import { closeClients, createClient, pairDevice } from '../support/emulatorDevice';
import { createEmulatorPos, getAdminFirestore } from '../support/emulatorPos';

const OPERATIONS = {
  get: (reference) => getDoc(reference),
  list: (reference) => getDocs(reference.parent),
  create: (reference) => setDoc(doc(reference.parent), { total: '1' }),
  replace: (reference) => setDoc(reference, { total: '1' }),
  update: (reference) => updateDoc(reference, { total: '1' }),
  delete: (reference) => deleteDoc(reference),
};

/** Each path with the operations that a paired device of the branch may run on it. */
const ALLOWED_OPERATIONS = [
  ['branches/{branchId}', ['get']],
  ...COLLECTION_NAMES.map((name) => [`branches/{branchId}/${name}/record`, ['get', 'list']]),
  ['branches/{branchId}/sales/record/nested/record', []],
  ['branches/{branchId}/devices/{deviceId}', []],
  ['branches/{branchId}/pairingCodes/hash', []],
  ['branches/{branchId}/unknown/record', []],
  ['apiKeys/hash', []],
  ['sales/record', []],
];

const clients = {};
let pos;

const resolvePath = (path) =>
  path.replace('{branchId}', pos.branchId).replace('{deviceId}', clients.paired.id);

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

async function listAllowedOperations({ firestore }, path) {
  const reference = doc(firestore, resolvePath(path));
  const results = await Promise.all(
    Object.values(OPERATIONS).map((runOperation) => isAllowed(runOperation(reference))),
  );
  return Object.keys(OPERATIONS).filter((_name, index) => results[index]);
}

beforeAll(async () => {
  setLogLevel('silent');
  pos = await createEmulatorPos();
  clients.paired = await pairDevice(pos);
  clients.otherBranch = await pairDevice(await createEmulatorPos());
  clients.revoked = await pairDevice(pos);
  await pos.revokeDevice(clients.revoked.id);
  clients.signedOut = createClient();
  clients.withoutClaims = createClient();
  await signInAnonymously(clients.withoutClaims.auth);
  clients.wrongBranchClaim = createClient();
  const claims = { branchId: 'other', deviceId: clients.paired.id };
  await clients.wrongBranchClaim.signIn(await getAuth().createCustomToken('user', claims));

  for (const [path] of ALLOWED_OPERATIONS) {
    await getAdminFirestore().doc(resolvePath(path)).set({ total: '0' }, { merge: true });
  }
});

afterAll(closeClients);

it.each(ALLOWED_OPERATIONS)('limits a paired device on %s to %j', async (path, expected) => {
  expect(await listAllowedOperations(clients.paired, path)).toEqual(expected);
});

describe.each(['signedOut', 'withoutClaims', 'wrongBranchClaim', 'otherBranch', 'revoked'])(
  'the %s client',
  (name) => {
    it.each(ALLOWED_OPERATIONS)('may run nothing on %s', async (path) => {
      expect(await listAllowedOperations(clients[name], path)).toEqual([]);
    });
  },
);

it('refuses a query across branches', async () => {
  expect(await isAllowed(getDocs(collectionGroup(clients.paired.firestore, 'sales')))).toBe(false);
});
