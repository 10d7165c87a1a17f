import { startEmulators } from './emulators';
import { EMULATOR_PORTS } from './emulatorSettings';
import { startSimulator } from './pos/startSimulator';
import { LOOPBACK_HOST, METRO_PORT, METRO_URL, SIMULATOR_PORT } from './runner/addresses';
import type { Target } from './runner/expoRoots';
import { startMetro } from './runner/metro';
import { assertPortsFree, waitUntilPortCloses } from './runner/ports';
import { superviseServices, type Supervisor } from './runner/supervisor';

const MIN_NODE_VERSION = '20.19';

function parseTarget(argument: string | undefined): Target {
  if (argument === 'preview' || argument === 'device') return argument;
  throw new Error(`Expected the argument "preview" or "device", received "${argument ?? ''}".`);
}

function assertNodeVersion(): void {
  const version = process.versions.node;
  if (version.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(`Expo needs Node ${MIN_NODE_VERSION} or later, and this is Node ${version}.`);
  }
}

async function startBackend(host: string, { startService, reportFailure, signal }: Supervisor) {
  await startService(() => startEmulators({ host }));
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    const error = new Error(`The ${name} emulator stopped. See emulators.log.`);
    waitUntilPortCloses(port, signal).then(() => reportFailure(error), reportFailure);
  }
  if (!signal.aborted) console.log('The emulators are running. Creating the demo branches…');
  // A phone scans the simulator's page from this computer's screen, so it stays on loopback.
  return startService(() => startSimulator({ onProgress: console.log }));
}

async function startBundler(target: Target, { startService, reportFailure, signal }: Supervisor) {
  const metro = await startService(() => startMetro(target));
  metro.exited.then(() => reportFailure(new Error('Expo stopped.')), reportFailure);
  await metro.waitUntilReady(signal);
}

async function startEnvironment(supervisor: Supervisor): Promise<void> {
  const target = parseTarget(process.argv[2]);
  const host = target === 'device' ? '0.0.0.0' : LOOPBACK_HOST;
  assertNodeVersion();
  await assertPortsFree([METRO_PORT, SIMULATOR_PORT, ...Object.values(EMULATOR_PORTS)], host);

  console.log('Starting the Firebase emulators and Expo…');
  const [simulator] = await Promise.all([
    startBackend(host, supervisor),
    startBundler(target, supervisor),
  ]);
  const appLine =
    target === 'preview'
      ? `App preview    ${METRO_URL}`
      : `Metro          ${METRO_URL} (Metro and the emulators also listen on your network)`;
  console.log(`\n  ${appLine}\n  POS simulator  ${simulator.url}\n\nPress Ctrl-C to stop.\n`);

  await simulator.seeded;
  if (!supervisor.signal.aborted) console.log('Every branch has its full history.');
}

// The npm scripts start this file with `exec`, because npm's shell forwards no SIGTERM.
// The exit is explicit, because the Admin SDK's connections would keep the process alive.
void superviseServices(startEnvironment).then(() => process.exit());
