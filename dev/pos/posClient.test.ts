import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createPosClient } from './posClient';

const PUBLISH_RESPONSE = {
  writtenCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  updatedAt: '2027-01-08T20:42:00.000Z',
};
const FIRST_BODY = { sales: [] };
const SECOND_BODY = { products: [] };

let server;
let controller;

/** Starts a server that answers with `failures` in order, and then with 200. */
async function startClient(failures, options = {}) {
  const bodies = [];
  server = createServer(async (request, response) => {
    bodies.push(JSON.parse(await text(request)));
    const status = failures.shift() ?? 200;
    if (status === 'disconnect') response.destroy();
    else response.writeHead(status).end(JSON.stringify(PUBLISH_RESPONSE));
    server.emit('answered');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  controller = new AbortController();
  const client = createPosClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    apiKey: 'key',
    signal: controller.signal,
    onWarning: () => {},
    retryDelayMs: 1,
    ...options,
  });
  return { client, bodies };
}

afterEach(() => {
  controller.abort();
  server.close().closeAllConnections();
});

it.each([503, 'disconnect'])(
  'retries after a %s before it sends the next request',
  async (failure) => {
    const { client, bodies } = await startClient([failure]);
    await Promise.all([client.publishRecords(FIRST_BODY), client.publishRecords(SECOND_BODY)]);
    expect(bodies).toEqual([FIRST_BODY, FIRST_BODY, SECOND_BODY]);
  },
);

it('continues with the next request instead of retrying a refused one', async () => {
  const { client, bodies } = await startClient([400]);
  await expect(client.publishRecords(FIRST_BODY)).rejects.toMatchObject({ status: 400 });
  await client.publishRecords(SECOND_BODY);
  expect(bodies).toEqual([FIRST_BODY, SECOND_BODY]);
});

it('publishes an empty heartbeat while idle', async () => {
  const { bodies } = await startClient([], { heartbeatIntervalMs: 20 });
  await once(server, 'answered');
  expect(bodies).toEqual([{}]);
});

it('stops waiting for a retry when the signal aborts', async () => {
  const { client } = await startClient([503], {
    retryDelayMs: 3_600_000,
    onWarning: () => controller.abort(),
  });
  await expect(client.publishRecords(FIRST_BODY)).rejects.toMatchObject({ name: 'AbortError' });
});
