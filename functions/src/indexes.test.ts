import { COLLECTION_NAMES } from '@contract/collections';

import { fieldOverrides } from '../../firestore.indexes.json';

// The emulator enforces neither indexes nor TTL policies, so only these tests cover them.

it.each([
  ...COLLECTION_NAMES.map((name) => [name, 'updatedAt']),
  ['sales', 'businessDate'],
  ['devices', 'pairedAt'],
  ['apiKeys', 'branchId'],
])('indexes %s by %s', (collectionGroup, fieldPath) => {
  const indexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION' }];
  expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes });
});

it.each([...COLLECTION_NAMES, 'pairingCodes'])('has a TTL policy on %s', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});
