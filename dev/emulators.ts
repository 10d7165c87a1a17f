import { exec, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import firebaseConfig from '../firebase.json';
import { EMULATOR_HOST, EMULATOR_PORTS, getAdminEnvironment, PROJECT_ID } from './emulatorSettings';
import { assertPortsFree } from './runner/ports';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LOG_PATH = path.join(ROOT_DIRECTORY, 'emulators.log');
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LENGTH = 2000;

/**
 * The CLI stops the emulators when this script exits, and the script exits when its input closes.
 * The input is a pipe from this process, so even a SIGKILL leaves no emulator running.
 */
const KEEP_ALIVE_SCRIPT = 'node -e "process.stdin.resume()"';

const runCommand = promisify(exec);

/** Starts the Auth, Firestore and Functions emulators on `host`, with an empty database. */
export async function startEmulators({ host = EMULATOR_HOST } = {}) {
  await assertPortsFree(Object.values(EMULATOR_PORTS), host);
  await runCommand('java -version').catch(() => {
    throw new Error('The Firestore emulator needs Java 17 or later, and "java" is not on PATH.');
  });
  await runCommand('npm run bundle --workspace functions', { cwd: ROOT_DIRECTORY });
  Object.assign(process.env, getAdminEnvironment(host === '0.0.0.0' ? EMULATOR_HOST : host));

  const projectDirectory = await createProjectDirectory(host);
  const cli = await spawnFirebaseCli(projectDirectory);
  const exited = once(cli, 'exit');

  async function stopEmulators(): Promise<void> {
    cli.stdin?.destroy();
    await exited;
    await rm(projectDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return { stop: stopEmulators };
}

/** The CLI takes the host only from a firebase.json, and writes its debug logs beside that file. */
async function createProjectDirectory(host: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tillsight-emulators-'));
  const { firestore, functions } = firebaseConfig;
  const addresses = Object.entries(EMULATOR_PORTS).map(([name, port]) => [name, { host, port }]);
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, firestore.rules) },
    functions: {
      ...functions,
      source: path.relative(await realpath(directory), path.join(ROOT_DIRECTORY, functions.source)),
    },
    emulators: { ...Object.fromEntries(addresses), ui: { enabled: false } },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  return directory;
}

async function spawnFirebaseCli(projectDirectory: string): Promise<ChildProcess> {
  const logFile = await open(LOG_PATH, 'w');
  const cli = spawn('firebase', ['emulators:exec', '--project', PROJECT_ID, KEEP_ALIVE_SCRIPT], {
    cwd: projectDirectory,
    // Without this variable, function discovery listens on a random port from 8000 to 9000.
    env: {
      ...process.env,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    stdio: ['pipe', logFile.fd, logFile.fd],
  });
  try {
    await once(cli, 'spawn');
    return cli;
  } catch (cause) {
    const message = 'The Firebase CLI is not on PATH. Run "npm install -g firebase-tools@14".';
    throw new Error(message, { cause });
  } finally {
    await logFile.close();
  }
}

async function waitUntilReady(cli: ChildProcess): Promise<void> {
  let log = '';
  const isScriptRunning = () => log.includes('Running script');
  while (!isScriptRunning() && cli.exitCode === null && cli.signalCode === null) {
    await sleep(POLL_INTERVAL_MS);
    log = await readFile(LOG_PATH, 'utf8');
  }
  // The CLI also runs the script when the functions fail to load.
  if (!isScriptRunning() || !log.includes('function initialized')) {
    throw new Error(
      `The emulators did not start. ${LOG_PATH} ends:\n${log.slice(-LOG_TAIL_LENGTH)}`,
    );
  }
}
