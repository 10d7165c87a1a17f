import type { PublishRequestBody } from '@contract/pos/publishRequest';

import { createShop } from '../createShop';
import type { DemoBranch } from '../demoBranches';
import { createPosClient } from '../posClient';
import { createPairingDisplay } from './pairingDisplay';

const TRADING_INTERVAL_MS = 5000;

interface TerminalOptions {
  branch: DemoBranch;
  seed: number;
  baseUrl: string;
  apiKey: string;
  signal: AbortSignal;
  onProgress(message: string): void;
}

export type Terminal = ReturnType<typeof createTerminal>;

/** One branch's desktop POS: its shop, connected to the POS API. */
export function createTerminal({ branch, seed, onProgress, ...connection }: TerminalOptions) {
  const reportProgress = (message: string) => onProgress(`${branch.name}: ${message}`);
  const shop = createShop({ branch, seed, now: Date.now() });
  const createHeartbeat = () => shop.createHeartbeat({ now: Date.now() });
  const client = createPosClient({ ...connection, createHeartbeat, onWarning: reportProgress });
  const status = { isTrading: false, uploadedPercent: 0 };
  let uploadedSaleCount = 0;

  /** Queues one request at a time, so that an operation waits for one batch at most. */
  async function uploadRequests(requests: Iterable<PublishRequestBody>): Promise<void> {
    for (const request of requests) {
      await client.publishRecords(request);
      uploadedSaleCount += request.sales?.length ?? 0;
      const percent = Math.min(99, Math.floor((100 * uploadedSaleCount) / branch.size.saleCount));
      const isNewQuarter = Math.floor(percent / 25) > Math.floor(status.uploadedPercent / 25);
      if (isNewQuarter) reportProgress(`${percent}% of the history uploaded`);
      status.uploadedPercent = percent;
    }
  }

  const { dayStartHour, largeSaleThreshold } = branch;
  const configured = client.updateBranch({ dayStartHour, largeSaleThreshold });
  const catalogUploaded = configured.then(() => uploadRequests(shop.iterateCurrentRequests()));
  const seeded = catalogUploaded.then(async () => {
    await uploadRequests(shop.iterateHistoryRequests());
    status.uploadedPercent = 100;
    reportProgress('history uploaded');
  });

  async function runOperation(operation: (now: number) => PublishRequestBody): Promise<void> {
    // The server derives an alert from the previous version of a product or party.
    await catalogUploaded;
    await client.publishRecords(operation(Date.now()));
  }

  async function runBackgroundWork(): Promise<void> {
    if (status.isTrading) await runOperation((now) => shop.recordRandomSale({ now }));
    while (shop.hasUnpublishedChanges()) await runOperation(createHeartbeat);
  }

  const timer = setInterval(() => {
    runBackgroundWork().catch((error) => reportProgress(String(error)));
  }, TRADING_INTERVAL_MS);
  connection.signal.addEventListener('abort', () => clearInterval(timer));

  return {
    branch,
    shop,
    client,
    status,
    configured,
    seeded,
    runOperation,
    pairingDisplay: createPairingDisplay(client),
  };
}
