import type { Transaction } from 'firebase-admin/firestore';

import type { PublishResponse } from '@contract/pos/responses';

import { getDevices, getRecordReference } from '../database';
import { getDeviceThreshold } from '../pairingRules';
import { parsePublication } from '../publish/parsePublication';
import { planPublish } from '../publish/planPublish';
import type { Publication } from '../publish/types';
import { runBranchTransaction, type PosContext } from './branchTransaction';

export async function publishRecords(context: PosContext, body: unknown): Promise<PublishResponse> {
  const { response } = await runBranchTransaction(context, async (branch, transaction) => {
    const publication = parsePublication(body, branch);
    const [dataByPath, deviceThresholds] = await Promise.all([
      readStoredData(context, transaction, publication),
      readDeviceThresholds(context, transaction, publication),
    ]);
    const plan = planPublish(publication, {
      branch,
      getStoredData: (change) => dataByPath.get(change.path),
      deviceThresholds,
      time: Date.now(),
    });
    for (const { collection, data, expiresAt } of plan.writes) {
      const reference = getRecordReference(context.firestore, branch.id, collection, data.id);
      transaction.set(reference, expiresAt ? { ...data, expiresAt } : data);
    }
    return plan;
  });
  return response;
}

async function readStoredData(
  { firestore, branchId }: PosContext,
  transaction: Transaction,
  { changes }: Publication,
) {
  const references = changes.map(({ collection, id }) =>
    getRecordReference(firestore, branchId, collection, id),
  );
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return new Map(changes.map((change, index) => [change.path, snapshots[index]?.data()]));
}

async function readDeviceThresholds(
  { firestore, branchId }: PosContext,
  transaction: Transaction,
  { changes }: Publication,
) {
  if (!changes.some(({ collection }) => collection === 'sales')) return [];
  const devices = await transaction.get(getDevices(firestore, branchId));
  return devices.docs.map((device) => getDeviceThreshold(device.data()));
}
