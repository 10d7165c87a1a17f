import { createSyncedPhone, launchRuntime } from '../../test/support/testPhone';
import { getActiveBranch } from './coreStores';

it('keeps a change across a relaunch', async () => {
  const { services, runtime } = await createSyncedPhone();

  await runtime.settings.getState().updateSettings({ intervalSec: 300 });

  expect((await launchRuntime(services)).settings.getState().intervalSec).toBe(300);
});

it('replaces only the damaged field with its default', async () => {
  const { services } = await createSyncedPhone();
  services.keyValueStore.values.set('settings', '{"syncMode":"manual","intervalSec":7}');

  const { settings } = await launchRuntime(services);

  expect(settings.getState()).toMatchObject({ syncMode: 'manual', intervalSec: 60 });
});

it('opens the paired branch when the settings are not JSON', async () => {
  const { pos, services } = await createSyncedPhone();
  services.keyValueStore.values.set('settings', '{"sync');

  expect(getActiveBranch(await launchRuntime(services)).id).toBe(pos.branchId);
});

it('tells the user when a change cannot be saved', async () => {
  const { services, runtime } = await createSyncedPhone();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await runtime.settings.getState().updateSettings({ appearance: 'dark' });

  expect(runtime.toasts.getState().toast.message).toMatch(/^Could not save/);
});
