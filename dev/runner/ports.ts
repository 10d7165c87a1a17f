import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from './addresses';

const POLL_INTERVAL_MS = 2000;

export function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function waitUntilPortCloses(port: number, signal: AbortSignal): Promise<void> {
  while (await isPortOpen(port)) await sleep(POLL_INTERVAL_MS, null, { signal });
}

export async function assertPortsFree(ports: readonly number[], host: string) {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(`Port ${port} is in use. Stop the process that listens on it and try again.`);
    });
    await once(server.close(), 'close');
  }
}
