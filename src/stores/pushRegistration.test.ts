import { FAKE_PUSH_TOKEN } from '../../test/fakes/fakePush';
import {
  blockRequests,
  createSyncedPhone,
  failRequests,
  flushTasks,
  launchRuntime,
  pairBranch,
  startEffects,
} from '../../test/support/testPhone';

let phone;

const getRegistration = () => phone.pos.listDevices().at(-1).pushRegistration;

async function setThreshold(largeSaleThreshold) {
  await phone.runtime.branches.getState().updatePairing(phone.pos.branchId, { largeSaleThreshold });
  await flushTasks();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncedPhone({}, { settings: { syncMode: 'manual' } });
  startEffects(phone.runtime);
  await setThreshold('500');
});

it('registers the token and the threshold after every pairing', async () => {
  await pairBranch(phone.runtime, phone.pos);
  await flushTasks();

  expect(getRegistration()).toEqual({ pushToken: FAKE_PUSH_TOKEN, largeSaleThreshold: '500' });
});

it('makes no request after a relaunch', async () => {
  phone.server.requests.length = 0;

  startEffects(await launchRuntime(phone.services));
  await flushTasks();

  expect(phone.server.requests).toEqual([]);
});

it('registers a threshold that was changed offline on reconnection', async () => {
  phone.services.network.setOnline(false);
  await setThreshold('200');
  expect(getRegistration().largeSaleThreshold).toBe('500');

  phone.services.network.setOnline(true);
  await flushTasks();

  expect(getRegistration().largeSaleThreshold).toBe('200');
});

it('retries a failed registration', async () => {
  failRequests(phone.server);
  await setThreshold('200');

  phone.server.setRequestHook(null);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getRegistration().largeSaleThreshold).toBe('200');
});

it('registers a threshold that is reverted during a request', async () => {
  const { releaseRequests } = blockRequests(phone.server, () => true);
  await setThreshold('200');
  await setThreshold('500');

  releaseRequests();
  await flushTasks();

  expect(getRegistration().largeSaleThreshold).toBe('500');
});

it('registers in the background job while the app is closed', async () => {
  phone = await createSyncedPhone();
  await setThreshold('200');

  await phone.services.background.runJob();

  expect(getRegistration().largeSaleThreshold).toBe('200');
});
