import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';

import { getPosApiUrl } from '../emulatorSettings';
import { LOOPBACK_HOST, SIMULATOR_PORT } from '../runner/addresses';
import { DEMO_BRANCHES, type DatasetSize } from './demoBranches';
import { createApiRouter } from './server/apiRouter';
import { createPageRouter } from './server/pageRouter';
import { provisionBranches } from './server/provisionBranches';
import { createTerminal } from './server/terminal';

interface SimulatorOptions {
  host?: string;
  port?: number;
  /** Replaces the size of the main branch. */
  size?: DatasetSize;
  onProgress?(message: string): void;
}

/**
 * Creates the demo branches in the running emulators and serves the simulator's page. The history
 * continues to upload until `seeded` resolves.
 */
export async function startSimulator({
  host = LOOPBACK_HOST,
  port = SIMULATOR_PORT,
  size,
  onProgress = () => {},
}: SimulatorOptions = {}) {
  const [mainBranch, ...otherBranches] = DEMO_BRANCHES;
  const app = express().use(await createPageRouter());
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  const controller = new AbortController();
  const { signal } = controller;

  async function stopSimulator(): Promise<void> {
    controller.abort();
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  }

  try {
    const credentials = await provisionBranches([
      { ...mainBranch, size: size ?? mainBranch.size },
      ...otherBranches,
    ]);
    const terminals = credentials.map((options, index) =>
      createTerminal({ ...options, seed: index + 1, baseUrl: getPosApiUrl(), signal, onProgress }),
    );
    app.use('/api', createApiRouter(terminals));
    const seeded = Promise.all(terminals.map((terminal) => terminal.seeded)).then(
      () => {},
      (error) => {
        if (!signal.aborted) throw error;
      },
    );
    await Promise.all(terminals.map((terminal) => terminal.configured));
    return { url: `http://${host}:${port}`, seeded, stop: stopSimulator };
  } catch (error) {
    await stopSimulator();
    throw error;
  }
}
