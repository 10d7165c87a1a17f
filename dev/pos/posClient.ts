import { setTimeout as sleep } from 'node:timers/promises';

import { Mutex } from 'async-mutex';

import { pairingPayloadSchema } from '@contract/callables';
import type { BranchPatch } from '@contract/pos/branchPatch';
import type { PublishRequestBody } from '@contract/pos/publishRequest';
import { deviceListSchema, publishResponseSchema } from '@contract/pos/responses';

const REQUEST_TIMEOUT_MS = 60_000;
/** By this time the server has abandoned the failed request, so it cannot overwrite a newer one. */
const RETRY_DELAY_MS = 60_000;
const HEARTBEAT_INTERVAL_MS = 5 * 60_000;

interface PosClientOptions {
  /** The URL of the `handlePosRequest` function. */
  baseUrl: string;
  apiKey: string;
  /** Stops the heartbeat and rejects every pending request. */
  signal: AbortSignal;
  /** Receives the failures that no caller sees: retried attempts and heartbeats. */
  onWarning(message: string): void;
  /** Returns the body that an idle POS publishes. Defaults to `{}`. */
  createHeartbeat?(): PublishRequestBody;
  retryDelayMs?: number;
  heartbeatIntervalMs?: number;
}

/** A response that a retry would not change. */
class PosApiError extends Error {
  constructor(
    readonly status: number,
    responseText: string,
  ) {
    super(`The POS API answered ${status}: ${responseText}`);
  }
}

export type PosClient = ReturnType<typeof createPosClient>;

/** The reference client of the POS API. Requests reach the server one at a time, in call order. */
export function createPosClient({
  baseUrl,
  apiKey,
  signal,
  onWarning,
  createHeartbeat = () => ({}),
  retryDelayMs = RETRY_DELAY_MS,
  heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS,
}: PosClientOptions) {
  const mutex = new Mutex();

  async function sendAttempt(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
    });
    const { ok, status } = response;
    const text = await response.text();
    if (ok) return JSON.parse(text);
    throw status >= 500 || status === 429
      ? new Error(`HTTP ${status}`)
      : new PosApiError(status, text);
  }

  /** A retry keeps the mutex, so that no later request overtakes it. */
  function sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    return mutex.runExclusive(async () => {
      for (;;) {
        try {
          return await sendAttempt(method, path, body);
        } catch (error) {
          if (error instanceof PosApiError || signal.aborted) throw error;
          onWarning(`${method} ${path} failed (${error}); retrying in ${retryDelayMs / 1000} s`);
          await sleep(retryDelayMs, undefined, { signal });
        }
      }
    });
  }

  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(heartbeatTimer));

  function scheduleHeartbeat(): void {
    signal.throwIfAborted();
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      publishRecords(createHeartbeat()).catch((error) => onWarning(`Heartbeat failed: ${error}`));
    }, heartbeatIntervalMs);
  }

  async function publishRecords(body: PublishRequestBody) {
    scheduleHeartbeat();
    return publishResponseSchema.parse(await sendRequest('POST', '/v1/records', body));
  }

  scheduleHeartbeat();
  return {
    publishRecords,
    updateBranch: (patch: BranchPatch) => sendRequest('PATCH', '/v1/branch', patch),
    createPairingCode: async () =>
      pairingPayloadSchema.parse(await sendRequest('POST', '/v1/pairing-codes', {})),
    async listDevices() {
      const response = await sendRequest('GET', '/v1/devices');
      return deviceListSchema.parse(response).devices;
    },
    revokeDevice: (id: string) => sendRequest('DELETE', `/v1/devices/${encodeURIComponent(id)}`),
  };
}
