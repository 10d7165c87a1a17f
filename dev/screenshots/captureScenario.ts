import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { PHONE_TIME_ZONE, START_TIME } from './clock';
import { DEFAULT_WIDTH, type CaptureOptions } from './options';
import type { Controls, Scenario } from './scenario';
import { createRecordGetter, type StartingState } from './states/startingState';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const STEP_TIMEOUT_MS = 30_000;

interface CaptureContext {
  browser: Browser;
  baseUrl: string;
  state: StartingState;
  options: CaptureOptions;
}

/** Forwards every control except `advanceClock` to the page. */
function createControls(page: Page): Controls {
  const advanceClock: Controls['advanceClock'] = (durationMs) => page.clock.fastForward(durationMs);
  // The proxy supplies the members that its target lacks.
  return new Proxy({} as Controls, {
    get: (_target, name: keyof Controls) =>
      name === 'advanceClock'
        ? advanceClock
        : (...args: unknown[]) =>
            page.evaluate((call) => window.harness.callControl(call.name, call.args), {
              name,
              args,
            }),
  });
}

function getImagePath(name: string, theme: string, options: CaptureOptions): string {
  const { width, fontScale, outputDirectory } = options;
  const widthSuffix = width === DEFAULT_WIDTH ? '' : `-w${width}`;
  const fontSuffix = fontScale === 1 ? '' : `-font${fontScale}`;
  return path.join(outputDirectory, `${name}-${theme}${widthSuffix}${fontSuffix}.png`);
}

async function runScenario(page: Page, scenario: Scenario, context: CaptureContext) {
  const { baseUrl, state, options } = context;
  const { path: route = '/', settings = {} } = scenario;
  const getRecords = createRecordGetter(state);
  const scenarioContext = { page, controls: createControls(page), getRecords };
  const waitUntilStable = () => page.evaluate(() => window.harness.waitUntilStable());

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.clock.install({ time: START_TIME });
  await page.goto(baseUrl + (typeof route === 'string' ? route : route(getRecords)));
  await page.evaluate((setup) => window.harness.loadState(setup), {
    stateName: scenario.state,
    settings,
    fontScale: options.fontScale,
  });
  await scenario.beforeLaunch?.(scenarioContext);
  await page.evaluate(() => window.harness.launchApp());
  await page.locator('#root', { hasText: /\S/ }).waitFor();
  await waitUntilStable();
  await scenario.steps?.(scenarioContext);

  for (const theme of options.themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilStable();
    await page.screenshot({ path: getImagePath(scenario.name, theme, options) });
  }
  const faults = await page.evaluate(() => window.harness.auditControls());
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

/** Writes the images of `scenario`, and resolves with its step, audit, console and page errors. */
export async function captureScenario(scenario: Scenario, context: CaptureContext) {
  const { width, height, themes } = context.options;
  const page = await context.browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: themes[0],
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: PHONE_TIME_ZONE,
  });
  const errors = new Set<string>();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('console', (message) => message.type() === 'error' && errors.add(message.text()));
  // After an uncaught error, the next step would only wait for its timeout.
  const pageError = new Promise((_resolve, reject) => page.on('pageerror', reject));
  await Promise.race([runScenario(page, scenario, context), pageError]).catch((error: Error) =>
    errors.add(error.stack ?? error.message),
  );
  await page.close();
  return [...errors];
}
