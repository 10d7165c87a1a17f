import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Router } from 'express';

import { launchChromium } from '../runner/chromium';
import { serveWebExport } from '../runner/webExport';
import { captureScenario } from './captureScenario';
import { parseOptions } from './options';
import type { Scenario } from './scenario';
import { buildStartingState, type StartingState, type StateName } from './states/startingState';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Resolves with the scenarios whose full name, `<file name>-<name>`, matches `namePattern`. */
async function findScenarios(namePattern: RegExp): Promise<Scenario[]> {
  const matches: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios }: { scenarios: Scenario[] } = await import(fileUrl.href);
    for (const scenario of scenarios) {
      const name = `${path.parse(fileName).name}-${scenario.name}`;
      if (namePattern.test(name)) matches.push({ ...scenario, name });
    }
  }
  if (matches.length === 0) throw new Error(`No scenario name matches ${namePattern}.`);
  return matches;
}

/** Builds each starting state once, serves it from `router`, and pairs it with its scenarios. */
async function prepareStates(scenarios: Scenario[], router: Router) {
  const states: Partial<Record<StateName, StartingState>> = {};
  const jobs = [];
  for (const scenario of scenarios) {
    const state = (states[scenario.state] ??= await buildStartingState(scenario.state));
    jobs.push({ scenario, state });
  }
  for (const [name, state] of Object.entries(states)) {
    const body = Buffer.from(JSON.stringify(state));
    router.get(`/states/${name}.json`, (_request, response) => {
      response.set('Cache-Control', 'no-store').end(body);
    });
  }
  return jobs;
}

async function main(): Promise<void> {
  const options = parseOptions();
  const scenarios = await findScenarios(options.namePattern);
  const router = Router();
  console.log('Bundling the app and building the starting states…');
  const [site, jobs] = await Promise.all([
    serveWebExport(path.join(__dirname, 'app'), router),
    prepareStates(scenarios, router),
  ]);

  let failureCount = 0;
  try {
    const browser = await launchChromium();
    // The workers share one iterator, so each job runs once.
    const queue = jobs.values();
    const runWorker = async () => {
      for (const { scenario, state } of queue) {
        const context = { browser, baseUrl: site.url, state, options };
        const errors = await captureScenario(scenario, context);
        console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name}`);
        for (const error of errors) console.error(error.replace(/^/gm, '     '));
        if (errors.length > 0) failureCount += 1;
      }
    };
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    await browser.close();
  } finally {
    await site.stop();
  }
  console.log(`Images: ${path.resolve(options.outputDirectory)}`);
  if (failureCount > 0) throw new Error(`${failureCount} of ${jobs.length} scenarios failed.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
