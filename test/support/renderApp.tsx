import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';

import { RuntimeContext } from '@/stores/hooks';

import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryServer } from '../fakes/memoryServer';
import { createSyncedPhone, launchRuntime } from './testPhone';

configure({ asyncUtilTimeout: 15_000 });

/** Mounts the whole app on `runtime`, whose state need not be loaded. */
export async function renderRuntime(runtime, path = '/') {
  render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </RuntimeContext>,
  );
  await act(async () => {});
}

/** Launches the whole app on `services`. A second call in one test is a relaunch. */
export async function renderApp(services, path = '/') {
  if (screen.isDetached !== true) screen.unmount();
  jest.mocked(AppState.addEventListener).mockClear();
  const runtime = await launchRuntime(services);
  await renderRuntime(runtime, path);
  return runtime;
}

/** Launches the app at `path` on a phone that has synced `records` from the memory server. */
export async function renderSyncedApp(path, records = {}, options = {}) {
  const phone = await createSyncedPhone(records, options);
  return { ...phone, runtime: await renderApp(phone.services, path) };
}

/** Launches a fresh installation beside a memory server that has one branch. */
export async function renderUnpairedApp() {
  const server = createMemoryServer();
  const services = createFakeServices(server.backend);
  return { server, services, pos: server.createBranch(), runtime: await renderApp(services) };
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);
export const pressTab = (name) => pressControl('tab', name);

/** Pulls the list that was mounted last. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

export async function setAppState(state) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

const getCellIndex = (element) =>
  element ? (element.props.index ?? getCellIndex(element.parent)) : 0;

/** Returns the matching texts in screen order, which FlashList's recycled cells do not keep. */
export function listRowTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((text) => text.props.children);
}
