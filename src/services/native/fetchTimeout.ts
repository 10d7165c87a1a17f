/**
 * Aborts every `fetch` after `timeoutMs`. The Firebase SDKs pass no signal and the phone's HTTP
 * client has no timeout, so abandoned requests would keep its few connections per host busy.
 */
export function installFetchTimeout(timeoutMs: number): void {
  const fetchWithoutTimeout = globalThis.fetch;
  globalThis.fetch = (input, options) =>
    fetchWithoutTimeout(input, { signal: AbortSignal.timeout(timeoutMs), ...options });
}
