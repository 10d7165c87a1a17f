import { act, screen } from '@testing-library/react-native';

import { createEmulatorBackend } from '../../dev/emulatorBackend';
import { EMULATOR_HOST } from '../../dev/emulatorSettings';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from './renderApp';
import { closeConnections, preparePhone } from './testPhone';

/** Creates a branch on the emulators that has published `records` through the POS API. */
export async function createPublishedPos(records = {}, branch = {}) {
  const pos = await globalThis.emulator.createEmulatorPos(branch);
  await pos.publish({ isBackfill: true, ...records });
  return pos;
}

export const createEmulatorServices = () =>
  createFakeServices(createEmulatorBackend(EMULATOR_HOST));

/** Launches the app on a phone that has paired and synced `posList`, with the first one active. */
export async function renderPairedApp(posList, settings = {}) {
  const services = createEmulatorServices();
  closeConnections(await preparePhone(services, posList, settings));
  return { services, runtime: await renderApp(services) };
}

export async function scanPayload({ camera }, payload) {
  await act(async () => camera.getViewfinder().onScan(JSON.stringify(payload)));
}

export async function expectText(text, timeoutMs = 15_000) {
  expect(await screen.findAllByText(text, {}, { timeout: timeoutMs })).not.toHaveLength(0);
}
