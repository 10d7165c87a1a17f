import { installFetchTimeout } from './fetchTimeout';

it('aborts a request that gets no response', async () => {
  globalThis.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  installFetchTimeout(1);

  await expect(fetch('/page')).rejects.toMatchObject({ name: 'TimeoutError' });
});
