import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { METRO_PORT, METRO_URL } from './addresses';
import { spawnExpo } from './expoCli';
import { EXPO_ROOTS, type Target } from './expoRoots';
import { isPortOpen } from './ports';

const POLL_INTERVAL_MS = 250;

/** Metro bundles on the first request, which would otherwise leave the first visit blank. */
async function buildWebBundle(signal: AbortSignal): Promise<void> {
  const html = await (await fetch(METRO_URL, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${METRO_URL} has no script.`);
  // Metro prints a build error itself, and builds again when the source is corrected.
  await (await fetch(new URL(bundlePath, METRO_URL), { signal })).arrayBuffer();
}

/** Starts Expo's development server, which writes to this process's output. */
export function startMetro(target: Target) {
  const args = ['start', '--port', `${METRO_PORT}`, target === 'device' ? '--lan' : '--localhost'];
  const cli = spawnExpo(EXPO_ROOTS[target], args, ['ignore', 'inherit', 'inherit']);
  const exited = once(cli, 'exit');
  return {
    exited,
    async waitUntilReady(signal: AbortSignal): Promise<void> {
      while (!(await isPortOpen(METRO_PORT))) await sleep(POLL_INTERVAL_MS, null, { signal });
      if (target === 'preview') await buildWebBundle(signal);
    },
    async stop(): Promise<void> {
      cli.kill();
      await exited;
    },
  };
}
