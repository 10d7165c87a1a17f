import { buildSale } from '../../test/fakes/recordBuilders';
import {
  createAlertPhone,
  getNotificationTitles,
  publishSale,
} from '../../test/support/alertPhone';
import {
  createRunningPhone,
  createSyncedPhone,
  launchRuntime,
  pairBranch,
  readCachedIds,
} from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['auto', ['sale-1']],
  ['live', ['sale-1']],
  ['manual', []],
])('leaves a phone in %s mode with the sales %j', async (syncMode, expectedIds) => {
  const { pos, services } = await createSyncedPhone({}, { settings: { syncMode } });
  pos.publish({ sales: [buildSale()] });

  await services.background.runJob();

  expect(await readCachedIds(await launchRuntime(services), pos, 'sales')).toEqual(expectedIds);
});

it('leaves no toast for the next launch when it fails', async () => {
  const { server, services, runtime } = await createSyncedPhone();
  server.setReachable(false);

  await services.background.runJob();

  expect(runtime.toasts.getState().toast).toBeNull();
});

it('is scheduled while a branch is paired', async () => {
  const { services } = await createRunningPhone();

  expect(services.background.isEnabled).toBe(true);
});

it('is cancelled when the last branch is unpaired', async () => {
  const { pos, services, runtime } = await createRunningPhone();

  await runtime.branches.getState().unpairBranch(pos.branchId);

  expect(services.background.isEnabled).toBe(false);
});

it('checks the alerts of every branch, in manual mode too', async () => {
  const { server, pos, services, runtime } = await createAlertPhone();
  const otherPos = server.createBranch({ currency: 'JPY', largeSaleThreshold: '50000' });
  await pairBranch(runtime, otherPos);
  await publishSale(pos);
  await publishSale(otherPos, '84000');

  await services.background.runJob();

  expect(getNotificationTitles(services).sort()).toEqual([
    'Large sale: $650.00',
    'Large sale: ¥84,000',
  ]);
});
