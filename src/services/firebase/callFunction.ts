import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { failureDetailsSchema } from '@contract/callables';

import { RefusalError, REQUEST_TIMEOUT_MS } from '../backend';

/** Only `details.reason` proves a refusal: a captive portal's 403 is `permission-denied` too. */
export async function callFunction(
  functions: Functions,
  name: string,
  request: object,
): Promise<unknown> {
  try {
    return (await httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS })(request)).data;
  } catch (error) {
    const details = error instanceof FunctionsError ? error.details : undefined;
    const reason = failureDetailsSchema.safeParse(details).data?.reason;
    throw reason ? new RefusalError(reason) : error;
  }
}
