import { parseJson } from '@/lib/parseJson';
import type { Services } from '@/services';
import { RefusalError } from '@/services/backend';
import { pairingPayloadSchema, type RedeemPairingResponse } from '@contract/callables';

export type PairingFailure = 'invalid' | 'expired' | 'unreachable';

/** Redeems the scanned `codeText`. The server decides expiry, because the phone's clock can be wrong. */
export async function redeemCode(
  { backend, device }: Pick<Services, 'backend' | 'device'>,
  codeText: string,
): Promise<RedeemPairingResponse | { failure: PairingFailure }> {
  const payload = pairingPayloadSchema.safeParse(parseJson(codeText.trim())).data;
  if (!payload) return { failure: 'invalid' };

  const { branchId, code, exp } = payload;
  try {
    return await backend.redeemPairing({ branchId, code, deviceName: device.name });
  } catch (error) {
    const reason = error instanceof RefusalError ? error.reason : null;
    if (reason === 'expired' || exp * 1000 <= Date.now()) return { failure: 'expired' };
    return { failure: reason ? 'invalid' : 'unreachable' };
  }
}
