import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express, { Router } from 'express';

import { LOOPBACK_HOST } from './addresses';
import { spawnExpo } from './expoCli';

async function exportWeb(expoRoot: string, outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  // A caller under Jest would otherwise pass on NODE_ENV=test.
  const cli = spawnExpo(expoRoot, args, 'pipe', { NODE_ENV: 'production' });
  let output = '';
  for (const stream of [cli.stdout, cli.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(cli, 'close');
  if (exitCode !== 0) throw new Error(`"expo export" failed in ${expoRoot}:\n${output}`);
}

/** Exports `expoRoot` for the web and serves it on a free port, after the routes of `router`. */
export async function serveWebExport(expoRoot: string, router = Router()) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tillsight-web-'));
  const deleteOutput = () => rm(outputDirectory, { recursive: true, force: true });
  try {
    await exportWeb(expoRoot, outputDirectory);
    const server = express()
      .use(router, express.static(outputDirectory))
      .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
      .listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    return {
      // The address is a string only for a server on a pipe.
      url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
      async stop(): Promise<void> {
        server.close().closeAllConnections();
        await deleteOutput();
      },
    };
  } catch (error) {
    await deleteOutput();
    throw error;
  }
}
