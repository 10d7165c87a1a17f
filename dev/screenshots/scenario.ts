import type { Page } from 'playwright-core';

import type { Settings } from '@/domain/settings';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';

import type { PageControls } from './app/controls';
import type { StateName } from './states/startingState';

export type Controls = {
  [Name in keyof PageControls]: (...args: Parameters<PageControls[Name]>) => Promise<void>;
} & {
  /** Moves the clock forward, and runs each timer that became due once. */
  advanceClock(durationMs: number): Promise<void>;
};

/** Returns the records of the starting state. `branchId` defaults to its first branch. */
export type GetRecords = <Name extends CollectionName>(
  name: Name,
  branchId?: string,
) => RecordOf<Name>[];

export interface ScenarioContext {
  page: Page;
  controls: Controls;
  getRecords: GetRecords;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** The image is named `<file name>-<name>-<theme>.png`. */
  name: string;
  state: StateName;
  settings?: Partial<Settings>;
  /** The route that the app opens at. Defaults to "/". */
  path?: string | ((getRecords: GetRecords) => string);
  /** Sets the conditions that the app starts in. */
  beforeLaunch?(context: ScenarioContext): Promise<unknown>;
  /** Runs when the first screen is stable. The capture waits until the screen is stable again. */
  steps?(context: ScenarioContext): Promise<unknown>;
}
