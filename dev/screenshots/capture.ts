import { readdir } from 'node:fs/promises';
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

/** Resolves with the scenarios whose full name, `<file name>-<name>`, contains `nameFilter`. */
async function findScenarios(nameFilter: string): Promise<Scenario[]> {
  const matches: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios }: { scenarios: Scenario[] } = await import(fileUrl.href);
    for (const scenario of scenarios) {
      const name = `${path.parse(fileName).name}-${scenario.name}`;
      if (name.includes(nameFilter)) matches.push({ ...scenario, name });
    }
  }
  if (matches.length === 0) throw new Error(`No scenario name contains "${nameFilter}".`);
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
  const scenarios = await findScenarios(options.nameFilter);
  const router = Router();
  console.log('Bundling the app and building the starting states…');
  const [site, jobs] = await Promise.all([
    serveWebExport(path.join(__dirname, 'app'), router),
    prepareStates(scenarios, router),
  ]);

  let failureCount = 0;
  try {
    const browser = await launchChromium();
    for (const { scenario, state } of jobs) {
      const startTime = performance.now();
      const errors = await captureScenario(scenario, {
        browser,
        baseUrl: site.url,
        state,
        options,
      });
      const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
      console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scenario.name} (${seconds} s)`);
      for (const error of errors) console.error(error.replace(/^/gm, '     '));
      if (errors.length > 0) failureCount += 1;
    }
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
