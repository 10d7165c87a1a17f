import { getUnreadIds } from '@/queries/alertHistory';

import { getNotificationTitles, publishSale, startAlertPhone } from '../../test/support/alertPhone';
import {
  closeConnections,
  flushTasks,
  getBranch,
  getDaysAgo,
  launchRuntime,
  startEffects,
  syncBranch,
} from '../../test/support/testPhone';

beforeEach(() => jest.useFakeTimers());

describe('after a cleared cache and a relaunch', () => {
  async function relaunchAfterAlert() {
    const { pos, services, runtime } = await startAlertPhone({ syncMode: 'auto' });
    await publishSale(pos);
    await runtime.branches.getState().clearCaches();
    closeConnections(runtime);

    const nextRuntime = await launchRuntime(services);
    startEffects(nextRuntime);
    await flushTasks();
    return { services, branch: getBranch(nextRuntime, pos) };
  }

  it('does not repeat a notification', async () => {
    const { services } = await relaunchAfterAlert();
    expect(getNotificationTitles(services)).toHaveLength(1);
  });

  it('keeps the alert unread', async () => {
    const { branch } = await relaunchAfterAlert();
    expect(getUnreadIds(branch)).toHaveLength(1);
  });
});

it('stops counting an unread alert once it has expired', async () => {
  const { pos, runtime } = await startAlertPhone();
  await publishSale(pos);

  jest.setSystemTime(new Date(getDaysAgo(-95)));
  pos.publish({});
  await syncBranch(runtime, pos);
  await flushTasks();

  expect(getBranch(runtime, pos).alertLog.unreadIds).toEqual([]);
});
